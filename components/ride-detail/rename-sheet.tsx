import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { FailureNotice } from "@/components/account/failure-notice";
import { RideTitleField } from "@/components/rides/ride-title-field";
import { ButtonRow } from "@/components/ui/button-row";
import { Sheet } from "@/components/ui/sheet";
import { useRider } from "@/hooks/account/use-rider";
import { useRideTitleForm } from "@/hooks/history/use-ride-title-form";
import { useAccountAction } from "@/hooks/use-account-action";
import type { RideSummary } from "@/lib/rides/ride-types";

interface RenameSheetProps {
  ride: RideSummary;
  onClose: () => void;
}

/** Dismissing the sheet with an edited title first asks whether to save it. */
export function RenameSheet({ ride, onClose }: RenameSheetProps): ReactNode {
  const { t } = useTranslation();
  const rider = useRider();
  const { failure, runOperation } = useAccountAction();
  const [isAskingToSave, setIsAskingToSave] = useState(false);
  const { fieldProps, submitForm } = useRideTitleForm(ride.title, (title) =>
    runOperation(async () => {
      await rider?.rides.renameRide(ride.id, title);
      onClose();
    }),
  );
  const canDismiss = isAskingToSave || fieldProps.value === ride.title;

  return (
    <Sheet
      title={t(
        isAskingToSave ? "history.detail.saveTitle" : "history.detail.rename",
      )}
      onClose={canDismiss ? onClose : () => setIsAskingToSave(true)}
    >
      <RideTitleField {...fieldProps} autoFocus />
      {failure && <FailureNotice failure={failure} />}
      <ButtonRow
        primary={{ label: t("common.save"), onPress: submitForm }}
        secondary={{
          label: t(
            isAskingToSave ? "history.detail.discardTitle" : "common.cancel",
          ),
          onPress: onClose,
        }}
      />
    </Sheet>
  );
}
