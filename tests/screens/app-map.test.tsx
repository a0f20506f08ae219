import { expect, test } from "@jest/globals";
import { router, Stack } from "expo-router";
import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from "expo-router/testing-library";
import { View } from "react-native";
import { create } from "zustand";

import { AppMap } from "@/components/map/app-map";
import { AppProviders } from "@/components/shell/app-providers";
import { createAppCore } from "@/lib/app-core";
import { DEFAULT_CAMERA } from "@/lib/map/cameras";
import { createFakeServices } from "@/tests/support/create-fake-services";

function FakeMapView(props) {
  return <View testID="map" {...props} />;
}
FakeMapView.logoHeight = 30;

const getMap = () => screen.getByTestId("map", { includeHiddenElements: true });

function getParentView({ parent }) {
  return parent.type === "View" ? parent : getParentView(parent);
}

function fireLayout(layout) {
  fireEvent(getMap(), "layout", { nativeEvent: { layout } });
}

async function renderAppMap() {
  const services = { ...createFakeServices(), MapView: FakeMapView };
  const core = createAppCore(services);
  const useMapProps = create(() => ({
    lines: [],
    markers: [],
    camera: null,
    padding: { top: 0, bottom: 200 },
    isInteractive: true,
  }));
  const MapScreen = () => <AppMap {...useMapProps()} />;

  renderRouter(
    { _layout: () => <Stack />, index: MapScreen, other: () => null },
    {
      wrapper: ({ children }) => (
        <AppProviders services={services} core={core}>
          {children}
        </AppProviders>
      ),
    },
  );
  await act(() => core.ready);

  return {
    services,
    updateProps: (props) => act(() => useMapProps.setState(props)),
  };
}

test("keeps the last size when a hidden screen is laid out with none", async () => {
  await renderAppMap();

  fireLayout({ width: 390, height: 600 });
  fireLayout({ width: 0, height: 0 });

  expect(getMap().props.size).toEqual({ width: 390, height: 600 });
});

test("puts the credit above the padding and the provider's logo", async () => {
  await renderAppMap();

  const credit = screen.getByText("© OpenStreetMap contributors");

  expect(getParentView(credit)).toHaveStyle({ bottom: 234 });
});

test("takes no touches when it is not interactive", async () => {
  const { updateProps } = await renderAppMap();

  updateProps({ isInteractive: false });

  expect(getParentView(getMap())).toHaveStyle({ pointerEvents: "none" });
});

test("defers updates while the app is in the background", async () => {
  const { services, updateProps } = await renderAppMap();
  await act(async () => services.lifecycle.setValue(false));

  updateProps({ camera: DEFAULT_CAMERA });
  expect(getMap().props.camera).toBeNull();

  await act(async () => services.lifecycle.setValue(true));
  expect(getMap().props.camera).toBe(DEFAULT_CAMERA);
});

test("defers updates while another screen has focus", async () => {
  const { updateProps } = await renderAppMap();
  act(() => router.push("/other"));

  updateProps({ camera: DEFAULT_CAMERA });
  expect(getMap().props.camera).toBeNull();

  act(() => router.back());
  expect(getMap().props.camera).toBe(DEFAULT_CAMERA);
});
