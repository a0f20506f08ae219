import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StateMessage } from "@/components/ui/state-message";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();

  // An error before the first screen would otherwise stay behind the splash screen.
  useEffect(() => hideSplashScreen(), []);

  return (
    <Screen>
      <ScrollBody hasBottomInset>
        <StateMessage
          graphic={{ icon: "wrench" }}
          title={t("common.crash.title")}
          message={t("common.crash.message")}
          action={{ label: t("common.retry"), icon: "refresh", onPress: retry }}
        />
      </ScrollBody>
    </Screen>
  );
}
