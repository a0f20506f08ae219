import { useCallback, useEffect, useRef, useState } from "react";

import { useAttachedRoute } from "./use-attached-route";
import { useRecorder } from "./use-recorder";

const RECENTER_DELAY_MS = 10_000;

interface MapFollowing {
  isFollowing: boolean;
  handlePan: () => void;
  recenterMap: () => void;
}

/** A pan stops the camera from following. A moving rider cannot tap, so for them it resumes after a delay. */
export function useMapFollowing(): MapFollowing {
  const route = useAttachedRoute();
  const isMoving = useRecorder(
    (state) => state.status === "recording" && !state.isAutoPaused,
  );
  const [isFollowing, setIsFollowing] = useState(true);
  const timeoutId = useRef<ReturnType<typeof setTimeout>>(undefined);

  const recenterMap = useCallback(() => {
    clearTimeout(timeoutId.current);
    setIsFollowing(true);
  }, []);

  const handlePan = useCallback(() => {
    clearTimeout(timeoutId.current);
    setIsFollowing(false);
    if (isMoving)
      timeoutId.current = setTimeout(recenterMap, RECENTER_DELAY_MS);
  }, [isMoving, recenterMap]);

  // Starting, stopping or changing the route ends a pan and its timer.
  useEffect(() => recenterMap, [isMoving, route, recenterMap]);

  return { isFollowing, handlePan, recenterMap };
}
