import type { ReactElement } from "react";

import { GoalRow } from "@/components/compass/goal-row";
import { type Adding, type ListExtent, RecordList } from "@/components/kit/record-list";
import { startNote, useHasUnsavedNote } from "@/components/notes/new-note";
import { SUMMARY_WORDS } from "@/lib/content/summary";
import { activeGoals, completedGoals, recentSteps } from "@/lib/journal/compass/goal-lists";
import { notesInOrder } from "@/lib/journal/notes/notes";
import { reviewsInOrder } from "@/lib/journal/reviews/reviews";
import type { Goal, Journal } from "@/lib/journal/schema";
import { useJournal } from "@/lib/state/journal-store";

import { noteRow, reviewRow, stepRow } from "./summary-rows";

export type SummaryListName = keyof typeof SUMMARY_WORDS;

interface ListProps<Item> extends ListExtent, Adding {
  name: SummaryListName;
  select: (journal: Journal) => readonly Item[];
  row: (item: Item) => ReactElement;
}

export function SummaryList(list: ListExtent & { name: SummaryListName }): ReactElement {
  switch (list.name) {
    case "goals":
      return <List {...list} select={({ goals }) => activeGoals(goals)} row={goalRow} />;
    case "completed":
      return <List {...list} select={completedGoals} row={goalRow} />;
    case "steps":
      return <List {...list} select={recentSteps} row={stepRow} />;
    case "notes":
      return <NoteList {...list} />;
    case "reviews":
      return <List {...list} select={({ reviews }) => reviewsInOrder(reviews)} row={reviewRow} />;
  }
}

function NoteList(list: ListExtent & { name: SummaryListName }): ReactElement {
  const add = { label: useHasUnsavedNote() ? "Open unsaved note" : "New note", onPress: startNote };
  return <List {...list} select={({ notes }) => notesInOrder(notes)} row={noteRow} add={add} />;
}

function List<Item extends { id: string }>({
  name,
  select,
  ...list
}: ListProps<Item>): ReactElement {
  return (
    <RecordList
      {...list}
      {...SUMMARY_WORDS[name]}
      items={useJournal(select)}
      all={`/summary/all/${name}`}
    />
  );
}

function goalRow(goal: Goal): ReactElement {
  return <GoalRow goal={goal} tab="summary" />;
}
