import { expect, test } from "@playwright/test";

const ANIMATION_DURATION_MS = 500;

export async function openTab(page, name) {
  await page.getByRole("tab", { name }).click();
}

export async function pressButton(page, name) {
  await page.getByRole("button", { name, exact: true }).click();
}

/** Presses a button of the controls beside the phone, such as ("Network", "Offline"). */
export async function setPreviewControl(page, groupName, buttonName) {
  const group = page
    .locator("#controls")
    .getByRole("group", { name: groupName, exact: true });
  await pressButton(group, buttonName);
}

/** Ends the app with no shutdown hook and launches it again. */
export async function relaunchApp(page) {
  await page.goto("/");
}

/** Saves the phone's screen as screenshots/<project>/<name>.png, once maps have drawn and animations have ended. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await expect(page.locator("[data-map-idle=false]:visible")).toHaveCount(0);
  const directory = test
    .info()
    .project.name.replace("screenshots-", "screenshots/");
  await page.screenshot({
    path: `${directory}/${name}.png`,
    clip: await page.locator("body").boundingBox(),
  });
}

/** Captures the screen with the app shrunk as a phone's keyboard would shrink it. */
export async function captureWithKeyboard(page, name) {
  const style = await page.addStyleTag({
    content: "#root { height: 56% !important }",
  });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await captureScreen(page, name);
  await style.evaluate((element) => element.remove());
}
