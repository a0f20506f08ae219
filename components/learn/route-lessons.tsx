import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { SectionHeader } from "@/components/ui/section-header";
import { TextLink } from "@/components/ui/text-link";
import { SPACING } from "@/constants/theme";
import { useCourse } from "@/hooks/learn/use-course";
import { useLessonProgress } from "@/hooks/learn/use-lesson-progress";
import type { RouteFeature } from "@/lib/api/types";
import { selectRouteLessons } from "@/lib/learning/route-lessons";

import { LessonList } from "./lesson-list";

const COLLAPSED_LESSON_COUNT = 3;

interface RouteLessonsProps {
  features: readonly RouteFeature[];
}

/** A card of the lessons that a route calls for. It renders nothing if there are none. */
export function RouteLessons({ features }: RouteLessonsProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const lessons = selectRouteLessons(
    features,
    useCourse().content?.lessons ?? [],
    useLessonProgress(),
  );
  const toggleLabel = isExpanded
    ? t("learn.routeLessons.showFewer")
    : t("learn.routeLessons.showAll", { count: lessons.length });
  if (lessons.length === 0) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <SectionHeader title={t("learn.routeLessons.title")} />
      </View>
      <LessonList
        lessons={
          isExpanded ? lessons : lessons.slice(0, COLLAPSED_LESSON_COUNT)
        }
      />
      {lessons.length > COLLAPSED_LESSON_COUNT && (
        <>
          <Divider />
          <View style={styles.footer}>
            <TextLink
              label={toggleLabel}
              icon={isExpanded ? "chevron-up" : "chevron-down"}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.md },
  footer: { paddingHorizontal: SPACING.card },
});
