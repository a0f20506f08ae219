import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { type ColorName, RADIUS, SIZE, SPACING } from "@/constants/theme";
import { FONT_FAMILIES, TYPE_STYLES } from "@/constants/typography";
import { createStylesHook, useTheme } from "@/hooks/use-theme";
import { MAX_QUERY_LENGTH } from "@/lib/routes/place-suggester";

const BORDER_WIDTH = 2;

interface PlaceFieldProps extends Pick<
  TextInputProps,
  | "placeholder"
  | "selectTextOnFocus"
  | "onFocus"
  | "onSubmitEditing"
  | "submitBehavior"
> {
  label: string;
  icon: IconName;
  iconColor?: ColorName;
  value: string;
  /** True for the field that a suggestion or a pin fills. */
  isActive: boolean;
  /** Opens and closes the keyboard. */
  isEditing: boolean;
  onChangeText: (text: string) => void;
}

export function PlaceField({
  label,
  icon,
  iconColor = "accent",
  isActive,
  isEditing,
  ...inputProps
}: PlaceFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const hasKeyboard = useIsFocused() && isEditing;

  useEffect(() => {
    if (hasKeyboard) inputRef.current?.focus();
    else inputRef.current?.blur();
  }, [hasKeyboard]);

  return (
    <View style={[styles.field, isActive && styles.activeField]}>
      <Icon name={icon} size={18} color={iconColor} />
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        cursorColor={colors.accent}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        placeholderTextColor={colors.muted}
        style={styles.input}
        {...inputProps}
      />
      {isEditing && inputProps.value !== "" && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color="muted"
          label={t("routes.clearField", { label })}
          onPress={() => {
            inputProps.onChangeText("");
            inputRef.current?.focus();
          }}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.cardGap,
    borderWidth: BORDER_WIDTH,
    borderColor: "transparent",
    borderRadius: RADIUS.tile,
    backgroundColor: colors.inset,
  },
  activeField: { borderColor: colors.accent },
  // The negative margins extend the touch targets over the border.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    marginVertical: -BORDER_WIDTH,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TYPE_STYLES.row.fontSize,
  },
  clearButton: { margin: -BORDER_WIDTH },
}));
