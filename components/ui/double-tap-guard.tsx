import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Blocks touches on its earlier siblings just after it mounts or its screen gains focus.
 * Use it where a button appears in the position of the one that was tapped.
 */
export function DoubleTapGuard(): ReactNode {
  return useIsFocused() && <TemporaryOverlay />;
}

function TemporaryOverlay(): ReactNode {
  const [hasExpired, setHasExpired] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setHasExpired(true),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  if (hasExpired) return null;
  // React Native creates no native view for a collapsable view that draws nothing.
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
