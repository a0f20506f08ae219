import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StateMessage } from "@/components/ui/state-message";

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen>
      <ScrollBody hasBottomInset>
        <StateMessage
          graphic={{ icon: "sign-direction" }}
          title={t("common.notFound.title")}
          message={t("common.notFound.message")}
          action={{
            label: t("common.notFound.action"),
            onPress: () => router.dismissTo("/"),
          }}
        />
      </ScrollBody>
    </Screen>
  );
}
