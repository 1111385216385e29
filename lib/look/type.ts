import type { TextStyle } from "react-native";

import { familyList, sizeFactor } from "./text-platform";

export const FACES = {
  heading: familyList("Outfit_700Bold"),
  text: familyList("Figtree_400Regular"),
  strong: familyList("Figtree_600SemiBold"),
  figure: familyList("JetBrainsMono_500Medium"),
} as const;

function set(face: keyof typeof FACES, size: number, line: number, spacing = 0): TextStyle {
  return {
    fontFamily: FACES[face],
    fontSize: size * sizeFactor,
    lineHeight: line * sizeFactor,
    letterSpacing: spacing,
  };
}

export const TYPE = {
  display: set("heading", 38, 44, -1),
  headline: set("heading", 24, 30, -0.4),
  heading: set("heading", 20, 26, -0.2),
  subheading: set("heading", 17, 22),
  /** The user's own words. */
  words: set("text", 16, 24),
  strong: set("strong", 15, 21),
  body: set("text", 14, 21),
  small: set("strong", 13, 18),
  hint: set("text", 12, 17),
  caps: { ...set("strong", 11, 16, 1.1), textTransform: "uppercase" },
  figureHuge: set("figure", 38, 46),
  figureLarge: set("figure", 20, 26),
  figure: set("figure", 16, 22),
  figureSmall: set("figure", 12, 17),
} satisfies Record<string, TextStyle>;

export type TextKind = keyof typeof TYPE;

/** Holds text to `most` times its usual size in a browser, which has no `maxFontSizeMultiplier`. */
export function heldTo(kind: TextKind, most: number | null): TextStyle | undefined {
  if (!most || sizeFactor <= most) return undefined;
  const { fontSize = 0, lineHeight = 0 } = TYPE[kind];
  return { fontSize: (fontSize * most) / sizeFactor, lineHeight: (lineHeight * most) / sizeFactor };
}
