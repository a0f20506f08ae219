import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";

import type { HapticKind, HapticsService } from "@/lib/services";

const FEEDBACK_BY_KIND: Record<HapticKind, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: HapticsService = {
  playFeedback: (kind) => void FEEDBACK_BY_KIND[kind](),
};
