import { useTranslation } from "react-i18next";

import { useHasUnsavedRide } from "@/hooks/record/use-has-unsaved-ride";
import { type TextForm, useTextForm } from "@/hooks/use-text-form";
import { isPlausibleEmail, normalizeEmail } from "@/lib/account/sign-in-input";

import { useRider } from "./use-rider";

/** The address form of Sign-in. During a ride, it accepts only the address of that ride's rider. */
export function useEmailForm(
  initialEmail: string,
  onSubmit: (email: string) => Promise<void>,
): TextForm {
  const { t } = useTranslation();
  const riderEmail = useRider()?.email;
  const hasUnsavedRide = useHasUnsavedRide();

  function validateEmail(email: string): string | undefined {
    if (email === "") return t("account.signIn.emailMissing");
    if (!isPlausibleEmail(email)) return t("account.signIn.emailMalformed");
    if (hasUnsavedRide && email !== riderEmail) {
      return t("account.signIn.emailOfOtherRider");
    }
  }

  return useTextForm({
    initialText: initialEmail,
    validateText: (text) => validateEmail(normalizeEmail(text)),
    onSubmit: (text) => onSubmit(normalizeEmail(text)),
  });
}
