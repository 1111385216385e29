import { useNavigation } from "expo-router";
import { type Dispatch, type SetStateAction, useEffect, useState } from "react";

import { keepScreenOn } from "@/lib/device/keep-awake";
import { watchPresence } from "@/lib/device/presence";
import { breathAt } from "@/lib/journal/breathing/pacing";

interface Reading {
  elapsed: number;
  /** The instant at which `elapsed` was 0, had there been no pause. Missing while paused. */
  origin?: number;
}

function pause(setReading: Dispatch<SetStateAction<Reading>>): void {
  const now = performance.now();
  setReading((last) => (last.origin === undefined ? last : { elapsed: now - last.origin }));
}

/** Runs from the first render and is read at each phase. Leaving the screen or the app pauses it. */
export function useSessionClock(totalMs: number): Reading & { toggle: () => void } {
  const navigation = useNavigation();
  const [reading, setReading] = useState<Reading>(() => ({
    elapsed: 0,
    origin: performance.now(),
  }));
  const origin = reading.elapsed < totalMs ? reading.origin : undefined;

  useEffect(() => {
    if (origin === undefined) return;
    let timer: ReturnType<typeof setTimeout>;
    const tick = (): void => {
      const elapsed = performance.now() - origin;
      setReading((last) => (last.origin === origin ? { origin, elapsed } : last));
      timer = setTimeout(tick, Math.ceil(breathAt(elapsed).msLeft));
    };
    timer = setTimeout(tick);
    const stops = [
      () => clearTimeout(timer),
      keepScreenOn(),
      watchPresence((inForeground) => inForeground || pause(setReading)),
      navigation.addListener("blur", () => pause(setReading)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, origin]);

  const { elapsed } = reading;
  const resume = (): void => setReading({ elapsed, origin: performance.now() - elapsed });
  return { elapsed, origin, toggle: origin === undefined ? resume : () => pause(setReading) };
}
