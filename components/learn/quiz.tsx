import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { LessonQuestion } from "@/lib/api/types";
import {
  countRequiredAnswers,
  gradeQuiz,
  type QuizResult,
} from "@/lib/learning/quiz";

import { LeaveGuard } from "./leave-guard";
import { LessonHeader } from "./lesson-header";
import { QuizQuestion } from "./quiz-question";

interface QuizProps {
  questions: readonly LessonQuestion[];
  onFinish: (result: QuizResult) => void;
}

export function Quiz({ questions, onFinish }: QuizProps): ReactNode {
  const { t } = useTranslation();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answerIndices, setAnswerIndices] = useState<number[]>([]);
  const question = questions[questionIndex];
  const questionCount = questions.length;
  const requiredCount = countRequiredAnswers(questionCount);
  const continueButton =
    questionIndex < questionCount - 1
      ? {
          label: t("learn.quiz.nextQuestion"),
          onPress: () => setQuestionIndex(questionIndex + 1),
        }
      : {
          label: t("learn.quiz.showResult"),
          onPress: () => onFinish(gradeQuiz(questions, answerIndices)),
        };

  return (
    <>
      <LessonHeader
        title={t("learn.quiz.title")}
        step={{ index: questionIndex, count: questionCount }}
      />
      {question && (
        <QuizQuestion
          key={questionIndex}
          question={question}
          hint={t("learn.quiz.goal", { requiredCount, questionCount })}
          isAnswered={questionIndex < answerIndices.length}
          continueButton={continueButton}
          onAnswer={(index) => setAnswerIndices([...answerIndices, index])}
        />
      )}
      {answerIndices.length > 0 && <LeaveGuard subject="quiz" />}
    </>
  );
}
