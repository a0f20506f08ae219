import { createRider, launchSignedIn } from "../support/account";
import {
  getRideCards,
  launchSampleRider,
  openRide,
  renameRide,
  uploadRide,
} from "../support/history";
import {
  captureScreen,
  pressButton,
  setPreviewControl,
} from "../support/preview";
import { API_URL } from "../support/servers";
import { expect, test } from "../support/test";

async function captureWhenVisible(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

async function scrollToEnd(page) {
  await page.getByRole("button", { name: "Export GPX" }).hover();
  await page.mouse.wheel(0, 2000);
}

test("sample rider", async ({ page }) => {
  await launchSampleRider(page, "/history");
  await captureScreen(page, "history-full");

  await page.getByRole("button", { name: "Change weekly goal" }).click();
  await captureScreen(page, "history-goal");
  await page.getByLabel("Distance each week").fill("5000");
  await pressButton(page, "Save goal");
  await captureScreen(page, "history-goal-invalid");
  await pressButton(page, "Close");

  await openRide(page, /^(?!Ride )/);
  await captureWhenVisible(page, "Splits", "ride-detail");
  await pressButton(page, "Explore the map");
  await captureScreen(page, "ride-detail-map");
  await pressButton(page, "Close the map");
  await pressButton(page, "Rename ride");
  await captureScreen(page, "ride-detail-rename");
  await pressButton(page, "Cancel");
  await scrollToEnd(page);
  await captureScreen(page, "ride-detail-end");
  await pressButton(page, "Delete ride");
  await captureScreen(page, "ride-detail-delete");
});

test("long rides in miles, and uploads", async ({ page }) => {
  const rider = await createRider(page, { units: "mi" });
  await uploadRide(page, rider, {
    title: "Sydney to Broken Hill the long way, by Wagga Wagga and Hay!!",
    started_at: new Date(Date.now() - 7 * 86_400_000).toISOString(),
    distance_m: 1_000_000,
    moving_seconds: 160_000,
    kcal: 31_111,
    is_weight_assumed: true,
  });
  await uploadRide(page, rider, {
    started_at: "2025-05-04T21:00:00.000Z",
    time_offsets_s: null,
    distance_offsets_m: null,
    moving_offsets_s: null,
  });
  await launchSignedIn(page, { rider, url: "/history" });
  await captureWhenVisible(page, "Longest ride", "history-no-goal");

  await openRide(page, "Broken Hill");
  await captureWhenVisible(page, "Splits", "ride-detail-long");
  await scrollToEnd(page);
  await captureScreen(page, "ride-detail-bests");
  await pressButton(page, "Back");
  await openRide(page, "Morning ride");
  await scrollToEnd(page);
  await captureScreen(page, "ride-detail-no-timing");

  await setPreviewControl(page, "Network", "Offline");
  await renameRide(page, "Coffee run");
  await pressButton(page, "Back");
  await getRideCards(page).last().scrollIntoViewIfNeeded();
  await captureWhenVisible(page, "Waiting to upload", "history-waiting");

  await page.route(`${API_URL}/rides/*`, (route) =>
    route.fulfill({ status: 422, json: { code: "invalid_request" } }),
  );
  await setPreviewControl(page, "Network", "Online");
  await page.getByText("A ride couldn’t be uploaded").scrollIntoViewIfNeeded();
  await captureScreen(page, "history-refused");
});

test("expired session and missing track", async ({ page }) => {
  const rider = await createRider(page, { weekly_goal_m: 10_000 });
  // An old `updated_at` earns the badges with no celebration over the screen.
  await uploadRide(page, rider, {
    started_at: new Date().toISOString(),
    updated_at: "2020-01-01T00:00:00.000Z",
  });
  await launchSignedIn(page, { rider, url: "/history" });
  await captureWhenVisible(page, "Goal reached", "history-goal-reached");

  await page.route(new RegExp(`${API_URL}/(me|rides)`), (route) =>
    route.fulfill({ status: 401, json: { code: "unauthorized" } }),
  );
  await page.route(`${API_URL}/auth/refresh`, (route) =>
    route.fulfill({ status: 401, json: { code: "invalid_refresh_token" } }),
  );
  await page.goto("/favicon.svg");
  await page.evaluate(() => void indexedDB.deleteDatabase("keyval-store"));
  await page.goto("/history");
  await captureWhenVisible(page, /^Sign in/, "history-expired");
  await openRide(page, "Morning ride");
  await captureWhenVisible(page, "Try again", "ride-detail-missing-track");
});

test("no rides", async ({ page }) => {
  await page.goto("/history");
  await captureWhenVisible(page, "Your rides will live here", "history-guest");

  const pendingRoutes = [];
  await page.route(`${API_URL}/rides?*`, (route) => pendingRoutes.push(route));
  await launchSignedIn(page, { url: "/history" });
  await captureWhenVisible(page, "Loading rides", "history-loading");

  await page.route(`${API_URL}/rides?*`, (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await captureWhenVisible(
    page,
    "We couldn’t load your rides",
    "history-error",
  );
  await setPreviewControl(page, "Network", "Offline");
  await captureWhenVisible(page, "You're offline", "history-offline");

  await page.unrouteAll();
  await setPreviewControl(page, "Network", "Online");
  await captureWhenVisible(page, "No rides yet", "history-empty");

  await page.goto("/rides/unknown");
  await captureWhenVisible(page, "This ride isn’t here", "ride-detail-unknown");
});
