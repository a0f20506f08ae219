import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Circle } from "react-native-svg";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { RADIUS, SPACING } from "@/constants/theme";
import { createStylesHook, useTheme } from "@/hooks/use-theme";

const HOLD_DURATION_MS = 800;
const RELEASE_DURATION_MS = 150;
const RING_SIZE = 56;
const RING_STROKE_WIDTH = 4;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  fill: "none",
  strokeWidth: RING_STROKE_WIDTH,
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface UnlockButtonProps {
  onUnlock: () => void;
}

/** Unlocks after a hold, or at once for a screen reader. It takes the place of the controls and the tab bar. */
export function UnlockButton({ onUnlock }: UnlockButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isHeld, setIsHeld] = useState(false);
  const handleHoldEnd = useEffectEvent(onUnlock);

  // `onLongPress` is cancelled by 10 points of movement, which a finger on a handlebar exceeds.
  useEffect(() => {
    if (!isHeld) return;
    const timeoutId = setTimeout(() => handleHoldEnd(), HOLD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isHeld]);

  return (
    <Pressable
      role="button"
      aria-label={t("record.lock.unlock")}
      // TalkBack sends the action, and VoiceOver sends the tap.
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={onUnlock}
      onAccessibilityTap={onUnlock}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, { marginBottom: insets.bottom }]}
    >
      <HoldRing isHeld={isHeld} />
      <AppText variant="button" selectable={false} style={styles.label}>
        {t("record.lock.hint")}
      </AppText>
    </Pressable>
  );
}

function HoldRing({ isHeld }: { isHeld: boolean }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(isHeld ? 0 : RING_LENGTH, {
      duration: isHeld ? HOLD_DURATION_MS : RELEASE_DURATION_MS,
      easing: Easing.linear,
      // The ring reports progress, so it also fills gradually with reduced motion.
      reduceMotion: ReduceMotion.Never,
    }),
  }));

  return (
    <View style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING_PROPS} stroke={colors.border} />
        <AnimatedCircle
          {...RING_PROPS}
          stroke={colors.accent}
          strokeDasharray={RING_LENGTH}
          transform={`rotate(-90 ${RING_PROPS.cx} ${RING_PROPS.cy})`}
          animatedProps={animatedProps}
        />
      </Svg>
      <Icon name="lock" size={24} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inset,
  },
  label: { flexShrink: 1 },
  ring: {
    alignItems: "center",
    justifyContent: "center",
    width: RING_SIZE,
    height: RING_SIZE,
  },
}));
