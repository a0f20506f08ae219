import { useRouter } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton, type IconButtonProps } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { RADIUS, SPACING } from "@/constants/theme";
import { useKeyboardScroll } from "@/hooks/use-keyboard-scroll";
import { createStylesHook, useTheme } from "@/hooks/use-theme";

import { SignInHero } from "./sign-in-hero";

interface SignInLayoutProps extends PropsWithChildren {
  backButton: IconButtonProps;
  /** Hidden while the keyboard is open, to leave room for the form. */
  footer?: ReactNode;
}

export function SignInLayout({
  backButton,
  footer,
  children,
}: SignInLayoutProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isKeyboardOpen, scrollProps } = useKeyboardScroll();
  // The dark theme's status bar is light, and would be unreadable on the illustration's sky.
  const statusBarColor =
    scheme === "dark" ? colors.page : colors.illustrationSky;
  const paddingBottom = SPACING.md + (isKeyboardOpen ? 0 : insets.bottom);

  return (
    <Screen>
      <View style={{ height: insets.top, backgroundColor: statusBarColor }} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={{ backgroundColor: statusBarColor }}
        contentContainerStyle={styles.content}
        {...scrollProps}
      >
        <SignInHero>
          <IconButton {...backButton} />
          <IconButton
            icon="shield-lock-outline"
            label={t("privacy.title")}
            onPress={() => router.navigate("/privacy")}
          />
        </SignInHero>
        <View style={[styles.panel, { paddingBottom }]}>
          {children}
          {!isKeyboardOpen && footer}
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flexGrow: 1 },
  panel: {
    gap: SPACING.cardGap,
    paddingTop: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
}));
