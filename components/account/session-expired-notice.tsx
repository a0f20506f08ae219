import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { useIsSessionExpired } from "@/hooks/account/use-rider";

/** Renders nothing unless the rider must sign in again to sync. */
export function SessionExpiredNotice(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  if (!useIsSessionExpired()) return null;

  return (
    <Notice
      tone="warning"
      icon="account-clock"
      title={t("account.sessionExpired.title")}
      message={t("account.sessionExpired.message")}
      action={{
        label: t("account.sessionExpired.action"),
        onPress: () => router.navigate("/sign-in"),
      }}
    />
  );
}
