import { Mutex } from "async-mutex";

import { isRefusal } from "@/lib/api/api-error";
import type { PublicApi, UsageCounts } from "@/lib/api/public-api";
import type { UsageEvent } from "@/lib/api/types";
import type {
  DeviceStatus,
  DeviceStatusStore,
} from "@/lib/device/device-status-store";
import { ignoreError } from "@/lib/ignore-error";
import type { DeviceServices } from "@/lib/services";
import { parseStoredJson } from "@/lib/storage/parse-stored-json";
import { getDevicePath } from "@/lib/storage/storage-paths";

const COUNTS_KEY = getDevicePath("usage-counts");
// The server's limit for one event in one report.
const MAX_COUNT = 10_000;
// Dismissing a system dialog also enters the foreground, and is not another opening.
const MIN_OPENING_INTERVAL_MS = 30 * 60_000;

/**
 * Anonymous totals of events. They hold no rider, time or position, and go through the tokenless
 * API. A failure to store or send them is never shown.
 */
export class UsageCounter {
  private readonly writeLock = new Mutex();
  private readonly reportLock = new Mutex();
  private lastOpeningTimeMs = -Infinity;

  constructor(
    private readonly services: Pick<DeviceServices, "clock" | "keyValueStore">,
    private readonly api: PublicApi,
    deviceStatus: DeviceStatusStore,
  ) {
    this.handleDeviceStatus(deviceStatus.getState());
    deviceStatus.subscribe((status, previous) =>
      this.handleDeviceStatus(status, previous),
    );
  }

  countEvent(event: UsageEvent): void {
    this.updateCounts((counts) => {
      counts[event] = Math.min((counts[event] ?? 0) + 1, MAX_COUNT);
    }).catch(ignoreError);
  }

  /** Reports on a change of device status, so that a request's time does not reveal an event's. */
  private handleDeviceStatus(
    status: DeviceStatus,
    previous?: DeviceStatus,
  ): void {
    if (status.isForeground && !previous?.isForeground) this.countOpening();
    if (status.isOnline) {
      this.reportLock
        .runExclusive(() => this.reportCounts())
        .catch(ignoreError);
    }
  }

  private countOpening(): void {
    const timeMs = this.services.clock.getTimeMs();
    const intervalMs = Math.abs(timeMs - this.lastOpeningTimeMs);
    if (intervalMs < MIN_OPENING_INTERVAL_MS) return;
    this.lastOpeningTimeMs = timeMs;
    this.countEvent("app_opened");
  }

  private async reportCounts(): Promise<void> {
    const report = await this.writeLock.runExclusive(() => this.readCounts());
    const events = Object.keys(report) as UsageEvent[];
    if (events.length === 0) return;
    try {
      await this.api.reportUsage(report);
    } catch (error) {
      // A refused report is dropped, or it would block all later ones.
      if (!isRefusal(error)) throw error;
    }
    await this.updateCounts((counts) => {
      for (const event of events) {
        const unsentCount = (counts[event] ?? 0) - (report[event] ?? 0);
        counts[event] = unsentCount > 0 ? unsentCount : undefined;
      }
    });
  }

  private async readCounts(): Promise<UsageCounts> {
    const text = await this.services.keyValueStore.getItem(COUNTS_KEY);
    return parseStoredJson(text) ?? {};
  }

  private updateCounts(mutate: (counts: UsageCounts) => void): Promise<void> {
    return this.writeLock.runExclusive(async () => {
      const counts = await this.readCounts();
      mutate(counts);
      const text = JSON.stringify(counts);
      await this.services.keyValueStore.setItem(COUNTS_KEY, text);
    });
  }
}
