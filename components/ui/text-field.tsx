import { type ReactNode, useRef, useState } from "react";
import { Pressable, TextInput, type TextInputProps, View } from "react-native";

import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import { FONT_FAMILIES, TYPE_STYLES } from "@/constants/typography";
import { useAnnouncement } from "@/hooks/use-announcement";
import { createStylesHook, useTheme } from "@/hooks/use-theme";

import { AppText } from "./app-text";
import { Icon } from "./icon";

interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus"> {
  label: string;
  errorMessage?: string;
  /** Shown at the end of the field, such as a unit or an icon. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  errorMessage,
  accessory,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;

  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          hasError && styles.invalidFrame,
        ]}
      >
        <View style={styles.flexible}>
          <AppText aria-hidden variant="label" color="muted">
            {label}
          </AppText>
          <TextInput
            ref={inputRef}
            aria-label={label}
            keyboardAppearance={scheme}
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            onFocus={() => setIsFocused(true)}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={styles.input}
            {...inputProps}
          />
        </View>
        {accessory}
      </Pressable>
      {hasError && <FieldError message={errorMessage} />}
    </View>
  );
}

function FieldError({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={16} color="error" />
      <AppText
        role="alert"
        variant="secondary"
        weight="semibold"
        color="error"
        style={styles.flexible}
      >
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.xs },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.error },
  flexible: { flex: 1 },
  input: {
    paddingHorizontal: 0,
    paddingVertical: SPACING.xxs,
    color: colors.text,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TYPE_STYLES.button.fontSize,
  },
  error: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
}));
