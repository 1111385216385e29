import { create } from "zustand";

import { watchReducedMotion } from "@/lib/device/motion";
import { watchPresence } from "@/lib/device/presence";
import { localDateAt } from "@/lib/journal/dates";

import { saveAllNow } from "./drafts/saving";
import { watchDrafts } from "./drafts/upkeep";

const useSurroundings = create(() => ({ today: localDateAt(new Date()), reducedMotion: false }));

/** Today's date where the user is. It moves on at midnight and on a return to the app. */
export function useToday(): string {
  return useSurroundings((state) => state.today);
}

export function useCalmMotion(): boolean {
  return useSurroundings((state) => state.reducedMotion);
}

/** Follows the clock and the system while the app runs, and saves waiting text when it leaves. */
export function watchSurroundings(): () => void {
  let midnight: ReturnType<typeof setTimeout> | undefined;
  const readClock = (): void => {
    const now = new Date();
    useSurroundings.setState({ today: localDateAt(now) });
    clearTimeout(midnight);
    midnight = setTimeout(readClock, new Date(now).setHours(24, 0, 1, 0) - now.getTime());
  };
  readClock();
  const stops = [
    watchPresence((inForeground) => (inForeground ? readClock() : void saveAllNow())),
    watchDrafts(),
    watchReducedMotion((reducedMotion) => useSurroundings.setState({ reducedMotion })),
    () => clearTimeout(midnight),
  ];
  return () => stops.forEach((stop) => stop());
}
