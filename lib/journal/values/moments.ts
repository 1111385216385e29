import { groupedBy, memoized } from "../collections";
import { inDateOrder } from "../dates";
import type { Journal, Note } from "../schema";
import { hasText } from "../schema/fields";

const NONE: readonly Note[] = [];

const notesByValue = memoized((notes: Journal["notes"]) =>
  groupedBy(
    notes.filter((note) => note.valueId),
    (note) => note.valueId,
  ),
);

const newestFirst = memoized((notes: readonly Note[]): readonly Note[] =>
  inDateOrder(notes.filter(({ text }) => hasText(text))).reverse(),
);

/** The notes linked to a value, newest first. Rewording one does not move it. */
export function momentsOf({ notes }: Pick<Journal, "notes">, valueId: string): readonly Note[] {
  return newestFirst(notesByValue(notes).get(valueId) ?? NONE);
}
