import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { IconAction } from "@/components/kit/buttons";
import { DraftNotice } from "@/components/kit/draft-notice";
import { Column } from "@/components/kit/flow";
import { Page } from "@/components/kit/page";
import { goBack } from "@/components/kit/page-frame";
import { TextField } from "@/components/kit/text-field";
import { dayOf } from "@/lib/journal/dates";
import { deleteNote, writeNote } from "@/lib/journal/notes/notes";
import type { Note } from "@/lib/journal/schema";
import { fitsLimit, TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { dateText } from "@/lib/language/dates";
import { apply } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { discardDraft, readDraft } from "@/lib/state/drafts/draft";
import { useAutosave } from "@/lib/state/drafts/use-draft";
import { askToDelete } from "@/lib/state/prompts";

import { useMomentWord } from "./use-moment-word";

/** `note` is missing until the first words are saved. */
export function NotePage({ id, note }: { id: string; note: Note | undefined }): ReactElement {
  const draft = DRAFTS.note(id);
  const field = useAutosave(draft, (text) => apply(writeNote, { id, text }));
  const word = useMomentWord(note);
  const date = note && dateText(dayOf(note));
  const saving = fitsLimit(field.value, TEXT_LIMITS.prose)
    ? t`Saves as you type.`
    : t`Not saved until it is shorter.`;
  const facts = [word, date && t`Started ${date}`, saving].filter(Boolean);

  return (
    <Page
      title={t`Note`}
      action={
        note && <IconAction label={t`Delete note`} icon="bin" onPress={() => confirmDelete(id)} />
      }
    >
      <Column>
        <DraftNotice draft={draft} />
        <TextField
          label={t`Note`}
          hideLabel
          placeholder={t`What's on your mind?`}
          multiline
          lines={12}
          autoFocus={!note}
          {...field}
        />
        {!field.error && <AppText kind="hint">{facts.join(" · ")}</AppText>}
      </Column>
    </Page>
  );
}

async function confirmDelete(id: string): Promise<void> {
  if (!(await askToDelete(t`Delete this note?`, t`This can't be undone.`))) return;
  if (readDraft(DRAFTS.unsavedNote()) === id) discardDraft(DRAFTS.unsavedNote());
  goBack("/summary");
  await apply(deleteNote, id);
}
