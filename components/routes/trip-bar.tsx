import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MapButton } from "@/components/map/map-button";
import { MapPanel } from "@/components/map/map-panel";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { SPACING } from "@/constants/theme";
import { usePlanner } from "@/hooks/routes/use-planner";
import { useAppCore } from "@/hooks/use-app-core";
import { getEndpointText } from "@/lib/routes/trip";

/** The searched trip on one line. A tap reopens the form. */
export function TripBar(): ReactNode {
  const { t } = useTranslation();
  const { planner } = useAppCore();
  const insets = useSafeAreaInsets();
  const trip = usePlanner((state) => state.trip);
  const start = getEndpointText(trip.start);
  const destination = getEndpointText(trip.destination);

  return (
    <View style={[styles.bar, { marginTop: insets.top + SPACING.xs }]}>
      <MapButton
        icon="arrow-left"
        label={t("common.back")}
        onPress={() => planner.goBack()}
      />
      <MapPanel
        aria-label={t("routes.editTrip", { start, destination })}
        onPress={() => planner.editEndpoint("destination")}
        style={styles.panel}
      >
        <AppText
          variant="barTitle"
          color="muted"
          numberOfLines={1}
          style={styles.start}
        >
          {start}
        </AppText>
        <Icon name="arrow-right" size={16} color="accent" />
        <AppText
          variant="barTitle"
          weight="bold"
          numberOfLines={1}
          style={styles.destination}
        >
          {destination}
        </AppText>
        <Icon name="pencil" size={18} color="muted" />
      </MapPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
  },
  panel: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  start: { flexShrink: 1 },
  destination: { flexShrink: 0, maxWidth: "60%", marginRight: "auto" },
});
