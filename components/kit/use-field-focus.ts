import { type RefObject, use, useEffect, useEffectEvent, useState } from "react";
import { Platform, type TextInput, type TextInputProps } from "react-native";

import { isLocked } from "@/lib/device/lock-status";

import { RevealField } from "./keyboard";

type FocusProps = Pick<TextInputProps, "autoFocus" | "onFocus" | "onBlur" | "onContentSizeChange">;

/** Android raises no keyboard for a field that takes the focus while its dialog is opening. */
const FOCUSES_LATE = Platform.OS === "android";
/** A modal's `onShow` comes before its window has the focus, and no event follows. */
const WINDOW_FOCUS_MS = 300;

/** Whether a field has the focus, and the props that keep it in view while it does. */
export function useFieldFocus(
  field: RefObject<TextInput | null>,
  { value, autoFocus, onFocus, onBlur }: TextInputProps,
): [focused: boolean, props: FocusProps] {
  const [focused, setFocused] = useState(false);
  const revealField = use(RevealField);
  const reveal = (): void => revealField?.(field.current);

  // A field is emptied when its text becomes a row above it, which pushes it down the page.
  const blank = value === "";
  const revealAgain = useEffectEvent(reveal);
  useEffect(() => {
    if (blank) revealAgain();
  }, [blank]);

  useEffect(() => {
    if (!autoFocus || !FOCUSES_LATE) return;
    const wait = setTimeout(() => field.current?.focus(), WINDOW_FOCUS_MS);
    return () => clearTimeout(wait);
  }, [autoFocus, field]);

  return [
    focused,
    {
      autoFocus: autoFocus && !FOCUSES_LATE,
      // A browser follows the caret by itself.
      onContentSizeChange: focused && Platform.OS !== "web" ? reveal : undefined,
      onFocus: (event) => {
        if (isLocked()) return field.current?.blur();
        setFocused(true);
        reveal();
        onFocus?.(event);
      },
      onBlur: (event) => {
        setFocused(false);
        onBlur?.(event);
      },
    },
  ];
}
