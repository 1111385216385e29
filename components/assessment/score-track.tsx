import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { type ComposedGesture, Gesture, GestureDetector } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { keyHandlers } from "@/components/kit/keys";
import type { Point } from "@/lib/journal/wheel/geometry";
import { CORNERS, TOUCH_SIZE } from "@/lib/look/scales";

import { scrollSafe } from "./scroll-safe-gesture";
import { LiveTrack, StillTrack, THUMB, type TrackLook } from "./track-parts";

interface ScoreTrackProps extends TrackLook {
  label: string;
  /** The score as it is read out. */
  spoken: string;
  inHand: boolean;
  onChange: (score: number) => void;
}

const STEPS = [{ name: "increment" }, { name: "decrement" }];

/** A slider from 0 to 10, for fingers, keys and screen readers. With no score it steps from 5. */
export function ScoreTrack(props: ScoreTrackProps): ReactElement {
  const { label, spoken, inHand, onChange, ...look } = props;
  const { score = 5, width } = look;
  const finger = useSharedValue(-1);
  const gesture = slideGesture(finger, width, onChange);
  const up = (): void => onChange(Math.floor(score) + 1);
  const down = (): void => onChange(Math.ceil(score) - 1);
  return (
    <View
      accessible
      // Not `role="slider"`, which iOS does not let VoiceOver adjust. Browsers get a slider from this.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={10}
      // A phone takes only whole numbers here, and reads the text instead.
      aria-valuenow={Platform.OS === "web" ? score : Math.round(score)}
      aria-valuetext={spoken}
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
      style={styles.slider}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={[styles.target, { width }]}>
          {inHand ? <LiveTrack finger={finger} {...look} /> : <StillTrack {...look} />}
        </View>
      </GestureDetector>
    </View>
  );
}

/** Keeps `finger` at the score under a dragging finger, or at −1, and reports whole numbers. */
function slideGesture(
  finger: SharedValue<number>,
  width: number,
  onChange: (score: number) => void,
): ComposedGesture {
  const scoreAt = ({ x }: Point): number => {
    "worklet";
    return Math.min(10, Math.max(0, ((x - THUMB / 2) / (width - THUMB)) * 10));
  };
  const follow = (point: Point): void => {
    "worklet";
    const whole = Math.round(scoreAt(point));
    if (whole !== Math.round(finger.get())) scheduleOnRN(onChange, whole);
    finger.set(scoreAt(point));
  };
  const jump = (point: Point): void => {
    "worklet";
    scheduleOnRN(onChange, Math.round(scoreAt(point)));
  };
  const drag = Gesture.Pan()
    .onStart(follow)
    .onUpdate(follow)
    .onEnd(() => finger.set(-1));
  return scrollSafe(drag, jump);
}

const styles = StyleSheet.create({
  slider: { borderRadius: CORNERS.small },
  // Its parts are swapped as a drag begins, so none of them may be what the finger holds.
  target: {
    height: TOUCH_SIZE,
    justifyContent: "center",
    cursor: "pointer",
    pointerEvents: "box-only",
  },
});
