import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { TYPE_STYLES, type TypeStyle } from "@/constants/typography";
import { useTheme } from "@/hooks/use-theme";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from "react-native-safe-area-context";

import { PHONES, usePreviewDevice } from "./preview-device";

/** Matches the media query in preview.css. In a narrower window, the app fills the window. */
export const FRAMED_MIN_WINDOW_WIDTH = 760;

/** Browsers have no system font scale, so CSS zoom simulates it, with each type style's limit. */
function createTextScaleCss(textScale: number): string {
  const limitRules = Object.values<TypeStyle>(TYPE_STYLES)
    .filter(({ maxScale = Infinity }) => maxScale < textScale)
    .map(
      ({ fontSize, lineHeight, maxScale }) =>
        `[dir="auto"][style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"] { zoom: ${maxScale} }`,
    );
  return [
    `[dir="auto"][style*="Inter_"], input { zoom: ${textScale} }`,
    ...limitRules,
  ].join("\n");
}

/** Gives the app a phone's size, safe-area insets, status bar and home indicator. */
export function PreviewWindowFrame({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const { phoneName, textScale } = usePreviewDevice();
  const browserWindow = useWindowDimensions();
  const phone = PHONES[phoneName];
  const { width, height } =
    browserWindow.width >= FRAMED_MIN_WINDOW_WIDTH ? phone : browserWindow;

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext
        value={{
          top: phone.topInset,
          bottom: phone.bottomInset,
          left: 0,
          right: 0,
        }}
      >
        <style>
          {`:root { --phone-width: ${width}px; --phone-height: ${height}px; --phone-radius: ${phone.cornerRadius}px }
          ${createTextScaleCss(textScale)}`}
        </style>
        {children}
        <View
          aria-hidden
          style={[styles.statusBar, { height: phone.topInset }]}
        >
          <AppText variant="tabLabel" weight="bold" style={styles.clock}>
            9:41
          </AppText>
          <Icon name="signal-cellular-3" size={15} />
          <Icon name="wifi" size={15} />
          <Icon name="battery" size={15} />
        </View>
        {phone.bottomInset > 0 && (
          <View
            style={[styles.homeIndicator, { backgroundColor: colors.text }]}
          />
        )}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({
  statusBar: {
    position: "absolute",
    top: 0,
    left: "8%",
    right: "6%",
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    pointerEvents: "none",
  },
  clock: { flex: 1 },
  homeIndicator: {
    position: "absolute",
    bottom: 8,
    alignSelf: "center",
    width: 134,
    height: 5,
    borderRadius: 3,
    pointerEvents: "none",
  },
});
