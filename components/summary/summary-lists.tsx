import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { GoalRow } from "@/components/compass/goal-row";
import { type ListExtent, RecordList } from "@/components/kit/record-list";
import { useNewNoteAction } from "@/components/notes/new-note";
import { listDoneSteps, listGoals } from "@/lib/journal/compass/goal-lists";
import { listNotes } from "@/lib/journal/notes/notes";
import { reviewsInOrder } from "@/lib/journal/reviews/reviews";
import { useJournal } from "@/lib/state/journal-store";

import { DoneStepRow, NoteRow, ReviewRow } from "./summary-rows";

/** How many rows to find: a section shows three, and so need not sort the rest. */
const rowsFor = (whole?: boolean): number => (whole ? Infinity : 3);

export function ActiveGoals({ whole }: ListExtent): ReactElement {
  const goals = useJournal((journal) => journal.goals);
  return (
    <RecordList
      whole={whole}
      title={t`Active goals`}
      empty={t`Goals that you set in Compass show here, with their steps.`}
      {...listGoals({ goals, steps: [] }, { status: "active" }, rowsFor(whole))}
      row={(goal) => <GoalRow goal={goal} tab="summary" />}
      all="/summary/all/goals"
    />
  );
}

export function CompletedGoals({ whole }: ListExtent): ReactElement {
  const goals = useJournal((journal) => journal.goals);
  const steps = useJournal((journal) => journal.steps);
  return (
    <RecordList
      whole={whole}
      title={t`Completed goals`}
      empty={t`A goal moves here when you tick its last step.`}
      {...listGoals({ goals, steps }, { status: "done" }, rowsFor(whole))}
      row={(goal) => <GoalRow goal={goal} tab="summary" />}
      all="/summary/all/completed"
    />
  );
}

export function RecentSteps({ whole }: ListExtent): ReactElement {
  const goals = useJournal((journal) => journal.goals);
  const steps = useJournal((journal) => journal.steps);
  return (
    <RecordList
      whole={whole}
      title={t`Recent steps`}
      empty={t`Steps show here as you tick them.`}
      {...listDoneSteps({ goals, steps }, rowsFor(whole))}
      row={(step) => <DoneStepRow step={step} />}
      all="/summary/all/steps"
    />
  );
}

export function Notes({ whole }: ListExtent): ReactElement {
  const notes = useJournal((journal) => journal.notes);
  const add = useNewNoteAction();
  return (
    <RecordList
      whole={whole}
      title={t`Notes`}
      empty={t`A place for any thought you'd like to keep.`}
      {...listNotes({ notes }, rowsFor(whole))}
      row={(note) => <NoteRow note={note} />}
      all="/summary/all/notes"
      add={add}
    />
  );
}

export function Reviews({ whole }: ListExtent): ReactElement {
  const reviews = useJournal((journal) => journal.reviews);
  return (
    <RecordList
      whole={whole}
      title={t`Reviews`}
      empty={t`A review keeps your wheel, goals and values as they are today.`}
      items={reviewsInOrder(reviews)}
      row={(review) => <ReviewRow review={review} />}
      all="/summary/all/reviews"
    />
  );
}
