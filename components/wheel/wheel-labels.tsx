import type { ReactElement } from "react";
import { Text } from "react-native";

import { themedStyles, useLook } from "@/components/kit/look";
import { NAME_HEIGHT, namePlace, radiusWithNames } from "@/lib/journal/wheel/geometry";
import type { Slice } from "@/lib/journal/wheel/slices";
import { FIGURE_SIZE, figureOn } from "@/lib/journal/wheel/wedge-figure";
import { figureOrDash, type FigureText } from "@/lib/language/figures";
import { inkOn } from "@/lib/look/colour";
import { FACES } from "@/lib/look/type";

import type { WedgePlace } from "./wheel-art";

// The wheel cannot grow with the system's text size, so neither do these. Its rows do.

export function RimName(props: WedgePlace & { name: string; focused: boolean }): ReactElement {
  const { index, count, size, name, focused } = props;
  const styles = useStyles();
  const { x, y, width, degrees } = namePlace(index, count, radiusWithNames(size, count));
  const box = { left: size / 2 + x - width / 2, top: size / 2 + y - NAME_HEIGHT / 2, width };
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      style={[
        styles.name,
        width < 100 && styles.narrowName,
        focused && styles.focusedName,
        { ...box, transform: [{ rotate: `${degrees}deg` }] },
      ]}
    >
      {name}
    </Text>
  );
}

const FIGURE = { letter: 8, margin: 5, height: 18 };

/** On its wedge it has the wedge's colour behind it, so that no dashed arc strikes it through. */
export function WedgeFigure(
  props: WedgePlace & Pick<Slice, "color" | "score" | "earlier"> & { show?: FigureText },
): ReactElement {
  const { index, count, size, color, score, earlier, show } = props;
  const styles = useStyles();
  const look = useLook();
  const radius = radiusWithNames(size, count);
  const text = figureOrDash(score, show);
  const { x, y, inside } = figureOn({ index, count, radius, score, earlier }, text);
  const width = text.length * FIGURE.letter + FIGURE.margin;
  const ink = inside ? { color: inkOn(color), backgroundColor: color } : { color: look.strong };
  const box = { width, left: (size - width) / 2 + x, top: (size - FIGURE.height) / 2 + y };
  return (
    <Text allowFontScaling={false} style={[styles.figure, { ...box, ...ink }]}>
      {text}
    </Text>
  );
}

const useStyles = themedStyles((look) => ({
  name: {
    position: "absolute",
    fontFamily: FACES.strong,
    fontSize: 12,
    lineHeight: NAME_HEIGHT,
    textAlign: "center",
    color: look.soft,
  },
  narrowName: { fontSize: 10.5 },
  focusedName: { color: look.strong },
  figure: {
    position: "absolute",
    borderRadius: FIGURE.height / 2,
    overflow: "hidden",
    fontFamily: FACES.figure,
    fontSize: FIGURE_SIZE,
    lineHeight: FIGURE.height,
    textAlign: "center",
  },
}));
