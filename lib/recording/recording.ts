import { FixFilter, LATE_DELIVERY_MS } from "./fix-filter";
import type { FinishDetails, LogEntry, RecordedFix } from "./log-entry";
import { type RideTime, RideTimeline } from "./ride-timeline";
import { type RiderMotion, TrackBuilder } from "./track-builder";

export type RecordingStatus = "recording" | "paused" | "finished";

/** The moment of a tap, on the device clock and since Start. */
interface Tap {
  atMs: number;
  timeOffsetMs: number;
}

/** The state of one ride. It depends only on the log entries applied to it, so replaying them restores it. */
export class Recording {
  status: RecordingStatus = "recording";
  finishDetails: FinishDetails | null = null;
  lastMotion: RiderMotion | null = null;
  readonly timeline: RideTimeline;
  readonly track = new TrackBuilder();

  private readonly filter: FixFilter;
  private lastStop: Tap | null = null;
  private lastResume: Tap | null = null;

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
    const tap = { atMs: entry.atMs, timeOffsetMs: this.timeline.timeOffsetMs };

    switch (entry.kind) {
      case "fix":
        return this.wasTakenWhileRecording(entry.fix)
          ? this.addFix(entry.fix)
          : null;
      case "pause":
        this.status = "paused";
        this.lastStop = tap;
        break;
      case "resume":
        this.status = "recording";
        this.lastStop = null;
        this.lastResume = tap;
        this.startSegment(entry.atMs);
        break;
      case "relaunch":
        if (this.status === "recording") this.startSegment();
        break;
      case "finish":
        this.status = "finished";
        this.lastStop ??= tap;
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
  private wasTakenWhileRecording({ timestampMs }: RecordedFix): boolean {
    const { lastResume, lastStop, timeline } = this;
    if (this.filter.hasClockFault) return this.status === "recording";
    if (lastStop)
      return (
        timestampMs >= (lastResume?.atMs ?? this.startedAtMs) &&
        timestampMs <= lastStop.atMs
      );
    if (!lastResume || timestampMs >= lastResume.atMs) return true;
    // Old timestamps that keep arriving are a clock fault, which the filter handles.
    return timeline.timeOffsetMs - lastResume.timeOffsetMs > LATE_DELIVERY_MS;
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
    this.lastMotion = this.track.addFix({
      ...fix,
      ...this.timeline.convertFixTime(fix.timestampMs),
    });
    return this.lastMotion;
  }
}
