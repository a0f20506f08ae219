import { describe, expect, test, vi } from "vitest";

import { FAKE_EMAIL, FAKE_EMAIL_CODE } from "@/tests/support/fake-api";
import { createSignedInPhone, FakePhone } from "@/tests/support/fake-phone";
import { createRideFixture } from "@/tests/support/ride-fixtures";
import {
  findStoredText,
  flushPromises,
  installFakeTimers,
  listTitles,
  saveRide,
} from "@/tests/support/sync-steps";

const OTHER_EMAIL = "alex@example.com";

installFakeTimers();

async function switchRider(phone, email) {
  await phone.core.session.signOut();
  phone.setOnline(true);
  await phone.signIn(email);
}

describe("sign-in", () => {
  test("signs in with an e-mail code", async () => {
    const phone = new FakePhone();
    await phone.launchApp();

    await phone.core.session.signInWithEmailCode(FAKE_EMAIL, FAKE_EMAIL_CODE);

    expect(phone.rider.email).toBe(FAKE_EMAIL);
  });

  test("stays a guest after a wrong code", async () => {
    const phone = new FakePhone();
    await phone.launchApp();

    const signIn = phone.core.session.signInWithEmailCode(FAKE_EMAIL, "000000");

    await expect(signIn).rejects.toMatchObject({ code: "invalid_code" });
    expect(phone.rider).toBeNull();
  });

  test("succeeds when the connection drops after the code is accepted", async () => {
    const phone = new FakePhone();
    await phone.launchApp();
    phone.api.failRequests("GET", "unreachable");

    await phone.core.session.signInWithEmailCode(FAKE_EMAIL, FAKE_EMAIL_CODE);

    expect(phone.rider.email).toBe(FAKE_EMAIL);
  });

  test("stores the access token in the keychain only", async () => {
    const phone = await createSignedInPhone();
    const [{ authorization }] = phone.api.listRequests("GET /me");

    const names = findStoredText(phone, authorization.replace("Bearer ", ""));

    expect(names).toEqual([...phone.secureStore.entries.keys()]);
  });

  test("cleans up a rider's listener before calling it for the next rider", async () => {
    const phone = await createSignedInPhone();
    const calls = [];
    phone.core.session.subscribeToRider((rider) => {
      if (!rider) return;
      calls.push(rider.email);
      return () => calls.push("cleanup");
    });

    await switchRider(phone, OTHER_EMAIL);

    expect(calls).toEqual([FAKE_EMAIL, "cleanup", OTHER_EMAIL]);
  });
});

describe("launch", () => {
  test("opens the rider's data without waiting for the server", async () => {
    const phone = await createSignedInPhone();
    await saveRide(phone, { title: "Commute" });
    phone.api.failRequests("", "timeout");

    await phone.launchApp();

    expect(listTitles(phone)).toEqual(["Commute"]);
  });

  test("discards the tokens that survive a reinstall", async () => {
    const phone = await createSignedInPhone();
    phone.keyValueStore.entries.clear();

    await phone.launchApp();
    await flushPromises();

    expect(phone.rider).toBeNull();
    expect(phone.secureStore.entries.size).toBe(0);
  });
});

describe("sign-out", () => {
  test("revokes the refresh token", async () => {
    const phone = await createSignedInPhone();

    await phone.core.session.signOut();
    await flushPromises();

    expect(phone.api.listRequests("POST /auth/sign-out")).toHaveLength(1);
  });

  test("works offline, and lasts after a relaunch", async () => {
    const phone = await createSignedInPhone();
    phone.setOnline(false);

    await phone.core.session.signOut();
    await phone.launchApp();

    expect(phone.rider).toBeNull();
  });

  test("uploads unsent rides when their rider returns", async () => {
    const phone = await createSignedInPhone();
    phone.setOnline(false);
    const ride = await saveRide(phone);
    await switchRider(phone, OTHER_EMAIL);

    await switchRider(phone, FAKE_EMAIL);

    expect(phone.api.getAccount().rides.has(ride.id)).toBe(true);
  });

  test("completes a save that began before it", async () => {
    const phone = await createSignedInPhone();
    phone.setOnline(false);

    await Promise.all([saveRide(phone), switchRider(phone, FAKE_EMAIL)]);

    expect(phone.summaries).toHaveLength(1);
  });

  test("rejects a save through the signed-out rider", async () => {
    const phone = await createSignedInPhone();
    const { rider } = phone;
    await phone.core.session.signOut();

    await expect(rider.rides.saveRide(createRideFixture())).rejects.toThrow(
      "closed",
    );
  });
});

describe("a second rider on the phone", () => {
  test("neither sees nor uploads the first rider's unsent rides", async () => {
    const phone = await createSignedInPhone();
    phone.setOnline(false);
    await saveRide(phone);

    await switchRider(phone, OTHER_EMAIL);
    await vi.advanceTimersByTimeAsync(600_000);

    expect(phone.summaries).toEqual([]);
    expect(phone.api.listRequests("PUT /rides")).toEqual([]);
  });

  test("receives nothing from the first rider's late pull", async () => {
    const phone = await createSignedInPhone();
    const ride = phone.api.getAccount().upsertRide(createRideFixture());
    const releaseResponses = phone.api.holdResponses("GET /rides");
    void phone.syncNow();
    await flushPromises();
    await phone.core.session.signOut();
    await phone.core.session.signInWithEmailCode(OTHER_EMAIL, FAKE_EMAIL_CODE);

    releaseResponses();
    await flushPromises();

    expect(phone.summaries).toEqual([]);
    expect(findStoredText(phone, ride.id)).toEqual([]);
  });

  test.each(["expireAccessTokens", "revokeTokens"])(
    "keeps their session when the first rider's refresh returns late after %s",
    async (methodName) => {
      const phone = await createSignedInPhone();
      phone.api[methodName]();
      const releaseResponses = phone.api.holdResponses("POST /auth/refresh");
      await saveRide(phone);
      await flushPromises();
      await switchRider(phone, OTHER_EMAIL);
      const keychain = new Map(phone.secureStore.entries);

      releaseResponses();
      await vi.advanceTimersByTimeAsync(600_000);

      expect(phone.secureStore.entries).toEqual(keychain);
      expect(phone.session.isExpired).toBe(false);
      expect(phone.api.getAccount(OTHER_EMAIL).rides.size).toBe(0);
    },
  );

  test("takes over an expired session without its unsent rides", async () => {
    const phone = await createSignedInPhone();
    phone.api.revokeTokens();
    await saveRide(phone);
    await flushPromises();

    await phone.signIn(OTHER_EMAIL);

    expect(phone.summaries).toEqual([]);
    expect(phone.api.getAccount(OTHER_EMAIL).rides.size).toBe(0);
  });
});
