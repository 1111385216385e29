import { AppState } from "react-native";

/** Tells when the app leaves and returns to the foreground. Returns the way to stop listening. */
export function watchPresence(listener: (inForeground: boolean) => void): () => void {
  const watch = AppState.addEventListener("change", (state) => listener(state === "active"));
  return () => watch.remove();
}
