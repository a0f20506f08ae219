import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { HeaderBar } from "@/components/ui/header-bar";
import { IconButton } from "@/components/ui/icon-button";
import { RADIUS, SPACING } from "@/constants/theme";
import { useGoBack } from "@/hooks/use-go-back";
import { createStylesHook } from "@/hooks/use-theme";

interface LessonHeaderProps {
  title: string;
  /** The current card or question. */
  step?: { index: number; count: number };
}

export function LessonHeader({ title, step }: LessonHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack("/learn");

  return (
    <View style={styles.header}>
      <HeaderBar>
        <IconButton
          icon="close"
          label={t("learn.lesson.close")}
          onPress={goBack}
        />
        <AppText
          role="heading"
          variant="barTitle"
          weight="bold"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {step && (
          <AppText variant="rowDetail" color="muted">
            {t("learn.lesson.position", {
              number: step.index + 1,
              total: step.count,
            })}
          </AppText>
        )}
      </HeaderBar>
      {step && (
        <View aria-hidden style={styles.segments}>
          {Array.from({ length: step.count }, (_, index) => (
            <View
              key={index}
              style={[styles.segment, index <= step.index && styles.reached]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Widens the bar's gutters to those of a reading page.
  header: { paddingHorizontal: SPACING.xl - SPACING.lg },
  title: { flex: 1 },
  segments: {
    flexDirection: "row",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.accent },
}));
