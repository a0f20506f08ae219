import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MetricRow } from "@/components/ui/metric-row";
import { useUnits } from "@/hooks/account/use-profile";
import { useLiveRecorder } from "@/hooks/record/use-live-ride";
import { formatTimer } from "@/lib/format/durations";
import { formatDistance, formatSpeed } from "@/lib/format/measurements";

export function LiveMetrics(): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const elapsedSeconds = useLiveRecorder((state) => state.elapsedSeconds);
  const distanceMeters = useLiveRecorder((state) => state.distanceMeters);
  const averageSpeedKmh = useLiveRecorder((state) => state.averageSpeedKmh);

  return (
    <MetricRow
      isDense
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
