import { describe, expect, jest, test } from "@jest/globals";
import { fireEvent, screen } from "expo-router/testing-library";

import { calculateDistanceMeters } from "@/lib/geo/coordinates";
import {
  advanceTime,
  pressControl,
  renderSignedIn,
} from "@/tests/support/account-steps";
import { createFakeServices } from "@/tests/support/create-fake-services";
import { RIDE_ORIGIN } from "@/tests/support/fix-fixtures";
import {
  attachRoute,
  getMapProps,
  renderRide,
  rideMeters,
} from "@/tests/support/ride-screen-steps";

function measureFromOrigin(point) {
  return Math.round(calculateDistanceMeters(RIDE_ORIGIN, point));
}

function panMap() {
  fireEvent(screen.getByTestId("map"), "pan");
}

describe("drawing", () => {
  test("redraws the figures and not the map when the clock ticks", async () => {
    const MapView = jest.fn(() => null);
    const services = createFakeServices({ MapView });
    const app = await renderSignedIn({ url: "/record", services });
    await attachRoute(app);
    await pressControl("Start");
    await pressControl("Continue");
    await rideMeters(app, 300);
    expect(MapView).toHaveBeenCalled();
    MapView.mockClear();

    await advanceTime(5000);

    expect(screen.getByLabelText("Time 1:05")).toBeVisible();
    expect(MapView).not.toHaveBeenCalled();
  });

  test("draws the track over the passed part, over the whole route", async () => {
    await renderRide({ meters: 500, hasRoute: true });

    const { lines, theme } = getMapProps();
    const lineEnds = lines
      .filter(({ id, points }) => !id.endsWith("casing") && points.length > 1)
      .map(({ color, points }) => [color, measureFromOrigin(points.at(-1))]);

    expect(lineEnds).toEqual([
      [theme.colors.routeAhead, 3000],
      [theme.colors.routePassed, 500],
      [theme.colors.liveTrack, 500],
    ]);
  });

  test("changes only a short part of the route for each fix", async () => {
    const app = await renderRide({ meters: 2500, hasRoute: true });
    const previousPointLists = getMapProps().lines.map(({ points }) => points);

    await rideMeters(app, 5);

    const changedVertices = getMapProps()
      .lines.filter(({ id }) => !id.startsWith("track"))
      .filter(({ points }) => !previousPointLists.includes(points))
      .flatMap(({ points }) => points);
    expect(changedVertices.length).toBeGreaterThan(0);
    expect(changedVertices.length).toBeLessThanOrEqual(101);
  });
});

describe("the camera", () => {
  test("follows the rider with north up", async () => {
    await renderRide({ meters: 500 });

    const { center, headingDegrees } = getMapProps().camera;

    expect(measureFromOrigin(center)).toBe(500);
    expect(headingDegrees).toBeUndefined();
  });

  test("turns with the rider in heading-up mode", async () => {
    await renderRide();

    await pressControl("Turn the map with me");

    expect(getMapProps().camera.headingDegrees).toBeCloseTo(0);
  });

  test("stops following after a pan", async () => {
    const app = await renderRide();

    panMap();
    await rideMeters(app, 20);

    expect(getMapProps().camera).toBeNull();
  });

  test("follows again on Recentre", async () => {
    await renderRide({ meters: 500 });
    panMap();

    await pressControl("Recentre map");

    expect(measureFromOrigin(getMapProps().camera.center)).toBe(500);
  });

  test("follows a moving rider again 10 s after the last pan", async () => {
    await renderRide();
    panMap();
    await advanceTime(6000);
    panMap();

    await advanceTime(9000);
    expect(getMapProps().camera).toBeNull();
    await advanceTime(1000);
    expect(getMapProps().camera).not.toBeNull();
  });

  test("stays where a paused rider moved it", async () => {
    await renderRide();
    await pressControl("Pause");

    panMap();
    await advanceTime(20_000);

    expect(getMapProps().camera).toBeNull();
  });
});
