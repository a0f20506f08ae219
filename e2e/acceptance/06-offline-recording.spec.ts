import { launchSignedIn } from "../support/account";
import { dismissCelebration } from "../support/awards";
import { getRideCards } from "../support/history";
import { setPreviewControl } from "../support/preview";
import { listDatabaseRides, recordRide, saveRide } from "../support/record";
import { expect, test } from "../support/test";

test("a ride saved offline reaches the database when the network returns", async ({
  page,
}) => {
  const rider = await launchSignedIn(page, { url: "/awards" });
  await expect(page.getByText("0/10 rides")).toBeVisible();
  await setPreviewControl(page, "Network", "Offline");

  await recordRide(page, 2000);
  await saveRide(page, "No reception");
  await dismissCelebration(page);

  await expect(getRideCards(page)).toHaveText([
    /No reception.*Waiting to upload/,
  ]);
  expect(listDatabaseRides(rider.email)).toEqual([]);

  await setPreviewControl(page, "Network", "Online");

  await expect
    .poll(() => listDatabaseRides(rider.email))
    .toMatchObject([{ title: "No reception", distance_m: 2000 }]);
});
