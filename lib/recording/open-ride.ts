import type { DeviceStatus } from "@/lib/device/device-status-store";
import type { LatLon } from "@/lib/geo/coordinates";
import type { AttachedRoute } from "@/lib/guidance/route-attachment";
import { isAccurateFix, type LocationFix } from "@/lib/location/location-fix";
import {
  calculateRideMetrics,
  calculateSpeedKmh,
} from "@/lib/rides/ride-metrics";
import type { Clock } from "@/lib/services";

import { LiveTrack } from "./live-track";
import { type RideEvent, toRecordedFix } from "./log-entry";
import type { RecorderState } from "./recorder-state";
import { Recording, type RecordingStatus } from "./recording";
import {
  createDefaultTitle,
  measureRide,
  type RideDraft,
  type RideMeasurements,
} from "./ride-draft";
import type { RideLog } from "./ride-log";
import { SignalMonitor } from "./signal-monitor";
import type { RiderMotion } from "./track-builder";

const HOUR_MS = 3_600_000;
const PAUSED_TRACKING_TIMEOUT_MS = HOUR_MS;
// Longer than a lunch indoors with no accurate fix, and shorter than the day between two commutes.
const RECOVERY_TIMEOUT_MS = 4 * HOUR_MS;
// With no screen, Android destroys the JavaScript runtime 2 s after a task and creates another for
// the next fix. It queues fixes meanwhile, so such a restart does not interrupt the ride.
const MAX_RUNTIME_RESTART_MS = 15_000;

/** A ride between Start and Save. Each change applies at once and is appended to `log`, which the caller flushes. */
export class OpenRide {
  private readonly liveTrack = new LiveTrack();
  private signalMonitor = new SignalMonitor(0);
  private isRecovered = false;
  private position: LatLon | null;
  private measurements: RideMeasurements | null = null;

  private constructor(
    readonly log: RideLog,
    private readonly clock: Clock,
    private readonly recording: Recording,
  ) {
    this.position = recording.lastMotion;
  }

  static createRide(log: RideLog, clock: Clock, startedAtMs: number): OpenRide {
    log.appendEntry({ kind: "start", atMs: startedAtMs });
    return new OpenRide(log, clock, new Recording(startedAtMs));
  }

  /** Resolves to null if `log` has no readable entry. */
  static async recoverRide(
    log: RideLog,
    clock: Clock,
    { isForeground }: Pick<DeviceStatus, "isForeground">,
  ): Promise<OpenRide | null> {
    const entries = await log.loadEntries();
    if (!entries[0]) return null;
    const recording = new Recording(entries[0].atMs);
    for (const entry of entries) recording.applyEntry(entry);

    const ride = new OpenRide(log, clock, recording);
    if (ride.status === "finished") return ride;
    ride.isRecovered = true;
    const lastFixOrTap = entries.findLast(({ kind }) => kind !== "relaunch");
    const idleMs = clock.getTimeMs() - (lastFixOrTap ?? entries[0]).atMs;
    if (isForeground || Math.abs(idleMs) > MAX_RUNTIME_RESTART_MS)
      ride.recordEvent({ kind: "relaunch" });
    ride.resetSignalMonitor();
    if (idleMs > RECOVERY_TIMEOUT_MS) ride.pauseRide();
    return ride;
  }

  get status(): RecordingStatus {
    return this.recording.status;
  }

  /** Tracking continues through a pause, because it is what keeps the process alive. */
  needsTracking(): boolean {
    if (this.status !== "paused") return this.status === "recording";
    return (
      !this.isRecovered &&
      this.recording.getStoppedMs() <= PAUSED_TRACKING_TIMEOUT_MS
    );
  }

  /** Returns the accepted fixes, oldest first. */
  addFixes(fixes: readonly LocationFix[]): RiderMotion[] {
    const nowMs = this.updateClock();
    const sortedFixes = fixes
      .slice()
      .sort((first, second) => first.timestampMs - second.timestampMs);
    for (const fix of fixes)
      this.signalMonitor.recordFix(nowMs, isAccurateFix(fix));

    const accurateFixes = sortedFixes.filter(isAccurateFix);
    const motions = accurateFixes.flatMap((fix) =>
      this.recordEvent({ kind: "fix", fix: toRecordedFix(fix) }),
    );
    // The map follows a paused rider too, although those fixes are never stored.
    this.position =
      (this.status === "paused" ? accurateFixes : motions).at(-1) ??
      this.position;
    if (motions.length > 0) this.measurements = null;
    return motions;
  }

  pauseRide(): void {
    if (this.status === "recording") this.recordEvent({ kind: "pause" });
  }

  resumeRide(): void {
    if (this.isRecovered || !this.needsTracking()) this.resetSignalMonitor();
    this.isRecovered = false;
    if (this.status === "paused") this.recordEvent({ kind: "resume" });
  }

  finishRide(route: AttachedRoute | null): void {
    this.recordEvent({
      kind: "finish",
      title: createDefaultTitle(
        this.recording.startedAtMs,
        route?.destinationName,
      ),
      routeOptionId: route?.option.id ?? null,
      isRecovered: this.isRecovered,
    });
    this.isRecovered = false;
  }

  setTitle(title: string): void {
    this.recordEvent({ kind: "rename", title });
  }

  getSnapshot(weightKg: number | null): Omit<RecorderState, "hasStartError"> {
    const nowMs = this.updateClock();
    const { status, timeline, track, lastMotion } = this.recording;
    const { distanceMeters, movingMs } = track.getTotals();
    const isSpeedKnown =
      status === "recording" &&
      (track.isAutoPaused || this.signalMonitor.hasRecentFix(nowMs));
    return {
      status,
      isRecovered: this.isRecovered,
      isAutoPaused: status === "recording" && track.isAutoPaused,
      signal: this.signalMonitor.getSignal(nowMs),
      hasStorageError: this.log.hasWriteError,
      elapsedSeconds: Math.floor(Math.max(timeline.elapsedMs, movingMs) / 1000),
      movingSeconds: Math.floor(movingMs / 1000),
      distanceMeters: Math.round(distanceMeters),
      speedKmh: isSpeedKnown ? (lastMotion?.speedKmh ?? null) : null,
      averageSpeedKmh: calculateSpeedKmh(distanceMeters, movingMs / 1000),
      position: this.position,
      headingDegrees: lastMotion?.headingDegrees ?? null,
      track: this.liveTrack.getLines(track.points),
      draft: this.createDraft(weightKg),
    };
  }

  private createDraft(weightKg: number | null): RideDraft | null {
    const { finishDetails } = this.recording;
    if (!finishDetails) return null;
    this.measurements ??= measureRide(this.recording);
    return {
      id: this.log.rideId,
      title: finishDetails.title,
      route_option_id: finishDetails.routeOptionId,
      ...this.measurements,
      ...calculateRideMetrics(this.measurements, weightKg),
    };
  }

  /** Returns the time since Start. */
  private updateClock(): number {
    this.recording.advanceClock(this.clock.getTimeMs());
    return this.recording.timeline.timeOffsetMs;
  }

  private resetSignalMonitor(): void {
    this.signalMonitor = new SignalMonitor(this.updateClock());
  }

  private recordEvent(event: RideEvent): RiderMotion[] {
    const entry = { ...event, atMs: this.clock.getTimeMs() };
    const motions = this.recording.applyEntry(entry);
    if (motions) this.log.appendEntry(entry);
    return motions ?? [];
  }
}
