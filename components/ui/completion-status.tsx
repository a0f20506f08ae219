import type { ReactNode } from "react";
import type { StyleProp, TextStyle } from "react-native";

import { AppText } from "./app-text";
import { Icon } from "./icon";

interface CompletionStatusProps {
  text: string;
  isComplete: boolean;
  style: StyleProp<TextStyle>;
}

/** Progress in words, with a check mark when `isComplete`. Its parent must be a row. */
export function CompletionStatus({
  text,
  isComplete,
  style,
}: CompletionStatusProps): ReactNode {
  return (
    <>
      {isComplete && <Icon name="check-circle" size={16} color="accent" />}
      <AppText
        variant="secondary"
        weight={isComplete ? "bold" : "medium"}
        color={isComplete ? "accent" : "muted"}
        style={style}
      >
        {text}
      </AppText>
    </>
  );
}
