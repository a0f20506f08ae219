import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SessionExpiredNotice } from "@/components/account/session-expired-notice";
import { InlineCelebration } from "@/components/awards/inline-celebration";
import { ActionBar } from "@/components/ui/action-bar";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { SPACING } from "@/constants/theme";
import { useCourse } from "@/hooks/learn/use-course";
import { useLessonProgress } from "@/hooks/learn/use-lesson-progress";
import { type PassStatus, useSavePass } from "@/hooks/learn/use-save-pass";
import { useIsOnline } from "@/hooks/use-is-online";
import type { Lesson } from "@/lib/api/types";
import type { QuizResult } from "@/lib/learning/quiz";
import { buildTopicOutline } from "@/lib/learning/topic-outline";

import { LeaveGuard } from "./leave-guard";
import { MissedAnswers } from "./missed-answers";
import { PassActions } from "./pass-actions";
import { ReadingPage } from "./reading-page";
import { ScoreSummary } from "./score-summary";
import { TopicSummary } from "./topic-summary";

const NOTICES = {
  guest: { tone: "accent", icon: "account-plus" },
  failed: { tone: "error", icon: "alert-circle" },
  saved: { tone: "neutral", icon: "cloud-upload-outline" },
} as const;

interface PassedResultProps {
  lesson: Lesson;
  result: QuizResult;
}

export function PassedResult({ lesson, result }: PassedResultProps): ReactNode {
  const { status, retrySave } = useSavePass({
    lessonId: lesson.id,
    scorePercent: result.scorePercent,
  });

  return (
    <>
      <ReadingPage>
        <ScoreSummary result={result} />
        <View style={styles.cards}>
          <SaveNotice status={status} />
          <InlineCelebration />
          <SessionExpiredNotice />
          {status !== "guest" && (
            <TopicProgressCard topicId={lesson.topic_id} />
          )}
          <MissedAnswers questions={result.missedQuestions} />
        </View>
      </ReadingPage>
      <ActionBar hasWideGutters>
        <PassActions lesson={lesson} status={status} onRetrySave={retrySave} />
      </ActionBar>
      {status === "failed" && <LeaveGuard subject="unsavedPass" />}
    </>
  );
}

/** Says where the result is, unless it is on its way to the server. */
function SaveNotice({ status }: { status: PassStatus }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (status === "saving" || (status === "saved" && isOnline)) return null;

  return (
    <Notice
      title={t(`learn.result.saveStatus.${status}.title`)}
      message={t(`learn.result.saveStatus.${status}.message`)}
      {...NOTICES[status]}
    />
  );
}

/** Renders nothing if the topic was archived while the lesson was open. */
function TopicProgressCard({ topicId }: { topicId: string }): ReactNode {
  const { content } = useCourse();
  const progressByLessonId = useLessonProgress();
  const topic = content?.topics.find(({ id }) => id === topicId);
  if (!content || !topic) return null;

  return (
    <Card>
      <TopicSummary
        outline={buildTopicOutline(topic, content.lessons, progressByLessonId)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.cardGap },
});
