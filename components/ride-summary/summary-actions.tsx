import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar } from "@/components/ui/action-bar";
import { ButtonRow } from "@/components/ui/button-row";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { useHardwareBack } from "@/hooks/use-hardware-back";

interface SummaryActionsProps {
  canSave: boolean;
  isSaving: boolean;
  onSave: () => void;
  onDiscard: () => void;
}

/** Save and Discard, the only ways out of Ride Summary. Android's back button opens the confirmation. */
export function SummaryActions({
  canSave,
  isSaving,
  onSave,
  onDiscard,
}: SummaryActionsProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useHardwareBack(true, () => setIsSheetOpen(!isSaving));

  return (
    <ActionBar>
      <ButtonRow
        primary={{
          label: t("record.summary.save"),
          icon: "check-bold",
          isDisabled: !canSave,
          isBusy: isSaving,
          onPress: onSave,
        }}
        secondary={{
          label: t("record.summary.discard"),
          variant: "destructiveSecondary",
          isDisabled: isSaving,
          onPress: () => setIsSheetOpen(true),
        }}
      />
      <DoubleTapGuard />
      {isSheetOpen && (
        <ConfirmSheet
          title={t("record.summary.discardSheet.title")}
          message={t("record.summary.discardSheet.message")}
          confirm={{
            label: t("record.summary.discardSheet.confirm"),
            variant: "destructive",
            onPress: () => {
              setIsSheetOpen(false);
              onDiscard();
            },
          }}
          cancelLabel={t("common.cancel")}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </ActionBar>
  );
}
