import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { ActionBar } from "@/components/ui/action-bar";
import { ButtonRow } from "@/components/ui/button-row";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { usePager } from "@/hooks/learn/use-pager";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { Lesson } from "@/lib/api/types";

import { CardContent } from "./card-content";
import { LessonHeader } from "./lesson-header";
import { LessonSources } from "./lesson-sources";
import { ReadingPage } from "./reading-page";

interface LessonCardsProps {
  lesson: Lesson;
  onStartQuiz: () => void;
}

export function LessonCards({
  lesson,
  onStartQuiz,
}: LessonCardsProps): ReactNode {
  const { t } = useTranslation();
  const { width } = useSafeAreaFrame();
  const count = lesson.cards.length;
  const { pageIndex, showPage, scrollViewProps } = usePager(count, width);
  useAnnouncement(lesson.cards[pageIndex]?.text ?? "");
  const backButton = {
    label: t("common.back"),
    onPress: () => showPage(pageIndex - 1),
  };
  const isLastCard = pageIndex === count - 1;
  const forwardButton = isLastCard
    ? { label: t("learn.lesson.startQuiz"), onPress: onStartQuiz }
    : { label: t("learn.lesson.next"), onPress: () => showPage(pageIndex + 1) };

  return (
    <>
      <LessonHeader title={lesson.title} step={{ index: pageIndex, count }} />
      <ScrollView testID="lesson-cards" {...scrollViewProps}>
        {lesson.cards.map((card, index) => (
          <View
            key={index}
            collapsable={false}
            aria-hidden={index !== pageIndex}
            style={[styles.page, { width }]}
          >
            <ReadingPage>
              <CardContent card={card} />
              <LessonSources lesson={lesson} />
            </ReadingPage>
          </View>
        ))}
      </ScrollView>
      <ActionBar hasWideGutters>
        <ButtonRow
          primary={forwardButton}
          secondary={pageIndex > 0 ? backButton : undefined}
        />
        {isLastCard && <DoubleTapGuard />}
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  page: { height: "100%" },
});
