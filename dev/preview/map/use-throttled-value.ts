import { useEffect, useRef, useState } from "react";

/** Returns `value`, updated at most once every `intervalMs`. */
export function useThrottledValue<Value>(
  value: Value,
  intervalMs: number,
): Value {
  const [throttledValue, setThrottledValue] = useState(value);
  const nextUpdateTimeMsRef = useRef(0);

  useEffect(() => {
    function updateValue(): void {
      nextUpdateTimeMsRef.current = performance.now() + intervalMs;
      setThrottledValue(value);
    }

    const delayMs = nextUpdateTimeMsRef.current - performance.now();
    if (delayMs <= 0) return updateValue();
    const timeoutId = setTimeout(updateValue, delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, intervalMs]);

  return throttledValue;
}
