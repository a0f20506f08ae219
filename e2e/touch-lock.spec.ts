import { launchSignedIn } from "./support/account";
import { pressButton } from "./support/preview";
import { startRide } from "./support/record";
import { expect, test } from "./support/test";

test("the touch lock ignores a tap on a tab's position, and a hold unlocks it", async ({
  page,
}) => {
  await launchSignedIn(page);
  await startRide(page);
  const tab = page.getByRole("tab", { name: "History" });
  const { x, y, width, height } = await tab.boundingBox();
  await pressButton(page, "Lock screen");

  await page.mouse.click(x + width / 2, y + height / 2);
  await expect(tab).toBeHidden();
  await page.getByLabel("Unlock screen").hover();
  await page.mouse.down();
  await expect(tab).toBeVisible();
  await page.mouse.up();

  await expect(page).toHaveURL("/record");
});
