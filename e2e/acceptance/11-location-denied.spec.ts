import { launchSignedIn } from "../support/account";
import { setLocationPermission } from "../support/gps";
import { openTab } from "../support/preview";
import { expect, test } from "../support/test";

test("with location denied, Record offers Settings and disables Start", async ({
  page,
}) => {
  await launchSignedIn(page);
  await setLocationPermission(page, "Denied");

  await openTab(page, "Record");

  await expect(page.getByText("Allow location in Settings")).toBeVisible();
  await expect(
    page.getByRole("button", { name: "Open Settings" }),
  ).toBeEnabled();
  await expect(page.getByRole("button", { name: "Start" })).toBeDisabled();
});
