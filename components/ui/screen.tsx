import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native";

import { createStylesHook } from "@/hooks/use-theme";

/** The root of a screen. Android draws edge to edge and does not resize for the keyboard, so both platforms use padding. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
