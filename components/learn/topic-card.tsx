import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ServerImage } from "@/components/ui/server-image";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import type { TopicOutline } from "@/lib/learning/topic-outline";

import { LessonList } from "./lesson-list";
import { TopicSummary } from "./topic-summary";

const BANNER_ASPECT_RATIO = 360 / 128;

interface TopicCardProps {
  outline: TopicOutline;
  nextLessonId: string | undefined;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

export function TopicCard({
  outline,
  nextLessonId,
  isExpanded,
  onExpandedChange,
}: TopicCardProps): ReactNode {
  const { topic, lessons, statusText } = outline;
  const hasBanner = isExpanded && topic.image_url !== null;

  if (lessons.length === 0) {
    return (
      <Card>
        <TopicSummary outline={outline} />
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${topic.title}, ${statusText}`}
        aria-expanded={isExpanded}
        onPress={() => onExpandedChange(!isExpanded)}
      >
        {hasBanner && (
          <ServerImage
            url={topic.image_url}
            contentFit="cover"
            style={styles.banner}
          />
        )}
        <View style={styles.summary}>
          <TopicSummary outline={outline} hasThumbnail={!hasBanner}>
            <Icon
              name={isExpanded ? "chevron-up" : "chevron-down"}
              color="muted"
            />
          </TopicSummary>
        </View>
      </Touchable>
      {isExpanded && (
        <LessonList lessons={lessons} nextLessonId={nextLessonId} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  banner: { aspectRatio: BANNER_ASPECT_RATIO },
  summary: {
    paddingLeft: SPACING.card,
    paddingRight: SPACING.cardGap,
    paddingVertical: SPACING.md,
  },
});
