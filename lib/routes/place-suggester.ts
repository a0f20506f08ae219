import { createStore } from "zustand/vanilla";

import type { PublicApi } from "@/lib/api/public-api";
import type { PlaceSuggestion } from "@/lib/api/types";
import type { DeviceStatusStore } from "@/lib/device/device-status-store";
import type { LatLon } from "@/lib/geo/coordinates";

import { classifySearchFailure, type SearchFailure } from "./search-failure";

/** The server's limit for `q`. */
export const MAX_QUERY_LENGTH = 120;
const DEBOUNCE_MS = 200;

export type Suggestions =
  | { status: "loading" }
  | { status: "failed"; failure: SearchFailure }
  | { status: "found"; places: PlaceSuggestion[]; near: LatLon | null };

/** Debounced place search. Only the response to the latest query reaches the store. */
export class PlaceSuggester {
  readonly store = createStore<Suggestions>(() => ({ status: "loading" }));

  private controller: AbortController | null = null;
  private timeoutId?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly api: PublicApi,
    private readonly deviceStatus: DeviceStatusStore,
  ) {}

  /** The previous result stays in the store until the response, so that the list does not flicker during typing. */
  setQuery(text: string, near: LatLon | null): void {
    this.cancelQuery();
    this.controller = new AbortController();
    const { signal } = this.controller;
    this.timeoutId = setTimeout(async () => {
      const suggestions = await this.fetchSuggestions(text, near, signal);
      if (!signal.aborted) this.store.setState(suggestions, true);
    }, DEBOUNCE_MS);
  }

  retryQuery(text: string, near: LatLon | null): void {
    this.store.setState({ status: "loading" }, true);
    this.setQuery(text, near);
  }

  cancelQuery(): void {
    clearTimeout(this.timeoutId);
    this.controller?.abort();
  }

  private async fetchSuggestions(
    text: string,
    near: LatLon | null,
    signal: AbortSignal,
  ): Promise<Suggestions> {
    try {
      const places = await this.api.searchPlaces({ text, near }, signal);
      return places.length > 0
        ? { status: "found", places, near }
        : { status: "failed", failure: "no_place" };
    } catch (error) {
      const { isOnline } = this.deviceStatus.getState();
      const failure = classifySearchFailure(error, isOnline);
      return { status: "failed", failure };
    }
  }
}
