import { type ReactElement, type ReactNode, useRef } from "react";
import { type GestureResponderEvent, Pressable, StyleSheet, View } from "react-native";

import { wedgeAt } from "@/lib/journal/wheel/geometry";
import type { Slice } from "@/lib/journal/wheel/slices";
import { describeWheel, type FigureText } from "@/lib/language/figures";
import { areaName } from "@/lib/language/names";

import { Wedge, WheelArt } from "./wheel-art";
import { RimName, WedgeFigure } from "./wheel-labels";

interface LifeWheelProps {
  slices: readonly Slice[];
  /** The side of the square that holds the wheel and its names. */
  size: number;
  /** Sets each score on its wedge. One that was not rated gets its dash either way. */
  figures?: boolean;
  /** How a score is written and read out: `averageText` for a year's wheel. */
  show?: FigureText;
  /** The area whose ghost and name are brighter. */
  focusId?: string;
  /** It is still being filled in, so a wedge with no score shows its ghost. */
  waiting?: boolean;
  /** Hears a touch anywhere in a wedge's ghost or on its name, so a 0 can be opened too. */
  onPressArea?: (id: string) => void;
}

/** One labelled image. Every name is whole, and every action reachable, in the rows beside it. */
export function LifeWheel(props: LifeWheelProps): ReactElement {
  const { slices, size, figures, show, focusId, onPressArea } = props;
  const wheel = { count: slices.length, size };
  const waiting =
    props.waiting ?? slices.every(({ score, earlier }) => (score ?? earlier) === undefined);
  return (
    <WheelSquare label={describeWheel(slices, show)} size={size}>
      <WheelArt slices={slices} size={size}>
        {slices.map(({ id, color, score }, index) => (
          <Wedge
            key={id}
            {...wheel}
            {...{ index, color, score, waiting }}
            focused={id === focusId}
          />
        ))}
      </WheelArt>
      {slices.map(({ id, name }, index) => (
        <RimName
          key={id}
          {...wheel}
          index={index}
          name={areaName({ id, name })}
          focused={id === focusId}
        />
      ))}
      {slices.map(
        ({ id, color, score, earlier }, index) =>
          (score === undefined ? !waiting : figures) && (
            <WedgeFigure key={id} {...wheel} {...{ index, color, score, earlier, show }} />
          ),
      )}
      {onPressArea && <WedgeTargets slices={slices} size={size} onPressArea={onPressArea} />}
    </WheelSquare>
  );
}

/** Holds a wheel's art and labels, and is read out as `label`. */
export function WheelSquare(props: {
  label: string;
  size: number;
  children: ReactNode;
}): ReactElement {
  const { label, size, children } = props;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.square, { width: size, height: size }]}
    >
      {children}
    </View>
  );
}

function WedgeTargets(
  props: Required<Pick<LifeWheelProps, "slices" | "size" | "onPressArea">>,
): ReactElement {
  const { slices, size, onPressArea } = props;
  const touched = useRef<Slice>(undefined);
  // Read on the way down: a browser's click carries no place within the element.
  const findWedge = ({ nativeEvent }: GestureResponderEvent): void => {
    const point = { x: nativeEvent.locationX - size / 2, y: nativeEvent.locationY - size / 2 };
    const within = Math.hypot(point.x, point.y) <= size / 2;
    touched.current = within ? slices[wedgeAt(point, slices.length)] : undefined;
  };
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPressIn={findWedge}
      onPress={() => touched.current && onPressArea(touched.current.id)}
      style={styles.targets}
    />
  );
}

const styles = StyleSheet.create({
  square: { alignSelf: "center", userSelect: "none" },
  targets: { position: "absolute", inset: 0, outlineWidth: 0 },
});
