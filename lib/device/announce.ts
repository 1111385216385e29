import { AccessibilityInfo } from "react-native";

import { whenUnlocked } from "./lock-status";

/** Has the screen reader say something that is not where its focus is. */
export function announce(message: string): void {
  whenUnlocked(() => AccessibilityInfo.announceForAccessibility(message));
}
