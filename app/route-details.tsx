import { useIsFocused, useRouter } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { RouteLessons } from "@/components/learn/route-lessons";
import { GpxExportButton } from "@/components/rides/gpx-export-button";
import { ElevationCard } from "@/components/routes/elevation-card";
import { RoadMixCard } from "@/components/routes/road-mix-card";
import { RouteWarnings } from "@/components/routes/route-warnings";
import { TurnList } from "@/components/routes/turn-list";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useUnits } from "@/hooks/account/use-profile";
import { usePlanner } from "@/hooks/routes/use-planner";
import { useRideButton } from "@/hooks/routes/use-ride-button";
import { useRouteSelection } from "@/hooks/routes/use-route-selection";
import { useGoBack } from "@/hooks/use-go-back";
import type { RouteOption } from "@/lib/api/types";
import { formatDuration } from "@/lib/format/durations";
import { formatDistance } from "@/lib/format/measurements";
import { toLatLon } from "@/lib/geo/coordinates";
import { createRouteGpx, type GpxFile } from "@/lib/gpx/gpx-file";
import { selectDestinationName } from "@/lib/routes/planner-state";
import { joinDetails } from "@/lib/routes/route-text";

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
  const destination = usePlanner(selectDestinationName);
  const title = t("routes.routeTitle", {
    label: t(`routes.label.${option.label}`),
  });

  function createGpxFile(): GpxFile {
    return createRouteGpx(
      destination
        ? t("routes.details.gpxTitle", { title, destination })
        : title,
      option.geometry.coordinates.map(toLatLon),
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={joinDetails([
          formatDuration(option.duration_s),
          formatDistance(option.distance_m, units).text,
        ])}
        onBack={goBack}
      />
      <TurnList
        maneuvers={option.maneuvers}
        header={
          <>
            <RoadMixCard option={option} isSuited={isSuited} />
            <ElevationCard option={option} />
            <RouteWarnings warnings={option.warnings} />
          </>
        }
        footer={
          <>
            <RouteLessons features={option.features} />
            <GpxExportButton createFile={createGpxFile} />
          </>
        }
      />
      <ActionBar>
        <Button {...rideButton} />
      </ActionBar>
    </Screen>
  );
}
