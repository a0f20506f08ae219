import { setPreviewControl } from "./preview";

/** `name` is "Not asked" (the default), "Always", "While using", "Approximate", "Denied" or "Switched off". */
export async function setLocationPermission(page, name) {
  await setPreviewControl(page, "Location permission", name);
}

/** `name` is "Good" (the default), "Weak" or "None". */
export async function setGpsSignal(page, name) {
  await setPreviewControl(page, "GPS signal", name);
}

/** `name` is "Sydney Town Hall" (the default), "Newcastle" or "Wagga Wagga". */
export async function setPosition(page, name) {
  await setPreviewControl(page, "Position", name);
}

/** Rides exactly `meters`, a multiple of 5, at 18 km/h: along the attached route, or else a loop. */
export async function rideDistance(page, meters) {
  await page.locator("#controls").getByLabel("Metres").fill(String(meters));
  await setPreviewControl(page, "Skip ahead", "Travel these metres");
}

/** Skips 30 s, which causes auto-pause, or the warning for a weak or missing signal. */
export async function standStill(page) {
  await setPreviewControl(page, "Skip ahead", "Stand for 30 s");
}

/** Rides 100 m to the left of the route. A second call lasts long enough for the automatic reroute. */
export async function leaveRoute(page) {
  await setPreviewControl(page, "Skip ahead", "Take a wrong turn");
}

export async function rideToDestination(page) {
  await setPreviewControl(page, "Skip ahead", "Travel to the end");
}
