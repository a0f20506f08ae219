import { setLocationPermission } from "./support/gps";
import { pressButton, setPreviewControl } from "./support/preview";
import {
  dropPin,
  findRoutes,
  getPlaceField,
  getRouteCards,
} from "./support/routes";
import { expect, test } from "./support/test";

test("the keyboard alone enters a trip when location is denied", async ({
  page,
}) => {
  await page.goto("/");
  await setLocationPermission(page, "Denied");
  await expect(page.getByText("Use my location")).toBeHidden();

  await pressButton(page, "Where to?");
  await expect(getPlaceField(page, "Destination")).toBeFocused();
  await page.keyboard.type("manly\n");
  await expect(getPlaceField(page, "Start")).toBeFocused();
  await page.keyboard.type("mosman\n");

  await expect(getRouteCards(page).first()).toBeVisible();
  await expect(page.getByLabel("Edit trip from Mosman to Manly")).toBeVisible();
});

test("a long press reaches the map through the open form", async ({ page }) => {
  await page.goto("/");
  await pressButton(page, "Where to?");

  await dropPin(page);
  await pressButton(page, "Find routes");

  await expect(getRouteCards(page).first()).toBeVisible();
});

test("a 320 × 568 phone shows every card at once, below some map", async ({
  page,
}) => {
  await page.goto("/");
  await setPreviewControl(page, "Phone", "320 × 568");

  await findRoutes(page, "Parramatta");

  for (const card of await getRouteCards(page).all()) {
    await expect(card).toBeInViewport({ ratio: 1 });
  }
  const tripBar = await page.getByLabel(/^Edit trip/).boundingBox();
  const firstCard = await getRouteCards(page).first().boundingBox();
  expect(firstCard.y - (tripBar.y + tripBar.height)).toBeGreaterThan(100);
});
