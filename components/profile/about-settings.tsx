import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { useServices } from "@/hooks/use-services";

import { SettingsGroup } from "./settings-group";
import { SettingsRow } from "./settings-row";

export function AboutSettings(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { appVersion } = useServices();

  return (
    <SettingsGroup title={t("account.profile.about")}>
      <SettingsRow
        icon="shield-lock"
        label={t("privacy.title")}
        onPress={() => router.navigate("/privacy")}
      />
      <SettingsRow
        icon="map-legend"
        label={t("privacy.credits.title")}
        onPress={() => router.navigate("/credits")}
      />
      <SettingsRow
        icon="information"
        label={t("account.profile.version")}
        value={<AppText color="muted">{appVersion}</AppText>}
      />
    </SettingsGroup>
  );
}
