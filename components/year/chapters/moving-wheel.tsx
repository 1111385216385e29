import type { ReactElement, ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { useLook } from "@/components/kit/look";
import { Path, Svg } from "@/components/kit/plain-svg";
import { radiusWithNames, spokesPath, wedgePath } from "@/lib/journal/wheel/geometry";
import type { MonthFigures } from "@/lib/journal/year/figures";
import { tinted } from "@/lib/look/colour";

interface MovingWheelProps {
  frames: readonly MonthFigures[];
  /** The index of the frame that shows, or between two. */
  place: Animated.Value;
  size: number;
}

/** Android cannot invert a view that is scaled to nothing. */
const SPECK = 0.01;

/**
 * Covers a wheel's wedges with ones that move. A wedge's radius is in proportion to its score, so
 * scaling a whole wedge about the hub draws every score, with no work for JavaScript in any frame.
 */
export function MovingWheel({ frames, place, size }: MovingWheelProps): ReactElement {
  const { ground } = useLook();
  const areas = frames[0]?.slices ?? [];
  const radius = radiusWithNames(size, areas.length);
  const inputRange = frames.map((_, at) => at);
  const wedges = areas.map(({ id, color }, index) => {
    const shares = frames.map(({ slices }) => slices[index]?.score);
    return {
      id,
      color,
      path: wedgePath(index, areas.length, radius),
      opacity: place.interpolate({
        inputRange,
        outputRange: shares.map((score) => (score === undefined ? 0 : 1)),
      }),
      scale: place.interpolate({
        inputRange,
        outputRange: heldOverGaps(shares).map((score) => Math.max(SPECK, score / 10)),
      }),
    };
  });
  return (
    <View testID="moving-wheel" style={styles.layer}>
      <Drawing size={size}>
        <Path d={wedgePath(0, 1, radius + 2)} fill={ground} />
      </Drawing>
      {wedges.map(({ id, color, path, opacity, scale }) => (
        <Animated.View key={id} style={[styles.layer, { opacity }]}>
          <Drawing size={size}>
            <Path d={path} fill={tinted(ground, color, 0.15)} />
          </Drawing>
          <Animated.View style={[styles.layer, { transform: [{ scale }] }]}>
            <Drawing size={size}>
              <Path d={path} fill={color} />
            </Drawing>
          </Animated.View>
        </Animated.View>
      ))}
      <Drawing size={size}>
        <Path d={spokesPath(areas.length, radius)} stroke={ground} strokeWidth={3} />
      </Drawing>
    </View>
  );
}

/** An area that was not rated fades at its last size. Shrinking would read as a fall to 0. */
function heldOverGaps(scores: readonly (number | undefined)[]): number[] {
  let held = scores.find((score) => score !== undefined) ?? 0;
  return scores.map((score) => (held = score ?? held));
}

function Drawing({ size, children }: { size: number; children: ReactNode }): ReactElement {
  return (
    <View style={styles.layer}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
