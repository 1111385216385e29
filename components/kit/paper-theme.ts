import type { SwitchProps } from "react-native-paper";

import { memoized } from "@/lib/journal/collections";
import type { Look } from "@/lib/look/look";
import { FACES } from "@/lib/look/type";

import { useLook } from "./look";

type PaperTheme = SwitchProps["theme"];

// Only what differs from Paper's own theme. Importing that theme would bundle all of Paper.
const paperThemeFor = memoized((look: Look): PaperTheme => ({
  dark: look.mode === "dark",
  fonts: {
    bodyMedium: { fontFamily: FACES.text },
    labelLarge: { fontFamily: FACES.strong, fontWeight: "normal" },
  },
  colors: {
    primary: look.accent,
    surface: look.card,
    surfaceVariant: look.well,
    onSurface: look.strong,
    inverseSurface: look.well,
    inverseOnSurface: look.strong,
    inversePrimary: look.accent,
  },
}));

/** Handed to each Paper component. A provider at the root would load Paper before the first frame. */
export function usePaperTheme(): PaperTheme {
  return paperThemeFor(useLook());
}
