import { createStore, useStore } from "zustand";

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

export function useUnits(): Units {
  return useProfileState((state) => state.profile.units);
}

/** Returns true only if the rider is known never to have chosen an ability, on any phone. */
export function useNeedsFirstRideQuestions(): boolean {
  return useProfileState(
    (state) => state.hasServerCopy && state.profile.ability === null,
  );
}
