import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import {
  countRequiredAnswers,
  PASS_PERCENT,
  type QuizResult,
} from "@/lib/learning/quiz";

import { ScoreRing } from "./score-ring";

export function ScoreSummary({ result }: { result: QuizResult }): ReactNode {
  const { t } = useTranslation();
  const { questionCount, scorePercent, isPassed } = result;
  const passVerdict = scorePercent === 100 ? "perfect" : "passed";
  const verdict = t(`learn.result.${isPassed ? passVerdict : "failed"}`);
  const details = t(
    isPassed ? "learn.result.passedDetails" : "learn.result.failedDetails",
    {
      scorePercent,
      passPercent: PASS_PERCENT,
      requiredCount: countRequiredAnswers(questionCount),
      questionCount,
    },
  );
  useAnnouncement(`${verdict} ${details}`);

  return (
    <View style={styles.summary}>
      <ScoreRing result={result} />
      <AppText role="heading" variant="pageTitle" align="center">
        {verdict}
      </AppText>
      <AppText color="muted" align="center">
        {details}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
});
