import { useTranslation } from "react-i18next";

import { type TextForm, useTextForm } from "@/hooks/use-text-form";
import { findTitleError, MAX_TITLE_LENGTH } from "@/lib/rides/ride-title";

/** Calls `onSubmit` only with a valid title. */
export function useRideTitleForm(
  initialTitle: string,
  onSubmit: (title: string) => Promise<void>,
): TextForm {
  const { t } = useTranslation();
  return useTextForm({
    initialText: initialTitle,
    validateText: (text) => {
      const error = findTitleError(text);
      return error
        ? t(`record.titleField.${error}`, { max: MAX_TITLE_LENGTH })
        : undefined;
    },
    onSubmit,
  });
}
