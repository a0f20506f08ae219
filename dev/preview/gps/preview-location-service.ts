import type { LatLon } from "@/lib/geo/coordinates";
import type { LocationFix } from "@/lib/location/location-fix";
import {
  canLocate,
  type LocationPermission,
} from "@/lib/location/location-service";
import type { Unsubscribe } from "@/lib/services";

import { FakeLocationService } from "@/dev/fakes/fake-location-service";

import { advanceClockTo, previewClock, useGpsState } from "./gps-state";
import { STEP_METERS } from "./simulated-rider";

const FIX_INTERVAL_MS = 1000;
// The recorder counts a shorter standstill as moving time, which would make playback totals inexact.
const STANDSTILL_FIX_INTERVAL_MS = 10_000;
const APPROXIMATE_ACCURACY_METERS = 2000;

/** Returns no fix while the signal or the permission rules one out. */
function createFixes(
  position: LatLon,
  timestampMs: number,
  speedMetersPerSecond: number,
): LocationFix[] {
  const { permission, accuracyMeters } = useGpsState.getState();
  if (accuracyMeters === null || !canLocate(permission)) return [];
  return [
    {
      ...position,
      timestampMs,
      speedMetersPerSecond,
      accuracyMeters:
        permission === "approximate"
          ? APPROXIMATE_ACCURACY_METERS
          : accuracyMeters,
    },
  ];
}

function createStandstillFixes(timestampMs: number): LocationFix[] {
  return createFixes(useGpsState.getState().rider.position, timestampMs, 0);
}

/** Reports the simulated rider's position. */
class PreviewLocationService extends FakeLocationService {
  private lastTrackedAtMs: number | null = null;

  constructor() {
    super(useGpsState.getState().permission);
    setInterval(() => void this.reportStandstill(), FIX_INTERVAL_MS);
  }

  override setPermission(permission: LocationPermission): void {
    super.setPermission(permission);
    useGpsState.setState({ permission });
  }

  override watchPosition(listener: (fix: LocationFix) => void): Unsubscribe {
    setTimeout(() => void this.reportStandstill());
    return super.watchPosition(listener);
  }

  /** Makes the next batch start now. Otherwise it is back-dated to the end of the last one. */
  resetBatchTime(): void {
    this.lastTrackedAtMs = null;
  }

  async reportStandstill(): Promise<void> {
    const nowMs = previewClock.getTimeMs();
    const fixes = createStandstillFixes(nowMs);
    if (nowMs - (this.lastTrackedAtMs ?? 0) < STANDSTILL_FIX_INTERVAL_MS) {
      fixes.forEach((fix) => this.notifyWatchers(fix));
    } else {
      this.lastTrackedAtMs = nowMs;
      await this.deliverFixes(fixes);
    }
  }

  /** Delivers `positions` one second apart, as one batch. The first is where the last batch ended. */
  async reportMovement(positions: readonly LatLon[]): Promise<void> {
    const startMs = this.lastTrackedAtMs ?? previewClock.getTimeMs();
    this.lastTrackedAtMs = startMs + (positions.length - 1) * FIX_INTERVAL_MS;
    advanceClockTo(this.lastTrackedAtMs);
    await this.deliverFixes(
      positions.flatMap((position, index) =>
        createFixes(position, startMs + index * FIX_INTERVAL_MS, STEP_METERS),
      ),
    );
  }
}

export const previewLocation = new PreviewLocationService();
