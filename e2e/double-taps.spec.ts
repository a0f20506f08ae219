import { launchSignedIn } from "./support/account";
import { rideDistance } from "./support/gps";
import { pressButton } from "./support/preview";
import { startRide } from "./support/record";
import { choosePlace, getRouteCards } from "./support/routes";
import { expect, test } from "./support/test";

function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

/** The page's own timer separates the taps, so that a slow machine cannot delay the second one past the guard. */
async function doubleTapButton(page, name) {
  await getButton(page, name).click({ trial: true });
  await getButton(page, name).evaluate(async (button) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    button.click();
    await new Promise((resolve) => setTimeout(resolve, 200));
    document
      .elementFromPoint(x + width / 2, y + height / 2)!
      .dispatchEvent(new MouseEvent("click", { bubbles: true }));
  });
}

test("a double tap on Find routes does not cancel the search", async ({
  page,
}) => {
  await page.goto("/");
  await pressButton(page, "Where to?");
  await choosePlace(page, "Destination", "Parramatta");

  await doubleTapButton(page, "Find routes");

  await expect(getRouteCards(page).first()).toBeVisible();
});

test("a double tap on Start does not pause the ride", async ({ page }) => {
  await launchSignedIn(page, { url: "/record" });
  await pressButton(page, "Continue");

  await doubleTapButton(page, "Start");

  await expect(getButton(page, "Pause")).toBeVisible();
});

test("a double tap on Resume does not pause the ride again", async ({
  page,
}) => {
  await launchSignedIn(page);
  await startRide(page);
  await pressButton(page, "Pause");

  await doubleTapButton(page, "Resume");

  await expect(getButton(page, "Pause")).toBeVisible();
});

test("a double tap on Finish ride does not save the ride", async ({ page }) => {
  await launchSignedIn(page);
  await startRide(page);
  await rideDistance(page, 1000);
  await pressButton(page, "Finish");

  await doubleTapButton(page, "Finish ride");

  await pressButton(page, "Discard");
  await expect(page.getByText("Discard this ride?")).toBeVisible();
});
