import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { TrackMap } from "@/components/map/track-map";
import { RideFigures } from "@/components/rides/ride-figures";
import { Card } from "@/components/ui/card";
import { SPACING } from "@/constants/theme";
import type { RideDraft } from "@/lib/recording/ride-draft";
import { splitTrackSegments } from "@/lib/rides/track-segments";

const MIN_MAP_HEIGHT = 170;

interface TrackCardProps {
  draft: RideDraft;
}

/** The ride's figures below its map, which takes the screen's spare height. */
export function TrackCard({ draft }: TrackCardProps): ReactNode {
  // Each edit of the title makes a new draft with the same track.
  const { track, segment_start_indices } = draft;
  const segments = useMemo(
    () => splitTrackSegments({ track, segment_start_indices }),
    [track, segment_start_indices],
  );
  const hasTrack = track.coordinates.length > 1;

  return (
    <Card style={[styles.card, hasTrack && styles.cardWithMap]}>
      {hasTrack && (
        <View style={styles.map}>
          <TrackMap segments={segments} />
        </View>
      )}
      <View style={styles.figures}>
        <RideFigures ride={draft} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  cardWithMap: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT },
  figures: { paddingVertical: SPACING.md },
});
