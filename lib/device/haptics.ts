import * as Haptics from "expo-haptics";

/** The one gate for haptics. A phone without a motor rejects, which is no fault. */
export function haptic(kind: "tick" | "success"): void {
  const played =
    kind === "tick"
      ? Haptics.selectionAsync()
      : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  played.catch(() => undefined);
}
