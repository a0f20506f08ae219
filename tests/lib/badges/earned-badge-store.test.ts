import { expect, test } from "vitest";

import { createSignedInPhone } from "@/tests/support/fake-phone";

test("resolves to only the badges that are new", async () => {
  const { rider } = await createSignedInPhone();
  await rider.earnedBadges.awardBadges(["first-ride"]);

  const badges = await rider.earnedBadges.awardBadges([
    "first-ride",
    "bay-run",
  ]);

  expect(badges).toMatchObject([{ badge_id: "bay-run" }]);
});

test("reports a badge as new to only one of two concurrent calls", async () => {
  const { rider } = await createSignedInPhone();

  const results = await Promise.all([
    rider.earnedBadges.awardBadges(["first-ride"]),
    rider.earnedBadges.awardBadges(["first-ride"]),
  ]);

  expect(results.flat()).toHaveLength(1);
});

test("keeps a badge that the server no longer lists", async () => {
  const phone = await createSignedInPhone();
  await phone.rider.earnedBadges.awardBadges(["first-ride"]);
  await phone.syncNow();

  phone.api.getAccount().badges.clear();
  await phone.syncNow();

  const { records } = phone.rider.earnedBadges.store.getState();
  expect(records.has("first-ride")).toBe(true);
});
