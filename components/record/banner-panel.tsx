import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MapPanel } from "@/components/map/map-panel";
import { Icon, type IconName } from "@/components/ui/icon";
import { type ColorName, RADIUS, SPACING } from "@/constants/theme";
import { useIsCompact } from "@/hooks/use-is-compact";
import { useTheme } from "@/hooks/use-theme";

import { PanelButton, type PanelButtonProps } from "./panel-button";

const TILE_SIZE = 52;
const COMPACT_TILE_SIZE = 40;

const TILE_COLORS = {
  route: { background: "position", foreground: "onPosition" },
  warning: { background: "warning", foreground: "dashboard" },
  success: { background: "accent", foreground: "onAccent" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface BannerTileProps {
  icon: IconName;
  tone: keyof typeof TILE_COLORS;
}

export interface BannerPanelProps extends BannerTileProps {
  actions?: readonly PanelButtonProps[];
}

/** The layout of every guidance banner: a tile, text and optional buttons. */
export function BannerPanel({
  icon,
  tone,
  actions = [],
  children,
}: PropsWithChildren<BannerPanelProps>): ReactNode {
  return (
    <MapPanel style={styles.panel}>
      <View accessible style={styles.row}>
        <BannerTile icon={icon} tone={tone} />
        <View style={styles.text}>{children}</View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <View key={action.label} style={styles.action}>
              <PanelButton {...action} />
            </View>
          ))}
        </View>
      )}
    </MapPanel>
  );
}

function BannerTile({ icon, tone }: BannerTileProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TILE_COLORS[tone];
  const size = useIsCompact() ? COMPACT_TILE_SIZE : TILE_SIZE;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={size - SPACING.card} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.cardGap, padding: SPACING.md },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  action: { flexGrow: 1, maxWidth: "100%" },
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.tile,
  },
});
