import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Tag } from "@/components/ui/tag";
import { SPACING } from "@/constants/theme";
import { useIsCompact } from "@/hooks/use-is-compact";
import type { LessonCard } from "@/lib/api/types";

import { LessonImage } from "./lesson-image";

const TAGS_BY_KIND = {
  law: { tone: "solid", icon: "scale-balance" },
  advice: { tone: "warning", icon: "lightbulb-on" },
} as const;

export function CardContent({ card }: { card: LessonCard }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const paragraphs = card.text.trim().split(/\s*\n\s*\n\s*/);

  return (
    <>
      <LessonImage source={card} />
      <View style={styles.texts}>
        {card.kind && (
          <View style={styles.tagRow}>
            <Tag
              label={t(`learn.lesson.kind.${card.kind}`)}
              {...TAGS_BY_KIND[card.kind]}
            />
          </View>
        )}
        {card.heading !== null && (
          <AppText
            role="heading"
            variant={isCompact ? "sheetTitle" : "pageTitle"}
          >
            {card.heading}
          </AppText>
        )}
        {paragraphs.map((paragraph, index) => (
          <AppText key={index} variant={isCompact ? "body" : "reading"}>
            {paragraph}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, gap: SPACING.cardGap },
  tagRow: { flexDirection: "row" },
});
