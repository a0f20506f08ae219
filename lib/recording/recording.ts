import { FixFilter, LATE_DELIVERY_MS } from "./fix-filter";
import type { FinishDetails, LogEntry, RecordedFix } from "./log-entry";
import { type RideTime, RideTimeline } from "./ride-timeline";
import { type RiderMotion, TrackBuilder } from "./track-builder";

export type RecordingStatus = "recording" | "paused" | "finished";

/** The time of Pause or Finish, on the device clock and since Start. */
interface StopTime {
  atMs: number;
  timeOffsetMs: number;
}

/** The state of one ride. Its track and totals depend only on the log entries, so replaying them restores it. */
export class Recording {
  status: RecordingStatus = "recording";
  finishDetails: FinishDetails | null = null;
  lastMotion: RiderMotion | null = null;
  readonly timeline: RideTimeline;
  readonly track = new TrackBuilder();

  private readonly filter: FixFilter;
  private lastStop: StopTime | null = null;
  private resumedAtMs: number | null = null;

  constructor(readonly startedAtMs: number) {
    this.timeline = new RideTimeline(startedAtMs);
    this.filter = new FixFilter(startedAtMs);
  }

  advanceClock(deviceTimeMs: number): void {
    this.timeline.advanceTo(deviceTimeMs, this.status === "recording");
  }

  /** Returns the fixes that `entry` added to the ride, or null if it had no effect and need not be stored. */
  applyEntry(entry: LogEntry): RiderMotion[] | null {
    if (entry.kind === "relaunch") this.timeline.advanceTo(entry.atMs, false);
    else this.advanceClock(entry.atMs);
    const time = { atMs: entry.atMs, timeOffsetMs: this.timeline.timeOffsetMs };

    switch (entry.kind) {
      case "fix":
        return this.wasTakenWhileRecording(entry.fix.timestampMs, entry.atMs)
          ? this.addFix(entry.fix)
          : null;
      case "pause":
        this.status = "paused";
        this.lastStop = time;
        break;
      case "resume":
        this.status = "recording";
        this.lastStop = null;
        this.resumedAtMs = entry.atMs;
        this.startSegment(entry.atMs);
        break;
      case "relaunch":
        if (this.status === "recording") this.startSegment();
        break;
      case "finish":
        this.status = "finished";
        this.lastStop ??= time;
        this.finishDetails = entry;
        if (entry.isRecovered) this.startSegment(entry.atMs);
        break;
      case "rename":
        this.finishDetails &&= { ...this.finishDetails, title: entry.title };
        break;
    }
    return [];
  }

  /** Returns the time since Pause or Finish, or 0 while recording. */
  getStoppedMs(): number {
    return this.lastStop
      ? this.timeline.timeOffsetMs - this.lastStop.timeOffsetMs
      : 0;
  }

  /** A ride ends when recording last stopped, and a recovered ride at its last point. */
  getEndTime(): RideTime {
    const lastPoint = this.track.points.at(-1) ?? {
      timeOffsetMs: 0,
      elapsedMs: 0,
    };
    if (!this.lastStop || this.finishDetails?.isRecovered) return lastPoint;
    return {
      timeOffsetMs: Math.max(
        this.lastStop.timeOffsetMs,
        lastPoint.timeOffsetMs,
      ),
      elapsedMs: this.timeline.elapsedMs,
    };
  }

  private startSegment(earliestMs?: number): void {
    this.track.endSegment();
    this.filter.startSegment(earliestMs);
  }

  /** Fixes can be delivered after a tap that they precede, so their timestamps decide, unless those are faulty. */
  private wasTakenWhileRecording(
    takenAtMs: number,
    deliveredAtMs: number,
  ): boolean {
    const { lastStop, resumedAtMs } = this;
    const tappedAtMs = lastStop?.atMs ?? resumedAtMs;
    if (
      tappedAtMs === null ||
      deliveredAtMs < tappedAtMs ||
      this.filter.hasClockFault
    )
      return !lastStop;
    if (lastStop)
      return (
        takenAtMs >= (resumedAtMs ?? this.startedAtMs) &&
        takenAtMs <= tappedAtMs
      );
    // Old timestamps that keep arriving after Resume are a clock fault, which the filter handles.
    return (
      takenAtMs >= tappedAtMs || deliveredAtMs - tappedAtMs > LATE_DELIVERY_MS
    );
  }

  private addFix(fix: RecordedFix): RiderMotion[] | null {
    const result = this.filter.filterFix(fix);
    switch (result.outcome) {
      case "dropped":
        return null;
      case "rejected":
        return [];
      case "accepted":
        return [this.extendTrack(fix)];
      case "new-segment":
        if (result.cause === "jump") this.track.removeLastStep();
        this.track.endSegment();
        return result.fixes.map((acceptedFix) => this.extendTrack(acceptedFix));
    }
  }

  private extendTrack(fix: RecordedFix): RiderMotion {
    this.lastMotion = this.track.addFix(
      fix,
      this.timeline.convertFixTime(fix.timestampMs),
    );
    return this.lastMotion;
  }
}
