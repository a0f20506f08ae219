import { type ComponentPropsWithRef, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

interface Pager {
  pageIndex: number;
  showPage: (index: number) => void;
  scrollViewProps: ComponentPropsWithRef<typeof ScrollView>;
}

/** Drives a horizontal scroll view whose pages change by swipe or by `showPage`. */
export function usePager(pageCount: number, pageWidth: number): Pager {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  // It lags `pageIndex` while `showPage` animates, and must not undo that call.
  const visibleIndexRef = useRef(0);
  const [pageIndex, setPageIndex] = useState(0);

  function showPage(index: number): void {
    setPageIndex(index);
    scrollViewRef.current?.scrollTo({
      x: index * pageWidth,
      animated: !isMotionReduced,
    });
  }

  function trackOffset(offsetX: number): void {
    const nearestIndex = Math.round(offsetX / pageWidth);
    const index = Math.max(0, Math.min(nearestIndex, pageCount - 1));
    if (index === visibleIndexRef.current) return;
    visibleIndexRef.current = index;
    setPageIndex(index);
  }

  return {
    pageIndex,
    showPage,
    scrollViewProps: {
      ref: scrollViewRef,
      horizontal: true,
      pagingEnabled: true,
      showsHorizontalScrollIndicator: false,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => trackOffset(nativeEvent.contentOffset.x),
    },
  };
}
