import * as saving from "./drafts/saving";

/** Slower than two a second, and quick enough that a kill loses at most a word. */
const PAUSE_MS = 600;

const waiting = new Map<unknown, { save: () => unknown; timer: ReturnType<typeof setTimeout> }>();

/** Runs the latest `save` given for this key, a moment after the first. Steady typing still saves. */
export function saveSoon(key: unknown, save: () => unknown): void {
  const timer = waiting.get(key)?.timer ?? setTimeout(() => void saveNow(key), PAUSE_MS);
  waiting.set(key, { save, timer });
}

export async function saveNow(key: unknown): Promise<void> {
  const due = waiting.get(key);
  waiting.delete(key);
  clearTimeout(due?.timer);
  await due?.save();
}

/** For when the app may be about to be killed, or an export must hold the last keystroke. */
export async function saveAllNow(): Promise<void> {
  await Promise.all([saving.saveAllNow(), ...[...waiting.keys()].map(saveNow)]);
}

/** For when the journal that these saves were meant for has been replaced. */
export function dropWaitingSaves(): void {
  for (const { timer } of waiting.values()) clearTimeout(timer);
  waiting.clear();
  saving.dropWaitingSaves();
}
