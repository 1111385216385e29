import { router } from "expo-router";

import { newId } from "@/lib/device/ids";
import { uuid } from "@/lib/journal/fields";
import { commitSlot, draftSlot, readSlot } from "@/lib/state/drafts";
import { currentJournal } from "@/lib/state/journal-store";

/**
 * The id of the note that has no record yet. It is used again until it has one, so words that
 * could not be saved are found on the next "New note".
 */
export const UNSAVED_NOTE = draftSlot("unsaved-note", uuid);

export function startNote(): void {
  const waiting = readSlot(UNSAVED_NOTE);
  const taken = currentJournal().notes.some((note) => note.id === waiting);
  const id = waiting === undefined || taken ? newId() : waiting;
  void commitSlot(UNSAVED_NOTE, id);
  router.navigate(`/summary/note/${id}`);
}
