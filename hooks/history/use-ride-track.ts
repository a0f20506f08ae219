import { useEffect, useState } from "react";

import { useRider } from "@/hooks/account/use-rider";
import type { SavedRide } from "@/lib/rides/ride-types";

export interface RideTrackState {
  /** Null while it loads or is missing. Its title does not follow a rename. */
  savedRide: SavedRide | null;
  isMissing: boolean;
}

/** Loads the ride's file. If it is unreadable, pulls the server's copy and loads that. */
export function useRideTrack(rideId: string): RideTrackState {
  const rider = useRider();
  const [state, setState] = useState<RideTrackState>({
    savedRide: null,
    isMissing: false,
  });
  const isLoaded = state.savedRide !== null;

  useEffect(() => {
    if (!rider || isLoaded) return;
    const loadTrack = async (): Promise<void> => {
      const savedRide = await rider.rides.loadRide(rideId).catch(() => null);
      setState({ savedRide, isMissing: savedRide === null });
    };
    void loadTrack();
    return rider.sync.subscribeToPulls(loadTrack);
  }, [rider, rideId, isLoaded]);

  useEffect(() => {
    if (state.isMissing) void rider?.sync.syncNow();
  }, [rider, state.isMissing]);

  return state;
}
