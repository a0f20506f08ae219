import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { CompletionStatus } from "@/components/ui/completion-status";
import { IconTile } from "@/components/ui/icon-tile";
import { ProgressBar } from "@/components/ui/progress-bar";
import { ServerImage } from "@/components/ui/server-image";
import { RADIUS, SPACING } from "@/constants/theme";
import type { TopicOutline } from "@/lib/learning/topic-outline";

const THUMBNAIL_SIZE = 72;
/** Above this font scale, a long word no longer fits beside the thumbnail. */
const MAX_TITLE_SCALE = 1.6;

interface TopicSummaryProps extends PropsWithChildren {
  outline: TopicOutline;
  hasThumbnail?: boolean;
}

/** A topic's title and progress. `children` come at the end of the row. */
export function TopicSummary({
  outline: { topic, progress, statusText },
  hasThumbnail = true,
  children,
}: TopicSummaryProps): ReactNode {
  const { completedCount, lessonCount, isComplete } = progress;
  return (
    <View style={styles.row}>
      {hasThumbnail && (
        <ServerImage
          url={topic.image_url}
          contentFit="cover"
          fallback={<IconTile icon="school" size={THUMBNAIL_SIZE} />}
          style={styles.thumbnail}
        />
      )}
      <View style={styles.texts}>
        <AppText variant="section" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {topic.title}
        </AppText>
        <View style={styles.status}>
          <CompletionStatus
            text={statusText}
            isComplete={isComplete}
            style={styles.statusText}
          />
        </View>
        {lessonCount > 0 && (
          <ProgressBar
            fraction={completedCount / lessonCount}
            label={topic.title}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    aspectRatio: 1,
    borderRadius: RADIUS.tile,
  },
  texts: { flex: 1, gap: SPACING.xxs },
  status: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    marginBottom: SPACING.xs,
  },
  statusText: { flexShrink: 1 },
});
