import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { CodeStep } from "@/components/account/code-step";
import { EmailStep } from "@/components/account/email-step";
import { GuestOption } from "@/components/account/guest-option";
import { SignInLayout } from "@/components/account/sign-in-layout";
import { useCloseAfterSignIn } from "@/hooks/account/use-close-after-sign-in";
import { useRider } from "@/hooks/account/use-rider";
import { useGoBack } from "@/hooks/use-go-back";
import { useHardwareBack } from "@/hooks/use-hardware-back";

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [email, setEmail] = useState(useRider()?.email ?? "");
  const [step, setStep] = useState<"email" | "code">("email");
  const showEmailStep = (): void => setStep("email");
  useCloseAfterSignIn();
  useHardwareBack(step === "code", showEmailStep);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setStep("code");
  }

  if (step === "code") {
    const label = t("account.code.changeEmail");
    return (
      <SignInLayout
        title={t("account.code.title")}
        backButton={{ icon: "arrow-left", label, onPress: showEmailStep }}
      >
        <CodeStep email={email} />
      </SignInLayout>
    );
  }

  return (
    <SignInLayout
      title={t("account.signIn.title")}
      backButton={{ icon: "close", label: t("common.close"), onPress: goBack }}
      footer={<GuestOption onPress={goBack} />}
    >
      <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
    </SignInLayout>
  );
}
