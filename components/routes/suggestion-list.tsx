import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/account/use-profile";
import { usePlaceSuggestions } from "@/hooks/routes/use-place-suggestions";
import { useAppCore } from "@/hooks/use-app-core";
import { useTheme } from "@/hooks/use-theme";
import { formatShortDistance } from "@/lib/format/measurements";
import { calculateDistanceMeters } from "@/lib/geo/coordinates";
import { describePlaceKind } from "@/lib/routes/route-text";

import { FailureRow } from "./failure-message";
import { PLACE_ICONS } from "./place-icons";
import { PlaceRow } from "./place-row";

interface SuggestionListProps {
  query: string;
}

export function SuggestionList({ query }: SuggestionListProps): ReactNode {
  const { t } = useTranslation();
  const { planner } = useAppCore();
  const units = useUnits();
  const { suggestions, retrySearch } = usePlaceSuggestions(query);

  if (suggestions.status === "loading") return <SearchingRow />;
  if (suggestions.status === "failed")
    return <FailureRow failure={suggestions.failure} onRetry={retrySearch} />;

  const { places, near } = suggestions;
  return (
    <View role="group" aria-label={t("routes.suggestions")} style={styles.list}>
      {places.map((place) => (
        <PlaceRow
          key={place.id}
          icon={PLACE_ICONS[place.kind]}
          title={place.name}
          query={query}
          subtitle={describePlaceKind(place)}
          distance={
            near
              ? formatShortDistance(calculateDistanceMeters(near, place), units)
                  .text
              : undefined
          }
          onPress={() => planner.choosePlace(place)}
        />
      ))}
    </View>
  );
}

function SearchingRow(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-busy style={styles.searching}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText color="muted">{t("routes.searchingPlaces")}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Hides the last row's divider below the panel's edge.
  list: { marginBottom: -1 },
  searching: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
});
