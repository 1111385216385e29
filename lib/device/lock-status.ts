import { create } from "zustand";

/** Set by the app lock. It is kept here so that the adapters can hold back while it is on. */
export const useLockStatus = create(() => ({ locked: false }));

export function useIsLocked(): boolean {
  return useLockStatus((status) => status.locked);
}

export function isLocked(): boolean {
  return useLockStatus.getState().locked;
}

/** Does the work at once, or as soon as the app is unlocked. */
export function whenUnlocked(work: () => void): void {
  if (!isLocked()) return work();
  const stop = useLockStatus.subscribe(({ locked }) => {
    if (locked) return;
    stop();
    work();
  });
}
