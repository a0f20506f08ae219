import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DocumentSection } from "@/components/profile/document-section";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollBody } from "@/components/ui/scroll-body";
import { useGoBack } from "@/hooks/use-go-back";

const SECTIONS = [
  { name: "account", icon: "account" },
  { name: "rides", icon: "bike" },
  { name: "location", icon: "crosshairs-gps" },
  { name: "searches", icon: "magnify" },
  { name: "phone", icon: "cellphone" },
  { name: "usage", icon: "chart-box" },
  { name: "others", icon: "domain" },
  { name: "deletion", icon: "trash-can" },
] as const;

export default function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <Screen>
      <ScreenHeader
        title={t("privacy.title")}
        subtitle={t("privacy.updated")}
        onBack={goBack}
      />
      <ScrollBody hasBottomInset>
        <Notice
          tone="accent"
          icon="shield-lock"
          title={t("privacy.summary.title")}
          message={t("privacy.summary.message")}
        />
        {SECTIONS.map(({ name, icon }) => (
          <DocumentSection
            key={name}
            icon={icon}
            title={t(`privacy.sections.${name}.title`)}
            text={t(`privacy.sections.${name}.text`)}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
