import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BadgeBrowser } from "@/components/awards/badge-browser";
import { FirstPullState } from "@/components/download/first-pull-state";
import { TabHeader } from "@/components/shell/tab-header";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { useRider } from "@/hooks/account/use-rider";
import { useSyncStatus } from "@/hooks/account/use-sync-status";

export default function AwardsScreen(): ReactNode {
  const { t } = useTranslation();
  const isGuest = useRider() === null;
  const { hasCompletedFirstPull } = useSyncStatus();

  return (
    <Screen>
      <TabHeader title={t("common.tabs.awards")} />
      {/* Before the first pull, earned badges would appear locked. */}
      {isGuest || hasCompletedFirstPull ? (
        <BadgeBrowser />
      ) : (
        <ScrollBody>
          <FirstPullState subject="awards" />
        </ScrollBody>
      )}
    </Screen>
  );
}
