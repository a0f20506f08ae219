import { act, renderRouter } from "expo-router/testing-library";
import { Fragment } from "react";
import { View } from "react-native";

import { AppProviders } from "@/components/shell/app-providers";
import { createAppCore } from "@/lib/app-core";

import { createFakeServices } from "./create-fake-services";

/** Exposes the map's props through `screen.getByTestId("map").props`. */
function FakeMapView(props) {
  return <View testID="map" {...props} />;
}

/** Launches the whole app on fake services and waits for its first screen. */
export async function renderApp({
  url = "/",
  services = createFakeServices(),
  core = createAppCore(services),
} = {}) {
  const allServices = {
    MapView: FakeMapView,
    WindowFrame: Fragment,
    ...services,
  };

  renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={allServices} core={core}>
        {children}
      </AppProviders>
    ),
  });
  await act(() => core.ready);

  return { services, core };
}
