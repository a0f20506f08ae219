import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { TextField } from "@/components/ui/text-field";
import type { TextForm } from "@/hooks/use-text-form";
import { ASSUMED_WEIGHT_KG } from "@/lib/rides/ride-metrics";

interface WeightFieldProps {
  form: TextForm;
  autoFocus?: boolean;
}

export function WeightField({ form, autoFocus }: WeightFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AppText color="muted">
        {t("account.weight.hint", { assumedKg: ASSUMED_WEIGHT_KG })}
      </AppText>
      <TextField
        {...form.fieldProps}
        label={t("account.weight.fieldLabel")}
        autoFocus={autoFocus}
        enterKeyHint="done"
        inputMode="decimal"
        selectTextOnFocus
        accessory={
          <AppText aria-hidden variant="row" color="muted">
            {t("common.units.kilograms")}
          </AppText>
        }
      />
    </>
  );
}
