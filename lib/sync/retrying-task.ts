import { Mutex } from "async-mutex";

import { getErrorResponse } from "@/lib/api/api-error";

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Returns an exponential backoff. Its jitter spreads the retries of all phones after an outage. */
function calculateRetryDelayMs(retryCount: number, error: unknown): number {
  const backoffMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** retryCount,
    MAX_RETRY_DELAY_MS,
  );
  const retryAfterSeconds = getErrorResponse(error)?.retryAfterSeconds ?? 0;
  return Math.max(
    backoffMs * (0.5 + Math.random() / 2),
    retryAfterSeconds * 1000,
  );
}

/** Runs `operation` one call at a time, and repeats it after a failure while `isEnabled` returns true. */
export class RetryingTask {
  private readonly runLock = new Mutex();
  private waitingRun: Promise<boolean> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryCount = 0;

  constructor(
    private readonly operation: () => Promise<void>,
    private readonly isEnabled: () => boolean,
  ) {}

  /** Resolves to the success of a run that starts after this call. Calls during one run share the next. */
  runNow(): Promise<boolean> {
    this.waitingRun ??= this.runLock.runExclusive(() => {
      this.waitingRun = null;
      return this.attemptOperation();
    });
    return this.waitingRun;
  }

  /** Starts a run, with the backoff reset, unless the task is disabled. */
  requestRun(): void {
    this.retryCount = 0;
    this.runIfEnabled();
  }

  cancelRetry(): void {
    clearTimeout(this.retryTimer);
  }

  private runIfEnabled(): void {
    if (this.isEnabled()) void this.runNow();
  }

  private async attemptOperation(): Promise<boolean> {
    this.cancelRetry();
    try {
      await this.operation();
      this.retryCount = 0;
      return true;
    } catch (error) {
      if (this.isEnabled()) this.scheduleRetry(error);
      return false;
    }
  }

  private scheduleRetry(error: unknown): void {
    const delayMs = calculateRetryDelayMs(this.retryCount, error);
    this.retryCount += 1;
    this.retryTimer = setTimeout(() => this.runIfEnabled(), delayMs);
  }
}
