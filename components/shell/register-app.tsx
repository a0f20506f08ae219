import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import type { Services } from "@/hooks/use-services";
import { type AppCore, createAppCore } from "@/lib/app-core";

import { AppProviders } from "./app-providers";
import { routeContext } from "./route-context";

/** Creates the app on `services` and registers its root component. The core runs even if no view is ever mounted. */
export function registerApp(services: Services): AppCore {
  const core = createAppCore(services);

  function App(): ReactNode {
    return (
      <AppProviders services={services} core={core}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
  return core;
}
