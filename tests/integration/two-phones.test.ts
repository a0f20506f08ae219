import { beforeEach, expect, test } from "vitest";

import { createSignedInPhone } from "@/tests/support/fake-phone";
import {
  listTitles,
  saveRide,
  saveSyncedRide,
} from "@/tests/support/sync-steps";

import { createEmail, publicApi, serverHttp } from "./real-server";

const DAY_MS = 86_400_000;
const [{ id: badgeId }] = await publicApi.listBadges();
const [lessonId] = (await publicApi.listLessons(0)).all_lesson_ids;

// Two phones of one rider, which both hold `ride`.
let email, phoneA, phoneB, ride;

beforeEach(async () => {
  email = createEmail();
  phoneA = await createSignedInPhone(serverHttp, email);
  ride = await saveSyncedRide(phoneA);
  phoneB = await createSignedInPhone(serverHttp, email);
});

async function syncInOrder(...phones) {
  for (const phone of phones) {
    phone.setOnline(true);
    expect(await phone.syncNow()).toBe(true);
  }
}

function getRecords(store) {
  return [...store.store.getState().records.values()];
}

test("a new phone gets everything back", async () => {
  const profile = {
    weight_kg: 72.5,
    ability: "beginner",
    units: "mi",
    weekly_goal_m: 50_000,
  };
  await phoneA.rider.profile.updateProfile(profile);
  await phoneA.rider.earnedBadges.awardBadges([badgeId]);
  await phoneA.rider.lessonProgress.recordPass(lessonId, 80);
  await phoneA.syncNow();

  const { rider } = await createSignedInPhone(serverHttp, email);

  expect(await rider.rides.loadRide(ride.id)).toMatchObject(ride);
  expect(rider.profile.store.getState().profile).toEqual(profile);
  expect(rider.earnedBadges.store.getState().records.has(badgeId)).toBe(true);
  expect(getRecords(rider.lessonProgress)).toMatchObject([
    { lesson_id: lessonId },
  ]);
});

test("a title of 60 emoji reaches the other phone", async () => {
  const title = "🚲".repeat(60);

  await phoneA.rider.rides.renameRide(ride.id, title);
  await syncInOrder(phoneA, phoneB);

  expect(listTitles(phoneB)).toEqual([title]);
});

test("a 24-hour ride reaches the other phone whole", async () => {
  const longRide = await saveRide(phoneA, { pointCount: 86_400 });

  await syncInOrder(phoneA, phoneB);

  const { track } = await phoneB.rider.rides.loadRide(longRide.id);
  expect(track).toEqual(longRide.track);
});

test("a deletion reaches the other phone, and badges stay", async () => {
  await phoneA.rider.earnedBadges.awardBadges([badgeId]);

  await phoneA.rider.rides.deleteRide(ride.id);
  await syncInOrder(phoneA, phoneB);

  expect(phoneB.summaries).toEqual([]);
  expect(phoneB.rider.earnedBadges.store.getState().records.has(badgeId)).toBe(
    true,
  );
});

test("a deletion wins over a later offline rename", async () => {
  phoneB.setOnline(false);
  await phoneA.rider.rides.deleteRide(ride.id);
  phoneB.clockOffsetMs = DAY_MS;
  await phoneB.rider.rides.renameRide(ride.id, "Renamed");

  await syncInOrder(phoneA, phoneB, phoneA);

  expect([...phoneA.summaries, ...phoneB.summaries]).toEqual([]);
  expect(phoneB.queueEntries).toEqual([]);
});

test("a ride saved before the other phone's last pull, and uploaded after it, arrives", async () => {
  phoneA.setOnline(false);
  phoneA.clockOffsetMs = -2 * DAY_MS;
  await saveRide(phoneA, { title: "Monday" });
  await phoneB.syncNow();

  await syncInOrder(phoneA, phoneB);

  expect(listTitles(phoneB)).toContain("Monday");
});

test.each([
  ["first", DAY_MS, "From A"],
  ["second", -DAY_MS, "From B"],
])(
  "the later rename wins when it is uploaded %s",
  async (_, clockOffsetMs, expected) => {
    phoneB.setOnline(false);
    phoneA.clockOffsetMs = clockOffsetMs;
    await phoneA.rider.rides.renameRide(ride.id, "From A");
    await phoneB.rider.rides.renameRide(ride.id, "From B");

    await syncInOrder(phoneA, phoneB, phoneA);

    expect([phoneA, phoneB].flatMap(listTitles)).toEqual([expected, expected]);
  },
);

test("the first upload wins between renames with the same updated_at", async () => {
  phoneB.setOnline(false);
  // With a slow clock, each edit is dated 1 ms after the ride.
  phoneA.clockOffsetMs = -DAY_MS;
  phoneB.clockOffsetMs = -DAY_MS;
  await phoneA.rider.rides.renameRide(ride.id, "From A");
  await phoneB.rider.rides.renameRide(ride.id, "From B");

  await syncInOrder(phoneA, phoneB, phoneA);

  expect([phoneA, phoneB].flatMap(listTitles)).toEqual(["From A", "From A"]);
});

test("the later profile edit wins", async () => {
  phoneB.setOnline(false);
  await phoneB.rider.profile.updateProfile({ weight_kg: 70 });
  phoneA.clockOffsetMs = DAY_MS;
  await phoneA.rider.profile.updateProfile({ weight_kg: 80 });

  await syncInOrder(phoneA, phoneB);

  expect(phoneB.rider.profile.store.getState().profile.weight_kg).toBe(80);
});

test("a ride that the server refuses stays on its phone, and later rides arrive", async () => {
  const invalidRide = await saveRide(phoneA, { kcal: -1 });
  await saveRide(phoneA, { title: "Later" });

  await syncInOrder(phoneA, phoneB);

  expect(phoneA.getRideSyncState(invalidRide.id)).toBe("refused");
  expect(phoneA.summaries).toHaveLength(3);
  expect(listTitles(phoneB).sort()).toEqual(["Later", ride.title]);
});
