import type { ReactNode } from "react";
import { View } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";

import { AppText } from "./app-text";
import { Touchable } from "./touchable";

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A choice between a few short options. The segments wrap when large text does not fit in one row. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onSelect(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText weight="bold" color={isSelected ? "onAccent" : "muted"}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: RADIUS.tile,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
  selectedSegment: { backgroundColor: colors.accent },
}));
