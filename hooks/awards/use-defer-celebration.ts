import { useLayoutEffect } from "react";

import { useAppCore } from "@/hooks/use-app-core";

/** While the calling component is mounted, the celebration of a new badge waits. */
export function useDeferCelebration(): void {
  const { celebration } = useAppCore();
  useLayoutEffect(() => celebration.addDeferral(), [celebration]);
}
