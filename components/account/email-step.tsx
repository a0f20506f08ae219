import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import { useEmailForm } from "@/hooks/account/use-email-form";
import { usePlatformSignIn } from "@/hooks/account/use-platform-sign-in";
import { useHasUnsavedRide } from "@/hooks/record/use-has-unsaved-ride";
import { useAccountAction } from "@/hooks/use-account-action";
import { useAppCore } from "@/hooks/use-app-core";
import { isConnectionFailure } from "@/lib/account/account-failure";
import { normalizeEmail } from "@/lib/account/sign-in-input";

import { FailureNotice } from "./failure-notice";
import { PlatformSignIn } from "./platform-sign-in";

const EMAIL_INPUT_PROPS = {
  autoCapitalize: "none",
  autoComplete: "email",
  autoCorrect: false,
  enterKeyHint: "send",
  inputMode: "email",
  submitBehavior: "submit",
} as const;

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({
  initialEmail,
  onCodeSent,
}: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAppCore();
  const platformSignIn = usePlatformSignIn();
  // The provider's dialog may select another account, which would interrupt the ride.
  const hasUnsavedRide = useHasUnsavedRide();
  const { isBusy, failure, runOperation, clearFailure } = useAccountAction();
  const { fieldProps, submitForm } = useEmailForm(initialEmail, (email) =>
    runOperation(() =>
      api.requestEmailCode(email).then(() => onCodeSent(email)),
    ),
  );
  const earlierCodeAction = {
    label: t("account.signIn.enterEarlierCode"),
    onPress: () => onCodeSent(normalizeEmail(fieldProps.value)),
  };

  return (
    <>
      {platformSignIn && !hasUnsavedRide && (
        <PlatformSignIn service={platformSignIn} />
      )}
      <TextField
        {...EMAIL_INPUT_PROPS}
        {...fieldProps}
        label={t("account.signIn.emailLabel")}
        placeholder={t("account.signIn.emailPlaceholder")}
        onChange={clearFailure}
      />
      {failure && (
        <FailureNotice
          failure={failure}
          action={
            failure.kind === "rateLimited" ? earlierCodeAction : undefined
          }
        />
      )}
      <Button
        label={t(
          isConnectionFailure(failure)
            ? "common.retry"
            : "account.signIn.requestCode",
        )}
        isBusy={isBusy}
        onPress={submitForm}
      />
    </>
  );
}
