import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { HeaderBar } from "@/components/ui/header-bar";
import { IconButton } from "@/components/ui/icon-button";

interface TabHeaderProps {
  title: string;
}

export function TabHeader({ title }: TabHeaderProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <HeaderBar>
      <AppText role="heading" variant="pageTitle">
        {title}
      </AppText>
      <IconButton
        icon="account"
        color="accent"
        label={t("common.profile")}
        onPress={() => router.navigate("/profile")}
      />
    </HeaderBar>
  );
}
