import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FailureNotice } from "@/components/account/failure-notice";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Notice } from "@/components/ui/notice";
import { useUnsentRideCount } from "@/hooks/account/use-sync-status";
import { useAccountAction } from "@/hooks/use-account-action";
import { useAppCore } from "@/hooks/use-app-core";

interface SignOutSheetProps {
  onCancel: () => void;
  onComplete: () => void;
}

export function SignOutSheet({
  onCancel,
  onComplete,
}: SignOutSheetProps): ReactNode {
  const { t } = useTranslation();
  const { session } = useAppCore();
  const { isBusy, failure, runOperation } = useAccountAction();
  const count = useUnsentRideCount();
  const hasUnsentRides = count > 0;

  return (
    <ConfirmSheet
      title={t("account.signOut.title")}
      message={t("account.signOut.message")}
      confirm={{
        label: t(
          hasUnsentRides
            ? "account.signOut.confirmUnsent"
            : "account.signOut.confirm",
        ),
        variant: hasUnsentRides ? "destructive" : "primary",
        isBusy,
        onPress: () => runOperation(() => session.signOut().then(onComplete)),
      }}
      cancelLabel={t("common.cancel")}
      onCancel={onCancel}
    >
      {hasUnsentRides && (
        <Notice
          tone="warning"
          icon="cloud-upload"
          title={t("account.sync.unsentRides", { count })}
          message={t("account.signOut.unsentMessage", { count })}
        />
      )}
      {failure && <FailureNotice failure={failure} />}
    </ConfirmSheet>
  );
}
