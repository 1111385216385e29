import type { ReactElement } from "react";
import { View } from "react-native";

import { changeText, type FigureText } from "@/lib/language/figures";
import { tinted } from "@/lib/look/colour";
import { CORNERS } from "@/lib/look/scales";

import { AppText } from "./app-text";
import { Column } from "./flow";
import { themedStyles } from "./look";

/** An area's colour. Always beside its name, never in place of it. */
export function Dot({ colour }: { colour: string }): ReactElement {
  return <View style={[useStyles().dot, { backgroundColor: colour }]} />;
}

/** A small fact above a heading, such as a date. */
export function Tag({ text }: { text: string }): ReactElement {
  return (
    <AppText kind="small" ink="soft" style={useStyles().tag}>
      {text}
    </AppText>
  );
}

/** A signed difference: green for a rise, slate for anything else, and never red. */
export function ChangePill({ change, show }: { change: number; show?: FigureText }): ReactElement {
  const styles = useStyles();
  const ink = change > 0 ? "gain" : "dip";
  return (
    <AppText kind="figureSmall" ink={ink} style={[styles.change, styles[ink]]}>
      {changeText(change, show)}
    </AppText>
  );
}

interface FigureProps {
  label: string;
  value: string | number;
  align?: "right";
}

/** A number under its name, read out as "Steps done: 17". */
export function NamedFigure({ label, value, align }: FigureProps): ReactElement {
  return (
    <Column gap="none" accessible role="group" aria-label={`${label}: ${value}`}>
      <AppText kind="caps" align={align}>
        {label}
      </AppText>
      <AppText kind="figureLarge" align={align}>
        {value}
      </AppText>
    </Column>
  );
}

const useStyles = themedStyles((look) => ({
  dot: { width: 10, height: 10, borderRadius: CORNERS.pill },
  tag: {
    alignSelf: "flex-start",
    overflow: "hidden",
    paddingHorizontal: 11,
    paddingVertical: 4,
    borderRadius: CORNERS.control,
    backgroundColor: look.well,
  },
  change: {
    flexShrink: 0,
    overflow: "hidden",
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: CORNERS.pill,
  },
  gain: { backgroundColor: tinted(look.card, look.gain, 0.12) },
  dip: { backgroundColor: tinted(look.card, look.dip, 0.12) },
}));
