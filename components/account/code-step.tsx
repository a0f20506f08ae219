import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { useEmailCode } from "@/hooks/account/use-email-code";
import { EMAIL_CODE_LENGTH } from "@/lib/account/sign-in-input";
import { formatTimer } from "@/lib/format/durations";

import { CodeInput } from "./code-input";
import { FailureNotice } from "./failure-notice";

/** An address has no spaces, so above this font scale it breaks in mid-word. */
const MAX_EMAIL_SCALE = 1.4;

interface CodeStepProps {
  email: string;
}

export function CodeStep({ email }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const entry = useEmailCode(email);
  const { code, failure, secondsUntilResend } = entry;
  const isRefused =
    failure?.kind === "invalidCode" || failure?.kind === "tooManyAttempts";
  const resendLabel =
    secondsUntilResend > 0
      ? t("account.code.resendCountdown", {
          time: formatTimer(secondsUntilResend),
        })
      : t("account.code.resend");

  return (
    <>
      <View accessible>
        <AppText color="muted" align="center">
          {t("account.code.message")}
        </AppText>
        <AppText
          weight="bold"
          align="center"
          maxFontSizeMultiplier={MAX_EMAIL_SCALE}
        >
          {email}
        </AppText>
      </View>
      <CodeInput
        code={code}
        isInvalid={isRefused}
        onChangeText={entry.changeText}
      />
      {failure && <FailureNotice failure={failure} />}
      {code.length === EMAIL_CODE_LENGTH ? (
        <Button
          label={t(failure ? "common.retry" : "account.signIn.signingIn")}
          isBusy={!failure}
          onPress={entry.submitCode}
        />
      ) : (
        <Button
          variant="text"
          label={resendLabel}
          isBusy={entry.isResending}
          isDisabled={secondsUntilResend > 0}
          onPress={entry.resendCode}
        />
      )}
    </>
  );
}
