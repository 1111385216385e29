import { memo, type ReactElement, useRef } from "react";
import { type GestureResponderEvent, Pressable, Text, View } from "react-native";

import { themedStyles, useLook } from "@/components/kit/look";
import { type FigureText, scoreText } from "@/lib/journal/scores";
import {
  figurePlace,
  NAME_HEIGHT,
  namePlace,
  radiusWithNames,
  wedgeAt,
} from "@/lib/journal/wheel-geometry";
import { describeWheel, type Slice } from "@/lib/journal/wheel-slices";
import { inkOn } from "@/lib/look/colour";
import { FACES } from "@/lib/look/type";

import { WheelArt } from "./wheel-art";

interface LifeWheelProps {
  slices: readonly Slice[];
  /** The side of the square that holds the wheel and its names. */
  size: number;
  /** Sets each score on its wedge. */
  figures?: boolean;
  /** How a score is written and read out: `averageText` for a year's wheel. */
  show?: FigureText;
  focusId?: string;
  /** Hears a touch anywhere in a wedge's ghost or on its name, so a 0 can be opened too. */
  onPressArea?: (id: string) => void;
}

/** One labelled image. Every name is whole, and every action reachable, in the rows beside it. */
export function LifeWheel({
  slices,
  size,
  figures,
  show = scoreText,
  focusId,
  onPressArea,
}: LifeWheelProps): ReactElement {
  const styles = useStyles();
  const count = slices.length;
  const place = { count, radius: radiusWithNames(size, count), centre: size / 2 };
  return (
    <View style={[styles.wheel, { width: size, height: size }]}>
      <View accessible role="img" aria-label={describeWheel(slices, show)} style={styles.picture}>
        <WheelArt slices={slices} size={size} radius={place.radius} focusId={focusId} />
        {slices.map(({ id, name }, index) => (
          <RimName key={id} {...place} index={index} name={name} focused={id === focusId} />
        ))}
        {figures &&
          slices.map(({ id, color, score }, index) => (
            <WedgeFigure key={id} {...place} {...{ index, color, score, show }} />
          ))}
      </View>
      {onPressArea && <WedgeTargets slices={slices} size={size} onPressArea={onPressArea} />}
    </View>
  );
}

interface PlaceProps {
  index: number;
  count: number;
  radius: number;
  centre: number;
}

const RimName = memo(function RimName(
  props: PlaceProps & { name: string; focused: boolean },
): ReactElement {
  const { index, count, radius, centre, name, focused } = props;
  const styles = useStyles();
  const { x, y, width, degrees } = namePlace(index, count, radius);
  const box = { left: centre + x - width / 2, top: centre + y - NAME_HEIGHT / 2, width };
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
});

const DIGIT_WIDTH = 7.8;

const WedgeFigure = memo(function WedgeFigure(
  props: PlaceProps & Pick<Slice, "color" | "score"> & { show: FigureText },
): ReactElement {
  const { index, count, radius, centre, color, score, show } = props;
  const styles = useStyles();
  const look = useLook();
  const text = score === undefined ? "–" : show(score);
  const { x, y, inside } = figurePlace(index, count, radius, score ?? 0, text.length * DIGIT_WIDTH);
  const ink = inside ? inkOn(color) : look.strong;
  return (
    <Text
      allowFontScaling={false}
      style={[styles.figure, { left: centre + x - 20, top: centre + y - 9, color: ink }]}
    >
      {text}
    </Text>
  );
});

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
      style={useStyles().targets}
    />
  );
}

const useStyles = themedStyles((look) => ({
  wheel: { alignSelf: "center", userSelect: "none" },
  picture: { flex: 1 },
  targets: { position: "absolute", inset: 0, outlineWidth: 0 },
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
    width: 40,
    fontFamily: FACES.figure,
    fontSize: 13,
    lineHeight: 18,
    textAlign: "center",
  },
}));
