import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { explainAnswer, gradeQuiz } from "@/lib/learning/quiz";
import { createQuestions } from "@/tests/support/lesson-fixtures";

describe("gradeQuiz", () => {
  test.each([
    { answers: [1, 1, 1, 1, 1], scorePercent: 100, isPassed: true },
    { answers: [1, 1, 0, 1, 1], scorePercent: 80, isPassed: true },
    { answers: [1, 2, 0, 1, 1], scorePercent: 60, isPassed: false },
    { answers: [1, 1, 1, 0], scorePercent: 75, isPassed: false },
    { answers: [1, 1, 0], scorePercent: 67, isPassed: false },
    { answers: [1], scorePercent: 100, isPassed: true },
    { answers: [0], scorePercent: 0, isPassed: false },
  ])("scores $answers as $scorePercent%", ({ answers, ...expected }) => {
    const result = gradeQuiz(createQuestions(answers.length), answers);

    expect(result).toMatchObject(expected);
  });

  test("counts an unanswered question as incorrect", () => {
    expect(gradeQuiz(createQuestions(5), [1, 1, 1]).isPassed).toBe(false);
  });

  test("lists the missed questions in order", () => {
    const questions = createQuestions(3);

    const { missedQuestions } = gradeQuiz(questions, [0, 1, 2]);

    expect(missedQuestions).toEqual([questions[0], questions[2]]);
  });

  test("passes exactly the scores that the server accepts", () => {
    const answerLists = fc.array(fc.nat(1), { minLength: 1, maxLength: 5 });

    fc.assert(
      fc.property(answerLists, (answers) => {
        const result = gradeQuiz(createQuestions(answers.length), answers);
        expect(result.isPassed).toBe(result.scorePercent >= 80);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe("explainAnswer", () => {
  test("names the correct option if the question has no explanation", () => {
    const [question] = createQuestions(1, { explanation: null });

    expect(explainAnswer(question)).toBe("The answer is: Right");
  });
});
