import { t } from "@lingui/core/macro";
import { router } from "expo-router";

import { newId } from "@/lib/device/ids";
import { noteById } from "@/lib/journal/notes/notes";
import { hasText } from "@/lib/journal/schema/fields";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { readDraft, writeDraft } from "@/lib/state/drafts/draft";
import { useDraftPart } from "@/lib/state/drafts/use-draft";
import { currentJournal, useJournal } from "@/lib/state/journal-store";

/** A new note's id is used again until it has a record, so unsaved words can be opened again. */
export function useNewNoteId(): string | undefined {
  return useDraftPart(DRAFTS.unsavedNote(), (id) => id);
}

/** It says so when it would open words that are in no list. */
export function useNewNoteAction(): { label: string; onPress: () => void } {
  const id = useNewNoteId() ?? "";
  const typed = useDraftPart(DRAFTS.note(id), (text) => hasText(text));
  const hasUnsaved = useJournal(({ notes }) => typed && !noteById(notes, id));
  return { label: hasUnsaved ? t`Open unsaved note` : t`New note`, onPress: startNote };
}

function startNote(): void {
  const waiting = readDraft(DRAFTS.unsavedNote());
  const id = waiting && !noteById(currentJournal().notes, waiting) ? waiting : newId();
  writeDraft(DRAFTS.unsavedNote(), id);
  router.navigate(`/summary/note/${id}`);
}
