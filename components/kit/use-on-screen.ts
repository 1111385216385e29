import { NavigationContext } from "expo-router/react-navigation";
import { use, useSyncExternalStore } from "react";

/** False while another screen covers this one. Unlike `useIsFocused`, it needs no navigator. */
export function useOnScreen(): boolean {
  const screen = use(NavigationContext);
  const watch = (changed: () => void): (() => void) => {
    const stops = [screen?.addListener("focus", changed), screen?.addListener("blur", changed)];
    return () => stops.forEach((stop) => stop?.());
  };
  return useSyncExternalStore(watch, () => screen?.isFocused() ?? true);
}
