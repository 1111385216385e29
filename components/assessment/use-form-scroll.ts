import { type RefObject, useEffect, useRef } from "react";
import type { ScrollView, ScrollViewProps, View } from "react-native";

import { GAPS } from "@/lib/look/scales";
import { useCalmMotion } from "@/lib/state/surroundings";

interface FormScroll {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the scroll view's one child. */
  contentRef: RefObject<View | null>;
  /** For the row or the heading of the area in hand. */
  inHandRef: RefObject<View | null>;
  /** Scrolls no further than it must. */
  showInHand: () => void;
}

/** Goes back to the top whenever `topKey` changes. */
export function useFormScroll(topKey: string): FormScroll {
  const animated = !useCalmMotion();
  const ref = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const inHandRef = useRef<View>(null);
  const view = useRef({ top: 0, height: 0 });
  useEffect(() => {
    if (view.current.top > 0) ref.current?.scrollTo({ y: 0, animated: false });
  }, [topKey]);

  const showInHand = (): void => {
    if (!contentRef.current) return;
    inHandRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const showingEnd = Math.max(view.current.top, top + height + GAPS.row - view.current.height);
      ref.current?.scrollTo({ y: Math.min(top - GAPS.row, showingEnd), animated });
    });
  };
  const scrollProps: FormScroll["scrollProps"] = {
    ref,
    onLayout: ({ nativeEvent }) => void (view.current.height = nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => void (view.current.top = nativeEvent.contentOffset.y),
    scrollEventThrottle: 50,
  };
  return { scrollProps, contentRef, inHandRef, showInHand };
}
