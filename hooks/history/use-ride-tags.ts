import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import type { Tag } from "@/components/ui/tag";
import { useRideSyncState } from "@/hooks/account/use-sync-status";
import type { RecordField } from "@/lib/history/personal-bests";

type TagProps = ComponentProps<typeof Tag>;

/** Returns the tags for a ride's upload state and for the personal best that it holds. */
export function useRideTags(
  rideId: string,
  recordField?: RecordField,
): TagProps[] {
  const { t } = useTranslation();
  const syncState = useRideSyncState(rideId);
  const tags: TagProps[] = [];

  if (syncState === "waiting") {
    const label = t("history.sync.waiting");
    tags.push({ label, tone: "neutral", icon: "cloud-upload-outline" });
  }
  if (syncState === "refused") {
    const label = t("history.sync.refused");
    tags.push({ label, tone: "error", icon: "cloud-alert" });
  }
  if (recordField) {
    const label = t(`history.bests.${recordField}`);
    tags.push({ label, tone: "accent", icon: "trophy" });
  }
  return tags;
}
