import { subDays } from "date-fns/subDays";

import { callApi, createRider, launchSignedIn } from "../support/account";
import {
  dismissCelebration,
  expectEarnedBadge,
  getCelebration,
} from "../support/awards";
import { uploadRide } from "../support/history";
import {
  captureScreen,
  pressButton,
  setPreviewControl,
} from "../support/preview";
import { API_URL } from "../support/servers";
import { expect, test } from "../support/test";

async function uploadRides(page, rider, distancesMeters) {
  for (const distance_m of distancesMeters) {
    await uploadRide(page, rider, { distance_m });
  }
}

/** Makes the app pull and refresh its content. */
async function reconnectApp(page) {
  await setPreviewControl(page, "Network", "Offline");
  await setPreviewControl(page, "Network", "Online");
}

async function captureSheet(page, tileName, name) {
  await page.getByRole("button", { name: tileName }).click();
  await captureScreen(page, name);
  await pressButton(page, "Close");
}

async function captureCelebration(page, name) {
  await reconnectApp(page);
  await expect(getCelebration(page)).toBeVisible();
  await captureScreen(page, name);
  await dismissCelebration(page);
}

test("a rider's badges", async ({ page }) => {
  const rider = await createRider(page);
  await uploadRides(page, rider, [9000, 5700, 7600, 8100, 6400, 8900, 8900]);
  const earnedBadges = [
    "banksia",
    "wattle-sprig",
    "off-to-parra",
    "bay-run",
    "gumnut",
    "first-ride",
  ].map((badge_id, index) => ({
    badge_id,
    earned_at: subDays(Date.now(), index * 4),
  }));
  await callApi(page, rider, "PUT /user-badges", earnedBadges);
  await launchSignedIn(page, { rider, url: "/awards" });
  await expectEarnedBadge(page, "First ride");
  await page.waitForLoadState("networkidle");
  await captureScreen(page, "awards-grid");
  await captureSheet(page, "Lorikeet, locked", "awards-sheet-locked");
  await captureSheet(page, "Off to Parra, earned", "awards-sheet-earned");
  await captureSheet(page, "Magpie wise, locked", "awards-sheet-topic");
  await captureScreen(page, "awards-grid-end");

  await uploadRides(page, rider, [16_000]);
  await captureCelebration(page, "awards-celebration-one");
  await uploadRides(page, rider, [41_000, 2000]);
  await captureCelebration(page, "awards-celebration-three");
  await uploadRides(page, rider, [1_200_000]);
  await callApi(page, rider, "PUT /me", { units: "mi" });
  await captureCelebration(page, "awards-celebration-many");
  await captureSheet(page, "A year’s commute, locked", "awards-sheet-miles");
  await captureScreen(page, "awards-grid-miles");
});

test("a guest's badges", async ({ page }) => {
  const badgesUrl = `${API_URL}/badges`;
  const heldRoute = new Promise((resolve) => page.route(badgesUrl, resolve));
  await page.goto("/awards");
  await expect(page.getByText("Loading badges")).toBeVisible();
  await captureScreen(page, "awards-loading");

  await page.route(badgesUrl, (route) => route.abort());
  await (await heldRoute).abort();
  await expect(page.getByText("We couldn’t load your badges")).toBeVisible();
  await captureScreen(page, "awards-error");
  await setPreviewControl(page, "Network", "Offline");
  await captureScreen(page, "awards-offline");

  await page.route(badgesUrl, (route) => route.fulfill({ json: [] }));
  await reconnectApp(page);
  await expect(page.getByText("Badges are on their way")).toBeVisible();
  await captureScreen(page, "awards-empty");

  await page.unroute(badgesUrl);
  await pressButton(page, "Check again");
  await expect(page.getByText("Still to earn")).toBeVisible();
  await captureScreen(page, "awards-guest");

  await page.route(badgesUrl, (route) => route.abort());
  await reconnectApp(page);
  await expect(
    page.getByText("We couldn’t check for new badges"),
  ).toBeVisible();
  await captureScreen(page, "awards-refresh-failed");
});
