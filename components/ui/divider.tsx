import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "@/hooks/use-theme";

interface DividerProps {
  indent?: number;
}

export function Divider({ indent = 0 }: DividerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{ height: 1, marginLeft: indent, backgroundColor: colors.divider }}
    />
  );
}
