import { type ReactNode, useLayoutEffect } from "react";

import {
  useAnnounceBadges,
  useUncelebratedBadges,
} from "@/hooks/awards/use-celebration";
import { useDeferCelebration } from "@/hooks/awards/use-defer-celebration";
import { useAppCore } from "@/hooks/use-app-core";
import type { Badge } from "@/lib/api/types";

import { NewBadgeCard } from "./new-badge-card";

/** Celebrates new badges inside a screen that is itself a success message, so that no overlay follows it. */
export function InlineCelebration(): ReactNode {
  const badges = useUncelebratedBadges();
  useDeferCelebration();
  return badges.length > 0 && <EarnedBadgeCard badges={badges} />;
}

function EarnedBadgeCard({ badges }: { badges: readonly Badge[] }): ReactNode {
  const { celebration } = useAppCore();
  useAnnounceBadges(badges);
  // A layout effect dismisses the badges in the commit that ends the deferral.
  useLayoutEffect(() => () => celebration.dismissBadges(), [celebration]);
  return <NewBadgeCard isEarned badges={badges} />;
}
