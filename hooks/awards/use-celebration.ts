import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useRecorder } from "@/hooks/record/use-recorder";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useAppCore } from "@/hooks/use-app-core";
import { useServices } from "@/hooks/use-services";
import type { Badge } from "@/lib/api/types";

/** Returns the badges that the rider has earned and not yet seen. */
export function useUncelebratedBadges(): Badge[] {
  const { badgeDefinitions, celebration } = useAppCore();
  const badgeIds = useStore(celebration.store, (state) => state.badgeIds);
  // The root layout calls this hook, so a refresh must not render it unless a badge is waiting.
  const badges = useStore(badgeDefinitions.store, ({ content }) =>
    badgeIds.length > 0 ? content : null,
  );
  return badges?.filter(({ id }) => badgeIds.includes(id)) ?? [];
}

/** Returns true if a celebration would be seen, and would interrupt no ride, lesson or sheet. */
export function useCanCelebrate(): boolean {
  const { celebration, deviceStatus } = useAppCore();
  const isDeferred = useStore(
    celebration.store,
    (state) => state.deferralCount > 0,
  );
  const isForeground = useStore(deviceStatus, (status) => status.isForeground);
  const isRecorderIdle = useRecorder((state) => state.status === "idle");
  return isForeground && isRecorderIdle && !isDeferred;
}

/** Plays the haptic on mounting, and has a screen reader name `badges`. */
export function useAnnounceBadges(badges: readonly Badge[]): void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const announcement = t("awards.celebration.announcement", {
    count: badges.length,
    names: badges.map(({ name }) => name).join(", "),
  });

  useAnnouncement(announcement);
  useEffect(() => haptics.playFeedback("success"), [haptics]);
}
