import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MetricRow } from "@/components/ui/metric-row";
import { useUnits } from "@/hooks/use-profile";
import { useRecorder } from "@/hooks/use-recorder";
import { formatTimer } from "@/lib/format/durations";
import { formatDistance, formatSpeed } from "@/lib/format/measurements";

export function LiveMetrics(): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const elapsedSeconds = useRecorder((state) => state.elapsedSeconds);
  const distanceMeters = useRecorder((state) => state.distanceMeters);
  const averageSpeedKmh = useRecorder((state) => state.averageSpeedKmh);

  return (
    <MetricRow
      metrics={[
        { label: t("record.time"), value: formatTimer(elapsedSeconds) },
        {
          label: t("common.metrics.distance"),
          ...formatDistance(distanceMeters, units),
        },
        {
          label: t("common.metrics.averageSpeed"),
          ...formatSpeed(averageSpeedKmh, units),
        },
      ]}
    />
  );
}
