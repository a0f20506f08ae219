import { describe, expect, test, vi } from "vitest";

import { RIDE_ORIGIN } from "@/tests/support/fix-fixtures";
import {
  createOptionFixture,
  PARRAMATTA,
  REDFERN_STATION,
  reportPosition,
} from "@/tests/support/planner-fixtures";
import { findRoutesTo, launchPlanner } from "@/tests/support/planner-steps";
import { flushPromises, installFakeTimers } from "@/tests/support/sync-steps";

const OUTSIDE_NSW = { status: 422, code: "outside_nsw" };

installFakeTimers();

function expectEndpointFailure(state, failure, activeEndpoint) {
  expect(state).toMatchObject({ search: { failure }, activeEndpoint });
}

test("requests routes from the current position to the chosen place", async () => {
  const { api, planner } = await launchPlanner();

  const { search } = await findRoutesTo(planner);

  expect(api.listRequests("GET /routes")[0].params).toEqual({
    from: "-33.873200,151.206900",
    to: "-33.815000,151.003000",
  });
  expect(search).toEqual({ status: "found", options: api.routes });
});

test("a new search forgets the option chosen in the previous one", async () => {
  const { planner } = await launchPlanner();
  await findRoutesTo(planner);
  planner.chooseOption("direct-id");

  const { chosenOptionId } = await findRoutesTo(planner);

  expect(chosenOptionId).toBeNull();
});

describe("typed text with no chosen suggestion", () => {
  async function submitText(planner, text) {
    planner.editEndpoint("destination");
    planner.setEndpointText("destination", text);
    await planner.findRoutes();
    return planner.store.getState();
  }

  test("becomes the best suggestion", async () => {
    const { planner } = await launchPlanner();

    const { trip, search } = await submitText(planner, " parra ");

    expect(trip.destination.place).toEqual(PARRAMATTA);
    expect(search.status).toBe("found");
  });

  test("does not search if it is only whitespace", async () => {
    const { planner } = await launchPlanner();

    const state = await submitText(planner, "  ");

    expect(state).toMatchObject({ search: null, isEditing: true });
  });

  test("fails if it matches no place", async () => {
    const { api, planner } = await launchPlanner();
    api.places = [];

    const state = await submitText(planner, "Zzyzx");

    expectEndpointFailure(state, "no_place", "destination");
  });

  test("fails if it names an interstate city", async () => {
    const { api, planner } = await launchPlanner();
    api.failRequests("GET /places", OUTSIDE_NSW);

    const state = await submitText(planner, "Melbourne");

    expectEndpointFailure(state, "outside_nsw", "destination");
  });
});

describe("the current location", () => {
  test("is not requested for a trip between two places", async () => {
    const { planner, services } = await launchPlanner({
      permission: "not-asked",
    });
    planner.editEndpoint("start");
    planner.choosePlace(REDFERN_STATION);

    const { search } = await findRoutesTo(planner);

    expect(search.status).toBe("found");
    expect(services.location.requestCount).toBe(0);
  });

  test("is requested by the search, which then waits for the first fix", async () => {
    const { planner, services } = await launchPlanner({
      permission: "not-asked",
    });

    const result = findRoutesTo(planner);
    await vi.advanceTimersByTimeAsync(3000);
    reportPosition(services);

    expect((await result).search.status).toBe("found");
  });

  test.each([
    ["denied", "location_off"],
    ["not-asked", "location_off"],
    ["approximate", "location_approximate"],
  ])("fails if the prompt ends as %s", async (answer, failure) => {
    const { planner, services } = await launchPlanner({
      permission: "not-asked",
    });
    services.location.permissionAfterRequest = answer;

    expectEndpointFailure(await findRoutesTo(planner), failure, "start");
  });

  test("is unknown after 10 s with only a cell tower's fix", async () => {
    const { planner, services } = await launchPlanner({ hasPosition: false });
    reportPosition(services, { accuracyMeters: 1500 });

    const result = findRoutesTo(planner);
    await vi.advanceTimersByTimeAsync(10_000);

    expectEndpointFailure(await result, "location_unknown", "start");
  });

  test("is not taken from a stale fix", async () => {
    const { api, planner, services } = await launchPlanner();
    await vi.advanceTimersByTimeAsync(60_000);

    const result = findRoutesTo(planner);
    await flushPromises();
    reportPosition(services, { origin: REDFERN_STATION });
    await result;

    const [{ params }] = api.listRequests("GET /routes");
    expect(params.from).toBe("-33.892300,151.198200");
  });
});

describe("failures", () => {
  test.each([
    [{ status: 429, code: "rate_limited" }, "rate_limited"],
    [{ status: 503, code: "service_unavailable" }, "server_error"],
    ["unreachable", "server_error"],
  ])("%j is reported as %s", async (response, failure) => {
    const { api, planner } = await launchPlanner();
    api.failRequests("GET /routes", response);

    expect((await findRoutesTo(planner)).search.failure).toBe(failure);
  });

  test("a request times out after 15 s", async () => {
    const { api, planner } = await launchPlanner();
    api.failRequests("GET /routes", "timeout");

    const result = findRoutesTo(planner);
    await vi.advanceTimersByTimeAsync(15_000);

    expect((await result).search.failure).toBe("timeout");
  });

  test("outside_nsw is attributed to the current location when the destination is a suggestion", async () => {
    const { api, planner } = await launchPlanner();
    api.failRequests("GET /routes", OUTSIDE_NSW);

    const state = await findRoutesTo(planner);

    expectEndpointFailure(state, "location_outside_nsw", "start");
  });

  test.each(["pin", "home"])(
    "outside_nsw is attributed to a destination of kind %s",
    async (kind) => {
      const { api, planner } = await launchPlanner();
      api.failRequests("GET /routes", OUTSIDE_NSW);

      const state = await findRoutesTo(planner, { ...PARRAMATTA, kind });

      expectEndpointFailure(state, "outside_nsw", "destination");
    },
  );

  test("a destination at the start fails with no request", async () => {
    const { api, planner } = await launchPlanner();

    const state = await findRoutesTo(planner, {
      ...PARRAMATTA,
      ...RIDE_ORIGIN,
    });

    expectEndpointFailure(state, "same_place", "destination");
    expect(api.listRequests("GET /routes")).toEqual([]);
  });
});

describe("a late response", () => {
  test("does not reopen a cancelled search", async () => {
    const { api, planner } = await launchPlanner();
    const releaseResponses = api.holdResponses("GET /routes");
    const result = findRoutesTo(planner);
    await flushPromises();

    planner.goBack();
    releaseResponses();

    expect((await result).search).toBeNull();
  });

  test("does not replace the result of a newer search", async () => {
    const { api, planner } = await launchPlanner();
    const releaseFirstResponse = api.holdResponses("GET /routes");
    const firstResult = findRoutesTo(planner);
    await flushPromises();
    const releaseSecondResponse = api.holdResponses("GET /routes");
    api.routes = [createOptionFixture("easy", { id: "newer" })];

    releaseSecondResponse();
    await findRoutesTo(planner, REDFERN_STATION);
    releaseFirstResponse();

    expect((await firstResult).search.options).toEqual(api.routes);
  });
});
