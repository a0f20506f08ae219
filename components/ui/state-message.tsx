import { Image } from "expo-image";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { AppText } from "./app-text";
import { Button, type ButtonProps } from "./button";
import { Icon, type IconName } from "./icon";

const ILLUSTRATION_SHARE_OF_WINDOW_HEIGHT = 0.2;

interface StateMessageProps extends PropsWithChildren {
  /** An imported SVG from assets/illustrations, or the name of an icon. */
  graphic: { illustration: number } | { icon: IconName };
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An empty, offline or error state. It fills and centres in its parent, which must scroll. */
export function StateMessage({
  graphic,
  title,
  message,
  action,
  children,
}: StateMessageProps): ReactNode {
  const { colors } = useTheme();
  const illustrationHeight =
    useSafeAreaFrame().height * ILLUSTRATION_SHARE_OF_WINDOW_HEIGHT;

  return (
    <View style={styles.state}>
      {"illustration" in graphic ? (
        <Image
          aria-hidden
          source={graphic.illustration}
          contentFit="contain"
          style={[styles.illustration, { height: illustrationHeight }]}
        />
      ) : (
        <View
          style={[styles.iconCircle, { backgroundColor: colors.accentTint }]}
        >
          <Icon name={graphic.icon} size={44} color="accent" />
        </View>
      )}
      <AppText role="heading" variant="sheetTitle" align="center">
        {title}
      </AppText>
      <AppText color="muted" align="center">
        {message}
      </AppText>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  illustration: { alignSelf: "stretch", marginBottom: SPACING.sm },
  iconCircle: {
    alignItems: "center",
    justifyContent: "center",
    width: 88,
    height: 88,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xxl },
});
