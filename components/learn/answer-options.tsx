import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";
import type { LessonQuestion } from "@/lib/api/types";

const APPEARANCES = {
  unselected: { icon: "radiobox-blank", color: "muted", note: null },
  selected: { icon: "radiobox-marked", color: "text", note: null },
  correct: { icon: "check-circle", color: "accent", note: "correctAnswer" },
  incorrect: { icon: "close-circle", color: "error", note: "yourAnswer" },
} as const;

type OptionState = keyof typeof APPEARANCES;

interface AnswerOptionsProps {
  question: LessonQuestion;
  selectedIndex: number | null;
  /** Locks the options, and marks the correct and the selected one. */
  isAnswered: boolean;
  onSelect: (optionIndex: number) => void;
}

export function AnswerOptions({
  question,
  selectedIndex,
  isAnswered,
  onSelect,
}: AnswerOptionsProps): ReactNode {
  const styles = useStyles();

  function getOptionState(index: number): OptionState {
    if (isAnswered && index === question.correct_index) return "correct";
    if (index !== selectedIndex) return "unselected";
    return isAnswered ? "incorrect" : "selected";
  }

  return (
    <View role="radiogroup" aria-label={question.prompt} style={styles.options}>
      {question.options.map((text, index) => (
        <AnswerOption
          key={index}
          text={text}
          state={getOptionState(index)}
          isSelected={index === selectedIndex}
          isDisabled={isAnswered}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  );
}

interface AnswerOptionProps {
  text: string;
  state: OptionState;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function AnswerOption({
  text,
  state,
  isSelected,
  isDisabled,
  onPress,
}: AnswerOptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, color, note } = APPEARANCES[state];
  const noteText = note && t(`learn.quiz.${note}`);

  return (
    <Touchable
      role="radio"
      aria-label={noteText ? `${text}, ${noteText}` : text}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, styles[state]]}
    >
      <Icon name={icon} size={24} color={color} />
      <View style={styles.texts}>
        <AppText variant="row" color={isDisabled && !note ? "muted" : "text"}>
          {text}
        </AppText>
        {noteText !== null && (
          <AppText variant="rowDetail" weight="bold" color={color}>
            {noteText}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  options: { gap: SPACING.sm },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: SIZE.button,
    padding: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  // The padding offsets the thinner border, so that selecting an option moves no text.
  unselected: {
    padding: SPACING.md + 1,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.text },
  correct: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  incorrect: { borderColor: colors.error, backgroundColor: colors.errorTint },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
}));
