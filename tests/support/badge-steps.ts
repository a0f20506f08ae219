import { GEAR_LESSONS } from "./badge-fixtures";
import { FakeApi } from "./fake-api";
import { flushPromises } from "./sync-steps";

export function createBadgeApi(badges) {
  return Object.assign(new FakeApi(), { badges, lessons: GEAR_LESSONS });
}

/** Waits for any evaluation to finish. Requires fake timers. */
export async function listEarnedIds(phone) {
  await flushPromises();
  return [...phone.rider.earnedBadges.store.getState().records.keys()].sort();
}

/** Waits for any evaluation to finish. Requires fake timers. */
export async function listUncelebratedIds(phone) {
  await flushPromises();
  return phone.core.celebration.store.getState().badgeIds;
}
