import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MissingPage } from "@/components/kit/missing-page";
import { useNewNoteId } from "@/components/notes/new-note";
import { NotePage } from "@/components/notes/note-page";
import { noteById } from "@/lib/journal/notes/notes";
import { useJournal } from "@/lib/state/journal-store";

export default function NoteRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const note = useJournal(({ notes }) => noteById(notes, id));
  const isNew = useNewNoteId() === id;
  if (!note && !isNew) return <MissingPage title={t`This note isn't here`} />;
  return <NotePage key={id} id={id} note={note} />;
}
