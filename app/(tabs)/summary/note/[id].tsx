import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MissingPage } from "@/components/kit/missing-page";
import { UNSAVED_NOTE } from "@/components/notes/new-note";
import { NotePage } from "@/components/notes/note-page";
import { useSlot } from "@/lib/state/drafts";
import { useJournal } from "@/lib/state/journal-store";

export default function NoteRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const note = useJournal(({ notes }) => notes.find((other) => other.id === id));
  const isNew = useSlot(UNSAVED_NOTE) === id;
  if (!note && !isNew) return <MissingPage what="note" home="/summary" homeLabel="Go to Summary" />;
  return <NotePage key={id} id={id} note={note} />;
}
