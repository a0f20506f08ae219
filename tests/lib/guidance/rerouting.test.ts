import { expect, test } from "vitest";

import {
  CORNER,
  createGuidedPhone,
  createOptionAlong,
  DESTINATION,
  getAttachedRoute,
  getProgress,
  ONE_TURN_PATH,
  playPath,
  START,
} from "@/tests/support/guidance-steps";
import { playStandstill } from "@/tests/support/recording-steps";
import { flushPromises, installFakeTimers } from "@/tests/support/sync-steps";

installFakeTimers();

const PAST_CORNER = [0, 1100];
const NEW_PATH = [PAST_CORNER, [0, 1400, "right"], DESTINATION];

/** Returns a phone that has just missed the turn, and a server that offers an easy and a direct route. */
async function missTurn(suited_to = "beginner") {
  const phone = await createGuidedPhone(ONE_TURN_PATH, { suited_to });
  phone.api.routes = [
    createOptionAlong(NEW_PATH, { id: "easy" }),
    createOptionAlong(NEW_PATH, { id: "direct", suited_to: "confident" }),
  ];
  await playPath(phone, START, PAST_CORNER);
  return phone;
}

test.each([
  ["beginner", "easy"],
  ["intermediate", "easy"],
  ["confident", "direct"],
])("replaces a route for %s riders with the %s one", async (ability, id) => {
  const phone = await missTurn(ability);
  await phone.core.guidance.reroute();
  expect(getAttachedRoute(phone)).toMatchObject({
    option: { id },
    destinationName: "Redleaf Beach",
  });
});

test("reroutes without a tap after 20 s off the route", async () => {
  const phone = await missTurn();

  await playPath(phone, PAST_CORNER, [0, 1200]);
  await flushPromises();
  await playPath(phone, [0, 1200], [0, 1250]);

  expect(getAttachedRoute(phone).option.id).toBe("easy");
  expect(getProgress(phone).status).toBe("on-route");
});

test("sends no request while offline", async () => {
  const phone = await missTurn();
  phone.setOnline(false);
  await playPath(phone, PAST_CORNER, [0, 1400]);
  expect(phone.core.guidance.store.getState().rerouteStatus).toBe("idle");
});

test("sends no request while the rider is stopped", async () => {
  const phone = await missTurn();
  await playStandstill(phone, 300, 1100);
  expect(phone.api.listRequests("GET /routes")).toEqual([]);
});

test("keeps the route when the request fails", async () => {
  const phone = await missTurn();
  phone.api.failRequests("GET /routes", "unreachable");

  await phone.core.guidance.reroute();

  expect(phone.core.guidance.store.getState().rerouteStatus).toBe("failed");
  expect(getAttachedRoute(phone).option.id).toBe("route-1");
});

test.each([
  [
    "rejoined",
    (phone) => playPath(phone, PAST_CORNER, CORNER, [50, 1000]),
    "route-1",
  ],
  ["removed", (phone) => phone.core.routeAttachment.detachRoute(), undefined],
])(
  "ignores a response that arrives after the rider has %s the route",
  async (_, act, expectedId) => {
    const phone = await missTurn();
    const releaseResponses = phone.api.holdResponses("GET /routes");
    const reroute = phone.core.guidance.reroute();

    await act(phone);
    releaseResponses();
    await reroute;

    expect(getAttachedRoute(phone)?.option.id).toBe(expectedId);
  },
);
