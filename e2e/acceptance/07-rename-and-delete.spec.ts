import { callApi, createRider, launchSignedIn } from "../support/account";
import { expectEarnedBadge } from "../support/awards";
import {
  getRideCards,
  getTotalsCard,
  openRide,
  renameRide,
  uploadRide,
} from "../support/history";
import { openTab, pressButton } from "../support/preview";
import { expect, test } from "../support/test";

test("a ride that is renamed and deleted disappears, the totals drop, and its badge remains", async ({
  page,
}) => {
  const rider = await createRider(page);
  const listServerTitles = async () => {
    const { rides } = await callApi(page, rider, "GET /rides");
    return rides.map((ride) => ride.title);
  };
  await uploadRide(page, rider, { title: "Shops", distance_m: 2000, kcal: 50 });
  await uploadRide(page, rider, {
    title: "Bay",
    distance_m: 12_000,
    kcal: 317,
  });
  await launchSignedIn(page, { rider, url: "/history" });
  // Only the 12 km ride is long enough for this badge.
  await expectEarnedBadge(page, "Bay Run");
  await openTab(page, "History");
  await expect(getTotalsCard(page)).toHaveAccessibleName(
    "All time: 2 rides, 14.0 km, 367 kcal, 2.38 kg CO₂ saved",
  );

  await openRide(page, "Bay");
  await renameRide(page, "Fish & chips");
  await pressButton(page, "Back");
  await expect.poll(listServerTitles).toEqual(["Shops", "Fish & chips"]);
  await openRide(page, "Fish & chips");
  await pressButton(page, "Delete ride");
  await pressButton(page, "Delete");

  await expect(getRideCards(page)).toHaveText([/Shops/]);
  await expect(getTotalsCard(page)).toHaveAccessibleName(
    "All time: 1 ride, 2.0 km, 50 kcal, 0.34 kg CO₂ saved",
  );
  await expect.poll(listServerTitles).toEqual(["Shops"]);
  await expectEarnedBadge(page, "Bay Run");
});
