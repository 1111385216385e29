import type { LocalTime } from "../dates";
import type { ProFeature } from "../pro/plans";
import { type Journal, LIST_NAMES } from "../schema";
import type { RefusalCode } from "./refusal-codes";
import { isSoundRecord, settingsFault } from "../schema/checks";

export interface EditContext {
  now: LocalTime;
  newId: () => string;
}

export interface Accepted {
  /** Only the collections that changed. Records that did not change keep their identity. */
  changes: Partial<Journal>;
  /** The record that the edit made, for a screen that goes on to it. */
  id?: string;
  /** Plays confetti once the change is saved. */
  celebrate?: boolean | "quietly";
}

export type Refusal =
  | { refused: "pro"; feature: ProFeature }
  | { refused: "rule"; code: RefusalCode }
  /** The caller must ask the user something, then try again with the answer. */
  | { refused: "needsAnswer" };

export type EditResult = Accepted | Refusal;

/** The only way that data changes. Pure: it may be run again on another journal after a rollback. */
export type Edit<Input> = (journal: Journal, input: Input, context: EditContext) => EditResult;

export const NO_CHANGE: Accepted = { changes: {} };

export function needsPro(feature: ProFeature): Refusal {
  return { refused: "pro", feature };
}

export function refuse(code: RefusalCode): Refusal {
  return { refused: "rule", code };
}

/** Patches the record with this id and leaves the others as they are. */
export function patchRecord<Item extends { id: string }>(
  list: readonly Item[],
  id: string,
  patch: Partial<Item>,
): Item[] {
  return list.map((item) => (item.id === id ? { ...item, ...patch } : item));
}

export function withoutRecord<Item extends { id: string }>(
  list: readonly Item[],
  id: string,
): Item[] {
  return list.filter((item) => item.id !== id);
}

/** Most edits touch one record of thousands, so the ends that stayed are passed over first. */
function newRecords(before: readonly unknown[], after: readonly unknown[]): unknown[] {
  const shorter = Math.min(before.length, after.length);
  let start = 0;
  while (start < shorter && before[start] === after[start]) start++;
  let oldEnd = before.length;
  let newEnd = after.length;
  while (oldEnd > start && newEnd > start && before[oldEnd - 1] === after[newEnd - 1]) {
    oldEnd--;
    newEnd--;
  }
  const known = new Set(before.slice(start, oldEnd));
  return after.slice(start, newEnd).filter((record) => !known.has(record));
}

function areSound(journal: Journal, changes: Partial<Journal>): boolean {
  if (changes.settings && settingsFault(changes.settings)) return false;
  return LIST_NAMES.every((list) => {
    const added = changes[list] ? newRecords(journal[list], changes[list]) : [];
    return added.every((record) => isSoundRecord(list, record));
  });
}

/** Runs an edit and holds its new records to the schema, so that whatever is saved reads back. */
export function runEdit<Input>(
  journal: Journal,
  edit: Edit<Input>,
  input: Input,
  context: EditContext,
): EditResult {
  const result = edit(journal, input, context);
  if ("refused" in result) return result;
  return areSound(journal, result.changes) ? result : refuse("outsideLimits");
}
