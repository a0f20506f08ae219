import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/icon";
import { TextField } from "@/components/ui/text-field";

type RideTitleFieldProps = Omit<ComponentProps<typeof TextField>, "label">;

/** Takes the `fieldProps` of `useRideTitleForm`. */
export function RideTitleField(props: RideTitleFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("record.titleField.label")}
      accessory={<Icon name="pencil" color="accent" />}
      enterKeyHint="done"
      selectTextOnFocus
      {...props}
    />
  );
}
