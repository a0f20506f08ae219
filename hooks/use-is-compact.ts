import { useSafeAreaFrame } from "react-native-safe-area-context";

const MIN_REGULAR_WINDOW_HEIGHT = 720;

/** Returns true on a short phone, where the panels on a map must shrink to leave some of it in view. */
export function useIsCompact(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_WINDOW_HEIGHT;
}
