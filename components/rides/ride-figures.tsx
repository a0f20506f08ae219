import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MetricRow } from "@/components/ui/metric-row";
import { useUnits } from "@/hooks/account/use-profile";
import { formatTimer } from "@/lib/format/durations";
import { formatDistance, formatSpeed } from "@/lib/format/measurements";
import type { NewRide } from "@/lib/rides/ride-types";

interface RideFiguresProps {
  ride: Pick<NewRide, "distance_m" | "moving_seconds" | "avg_speed_kmh">;
}

export function RideFigures({ ride }: RideFiguresProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <MetricRow
      metrics={[
        {
          label: t("common.metrics.distance"),
          ...formatDistance(ride.distance_m, units),
        },
        {
          label: t("common.metrics.movingTime"),
          value: formatTimer(ride.moving_seconds),
        },
        {
          label: t("common.metrics.averageSpeed"),
          ...formatSpeed(ride.avg_speed_kmh, units),
        },
      ]}
    />
  );
}
