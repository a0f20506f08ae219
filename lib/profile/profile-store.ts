import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { Profile } from "@/lib/api/types";
import type { Change } from "@/lib/sync/sync-queue";
import type { SyncContext, SyncedStore } from "@/lib/sync/synced-store";
import { createEditTimestamp } from "@/lib/sync/timestamps";

export type ProfileFields = Pick<
  Profile,
  "weight_kg" | "ability" | "units" | "weekly_goal_m"
>;

export interface ProfileState {
  profile: ProfileFields;
  /** False until the server's profile has arrived. Until then, a null field may only be unknown. */
  hasServerCopy: boolean;
}

interface StoredProfile {
  serverCopy?: Profile;
  /** Holds only the edited fields, so that an edit on a new phone cannot erase the others. */
  unsentUpdate?: Partial<ProfileFields> & { updated_at: string };
}

export const INITIAL_PROFILE_STATE: ProfileState = {
  profile: { weight_kg: null, ability: null, units: "km", weekly_goal_m: null },
  hasServerCopy: false,
};

const PROFILE_CHANGE: Change = { kind: "profile", id: "me" };

/** A rider's profile: the server's copy, overlaid with unsent edits. */
export class ProfileStore implements SyncedStore {
  readonly store = createStore(() => INITIAL_PROFILE_STATE);
  private stored: StoredProfile = {};

  constructor(private readonly context: SyncContext) {}

  updateProfile(fields: Partial<ProfileFields>): Promise<void> {
    const { clock, queue, storage } = this.context;
    return storage.withWriteLock(async () => {
      const { serverCopy, unsentUpdate } = this.stored;
      const previousTimestamp = (unsentUpdate ?? serverCopy)?.updated_at;
      const update = {
        ...unsentUpdate,
        ...fields,
        updated_at: createEditTimestamp(clock, previousTimestamp),
      };
      // A goal in miles is a fractional number of metres, and the server takes an integer.
      update.weekly_goal_m &&= Math.round(update.weekly_goal_m);
      await queue.enqueueChange(PROFILE_CHANGE);
      await this.writeProfile({ serverCopy, unsentUpdate: update });
    });
  }

  async loadRecords(): Promise<void> {
    this.publishProfile(
      (await this.context.storage.readValue("profile")) ?? {},
    );
  }

  async pushChange(): Promise<void> {
    const { unsentUpdate } = this.stored;
    if (!unsentUpdate) return;
    const serverCopy = await this.context.api.updateProfile(unsentUpdate);
    await this.applyServerCopy(serverCopy);
  }

  async pullPage(): Promise<{ hasMore: boolean }> {
    await this.applyServerCopy(await this.context.api.getProfile());
    return { hasMore: false };
  }

  private applyServerCopy(serverCopy: Profile): Promise<void> {
    const { queue, storage } = this.context;
    return storage.withWriteLock(async () => {
      const { unsentUpdate } = this.stored;
      if (unsentUpdate && unsentUpdate.updated_at > serverCopy.updated_at) {
        await this.writeProfile({ serverCopy, unsentUpdate });
      } else {
        await this.writeProfile({ serverCopy });
        await queue.removeEntry(PROFILE_CHANGE);
      }
    });
  }

  private async writeProfile(stored: StoredProfile): Promise<void> {
    const isUnchanged =
      shallow(stored.serverCopy, this.stored.serverCopy) &&
      stored.unsentUpdate === this.stored.unsentUpdate;
    if (isUnchanged) return;
    await this.context.storage.writeValue("profile", stored);
    this.publishProfile(stored);
  }

  private publishProfile(stored: StoredProfile): void {
    this.stored = stored;
    const { weight_kg, ability, units, weekly_goal_m } = {
      ...INITIAL_PROFILE_STATE.profile,
      ...stored.serverCopy,
      ...stored.unsentUpdate,
    };
    const profile = { weight_kg, ability, units, weekly_goal_m };
    this.store.setState((state) => ({
      profile: shallow(profile, state.profile) ? state.profile : profile,
      hasServerCopy: stored.serverCopy !== undefined,
    }));
  }
}
