import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LessonFlow } from "@/components/learn/lesson-flow";
import { LessonHeader } from "@/components/learn/lesson-header";
import { MissingLesson } from "@/components/learn/missing-lesson";
import { Screen } from "@/components/ui/screen";
import { useDeferCelebration } from "@/hooks/awards/use-defer-celebration";
import { useLessonSnapshot } from "@/hooks/learn/use-lesson-snapshot";

export default function LessonScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const lesson = useLessonSnapshot(id);
  useDeferCelebration();

  return (
    <Screen>
      {lesson ? (
        <LessonFlow key={id} lesson={lesson} />
      ) : (
        <>
          <LessonHeader title={t("learn.lesson.title")} />
          <MissingLesson key={id} />
        </>
      )}
    </Screen>
  );
}
