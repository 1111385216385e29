import { useEffect } from "react";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { AssessmentScreen } from "./assessment-screen";

/** Metro runs a module when it is first named. Each line is short enough not to hold up a touch. */
const unloaded: (() => unknown)[] = [
  () => scheduleOnRN,
  () => [useAnimatedStyle, useSharedValue],
  () => Animated.View,
  () => [Gesture, GestureDetector, GestureHandlerRootView],
  () => AssessmentScreen,
];

/** Loads what the first assessment needs, once, while nothing else is happening. */
export function useAssessmentPreload(): void {
  useEffect(loadWhenIdle, []);
}

function loadWhenIdle(): void {
  // Safari has no idle callback.
  if (unloaded.length === 0 || typeof requestIdleCallback === "undefined") return;
  requestIdleCallback(() => {
    unloaded.shift()?.();
    loadWhenIdle();
  });
}
