import { launchSignedIn } from "../support/account";
import { dismissCelebration, expectEarnedBadge } from "../support/awards";
import { getFigure, recordRide, saveRide } from "../support/record";
import { expect, test } from "../support/test";

test("a first 12 km ride shows its calories and CO₂, and earns First ride", async ({
  page,
}) => {
  await launchSignedIn(page, { profile: { weight_kg: 70 } });

  await recordRide(page, 12_000);

  await expect(getFigure(page, "Distance 12.0 km")).toBeVisible();
  await expect(getFigure(page, "Moving time 40:00")).toBeVisible();
  await expect(getFigure(page, "Avg speed 18.0 km/h")).toBeVisible();
  await expect(getFigure(page, "Calories 317 kcal")).toBeVisible();
  await expect(getFigure(page, "CO₂ saved 2.04 kg")).toBeVisible();

  await saveRide(page);

  await dismissCelebration(page, ["First ride"]);
  await expectEarnedBadge(page, "First ride");
  await expect(page.getByText("1/10 rides")).toBeVisible();
});
