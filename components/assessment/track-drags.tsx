import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { sideways } from "@/components/kit/scroll-safe-gesture";
import type { Point } from "@/lib/journal/wheel/geometry";

import { type Finger, scoreAlong } from "./track-parts";

export function useFinger(): SharedValue<Finger> {
  return useSharedValue<Finger>({});
}

interface TrackDragsProps {
  finger: SharedValue<Finger>;
  width: number;
  /** Called at each whole score. */
  onSlide: (trackId: string, score: number) => void;
  children: ReactNode;
}

/** Drags whichever track inside it has the finger. A gesture for each would slow a form's opening. */
export function TrackDrags({ finger, width, onSlide, children }: TrackDragsProps): ReactElement {
  const follow = ({ x }: Point): void => {
    "worklet";
    const { trackId, score: last = -1 } = finger.get();
    if (trackId === undefined) return;
    const score = scoreAlong(x, width);
    if (Math.round(score) !== Math.round(last)) scheduleOnRN(onSlide, trackId, Math.round(score));
    finger.set({ trackId, score });
  };
  const forget = (): void => {
    "worklet";
    finger.set({});
  };
  // A track can claim a touch that has already ended, so each new one starts with none.
  const drag = Gesture.Pan().onBegin(forget).onStart(follow).onUpdate(follow).onEnd(forget);
  return (
    <GestureDetector gesture={sideways(drag)} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
