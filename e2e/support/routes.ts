import { expect } from "@playwright/test";

import { pressButton } from "./preview";

/** `name` is "Start" or "Destination". */
export function getPlaceField(page, name) {
  return page.getByRole("textbox", { name, exact: true });
}

export function getSuggestions(page) {
  return page.getByLabel("Suggestions").getByRole("button");
}

export function getRouteCards(page) {
  return page.getByRole("radiogroup", { name: "Routes" }).getByRole("radio");
}

/** Types `text` in an open field and chooses the first suggestion. */
export async function choosePlace(page, fieldName, text) {
  await getPlaceField(page, fieldName).fill(text);
  await getSuggestions(page).first().click();
}

/** From the idle Routes tab, searches and waits for the cards. With no `start`, it grants location and starts there. */
export async function findRoutes(page, destination, start = undefined) {
  await pressButton(page, "Where to?");
  await choosePlace(page, "Destination", destination);
  if (start) await choosePlace(page, "Start", start);
  await pressButton(page, "Find routes");
  await expect(getRouteCards(page).first()).toBeVisible();
}

/** With the trip form open, presses and holds the map just above "Find routes". */
export async function dropPin(page) {
  const button = page.getByRole("button", { name: "Find routes" });
  const { x, y, width } = await button.boundingBox();
  await page.mouse.move(x + width - 40, y - 4);
  await page.mouse.down();
  await expect(getPlaceField(page, "Destination")).toHaveValue("Dropped pin");
  await page.mouse.up();
}
