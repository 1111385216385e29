/** Minutes in the background after which the app locks. */
export const LOCK_DELAYS = [0, 1, 15] as const;
export type LockDelay = (typeof LOCK_DELAYS)[number];

/** One instant, in milliseconds, by each of the phone's clocks. */
export interface Clocks {
  /** Anyone can set it. */
  wall: number;
  /** Nobody can set it, but it stands still while the phone sleeps. */
  awake: number;
  /** Nobody can set it, and it counts sleep. Expo Go lacks it. */
  sinceBoot?: number;
}

/** More than the network's time corrects a clock by. */
const DRIFT_MS = 2000;

/** Anything that is not a known delay counts as the strictest. */
export function delayFrom(stored: string): LockDelay {
  return LOCK_DELAYS.find((delay) => String(delay) === stored) ?? 0;
}

/** A clock that was set back locks the app, whatever the delay. */
export function isLockDue(delay: LockDelay, left: Clocks, back: Clocks): boolean {
  const claimed = back.wall - left.wall;
  const proven =
    left.sinceBoot === undefined || back.sinceBoot === undefined
      ? back.awake - left.awake
      : back.sinceBoot - left.sinceBoot;
  return claimed < proven - DRIFT_MS || Math.max(claimed, proven) >= delay * 60_000;
}
