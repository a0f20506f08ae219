import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { SPACING } from "@/constants/theme";

interface AcknowledgementProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The checkbox that enables an irreversible action, so that stray taps cannot confirm it. */
export function Acknowledgement({
  label,
  isChecked,
  onChange,
}: AcknowledgementProps): ReactNode {
  return (
    <Card
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
        color={isChecked ? "error" : "muted"}
      />
      <AppText weight="semibold" style={styles.label}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  label: { flex: 1 },
});
