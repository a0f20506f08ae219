import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from "react-native-reanimated";

const STAGGER_MS = 120;
const MAX_DELAY_MS = 720;
const START_ROTATION_DEGREES = -40;
const SPRING = { duration: 650, dampingRatio: 0.55 };

interface BadgeEntranceProps extends PropsWithChildren {
  /** Badges that appear together enter in the order of their indices. */
  index: number;
}

/** Scales and rotates a badge into view. Reanimated skips the animation if the system reduces motion. */
export function BadgeEntrance({
  index,
  children,
}: BadgeEntranceProps): ReactNode {
  const progress = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    transform: [
      { scale: progress.get() },
      { rotate: `${(1 - progress.get()) * START_ROTATION_DEGREES}deg` },
    ],
  }));

  useEffect(() => {
    const delayMs = Math.min((index + 1) * STAGGER_MS, MAX_DELAY_MS);
    progress.set(withDelay(delayMs, withSpring(1, SPRING)));
  }, [index, progress]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
