import { readFile } from "node:fs/promises";

import { createRider, launchSignedIn } from "./support/account";
import { uploadRide } from "./support/history";
import { pressButton } from "./support/preview";
import { expect, test } from "./support/test";

test("a ride opened by a link on a new phone exports as GPX", async ({
  page,
}) => {
  const rider = await createRider(page);
  const ride = await uploadRide(page, rider, {
    title: "Fish & chips",
    pointCount: 50,
  });
  await launchSignedIn(page, { rider, url: `/rides/${ride.id}` });

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Export GPX"),
  ]);

  expect(download.suggestedFilename()).toBe("2027-01-05-Fish-chips.gpx");
  const text = await readFile(await download.path(), "utf8");
  expect(text.match(/<trkpt /g)).toHaveLength(50);
});
