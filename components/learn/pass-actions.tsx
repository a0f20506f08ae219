import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { useCourse } from "@/hooks/learn/use-course";
import { useLessonProgress } from "@/hooks/learn/use-lesson-progress";
import type { PassStatus } from "@/hooks/learn/use-save-pass";
import { useGoBack } from "@/hooks/use-go-back";
import type { Lesson } from "@/lib/api/types";
import { findLessonAfter } from "@/lib/learning/next-lesson";

interface PassActionsProps {
  lesson: Lesson;
  status: PassStatus;
  onRetrySave: () => void;
}

export function PassActions({
  lesson,
  status,
  onRetrySave,
}: PassActionsProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack("/learn");
  const lessons = useCourse().content?.lessons ?? [];
  const nextLesson = findLessonAfter(lesson, lessons, useLessonProgress());
  const doneButton = { label: t("common.done"), onPress: goBack };
  const nextButton = nextLesson && {
    label: t("learn.result.nextLesson"),
    onPress: () => router.replace(`/lessons/${nextLesson.id}`),
  };

  if (status === "failed") {
    return <Button label={t("learn.result.saveAgain")} onPress={onRetrySave} />;
  }
  if (status === "guest") {
    return (
      <ButtonRow
        primary={{
          label: t("common.signIn"),
          onPress: () => router.navigate("/sign-in"),
        }}
        secondary={nextButton ?? doneButton}
      />
    );
  }
  if (!nextButton) return <Button {...doneButton} />;

  return (
    <>
      <AppText
        variant="rowDetail"
        color="muted"
        align="center"
        numberOfLines={2}
      >
        {t("learn.result.upNext", { title: nextLesson.title })}
      </AppText>
      <ButtonRow primary={nextButton} secondary={doneButton} />
    </>
  );
}
