import { jest } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { FakeLocationService } from "@/dev/fakes/fake-location-service";
import { offsetByMeters, toPosition } from "@/lib/geo/coordinates";

import { advanceTime, pressControl, renderSignedIn } from "./account-steps";
import { createFakeServices } from "./create-fake-services";
import { createRideFixes, RIDE_ORIGIN, rideFor } from "./fix-fixtures";
import { renderApp } from "./render-app";

function createManeuver(kind, coordinateIndex, streetName = null) {
  return {
    kind,
    coordinate_index: coordinateIndex,
    street_name: streetName,
    road_type: "quiet",
    roundabout_exit: null,
  };
}

/** Returns a 3 km route north from the origin, with a vertex every 10 m and a turn after 1 km. */
export function createNorthboundOption(overrides = {}) {
  const coordinates = Array.from({ length: 301 }, (_, index) =>
    toPosition(offsetByMeters(RIDE_ORIGIN, 0, 10 * index)),
  );
  return {
    id: "northbound",
    label: "easy",
    suited_to: "beginner",
    distance_m: 3000,
    duration_s: 720,
    geometry: { type: "LineString", coordinates },
    maneuvers: [
      createManeuver("depart", 0),
      createManeuver("right", 100, "Park Street"),
      createManeuver("arrive", 300),
    ],
    ...overrides,
  };
}

export async function renderRecord({
  permission = "always",
  profile = {},
  hasAcceptedDisclosure = true,
} = {}) {
  const app = await renderSignedIn({
    url: "/record",
    profile: { ability: "beginner", weight_kg: 70, ...profile },
    services: createFakeServices({
      location: new FakeLocationService(permission),
    }),
  });
  await act(async () => app.core.settings.setState({ hasAcceptedDisclosure }));
  return app;
}

export async function attachRoute({ core }) {
  const option = createNorthboundOption();
  await act(() =>
    core.routeAttachment.attachRoute({ option, destinationName: "Luna Park" }),
  );
}

/** Rides north at 18 km/h, by default from the end of the last leg. */
export async function rideMeters({ services }, meters, origin = undefined) {
  await act(() => rideFor(services, meters / 5, origin));
}

export async function renderRide({
  meters = 1000,
  hasRoute = false,
  ...options
} = {}) {
  const app = await renderRecord(options);
  if (hasRoute) await attachRoute(app);
  await pressControl("Start");
  if (meters > 0) await rideMeters(app, meters);
  return app;
}

export async function renderSummary(options = {}) {
  const app = await renderRide(options);
  await pressControl("Finish");
  await pressControl("Finish ride");
  return app;
}

/** Delivers one fix a second for `seconds`, each with `overrides`. */
export async function playFixes({ services }, seconds, overrides = {}) {
  const startMs = services.clock.getTimeMs();
  for (const fix of createRideFixes({ startMs, seconds, ...overrides })) {
    await act(() => services.location.deliverFixes([fix]));
    await advanceTime(1000);
  }
}

/** Changes the permission as a visit to the system's settings would. */
export async function changePermission({ services }, permission) {
  act(() => services.lifecycle.setValue(false));
  services.location.setPermission(permission);
  act(() => services.lifecycle.setValue(true));
  await advanceTime();
}

/** Makes key-value writes fail, and returns a function that lets them succeed again. */
export function fillStorage({ services }) {
  const spy = jest
    .spyOn(services.keyValueStore, "setItem")
    .mockRejectedValue(new Error("ENOSPC"));
  return () => spy.mockRestore();
}

/** Starts a new process on the same storage. */
export async function relaunchApp({ services }, permission = "always") {
  screen.unmount();
  jest.clearAllTimers();
  const location = new FakeLocationService(permission);
  const app = await renderApp({ services: { ...services, location } });
  await advanceTime();
  return app;
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit("hardwareBackPress", {}));
  await advanceTime();
}

export function getMapProps() {
  return screen.getByTestId("map").props;
}
