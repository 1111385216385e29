import { create } from "zustand";

import { watchReducedMotion } from "@/lib/device/motion";
import { watchPresence } from "@/lib/device/presence";
import { localDateAt } from "@/lib/journal/dates";

import { saveAllNow } from "./drafts/saving";
import { watchDrafts } from "./drafts/upkeep";

const useSurroundings = create(() => ({ today: localDateAt(new Date()), reducedMotion: false }));

/** Today's date where the user is, as `readClock` last found it. */
export function useToday(): string {
  return useSurroundings((state) => state.today);
}

/** Nothing tells an open app that the clock or the zone was changed, so each press and edit asks. */
export function readClock(): void {
  const today = localDateAt(new Date());
  useSurroundings.setState((state) => (state.today === today ? state : { today }));
}

export function useCalmMotion(): boolean {
  return useSurroundings((state) => state.reducedMotion);
}

/** Follows the clock and the system while the app runs, and saves waiting text when it leaves. */
export function watchSurroundings(): () => void {
  let midnight: ReturnType<typeof setTimeout> | undefined;
  const followClock = (): void => {
    const now = new Date();
    readClock();
    clearTimeout(midnight);
    midnight = setTimeout(followClock, new Date(now).setHours(24, 0, 1, 0) - now.getTime());
  };
  followClock();
  const stops = [
    watchPresence((inForeground) => (inForeground ? followClock() : void saveAllNow())),
    watchDrafts(),
    watchReducedMotion((reducedMotion) => useSurroundings.setState({ reducedMotion })),
    () => clearTimeout(midnight),
  ];
  return () => stops.forEach((stop) => stop());
}
