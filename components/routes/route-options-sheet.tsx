import { useRouter } from "expo-router";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, type ScrollView, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useRideButton } from "@/hooks/routes/use-ride-button";
import { useRouteSelection } from "@/hooks/routes/use-route-selection";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useAppCore } from "@/hooks/use-app-core";
import { useIsCompact } from "@/hooks/use-is-compact";
import type { RouteOption } from "@/lib/api/types";

import { MapSheet } from "./map-sheet";
import { RouteCard } from "./route-card";

interface RouteOptionsSheetProps {
  selectedOption: RouteOption;
}

export function RouteOptionsSheet({
  selectedOption,
}: RouteOptionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { planner } = useAppCore();
  const { options, suitedOption } = useRouteSelection();
  const rideButton = useRideButton(selectedOption);
  const gap = useIsCompact() ? SPACING.xs : SPACING.sm;
  const scrollRef = useRef<ScrollView>(null);
  useAnnouncement(t("routes.found", { count: options.length }));

  function scrollToCard({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <MapSheet
      ref={scrollRef}
      primary={rideButton}
      secondary={{
        label: t("routes.showDetails"),
        onPress: () => router.navigate("/route-details"),
      }}
    >
      <View
        role="radiogroup"
        aria-label={t("common.tabs.routes")}
        style={{ gap }}
      >
        {options.map((option) => (
          <RouteCard
            key={option.id}
            option={option}
            isSelected={option === selectedOption}
            isSuited={option === suitedOption}
            onPress={() => planner.chooseOption(option.id)}
            onLayout={option === selectedOption ? scrollToCard : undefined}
          />
        ))}
      </View>
    </MapSheet>
  );
}
