import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { IconAction } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { Page } from "@/components/kit/page";
import { goBack } from "@/components/kit/page-frame";
import { TextField } from "@/components/kit/text-field";
import { discardText } from "@/components/kit/text-sheet";
import { dayOf } from "@/lib/journal/dates";
import { deleteNote, writeNote } from "@/lib/journal/notes/notes";
import type { Note } from "@/lib/journal/schema";
import { fitsLimit, TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { dateText } from "@/lib/language/dates";
import { apply } from "@/lib/state/apply";
import { commitSlot, readSlot } from "@/lib/state/drafts";
import { askToDelete } from "@/lib/state/prompts";
import { useAutosave } from "@/lib/state/use-autosave";

import { noteDraft, UNSAVED_NOTE } from "./new-note";

/** `note` is missing until the first words are saved. */
export function NotePage({ id, note }: { id: string; note: Note | undefined }): ReactElement {
  const draft = noteDraft(id);
  const field = useAutosave(draft, note?.text ?? "", (text) => apply(writeNote, { id, text }));

  const remove = async (): Promise<void> => {
    // A save that ran after the deletion would bring the note back.
    await field.onBlur();
    if (!(await askToDelete("this note", "This can't be undone."))) return;
    void discardText(draft);
    if (readSlot(UNSAVED_NOTE) === id) void commitSlot(UNSAVED_NOTE, undefined);
    goBack("/summary");
    await apply(deleteNote, id);
  };

  const started = note ? `Started ${dateText(dayOf(note))}. ` : "";
  const saving = fitsLimit(field.value, TEXT_LIMITS.prose)
    ? "Saves as you type."
    : "Not saved until it is shorter.";

  return (
    <Page
      title="Note"
      action={note && <IconAction label="Delete note" icon="bin" onPress={remove} />}
    >
      <Column>
        <TextField
          label="Note"
          hideLabel
          placeholder="What's on your mind?"
          multiline
          lines={12}
          autoFocus={!note}
          {...field}
        />
        {!field.error && <AppText kind="hint">{started + saving}</AppText>}
      </Column>
    </Page>
  );
}
