import { expect, test, vi } from "vitest";

import { ignoreError } from "@/lib/ignore-error";
import { getRiderPath } from "@/lib/storage/storage-paths";
import { createSignedInPhone } from "@/tests/support/fake-phone";
import {
  fillStorage,
  findStoredText,
  flushPromises,
  installFakeTimers,
  saveRide,
  saveSyncedRide,
} from "@/tests/support/sync-steps";

installFakeTimers();

async function createPhoneWithRide() {
  const phone = await createSignedInPhone();
  await saveSyncedRide(phone);
  return { phone, riderId: phone.rider.id };
}

test("deletes the account on the server and signs out", async () => {
  const { phone } = await createPhoneWithRide();

  await phone.core.session.deleteAccount();

  expect(phone.api.hasAccount()).toBe(false);
  expect(phone.rider).toBeNull();
});

test("erases every key and file of the rider, including those of other modules", async () => {
  const { phone, riderId } = await createPhoneWithRide();
  await phone.keyValueStore.setItem(getRiderPath(riderId, "other"), "{}");
  await phone.fileStore.write(getRiderPath(riderId, "other/file.json"), "{}");

  await phone.core.session.deleteAccount();

  expect(findStoredText(phone, riderId)).toEqual([]);
});

test("keeps the rider's responses out of the HTTP cache, which it cannot erase", async () => {
  const phone = await createSignedInPhone();
  const adapter = vi.spyOn(phone.api, "adapter");

  await phone.syncNow();

  const values = adapter.mock.calls.map(
    ([{ headers }]) => headers["Cache-Control"],
  );
  expect(new Set(values)).toEqual(new Set(["no-store"]));
});

test("waits for a listener before erasing", async () => {
  const { phone, riderId } = await createPhoneWithRide();
  phone.core.session.subscribeToAccountDeletion(async (deletedId) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    await phone.keyValueStore.setItem(getRiderPath(deletedId, "late"), "{}");
  });

  void phone.core.session.deleteAccount();
  await vi.advanceTimersByTimeAsync(100);

  expect(findStoredText(phone, riderId)).toEqual([]);
});

test("keeps another rider's unsent rides", async () => {
  const phone = await createSignedInPhone();
  phone.api.failRequests("PUT /rides", "unreachable");
  const ride = await saveRide(phone);
  await phone.core.session.signOut();
  await phone.signIn("alex@example.com");

  await phone.core.session.deleteAccount();
  await phone.signIn();

  expect(await phone.rider.rides.loadRide(ride.id)).toMatchObject(ride);
});

test("works when storage is full", async () => {
  const { phone, riderId } = await createPhoneWithRide();
  fillStorage(phone);

  await phone.core.session.deleteAccount();

  expect(findStoredText(phone, riderId)).toEqual([]);
});

test("rejects offline, and erases nothing", async () => {
  const { phone } = await createPhoneWithRide();
  phone.setOnline(false);

  const deletion = phone.core.session.deleteAccount();

  await expect(deletion).rejects.toMatchObject({ code: "unreachable" });
  expect(phone.summaries).toHaveLength(1);
});

test("rejects for an expired session, and erases nothing", async () => {
  const { phone } = await createPhoneWithRide();
  phone.api.revokeTokens();

  const deletion = phone.core.session.deleteAccount();

  await expect(deletion).rejects.toMatchObject({ code: "session_expired" });
  expect(phone.summaries).toHaveLength(1);
});

test("succeeds on a second attempt after a lost response", async () => {
  const { phone, riderId } = await createPhoneWithRide();
  phone.api.failRequests("DELETE /me", "lost-response");
  phone.api.failRequests("GET", "unreachable");
  await expect(phone.core.session.deleteAccount()).rejects.toThrow();

  await phone.core.session.deleteAccount();

  expect(findStoredText(phone, riderId)).toEqual([]);
});

test("completes by itself after a lost response", async () => {
  const { phone, riderId } = await createPhoneWithRide();
  phone.api.failRequests("DELETE /me", "lost-response");

  await phone.core.session.deleteAccount().catch(ignoreError);
  await flushPromises();

  expect(findStoredText(phone, riderId)).toEqual([]);
});

test("does not take a later expiry for a deletion whose request never arrived", async () => {
  const { phone } = await createPhoneWithRide();
  phone.api.failRequests("DELETE /me", "unreachable");
  await phone.core.session.deleteAccount().catch(ignoreError);
  phone.api.expireAccessTokens();
  await phone.syncNow();

  phone.api.revokeTokens();
  await phone.syncNow();
  await flushPromises();

  expect(phone.summaries).toHaveLength(1);
});

test("leaves the next rider signed in when the response arrives after a sign-out", async () => {
  const { phone } = await createPhoneWithRide();
  const releaseResponses = phone.api.holdResponses("DELETE /me");
  const deletion = phone.core.session.deleteAccount().catch(ignoreError);
  await flushPromises();
  await phone.core.session.signOut();
  await phone.signIn("alex@example.com");

  releaseResponses();
  await deletion;
  await phone.launchApp();

  expect(await phone.syncNow()).toBe(true);
});

// The first two writes precede the request.
test.each([2, 3, 4])(
  "completes at the next launch when killed after %i writes",
  async (writeCount) => {
    const { phone, riderId } = await createPhoneWithRide();
    const kill = phone.killAfterWrites(writeCount);
    void phone.core.session.deleteAccount();
    await kill;

    await phone.launchApp();
    await flushPromises();

    expect(findStoredText(phone, riderId)).toEqual([]);
  },
);
