import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { ButtonRow } from "@/components/ui/button-row";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { Sheet } from "@/components/ui/sheet";
import { SPACING } from "@/constants/theme";
import { useAttachedRoute } from "@/hooks/record/use-attached-route";
import { useOpenRecord } from "@/hooks/record/use-open-record";
import { useRecorder } from "@/hooks/record/use-recorder";
import { useAppCore } from "@/hooks/use-app-core";

import { LiveMetrics } from "./live-metrics";
import { RouteRow } from "./route-row";

/** Offers to resume or finish a ride that the last process left. Closing it changes nothing: Record has both buttons too. */
export function RecoveryPrompt(): ReactNode {
  const { t } = useTranslation();
  const { recorder } = useAppCore();
  const openRecord = useOpenRecord();
  const route = useAttachedRoute();
  const isFocused = useIsFocused();
  const isRecovered = useRecorder((state) => state.isRecovered);
  const [isDismissed, setIsDismissed] = useState(false);
  if (!isRecovered || !isFocused || isDismissed) return null;

  return (
    <Sheet
      title={t("record.recovery.title")}
      onClose={() => setIsDismissed(true)}
    >
      <AppText color="muted">{t("record.recovery.message")}</AppText>
      <Card style={styles.card}>
        {route && <RouteRow route={route} />}
        {route && <Divider />}
        <LiveMetrics />
      </Card>
      <ButtonRow
        primary={{
          label: t("record.resume"),
          icon: "play",
          onPress: () => {
            void recorder.resumeRide();
            openRecord();
          },
        }}
        secondary={{
          label: t("record.finish"),
          onPress: () => void recorder.finishRide(),
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
