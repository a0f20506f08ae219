import { useState } from "react";

import { useAccountAction } from "@/hooks/use-account-action";
import { useAppCore } from "@/hooks/use-app-core";
import { useCountdown } from "@/hooks/use-countdown";
import type { AccountFailure } from "@/lib/account/account-failure";
import {
  EMAIL_CODE_LENGTH,
  extractEmailCode,
} from "@/lib/account/sign-in-input";
import { getErrorCode } from "@/lib/api/api-error";

const RESEND_DELAY_SECONDS = 30;

interface EmailCodeEntry {
  code: string;
  failure: AccountFailure | null;
  isResending: boolean;
  secondsUntilResend: number;
  /** Submits the code as soon as it is complete. */
  changeText: (text: string) => void;
  submitCode: () => void;
  resendCode: () => void;
}

function isCodeRefusal(error: unknown): boolean {
  const errorCode = getErrorCode(error);
  return errorCode === "invalid_code" || errorCode === "too_many_attempts";
}

/** The entry of the code that was just sent to `email`. */
export function useEmailCode(email: string): EmailCodeEntry {
  const { api, session } = useAppCore();
  const [code, setCode] = useState("");
  const verification = useAccountAction();
  const resending = useAccountAction();
  const { remainingSeconds, restartCountdown } =
    useCountdown(RESEND_DELAY_SECONDS);

  function verifyCode(completeCode: string): void {
    resending.clearFailure();
    void verification.runOperation(() =>
      session.signInWithEmailCode(email, completeCode).catch((error) => {
        if (isCodeRefusal(error)) setCode("");
        throw error;
      }),
    );
  }

  function changeText(text: string): void {
    const nextCode = extractEmailCode(text);
    if (nextCode === code || verification.isBusy) return;
    setCode(nextCode);
    verification.clearFailure();
    if (nextCode.length === EMAIL_CODE_LENGTH) verifyCode(nextCode);
  }

  function resendCode(): void {
    verification.clearFailure();
    void resending.runOperation(async () => {
      await api.requestEmailCode(email);
      setCode("");
      restartCountdown();
    });
  }

  return {
    code,
    failure: verification.failure ?? resending.failure,
    isResending: resending.isBusy,
    secondsUntilResend: remainingSeconds,
    changeText,
    submitCode: () => verifyCode(code),
    resendCode,
  };
}
