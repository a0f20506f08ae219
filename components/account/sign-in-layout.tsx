import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { HeaderBar } from "@/components/ui/header-bar";
import { IconButton, type IconButtonProps } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { RADIUS, SPACING } from "@/constants/theme";
import { useKeyboardScroll } from "@/hooks/use-keyboard-scroll";
import { createStylesHook } from "@/hooks/use-theme";

import { SignInHero } from "./sign-in-hero";

interface SignInLayoutProps extends PropsWithChildren {
  title: string;
  backButton: IconButtonProps;
  footer?: ReactNode;
}

/** The illustration above a form. While the keyboard is open, a header replaces it and `footer` is hidden. */
export function SignInLayout({
  title,
  backButton,
  footer,
  children,
}: SignInLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isKeyboardOpen, scrollProps } = useKeyboardScroll();
  const panelPadding = {
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md + insets.bottom,
  };

  return (
    <Screen>
      {isKeyboardOpen ? (
        <CompactHeader title={title} backButton={backButton} />
      ) : (
        <View style={[styles.backdrop, { height: insets.top }]} />
      )}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={!isKeyboardOpen && styles.backdrop}
        contentContainerStyle={styles.content}
        {...scrollProps}
      >
        {!isKeyboardOpen && <SignInHero backButton={backButton} />}
        {/* View flattening could move the focused input to another native parent, which closes the keyboard. */}
        <View
          collapsable={false}
          style={[styles.form, !isKeyboardOpen && [styles.panel, panelPadding]]}
        >
          {!isKeyboardOpen && (
            <AppText role="heading" variant="sheetTitle" align="center">
              {title}
            </AppText>
          )}
          {children}
          {!isKeyboardOpen && footer}
        </View>
      </ScrollView>
    </Screen>
  );
}

function CompactHeader({
  title,
  backButton,
}: Pick<SignInLayoutProps, "title" | "backButton">): ReactNode {
  const styles = useStyles();
  return (
    <HeaderBar>
      <IconButton {...backButton} />
      <AppText
        role="heading"
        variant="section"
        numberOfLines={1}
        style={styles.headerTitle}
      >
        {title}
      </AppText>
    </HeaderBar>
  );
}

const useStyles = createStylesHook((colors) => ({
  headerTitle: { flex: 1 },
  backdrop: { backgroundColor: colors.illustrationBackdrop },
  content: { flexGrow: 1 },
  form: {
    gap: SPACING.cardGap,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
  panel: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
}));
