import { useIsFocused, useRouter } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

import { useNeedsFirstRideQuestions } from "@/hooks/account/use-profile";
import { useRider } from "@/hooks/account/use-rider";
import { useRides } from "@/hooks/history/use-rides";

import { useHasUnsavedRide } from "./use-has-unsaved-ride";
import { useOpenRecord } from "./use-open-record";

/** Guards the Record tab. Returns false for a guest, who must not see its content. */
export function useRecordGate(): boolean {
  const isGuest = useRider() === null;
  useGuestRedirect(isGuest);
  useFirstRidePrompt();
  return !isGuest;
}

/** Leaves Routes below Sign-in, so that going back does not return to the gate. */
function useGuestRedirect(isGuest: boolean): void {
  const router = useRouter();
  const openRecord = useOpenRecord();
  const shouldRedirect = useIsFocused() && isGuest;

  const redirectGuest = useEffectEvent(() => {
    router.navigate("/");
    openRecord();
  });

  useEffect(() => {
    if (shouldRedirect) redirectGuest();
  }, [shouldRedirect]);
}

/** Opens the questions above Record once a launch, so that closing them always allows a ride. */
function useFirstRidePrompt(): void {
  const router = useRouter();
  const riderId = useRider()?.id;
  const isFocused = useIsFocused();
  const needsAnswers = useNeedsFirstRideQuestions();
  const hasRides = useRides().length > 0;
  const hasUnsavedRide = useHasUnsavedRide();
  const promptedRiderId = useRef<string>(undefined);
  const isDue = isFocused && needsAnswers && !hasRides && !hasUnsavedRide;

  useEffect(() => {
    if (!isDue || promptedRiderId.current === riderId) return;
    promptedRiderId.current = riderId;
    router.navigate("/first-ride");
  }, [isDue, riderId, router]);
}
