import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useRecorder } from "@/hooks/record/use-recorder";
import { useAppCore } from "@/hooks/use-app-core";
import {
  isLongEnoughToSave,
  MIN_RIDE_METERS,
  MIN_RIDE_MOVING_SECONDS,
} from "@/lib/rides/ride-metrics";

interface FinishSheetProps {
  onClose: () => void;
}

export function FinishSheet({ onClose }: FinishSheetProps): ReactNode {
  const { t } = useTranslation();
  const { recorder } = useAppCore();
  const canSave = useRecorder((state) =>
    isLongEnoughToSave({
      distance_m: state.distanceMeters,
      moving_seconds: state.movingSeconds,
    }),
  );
  const tooShortMessage = t("record.finishSheet.tooShortMessage", {
    metres: MIN_RIDE_METERS,
    seconds: MIN_RIDE_MOVING_SECONDS,
  });

  return (
    <ConfirmSheet
      title={t("record.finishSheet.title")}
      message={canSave ? t("record.finishSheet.message") : tooShortMessage}
      confirm={{
        label: t("record.finishSheet.confirm"),
        onPress: () => {
          onClose();
          void recorder.finishRide();
        },
      }}
      cancelLabel={t("record.finishSheet.cancel")}
      onCancel={onClose}
    />
  );
}
