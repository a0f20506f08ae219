import { describe, expect, test, vi } from "vitest";

import { createSignedInPhone } from "@/tests/support/fake-phone";
import {
  flushPromises,
  installFakeTimers,
  saveRide,
} from "@/tests/support/sync-steps";

installFakeTimers();

/** Makes the keychain reject every call, and returns a function that undoes it. */
function lockKeychain(phone) {
  const error = new Error("User interaction is not allowed");
  const spies = ["getItem", "setItem", "removeItem"].map((name) =>
    vi.spyOn(phone.secureStore, name).mockRejectedValue(error),
  );
  return () => spies.forEach((spy) => spy.mockRestore());
}

async function createExpiredPhone() {
  const phone = await createSignedInPhone();
  phone.api.revokeTokens();
  await phone.syncNow();
  return phone;
}

describe("an expired access token", () => {
  test("is refreshed, and the request is repeated", async () => {
    const phone = await createSignedInPhone();
    phone.api.expireAccessTokens();

    const ride = await saveRide(phone);
    await flushPromises();

    expect(phone.getRideSyncState(ride.id)).toBe("synced");
  });

  test("is refreshed once for concurrent 401s", async () => {
    const { api, rider } = await createSignedInPhone();
    api.expireAccessTokens();

    await Promise.all([rider.profile.pullPage(), rider.rides.pullPage()]);

    expect(api.listRequests("POST /auth/refresh")).toHaveLength(1);
  });

  test("is not refreshed again for a 401 that arrives after the refresh", async () => {
    const { api, rider } = await createSignedInPhone();
    api.expireAccessTokens();
    const releaseResponses = api.holdResponses("GET /rides");
    const slowRequest = rider.rides.pullPage();
    await rider.profile.pullPage();

    releaseResponses();
    await slowRequest;

    expect(api.listRequests("POST /auth/refresh")).toHaveLength(1);
  });

  test.each(["lost-response", { status: 503 }, { status: 403 }])(
    "is refreshed later if the refresh fails with %j",
    async (failure) => {
      const phone = await createSignedInPhone();
      phone.api.expireAccessTokens();
      phone.api.failRequests("POST /auth/refresh", failure, { count: 1 });

      const ride = await saveRide(phone);
      await vi.advanceTimersByTimeAsync(2000);

      expect(phone.getRideSyncState(ride.id)).toBe("synced");
    },
  );

  test("is refreshed although the keychain cannot be written", async () => {
    const phone = await createSignedInPhone();
    phone.api.expireAccessTokens();
    vi.spyOn(phone.secureStore, "setItem").mockRejectedValue(new Error());

    expect(await phone.syncNow()).toBe(true);
  });
});

describe("a locked keychain", () => {
  test("leaves the rider signed in at launch", async () => {
    const phone = await createSignedInPhone();
    lockKeychain(phone);

    await phone.launchApp();
    await flushPromises();

    expect(phone.session).toEqual({
      rider: expect.anything(),
      isExpired: false,
    });
  });

  test("delays an upload until it is unlocked", async () => {
    const phone = await createSignedInPhone();
    const unlockKeychain = lockKeychain(phone);
    await phone.launchApp();
    const ride = await saveRide(phone);
    await flushPromises();
    expect(phone.getRideSyncState(ride.id)).toBe("waiting");

    unlockKeychain();
    await vi.advanceTimersByTimeAsync(10_000);

    expect(phone.getRideSyncState(ride.id)).toBe("synced");
  });
});

describe("an expired session", () => {
  test("follows a refused refresh token", async () => {
    const phone = await createExpiredPhone();

    expect(phone.session.isExpired).toBe(true);
  });

  test("follows a restore from a backup, which has no keychain", async () => {
    const phone = await createSignedInPhone();
    phone.secureStore.entries.clear();

    await phone.launchApp();
    await flushPromises();

    expect(phone.session.isExpired).toBe(true);
  });

  test("still saves rides, which survive a relaunch", async () => {
    const phone = await createExpiredPhone();

    const ride = await saveRide(phone);
    await phone.launchApp();
    await flushPromises();

    expect(phone.summaries).toMatchObject([{ id: ride.id }]);
  });

  test("pauses the queue", async () => {
    const phone = await createExpiredPhone();

    await saveRide(phone);
    await vi.advanceTimersByTimeAsync(3_600_000);

    expect(phone.api.listRequests("PUT /rides")).toEqual([]);
  });

  test("ends at the next sign-in, and the queue resumes", async () => {
    const phone = await createExpiredPhone();
    const ride = await saveRide(phone);

    await phone.signIn();

    expect(phone.session.isExpired).toBe(false);
    expect(phone.api.getAccount().rides.has(ride.id)).toBe(true);
  });

  test("keeps the same rider object through the next sign-in", async () => {
    const phone = await createExpiredPhone();
    const { rider } = phone;

    await phone.signIn();

    expect(phone.rider).toBe(rider);
  });
});
