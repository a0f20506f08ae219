import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { RADIUS, SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/account/use-profile";
import { createStylesHook } from "@/hooks/use-theme";
import type { RouteWarning, WarningKind } from "@/lib/api/types";
import { describeWarning } from "@/lib/routes/route-text";

const WARNING_ICONS: Record<WarningKind, IconName> = {
  busy_road: "alert",
  motorway: "highway",
  steps: "stairs",
  walk: "walk",
  unsealed: "grain",
  steep_climb: "slope-uphill",
  uncontrolled_crossing: "car-side",
};

interface RouteWarningsProps {
  warnings: readonly RouteWarning[];
}

export function RouteWarnings({ warnings }: RouteWarningsProps): ReactNode {
  const styles = useStyles();
  const units = useUnits();

  if (warnings.length === 0) return null;
  return (
    <View style={styles.panel}>
      {warnings.map((warning) => (
        <View key={warning.kind} accessible style={styles.row}>
          <Icon name={WARNING_ICONS[warning.kind]} color="warning" />
          <View style={styles.texts}>
            <AppText weight="bold" color="warning">
              {describeWarning(warning, units)}
            </AppText>
            {warning.street_names.length > 0 && (
              <AppText variant="secondary">
                {warning.street_names.join(", ")}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    gap: SPACING.cardGap,
    padding: SPACING.card,
    borderRadius: RADIUS.card,
    backgroundColor: colors.warningTint,
  },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1 },
}));
