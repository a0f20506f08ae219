import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { useSavedPlaces } from "@/hooks/routes/use-saved-places";

/** Renders nothing unless a change to Home or Work could not be stored. */
export function StorageErrorNotice(): ReactNode {
  const { t } = useTranslation();
  if (!useSavedPlaces().hasStorageError) return null;
  return (
    <Notice
      tone="error"
      icon="alert-circle"
      title={t("routes.shortcut.storageError.title")}
      message={t("routes.shortcut.storageError.message")}
    />
  );
}
