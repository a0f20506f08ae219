import { type ReactNode, useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { StatusBarScrim } from "@/components/map/status-bar-scrim";
import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import { useMapFollowing } from "@/hooks/record/use-map-following";
import { useIsRiding } from "@/hooks/record/use-ride-status";

import { MapControls } from "./map-controls";
import { RideMap } from "./ride-map";

interface MapAreaProps {
  /** The panel beside the map's buttons. */
  banner: ReactNode;
  /** During a ride these precede the banner, so that large text cannot push a warning out of view. */
  notices: ReactNode;
  isLocked: boolean;
}

/** The map and everything that floats on it. During a ride it extends below the status bar. */
export function MapArea({
  banner,
  notices,
  isLocked,
}: MapAreaProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isRiding = useIsRiding();
  const { isFollowing, handlePan, recenterMap } = useMapFollowing();
  const [panelsHeight, setPanelsHeight] = useState(0);
  const topInset = isRiding ? insets.top : 0;
  const padding = useMemo(
    () => ({ top: topInset + panelsHeight, bottom: RADIUS.dashboard }),
    [topInset, panelsHeight],
  );

  return (
    <View style={[styles.area, isLocked && styles.locked]}>
      <RideMap isFollowing={isFollowing} padding={padding} onPan={handlePan} />
      {isRiding && <StatusBarScrim />}
      <ScrollView
        alwaysBounceVertical={false}
        onLayout={(event) => setPanelsHeight(event.nativeEvent.layout.height)}
        style={[styles.scroll, { marginTop: topInset }]}
        contentContainerStyle={styles.panels}
      >
        {isRiding && notices}
        <View style={styles.bannerRow}>
          <View style={styles.banner}>{banner}</View>
          {!isLocked && (
            <View style={styles.controls}>
              <MapControls isFollowing={isFollowing} onRecenter={recenterMap} />
            </View>
          )}
        </View>
        {!isRiding && notices}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The map continues behind the dashboard's rounded corners.
  area: {
    flex: 1,
    marginBottom: -RADIUS.dashboard,
    paddingBottom: RADIUS.dashboard,
  },
  locked: { pointerEvents: "box-only" },
  scroll: { flexGrow: 0 },
  panels: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.cardGap,
    paddingBottom: SPACING.lg,
  },
  bannerRow: { flexDirection: "row", gap: SPACING.md },
  banner: { flex: 1 },
  controls: { width: SIZE.touchTarget, gap: SPACING.sm },
});
