import type { ReactNode } from "react";
import { Text } from "react-native";

import { themedStyles } from "@/components/kit/look";
import { type Span, withLongestMarks } from "@/lib/journal/search/marks";
import { tinted } from "@/lib/look/colour";
import { FACES } from "@/lib/look/type";

/** One letter can match a dozen times, and each mark is a view to make. */
const MOST_MARKS = 4;

/** Goes inside a text. A mark is bold too, for someone who cannot see its colour. */
export function Marked({ spans }: { spans: readonly Span[] }): ReactNode {
  const { mark } = useStyles();
  return withLongestMarks(spans, MOST_MARKS).map(({ text, marked }, at) =>
    marked ? (
      <Text key={at} testID="match" style={mark}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const useStyles = themedStyles((look) => ({
  mark: {
    fontFamily: FACES.strong,
    color: look.strong,
    borderRadius: 4,
    backgroundColor: tinted(look.card, look.accent, 0.26),
  },
}));
