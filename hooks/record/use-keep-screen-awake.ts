import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useServices } from "@/hooks/use-services";

/** Keeps the display on while `isEnabled` and the screen is focused. */
export function useKeepScreenAwake(isEnabled: boolean): void {
  const { keepAwake } = useServices();
  const isActive = useIsFocused() && isEnabled;

  useEffect(() => {
    if (!isActive) return;
    keepAwake.setEnabled(true);
    return () => keepAwake.setEnabled(false);
  }, [isActive, keepAwake]);
}
