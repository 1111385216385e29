import type { ReactElement } from "react";
import { View } from "react-native";

import { useCalmMotion } from "@/lib/state/surroundings";

import type { SlidingProps } from "./sliding";

const SPRING: object = { transition: "transform 260ms cubic-bezier(0.3, 1.2, 0.5, 1)" };

/** A CSS transition runs on the compositor, where Animated would run on the main thread. */
export function Sliding({ x, y, style, children }: SlidingProps): ReactElement {
  const place = { transform: [{ translateX: x }, { translateY: y }] };
  return <View style={[style, place, !useCalmMotion() && SPRING]}>{children}</View>;
}
