import { Stack } from "expo-router";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { RideImpact } from "@/components/rides/ride-impact";
import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import {
  type RideTrackState,
  useRideTrack,
} from "@/hooks/history/use-ride-track";
import { createStylesHook } from "@/hooks/use-theme";
import type { RideSummary } from "@/lib/rides/ride-types";

import { BestsCard } from "./bests-card";
import { DetailHeader } from "./detail-header";
import { FiguresCard } from "./figures-card";
import { FullScreenMap } from "./full-screen-map";
import { MapPreview } from "./map-preview";
import { MissingTrackNotice } from "./missing-track-notice";
import { RideHeading } from "./ride-heading";
import { TrackSections } from "./track-sections";

const MAP_SHARE_OF_WINDOW_HEIGHT = 0.38;

interface RideDetailProps {
  ride: RideSummary;
  onDelete: () => void;
}

export function RideDetail({ ride, onDelete }: RideDetailProps): ReactNode {
  const trackState = useRideTrack(ride.id);
  const [isMapExpanded, setIsMapExpanded] = useState(false);

  return (
    <>
      {/* A rightward drag of the map must not become the iOS back swipe. */}
      <Stack.Screen options={{ gestureEnabled: !isMapExpanded }} />
      {isMapExpanded && trackState.savedRide ? (
        <FullScreenMap
          track={trackState.savedRide}
          onClose={() => setIsMapExpanded(false)}
        />
      ) : (
        <DetailPage
          ride={ride}
          trackState={trackState}
          onDelete={onDelete}
          onExpandMap={() => setIsMapExpanded(true)}
        />
      )}
    </>
  );
}

interface DetailPageProps extends RideDetailProps {
  trackState: RideTrackState;
  onExpandMap: () => void;
}

function DetailPage({
  ride,
  trackState,
  onDelete,
  onExpandMap,
}: DetailPageProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const mapHeight = useSafeAreaFrame().height * MAP_SHARE_OF_WINDOW_HEIGHT;
  const mapScrollLimit = mapHeight - insets.top - SIZE.header;
  const [isOverMap, setIsOverMap] = useState(true);
  const { savedRide, isMissing } = trackState;
  const expandMap = savedRide ? onExpandMap : undefined;

  return (
    <>
      <DetailHeader
        title={ride.title}
        isOverMap={isOverMap}
        onExpandMap={expandMap}
        onDelete={onDelete}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsOverMap(nativeEvent.contentOffset.y < mapScrollLimit)
        }
      >
        <MapPreview {...trackState} height={mapHeight} onPress={expandMap} />
        <View style={[styles.body, { marginBottom: insets.bottom }]}>
          <RideHeading ride={ride} />
          {isMissing && <MissingTrackNotice />}
          <FiguresCard ride={ride} />
          <RideImpact ride={ride} />
          <BestsCard rideId={ride.id} />
          {savedRide && (
            <TrackSections savedRide={savedRide} title={ride.title} />
          )}
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  body: {
    gap: SPACING.cardGap,
    padding: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.page,
  },
}));
