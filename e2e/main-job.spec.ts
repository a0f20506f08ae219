import { launchSignedIn, signInWithEmailCode } from "./support/account";
import { dismissCelebration } from "./support/awards";
import { rideToDestination, setPosition } from "./support/gps";
import { getRideCards } from "./support/history";
import { pressButton } from "./support/preview";
import {
  finishRide,
  listDatabaseRides,
  pressStart,
  saveRide,
} from "./support/record";
import { findRoutes } from "./support/routes";
import { API_URL } from "./support/servers";
import { expect, test } from "./support/test";

/** Searches from the current position, attaches the easy route, and returns it. */
async function attachEasyRoute(page, destination) {
  const response = page.waitForResponse(`${API_URL}/routes?*`);
  await findRoutes(page, destination);
  await page.getByRole("radio", { name: /^Easy/ }).click();
  await pressButton(page, "Ride this route");
  const options = await (await response).json();
  return options.find(({ label }) => label === "easy");
}

async function rideAndSave(page, title) {
  await pressStart(page);
  await rideToDestination(page);
  await expect(page.getByText("You’ve arrived")).toBeVisible();
  await finishRide(page);
  await saveRide(page, title);
  await dismissCelebration(page, ["First ride"]);
}

async function expectSavedRide(page, { email, title, option }) {
  await expect(getRideCards(page)).toContainText([title]);
  await expect
    .poll(() => listDatabaseRides(email))
    .toMatchObject([{ title, route_option_id: option.id }]);
  const [{ distance_m }] = listDatabaseRides(email);
  expect(distance_m / option.distance_m).toBeCloseTo(1, 1);
}

test("a new user finds a route to Parramatta, rides it and saves it", async ({
  page,
}) => {
  const title = "Town Hall to Parramatta";
  await page.goto("/");
  await setPosition(page, "Sydney Town Hall");

  const option = await attachEasyRoute(page, "Parramatta");
  const email = await signInWithEmailCode(page);
  await page.getByRole("radio", { name: /^Beginner/ }).click();
  await page.getByLabel("Weight in kilograms").fill("68");
  await pressButton(page, "Let’s ride");
  await expect(page.getByText("To Parramatta", { exact: true })).toBeVisible();
  await rideAndSave(page, title);

  await expectSavedRide(page, { email, title, option });
});

for (const [city, destination] of [
  ["Newcastle", "Merewether"],
  ["Wagga Wagga", "Kooringal"],
]) {
  test(`a rider finds a route within ${city}, rides it and saves it`, async ({
    page,
  }) => {
    const status = await page.request.get(`${API_URL}/dev/status`);
    const { has_road_network } = await status.json();
    test.skip(!has_road_network, "The server has no map data");
    const title = `Around ${city}`;
    const { email } = await launchSignedIn(page);
    await setPosition(page, city);

    const option = await attachEasyRoute(page, destination);
    await rideAndSave(page, title);

    expect(option.distance_m).toBeLessThan(10_000);
    await expectSavedRide(page, { email, title, option });
  });
}
