import { DAY_MS, dayNumber, dayOf, inDateOrder, roughlyBetween } from "../dates";
import { type Edit, NO_CHANGE, patchRecord, withoutRecord } from "../edits/edit";
import { type Listing } from "../listing";
import type { Journal, Note } from "../schema";
import { hasText } from "../schema/fields";

/**
 * Makes the note with its first words, so one that was never written in leaves no record. A new
 * note with a `valueId` is a moment. Later writes change only the text.
 */
export const writeNote: Edit<Pick<Note, "id" | "text" | "valueId">> = (
  { notes },
  { id, text, valueId },
  { now },
) => {
  const note = noteById(notes, id);
  if (note ? note.text === text : !hasText(text)) return NO_CHANGE;
  const written = { text, updatedAt: now.at };
  if (note) return { changes: { notes: patchRecord(notes, id, written) } };
  const begun = { id, createdAt: now.at, localDate: now.localDate, ...(valueId && { valueId }) };
  return { changes: { notes: [...notes, { ...begun, ...written }] } };
};

/** Looks from the end, where the note being written usually is. */
export function noteById(notes: Journal["notes"], id: string | undefined): Note | undefined {
  return notes.findLast((note) => note.id === id);
}

export const deleteNote: Edit<string> = ({ notes }, id) => ({
  changes: { notes: withoutRecord(notes, id) },
});

/** Newest first, by the day on which each was begun. Writing in one again does not move it. */
export function listNotes({ notes }: Pick<Journal, "notes">, most = Infinity): Listing<Note> {
  const contenders = notes.length > most ? withoutPlainlyOlder(notes, notes.slice(-most)) : notes;
  return { items: inDateOrder(contenders).reverse().slice(0, most), total: notes.length };
}

function withoutPlainlyOlder(notes: readonly Note[], than: readonly Note[]): Note[] {
  return roughlyBetween(notes, Math.min(...than.map((note) => dayNumber(dayOf(note)))));
}

/** Whether it was written in again a day or more after it was begun. */
export function wasEditedLater({ createdAt, updatedAt }: Note): boolean {
  return Date.parse(updatedAt) - Date.parse(createdAt) >= DAY_MS;
}
