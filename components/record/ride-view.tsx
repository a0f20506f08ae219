import { type ReactNode, useState } from "react";

import { Divider } from "@/components/ui/divider";
import { useAttachedRoute } from "@/hooks/record/use-attached-route";
import { useRecorder } from "@/hooks/record/use-recorder";
import { useIsRiding } from "@/hooks/record/use-ride-status";
import { useTouchLock } from "@/hooks/record/use-touch-lock";
import { useAppCore } from "@/hooks/use-app-core";
import { useIsCompact } from "@/hooks/use-is-compact";

import { Dashboard } from "./dashboard";
import { FinishSheet } from "./finish-sheet";
import { GpsIndicator } from "./gps-indicator";
import { GuidanceBanner } from "./guidance-banner";
import { LiveMetrics } from "./live-metrics";
import { MapArea } from "./map-area";
import { ReadyNotices } from "./ready-notices";
import { RideControls } from "./ride-controls";
import { StorageFullNotice } from "./ride-warnings";
import { RouteRow } from "./route-row";
import { SpeedRow } from "./speed-row";
import { StartButton } from "./start-button";
import { UnlockButton } from "./unlock-button";

/** The map and dashboard, before and during a ride. The map stays mounted through Start, so it does not reload. */
export function RideView(): ReactNode {
  const route = useAttachedRoute();
  const isRiding = useIsRiding();
  const hasStorageError = useRecorder((state) => state.hasStorageError);
  const { isLocked, toggleLock } = useTouchLock();
  const [isFinishSheetOpen, setIsFinishSheetOpen] = useState(false);
  const openFinishSheet = (): void => setIsFinishSheetOpen(true);

  const banner =
    isRiding && route ? (
      <GuidanceBanner
        destinationName={route.destinationName}
        isLocked={isLocked}
        onFinish={openFinishSheet}
      />
    ) : (
      <GpsIndicator />
    );
  const rideNotice = hasStorageError && (
    <StorageFullNotice isLocked={isLocked} />
  );

  return (
    <>
      <MapArea
        banner={banner}
        notices={isRiding ? rideNotice : <ReadyNotices />}
        isLocked={isLocked}
      />
      {isRiding ? (
        <RidingDashboard
          isLocked={isLocked}
          onToggleLock={toggleLock}
          onFinish={openFinishSheet}
        />
      ) : (
        <ReadyDashboard />
      )}
      {isFinishSheetOpen && (
        <FinishSheet onClose={() => setIsFinishSheetOpen(false)} />
      )}
    </>
  );
}

interface RidingDashboardProps {
  isLocked: boolean;
  onToggleLock: () => void;
  onFinish: () => void;
}

function RidingDashboard({
  isLocked,
  onToggleLock,
  onFinish,
}: RidingDashboardProps): ReactNode {
  const controls = isLocked ? (
    <UnlockButton onUnlock={onToggleLock} />
  ) : (
    <RideControls onLock={onToggleLock} onFinish={onFinish} />
  );

  return (
    <Dashboard controls={controls}>
      <SpeedRow isLocked={isLocked} />
      <Divider />
      <LiveMetrics />
    </Dashboard>
  );
}

function ReadyDashboard(): ReactNode {
  const { routeAttachment } = useAppCore();
  const route = useAttachedRoute();
  // The figures are all zero, so a short screen gives their space to the map.
  const hasMetrics = !useIsCompact();

  return (
    <Dashboard controls={<StartButton />}>
      {route && (
        <RouteRow
          route={route}
          onRemove={() => void routeAttachment.detachRoute()}
        />
      )}
      {route && hasMetrics && <Divider />}
      {hasMetrics && <LiveMetrics />}
    </Dashboard>
  );
}
