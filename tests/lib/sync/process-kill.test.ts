import {
  array,
  assert,
  asyncProperty,
  boolean,
  constantFrom,
  nat,
  record,
} from "fast-check";
import { expect, test } from "vitest";

import { createSignedInPhone } from "@/tests/support/fake-phone";
import { createRideFixture } from "@/tests/support/ride-fixtures";
import {
  findStoredText,
  flushPromises,
  installFakeTimers,
} from "@/tests/support/sync-steps";

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 300 };

installFakeTimers();

// `title` is the ride's title after the edit. It is undefined for a deletion.
const LOCAL_EDITS = {
  save: ({ rider }, id, title) =>
    rider.rides.saveRide(createRideFixture({ id, title })),
  rename: ({ rider }, id, title) => rider.rides.renameRide(id, title),
  delete: ({ rider }, id) => rider.rides.deleteRide(id),
};

const stepArbitrary = record({
  action: constantFrom("save", "rename", "delete"),
  isRemote: boolean(),
  isOnline: boolean(),
  rideIndex: nat(5),
  writeCountBeforeKill: nat(6),
});

function getTitle(phone, rideId) {
  return phone.summaries.find(({ id }) => id === rideId)?.title;
}

function mapTitlesById(rides) {
  return new Map(Array.from(rides, ({ id, title }) => [id, title]));
}

/** Applies steps to a phone, and tracks the title that each ride must end with. */
class KillScenario {
  readonly expectedTitles = new Map();
  // A ride that the server has changed is not edited locally, so that no step conflicts.
  private readonly remoteIds = new Set();

  constructor(private readonly phone) {}

  async runStep(step, stepIndex) {
    const { phone } = this;
    const id =
      step.action === "save" ? `ride-${stepIndex}-id` : this.selectRideId(step);
    if (!id) return;
    const title = step.action === "delete" ? undefined : `Title ${stepIndex}`;

    phone.clockOffsetMs += 1000;
    void phone.killAfterWrites(step.writeCountBeforeKill);
    if (step.isRemote) await this.pullRemoteEdit(id, title);
    else await this.runLocalEdit(step, id, title);
  }

  private selectRideId({ isRemote, rideIndex }) {
    const ids = [...this.expectedTitles.keys()].filter(
      (id) =>
        this.expectedTitles.get(id) && (isRemote || !this.remoteIds.has(id)),
    );
    return ids[rideIndex % ids.length];
  }

  private async runLocalEdit({ action, isOnline }, id, title) {
    const { phone } = this;
    let isAcknowledged = false;
    phone.setOnline(isOnline);
    LOCAL_EDITS[action](phone, id, title).then(() => (isAcknowledged = true));
    await this.relaunchOffline();

    // An interrupted edit takes effect wholly or not at all.
    const allowedTitles = isAcknowledged
      ? [title]
      : [title, this.expectedTitles.get(id)];
    expect(allowedTitles).toContain(getTitle(phone, id));
    this.expectedTitles.set(id, getTitle(phone, id));
  }

  private async pullRemoteEdit(id, title) {
    const account = this.phone.api.getAccount();
    const timeMs = this.phone.services.clock.getTimeMs();
    const updated_at = new Date(timeMs).toISOString();
    if (title) account.upsertRide(createRideFixture({ id, title, updated_at }));
    else account.deleteRide(id);
    this.remoteIds.add(id);
    this.expectedTitles.set(id, title);

    this.phone.setOnline(true);
    await this.relaunchOffline();
  }

  private async relaunchOffline() {
    const { phone } = this;
    await flushPromises();
    phone.isOnline = false;
    await phone.launchApp();
    for (const { id } of phone.summaries) {
      expect(await phone.rider.rides.loadRide(id)).toHaveProperty("track");
    }
  }
}

test("a kill at any write of a save, rename, deletion, push or pull loses and leaves nothing", () =>
  assert(
    asyncProperty(
      array(stepArbitrary, { minLength: 4, maxLength: 12 }),
      async (steps) => {
        const phone = await createSignedInPhone();
        phone.setOnline(false);
        const scenario = new KillScenario(phone);
        for (const [index, step] of steps.entries()) {
          await scenario.runStep(step, index);
        }

        phone.setOnline(true);
        await flushPromises();

        const entries = [...scenario.expectedTitles];
        const expectedTitles = new Map(entries.filter(([, title]) => title));
        const serverRides = phone.api.getAccount().rides.values();
        expect(phone.summaries).toHaveLength(expectedTitles.size);
        expect(mapTitlesById(phone.summaries)).toEqual(expectedTitles);
        expect(mapTitlesById(serverRides)).toEqual(expectedTitles);
        expect(phone.queueEntries).toEqual([]);
        for (const [id] of entries.filter(([, title]) => !title)) {
          expect(findStoredText(phone, id)).toEqual([]);
        }
      },
    ),
    PROPERTY_OPTIONS,
  ));

test.each(Array.from({ length: 12 }, (_, writeCount) => writeCount))(
  "a kill after %i writes leaves no stored profile edit, badge or pass unsent",
  async (writeCount) => {
    const phone = await createSignedInPhone();
    void phone.killAfterWrites(writeCount);
    void phone.rider.profile.updateProfile({ weight_kg: 72.5 });
    void phone.rider.earnedBadges.awardBadges(["first-ride", "bay-run"]);
    void phone.rider.lessonProgress.recordPass("helmets", 80);
    await flushPromises();

    await phone.launchApp();
    await flushPromises();

    const { profile, earnedBadges, lessonProgress } = phone.rider;
    const account = phone.api.getAccount();
    expect(account.profile).toMatchObject(profile.store.getState().profile);
    expect(account.badges).toEqual(earnedBadges.store.getState().records);
    expect(account.progress).toEqual(lessonProgress.store.getState().records);
    expect(phone.queueEntries).toEqual([]);
  },
);
