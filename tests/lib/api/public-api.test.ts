import { describe, expect, test, vi } from "vitest";

import { ApiError, getErrorCode, isRefusal } from "@/lib/api/api-error";
import { createRequestSender } from "@/lib/api/http-client";
import { createPublicApi } from "@/lib/api/public-api";
import { FakeApi } from "@/tests/support/fake-api";
import { flushPromises, installFakeTimers } from "@/tests/support/sync-steps";

const QUERY = {
  from: { lat: -33.8688, lon: 151.2093 },
  to: { lat: -33.815, lon: 151.0011 },
};

installFakeTimers();

function createApi(http) {
  return createPublicApi(createRequestSender(http));
}

function createFailingApi(failure) {
  const server = new FakeApi();
  server.failRequests("", failure);
  return createApi(server);
}

describe("requests", () => {
  test("sends route endpoints with the latitude first", async () => {
    const server = new FakeApi();

    await createApi(server).findRoutes(QUERY);

    expect(server.requests[0].params).toEqual({
      from: "-33.868800,151.209300",
      to: "-33.815000,151.001100",
    });
  });

  test("trims an e-mail address", async () => {
    const server = new FakeApi();

    await createApi(server).requestEmailCode(" Sam@Example.com ");

    expect(server.requests[0].body).toEqual({ email: "Sam@Example.com" });
  });
});

describe("errors", () => {
  test("reports a network error as unreachable", async () => {
    const request = createFailingApi("unreachable").listBadges();

    await expect(request).rejects.toMatchObject({ code: "unreachable" });
  });

  test("times out a route search after 15 s", async () => {
    const onError = vi.fn();
    createFailingApi("timeout").findRoutes(QUERY).catch(onError);

    await vi.advanceTimersByTimeAsync(14_999);
    expect(onError).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);

    expect(getErrorCode(onError.mock.lastCall[0])).toBe("timeout");
  });

  test("reports an aborted request as aborted", async () => {
    const controller = new AbortController();
    const api = createFailingApi("timeout");
    const request = api.searchPlaces({ text: "Parra" }, controller.signal);
    await flushPromises();

    controller.abort();

    await expect(request).rejects.toMatchObject({ code: "aborted" });
  });

  test("carries the server's code, status and Retry-After", async () => {
    const api = createFailingApi({
      status: 429,
      code: "rate_limited",
      retryAfterSeconds: 90,
    });

    await expect(api.findRoutes(QUERY)).rejects.toMatchObject({
      code: "rate_limited",
      response: { status: 429, retryAfterSeconds: 90 },
    });
  });

  test("reports an error response with no code as unknown", async () => {
    const request = createFailingApi({ status: 502 }).listTopics();

    await expect(request).rejects.toMatchObject({ code: "unknown" });
  });

  test("reports a captive portal's page as unreachable", async () => {
    const api = createApi({
      adapter: async (config) => ({
        status: 200,
        data: "<html></html>",
        config,
      }),
    });

    await expect(api.listBadges()).rejects.toMatchObject({
      code: "unreachable",
    });
  });

  test.each([
    [404, true],
    [413, true],
    [422, true],
    [401, false],
    [408, false],
    [429, false],
    [500, false],
  ])("isRefusal for status %i is %s", (status, expected) => {
    expect(isRefusal(new ApiError("unknown", "", { status }))).toBe(expected);
  });
});
