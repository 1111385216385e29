import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { LifeArea } from "@/lib/journal/schema";
import { type Point, radiusWithNames, scoreAt, wedgeAt } from "@/lib/journal/wheel/geometry";
import { rateArea } from "@/lib/state/assessment";

import { DraftWheel } from "./draft-wheel";
import { scrollSafe } from "./scroll-safe-gesture";

interface RatingWheelProps {
  areas: readonly LifeArea[];
  size: number;
  /** It is inside the page's scroll view, so a finger that lands on it may only be scrolling. */
  scrolls: boolean;
}

/** How far past the rim a touch still means 10. Further out is the area's name. */
const RIM_SLACK = 8;

/** The wheel as an input: a touch sets a wedge, and a drag stays with the wedge where it began. */
export function RatingWheel({ areas, size, scrolls }: RatingWheelProps): ReactElement {
  const count = areas.length;
  const radius = radiusWithNames(size, count);
  /** The wedge where this touch began, and the whole score that it last gave. −1 is none. */
  const wedge = useSharedValue(-1);
  const held = useSharedValue(-1);

  const rate = (index: number, score: number): void => {
    const area = areas[index];
    if (area) rateArea(area.id, score);
  };
  const follow = ({ x, y }: Point): void => {
    "worklet";
    if (wedge.get() < 0) return;
    const score = scoreAt({ x: x - size / 2, y: y - size / 2 }, wedge.get(), count, radius);
    if (score !== held.get()) scheduleOnRN(rate, wedge.get(), score);
    held.set(score);
  };
  const begin = ({ x, y }: Point): void => {
    "worklet";
    const point = { x: x - size / 2, y: y - size / 2 };
    wedge.set(Math.hypot(point.x, point.y) <= radius + RIM_SLACK ? wedgeAt(point, count) : -1);
    held.set(-1);
    if (!scrolls) follow({ x, y });
  };
  const drag = Gesture.Pan().maxPointers(1).onBegin(begin).onUpdate(follow);
  const gesture = scrolls ? scrollSafe(drag, follow) : drag.minDistance(0);

  return (
    <GestureDetector gesture={gesture} touchAction={scrolls ? "pan-y" : "none"}>
      <View collapsable={false} style={styles.target}>
        <DraftWheel areas={areas} size={size} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ target: { alignSelf: "center", cursor: "pointer" } });
