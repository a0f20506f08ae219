import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACING } from "@/constants/theme";
import { useDeferCelebration } from "@/hooks/awards/use-defer-celebration";
import { createStylesHook } from "@/hooks/use-theme";

import { AppText } from "./app-text";
import { AppTheme } from "./app-theme";
import { DoubleTapGuard } from "./double-tap-guard";
import { IconButton } from "./icon-button";

const ENTRY_OFFSET = 120;
const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A modal bottom sheet, open while it is mounted. iOS presents one modal at a time, so mount only one. */
export function Sheet(props: SheetProps): ReactNode {
  useDeferCelebration();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView>
        <AppTheme>
          <SheetPanel {...props} />
        </AppTheme>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => offset.set(withTiming(0)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0));
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, { paddingTop: insets.top + SPACING.sm }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, offsetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <AppText role="heading" variant="sheetTitle" style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                label={t("common.close")}
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.md },
          ]}
        >
          {children}
        </ScrollView>
      </Animated.View>
      <DoubleTapGuard />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
  content: {
    gap: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.xl,
  },
}));
