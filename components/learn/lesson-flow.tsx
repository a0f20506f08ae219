import { type ReactNode, useState } from "react";

import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import type { Lesson } from "@/lib/api/types";
import type { QuizResult } from "@/lib/learning/quiz";

import { FailedResult } from "./failed-result";
import { LessonCards } from "./lesson-cards";
import { LessonHeader } from "./lesson-header";
import { PassedResult } from "./passed-result";
import { Quiz } from "./quiz";

type Stage =
  { name: "cards" } | { name: "quiz" } | { name: "result"; result: QuizResult };

/** A lesson from its first card, through the quiz, to the result. */
export function LessonFlow({ lesson }: { lesson: Lesson }): ReactNode {
  const [stage, setStage] = useState<Stage>({ name: "cards" });

  function startQuiz(): void {
    setStage({ name: "quiz" });
  }

  if (stage.name === "cards") {
    return <LessonCards lesson={lesson} onStartQuiz={startQuiz} />;
  }
  if (stage.name === "quiz") {
    return (
      <Quiz
        questions={lesson.questions}
        onFinish={(result) => setStage({ name: "result", result })}
      />
    );
  }

  return (
    <>
      <LessonHeader title={lesson.title} />
      {stage.result.isPassed ? (
        <PassedResult lesson={lesson} result={stage.result} />
      ) : (
        <FailedResult
          result={stage.result}
          onRetry={startQuiz}
          onReview={() => setStage({ name: "cards" })}
        />
      )}
      <DoubleTapGuard />
    </>
  );
}
