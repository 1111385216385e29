import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { themedStyles } from "@/components/kit/look";
import { LifeWheel } from "@/components/wheel/life-wheel";
import { sliderScore } from "@/lib/journal/assessment/draft";
import type { LifeArea } from "@/lib/journal/schema";
import { radiusWithNames, scoreAt, wedgeAt, wedgePoint } from "@/lib/journal/wheel-geometry";
import { slicesOf } from "@/lib/journal/wheel-slices";
import { CORNERS } from "@/lib/look/scales";
import { FACES } from "@/lib/look/type";
import { useAssessmentDraft, usePreviousScores, useRecentScores } from "@/lib/state/assessment";

import { rateArea } from "./rate-area";

interface RatingWheelProps {
  areas: readonly LifeArea[];
  size: number;
}

/** How far past the rim a touch still means 10. Further out is the area's name. */
const RIM_SLACK = 8;
const KNOB = 32;

/** The wheel as an input: a touch sets a wedge, and a drag stays with the wedge where it began. */
export function RatingWheel({ areas, size }: RatingWheelProps): ReactElement {
  const styles = useStyles();
  const count = areas.length;
  const radius = radiusWithNames(size, count);
  const wedge = useSharedValue(-1);
  /** The whole score under the finger, or −1 while there is none. */
  const held = useSharedValue(-1);

  const rate = (index: number, score: number): void => {
    const area = areas[index];
    if (area) rateArea(area.id, score);
  };
  const follow = ({ x, y }: { x: number; y: number }): void => {
    "worklet";
    if (wedge.get() < 0) return;
    const score = scoreAt({ x: x - size / 2, y: y - size / 2 }, wedge.get(), count, radius);
    if (score !== held.get()) scheduleOnRN(rate, wedge.get(), score);
    held.set(score);
  };
  const drag = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => {
      const point = { x: event.x - size / 2, y: event.y - size / 2 };
      wedge.set(Math.hypot(point.x, point.y) <= radius + RIM_SLACK ? wedgeAt(point, count) : -1);
      follow(event);
    })
    .onUpdate(follow)
    .onFinalize(() => held.set(-1));

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={[styles.target, { width: size, height: size }]}>
        <DraftWheel areas={areas} size={size} held={held} />
      </View>
    </GestureDetector>
  );
}

/** Apart from the gesture, which would otherwise be rebuilt at each step of its own drag. */
function DraftWheel({
  areas,
  size,
  held,
}: RatingWheelProps & { held: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const draft = useAssessmentDraft((whole) => whole);
  const recent = useRecentScores();
  const scores = Object.fromEntries(areas.map(({ id }) => [id, sliderScore(draft, id, recent)]));
  const index = areas.findIndex(({ id }) => id === draft.touchedId);
  const score = scores[draft.touchedId ?? ""] ?? 0;
  const reach = Math.min(
    radiusWithNames(size, areas.length) - KNOB / 2,
    (score / 10) * radiusWithNames(size, areas.length),
  );
  const { x, y } = wedgePoint(index, areas.length, reach);
  const lifted = useAnimatedStyle(() => ({ transform: [{ scale: held.get() < 0 ? 1 : 1.25 }] }));

  return (
    <>
      <LifeWheel
        slices={slicesOf(areas, scores, usePreviousScores())}
        size={size}
        focusId={draft.touchedId}
      />
      {index >= 0 && (
        <View
          aria-hidden
          style={[styles.knobPlace, { transform: [{ translateX: x }, { translateY: y }] }]}
        >
          <Animated.View style={[styles.knob, lifted]}>
            <Text allowFontScaling={false} style={styles.knobText}>
              {score}
            </Text>
          </Animated.View>
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((look) => ({
  target: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    cursor: "pointer",
  },
  knobPlace: { position: "absolute", pointerEvents: "none" },
  knob: {
    width: KNOB,
    height: KNOB,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNERS.pill,
    backgroundColor: look.strong,
  },
  knobText: { fontFamily: FACES.figure, fontSize: 15, color: look.ground },
}));
