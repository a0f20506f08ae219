import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { FailureNotice } from "@/components/account/failure-notice";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Sheet } from "@/components/ui/sheet";
import { useIsSessionExpired, useRider } from "@/hooks/account/use-rider";
import {
  type AccountAction,
  useAccountAction,
} from "@/hooks/use-account-action";
import { useAppCore } from "@/hooks/use-app-core";
import { useIsOnline } from "@/hooks/use-is-online";

import { Acknowledgement } from "./acknowledgement";

interface DeleteAccountSheetProps {
  onCancel: () => void;
  onComplete: () => void;
}

/** Every state returns a `Sheet`, so that iOS keeps presenting the same modal. */
export function DeleteAccountSheet({
  onCancel,
  onComplete,
}: DeleteAccountSheetProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useAccountAction();
  const isExpired = useIsSessionExpired();
  // After a lost response, a later sync completes the deletion, so success is read from the session.
  const isDeleted = useRider() === null && !deletion.isBusy;

  // A sent request cannot be cancelled, and a ride that starts during it would be erased.
  function cancelUnlessBusy(): void {
    if (!deletion.isBusy) onCancel();
  }

  if (isDeleted) {
    return (
      <Sheet title={t("account.deletion.doneTitle")} onClose={onComplete}>
        <AppText color="muted">{t("account.deletion.doneMessage")}</AppText>
        <Button label={t("common.done")} onPress={onComplete} />
      </Sheet>
    );
  }

  return (
    <Sheet title={t("account.deletion.title")} onClose={cancelUnlessBusy}>
      <AppText color="muted">{t("account.deletion.message")}</AppText>
      {isExpired ? (
        <SignInPrompt onLeave={onCancel} />
      ) : (
        <DeletionButtons deletion={deletion} onCancel={onCancel} />
      )}
    </Sheet>
  );
}

interface DeletionButtonsProps {
  deletion: AccountAction;
  onCancel: () => void;
}

function DeletionButtons({
  deletion,
  onCancel,
}: DeletionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { session } = useAppCore();
  const isOnline = useIsOnline();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const { isBusy, runOperation } = deletion;
  const failure = isOnline ? deletion.failure : ({ kind: "offline" } as const);

  return (
    <>
      <Acknowledgement
        label={t("account.deletion.acknowledgement")}
        isChecked={isAcknowledged}
        onChange={setIsAcknowledged}
      />
      {failure && <FailureNotice failure={failure} />}
      <ButtonRow
        primary={{
          label: t("account.deletion.confirm"),
          variant: "destructive",
          isBusy,
          isDisabled: !isOnline || !isAcknowledged,
          onPress: () => runOperation(() => session.deleteAccount()),
        }}
        secondary={{
          label: t("common.cancel"),
          isDisabled: isBusy,
          onPress: onCancel,
        }}
      />
    </>
  );
}

function SignInPrompt({ onLeave }: { onLeave: () => void }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  function openSignIn(): void {
    onLeave();
    router.navigate("/sign-in");
  }

  return (
    <>
      <AppText weight="bold">{t("account.deletion.signInFirst")}</AppText>
      <Button label={t("common.signIn")} onPress={openSignIn} />
    </>
  );
}
