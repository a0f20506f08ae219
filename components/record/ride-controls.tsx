import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { IconButton } from "@/components/ui/icon-button";
import { SIZE, SPACING } from "@/constants/theme";
import { useRidePhase } from "@/hooks/record/use-ride-status";
import { useAppCore } from "@/hooks/use-app-core";
import { useServices } from "@/hooks/use-services";

interface RideControlsProps {
  onLock: () => void;
  onFinish: () => void;
}

export function RideControls({
  onLock,
  onFinish,
}: RideControlsProps): ReactNode {
  const { t } = useTranslation();
  const { recorder } = useAppCore();
  const { haptics } = useServices();
  const phase = useRidePhase();
  const canResume = phase === "paused" || phase === "unfinished";

  function togglePause(): void {
    haptics.playFeedback("tap");
    void (canResume ? recorder.resumeRide() : recorder.pauseRide());
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="lock"
        label={t("record.lock.lock")}
        onPress={onLock}
        style={styles.lockButton}
      />
      <Button
        label={t(canResume ? "record.resume" : "record.pause")}
        icon={canResume ? "play" : "pause"}
        variant={canResume ? "primary" : "tonal"}
        isPill
        onPress={togglePause}
        style={styles.button}
      />
      <Button
        label={t("record.finish")}
        icon="stop"
        variant="destructive"
        isPill
        onPress={onFinish}
        style={styles.button}
      />
      <DoubleTapGuard key={canResume ? "resume" : "pause"} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.cardGap },
  lockButton: { width: SIZE.button, height: SIZE.button },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
