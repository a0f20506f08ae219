import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { SPACING } from "@/constants/theme";
import { useLessonProgress } from "@/hooks/learn/use-lesson-progress";
import { createStylesHook } from "@/hooks/use-theme";
import type { Lesson } from "@/lib/api/types";

interface ContinueCardProps {
  lessons: readonly Lesson[];
  /** Undefined when all of `lessons` are complete. */
  nextLesson: Lesson | undefined;
}

/** Shows the progress of the whole course, and opens the next lesson. */
export function ContinueCard({
  lessons,
  nextLesson,
}: ContinueCardProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const progressByLessonId = useLessonProgress();
  const count = lessons.length;
  const completedCount = lessons.filter(({ id }) =>
    progressByLessonId.has(id),
  ).length;
  const hasStarted = completedCount > 0;
  const action = hasStarted ? "continue" : "start";
  const overline = t(`learn.course.${nextLesson ? action : "complete"}`);
  const title = nextLesson?.title ?? t("learn.course.completeTitle");
  const detail = hasStarted
    ? t("learn.course.progress", { completedCount, count })
    : t("learn.course.lessonCount", { count });

  return (
    <Card
      accessible
      aria-label={`${overline}: ${title}, ${detail}`}
      onPress={
        nextLesson && (() => router.navigate(`/lessons/${nextLesson.id}`))
      }
      style={styles.card}
    >
      <View style={styles.texts}>
        <AppText variant="overline" color="onFeatureMuted">
          {overline}
        </AppText>
        <AppText variant="sheetTitle" color="onFeature">
          {title}
        </AppText>
        <AppText variant="secondary" color="onFeatureMuted">
          {detail}
        </AppText>
      </View>
      <Icon
        name={nextLesson ? "play-circle" : "check-decagram"}
        size={48}
        color="onFeature"
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    borderColor: colors.featureCard,
    backgroundColor: colors.featureCard,
  },
  texts: { flex: 1, gap: SPACING.xxs },
}));
