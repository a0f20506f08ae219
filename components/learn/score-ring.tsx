import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { AppText } from "@/components/ui/app-text";
import { SPACING } from "@/constants/theme";
import { useIsCompact } from "@/hooks/use-is-compact";
import { useTheme } from "@/hooks/use-theme";
import type { QuizResult } from "@/lib/learning/quiz";

const REGULAR_SIZE = 156;
const COMPACT_SIZE = 112;
const RING_RADIUS = 45;
const STROKE_WIDTH = 9;
/** Measured between the centres of two round line ends. */
const ARC_GAP = STROKE_WIDTH + 3;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

/** The score inside a ring of one arc for each question. */
export function ScoreRing({ result }: { result: QuizResult }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const size = useIsCompact() ? COMPACT_SIZE : REGULAR_SIZE;
  const { correctCount, questionCount } = result;
  const arcLength = CIRCUMFERENCE / questionCount - ARC_GAP;
  const startDegrees = (ARC_GAP / 2 / CIRCUMFERENCE) * 360 - 90;

  return (
    <View
      accessible
      role="img"
      aria-label={t("learn.result.score", { correctCount, questionCount })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg
        viewBox="-50 -50 100 100"
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}
      >
        {Array.from({ length: questionCount }, (_, index) => (
          <Circle
            key={index}
            r={RING_RADIUS}
            fill="none"
            stroke={index < correctCount ? colors.accent : colors.divider}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
            transform={`rotate(${startDegrees + (index * 360) / questionCount})`}
          />
        ))}
      </Svg>
      <AppText variant="figureLarge">
        {correctCount}/{questionCount}
      </AppText>
      <AppText variant="rowDetail" color="muted">
        {t("learn.result.correct")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: "center",
    justifyContent: "center",
    marginBottom: SPACING.xs,
  },
});
