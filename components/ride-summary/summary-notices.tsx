import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SessionExpiredNotice } from "@/components/account/session-expired-notice";
import { Notice } from "@/components/ui/notice";
import type { SaveMethod } from "@/hooks/record/use-draft-actions";
import { useAnnouncement } from "@/hooks/use-announcement";
import {
  MIN_RIDE_METERS,
  MIN_RIDE_MOVING_SECONDS,
} from "@/lib/rides/ride-metrics";

export function TooShortNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="map-marker-distance"
      title={t("record.summary.tooShort.title")}
      message={t("record.summary.tooShort.message", {
        metres: MIN_RIDE_METERS,
        seconds: MIN_RIDE_MOVING_SECONDS,
      })}
    />
  );
}

interface SaveFailureNoticeProps {
  failedMethod: SaveMethod;
  onUpload: () => void;
}

export function SaveFailureNotice({
  failedMethod,
  onUpload,
}: SaveFailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`record.summary.failure.${failedMethod}.title`);
  useAnnouncement(title);

  return (
    <>
      <Notice
        tone="error"
        icon="alert-circle"
        title={title}
        message={t(`record.summary.failure.${failedMethod}.message`)}
        action={{
          label: t("record.summary.failure.action"),
          onPress: onUpload,
        }}
      />
      <SessionExpiredNotice />
    </>
  );
}
