import { AppState } from "react-native";

/** Tells when the app leaves and returns to the foreground. Returns the way to stop listening. */
export function watchPresence(listener: (inForeground: boolean) => void): () => void {
  return watchAppPlace((place) => listener(place === "active"));
}

/** Passes over the times when iOS only lays something over the app, such as Control Centre. */
export function watchBackground(listener: () => void): () => void {
  return watchAppPlace((place) => {
    if (place === "background") listener();
  });
}

/** "inactive" is iOS showing the app under something else, or in the app switcher. */
export type AppPlace = "active" | "inactive" | "background";

export function watchAppPlace(listener: (place: AppPlace) => void): () => void {
  const watch = AppState.addEventListener("change", (state) =>
    listener(state === "active" || state === "background" ? state : "inactive"),
  );
  return () => watch.remove();
}
