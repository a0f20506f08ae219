import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { RouteOption } from "@/lib/api/types";
import type { FileStore } from "@/lib/services";
import { getDevicePath } from "@/lib/storage/storage-paths";

export interface AttachedRoute {
  option: RouteOption;
  /** Absent for a pin or the rider's position. */
  destinationName?: string;
}

interface RouteAttachmentState {
  route: AttachedRoute | null;
}

// The device owns the route, so that one attached by a guest is still there after sign-in.
const DIRECTORY = getDevicePath("attached-route");
const ROUTE_PATH = `${DIRECTORY}/route.json`;
const PROGRESS_PATH = `${DIRECTORY}/progress.json`;

/** The route that the next or current ride follows, and how far along it the rider is. */
export class RouteAttachment {
  readonly store: StoreApi<RouteAttachmentState> =
    createStore<RouteAttachmentState>(() => ({ route: null }));
  readonly ready: Promise<void>;

  private readonly mutex = new Mutex();
  private storedProgressMeters: number | null = null;

  constructor(private readonly fileStore: FileStore) {
    this.ready = this.accessFiles(async () => {
      const route = await this.readJson<AttachedRoute>(ROUTE_PATH);
      this.storedProgressMeters = await this.readJson<number>(PROGRESS_PATH);
      if (route) this.store.setState({ route });
    });
  }

  /** Replaces any attached route. The store changes before the returned promise resolves. */
  attachRoute(route: AttachedRoute): Promise<void> {
    return this.setRoute(route);
  }

  detachRoute(): Promise<void> {
    return this.setRoute(null);
  }

  /** Returns null until the rider has joined the route. */
  getStoredProgressMeters(): number | null {
    return this.storedProgressMeters;
  }

  async saveProgress(progressMeters: number): Promise<void> {
    this.storedProgressMeters = progressMeters;
    await this.accessFiles(() =>
      this.fileStore.write(PROGRESS_PATH, JSON.stringify(progressMeters)),
    );
  }

  private setRoute(route: AttachedRoute | null): Promise<void> {
    this.storedProgressMeters = null;
    const write = this.accessFiles(async () => {
      await this.fileStore.removeDirectory(DIRECTORY);
      if (route) await this.fileStore.write(ROUTE_PATH, JSON.stringify(route));
    });
    this.store.setState({ route });
    return write;
  }

  private async readJson<Value>(path: string): Promise<Value | null> {
    const text = await this.fileStore.readText(path);
    return text === null ? null : (JSON.parse(text) as Value);
  }

  /** Never rejects: with full storage, the route still guides the rider from memory. */
  private accessFiles(operation: () => Promise<void>): Promise<void> {
    return this.mutex
      .runExclusive(operation)
      .catch((error: unknown) =>
        console.warn(`Cannot access ${DIRECTORY}`, error),
      );
  }
}
