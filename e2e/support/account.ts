import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { pressButton } from "./preview";
import { API_URL } from "./servers";

const DEFAULT_PROFILE = { ability: "beginner", weight_kg: 70 };

export function createUniqueEmail() {
  return `rider-${randomUUID().slice(0, 8)}@example.com`;
}

/** Sends a request such as "GET /rides" as `rider`, and returns its JSON body. It throws on an error status. */
export async function callApi(page, rider, request, data = undefined) {
  const [method, path] = request.split(" ");
  const response = await page.request.fetch(`${API_URL}${path}`, {
    method,
    data,
    headers: { Authorization: `Bearer ${rider.accessToken}` },
    failOnStatusCode: true,
  });
  return response.status() === 204 ? null : response.json();
}

export async function requestTokens(page, email) {
  const response = await page.request.post(`${API_URL}/auth/platform`, {
    data: { provider: "google", id_token: `dev:${email}` },
    failOnStatusCode: true,
  });
  return response.json();
}

/** Creates an account on the server only. With `ability: null`, the rider gets the first-ride questions. */
export async function createRider(page, profile = {}) {
  const tokens = await requestTokens(page, createUniqueEmail());
  const rider = {
    id: tokens.user_id,
    email: tokens.email,
    accessToken: tokens.access_token,
  };
  await callApi(page, rider, "PUT /me", { ...DEFAULT_PROFILE, ...profile });
  return rider;
}

/** Launches the app at `url`, signed in as `rider` or else as a new rider with `profile`. Returns the rider. */
export async function launchSignedIn(
  page,
  { url = "/", profile = {}, rider = undefined } = {},
) {
  rider ??= await createRider(page, profile);
  const entries = {
    "storage/v1/device/signed-in-rider": { id: rider.id, email: rider.email },
    "keychain/v1.tokens": await requestTokens(page, rider.email),
  };

  // A static file gives access to the origin's storage without launching the app.
  await page.goto("/favicon.svg");
  await page.evaluate((valuesByKey) => {
    for (const [key, value] of Object.entries(valuesByKey)) {
      localStorage.setItem(key, JSON.stringify(value));
    }
  }, entries);
  await page.goto(url);
  await page.waitForFunction(
    (key) => key in localStorage,
    `storage/v1/riders/${rider.id}/profile`,
  );
  return rider;
}

/** Submits `email` on the open Sign-in screen, and returns the code that the server sent. */
export async function requestEmailCode(page, email) {
  await page.getByLabel("E-mail address").fill(email);
  await pressButton(page, "E-mail me a code");
  await expect(page.getByLabel("6-digit code")).toBeVisible();

  // The server sends the mail after its response.
  let response;
  await expect(async () => {
    response = await page.request.get(`${API_URL}/dev/mail/latest`, {
      params: { email: email.trim().toLowerCase() },
    });
    expect(response.status()).toBe(200);
  }).toPass();
  return (await response.json()).code;
}

/** Completes the open Sign-in screen with an e-mail code, and returns the address. */
export async function signInWithEmailCode(page, email = createUniqueEmail()) {
  const code = await requestEmailCode(page, email);
  await page.getByLabel("6-digit code").fill(code);
  await expect(page.getByLabel("6-digit code")).toBeHidden();
  return email;
}
