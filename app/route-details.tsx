import { useIsFocused, useRouter } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { ElevationCard } from "@/components/routes/elevation-card";
import { RoadMixCard } from "@/components/routes/road-mix-card";
import { RouteWarnings } from "@/components/routes/route-warnings";
import { TurnList } from "@/components/routes/turn-list";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Tag } from "@/components/ui/tag";
import { useGoBack } from "@/hooks/use-go-back";
import { useUnits } from "@/hooks/use-profile";
import { useRideButton } from "@/hooks/use-ride-button";
import { useRouteSelection } from "@/hooks/use-route-selection";
import type { RouteOption } from "@/lib/api/types";
import { formatDuration } from "@/lib/format/durations";
import { formatDistance } from "@/lib/format/measurements";
import { getRouteTitle, joinDetails } from "@/lib/routes/route-text";

export default function RouteDetailsScreen(): ReactNode {
  const router = useRouter();
  const { selectedOption } = useRouteSelection();
  // Routes are not stored, so a link to this screen has none to show.
  const shouldClose = useIsFocused() && !selectedOption;

  useEffect(() => {
    if (shouldClose) router.dismissTo("/");
  }, [router, shouldClose]);

  return selectedOption && <RouteDetails option={selectedOption} />;
}

function RouteDetails({ option }: { option: RouteOption }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const units = useUnits();
  const rideButton = useRideButton(option);
  const isSuited = useRouteSelection().suitedOption === option;

  return (
    <Screen>
      <ScreenHeader
        title={getRouteTitle(option)}
        subtitle={joinDetails([
          formatDuration(option.duration_s),
          formatDistance(option.distance_m, units).text,
        ])}
        accessory={
          isSuited && (
            <Tag tone="solid" icon="check-bold" label={t("routes.suitsYou")} />
          )
        }
        onBack={goBack}
      />
      <TurnList
        maneuvers={option.maneuvers}
        header={
          <>
            <RoadMixCard option={option} />
            <ElevationCard option={option} />
            <RouteWarnings warnings={option.warnings} />
          </>
        }
        footer={null}
      />
      <ActionBar>
        <Button {...rideButton} />
      </ActionBar>
    </Screen>
  );
}
