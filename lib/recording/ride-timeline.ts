export interface RideTime {
  /** Time since Start. */
  timeOffsetMs: number;
  /** Time since Start, less manual pauses and any time for which the process was dead. */
  elapsedMs: number;
}

const MAX_CLOCK_SKEW_MS = 60_000;

/** Turns the device's and the receiver's clocks, which can both step, into times that never decrease. */
export class RideTimeline implements RideTime {
  timeOffsetMs = 0;
  elapsedMs = 0;

  private deviceTimeMs: number;
  /** The time of Start on the receiver's clock. */
  private fixEpochMs: number;
  private minFixOffsetMs = 0;

  constructor(startedAtMs: number) {
    this.deviceTimeMs = startedAtMs;
    this.fixEpochMs = startedAtMs;
  }

  advanceTo(deviceTimeMs: number, isElapsing: boolean): void {
    const stepMs = Math.max(0, deviceTimeMs - this.deviceTimeMs);
    this.deviceTimeMs = deviceTimeMs;
    this.timeOffsetMs += stepMs;
    if (isElapsing) this.elapsedMs += stepMs;
  }

  /** Returns the time of the next accepted fix. A fix with an impossible date is dated at its delivery. */
  convertFixTime(timestampMs: number): RideTime {
    let timeOffsetMs = timestampMs - this.fixEpochMs;
    const deliveryOffsetMs = Math.max(this.timeOffsetMs, this.minFixOffsetMs);
    if (
      timeOffsetMs < this.minFixOffsetMs ||
      timeOffsetMs > deliveryOffsetMs + MAX_CLOCK_SKEW_MS
    ) {
      timeOffsetMs = deliveryOffsetMs;
      this.fixEpochMs = timestampMs - timeOffsetMs;
    }
    this.minFixOffsetMs = timeOffsetMs + 1;
    return { timeOffsetMs, elapsedMs: this.elapsedMs };
  }
}
