import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { KeyValueStore } from "@/lib/services";

export interface PersistedStore<State> extends StoreApi<State> {
  /** Resolves when the stored state has been read. Unreadable state leaves the initial state. */
  ready: Promise<void>;
}

/** Creates a store for small preferences that rewrites its whole state under `key` on every change. */
export function createPersistedStore<State extends object>(
  keyValueStore: KeyValueStore,
  key: string,
  initialState: State,
): PersistedStore<State> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      storage: createJSONStorage(() => keyValueStore),
      skipHydration: true,
    }),
  );
  return { ...store, ready: Promise.resolve(store.persist.rehydrate()) };
}
