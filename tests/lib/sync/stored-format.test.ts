import { expect, test } from "vitest";

import { FakePhone } from "@/tests/support/fake-phone";

// What version 1 of the storage format holds. Every later release must open it unchanged.
const ROOT = "v1/riders/rider-1";
const TIMESTAMP = "2027-01-04T21:40:00.000Z";
const RIDE_FIELDS = {
  id: "ride-1",
  title: "Morning ride",
  started_at: "2027-01-04T21:00:00.000Z",
  ended_at: TIMESTAMP,
  updated_at: TIMESTAMP,
  moving_seconds: 2400,
  distance_m: 12_000,
  avg_speed_kmh: 18,
  kcal: 317,
  co2_saved_g: 2040,
};
const TRACK = {
  type: "LineString",
  coordinates: [
    [151.2, -33.87],
    [151.07, -33.87],
  ],
};
const BADGE = { badge_id: "first-ride", earned_at: TIMESTAMP };
const PROGRESS = {
  lesson_id: "helmets",
  completed_at: TIMESTAMP,
  best_score: 80,
};
const VALUES = {
  "v1/device/signed-in-rider": { id: "rider-1", email: "sam@example.com" },
  [`${ROOT}/rides/ride-1`]: {
    ...RIDE_FIELDS,
    title: "Renamed",
    outline: [
      [
        [100, 50],
        [0, 50],
      ],
    ],
  },
  [`${ROOT}/queue/ride/ride-1`]: {
    kind: "ride",
    id: "ride-1",
    sequence: 1,
    isRefused: true,
  },
  [`${ROOT}/profile`]: {
    serverCopy: { weight_kg: 72.5, ability: "beginner", updated_at: TIMESTAMP },
    unsentUpdate: { units: "mi", updated_at: "2027-01-05T00:00:00.000Z" },
  },
  [`${ROOT}/badge`]: [BADGE],
  [`${ROOT}/progress`]: [PROGRESS],
};

test("opens data stored in version 1 of the format", async () => {
  const phone = new FakePhone();
  phone.isOnline = false;
  for (const [key, value] of Object.entries(VALUES)) {
    await phone.keyValueStore.setItem(key, JSON.stringify(value));
  }
  await phone.fileStore.write(
    `${ROOT}/tracks/ride-1.json`,
    JSON.stringify({ ...RIDE_FIELDS, track: TRACK }),
  );

  await phone.launchApp();

  const { rides, profile, earnedBadges, lessonProgress } = phone.rider;
  expect({
    ride: await rides.loadRide("ride-1"),
    syncState: phone.getRideSyncState("ride-1"),
    profile: profile.store.getState().profile,
    badge: earnedBadges.store.getState().records.get("first-ride"),
    progress: lessonProgress.store.getState().records.get("helmets"),
  }).toMatchObject({
    ride: { ...RIDE_FIELDS, title: "Renamed", track: TRACK },
    syncState: "refused",
    profile: { weight_kg: 72.5, ability: "beginner", units: "mi" },
    badge: BADGE,
    progress: PROGRESS,
  });
});
