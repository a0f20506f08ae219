import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import type { PlaceSuggestion } from "@/lib/api/types";
import type { SessionManager } from "@/lib/auth/session-manager";
import { ignoreError } from "@/lib/ignore-error";
import type { KeyValueStore } from "@/lib/services";
import { parseStoredJson } from "@/lib/storage/parse-stored-json";
import { getDevicePath, getRiderPath } from "@/lib/storage/storage-paths";

import { isSuggestion, type Place, type ShortcutName } from "./place";
import { getEndpointPlace, type Trip } from "./trip";

interface StoredPlaces extends Record<ShortcutName, Place | null> {
  /** Newest first. */
  recents: readonly PlaceSuggestion[];
}

export interface SavedPlacesState {
  places: StoredPlaces;
  /** True if the last change to a shortcut could not be stored. */
  hasStorageError: boolean;
}

const MAX_RECENT_COUNT = 6;
const NO_PLACES: StoredPlaces = { home: null, work: null, recents: [] };
const GUEST_KEY = getDevicePath("guest-places");

/** Home, Work and the recent places of the signed-in rider or the guest. They are never synced. No method rejects. */
export class SavedPlaces {
  readonly store = createStore<SavedPlacesState>(() => ({
    places: NO_PLACES,
    hasStorageError: false,
  }));
  readonly ready: Promise<void>;

  private readonly mutex = new Mutex();
  private key = GUEST_KEY;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    session: SessionManager,
  ) {
    session.subscribeToRider((rider) => {
      const key = rider ? getRiderPath(rider.id, "places") : GUEST_KEY;
      this.key = key;
      this.store.setState({ places: NO_PLACES, hasStorageError: false });
      this.mutex.runExclusive(() => this.loadPlaces(key)).catch(ignoreError);
    });
    session.subscribeToAccountDeletion(() => this.mutex.waitForUnlock());
    this.ready = session.ready.then(() => this.mutex.waitForUnlock());
  }

  async setShortcut(name: ShortcutName, place: Place | null): Promise<void> {
    try {
      await this.updatePlaces((places) => ({ ...places, [name]: place }));
    } catch {
      this.store.setState({ hasStorageError: true });
    }
  }

  /** Moves the suggestions in `trip` to the front of the recent places. */
  async addRecentTrip({ start, destination }: Trip): Promise<void> {
    const tripPlaces = [destination, start]
      .flatMap((endpoint) => getEndpointPlace(endpoint) ?? [])
      .filter(isSuggestion);
    await this.updatePlaces((places) => {
      const recents = [...tripPlaces, ...places.recents].filter(
        (place, index, all) =>
          all.findIndex(({ id }) => id === place.id) === index,
      );
      return { ...places, recents: recents.slice(0, MAX_RECENT_COUNT) };
    }).catch(ignoreError);
  }

  async clearRecents(): Promise<void> {
    await this.updatePlaces((places) => ({ ...places, recents: [] })).catch(
      ignoreError,
    );
  }

  private async loadPlaces(key: string): Promise<void> {
    const places = await this.readPlaces(key);
    if (key === this.key) this.store.setState({ places });
  }

  private async readPlaces(key: string): Promise<StoredPlaces> {
    const text =
      (await this.keyValueStore.getItem(key)) ??
      (await this.moveGuestPlaces(key));
    return { ...NO_PLACES, ...parseStoredJson<StoredPlaces>(text) };
  }

  /** A rider with no places on this phone keeps those that they saved before signing in. */
  private async moveGuestPlaces(key: string): Promise<string | null> {
    const text = await this.keyValueStore.getItem(GUEST_KEY);
    if (text === null) return null;
    await this.keyValueStore.setItem(key, text);
    await this.keyValueStore.removeItem(GUEST_KEY);
    return text;
  }

  private updatePlaces(
    applyChange: (places: StoredPlaces) => StoredPlaces,
  ): Promise<void> {
    const { key } = this;
    return this.mutex.runExclusive(async () => {
      if (key !== this.key) return;
      // The store is empty if the first read failed, so writing from it could erase Home and Work.
      const places = applyChange(await this.readPlaces(key));
      await this.keyValueStore.setItem(key, JSON.stringify(places));
      if (key === this.key)
        this.store.setState({ places, hasStorageError: false });
    });
  }
}
