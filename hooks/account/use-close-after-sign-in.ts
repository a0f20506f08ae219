import { useIsFocused, useLocalSearchParams, useRouter } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useGoBack } from "@/hooks/use-go-back";

import { useIsSessionExpired, useRider } from "./use-rider";

/** Closes Sign-in once there is a valid session: to Record for `?next=record`, otherwise to the previous screen. */
export function useCloseAfterSignIn(): void {
  const router = useRouter();
  const goBack = useGoBack();
  const { next } = useLocalSearchParams();
  const isFocused = useIsFocused();
  const isExpired = useIsSessionExpired();
  const shouldClose = useRider() !== null && !isExpired && isFocused;

  const closeScreen = useEffectEvent(() => {
    if (next === "record") router.dismissTo("/record");
    else goBack();
  });

  useEffect(() => {
    if (shouldClose) closeScreen();
  }, [shouldClose]);
}
