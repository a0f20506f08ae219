import { expect } from "@playwright/test";

import { runSql } from "./database";
import { rideDistance, setLocationPermission } from "./gps";
import { openTab, pressButton } from "./preview";

/** Returns a labelled figure on the current screen, such as "Distance 12.0 km". */
export function getFigure(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Presses Start on the open Record tab, accepts the first ride's disclosure, and waits for the dashboard. */
export async function pressStart(page) {
  await pressButton(page, "Start");
  const acceptButton = page
    .getByRole("dialog")
    .getByRole("button", { name: "Continue" });
  const pauseButton = page.getByRole("button", { name: "Pause" });
  await expect(acceptButton.or(pauseButton)).toBeVisible();
  if (await acceptButton.isVisible()) await acceptButton.click();
  await expect(pauseButton).toBeVisible();
}

/** From any tab of a signed-in rider, grants location and starts a ride. */
export async function startRide(page) {
  await setLocationPermission(page, "Always");
  await openTab(page, "Record");
  await pressStart(page);
}

/** Confirms Finish, and waits for Ride Summary. */
export async function finishRide(page) {
  await pressButton(page, "Finish");
  await pressButton(page, "Finish ride");
  await expect(page.getByRole("button", { name: "Save ride" })).toBeVisible();
}

/** Rides `meters` at 18 km/h, and ends on Ride Summary. */
export async function recordRide(page, meters) {
  await startRide(page);
  await rideDistance(page, meters);
  await finishRide(page);
}

/** Saves the open Ride Summary, and ends on History, below the celebration of any new badge. */
export async function saveRide(page, title = undefined) {
  if (title) await page.getByLabel("Ride title").fill(title);
  await pressButton(page, "Save ride");
  await expect(page).toHaveURL("/history");
}

/** Returns the rows of the `rides` table that belong to `email`. */
export function listDatabaseRides(email) {
  const sql = `
    SELECT coalesce(json_agg(ride), '[]') FROM (
      SELECT title, distance_m, route_option_id
      FROM rides JOIN users ON users.id = rides.user_id
      WHERE users.email = :'email'
    ) AS ride`;
  return JSON.parse(runSql(sql, { email }));
}
