import { router } from "expo-router";
import * as v from "valibot";

import { newId } from "@/lib/device/ids";
import { hasText, uuid } from "@/lib/journal/schema/fields";
import { commitSlot, draftSlot, readSlot, useSlot, useSlotPart } from "@/lib/state/drafts";
import { currentJournal, useJournal } from "@/lib/state/journal-store";

/**
 * The id of the note that has no record yet. It is used again until it has one, so words that
 * could not be saved can be opened again.
 */
export const UNSAVED_NOTE = draftSlot("unsaved-note", uuid);

export const noteDraft = (id: string): string => `note:${id}`;

/** Whether `startNote` would open words that are in no list. */
export function useHasUnsavedNote(): boolean {
  const id = useSlot(UNSAVED_NOTE) ?? "";
  const typed = useSlotPart(draftSlot(noteDraft(id), v.string()), (text = "") => hasText(text));
  return useJournal(({ notes }) => typed && !notes.some((note) => note.id === id));
}

export function startNote(): void {
  const waiting = readSlot(UNSAVED_NOTE);
  const taken = currentJournal().notes.some((note) => note.id === waiting);
  const id = waiting === undefined || taken ? newId() : waiting;
  void commitSlot(UNSAVED_NOTE, id);
  router.navigate(`/summary/note/${id}`);
}
