import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Figure } from "@/components/ui/figure";
import { Icon } from "@/components/ui/icon";
import { SPACING } from "@/constants/theme";
import { TYPE_STYLES } from "@/constants/typography";
import { useUnits } from "@/hooks/account/use-profile";
import { useLiveGuidance, useLiveRecorder } from "@/hooks/record/use-live-ride";
import {
  useLocationWarning,
  useRidePhase,
} from "@/hooks/record/use-ride-status";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useAppCore } from "@/hooks/use-app-core";
import { formatDuration } from "@/lib/format/durations";
import { formatShortDistance, formatSpeed } from "@/lib/format/measurements";
import type { RidePhase } from "@/lib/recording/ride-status";

import { WarningMessage } from "./ride-warnings";

const UNKNOWN_SPEED_TEXT = "--";
// Every state is as high as the speed, so that the map does not resize at a red light or in a tunnel.
const SPEED_HEIGHT =
  TYPE_STYLES.label.lineHeight + TYPE_STYLES.speed.lineHeight;

/** The current speed and the rest of the route, or the reason why there is no speed. */
export function SpeedRow({ isLocked }: { isLocked: boolean }): ReactNode {
  const { recorder } = useAppCore();
  const phase = useRidePhase();
  const warning = useLocationWarning();

  if (warning)
    return (
      <View style={styles.warning}>
        <WarningMessage
          warning={warning}
          onRetry={() => void recorder.resumeRide()}
          isLocked={isLocked}
        />
      </View>
    );
  return (
    <View style={styles.row}>
      {phase === "recording" ? <CurrentSpeed /> : <PauseStatus phase={phase} />}
      <RemainingRoute />
    </View>
  );
}

function CurrentSpeed(): ReactNode {
  const { t } = useTranslation();
  const speedKmh = useLiveRecorder((state) => state.speedKmh);
  const { value, unit, text } = formatSpeed(speedKmh ?? 0, useUnits());
  const isKnown = speedKmh !== null;

  return (
    <View
      accessible
      aria-label={
        isKnown ? `${t("record.speed")} ${text}` : t("record.unknownSpeed")
      }
    >
      <AppText variant="label" color="muted">
        {t("record.speed")}
      </AppText>
      <Figure
        variant="speed"
        value={isKnown ? value : UNKNOWN_SPEED_TEXT}
        unit={unit}
      />
    </View>
  );
}

interface PauseStatusProps {
  phase: Exclude<RidePhase, "recording">;
}

function PauseStatus({ phase }: PauseStatusProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`record.phase.${phase}`);
  useAnnouncement(title);

  return (
    <View accessible style={styles.pauseStatus}>
      <Icon name="pause-circle" size={20} color="warning" />
      <AppText variant="pageTitle" weight="extrabold" color="warning">
        {title}
      </AppText>
      <AppText variant="mapDetail" weight="semibold" color="muted">
        {t(`record.phaseHint.${phase}`)}
      </AppText>
    </View>
  );
}

function RemainingRoute(): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const progress = useLiveGuidance((state) => state.progress);
  if (!progress || progress.status === "arrived") return null;

  return (
    <View accessible style={styles.remaining}>
      <AppText variant="mapTitle" color="accent" align="right">
        {t("record.route.remainingDistance", {
          distance: formatShortDistance(progress.remainingMeters, units).text,
        })}
      </AppText>
      <AppText
        variant="mapDetail"
        weight="semibold"
        color="muted"
        align="right"
      >
        {t("record.route.remainingTime", {
          duration: formatDuration(progress.remainingSeconds),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    columnGap: SPACING.sm,
    // The speed's line has empty space below its digits.
    marginBottom: -SPACING.sm,
  },
  warning: { justifyContent: "center", minHeight: SPEED_HEIGHT - SPACING.sm },
  pauseStatus: {
    justifyContent: "flex-end",
    maxWidth: "100%",
    minHeight: SPEED_HEIGHT,
    paddingBottom: SPACING.sm,
  },
  remaining: { flexGrow: 1, flexBasis: "30%", paddingBottom: SPACING.sm },
});
