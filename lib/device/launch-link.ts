import { getLinkingURL } from "expo-linking";
import { Platform } from "react-native";

/** Android's router names home until its first screen is mounted, even if a link opened the app. */
export function isLaunchLinkPending(): boolean {
  return Platform.OS === "android" && Boolean(getLinkingURL());
}
