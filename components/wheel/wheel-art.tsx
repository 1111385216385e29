import { type ReactElement, type ReactNode, useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";

import { useLook } from "@/components/kit/look";
import {
  arcPath,
  radiusWithNames,
  reachOf,
  spokesPath,
  wedgePath,
} from "@/lib/journal/wheel/geometry";
import type { Slice } from "@/lib/journal/wheel/slices";
import { wedgeShapes } from "@/lib/journal/wheel/wedge-shapes";
import { tinted } from "@/lib/look/colour";

/** Which wedge of how many, on a wheel whose square has this side. */
export interface WedgePlace {
  index: number;
  count: number;
  size: number;
}

interface WheelArtProps {
  slices: readonly Pick<Slice, "earlier">[];
  size: number;
  /** A `Wedge` for each slice. They are the caller's, so that one can change alone. */
  children: ReactNode;
}

/** The shapes of a full-size wheel: a halo under the wedges, and rings and earlier scores over them. */
export function WheelArt({ slices, size, children }: WheelArtProps): ReactElement {
  const look = useLook();
  const halo = `halo${useId().replace(/\W/g, "")}`;
  const count = slices.length;
  const radius = radiusWithNames(size, count);
  const rings = [2, 4, 6, 8].map((score) => arcPath(0, 1, reachOf(score, radius))).join("");
  const arcs = slices
    .map(({ earlier }, index) =>
      // An earlier 0 still gets a small arc, or it would read as "not rated".
      earlier === undefined ? "" : arcPath(index, count, Math.max(4, reachOf(earlier, radius))),
    )
    .join("");
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
      style={styles.art}
      aria-hidden
    >
      <Defs>
        <RadialGradient id={halo}>
          <Stop
            offset="0.7"
            stopColor={look.accent}
            stopOpacity={look.mode === "dark" ? 0.2 : 0.1}
          />
          <Stop offset="1" stopColor={look.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={size / 2} fill={`url(#${halo})`} />
      {children}
      <Path d={rings} fill="none" stroke={look.ground} strokeOpacity={0.22} />
      <Path d={spokesPath(count, radius)} stroke={look.ground} strokeWidth={3} />
      {arcs ? <EarlierArcs path={arcs} /> : null}
    </Svg>
  );
}

interface WedgeProps extends WedgePlace, Pick<Slice, "color" | "score"> {
  focused: boolean;
  /** The wheel is still to be filled in, so a wedge with no score shows its ghost. */
  waiting?: boolean;
}

/** A score over the ghost of a 10, which is brighter when `focused`. Not rated, it is hollow. */
export function Wedge(props: WedgeProps): ReactElement {
  const { index, count, size, color, score, focused, waiting } = props;
  const radius = radiusWithNames(size, count);
  const { ground } = useLook();
  const tint = tinted(ground, color, focused ? 0.32 : 0.15);
  const { ghost, fill, outline } = wedgeShapes(index, count, radius, score);
  if (outline && !waiting) {
    return <Path d={outline} fill={ground} stroke={color} strokeOpacity={focused ? 1 : 0.6} />;
  }
  return (
    <>
      <Path d={ghost ?? wedgePath(index, count, radius)} fill={tint} />
      {fill ? <Path d={fill} fill={color} /> : null}
    </>
  );
}

/** Ink dashes on a line of the ground's colour, so that they show on any wedge and in greyscale. */
function EarlierArcs({ path }: { path: string }): ReactElement {
  const look = useLook();
  return (
    <>
      <Path d={path} fill="none" stroke={look.ground} strokeOpacity={0.45} strokeWidth={3.5} />
      <Path d={path} fill="none" stroke={look.strong} strokeWidth={1.8} strokeDasharray="4 3.5" />
    </>
  );
}

const styles = StyleSheet.create({ art: { position: "absolute" } });
