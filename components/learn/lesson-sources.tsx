import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Divider } from "@/components/ui/divider";
import { SPACING } from "@/constants/theme";
import type { Lesson } from "@/lib/api/types";
import { formatDate } from "@/lib/format/dates";

/** A lesson's rules, the date of its facts, and the disclaimer. */
export function LessonSources({ lesson }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation();
  const { rules, facts_date } = lesson;
  const sentences = [
    rules && t("learn.lesson.sources", { rules }),
    // A date with no time is parsed as UTC, which is the previous day west of Greenwich.
    facts_date &&
      t("learn.lesson.factsDate", {
        date: formatDate(`${facts_date}T00:00:00`),
      }),
    t("learn.disclaimer"),
  ];

  return (
    <View style={styles.sources}>
      <Divider />
      <AppText variant="label" weight="medium" color="muted">
        {sentences.filter(Boolean).join(" ")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  sources: { gap: SPACING.sm },
});
