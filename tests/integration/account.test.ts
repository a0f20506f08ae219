import { expect, test, vi } from "vitest";

import { createRequestSender } from "@/lib/api/http-client";
import { failRequest } from "@/tests/support/fake-network";
import { createSignedInPhone, FakePhone } from "@/tests/support/fake-phone";
import { findStoredText, saveSyncedRide } from "@/tests/support/sync-steps";

import { createEmail, publicApi, serverHttp } from "./real-server";

const WAIT_OPTIONS = { timeout: 20_000 };

/** Returns an `http` service that fails the first request for each of `failuresByEndpoint`. */
function createFailingHttp(failuresByEndpoint) {
  const failures = new Map(Object.entries(failuresByEndpoint));
  function sendRequest(config) {
    const endpoint = `${config.method.toUpperCase()} ${config.url}`;
    const failure = failures.get(endpoint);
    failures.delete(endpoint);
    return failure
      ? failRequest(config, failure, serverHttp.adapter)
      : serverHttp.adapter(config);
  }
  return { ...serverHttp, adapter: sendRequest };
}

test("signs in with a code sent to an address as it was typed", async () => {
  const email = createEmail();
  const typedEmail = ` ${email.toUpperCase()} `;
  const phone = new FakePhone(serverHttp);
  await phone.launchApp();
  await publicApi.requestEmailCode(typedEmail);
  const sendRequest = createRequestSender(serverHttp);
  const { code } = await vi.waitFor(
    () => sendRequest({ url: "/dev/mail/latest", params: { email } }),
    WAIT_OPTIONS,
  );

  await phone.core.session.signInWithEmailCode(typedEmail, code);

  expect(phone.rider.email).toBe(email);
});

test("stays signed in when the response to a refresh is lost", async () => {
  const http = createFailingHttp({
    "GET /progress": { status: 401, code: "unauthorized" },
    "POST /auth/refresh": "lost-response",
    "GET /rides": { status: 401, code: "unauthorized" },
  });
  const phone = await createSignedInPhone(http, createEmail());

  expect(await phone.syncNow()).toBe(true);
});

test("erases the phone's data when the response to an account deletion is lost", async () => {
  const http = createFailingHttp({ "DELETE /me": "lost-response" });
  const phone = await createSignedInPhone(http, createEmail());
  const riderId = phone.rider.id;
  await saveSyncedRide(phone);

  await expect(phone.core.session.deleteAccount()).rejects.toThrow();

  await expect
    .poll(() => findStoredText(phone, riderId), WAIT_OPTIONS)
    .toEqual([]);
});

test("starts with no rides when the address of a deleted account signs in", async () => {
  const email = createEmail();
  const phone = await createSignedInPhone(serverHttp, email);
  await saveSyncedRide(phone);
  await phone.core.session.deleteAccount();

  await phone.signIn(email);

  expect(phone.summaries).toEqual([]);
});
