import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useSyncStatus } from "@/hooks/account/use-sync-status";
import { useRides } from "@/hooks/history/use-rides";
import type { Rider } from "@/lib/auth/rider";
import { calculateRideTotals } from "@/lib/history/ride-totals";
import { summarizeWeek } from "@/lib/history/weeks";

import { PullNotice, RefusedRidesNotice } from "./sync-notices";
import { TotalsCard } from "./totals-card";
import { WeekCard } from "./week-card";

interface HistoryOverviewProps {
  rider: Rider;
  todayMs: number;
  hasRefreshFailed: boolean;
  onRetryRefresh: () => void;
  onEditGoal: () => void;
}

export function HistoryOverview({
  rider,
  todayMs,
  hasRefreshFailed,
  onRetryRefresh,
  onEditGoal,
}: HistoryOverviewProps): ReactNode {
  const rides = useRides();
  const { hasCompletedFirstPull } = useSyncStatus();
  const totals = useMemo(() => calculateRideTotals(rides), [rides]);
  const week = useMemo(() => summarizeWeek(rides, todayMs), [rides, todayMs]);
  const hasRides = rides.length > 0;
  // The list's empty state explains an unfinished first pull.
  if (!hasRides && !hasCompletedFirstPull) return null;

  return (
    <View style={styles.overview}>
      <PullNotice
        hasRefreshFailed={hasRefreshFailed}
        onRetry={onRetryRefresh}
      />
      <RefusedRidesNotice rider={rider} />
      {hasRides && <TotalsCard totals={totals} />}
      {hasRides && <WeekCard week={week} onEditGoal={onEditGoal} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.cardGap, marginBottom: SPACING.cardGap },
});
