import { callApi, createRider, launchSignedIn } from "../support/account";
import { dismissCelebration, expectEarnedBadge } from "../support/awards";
import { runSql } from "../support/database";
import { uploadRide } from "../support/history";
import { relaunchApp } from "../support/preview";
import { expect, test } from "../support/test";

test.afterEach(() => {
  runSql(`
    DELETE FROM user_badges WHERE badge_id = 'the-big-lap';
    DELETE FROM badges WHERE id = 'the-big-lap';
  `);
});

test("a new badge whose criterion the rider already meets is awarded on the next launch", async ({
  page,
}) => {
  const rider = await createRider(page);
  // Every test sees the new badge, so it must need a longer ride than any other test's rider has.
  await uploadRide(page, rider, { distance_m: 14_500_000 });
  await launchSignedIn(page, { rider, url: "/awards" });
  await expectEarnedBadge(page, "First ride");

  runSql(`
    INSERT INTO badges (id, name, description, criterion_type, threshold)
    VALUES ('the-big-lap', 'The big lap', 'Ride around Australia in one go.', 'single_ride_km', 14500);
  `);
  await relaunchApp(page);

  await dismissCelebration(page, ["The big lap"]);
  await expectEarnedBadge(page, "The big lap");
  await expect
    .poll(() => callApi(page, rider, "GET /user-badges"))
    .toContainEqual(expect.objectContaining({ badge_id: "the-big-lap" }));
});
