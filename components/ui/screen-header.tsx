import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "./app-text";
import { HeaderBar } from "./header-bar";
import { IconButton } from "./icon-button";

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  accessory?: ReactNode;
}

/** The header of a screen that is opened from a tab. */
export function ScreenHeader({
  title,
  subtitle,
  onBack,
  accessory,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderBar>
      <IconButton icon="arrow-left" label={t("common.back")} onPress={onBack} />
      <View style={styles.titles}>
        <AppText role="heading" variant="sheetTitle" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" weight="semibold" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
