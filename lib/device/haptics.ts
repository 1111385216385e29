import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

type Haptic = "tick" | "success";

const ANDROID_11 = 30;

function play(kind: Haptic): Promise<void> {
  if (Platform.OS !== "android") {
    return kind === "tick" ? selectionAsync() : notificationAsync(NotificationFeedbackType.Success);
  }
  // On Android those two buzz the motor, even when the phone's touch feedback is off.
  const { Clock_Tick, Confirm, Virtual_Key } = AndroidHaptics;
  const success = Platform.Version >= ANDROID_11 ? Confirm : Virtual_Key;
  return performAndroidHapticsAsync(kind === "tick" ? Clock_Tick : success);
}

/** The one gate for haptics. A phone without a motor rejects, which is no fault. */
export function haptic(kind: Haptic): void {
  play(kind).catch(() => undefined);
}
