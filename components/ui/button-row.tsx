import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { Button, type ButtonProps } from "./button";

interface ButtonRowProps {
  primary: ButtonProps;
  secondary?: ButtonProps;
}

/** A main action beside a smaller one. They stack when large text does not fit in one row. */
export function ButtonRow({ primary, secondary }: ButtonRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {secondary && (
        <Button variant="secondary" style={styles.secondary} {...secondary} />
      )}
      <Button style={styles.primary} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  primary: { flexGrow: 3 },
  secondary: { flexGrow: 1 },
});
