import { AccessibilityInfo } from "react-native";

/** Has the screen reader say something that is not where its focus is. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
