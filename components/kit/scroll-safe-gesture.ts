import { type ComposedGesture, Gesture, type PanGesture } from "react-native-gesture-handler";

import type { Point } from "@/lib/journal/wheel/geometry";

/** How far a finger may stray and still have tapped. */
export const SLOP = 7;

/** Starts only if the finger sets off sideways. One that sets off up or down is scrolling. */
export function sideways(drag: PanGesture): PanGesture {
  return drag.activeOffsetX([-SLOP, SLOP]).failOffsetY([-SLOP, SLOP]);
}

/** A tap or a sideways drag. `onTap` is a worklet. */
export function scrollSafe(drag: PanGesture, onTap: (point: Point) => void): ComposedGesture {
  return Gesture.Race(
    sideways(drag),
    Gesture.Tap()
      .maxDistance(SLOP)
      .onEnd((point, completed) => {
        if (completed) onTap(point);
      }),
  );
}
