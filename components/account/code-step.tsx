import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { useEmailCode } from "@/hooks/use-email-code";
import { EMAIL_CODE_LENGTH } from "@/lib/account/sign-in-input";
import { formatTimer } from "@/lib/format/durations";

import { CodeInput } from "./code-input";
import { FailureNotice } from "./failure-notice";

interface CodeStepProps {
  email: string;
}

export function CodeStep({ email }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const entry = useEmailCode(email);
  const { code, failure, secondsUntilResend } = entry;
  const isRefused =
    failure?.kind === "invalidCode" || failure?.kind === "tooManyAttempts";
  const canSubmit = code.length === EMAIL_CODE_LENGTH && !isRefused;
  const resendLabel =
    secondsUntilResend > 0
      ? t("account.code.resendCountdown", {
          time: formatTimer(secondsUntilResend),
        })
      : t("account.code.resend");

  return (
    <>
      <AppText role="heading" variant="sheetTitle" align="center">
        {t("account.code.title")}
      </AppText>
      <AppText color="muted" align="center">
        {t("account.code.message", { email })}
      </AppText>
      <CodeInput
        code={code}
        isInvalid={isRefused}
        onChangeText={entry.changeText}
      />
      <FailureNotice failure={failure} />
      <Button
        label={t(canSubmit && failure ? "common.retry" : "common.signIn")}
        isBusy={entry.isVerifying}
        isDisabled={!canSubmit}
        onPress={entry.submitCode}
      />
      <Button
        variant="text"
        label={resendLabel}
        isDisabled={!entry.canResend}
        onPress={entry.resendCode}
      />
    </>
  );
}
