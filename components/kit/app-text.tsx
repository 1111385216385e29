import type { ReactElement } from "react";
import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text,
  type TextProps,
  type TextStyle,
} from "react-native";

import type { Ink } from "@/lib/look/look";
import { heldTo, type TextKind, TYPE } from "@/lib/look/type";

import { themedStyles } from "./look";

export interface AppTextProps extends TextProps {
  kind?: TextKind;
  ink?: Ink;
  align?: "center" | "right";
  /** Takes the rest of a `Row`. */
  fill?: boolean;
  /** Marks a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

const USUAL_INK: Partial<Record<TextKind, Ink>> = { body: "soft", hint: "quiet", caps: "quiet" };

export function AppText({
  kind = "body",
  ink = USUAL_INK[kind] ?? "strong",
  align,
  fill,
  level,
  maxFontSizeMultiplier = 2,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const inks = useInks();
  return (
    <Text
      {...(level && { role: "heading", "aria-level": level })}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        kinds[kind],
        heldTo(kind, maxFontSizeMultiplier),
        inks[ink],
        fill ? flow.fill : flow.shrink,
        align && flow[align],
        style,
        isHeldOnAndroid(maxFontSizeMultiplier) && { lineHeight: undefined },
      ]}
      {...rest}
    />
  );
}

/** Android holds the letters to `maxFontSizeMultiplier`, but would go on spacing the lines out. */
function isHeldOnAndroid(most: number | null): boolean {
  return Platform.OS === "android" && !!most && PixelRatio.getFontScale() > most;
}

const kinds = StyleSheet.create(TYPE);

const flow = StyleSheet.create({
  shrink: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
  fill: { flex: 1, minWidth: 0 },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
});

const useInks = themedStyles((look): Record<Ink, TextStyle> => ({
  strong: { color: look.strong },
  soft: { color: look.soft },
  quiet: { color: look.quiet },
  gain: { color: look.gain },
  dip: { color: look.dip },
  destructive: { color: look.destructive },
  accent: { color: look.accent },
  onAccent: { color: look.onAccent },
}));
