import { openTab } from "../support/preview";
import { expect, test } from "../support/test";

test("a guest who taps Record is sent to Sign-in", async ({ page }) => {
  await page.goto("/");

  await openTab(page, "Record");

  await expect(
    page.getByRole("heading", { name: "Sign in to keep your rides" }),
  ).toBeVisible();
});
