import { expect, test, vi } from "vitest";

import { PlaceSuggester } from "@/lib/routes/place-suggester";
import { PARRAMATTA, REDFERN_STATION } from "@/tests/support/planner-fixtures";
import { launchPlanner } from "@/tests/support/planner-steps";
import { flushPromises, installFakeTimers } from "@/tests/support/sync-steps";

installFakeTimers();

async function createSuggester() {
  const { api, core, services } = await launchPlanner();
  const suggester = new PlaceSuggester(core.api, core.deviceStatus);
  return { api, services, suggester };
}

async function typeQuery(suggester, text, pauseMs = 200) {
  suggester.setQuery(text, null);
  await vi.advanceTimersByTimeAsync(pauseMs);
}

test("sends one request for a burst of keystrokes", async () => {
  const { api, suggester } = await createSuggester();

  await typeQuery(suggester, "P", 150);
  await typeQuery(suggester, "Pa", 150);
  await typeQuery(suggester, "Par");

  expect(api.listRequests("GET /places")).toMatchObject([
    { params: { q: "Par" } },
  ]);
});

test("ignores a response that arrives after a newer query's", async () => {
  const { api, suggester } = await createSuggester();
  const releaseStaleResponse = api.holdResponses("GET /places");
  await typeQuery(suggester, "R");
  const releaseNewResponse = api.holdResponses("GET /places");
  api.places = [REDFERN_STATION];
  await typeQuery(suggester, "Redfern");

  releaseNewResponse();
  await flushPromises();
  releaseStaleResponse();
  await flushPromises();

  expect(suggester.store.getState().places).toEqual([REDFERN_STATION]);
});

test("keeps the previous suggestions while the next ones load", async () => {
  const { api, suggester } = await createSuggester();
  await typeQuery(suggester, "Par");
  api.holdResponses("GET /places");

  await typeQuery(suggester, "Parr");

  expect(suggester.store.getState().places).toContainEqual(PARRAMATTA);
});

test("sends no request for a query that is cancelled during the debounce", async () => {
  const { api, suggester } = await createSuggester();
  await typeQuery(suggester, "Par", 100);

  suggester.cancelQuery();
  await vi.advanceTimersByTimeAsync(1000);

  expect(api.listRequests("GET /places")).toEqual([]);
});
