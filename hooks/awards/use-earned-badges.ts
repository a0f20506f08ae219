import { createStore, useStore } from "zustand";

import { useRider } from "@/hooks/account/use-rider";
import type { UserBadge } from "@/lib/api/types";

const GUEST_STORE = createStore(() => ({
  records: new Map<string, UserBadge>(),
}));

/** Returns the rider's earned badges, by badge id. */
export function useEarnedBadges(): ReadonlyMap<string, UserBadge> {
  return useStore(useRider()?.earnedBadges.store ?? GUEST_STORE).records;
}
