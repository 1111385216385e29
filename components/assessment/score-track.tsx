import { type ReactElement, type ReactNode, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { keyHandlers } from "@/components/kit/keys";
import { SLOP } from "@/components/kit/scroll-safe-gesture";
import { CORNERS, TOUCH_SIZE } from "@/lib/look/scales";

import { TrackDrags, useFinger } from "./track-drags";
import { type Finger, LiveTrack, scoreAlong, StillTrack, type TrackLook } from "./track-parts";

interface ScoreTrackProps extends TrackLook {
  label: string;
  /** The score as it is read out. */
  spoken: string;
  inHand: boolean;
  onChange: (score: number) => void;
}

interface GroupedTrackProps extends ScoreTrackProps {
  id: string;
  finger: SharedValue<Finger>;
}

type TouchProps = Pick<GroupedTrackProps, "id" | "finger" | "width" | "onChange"> & {
  children: ReactNode;
};

const STEPS = [{ name: "increment" }, { name: "decrement" }];

/** A slider from 0 to 10, for fingers, keys and screen readers. With no score it steps from 5. */
export function ScoreTrack(props: ScoreTrackProps): ReactElement {
  const { label, width, onChange } = props;
  const finger = useFinger();
  return (
    <TrackDrags finger={finger} width={width} onSlide={(_id, score) => onChange(score)}>
      <GroupedTrack id={label} finger={finger} {...props} />
    </TrackDrags>
  );
}

/** A `ScoreTrack` that shares a `TrackDrags` with others. */
export function GroupedTrack(props: GroupedTrackProps): ReactElement {
  const { id, finger, label, spoken, inHand, onChange, ...look } = props;
  const { score = 5, width } = look;
  const up = (): void => onChange(Math.min(10, Math.floor(score) + 1));
  const down = (): void => onChange(Math.max(0, Math.ceil(score) - 1));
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
      <TrackTouches id={id} finger={finger} width={width} onChange={onChange}>
        {inHand ? <LiveTrack id={id} finger={finger} {...look} /> : <StillTrack {...look} />}
      </TrackTouches>
    </View>
  );
}

/** Takes a tap itself, and leaves a drag to the `TrackDrags` round it. */
function TrackTouches({ id, finger, width, onChange, children }: TouchProps): ReactElement {
  const landed = useRef({ pageX: 0, pageY: 0, locationX: 0 });
  return (
    <View
      collapsable={false}
      style={[styles.target, { width }]}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { pageX, pageY, locationX } }) => {
        landed.current = { pageX, pageY, locationX };
        finger.set({ trackId: id });
      }}
      onResponderRelease={({ nativeEvent: lifted }) => {
        const { pageX, pageY, locationX } = landed.current;
        if (Math.hypot(lifted.pageX - pageX, lifted.pageY - pageY) <= SLOP)
          onChange(Math.round(scoreAlong(locationX, width)));
      }}
    >
      {children}
    </View>
  );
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
