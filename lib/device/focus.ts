import { AccessibilityInfo, type View } from "react-native";

/** Takes the screen reader to an `accessible` view. */
export function moveFocusTo(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, "focus");
}
