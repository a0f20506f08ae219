import { useScrollToTop } from "expo-router";
import { type ReactNode, useMemo, useRef } from "react";
import { SectionList, StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";
import { useHistoryRefresh } from "@/hooks/history/use-history-refresh";
import { useRides } from "@/hooks/history/use-rides";
import { useTodayMs } from "@/hooks/use-today";
import type { Rider } from "@/lib/auth/rider";
import { groupRidesByMonth, type RideMonth } from "@/lib/history/months";
import { findPersonalBests } from "@/lib/history/personal-bests";
import type { RideSummary } from "@/lib/rides/ride-types";

import { EmptyState } from "./empty-state";
import { HistoryOverview } from "./history-overview";
import { MonthHeader } from "./month-header";
import { RideCard } from "./ride-card";

interface MonthSection {
  key: string;
  month: RideMonth;
  data: RideSummary[];
}

interface RideListProps {
  rider: Rider;
  onEditGoal: () => void;
}

function createSection(month: RideMonth): MonthSection {
  return { key: String(month.startMs), month, data: month.rides };
}

export function RideList({ rider, onEditGoal }: RideListProps): ReactNode {
  const rides = useRides();
  const todayMs = useTodayMs();
  const { refreshControl, hasFailed, startRefresh } = useHistoryRefresh(rider);
  const sections = useMemo(
    () => groupRidesByMonth(rides).map(createSection),
    [rides],
  );
  const bests = useMemo(() => findPersonalBests(rides), [rides]);
  const listRef = useRef<SectionList<RideSummary, MonthSection>>(null);
  useScrollToTop(listRef);

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      renderSectionHeader={({ section }) => (
        <MonthHeader month={section.month} />
      )}
      renderItem={({ item: ride }) => (
        <RideCard
          ride={ride}
          recordField={bests.find((best) => best.rideId === ride.id)?.field}
          todayMs={todayMs}
        />
      )}
      ListHeaderComponent={
        <HistoryOverview
          rider={rider}
          todayMs={todayMs}
          hasRefreshFailed={hasFailed}
          onRetryRefresh={startRefresh}
          onEditGoal={onEditGoal}
        />
      }
      ListEmptyComponent={EmptyState}
      refreshControl={refreshControl}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
