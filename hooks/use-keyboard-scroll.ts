import { type ComponentPropsWithRef, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

// Less than the height of any on-screen keyboard, and more than any other change of layout.
const MIN_KEYBOARD_SHARE_OF_WINDOW = 0.2;

interface KeyboardScroll {
  isKeyboardOpen: boolean;
  scrollProps: ComponentPropsWithRef<typeof ScrollView>;
}

/** For a scroll view inside `Screen` that ends with a form: keeps that end visible while the keyboard shrinks it. */
export function useKeyboardScroll(): KeyboardScroll {
  const windowHeight = useSafeAreaFrame().height;
  const scrollRef = useRef<ScrollView>(null);
  const maxHeight = useRef(0);
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);

  function handleHeightChange(height: number): void {
    maxHeight.current = Math.max(maxHeight.current, height);
    const isShrunk =
      maxHeight.current - height > windowHeight * MIN_KEYBOARD_SHARE_OF_WINDOW;
    setIsKeyboardOpen(isShrunk);
    if (isShrunk) scrollRef.current?.scrollToEnd();
  }

  return {
    isKeyboardOpen,
    scrollProps: {
      ref: scrollRef,
      onLayout: (event) => handleHeightChange(event.nativeEvent.layout.height),
      onContentSizeChange: () => {
        if (isKeyboardOpen) scrollRef.current?.scrollToEnd();
      },
    },
  };
}
