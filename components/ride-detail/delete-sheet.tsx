import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FailureNotice } from "@/components/account/failure-notice";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import type { RideDeletion } from "@/hooks/history/use-ride-deletion";
import type { RideSummary } from "@/lib/rides/ride-types";

interface DeleteSheetProps {
  ride: RideSummary;
  deletion: RideDeletion;
}

export function DeleteSheet({ ride, deletion }: DeleteSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t("history.detail.deleteTitle")}
      message={t("history.detail.deleteMessage", { title: ride.title })}
      confirm={{
        label: t("history.detail.confirmDelete"),
        variant: "destructive",
        icon: "trash-can-outline",
        isBusy: deletion.isBusy,
        onPress: () => deletion.deleteRide(ride),
      }}
      cancelLabel={t("history.detail.keep")}
      onCancel={() => deletion.setIsConfirming(false)}
    >
      {deletion.failure && <FailureNotice failure={deletion.failure} />}
    </ConfirmSheet>
  );
}
