import { useRouter } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Divider } from "@/components/ui/divider";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { SIZE, SPACING } from "@/constants/theme";
import { useLessonProgress } from "@/hooks/learn/use-lesson-progress";
import { createStylesHook } from "@/hooks/use-theme";
import type { Lesson } from "@/lib/api/types";
import { formatDuration } from "@/lib/format/durations";
import { estimateReadingSeconds } from "@/lib/learning/reading-time";

interface LessonListProps {
  lessons: readonly Lesson[];
  nextLessonId?: string;
}

/** Rows that open lessons. They span a card that has no padding. */
export function LessonList({
  lessons,
  nextLessonId,
}: LessonListProps): ReactNode {
  const progressByLessonId = useLessonProgress();
  return lessons.map((lesson) => (
    <Fragment key={lesson.id}>
      <Divider />
      <LessonRow
        lesson={lesson}
        isComplete={progressByLessonId.has(lesson.id)}
        isNext={lesson.id === nextLessonId}
      />
    </Fragment>
  ));
}

interface LessonRowProps {
  lesson: Lesson;
  isComplete: boolean;
  isNext: boolean;
}

function LessonRow({ lesson, isComplete, isNext }: LessonRowProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const detail = isNext
    ? t("learn.lesson.upNext")
    : formatDuration(estimateReadingSeconds([lesson]));
  const incompleteIcon = isNext ? "play-circle-outline" : "circle-outline";

  return (
    <Touchable
      aria-label={`${lesson.title}, ${isComplete ? t("learn.lesson.done") : detail}`}
      onPress={() => router.navigate(`/lessons/${lesson.id}`)}
      style={[styles.row, isNext && styles.nextRow]}
    >
      <Icon
        name={isComplete ? "check-circle" : incompleteIcon}
        size={24}
        color={isComplete || isNext ? "accent" : "muted"}
      />
      <AppText variant="row" style={styles.title}>
        {lesson.title}
      </AppText>
      <AppText variant="rowDetail" color={isNext ? "accent" : "muted"}>
        {detail}
      </AppText>
      <Icon name="chevron-right" size={20} color="muted" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: SIZE.button,
    paddingLeft: SPACING.card,
    paddingRight: SPACING.cardGap,
    paddingVertical: SPACING.sm,
  },
  nextRow: { backgroundColor: colors.accentTint },
  title: { flex: 1, marginLeft: SPACING.md, marginRight: SPACING.sm },
}));
