import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { GpxExportButton } from "@/components/rides/gpx-export-button";
import { Notice } from "@/components/ui/notice";
import { createRideGpx } from "@/lib/gpx/gpx-file";
import { createRideTiming } from "@/lib/history/ride-timing";
import type { SavedRide } from "@/lib/rides/ride-types";

import { SpeedCard } from "./speed-card";
import { SplitsCard } from "./splits-card";

interface TrackSectionsProps {
  savedRide: SavedRide;
  /** The current title, which may be newer than that of `savedRide`. */
  title: string;
}

/** The parts of Ride Detail that need the whole track. */
export function TrackSections({
  savedRide,
  title,
}: TrackSectionsProps): ReactNode {
  const { t } = useTranslation();
  const timing = useMemo(() => createRideTiming(savedRide), [savedRide]);

  return (
    <>
      {timing ? (
        <>
          <SpeedCard timing={timing} />
          <SplitsCard timing={timing} />
        </>
      ) : (
        <Notice
          tone="neutral"
          icon="timer-off-outline"
          title={t("history.detail.noTimingTitle")}
          message={t("history.detail.noTimingMessage")}
        />
      )}
      <GpxExportButton
        createFile={() => createRideGpx({ ...savedRide, title })}
      />
    </>
  );
}
