import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import { createStylesHook, useTheme } from "@/hooks/use-theme";
import { EMAIL_CODE_LENGTH } from "@/lib/account/sign-in-input";

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** One invisible input over six cells, so that paste, autofill and screen readers see a single field. */
export function CodeInput({
  code,
  isInvalid,
  onChangeText,
}: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const styles = useStyles();

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: EMAIL_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === code.length && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <AppText variant="figure">{code[index] ?? " "}</AppText>
          </View>
        ))}
      </View>
      {/* `maxLength` would truncate a pasted "123 456", and `caretHidden` would disable the paste menu. */}
      <TextInput
        aria-label={t("account.code.label")}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={scheme}
        value={code}
        onChangeText={onChangeText}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cells: { flexDirection: "row", gap: SPACING.sm },
  cell: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: SIZE.button,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.raised,
  },
  activeCell: { borderWidth: 2, borderColor: colors.accent },
  invalidCell: { borderColor: colors.error },
  input: {
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    opacity: 0.02,
    // With tiny text, any tap puts the caret after the last digit.
    fontSize: 1,
  },
}));
