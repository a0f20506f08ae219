import { expect } from "@playwright/test";

import { createRideFixture } from "@/tests/support/ride-fixtures";

import { callApi } from "./account";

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
    ...ride,
    updated_at: ride.ended_at,
  });
}

/** Opens Ride Detail from History. */
export async function openRide(page, title) {
  await getRideCards(page).filter({ hasText: title }).first().click();
  await expect(page.getByRole("button", { name: "Rename ride" })).toBeVisible();
}
