import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { SIZE, SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/account/use-profile";
import { formatDuration } from "@/lib/format/durations";
import { formatDistance } from "@/lib/format/measurements";
import type { AttachedRoute } from "@/lib/guidance/route-attachment";
import { joinDetails } from "@/lib/routes/route-text";

interface RouteRowProps {
  route: AttachedRoute;
  onRemove?: () => void;
}

export function RouteRow({
  route: { option, destinationName },
  onRemove,
}: RouteRowProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const destination =
    destinationName ?? t("guidance.unnamedDestination.phrase");

  return (
    <View style={styles.row}>
      <IconTile icon="flag-checkered" size={SIZE.touchTarget} />
      <View accessible style={styles.text}>
        <AppText variant="mapTitle" numberOfLines={2}>
          {t("record.route.destination", { destination })}
        </AppText>
        <AppText variant="mapDetail" weight="semibold" color="muted">
          {joinDetails([
            t(`routes.label.${option.label}`),
            formatDistance(option.distance_m, units).text,
            formatDuration(option.duration_s),
          ])}
        </AppText>
      </View>
      {onRemove && (
        <IconButton
          icon="close"
          variant="plain"
          color="muted"
          label={t("record.route.remove")}
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
  removeButton: { marginHorizontal: -SPACING.sm },
});
