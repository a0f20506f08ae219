import { type GpsSignal, SIGNAL_TIMEOUT_MS } from "@/lib/location/location-fix";

const WEAK_SIGNAL_DELAY_MS = 10_000;

/** Grades the signal during a ride. Every time is an offset from Start, so a clock change cannot hide a warning. */
export class SignalMonitor {
  private hasAccurateFix = false;
  private lastFixMs: number;
  private lastAccurateFixMs: number;

  constructor(nowMs: number) {
    this.lastFixMs = nowMs;
    this.lastAccurateFixMs = nowMs;
  }

  recordFix(nowMs: number, isAccurate: boolean): void {
    this.lastFixMs = nowMs;
    if (!isAccurate) return;
    this.hasAccurateFix = true;
    this.lastAccurateFixMs = nowMs;
  }

  hasRecentFix(nowMs: number): boolean {
    return (
      this.hasAccurateFix &&
      nowMs - this.lastAccurateFixMs <= WEAK_SIGNAL_DELAY_MS
    );
  }

  getSignal(nowMs: number): GpsSignal {
    if (nowMs - this.lastFixMs >= SIGNAL_TIMEOUT_MS) return "lost";
    const isWeak =
      this.lastFixMs - this.lastAccurateFixMs >= WEAK_SIGNAL_DELAY_MS ||
      nowMs - this.lastAccurateFixMs >= SIGNAL_TIMEOUT_MS;
    if (isWeak) return "weak";
    return this.hasAccurateFix ? "good" : "searching";
  }
}
