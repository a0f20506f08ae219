import { captureScreen } from "../support/preview";
import { expect, test } from "../support/test";

test("unknown link", async ({ page }) => {
  await page.goto("/no-such-screen");
  await expect(
    page.getByRole("button", { name: "Go to Routes" }),
  ).toBeVisible();
  await captureScreen(page, "shell-not-found");
});
