import {
  type ComponentType,
  createContext,
  type PropsWithChildren,
  use,
} from "react";

import type { PlatformSignInService } from "@/lib/account/platform-sign-in";
import type { MapViewComponent } from "@/lib/map/map-view-props";
import type { DeviceServices } from "@/lib/services";

/** Everything that an entry point passes in: the device's services, and the views that differ by host. */
export interface Services extends DeviceServices {
  /** Null if this build has no Apple or Google sign-in. */
  platformSignIn: PlatformSignInService | null;
  MapView: MapViewComponent;
  /** Wraps all screens, inside the theme and safe-area providers. */
  WindowFrame: ComponentType<PropsWithChildren>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services)
    throw new Error("useServices was called outside ServicesContext");
  return services;
}
