import { AccessibilityInfo } from "react-native";

/** Reports the system's reduced-motion setting now and on each change. */
export function watchReducedMotion(listener: (reduced: boolean) => void): () => void {
  void AccessibilityInfo.isReduceMotionEnabled().then(listener);
  const watch = AccessibilityInfo.addEventListener("reduceMotionChanged", listener);
  return () => watch?.remove();
}
