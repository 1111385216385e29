import { memoized } from "../collections";
import { compareInstants } from "../dates";
import { type Edit, NO_CHANGE, patchRecord, withoutRecord } from "../edits/edit";
import type { Journal, Note } from "../schema";
import { hasText } from "../schema/fields";
import { oneLine } from "../text/one-line";

/** Makes the note with its first words, so one that was never written in leaves no record. */
export const writeNote: Edit<Pick<Note, "id" | "text">> = ({ notes }, { id, text }, { now }) => {
  const note = notes.find((other) => other.id === id);
  if (note ? note.text === text : !hasText(text)) return NO_CHANGE;
  const written = { text, updatedAt: now.at };
  return {
    changes: {
      notes: note
        ? patchRecord(notes, id, written)
        : [...notes, { id, createdAt: now.at, ...written }],
    },
  };
};

export const deleteNote: Edit<string> = ({ notes }, id) => ({
  changes: { notes: withoutRecord(notes, id) },
});

/** The one last written in comes first. */
export const notesInOrder = memoized((notes: Journal["notes"]): readonly Note[] =>
  [...notes].sort((a, b) => compareInstants(a.updatedAt, b.updatedAt)).reverse(),
);

const OPENING_LENGTH = 70;

/** The start of a text on one line, to stand for it in a list. */
export function openingOf(text: string): string {
  const line = oneLine(text);
  const start = [...line.slice(0, 2 * OPENING_LENGTH)].slice(0, OPENING_LENGTH).join("");
  if (start === line) return line;
  return `${start.replace(/[.,]? \S{0,20}$/, "")}…`;
}
