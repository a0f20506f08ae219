import type { PropsWithChildren, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { AppTheme } from "@/components/ui/app-theme";
import { AppCoreContext } from "@/hooks/use-app-core";
import { type Services, ServicesContext } from "@/hooks/use-services";
import type { AppCore } from "@/lib/app-core";
import { i18n } from "@/lib/i18n";

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
  core: AppCore;
}

export function AppProviders({
  services,
  core,
  children,
}: AppProvidersProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <AppCoreContext value={core}>
        <I18nextProvider i18n={i18n}>
          <AppTheme>
            <GestureHandlerRootView>{children}</GestureHandlerRootView>
          </AppTheme>
        </I18nextProvider>
      </AppCoreContext>
    </ServicesContext>
  );
}
