import { memo, type ReactElement, useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";

import { useLook } from "@/components/kit/look";
import { arcPath, reachOf, spokesPath, wedgePath } from "@/lib/journal/wheel-geometry";
import type { Slice } from "@/lib/journal/wheel-slices";
import { tinted } from "@/lib/look/colour";

interface WheelArtProps {
  slices: readonly Slice[];
  size: number;
  radius: number;
  /** The wedge whose ghost is brighter. */
  focusId?: string;
}

/** The shapes of a full-size wheel: halo, ghosts, wedges, rings and earlier scores. */
export function WheelArt({ slices, size, radius, focusId }: WheelArtProps): ReactElement {
  const look = useLook();
  const halo = `halo${useId().replace(/\W/g, "")}`;
  const place = { count: slices.length, radius };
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
      {slices.map(({ id, color, score }, index) => (
        <Wedge key={id} {...place} {...{ index, color, score }} focused={id === focusId} />
      ))}
      {[2, 4, 6, 8].map((ring) => (
        <Circle
          key={ring}
          r={reachOf(ring, radius)}
          fill="none"
          stroke={look.ground}
          strokeOpacity={0.22}
        />
      ))}
      <Path d={spokesPath(slices.length, radius)} stroke={look.ground} strokeWidth={3} />
      <EarlierArcs
        path={slices
          .map(({ earlier }, index) =>
            // An earlier 0 still gets a small arc, or it would read as "not rated".
            earlier === undefined
              ? ""
              : arcPath(index, slices.length, Math.max(4, reachOf(earlier, radius))),
          )
          .join("")}
      />
    </Svg>
  );
}

interface WedgeProps extends Pick<Slice, "color" | "score"> {
  index: number;
  count: number;
  radius: number;
  focused: boolean;
}

const Wedge = memo(function Wedge(props: WedgeProps): ReactElement {
  const { index, count, radius, color, score, focused } = props;
  const ghost = tinted(useLook().ground, color, focused ? 0.32 : 0.15);
  return (
    <>
      <Path d={wedgePath(index, count, radius)} fill={ghost} />
      {score ? <Path d={wedgePath(index, count, reachOf(score, radius))} fill={color} /> : null}
    </>
  );
});

/** Ink dashes on a line of the ground's colour, so that they show on any wedge and in greyscale. */
function EarlierArcs({ path }: { path: string }): ReactElement | null {
  const look = useLook();
  if (!path) return null;
  return (
    <>
      <Path d={path} fill="none" stroke={look.ground} strokeOpacity={0.45} strokeWidth={3.5} />
      <Path d={path} fill="none" stroke={look.strong} strokeWidth={1.8} strokeDasharray="4 3.5" />
    </>
  );
}

const styles = StyleSheet.create({ art: { position: "absolute" } });
