import type { LessonQuestion } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";

export const PASS_PERCENT = 80;

export interface QuizResult {
  questionCount: number;
  correctCount: number;
  scorePercent: number;
  isPassed: boolean;
  missedQuestions: LessonQuestion[];
}

export function countRequiredAnswers(questionCount: number): number {
  return Math.ceil((questionCount * PASS_PERCENT) / 100);
}

/** `answerIndices` holds the chosen option of each question. A missing answer is incorrect. */
export function gradeQuiz(
  questions: readonly LessonQuestion[],
  answerIndices: readonly number[],
): QuizResult {
  const missedQuestions = questions.filter(
    ({ correct_index }, index) => answerIndices[index] !== correct_index,
  );
  const questionCount = questions.length;
  const correctCount = questionCount - missedQuestions.length;
  return {
    questionCount,
    correctCount,
    scorePercent: Math.round((correctCount * 100) / questionCount),
    isPassed: correctCount >= countRequiredAnswers(questionCount),
    missedQuestions,
  };
}

/** Returns the editor's explanation, or else names the correct option. */
export function explainAnswer(question: LessonQuestion): string {
  const answer = question.options[question.correct_index] ?? "";
  return question.explanation ?? i18n.t("learn.quiz.solution", { answer });
}
