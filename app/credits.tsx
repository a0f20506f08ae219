import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { DocumentSection } from "@/components/profile/document-section";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollBody } from "@/components/ui/scroll-body";
import { useGoBack } from "@/hooks/use-go-back";

const SOURCES = [
  {
    name: "openStreetMap",
    icon: "map",
    url: "https://www.openstreetmap.org/copyright",
  },
  { name: "geoNames", icon: "city-variant", url: "https://www.geonames.org" },
  { name: "elevation", icon: "terrain", url: "https://www.spatial.nsw.gov.au" },
  { name: "boundary", icon: "vector-polygon", url: "https://www.abs.gov.au" },
  { name: "font", icon: "format-font", url: "https://github.com/rsms/inter" },
  { name: "icons", icon: "shape", url: "https://pictogrammers.com" },
] as const;

export default function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <Screen>
      <ScreenHeader title={t("privacy.credits.title")} onBack={goBack} />
      <ScrollBody hasBottomInset>
        {SOURCES.map(({ name, icon, url }) => (
          <DocumentSection
            key={name}
            icon={icon}
            title={t(`privacy.credits.sections.${name}.title`)}
            text={t(`privacy.credits.sections.${name}.text`)}
            link={{
              label: t(`privacy.credits.sections.${name}.site`),
              icon: "arrow-top-right",
              onPress: () => void Linking.openURL(url),
            }}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
