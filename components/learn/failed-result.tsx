import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar } from "@/components/ui/action-bar";
import { ButtonRow } from "@/components/ui/button-row";
import type { QuizResult } from "@/lib/learning/quiz";

import { MissedAnswers } from "./missed-answers";
import { ReadingPage } from "./reading-page";
import { ScoreSummary } from "./score-summary";

interface FailedResultProps {
  result: QuizResult;
  onRetry: () => void;
  onReview: () => void;
}

export function FailedResult({
  result,
  onRetry,
  onReview,
}: FailedResultProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ReadingPage>
        <ScoreSummary result={result} />
        <MissedAnswers questions={result.missedQuestions} />
      </ReadingPage>
      <ActionBar hasWideGutters>
        <ButtonRow
          primary={{ label: t("common.retry"), onPress: onRetry }}
          secondary={{ label: t("learn.result.review"), onPress: onReview }}
        />
      </ActionBar>
    </>
  );
}
