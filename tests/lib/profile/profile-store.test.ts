import { expect, test } from "vitest";

import { FAKE_EMAIL, FAKE_EMAIL_CODE } from "@/tests/support/fake-api";
import { createSignedInPhone, FakePhone } from "@/tests/support/fake-phone";
import { flushPromises, installFakeTimers } from "@/tests/support/sync-steps";

const EXISTING_FIELDS = { weight_kg: 72.5, ability: "confident" };

installFakeTimers();

/** Returns a new phone, and an account that already has a profile. */
async function createReturningPhone() {
  const phone = new FakePhone();
  phone.api.getAccount().updateProfile({
    ...EXISTING_FIELDS,
    updated_at: "2020-01-01T00:00:00.000Z",
  });
  await phone.launchApp();
  return phone;
}

function getState(phone) {
  return phone.rider.profile.store.getState();
}

test("keeps an offline edit across a relaunch", async () => {
  const phone = await createSignedInPhone();
  phone.setOnline(false);

  await phone.rider.profile.updateProfile({ weight_kg: 72.5 });
  await phone.launchApp();

  expect(getState(phone).profile.weight_kg).toBe(72.5);
});

test("has a returning rider's profile by the time that the rider appears", async () => {
  const phone = await createReturningPhone();
  let firstState;
  phone.core.session.subscribeToRider((rider) => {
    firstState = rider?.profile.store.getState();
  });

  await phone.core.session.signInWithEmailCode(FAKE_EMAIL, FAKE_EMAIL_CODE);

  expect(firstState).toMatchObject({
    profile: EXISTING_FIELDS,
    hasServerCopy: true,
  });
});

test("has no server copy until the profile arrives", async () => {
  const phone = await createReturningPhone();
  phone.api.failRequests("GET /me", "unreachable");

  await phone.signIn();

  expect(getState(phone).hasServerCopy).toBe(false);
});

test("keeps the server's other fields after an edit made before the profile arrives", async () => {
  const phone = await createReturningPhone();
  phone.api.failRequests("GET /me", "unreachable");
  await phone.signIn();

  await phone.rider.profile.updateProfile({ units: "mi" });
  await flushPromises();

  const expected = { ...EXISTING_FIELDS, units: "mi" };
  expect(phone.api.getAccount().profile).toMatchObject(expected);
  expect(getState(phone).profile).toMatchObject(expected);
});

test("sends an edit made during an upload", async () => {
  const phone = await createSignedInPhone();
  const releaseResponses = phone.api.holdResponses("PUT /me");
  await phone.rider.profile.updateProfile({ weight_kg: 70 });
  await flushPromises();

  await phone.rider.profile.updateProfile({ weight_kg: 71 });
  releaseResponses();
  await flushPromises();

  expect(phone.api.getAccount().profile.weight_kg).toBe(71);
});

test("clears the weight with null", async () => {
  const phone = await createReturningPhone();
  await phone.signIn();

  await phone.rider.profile.updateProfile({ weight_kg: null });
  await flushPromises();

  expect(phone.api.getAccount().profile.weight_kg).toBeNull();
});

test("rounds the weekly goal to whole metres", async () => {
  const phone = await createSignedInPhone();

  await phone.rider.profile.updateProfile({ weekly_goal_m: 16_093.44 });

  expect(getState(phone).profile.weekly_goal_m).toBe(16_093);
});
