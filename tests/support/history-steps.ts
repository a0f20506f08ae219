import { screen } from "@testing-library/react-native";

import { renderSignedIn } from "./account-steps";
import { createFakeServices } from "./create-fake-services";

/** Returns services whose account has `rides`, and whose clock stays at `clock.timeMs`: noon on Friday 8 January 2027. */
export function createHistoryServices(rides) {
  const clock = {
    timeMs: Date.parse("2027-01-08T12:00+11:00"),
    getTimeMs: () => clock.timeMs,
  };
  const services = createFakeServices({ clock });
  for (const ride of rides) {
    services.http
      .getAccount()
      .upsertRide({ ...ride, updated_at: ride.ended_at });
  }
  return services;
}

export function renderHistory(
  rides,
  { url = "/history", profile = undefined } = {},
) {
  return renderSignedIn({
    url,
    profile,
    services: createHistoryServices(rides),
  });
}

export function getRideCards() {
  return screen.queryAllByRole("button", { name: /kcal, .* CO₂ saved/ });
}
