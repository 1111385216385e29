import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/kit/list-row";
import { type ListExtent, RecordList } from "@/components/kit/record-list";
import { dateText, localDateAt } from "@/lib/journal/dates";
import { notesInOrder, openingOf } from "@/lib/journal/notes/notes";
import type { Note } from "@/lib/journal/schema";
import { useJournal } from "@/lib/state/journal-store";

import { startNote } from "./new-note";

export function NoteList({ whole }: ListExtent): ReactElement {
  return (
    <RecordList
      whole={whole}
      title="Notes"
      items={useJournal((journal) => notesInOrder(journal.notes))}
      row={noteRow}
      all="/summary/all/notes"
      empty="A place for any thought you'd like to keep."
      add={{ label: "New note", onPress: startNote }}
    />
  );
}

function noteRow({ id, text, updatedAt }: Note): ReactElement {
  return (
    <ListRow
      title={openingOf(text) || "Empty note"}
      hint={dateText(localDateAt(updatedAt))}
      after={false}
      onPress={() => router.navigate(`/summary/note/${id}`)}
    />
  );
}
