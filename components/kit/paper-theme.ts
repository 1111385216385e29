import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { remembered } from "@/lib/journal/remembered";
import type { Look } from "@/lib/look/look";
import { FACES } from "@/lib/look/type";

import { useLook } from "./look";

const paperThemeFor = remembered((look: Look): MD3Theme => {
  const base = look.mode === "dark" ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: {
      ...base.fonts,
      bodyMedium: { ...base.fonts.bodyMedium, fontFamily: FACES.text },
      labelLarge: { ...base.fonts.labelLarge, fontFamily: FACES.strong, fontWeight: "normal" },
    },
    colors: {
      ...base.colors,
      primary: look.accent,
      onPrimary: look.onAccent,
      background: look.ground,
      surface: look.card,
      surfaceVariant: look.well,
      onSurface: look.strong,
      onSurfaceVariant: look.soft,
      outline: look.quiet,
      outlineVariant: look.hairline,
      error: look.destructive,
      inverseSurface: look.well,
      inverseOnSurface: look.strong,
      inversePrimary: look.accent,
    },
  };
});

/** Handed to each Paper component. A provider at the root would load Paper before the first frame. */
export function usePaperTheme(): MD3Theme {
  return paperThemeFor(useLook());
}
