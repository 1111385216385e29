import type { View } from "react-native";

/** Takes the keyboard, and with it the screen reader, to a view that has a `tabIndex`. */
export function moveFocusTo(view: View): void {
  view.focus();
}
