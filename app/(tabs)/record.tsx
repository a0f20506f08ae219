import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  PermissionBlockedView,
  PermissionRequestView,
} from "@/components/record/permission-views";
import { RideView } from "@/components/record/ride-view";
import { TabHeader } from "@/components/shell/tab-header";
import { Screen } from "@/components/ui/screen";
import { useKeepScreenAwake } from "@/hooks/use-keep-screen-awake";
import { useWatchedLocation } from "@/hooks/use-location";
import { useRecordGate } from "@/hooks/use-record-gate";
import { useIsRiding } from "@/hooks/use-ride-status";

export default function RecordScreen(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useRecordGate();
  const isRiding = useIsRiding();
  useKeepScreenAwake(isRiding);
  if (!isSignedIn) return null;

  return (
    <Screen>
      {!isRiding && <TabHeader title={t("common.tabs.record")} />}
      <RecordContent isRiding={isRiding} />
    </Screen>
  );
}

/** A ride keeps its dashboard if it loses permission, so that it can still be finished. */
function RecordContent({ isRiding }: { isRiding: boolean }): ReactNode {
  const permission = useWatchedLocation((state) => state.permission);
  if (isRiding || permission === "always" || permission === "while-using")
    return <RideView />;
  if (permission === "not-asked") return <PermissionRequestView />;
  return <PermissionBlockedView permission={permission} />;
}
