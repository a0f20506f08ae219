import { useTranslation } from "react-i18next";

import { type TextForm, useTextForm } from "@/hooks/use-text-form";
import {
  MAX_WEIGHT_KG,
  MIN_WEIGHT_KG,
  parseWeight,
} from "@/lib/profile/weight";

import { useProfile } from "./use-profile";

/** A form that starts with the rider's weight. A blank field submits null. */
export function useWeightForm(
  onSubmit: (weightKg: number | null) => Promise<void>,
): TextForm {
  const { t } = useTranslation();
  const limits = { minKg: MIN_WEIGHT_KG, maxKg: MAX_WEIGHT_KG };

  return useTextForm({
    initialText: useProfile().weight_kg?.toString() ?? "",
    validateText: (text) => {
      const { error } = parseWeight(text);
      return error && t(`account.weight.error.${error}`, limits);
    },
    onSubmit: (text) => onSubmit(parseWeight(text).weightKg ?? null),
  });
}
