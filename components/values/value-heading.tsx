import type { ReactElement } from "react";

import { UserText } from "@/components/kit/user-text";
import { useWindowShape } from "@/components/kit/window-shape";
import type { Value } from "@/lib/journal/schema";
import { valueWord } from "@/lib/language/value-words";

/** A letter of the largest type, with its share of a card's padding. */
const WIDTH_PER_LETTER = 24;

/** A value's word, as large as fits on one line. */
export function ValueHeading({ value }: { value: Value }): ReactElement {
  const { largeText, pageWidth } = useWindowShape();
  const word = valueWord(value);
  const fits = word.length * WIDTH_PER_LETTER <= pageWidth;
  return (
    <UserText
      kind={largeText ? "subheading" : fits ? "display" : "headline"}
      ink="accent"
      level={2}
    >
      {word}
    </UserText>
  );
}
