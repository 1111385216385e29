import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { scrollSafe } from "@/components/kit/scroll-safe-gesture";
import { LifeWheel } from "@/components/wheel/life-wheel";
import { type Point, radiusWithNames, scoreAt, wedgeAt } from "@/lib/journal/wheel/geometry";
import type { Slice } from "@/lib/journal/wheel/slices";

export interface TouchProps {
  size: number;
  /** It is inside the page's scroll view, so a finger that lands on it may only be scrolling. */
  scrolls: boolean;
  /** A finger that took an area in hand has lifted. */
  onLift?: () => void;
}

interface TouchWheelProps extends TouchProps {
  slices: readonly Slice[];
  onRate: (id: string, score: number) => void;
}

/** A wheel to set by touch, whose scores the caller keeps. */
export function TouchWheel({ slices, onRate, ...touch }: TouchWheelProps): ReactElement {
  const take = (index: number, score: number): void => {
    const id = slices[index]?.id;
    if (id && score >= 0) onRate(id, score);
  };
  return (
    <WheelTouches {...touch} count={slices.length} onTake={take}>
      <LifeWheel slices={slices} size={touch.size} figures waiting />
    </WheelTouches>
  );
}

interface WheelTouchesProps extends TouchProps {
  count: number;
  /** The score is −1 for a touch on the wedge's name. */
  onTake: (index: number, score: number) => void;
  children: ReactNode;
}

/** How far past the rim a touch still means 10. An area's name starts just beyond. */
const RIM_SLACK = 2;

/**
 * The wheel as an input. A touch sets a wedge, and a drag stays with the wedge where it began.
 * A touch on a name takes its area in hand and rates nothing.
 */
export function WheelTouches(props: WheelTouchesProps): ReactElement {
  const { count, size, scrolls, onTake, onLift, children } = props;
  const radius = radiusWithNames(size, count);
  /** The wedge where this touch began, and the whole score that it last gave. −1 is none. */
  const wedge = useSharedValue(-1);
  const given = useSharedValue(-1);

  const follow = ({ x, y }: Point): void => {
    "worklet";
    const point = { x: x - size / 2, y: y - size / 2 };
    const onName = given.get() < 0 && Math.hypot(point.x, point.y) > radius + RIM_SLACK;
    if (wedge.get() < 0 || onName) return;
    const score = scoreAt(point, wedge.get(), count, radius);
    if (score !== given.get()) scheduleOnRN(onTake, wedge.get(), score);
    given.set(score);
  };
  const begin = ({ x, y }: Point): void => {
    "worklet";
    const point = { x: x - size / 2, y: y - size / 2 };
    wedge.set(Math.hypot(point.x, point.y) <= size / 2 ? wedgeAt(point, count) : -1);
    given.set(-1);
    if (scrolls || wedge.get() < 0) return;
    follow({ x, y });
    if (given.get() < 0) scheduleOnRN(onTake, wedge.get(), -1);
  };
  const lift = (): void => {
    "worklet";
    if (onLift && wedge.get() >= 0) scheduleOnRN(onLift);
  };
  const drag = Gesture.Pan().maxPointers(1).onBegin(begin).onUpdate(follow);
  const gesture = scrolls ? scrollSafe(drag, follow) : drag.minDistance(0).onFinalize(lift);

  return (
    <GestureDetector gesture={gesture} touchAction={scrolls ? "pan-y" : "none"}>
      <View collapsable={false} style={styles.target}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ target: { alignSelf: "center", cursor: "pointer" } });
