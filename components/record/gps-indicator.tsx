import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MapPanel } from "@/components/map/map-panel";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { type ColorName, SIZE, SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/account/use-profile";
import { useRecorder } from "@/hooks/record/use-recorder";
import { useIsRiding } from "@/hooks/record/use-ride-status";
import { useWatchedLocation } from "@/hooks/use-location";
import { formatShortDistance } from "@/lib/format/measurements";
import type { GpsSignal } from "@/lib/location/location-fix";

const SIGNAL_ICONS: Record<GpsSignal, { name: IconName; color: ColorName }> = {
  searching: { name: "signal-cellular-outline", color: "muted" },
  good: { name: "signal-cellular-3", color: "success" },
  weak: { name: "signal-cellular-1", color: "warning" },
  lost: { name: "signal-off", color: "error" },
};

export function GpsIndicator(): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const isRiding = useIsRiding();
  const rideSignal = useRecorder((state) => state.signal);
  const watchedSignal = useWatchedLocation((state) => state.signal);
  const accuracyMeters = useWatchedLocation(
    (state) => state.position?.accuracyMeters ?? 0,
  );
  const signal = isRiding ? rideSignal : watchedSignal;
  const hasFix = signal === "good" || signal === "weak";

  return (
    <MapPanel accessible style={styles.pill}>
      <Icon {...SIGNAL_ICONS[signal]} />
      <AppText variant="mapTitle">{t(`record.gps.${signal}`)}</AppText>
      {!isRiding && hasFix && accuracyMeters > 0 && (
        <AppText variant="mapDetail" weight="semibold" color="muted">
          {t("record.gps.accuracy", {
            distance: formatShortDistance(accuracyMeters, units).text,
          })}
        </AppText>
      )}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    alignSelf: "flex-start",
    columnGap: SPACING.sm,
    maxWidth: "100%",
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACING.xs,
    borderRadius: SIZE.touchTarget / 2,
  },
});
