import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { AppText } from "./app-text";

interface LoadingStateProps {
  message: string;
}

export function LoadingState({ message }: LoadingStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-busy style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText color="muted" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.xxl,
  },
});
