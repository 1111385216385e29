import { createContext, type RefObject, useRef } from "react";
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ScrollViewProps,
  TextInput,
  type View,
} from "react-native";

import { GAPS } from "@/lib/look/scales";

/** Scrolls the focused field into view. Browsers do that themselves, so they get none. */
export const RevealField = createContext<(() => void) | undefined>(undefined);

/** A phone's multiline field grows by itself; a browser's has to be told to. */
export const GROWS_WITH_TEXT: object = Platform.OS === "web" ? { fieldSizing: "content" } : {};

/** Keeps the focused field inside `frame` as the keyboard shortens it or the field grows. */
export function useFieldReveal(
  frame: RefObject<View | null>,
  scrollTo: (offset: number) => void,
): { reveal?: () => void; scrollProps: ScrollViewProps } {
  const offset = useRef(0);
  // A page of text alone has nothing else that would let the arrow keys scroll it.
  if (Platform.OS === "web") return { scrollProps: { tabIndex: 0 } };

  const reveal = (): void => {
    TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, fieldTop, _w, fieldHeight) => {
      frame.current?.measureInWindow((_frameX, frameTop, _frameWidth, frameHeight) => {
        const hidden = fieldTop + fieldHeight + 2 * GAPS.inset - (frameTop + frameHeight);
        if (hidden > 0 && frameHeight > 0) scrollTo(offset.current + hidden);
      });
    });
  };
  const onScroll = (event: NativeSyntheticEvent<NativeScrollEvent>): void => {
    offset.current = event.nativeEvent.contentOffset.y;
  };
  const scrollProps: ScrollViewProps = {
    onLayout: reveal,
    onScroll,
    scrollEventThrottle: 50,
    keyboardShouldPersistTaps: "handled",
  };
  return { reveal, scrollProps };
}
