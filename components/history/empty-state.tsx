import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import emptyHistoryIllustration from "@/assets/illustrations/empty-history.svg";
import { FirstPullState } from "@/components/download/first-pull-state";
import { StateMessage } from "@/components/ui/state-message";
import { useSyncStatus } from "@/hooks/account/use-sync-status";
import { useOpenRecord } from "@/hooks/record/use-open-record";

export function EmptyState(): ReactNode {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  if (!useSyncStatus().hasCompletedFirstPull) {
    return <FirstPullState subject="history" />;
  }

  return (
    <StateMessage
      graphic={{ illustration: emptyHistoryIllustration }}
      title={t("history.empty.title")}
      message={t("history.empty.message")}
      action={{
        label: t("history.empty.action"),
        icon: "radiobox-marked",
        onPress: openRecord,
      }}
    />
  );
}
