import { isLocked, whenUnlocked } from "./lock-status";

let openScreens = 0;

export function isSystemScreenOpen(): boolean {
  return openScreens > 0;
}

/**
 * Goes round any call that shows one of the phone's own screens, such as a picker. The screen waits
 * while the app is locked, and a short visit to it does not count as leaving the app.
 */
export async function withSystemScreen<Result>(
  show: () => Promise<Result>,
  { overLock = false } = {},
): Promise<Result> {
  if (isLocked() && !overLock) await new Promise<void>(whenUnlocked);
  openScreens++;
  try {
    return await show();
  } finally {
    openScreens--;
  }
}
