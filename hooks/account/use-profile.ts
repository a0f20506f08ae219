import { createStore, useStore } from "zustand";

import { useAppCore } from "@/hooks/use-app-core";
import type { Units } from "@/lib/format/measurements";
import {
  INITIAL_PROFILE_STATE,
  type ProfileFields,
  type ProfileState,
} from "@/lib/profile/profile-store";

import { useRider } from "./use-rider";

const GUEST_STORE = createStore(() => INITIAL_PROFILE_STATE);

function useProfileState<Value>(select: (state: ProfileState) => Value): Value {
  return useStore(useRider()?.profile.store ?? GUEST_STORE, select);
}

/** Returns the rider's profile, or the defaults for a guest. */
export function useProfile(): ProfileFields {
  return useProfileState((state) => state.profile);
}

/** Returns the units of the rider's profile, or those that a guest has chosen on this device. */
export function useUnits(): Units {
  const rider = useRider();
  const riderUnits = useProfileState((state) => state.profile.units);
  const guestUnits = useStore(
    useAppCore().settings,
    (settings) => settings.guestUnits,
  );
  return rider ? riderUnits : guestUnits;
}

/** Returns true only if the rider is known never to have chosen an ability, on any phone. */
export function useNeedsFirstRideQuestions(): boolean {
  return useProfileState(
    (state) => state.hasServerCopy && state.profile.ability === null,
  );
}
