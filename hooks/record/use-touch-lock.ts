import { useIsFocused, useNavigation } from "expo-router";
import { useLayoutEffect, useState } from "react";

import { useHardwareBack } from "@/hooks/use-hardware-back";
import { useServices } from "@/hooks/use-services";

import { useIsRiding } from "./use-ride-status";

interface TouchLock {
  isLocked: boolean;
  toggleLock: () => void;
}

/** While the Record tab is locked, the tab bar is hidden and Android's back button does not navigate. */
export function useTouchLock(): TouchLock {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const isFocused = useIsFocused();
  const isRiding = useIsRiding();
  const [isLocked, setIsLocked] = useState(false);
  if (isLocked && !(isRiding && isFocused)) setIsLocked(false);

  useHardwareBack(isLocked, () => haptics.playFeedback("warning"));

  useLayoutEffect(() => {
    if (!isLocked) return;
    navigation.setOptions({ tabBarStyle: { display: "none" } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [isLocked, navigation]);

  function toggleLock(): void {
    haptics.playFeedback("tap");
    setIsLocked(!isLocked);
  }

  return { isLocked, toggleLock };
}
