import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MapPanel } from "@/components/map/map-panel";
import { IconButton, type IconButtonProps } from "@/components/ui/icon-button";
import { SPACING } from "@/constants/theme";
import { useAppCore } from "@/hooks/use-app-core";

interface FieldPanelProps extends PropsWithChildren {
  action?: IconButtonProps;
}

/** The panel at the top of the map that holds place fields between a back button and `action`. */
export function FieldPanel({ action, children }: FieldPanelProps): ReactNode {
  const { t } = useTranslation();
  const { planner } = useAppCore();
  const insets = useSafeAreaInsets();

  return (
    <MapPanel style={[styles.panel, { marginTop: insets.top + SPACING.xs }]}>
      <IconButton
        variant="plain"
        icon="arrow-left"
        label={t("common.back")}
        onPress={() => planner.goBack()}
      />
      <View style={styles.fields}>{children}</View>
      {action && (
        <IconButton variant="plain" style={styles.action} {...action} />
      )}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: "row",
    marginHorizontal: SPACING.lg,
    padding: SPACING.sm,
    paddingLeft: SPACING.xxs,
  },
  fields: { flex: 1, gap: SPACING.xs + SPACING.xxs },
  action: { alignSelf: "center", marginRight: SPACING.xxs - SPACING.sm },
});
