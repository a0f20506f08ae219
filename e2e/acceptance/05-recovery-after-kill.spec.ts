import { launchSignedIn } from "../support/account";
import { rideDistance } from "../support/gps";
import { pressButton, relaunchApp } from "../support/preview";
import { getFigure, startRide } from "../support/record";
import { expect, test } from "../support/test";

test("a ride survives a kill, and resumes from its distance", async ({
  page,
}) => {
  await launchSignedIn(page);
  await startRide(page);
  await rideDistance(page, 1000);
  await expect(getFigure(page, "Distance 1.0 km")).toBeVisible();

  await relaunchApp(page);

  await expect(page.getByText("You have an unfinished ride")).toBeVisible();
  await expect(getFigure(page, "Distance 1.0 km")).toBeVisible();

  await pressButton(page, "Resume");
  await rideDistance(page, 500);

  await expect(getFigure(page, "Distance 1.5 km")).toBeVisible();
});
