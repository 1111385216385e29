import { type ComposedGesture, Gesture, type PanGesture } from "react-native-gesture-handler";

import type { Point } from "@/lib/journal/wheel/geometry";

const SLOP = 7;

/**
 * A tap, or a drag that sets off sideways. A finger that sets off up or down is scrolling, and
 * changes nothing. `onTap` is a worklet.
 */
export function scrollSafe(drag: PanGesture, onTap: (point: Point) => void): ComposedGesture {
  return Gesture.Race(
    drag.activeOffsetX([-SLOP, SLOP]).failOffsetY([-SLOP, SLOP]),
    Gesture.Tap()
      .maxDistance(SLOP)
      .onEnd((point, completed) => {
        if (completed) onTap(point);
      }),
  );
}
