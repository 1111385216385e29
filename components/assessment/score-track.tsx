import { type ReactElement, useEffect } from "react";
import { Platform, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { keyHandlers } from "@/components/kit/keys";
import { themedStyles } from "@/components/kit/look";
import type { Point } from "@/lib/journal/wheel/geometry";
import { CORNERS, TOUCH_SIZE } from "@/lib/look/scales";

import { scrollSafe } from "./scroll-safe-gesture";

interface TrackProps {
  previous?: number;
  colour: string;
  width: number;
  onChange: (score: number) => void;
}

interface ScoreTrackProps extends TrackProps {
  label: string;
  /** Without one there is no thumb, and a first step sets off from the middle. */
  score: number | undefined;
  /** The score as it is read out. */
  spoken: string;
}

const THUMB = 26;
const SETTLE = { duration: 110 };

/** A slider from 0 to 10, for fingers, keys and screen readers. */
export function ScoreTrack(props: ScoreTrackProps): ReactElement {
  const { label, score = 5, spoken, previous, colour, width, onChange } = props;
  const unrated = props.score === undefined;
  const shown = useSharedValue(score);
  const dragged = useSharedValue(-1);
  useEffect(() => {
    const away = Math.abs(score - shown.get());
    // A single step is not animated, so a drag on the wheel draws nothing between its steps.
    if (dragged.get() < 0 && away > 0) shown.set(away > 1 ? withTiming(score, SETTLE) : score);
  }, [dragged, score, shown]);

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
      style={useStyles().slider}
    >
      <Track {...{ shown, dragged, unrated, previous, colour, width, onChange }} />
    </View>
  );
}

interface Thumb {
  /** Where the thumb is, from 0 to 10. */
  shown: SharedValue<number>;
  /** The whole number under a dragging finger, or −1. */
  dragged: SharedValue<number>;
  unrated: boolean;
}

/** Follows the finger on the UI thread and reports whole numbers. */
function Track(props: TrackProps & Thumb): ReactElement {
  const { shown, dragged, unrated, previous, colour, width, onChange } = props;
  const styles = useStyles();
  const length = width - THUMB;

  const scoreAtX = (x: number): number => {
    "worklet";
    return Math.min(10, Math.max(0, ((x - THUMB / 2) / length) * 10));
  };
  const follow = ({ x }: Point): void => {
    "worklet";
    shown.set(scoreAtX(x));
    const whole = Math.round(scoreAtX(x));
    if (whole !== dragged.get()) scheduleOnRN(onChange, whole);
    dragged.set(whole);
  };
  const jump = ({ x }: Point): void => {
    "worklet";
    scheduleOnRN(onChange, Math.round(scoreAtX(x)));
  };
  const drag = Gesture.Pan()
    .onStart(follow)
    .onUpdate(follow)
    .onEnd(() => {
      shown.set(withTiming(dragged.get(), SETTLE));
      dragged.set(-1);
    });
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: (shown.get() / 10) * length }],
  }));

  return (
    <GestureDetector gesture={scrollSafe(drag, jump)} touchAction="pan-y">
      <View collapsable={false} style={[styles.target, { width }]}>
        <View style={styles.track}>
          <Animated.View
            style={[styles.fill, { backgroundColor: colour }, slid, unrated && styles.unseen]}
          />
        </View>
        {previous !== undefined && (
          <View style={[styles.mark, { left: THUMB / 2 + (previous / 10) * length - 1 }]} />
        )}
        <Animated.View
          style={[styles.thumb, { borderColor: colour }, slid, unrated && styles.unseen]}
        />
      </View>
    </GestureDetector>
  );
}

const STEPS = [{ name: "increment" }, { name: "decrement" }];

const useStyles = themedStyles((look) => ({
  slider: { borderRadius: CORNERS.small },
  target: { height: TOUCH_SIZE, justifyContent: "center", cursor: "pointer" },
  track: {
    height: 8,
    marginHorizontal: THUMB / 2,
    overflow: "hidden",
    borderRadius: CORNERS.pill,
    backgroundColor: look.hairline,
  },
  // Slides in from the left, so that a drag needs no layout.
  fill: { flex: 1, left: "-100%" },
  unseen: { opacity: 0 },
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
