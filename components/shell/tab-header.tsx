import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Divider } from "@/components/ui/divider";
import { HeaderBar } from "@/components/ui/header-bar";
import { IconButton } from "@/components/ui/icon-button";
import { useTheme } from "@/hooks/use-theme";

interface TabHeaderProps {
  title: string;
  /** Set above a map. */
  hasDivider?: boolean;
}

export function TabHeader({
  title,
  hasDivider = false,
}: TabHeaderProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { colors } = useTheme();

  return (
    <View style={{ backgroundColor: colors.page }}>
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
      {hasDivider && <Divider />}
    </View>
  );
}
