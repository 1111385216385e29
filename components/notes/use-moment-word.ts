import type { Note } from "@/lib/journal/schema";
import { isolated } from "@/lib/language/names";
import { valueWord } from "@/lib/language/value-words";
import { useJournal } from "@/lib/state/journal-store";

/** The value that a moment is about, ready to be set beside its date. */
export function useMomentWord(note: Note | undefined): string | undefined {
  const value = useJournal(({ values }) => values).find(({ id }) => id === note?.valueId);
  return value && isolated(valueWord(value));
}
