import type { Lesson } from "@/lib/api/types";

const WORDS_PER_MINUTE = 160;

function estimateLessonMinutes({ cards, questions }: Lesson): number {
  const wordCount = cards
    .map(({ text }) => text)
    .concat(questions.flatMap(({ prompt, options }) => [prompt, ...options]))
    .join(" ")
    .split(/\s+/).length;
  return Math.ceil(wordCount / WORDS_PER_MINUTE);
}

/** Each lesson is rounded up to a whole minute, so that a topic's time is the sum of its lessons' times. */
export function estimateReadingSeconds(lessons: readonly Lesson[]): number {
  return lessons.reduce(
    (seconds, lesson) => seconds + estimateLessonMinutes(lesson) * 60,
    0,
  );
}
