import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";

const TABS = [
  { routeName: "index", labelKey: "common.tabs.routes", icon: "map" },
  {
    routeName: "record",
    labelKey: "common.tabs.record",
    icon: "radiobox-marked",
  },
  { routeName: "history", labelKey: "common.tabs.history", icon: "chart-box" },
  { routeName: "awards", labelKey: "common.tabs.awards", icon: "medal" },
  { routeName: "learn", labelKey: "common.tabs.learn", icon: "school" },
] as const satisfies { routeName: string; labelKey: string; icon: IconName }[];

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function openTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    const event = navigation.emit({
      type: "tabPress",
      target,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, SPACING.xs) },
      ]}
    >
      {TABS.map(({ routeName, labelKey, icon }, index) => (
        <Tab
          key={routeName}
          label={t(labelKey)}
          icon={icon}
          index={index}
          isSelected={state.routes[state.index]?.name === routeName}
          onPress={() => openTab(routeName)}
        />
      ))}
    </View>
  );
}

interface TabProps {
  label: string;
  icon: IconName;
  index: number;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ label, icon, index, isSelected, onPress }: TabProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? "accent" : "muted";
  const positionText = t("common.tabPosition", {
    position: index + 1,
    total: TABS.length,
  });

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      // On iOS the `tab` role sets no trait, so VoiceOver would read only the label.
      aria-valuetext={Platform.select({ ios: positionText })}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.iconFrame, isSelected && styles.selectedIconFrame]}>
        <Icon name={icon} size={24} color={color} />
      </View>
      <AppText
        variant="tabLabel"
        weight={isSelected ? "bold" : "medium"}
        color={color}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: SPACING.xxs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  iconFrame: {
    alignItems: "center",
    justifyContent: "center",
    width: 56,
    height: 30,
    borderRadius: RADIUS.pill,
    overflow: "hidden",
  },
  selectedIconFrame: { backgroundColor: colors.accentTint },
}));
