import { useEffect, useState } from "react";

import { useServices } from "./use-services";

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Counts down from mount. It reads the clock, because timers stop while the app is in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const { clock } = useServices();
  const [startMs, setStartMs] = useState(() => clock.getTimeMs());
  const [nowMs, setNowMs] = useState(startMs);
  const elapsedSeconds = Math.max(0, Math.round((nowMs - startMs) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const intervalId = setInterval(() => setNowMs(clock.getTimeMs()), 1000);
    return () => clearInterval(intervalId);
  }, [clock, isRunning]);

  return {
    remainingSeconds,
    restartCountdown: () => setStartMs(clock.getTimeMs()),
  };
}
