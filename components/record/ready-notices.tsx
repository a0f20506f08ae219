import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { MapPanel } from "@/components/map/map-panel";
import { useRecorder } from "@/hooks/record/use-recorder";
import { useAppCore } from "@/hooks/use-app-core";
import {
  useLocationPermission,
  useWatchedLocation,
} from "@/hooks/use-location";
import { useSetting } from "@/hooks/use-setting";

import { DisclosureSheet } from "./location-disclosure";
import { MapNotice } from "./map-notice";
import { WarningMessage } from "./ride-warnings";

/** What the rider should know before Start. */
export function ReadyNotices(): ReactNode {
  const { recorder } = useAppCore();
  const hasStartError = useRecorder((state) => state.hasStartError);
  const isSignalLost = useWatchedLocation((state) => state.signal === "lost");
  const permission = useLocationPermission();

  return (
    <>
      {(hasStartError || isSignalLost) && (
        <MapPanel>
          <WarningMessage
            warning={hasStartError ? "start-failed" : "signal-lost"}
            onRetry={() => void recorder.startRide()}
          />
        </MapPanel>
      )}
      <MountLawNotice />
      {permission === "while-using" && <WhileUsingNotice />}
    </>
  );
}

function MountLawNotice(): ReactNode {
  const { t } = useTranslation();
  const [hasSeenMountLaw, setHasSeenMountLaw] = useSetting("hasSeenMountLaw");
  if (hasSeenMountLaw) return null;

  return (
    <MapNotice
      icon="cellphone-marker"
      color="accent"
      title={t("record.mountLaw.title")}
      message={t("record.mountLaw.message")}
      action={{
        label: t("record.acknowledge"),
        onPress: () => setHasSeenMountLaw(true),
      }}
    />
  );
}

function WhileUsingNotice(): ReactNode {
  const { t } = useTranslation();
  const { location } = useAppCore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <MapNotice
        icon="alert"
        color="warning"
        title={t("record.whileUsing.title")}
        message={t("record.whileUsing.message")}
        action={{
          label: t("record.whileUsing.action"),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && (
        <DisclosureSheet
          onAccept={() => void location.requestBackgroundPermission()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
