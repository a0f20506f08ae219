import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AwardsHeader } from "@/components/awards/awards-header";
import { AwardsPlaceholder } from "@/components/awards/awards-placeholder";
import { BadgeGrid } from "@/components/awards/badge-grid";
import { BadgeSheet } from "@/components/awards/badge-sheet";
import { TabHeader } from "@/components/shell/tab-header";
import { Screen } from "@/components/ui/screen";
import { useAwardsStatus, useRefreshAwards } from "@/hooks/use-awards-status";
import { useBadgeCollection } from "@/hooks/use-badges";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";

export default function AwardsScreen(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const status = useAwardsStatus();
  const collection = useBadgeCollection();
  const { isRefreshing, startRefresh, refreshControl } =
    usePullToRefresh(useRefreshAwards());
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedEntry = collection.entries.find(
    ({ badge }) => badge.id === selectedId,
  );

  return (
    <Screen>
      <TabHeader title={t("common.tabs.awards")} />
      {status === "ready" && collection.entries.length > 0 ? (
        <BadgeGrid
          collection={collection}
          header={
            <AwardsHeader
              collection={collection}
              onSelect={setSelectedId}
              onRetry={startRefresh}
            />
          }
          refreshControl={refreshControl}
          onSelect={setSelectedId}
        />
      ) : (
        <AwardsPlaceholder
          status={status}
          isRetrying={isRefreshing}
          onRetry={startRefresh}
        />
      )}
      {selectedEntry && isFocused && (
        <BadgeSheet
          entry={selectedEntry}
          collection={collection}
          onSelect={setSelectedId}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}
