import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { SectionHeader } from "@/components/ui/section-header";
import { SPACING } from "@/constants/theme";
import type { LessonQuestion } from "@/lib/api/types";
import { explainAnswer } from "@/lib/learning/quiz";

interface MissedAnswersProps {
  questions: readonly LessonQuestion[];
}

/** Renders nothing if `questions` is empty. */
export function MissedAnswers({ questions }: MissedAnswersProps): ReactNode {
  const { t } = useTranslation();
  if (questions.length === 0) return null;

  return (
    <Card style={styles.card}>
      <SectionHeader title={t("learn.result.missed")} />
      {questions.map((question, index) => (
        <View key={index} accessible style={styles.row}>
          <IconTile icon="lightbulb-on" tone="warning" size={32} />
          <View style={styles.texts}>
            <AppText variant="secondary" color="muted">
              {question.prompt}
            </AppText>
            <AppText weight="semibold">{explainAnswer(question)}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: "row", gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
});
