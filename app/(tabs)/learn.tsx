import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TabHeader } from "@/components/shell/tab-header";
import { Screen } from "@/components/ui/screen";

export default function LearnScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("common.tabs.learn")} />
    </Screen>
  );
}
