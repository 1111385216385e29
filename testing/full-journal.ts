import { excessOf } from "@/lib/documents/backup-size";
import type { Journal } from "@/lib/journal/schema";

import { NEW_JOURNAL } from "./journals";
import { note } from "./stored-journals";

/** Notes that fill a backup to the last byte, in characters of three bytes. */
export function fullJournal(): Journal {
  const page = "語".repeat(15_000);
  const notes = Array.from({ length: 1107 }, (_, number) => note(number, page));
  const withLast = (text: string): Journal => ({
    ...NEW_JOURNAL,
    notes: [...notes, note(notes.length, text)],
  });
  return withLast("a".repeat(-excessOf(withLast(""))));
}
