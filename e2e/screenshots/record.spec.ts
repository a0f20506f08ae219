import { launchSignedIn } from "../support/account";
import {
  leaveRoute,
  rideDistance,
  rideToDestination,
  setGpsSignal,
  setLocationPermission,
  standStill,
} from "../support/gps";
import {
  captureScreen,
  captureWithKeyboard,
  openTab,
  pressButton,
  relaunchApp,
  setPreviewControl,
} from "../support/preview";
import { finishRide, pressStart, recordRide } from "../support/record";
import { findRoutes } from "../support/routes";
import { expect, test } from "../support/test";

async function captureState(page, expectedText, name) {
  await expect(
    page.getByText(expectedText).filter({ visible: true }),
  ).not.toHaveCount(0);
  await captureScreen(page, name);
}

async function attachRoute(page, destination) {
  await setLocationPermission(page, "Always");
  await findRoutes(page, destination);
  await pressButton(page, "Ride this route");
}

/** Makes the app's key-value writes fail until the next launch. */
async function fillStorage(page) {
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.startsWith("storage/")) throw new Error("ENOSPC");
      setItem.call(this, key, value);
    };
  });
}

test("record: permissions and signal before a ride", async ({ page }) => {
  await launchSignedIn(page, { url: "/record" });
  await captureState(page, "It stops when you tap", "record-disclosure");

  await setLocationPermission(page, "Denied");
  await captureState(page, "Location not allowed", "record-denied");
  await setLocationPermission(page, "Approximate");
  await captureState(page, "Precise location is off", "record-approximate");
  await setLocationPermission(page, "Switched off");
  await captureState(page, "Switch on location", "record-switched-off");
  await setLocationPermission(page, "While using");
  await captureState(page, "GPS good", "record-while-using");
  await pressButton(page, "Allow always");
  await captureScreen(page, "record-background-disclosure");

  await pressButton(page, "Continue");
  await pressButton(page, "Got it");
  await setGpsSignal(page, "Weak");
  await captureState(page, "GPS weak", "record-ready-weak");
  await setPreviewControl(page, "Location updates", "Refused");
  await pressButton(page, "Start");
  await captureState(page, "Recording didn’t start", "record-start-failed");
});

test("record: a guided ride", async ({ page }) => {
  await launchSignedIn(page);
  await attachRoute(page, "Bondi Beach");
  await pressButton(page, "Got it");
  await captureState(page, "GPS good", "record-ready");

  await pressStart(page);
  await rideDistance(page, 3000);
  await captureState(page, "km to go", "record-riding");
  await pressButton(page, "Turn the map with me");
  await pressButton(page, "Lock screen");
  await rideDistance(page, 500);
  await captureState(page, "Hold to unlock", "record-locked");
  await page.getByLabel("Unlock screen").click({ delay: 1200 });

  await pressButton(page, "Mute directions");
  await standStill(page);
  await captureState(page, "Auto-paused", "record-auto-paused");
  await openTab(page, "Routes");
  await rideDistance(page, 100);
  await captureState(page, "Recording", "record-other-tab");

  await relaunchApp(page);
  await captureState(page, "You have an unfinished ride", "record-recovery");
  await pressButton(page, "Resume");
  await rideDistance(page, 100);
  await leaveRoute(page);
  await captureState(page, "Off the route", "record-off-route");
  await setPreviewControl(page, "Network", "Offline");
  await captureState(page, "You're offline", "record-off-route-offline");

  await rideToDestination(page);
  await captureState(page, "You’ve arrived", "record-arrived");
  await pressButton(page, "Finish here");
  await captureState(page, "Finish this ride?", "record-finish");
  await pressButton(page, "Finish ride");
  await captureState(page, "Nice riding!", "summary");
  await pressButton(page, "About CO₂ saved");
  await captureScreen(page, "summary-co2");
});

test("record: warnings on a long route in miles", async ({ page }) => {
  await launchSignedIn(page, { profile: { weight_kg: null, units: "mi" } });
  await attachRoute(page, "Broken Hill");
  await pressStart(page);
  await rideDistance(page, 20_000);
  await captureState(page, "mi to go", "record-long-route");
  await pressButton(page, "Pause");
  await captureState(page, "Tap Resume", "record-paused");

  await pressButton(page, "Resume");
  await setGpsSignal(page, "Weak");
  await standStill(page);
  await captureState(page, "Weak GPS signal", "record-weak-signal");
  await setGpsSignal(page, "None");
  await standStill(page);
  await captureState(page, "No GPS signal", "record-lost-signal");
  await setGpsSignal(page, "Good");
  await fillStorage(page);
  await rideDistance(page, 200);
  await captureState(page, "storage is full", "record-storage-full");

  await finishRide(page);
  await page.getByLabel("Ride title").fill("A very long way west ".repeat(3));
  await pressButton(page, "Save ride");
  await captureWithKeyboard(page, "summary-title-keyboard");
  await page.getByLabel("Ride title").fill("Wonderful ".repeat(6));
  await captureScreen(page, "summary-estimate");
  await pressButton(page, "Save ride");
  await captureState(page, "Couldn’t save", "summary-save-failed");
});

test("record: a short ride", async ({ page }) => {
  await launchSignedIn(page);
  await recordRide(page, 100);
  await captureState(page, "Too short to save", "summary-too-short");
  await pressButton(page, "Discard");
  await captureScreen(page, "summary-discard");
});
