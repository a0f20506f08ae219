import { expect } from "@playwright/test";

import { createRideFixture } from "@/tests/support/ride-fixtures";

import { callApi, launchSignedIn, requestTokens } from "./account";
import { pressButton } from "./preview";

/** Returns the cards of History that are rendered, newest first. */
export function getRideCards(page) {
  return page.getByRole("button", { name: /kcal, .* CO₂ saved/ });
}

export function getTotalsCard(page) {
  return page.getByLabel(/^All time:/);
}

/** Uploads a ride as if from another phone, and returns it. It takes the overrides of `createRideFixture`. */
export function uploadRide(page, rider, overrides = {}) {
  const { id, ...ride } = createRideFixture(overrides);
  return callApi(page, rider, `PUT /rides/${id}`, {
    updated_at: ride.ended_at,
    ...ride,
  });
}

/** Opens Ride Detail from History. */
export async function openRide(page, title) {
  await getRideCards(page).filter({ hasText: title }).first().click();
  await expect(page.getByRole("button", { name: "Rename ride" })).toBeVisible();
}

/** Renames the ride of the open Ride Detail. */
export async function renameRide(page, title) {
  await pressButton(page, "Rename ride");
  await page.getByLabel("Ride title").fill(title);
  await pressButton(page, "Save");
  await expect(page.getByLabel("Ride title")).toBeHidden();
}

/** Launches as the dev server's sample rider, and waits for their data. Tests share this rider, so change nothing. */
export async function launchSampleRider(page, url) {
  const { user_id: id, email } = await requestTokens(
    page,
    "sample@example.com",
  );
  await launchSignedIn(page, { rider: { id, email }, url });
  await page.waitForFunction(
    (key) => key in localStorage,
    `storage/v1/riders/${id}/first-pull-completed`,
  );
}
