import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";

import { CelebrationHost } from "@/components/awards/celebration-host";
import { useIsAppReady } from "@/hooks/use-is-app-ready";
import { useServices } from "@/hooks/use-services";
import { useSystemAppearance } from "@/hooks/use-system-appearance";
import { useTheme } from "@/hooks/use-theme";

export { CrashScreen as ErrorBoundary } from "@/components/shell/crash-screen";

/** Puts the tabs below a screen that a link opens, so that back does not leave the app. */
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactNode {
  const { WindowFrame } = useServices();
  const { colors, scheme } = useTheme();
  const isReady = useIsAppReady();
  useSystemAppearance();

  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <WindowFrame>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <CelebrationHost>
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.page },
          }}
        >
          <Stack.Screen name="(tabs)" />
          <Stack.Screen
            name="ride-summary"
            options={{ animation: "slide_from_bottom", gestureEnabled: false }}
          />
          <Stack.Screen
            name="sign-in"
            options={{ animation: "slide_from_bottom" }}
          />
        </Stack>
      </CelebrationHost>
    </WindowFrame>
  );
}
