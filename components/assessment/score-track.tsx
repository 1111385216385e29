import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { keyHandlers } from "@/components/kit/keys";
import { themedStyles } from "@/components/kit/look";
import { CORNERS, TOUCH_SIZE } from "@/lib/look/scales";

interface ScoreTrackProps {
  label: string;
  score: number;
  /** Read out with the score. */
  words: string;
  previous?: number;
  colour: string;
  width: number;
  onChange: (score: number) => void;
}

const THUMB = 26;
const SETTLE = { duration: 110 };

/** A slider from 0 to 10. The thumb follows the finger on the UI thread; React hears whole numbers. */
export function ScoreTrack(props: ScoreTrackProps): ReactElement {
  const { label, score, words, previous, colour, width, onChange } = props;
  const styles = useStyles();
  const length = width - THUMB;
  const shown = useSharedValue(score);
  /** The whole number under a dragging finger, or −1. */
  const dragged = useSharedValue(-1);

  useEffect(() => {
    if (dragged.get() < 0 && shown.get() !== score) shown.set(withTiming(score, SETTLE));
  }, [dragged, score, shown]);

  const scoreAtX = (x: number): number => {
    "worklet";
    return Math.min(10, Math.max(0, ((x - THUMB / 2) / length) * 10));
  };
  const follow = ({ x }: { x: number }): void => {
    "worklet";
    shown.set(scoreAtX(x));
    const whole = Math.round(scoreAtX(x));
    if (whole !== dragged.get()) scheduleOnRN(onChange, whole);
    dragged.set(whole);
  };
  // A finger that sets off up or down is scrolling, and never moves the thumb.
  const drag = Gesture.Pan()
    .activeOffsetX([-7, 7])
    .failOffsetY([-7, 7])
    .onStart(follow)
    .onUpdate(follow)
    .onEnd(() => {
      shown.set(withTiming(dragged.get(), SETTLE));
      dragged.set(-1);
    });
  const touch = Gesture.Tap()
    .maxDistance(7)
    .onEnd(({ x }, completed) => {
      if (completed) scheduleOnRN(onChange, Math.round(scoreAtX(x)));
    });

  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: (shown.get() / 10) * length }],
  }));
  const up = (): void => onChange(score + 1);
  const down = (): void => onChange(score - 1);

  return (
    <GestureDetector gesture={Gesture.Race(drag, touch)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={10}
        aria-valuenow={score}
        aria-valuetext={`${score}, ${words}`}
        accessibilityActions={STEPS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "increment" ? up() : down()
        }
        {...keyHandlers({
          ArrowRight: up,
          ArrowUp: up,
          ArrowLeft: down,
          ArrowDown: down,
          Home: () => onChange(0),
          End: () => onChange(10),
        })}
        collapsable={false}
        style={[styles.target, { width }]}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, { backgroundColor: colour }, slid]} />
        </View>
        {previous !== undefined && (
          <View style={[styles.mark, { left: THUMB / 2 + (previous / 10) * length - 1 }]} />
        )}
        <Animated.View style={[styles.thumb, { borderColor: colour }, slid]} />
      </View>
    </GestureDetector>
  );
}

const STEPS = [{ name: "increment" }, { name: "decrement" }];

const useStyles = themedStyles((look) => ({
  target: { height: TOUCH_SIZE, justifyContent: "center", borderRadius: CORNERS.small },
  track: {
    height: 8,
    marginHorizontal: THUMB / 2,
    overflow: "hidden",
    borderRadius: CORNERS.pill,
    backgroundColor: look.hairline,
  },
  // Slides in from the left, so that a drag needs no layout.
  fill: { flex: 1, left: "-100%" },
  mark: {
    position: "absolute",
    width: 2,
    height: 18,
    borderRadius: 1,
    backgroundColor: look.strong,
  },
  thumb: {
    position: "absolute",
    width: THUMB,
    height: THUMB,
    borderRadius: CORNERS.pill,
    borderWidth: 3,
    backgroundColor: "#FFFFFF",
  },
}));
