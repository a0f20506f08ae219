import { useSafeAreaFrame } from "react-native-safe-area-context";

const MIN_REGULAR_WINDOW_HEIGHT = 720;

/** Returns true on a short phone, where the route cards must shrink to leave some map. */
export function useIsCompact(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_WINDOW_HEIGHT;
}
