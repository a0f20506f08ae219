import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MANEUVER_ICONS } from "@/components/routes/maneuver-icons";
import { AppText } from "@/components/ui/app-text";
import { SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/account/use-profile";
import { useIsCompact } from "@/hooks/use-is-compact";
import { formatShortDistance } from "@/lib/format/measurements";
import { describeManeuver } from "@/lib/guidance/maneuver-text";
import type { RouteProgress } from "@/lib/guidance/route-tracker";

import { BannerPanel } from "./banner-panel";

interface TurnBannerProps {
  progress: RouteProgress;
  destinationName?: string;
}

export function TurnBanner({
  progress: { nextManeuver, metersToManeuver },
  destinationName,
}: TurnBannerProps): ReactNode {
  const isCompact = useIsCompact();
  const distance = formatShortDistance(metersToManeuver, useUnits());
  const { action, target } = describeManeuver(nextManeuver, destinationName);

  return (
    <BannerPanel icon={MANEUVER_ICONS[nextManeuver.kind]} tone="route">
      <View style={styles.headline}>
        <AppText variant={isCompact ? "mapHeading" : "figureLarge"}>
          {distance.text}
        </AppText>
        <AppText
          variant={isCompact ? "barTitle" : "mapTitle"}
          weight="semibold"
          style={styles.action}
        >
          {action}
        </AppText>
      </View>
      <AppText
        variant={isCompact ? "mapDetail" : "barTitle"}
        weight="medium"
        color="muted"
        numberOfLines={3}
      >
        {target}
      </AppText>
    </BannerPanel>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  action: { flexShrink: 1 },
});
