import { launchSignedIn } from "../support/account";
import { recordRide } from "../support/record";
import { expect, test } from "../support/test";

test("a 100 m ride is too short to save", async ({ page }) => {
  await launchSignedIn(page);

  await recordRide(page, 100);

  await expect(page.getByText("Too short to save")).toBeVisible();
  await expect(page.getByRole("button", { name: "Save ride" })).toBeDisabled();
});
