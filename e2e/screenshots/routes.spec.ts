import { launchSignedIn } from "../support/account";
import { setLocationPermission } from "../support/gps";
import {
  captureScreen,
  captureWithKeyboard,
  pressButton,
  setPreviewControl,
} from "../support/preview";
import {
  choosePlace,
  dropPin,
  findRoutes,
  getPlaceField,
  getRouteCards,
  getSuggestions,
} from "../support/routes";
import { expect, test } from "../support/test";

const ROUTES_URL = /\/routes\?from=/;

async function captureMessage(page, text, name) {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, name);
}

function respondToRoutes(page, status, json) {
  const headers = { "Access-Control-Allow-Origin": "*" };
  return page.route(ROUTES_URL, (route) =>
    route.fulfill({ status, json, headers }),
  );
}

test("search, results and details", async ({ page }) => {
  await launchSignedIn(page, { profile: { ability: "intermediate" } });
  await captureMessage(page, "Use my location", "routes-location-not-asked");
  await pressButton(page, "Use my location");
  await expect(page.locator("[data-map-marker=position]")).toBeVisible();

  await pressButton(page, "Set Home");
  await captureScreen(page, "routes-set-home");
  await choosePlace(page, "Your home address", "Newtown");
  await captureScreen(page, "routes-idle");

  await pressButton(page, "Where to?");
  await getPlaceField(page, "Destination").fill("Parra");
  await expect(getSuggestions(page).first()).toBeVisible();
  await captureScreen(page, "routes-suggestions");
  await captureWithKeyboard(page, "routes-suggestions-keyboard");
  await getSuggestions(page).first().click();
  await captureScreen(page, "routes-destination-chosen");

  await pressButton(page, "Find routes");
  await expect(getRouteCards(page).first()).toBeVisible();
  await captureScreen(page, "routes-results");

  await pressButton(page, "Details");
  await captureMessage(page, "Road mix", "routes-details");
  await page.getByText("Road mix").hover();
  await page.mouse.wheel(0, 5000);
  await captureScreen(page, "routes-details-end");
  await page.getByRole("button", { name: /^See all/ }).click();
  await page.mouse.wheel(0, 600);
  await captureScreen(page, "routes-details-turns");

  await pressButton(page, "Back");
  await page.getByRole("button", { name: /^Edit trip/ }).click();
  await captureScreen(page, "routes-saved-places");
  await pressButton(page, "Change Home");
  await captureScreen(page, "routes-change-home");
});

test("a cross-state route in miles", async ({ page }) => {
  await launchSignedIn(page, {
    profile: { ability: "confident", units: "mi" },
  });
  await findRoutes(page, "Broken Hill", "Wollstonecraft");
  await captureScreen(page, "routes-results-long");
  await pressButton(page, "Details");
  await captureMessage(page, "Road mix", "routes-details-long");
});

test("suggestion failures and no location", async ({ page }) => {
  await page.goto("/");
  await setLocationPermission(page, "Denied");
  await pressButton(page, "Recentre map");
  await captureMessage(page, "Location is off", "routes-location-off");
  await pressButton(page, "Cancel");

  await pressButton(page, "Where to?");
  await captureScreen(page, "routes-search-empty");
  const destination = getPlaceField(page, "Destination");
  await destination.fill("Melbourne");
  await captureMessage(page, "New South Wales only", "routes-outside-nsw");
  await destination.fill("Zzyzxq");
  await captureMessage(page, "No places found", "routes-no-suggestions");
  await setPreviewControl(page, "Network", "Offline");
  await destination.fill("Manly");
  await captureMessage(page, "You're offline", "routes-suggestions-offline");

  await destination.clear();
  await dropPin(page);
  await captureMessage(page, "Location is off", "routes-type-a-start");
});

test("route search failures", async ({ page }) => {
  await page.goto("/");
  await pressButton(page, "Where to?");
  await choosePlace(page, "Destination", "Manly");

  await page.route(ROUTES_URL, () => {});
  await pressButton(page, "Find routes");
  await captureMessage(page, "Finding routes", "routes-loading");
  await captureMessage(page, "That took too long", "routes-timeout");

  await respondToRoutes(page, 429, { code: "rate_limited" });
  await pressButton(page, "Try again");
  await captureMessage(page, "Wait a minute", "routes-rate-limited");

  await respondToRoutes(page, 503, { code: "service_unavailable" });
  await pressButton(page, "Try again");
  await captureMessage(page, "couldn’t search", "routes-error");

  await setPreviewControl(page, "Network", "Offline");
  await pressButton(page, "Try again");
  await captureMessage(page, "You're offline", "routes-offline");

  await setPreviewControl(page, "Network", "Online");
  await respondToRoutes(page, 200, []);
  await pressButton(page, "Try again");
  await captureMessage(page, "No bike route found", "routes-no-route");

  await respondToRoutes(page, 422, { code: "outside_nsw" });
  await pressButton(page, "Back");
  await pressButton(page, "Find routes");
  await captureMessage(page, "You’re outside NSW", "routes-rider-outside-nsw");

  await pressButton(page, "Type a start");
  await choosePlace(page, "Start", "Manly");
  await pressButton(page, "Find routes");
  await captureMessage(page, "are the same", "routes-same-place");
});
