import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PermissionView } from "@/components/record/permission-views";
import { RideView } from "@/components/record/ride-view";
import { TabHeader } from "@/components/shell/tab-header";
import { Screen } from "@/components/ui/screen";
import { useKeepScreenAwake } from "@/hooks/record/use-keep-screen-awake";
import { useRecordGate } from "@/hooks/record/use-record-gate";
import { useIsRiding } from "@/hooks/record/use-ride-status";
import { useWatchedLocation } from "@/hooks/use-location";

export default function RecordScreen(): ReactNode {
  const isSignedIn = useRecordGate();
  return isSignedIn && <RecordContent />;
}

function RecordContent(): ReactNode {
  const { t } = useTranslation();
  const isRiding = useIsRiding();
  const permission = useWatchedLocation((state) => state.permission);
  // A ride keeps its dashboard if it loses permission, so that it can still be finished.
  const hasMap =
    isRiding || permission === "always" || permission === "while-using";
  useKeepScreenAwake(isRiding);

  return (
    <Screen>
      {!isRiding && (
        <TabHeader title={t("common.tabs.record")} hasDivider={hasMap} />
      )}
      {hasMap ? <RideView /> : <PermissionView permission={permission} />}
    </Screen>
  );
}
