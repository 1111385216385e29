import { type ReactElement, use, useEffect, useRef, useState } from "react";
import { Platform, TextInput, type TextInputProps, useWindowDimensions } from "react-native";

import { countCharacters, TEXT_LIMITS } from "@/lib/journal/fields";
import { CORNERS, GAPS, TOUCH_SIZE } from "@/lib/look/scales";
import { TYPE } from "@/lib/look/type";

import { AppText } from "./app-text";
import { Column, Row } from "./flow";
import { GROWS_WITH_TEXT, RevealField } from "./keyboard";
import { themedStyles, useLook } from "./look";
import { SETTLING_MS } from "./settling";
import { useSpokenChanges } from "./use-spoken-changes";

interface TextFieldProps extends Omit<TextInputProps, "maxLength" | "style" | "value"> {
  label: string;
  value: string;
  /** For a field whose purpose is plain from its place. Screen readers still get the label. */
  hideLabel?: boolean;
  /** Text is never cut: the counter shows the excess, and the caller holds Save with `fitsLimit`. */
  limit?: number;
  error?: string;
  /** The least height of a multiline field, in lines. */
  lines?: number;
}

export function TextField({
  label,
  hideLabel,
  limit = TEXT_LIMITS.prose,
  error,
  lines = 3,
  autoFocus,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const look = useLook();
  const field = useRef<TextInput>(null);
  const revealField = use(RevealField);
  const reveal = (): void => revealField?.(field.current);
  const [focused, setFocused] = useState(false);
  // Past this height the field scrolls inside, which keeps the caret above the keyboard.
  const maxHeight = useWindowDimensions().height * 0.32;
  const minHeight = Math.min(maxHeight, lines * (TYPE.words.lineHeight ?? 0) + 2 * PADDING);
  const counted = limit < TEXT_LIMITS.prose || input.value.length > limit * 0.9;
  const count = counted ? countCharacters(input.value) : 0;
  const problem = count > limit ? `${count - limit} over the limit` : error;
  useSpokenChanges(problem);
  useEffect(() => {
    if (!autoFocus || !FOCUSES_LATE) return;
    const wait = setTimeout(() => field.current?.focus(), SETTLING_MS);
    return () => clearTimeout(wait);
  }, [autoFocus]);

  return (
    <Column>
      {!hideLabel && (
        <AppText kind="caps" aria-hidden>
          {label}
        </AppText>
      )}
      <TextInput
        ref={field}
        aria-label={label}
        autoFocus={autoFocus && !FOCUSES_LATE}
        placeholderTextColor={look.quiet}
        cursorColor={look.accent}
        keyboardAppearance={look.mode}
        maxFontSizeMultiplier={2}
        onContentSizeChange={focused && revealField ? reveal : undefined}
        onFocus={(event) => {
          setFocused(true);
          reveal();
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && [styles.multiline, { minHeight, maxHeight }],
          focused && styles.focused,
          problem !== undefined && styles.wrong,
        ]}
        {...input}
      />
      {(counted || problem) && (
        <Row align="top">
          <AppText kind="hint" ink="destructive" fill aria-live="polite">
            {problem}
          </AppText>
          {counted && (
            <AppText kind="figureSmall" ink={count > limit ? "destructive" : "quiet"}>
              {`${count}/${limit}`}
            </AppText>
          )}
        </Row>
      )}
    </Column>
  );
}

const PADDING = 11;
/** Android raises no keyboard for a field that takes the focus while its dialog is opening. */
const FOCUSES_LATE = Platform.OS === "android";

const useStyles = themedStyles((look) => ({
  input: {
    fontFamily: TYPE.words.fontFamily,
    fontSize: TYPE.words.fontSize,
    minHeight: TOUCH_SIZE + GAPS.tight,
    paddingHorizontal: 14,
    paddingTop: PADDING,
    paddingBottom: PADDING,
    borderRadius: CORNERS.control,
    borderWidth: 1,
    borderColor: look.hairline,
    outlineWidth: 0,
    outlineStyle: "solid",
    backgroundColor: look.well,
    color: look.strong,
  },
  multiline: { lineHeight: TYPE.words.lineHeight, textAlignVertical: "top", ...GROWS_WITH_TEXT },
  focused: { borderColor: look.accent },
  wrong: { borderColor: look.destructive },
}));
