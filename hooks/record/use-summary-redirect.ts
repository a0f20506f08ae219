import { useIsFocused, useRouter } from "expo-router";
import { useEffect } from "react";

import { useRecorder } from "./use-recorder";

/** Opens Ride Summary whenever the calling layout is focused with a finished ride: after Finish, a relaunch or a link. */
export function useSummaryRedirect(): void {
  const router = useRouter();
  const isFinished = useRecorder((state) => state.status === "finished");
  const isDue = useIsFocused() && isFinished;

  useEffect(() => {
    if (isDue) router.navigate("/ride-summary");
  }, [isDue, router]);
}
