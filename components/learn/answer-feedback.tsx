import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { IconTile } from "@/components/ui/icon-tile";
import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useServices } from "@/hooks/use-services";
import type { LessonQuestion } from "@/lib/api/types";
import { explainAnswer } from "@/lib/learning/quiz";

const MAX_SHARE_OF_WINDOW_HEIGHT = 0.32;

interface AnswerFeedbackProps {
  question: LessonQuestion;
  isCorrect: boolean;
}

export function AnswerFeedback({
  question,
  isCorrect,
}: AnswerFeedbackProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const maxHeight = useSafeAreaFrame().height * MAX_SHARE_OF_WINDOW_HEIGHT;
  const verdict = t(isCorrect ? "learn.quiz.correct" : "learn.quiz.incorrect");
  const explanation = explainAnswer(question);

  useAnnouncement(`${verdict}. ${explanation}`);
  useEffect(() => {
    haptics.playFeedback(isCorrect ? "success" : "warning");
  }, [haptics, isCorrect]);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ maxHeight }}
      contentContainerStyle={styles.row}
    >
      <IconTile
        icon={isCorrect ? "check-bold" : "lightbulb-on"}
        tone={isCorrect ? "accent" : "warning"}
        size={40}
      />
      <View style={styles.texts}>
        <AppText variant="section">{verdict}</AppText>
        <AppText color="muted">{explanation}</AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md, paddingTop: SPACING.xs },
  texts: { flex: 1, gap: SPACING.xxs },
});
