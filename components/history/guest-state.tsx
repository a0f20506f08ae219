import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import emptyHistoryIllustration from "@/assets/illustrations/empty-history.svg";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StateMessage } from "@/components/ui/state-message";

export function GuestState(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <ScrollBody>
      <StateMessage
        graphic={{ illustration: emptyHistoryIllustration }}
        title={t("history.guest.title")}
        message={t("history.guest.message")}
        action={{
          label: t("common.signIn"),
          onPress: () => router.navigate("/sign-in"),
        }}
      />
    </ScrollBody>
  );
}
