import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MapButton } from "@/components/map/map-button";
import { StatusBarScrim } from "@/components/map/status-bar-scrim";
import { HeaderBar } from "@/components/ui/header-bar";
import { IconButton, type IconButtonProps } from "@/components/ui/icon-button";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SPACING } from "@/constants/theme";
import { useGoBack } from "@/hooks/use-go-back";
import { createStylesHook } from "@/hooks/use-theme";

interface DetailHeaderProps {
  title: string;
  isOverMap: boolean;
  onDelete: () => void;
  /** Omit while there is no track. */
  onExpandMap?: () => void;
}

/** Buttons that float on the map, and become an opaque bar once the map has scrolled away. */
export function DetailHeader({
  title,
  isOverMap,
  onDelete,
  onExpandMap,
}: DetailHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack("/history");
  const deleteButton: IconButtonProps = {
    icon: "trash-can-outline",
    label: t("history.detail.delete"),
    onPress: onDelete,
  };

  if (isOverMap) {
    return (
      <View style={styles.header}>
        <StatusBarScrim />
        <HeaderBar>
          <MapButton
            icon="arrow-left"
            label={t("common.back")}
            onPress={goBack}
          />
          <View style={styles.actions}>
            {onExpandMap && (
              <MapButton
                icon="arrow-expand"
                label={t("history.detail.expandMap")}
                onPress={onExpandMap}
              />
            )}
            <MapButton {...deleteButton} />
          </View>
        </HeaderBar>
      </View>
    );
  }
  return (
    <View style={[styles.header, styles.opaqueHeader]}>
      <ScreenHeader
        title={title}
        onBack={goBack}
        accessory={<IconButton {...deleteButton} />}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1 },
  actions: { flexDirection: "row", gap: SPACING.cardGap },
  opaqueHeader: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.page,
  },
}));
