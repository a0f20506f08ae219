import type { RecordedFix } from "./log-entry";
import { calculateImpliedSpeedKmh } from "./motion";

export const LATE_DELIVERY_MS = 60_000;

const MAX_SPEED_KMH = 80;
const REJECTIONS_FOR_NEW_SEGMENT = 5;

type Rejection = "clock-fault" | "jump";

type FilterResult =
  | { outcome: "dropped" | "rejected" | "accepted" }
  /** The last accepted fix was the outlier, and `fixes` start a new segment. */
  | { outcome: "new-segment"; cause: Rejection; fixes: RecordedFix[] };

function compareTimestamps(
  previousMs: number,
  nextMs: number,
): "follows" | "repeat" | "clock-fault" {
  if (nextMs > previousMs) return "follows";
  return previousMs - nextMs <= LATE_DELIVERY_MS ? "repeat" : "clock-fault";
}

function compareFixes(
  previous: RecordedFix,
  next: RecordedFix,
): "follows" | "repeat" | Rejection {
  const order = compareTimestamps(previous.timestampMs, next.timestampMs);
  const isJump =
    order === "follows" &&
    calculateImpliedSpeedKmh(previous, next) > MAX_SPEED_KMH;
  return isJump ? "jump" : order;
}

/** Decides which accurate fixes belong to the ride. */
export class FixFilter {
  /** True once fixes have been dated so far back that their timestamps cannot be compared with the device clock. */
  hasClockFault = false;

  private lastAccepted: RecordedFix | null = null;
  private segmentFixCount = 0;
  private rejectedFixes: RecordedFix[] = [];
  private readonly acceptedByTimestamp = new Map<number, RecordedFix>();

  /** `earliestMs` keeps a cached fix from before Start out of the ride. */
  constructor(private earliestMs: number) {}

  /** Accepts the next fix at any position, if it is dated from `earliestMs`, by default after the last accepted fix. */
  startSegment(earliestMs = this.earliestMs): void {
    this.earliestMs = earliestMs;
    this.lastAccepted = null;
    this.segmentFixCount = 0;
    this.rejectedFixes = [];
  }

  filterFix(fix: RecordedFix): FilterResult {
    const comparison = this.lastAccepted
      ? compareFixes(this.lastAccepted, fix)
      : compareTimestamps(this.earliestMs - 1, fix.timestampMs);

    if (comparison === "repeat" || this.wasAccepted(fix))
      return { outcome: "dropped" };
    if (comparison !== "follows") return this.rejectFix(fix, comparison);
    if (this.contradictsFirstFix(fix)) return this.rejectFix(fix, "jump");
    this.acceptFix(fix);
    return { outcome: "accepted" };
  }

  /** Without this check, a batch that is repeated over 60 s later would look like a clock fault. */
  private wasAccepted(fix: RecordedFix): boolean {
    const accepted = this.acceptedByTimestamp.get(fix.timestampMs);
    return accepted?.lat === fix.lat && accepted.lon === fix.lon;
  }

  /** A first fix that is 100 m out implies a possible speed after 5 s, but the fixes since then outnumber it. */
  private contradictsFirstFix(fix: RecordedFix): boolean {
    const lastRejected = this.rejectedFixes.at(-1);
    return (
      this.segmentFixCount === 1 &&
      lastRejected !== undefined &&
      compareFixes(lastRejected, fix) === "follows"
    );
  }

  private acceptFix(fix: RecordedFix): void {
    this.lastAccepted = fix;
    this.earliestMs = fix.timestampMs + 1;
    this.segmentFixCount += 1;
    this.rejectedFixes = [];
    this.acceptedByTimestamp.set(fix.timestampMs, fix);
  }

  private rejectFix(fix: RecordedFix, cause: Rejection): FilterResult {
    const lastRejected = this.rejectedFixes.at(-1);
    const comparison = lastRejected && compareFixes(lastRejected, fix);
    if (comparison === "repeat") return { outcome: "dropped" };

    const fixes =
      comparison === "follows" ? [...this.rejectedFixes, fix] : [fix];
    this.rejectedFixes = fixes;
    if (fixes.length < REJECTIONS_FOR_NEW_SEGMENT)
      return { outcome: "rejected" };

    if (cause === "clock-fault") this.hasClockFault = true;
    fixes.forEach((agreeingFix) => this.acceptFix(agreeingFix));
    return { outcome: "new-segment", cause, fixes };
  }
}
