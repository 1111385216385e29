import { createContext, type RefObject, useRef } from "react";
import {
  Keyboard,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ScrollViewProps,
  type TextInput,
  type View,
} from "react-native";
import { create } from "zustand";

import { GAPS } from "@/lib/look/scales";

type Reveal = (field: TextInput | null) => void;

/** Scrolls the focused field into view. */
export const RevealField = createContext<Reveal | undefined>(undefined);

/** A phone's multiline field grows by itself; a browser's has to be told to. */
export const GROWS_WITH_TEXT: object = Platform.OS === "web" ? { fieldSizing: "content" } : {};

const revealInBrowser: Reveal = (field) => {
  if (field?.isFocused()) (field as unknown as Element).scrollIntoView({ block: "nearest" });
};

/** Keeps the focused field inside `frame` as the keyboard shortens it or the field grows. */
export function useFieldReveal(
  frame: RefObject<View | null>,
  scrollTo: (offset: number) => void,
): { reveal: Reveal; scrollProps: ScrollViewProps } {
  const offset = useRef(0);
  // Only a field of its own: the keyboard shortens hidden pages too, and they must stay put.
  const lastField = useRef<TextInput>(null);
  // A page of text alone has nothing else that would let the arrow keys scroll it.
  if (Platform.OS === "web") return { reveal: revealInBrowser, scrollProps: { tabIndex: 0 } };

  const reveal: Reveal = (field) => {
    if (!field?.isFocused()) return;
    lastField.current = field;
    field.measureInWindow((_x, fieldTop, _w, fieldHeight) => {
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
    onLayout: () => reveal(lastField.current),
    onScroll,
    scrollEventThrottle: 50,
    keyboardShouldPersistTaps: "handled",
  };
  return { reveal, scrollProps };
}

const useKeyboard = create(() => ({ frame: Keyboard.metrics?.() }));
// iOS shortens the page before its keyboard rises, and a field must shrink with it.
const [SHOW, HIDE] =
  Platform.OS === "ios"
    ? (["keyboardWillShow", "keyboardWillHide"] as const)
    : (["keyboardDidShow", "keyboardDidHide"] as const);
Keyboard.addListener(SHOW, ({ endCoordinates }) => useKeyboard.setState({ frame: endCoordinates }));
Keyboard.addListener(HIDE, () => useKeyboard.setState({ frame: undefined }));

/** How much of the window the keyboard covers. A browser shortens the window instead. */
export function useKeyboardHeight(): number {
  return useKeyboard(({ frame }) => frame?.height ?? 0);
}

/** Missing while it is down, and when iOS reports 0 because it prefers cross-fades. */
export function useKeyboardTop(): number | undefined {
  return useKeyboard(({ frame }) => frame?.screenY || undefined);
}
