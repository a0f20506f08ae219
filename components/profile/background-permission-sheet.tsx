import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  DisclosureButtons,
  DisclosureList,
} from "@/components/record/location-disclosure";
import { Sheet } from "@/components/ui/sheet";
import { useAppCore } from "@/hooks/use-app-core";

interface BackgroundPermissionSheetProps {
  onClose: () => void;
}

/** Explains background location, then opens the system's prompt for it. */
export function BackgroundPermissionSheet({
  onClose,
}: BackgroundPermissionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { location } = useAppCore();

  function requestPermission(): void {
    onClose();
    void location.requestBackgroundPermission();
  }

  return (
    <Sheet title={t("record.disclosure.title")} onClose={onClose}>
      <DisclosureList />
      <DisclosureButtons onAccept={requestPermission} onDecline={onClose} />
    </Sheet>
  );
}
