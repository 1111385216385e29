import { t } from "@lingui/core/macro";
import { type ReactElement, useRef } from "react";
import { TextInput, type TextInputProps, useWindowDimensions } from "react-native";

import { countCharacters, TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { CORNERS, GAPS, TOUCH_SIZE } from "@/lib/look/scales";
import { TYPE } from "@/lib/look/type";

import { AppText } from "./app-text";
import { Column, Row } from "./flow";
import { GROWS_WITH_TEXT, useKeyboardHeight } from "./keyboard";
import { themedStyles, useLook } from "./look";
import { useFieldFocus } from "./use-field-focus";
import { useSpokenChanges } from "./use-spoken-changes";

interface TextFieldProps extends Omit<TextInputProps, "maxLength" | "style" | "value"> {
  label: string;
  value: string;
  /** For a field whose purpose is plain from its place. Screen readers still get the label. */
  hideLabel?: boolean;
  /** Stands over the field, which stays short enough to keep it in view while typing. */
  question?: string;
  /** Text is never cut: the counter shows the excess, and the caller holds Save with `fitsLimit`. */
  limit?: number;
  error?: string;
  /** The least height of a multiline field, in lines. */
  lines?: number;
}

export function TextField({
  label,
  hideLabel,
  question,
  limit = TEXT_LIMITS.prose,
  error,
  lines = 3,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const look = useLook();
  const field = useRef<TextInput>(null);
  const [focused, focusProps] = useFieldFocus(field, input);
  const room = useWindowDimensions().height - useKeyboardHeight();
  const underQuestion = question ? Math.max(TWO_LINES, room - QUESTION_AND_BARS) : room;
  // Past this height the field scrolls inside, which keeps the caret above the keyboard.
  const maxHeight = Math.min(room * 0.55, underQuestion);
  const minHeight = Math.min(maxHeight, lines * (TYPE.words.lineHeight ?? 0) + 2 * PADDING);
  // An answer to a question is not hurried by a counter until the limit is near.
  const counted = (limit < TEXT_LIMITS.prose && !question) || input.value.length > limit * 0.9;
  const count = counted ? countCharacters(input.value) : 0;
  const excess = count - limit;
  const problem =
    excess > 0 ? t({ message: `${excess} over the limit`, comment: "Characters" }) : error;
  useSpokenChanges(problem);

  return (
    <Column>
      {!hideLabel && question !== label && (
        <AppText kind="caps" aria-hidden>
          {label}
        </AppText>
      )}
      {question ? (
        <AppText kind="subheading" aria-hidden={question === label} maxFontSizeMultiplier={1.4}>
          {question}
        </AppText>
      ) : null}
      <TextInput
        ref={field}
        aria-label={label}
        placeholderTextColor={look.quiet}
        cursorColor={look.accent}
        keyboardAppearance={look.mode}
        maxFontSizeMultiplier={2}
        style={[
          styles.input,
          input.multiline && [styles.multiline, { minHeight, maxHeight }],
          focused && styles.focused,
          problem !== undefined && styles.wrong,
        ]}
        {...input}
        {...focusProps}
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
const TWO_LINES = 72;
const QUESTION_AND_BARS = 290;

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
  // Not the accent, which in a warm palette would pass for an error.
  focused: { borderColor: look.soft, backgroundColor: look.card },
  wrong: { borderColor: look.destructive },
}));
