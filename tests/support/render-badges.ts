import { createAppCore } from "@/lib/app-core";

import { GEAR_LESSONS } from "./badge-fixtures";
import { createFakeServices } from "./create-fake-services";
import { renderApp } from "./render-app";
import { createRideFixture } from "./ride-fixtures";
import { signIn } from "./sign-in";

export function createBadgeServices(badges) {
  const services = createFakeServices();
  Object.assign(services.http, { badges, lessons: GEAR_LESSONS });
  return services;
}

/** Opens Awards on a new phone, so that the rides of `rideMeters` earn their badges silently. */
export async function renderWithBadges({
  services,
  rideMeters = [],
  profile = undefined,
  isGuest = false,
}) {
  for (const distance_m of rideMeters) {
    const ride = createRideFixture({
      distance_m,
      updated_at: "2020-01-01T00:00:00.000Z",
    });
    services.http.getAccount().upsertRide(ride);
  }
  const core = createAppCore(services);
  const rider = isGuest ? null : await signIn(core, { profile });
  await renderApp({ url: "/awards", services, core });
  return { services, core, rider };
}
