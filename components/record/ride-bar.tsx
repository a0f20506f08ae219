import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { OverlayTheme } from "@/components/ui/app-theme";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/account/use-profile";
import { useLiveRecorder } from "@/hooks/record/use-live-ride";
import { useOpenRecord } from "@/hooks/record/use-open-record";
import { useRecorder } from "@/hooks/record/use-recorder";
import {
  useLocationWarning,
  useRidePhase,
} from "@/hooks/record/use-ride-status";
import { createStylesHook } from "@/hooks/use-theme";
import { formatTimer } from "@/lib/format/durations";
import { formatDistance } from "@/lib/format/measurements";
import { joinDetails } from "@/lib/routes/route-text";

/** Shows a ride in progress on the other tabs, and leads back to it. */
export function RideBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openRecord = useOpenRecord();
  const units = useUnits();
  const phase = useRidePhase();
  const hasStorageError = useRecorder((state) => state.hasStorageError);
  const warning =
    useLocationWarning() ?? (hasStorageError ? "storage-full" : null);
  const elapsedSeconds = useLiveRecorder((state) => state.elapsedSeconds);
  const distanceMeters = useLiveRecorder((state) => state.distanceMeters);
  const status = warning
    ? t(`record.warning.${warning}.title`)
    : t(`record.phase.${phase}`);
  const phaseIcon = phase === "recording" ? "record-circle" : "pause-circle";
  const color = phase === "recording" && !warning ? "accent" : "warning";

  return (
    <OverlayTheme>
      <Touchable
        aria-label={t("record.rideBar", { status })}
        onPress={openRecord}
        style={styles.bar}
      >
        <Icon name={warning ? "alert" : phaseIcon} size={20} color={color} />
        <View style={styles.text}>
          <AppText
            variant="barTitle"
            weight="bold"
            color={color}
            style={styles.status}
          >
            {status}
          </AppText>
          <AppText variant="barTitle" style={styles.figures}>
            {joinDetails([
              formatTimer(elapsedSeconds),
              formatDistance(distanceMeters, units).text,
            ])}
          </AppText>
        </View>
        <Icon name="chevron-right" color="muted" />
      </Touchable>
    </OverlayTheme>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.dashboard,
  },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  status: { flexShrink: 1 },
  figures: { fontVariant: ["tabular-nums"] },
}));
