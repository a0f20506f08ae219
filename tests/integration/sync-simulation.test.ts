import { setImmediate } from "node:timers/promises";

import { constantFrom, integer, nat, record, sample } from "fast-check";
import { expect, test } from "vitest";

import { createSignedInPhone } from "@/tests/support/fake-phone";
import { saveRide } from "@/tests/support/sync-steps";

import { createEmail, publicApi, serverHttp } from "./real-server";
import { UnreliableNetwork } from "./unreliable-network";

const SEED = Number(process.env.SIMULATION_SEED ?? 20_270_108);
const OPERATION_COUNT = 1000;
const MAX_CLOCK_SKEW_MS = 2 * 86_400_000;

// Methods of Simulation, with their relative frequencies.
const OPERATION_WEIGHTS = {
  saveRide: 4,
  renameRide: 5,
  deleteRide: 2,
  updateProfile: 1,
  awardBadge: 1,
  passLesson: 1,
  syncNow: 4,
  disconnectPhone: 1,
  restartApp: 1,
  skewClock: 1,
  deliverDelayedRequests: 1,
};

const operationArbitrary = record({
  name: constantFrom(
    ...Object.entries(OPERATION_WEIGHTS).flatMap(([name, weight]) =>
      Array(weight).fill(name),
    ),
  ),
  phoneIndex: nat(1),
  number: nat(1_000_000),
  clockSkewMs: integer({ min: -MAX_CLOCK_SKEW_MS, max: MAX_CLOCK_SKEW_MS }),
});

const badgeIds = (await publicApi.listBadges()).map(({ id }) => id);
const lessonIds = (await publicApi.listLessons(0)).all_lesson_ids;

/** Selects one of the newest rides, so that the phones often edit the same one. */
function selectRide(phone, number) {
  return phone.summaries[number % 4];
}

function getSnapshot({ rider, summaries }) {
  return {
    rides: summaries.map(({ id, title, updated_at }) => ({
      id,
      title,
      updated_at,
    })),
    profile: rider.profile.store.getState().profile,
    badges: rider.earnedBadges.store.getState().records,
    progress: rider.lessonProgress.store.getState().records,
  };
}

/** Runs operations on the phones, and records what they must converge to. */
class Simulation {
  /** By ride id: the saved ride, and every version of it that a phone has stored. */
  readonly expectedRides = new Map();
  readonly expectedBadgeIds = new Set();
  readonly expectedScores = new Map();
  private savedRideCount = 0;

  constructor(private readonly network) {}

  async saveRide(phone) {
    this.savedRideCount += 1;
    const ride = await saveRide(phone, {
      started_at: new Date(2026, 0, this.savedRideCount).toISOString(),
      distance_m: 1000 + this.savedRideCount,
    });
    this.expectedRides.set(ride.id, { ride, versions: [] });
    this.recordVersion(phone, ride.id);
  }

  async renameRide(phone, { number }) {
    const ride = selectRide(phone, number);
    if (!ride) return;
    await phone.rider.rides.renameRide(ride.id, `Title ${number}`);
    this.recordVersion(phone, ride.id);
  }

  async deleteRide(phone, { number }) {
    const ride = selectRide(phone, number);
    if (!ride) return;
    await phone.rider.rides.deleteRide(ride.id);
    this.expectedRides.delete(ride.id);
  }

  async updateProfile(phone, { number }) {
    const fields =
      number % 2
        ? { weight_kg: 30 + (number % 220) }
        : { weekly_goal_m: number };
    await phone.rider.profile.updateProfile(fields);
  }

  async awardBadge(phone, { number }) {
    const badgeId = badgeIds[number % badgeIds.length];
    await phone.rider.earnedBadges.awardBadges([badgeId]);
    this.expectedBadgeIds.add(badgeId);
  }

  async passLesson(phone, { number }) {
    const lessonId = lessonIds[number % lessonIds.length];
    const score = 80 + (number % 19);
    await phone.rider.lessonProgress.recordPass(lessonId, score);
    const previousScore = this.expectedScores.get(lessonId) ?? 0;
    this.expectedScores.set(lessonId, Math.max(previousScore, score));
  }

  async syncNow(phone) {
    phone.setOnline(true);
    await phone.syncNow();
  }

  disconnectPhone(phone) {
    phone.setOnline(false);
  }

  async restartApp(phone) {
    await phone.launchApp();
  }

  skewClock(phone, { clockSkewMs }) {
    phone.clockOffsetMs = clockSkewMs;
  }

  deliverDelayedRequests() {
    this.network.deliverDelayedRequests();
  }

  private recordVersion(phone, rideId) {
    const version = getSnapshot(phone).rides.find(({ id }) => id === rideId);
    this.expectedRides.get(rideId)?.versions.push(version);
  }
}

/** Returns a function that asserts that no ride has returned to `phone` after leaving it. */
function createRestorationCheck(phone) {
  const seenIds = new Set();
  let previousIds = new Set();
  return function expectNoRestoredRide() {
    const ids = phone.summaries.map(({ id }) => id);
    expect(ids.filter((id) => seenIds.has(id) && !previousIds.has(id))).toEqual(
      [],
    );
    previousIds = new Set(ids);
    ids.forEach((id) => seenIds.add(id));
  };
}

async function expectLatestRides(phone, expectedRides) {
  const { rides } = getSnapshot(phone);
  expect(rides.map(({ id }) => id).sort()).toEqual(
    [...expectedRides.keys()].sort(),
  );
  for (const actual of rides) {
    const { ride, versions } = expectedRides.get(actual.id);
    const timestamps = versions.map(({ updated_at }) => updated_at);
    expect(versions).toContainEqual(actual);
    expect(actual.updated_at).toBe(timestamps.sort().at(-1));
    expect(await phone.rider.rides.loadRide(ride.id)).toMatchObject({
      track: ride.track,
    });
  }
}

test(`two phones converge after ${OPERATION_COUNT} random operations with seed=${SEED}`, async () => {
  const email = createEmail();
  const network = new UnreliableNetwork();
  const phones = [
    await createSignedInPhone(network, email),
    await createSignedInPhone(network, email),
  ];
  const restorationChecks = phones.map(createRestorationCheck);
  const simulation = new Simulation(network);
  const operations = sample(operationArbitrary, {
    seed: SEED,
    numRuns: OPERATION_COUNT,
    unbiased: true,
  });

  network.startFaults(SEED);
  for (const operation of operations) {
    await simulation[operation.name](phones[operation.phoneIndex], operation);
    // Only `syncNow` waits for the network, so other operations overlap running requests.
    await setImmediate();
    restorationChecks.forEach((expectNoRestoredRide) => expectNoRestoredRide());
  }
  await network.stopFaults();
  for (const phone of [...phones, ...phones, ...phones]) {
    await simulation.syncNow(phone);
  }

  const serverSnapshot = getSnapshot(
    await createSignedInPhone(serverHttp, email),
  );
  for (const phone of phones) {
    expect(getSnapshot(phone)).toEqual(serverSnapshot);
    expect(phone.queueEntries).toEqual([]);
    await expectLatestRides(phone, simulation.expectedRides);
  }
  const { badges, progress } = serverSnapshot;
  expect([...badges.keys()]).toEqual(
    expect.arrayContaining([...simulation.expectedBadgeIds]),
  );
  expect(
    new Map([...progress].map(([id, { best_score }]) => [id, best_score])),
  ).toEqual(simulation.expectedScores);
}, 300_000);
