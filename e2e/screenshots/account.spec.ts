import {
  createUniqueEmail,
  launchSignedIn,
  requestEmailCode,
} from "../support/account";
import { dismissCelebration } from "../support/awards";
import { runSql } from "../support/database";
import { setLocationPermission } from "../support/gps";
import {
  captureScreen,
  captureWithKeyboard,
  pressButton,
  setPreviewControl,
} from "../support/preview";
import { recordRide, saveRide } from "../support/record";
import { expect, test } from "../support/test";

async function scrollToHeading(page, name) {
  await page
    .getByRole("heading", { name, exact: true })
    .evaluate((element) => element.scrollIntoView({ container: "nearest" }));
}

test("sign-in", async ({ page }) => {
  await page.goto("/sign-in");
  await expect(page.getByText("Continue with Apple")).toBeVisible();
  await captureScreen(page, "account-sign-in");

  await page.getByLabel("E-mail address").fill("rider@example");
  await pressButton(page, "E-mail me a code");
  await captureWithKeyboard(page, "account-sign-in-keyboard");

  await setPreviewControl(page, "Network", "Offline");
  await page.getByLabel("E-mail address").fill("rider@example.com");
  await pressButton(page, "E-mail me a code");
  await captureScreen(page, "account-sign-in-offline");

  await setPreviewControl(page, "Network", "Online");
  const code = await requestEmailCode(page, createUniqueEmail());
  await page.getByLabel("6-digit code").fill("482");
  await captureScreen(page, "account-code");

  await page
    .getByLabel("6-digit code")
    .fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByText("Code not valid")).toBeVisible();
  await captureWithKeyboard(page, "account-code-not-valid-keyboard");
});

test("first-ride questions", async ({ page }) => {
  await launchSignedIn(page, {
    url: "/first-ride",
    profile: { ability: null, weight_kg: null },
  });
  await expect(page.getByText("Before your first ride")).toBeVisible();
  await captureScreen(page, "account-first-ride");

  await page.getByLabel("Weight in kilograms").fill("160 lb");
  await pressButton(page, "Let’s ride");
  await captureWithKeyboard(page, "account-first-ride-keyboard");
});

test("profile", async ({ page }) => {
  await launchSignedIn(page, {
    url: "/profile",
    profile: { ability: "intermediate", weight_kg: 72.5 },
  });
  await expect(page.getByText("All rides backed up")).toBeVisible();
  await captureScreen(page, "account-profile");

  await page.getByRole("button", { name: "Ability" }).click();
  await captureScreen(page, "account-profile-ability");
  await pressButton(page, "Close");
  await page.getByRole("button", { name: "Weight" }).click();
  await captureScreen(page, "account-profile-weight");
  await pressButton(page, "Close");

  await setLocationPermission(page, "While using");
  await scrollToHeading(page, "Recording");
  await captureScreen(page, "account-profile-recording");

  await pressButton(page, "Sign out");
  await captureScreen(page, "account-sign-out");
  await pressButton(page, "Cancel");

  await pressButton(page, "Delete account");
  await captureScreen(page, "account-deletion");
  await setPreviewControl(page, "Network", "Offline");
  await captureScreen(page, "account-deletion-offline");
  await setPreviewControl(page, "Network", "Online");
  await page.getByRole("checkbox", { name: "I understand" }).click();
  await captureScreen(page, "account-deletion-acknowledged");
  await pressButton(page, "Delete forever");
  await expect(page.getByText("Account deleted")).toBeVisible();
  await captureScreen(page, "account-deletion-done");
});

test("expired session", async ({ page }) => {
  const rider = await launchSignedIn(page, { url: "/profile" });
  runSql("DELETE FROM users WHERE id = :'id'", { id: rider.id });
  await page.reload();
  await expect(page.getByText("Backup is paused")).toBeVisible();
  await captureScreen(page, "account-profile-expired");
});

test("guest profile, privacy and credits", async ({ page }) => {
  await page.goto("/profile");
  await expect(page.getByText("You’re here as a guest")).toBeVisible();
  await captureScreen(page, "account-profile-guest");

  await pressButton(page, "Privacy");
  await captureScreen(page, "account-privacy");
  await pressButton(page, "Back");
  await pressButton(page, "Data credits");
  await captureScreen(page, "account-credits");
});

test("sign-out with an unsent ride", async ({ page }) => {
  await launchSignedIn(page);
  await recordRide(page, 1000);
  await setPreviewControl(page, "Network", "Offline");
  await saveRide(page);
  await dismissCelebration(page);
  await pressButton(page, "Profile");
  await captureScreen(page, "account-profile-unsent-ride");

  await pressButton(page, "Sign out");
  await captureScreen(page, "account-sign-out-unsent-ride");
});
