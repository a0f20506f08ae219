import { expect, test, vi } from "vitest";

import { FakePhone } from "@/tests/support/fake-phone";
import {
  CORNER,
  createGuidedPhone,
  createOptionAlong,
  getAttachedRoute,
  getProgress,
  ONE_TURN_PATH,
  playPath,
  START,
} from "@/tests/support/guidance-steps";
import {
  createRecordingPhone,
  finishRide,
} from "@/tests/support/recording-steps";
import { fillStorage, installFakeTimers } from "@/tests/support/sync-steps";

installFakeTimers();

const ROUTE = {
  option: createOptionAlong(ONE_TURN_PATH),
  destinationName: "Manly",
};

test("a guest's route is still attached after sign-in and a relaunch", async () => {
  const phone = new FakePhone();
  await phone.launchApp();
  await phone.core.routeAttachment.attachRoute(ROUTE);

  await phone.signIn();
  await phone.launchApp();

  expect(getAttachedRoute(phone)).toEqual(ROUTE);
});

test("the ride takes the route's id and destination", async () => {
  const phone = await createGuidedPhone(ONE_TURN_PATH);
  expect(await finishRide(phone)).toMatchObject({
    route_option_id: "route-1",
    title: "Ride to Redleaf Beach",
  });
});

test.each([
  ["too long", "W".repeat(60)],
  ["absent", undefined],
])(
  "a destination name that is %s is left out of the title",
  async (_, destinationName) => {
    const phone = await createRecordingPhone();
    await phone.core.routeAttachment.attachRoute({ ...ROUTE, destinationName });
    expect((await finishRide(phone)).title).toMatch(/^\w+ ride$/);
  },
);

test("saving the ride detaches its route", async () => {
  const phone = await createGuidedPhone(ONE_TURN_PATH);
  await playPath(phone, START, CORNER);
  await finishRide(phone);
  await phone.core.recorder.saveRide();
  expect(getAttachedRoute(phone)).toBeNull();
});

test("discarding a ride that is too short keeps the route", async () => {
  const phone = await createGuidedPhone(ONE_TURN_PATH);
  await finishRide(phone);
  await phone.core.recorder.discardRide();
  expect(getAttachedRoute(phone).destinationName).toBe("Redleaf Beach");
});

test("a route that cannot be stored still guides the ride", async () => {
  const phone = await createRecordingPhone();
  fillStorage(phone);
  vi.spyOn(console, "warn").mockImplementation(() => {});

  await phone.core.routeAttachment.attachRoute(ROUTE);
  await playPath(phone, START, CORNER);

  expect(getProgress(phone).remainingMeters).toBeCloseTo(500, 0);
});
