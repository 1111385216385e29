import { AppState } from "react-native";

/** Tells when the app leaves and returns to the foreground. Returns the way to stop listening. */
export function watchPresence(listener: (inForeground: boolean) => void): () => void {
  const watch = AppState.addEventListener("change", (state) => listener(state === "active"));
  return () => watch.remove();
}

/** Passes over the times when iOS only lays something over the app, such as Control Centre. */
export function watchBackground(listener: () => void): () => void {
  const watch = AppState.addEventListener("change", (state) => {
    if (state === "background") listener();
  });
  return () => watch.remove();
}
