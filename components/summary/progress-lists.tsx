import type { ReactElement } from "react";

import { goalRow, openGoal } from "@/components/compass/goal-row";
import { ListRow } from "@/components/kit/list-row";
import { type ListExtent, RecordList, RowFigure } from "@/components/kit/record-list";
import { completedGoals, goalsInOrder, recentSteps } from "@/lib/journal/compass/goal-lists";
import { goalById } from "@/lib/journal/compass/goals";
import { dateText, doneDayOf } from "@/lib/journal/dates";
import type { Step } from "@/lib/journal/schema";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

export function ActiveGoals({ whole }: ListExtent): ReactElement {
  const goals = useJournal((journal) => goalsInOrder(journal.goals));
  return (
    <RecordList
      whole={whole}
      title="Active goals"
      items={goals.filter((goal) => goal.status === "active")}
      row={goalRow}
      all="/summary/all/goals"
      empty="Goals that you set in Compass show here, with their steps."
    />
  );
}

export function CompletedGoals({ whole }: ListExtent): ReactElement {
  const goals = useJournal((journal) => journal.goals);
  const steps = useJournal((journal) => journal.steps);
  return (
    <RecordList
      whole={whole}
      title="Completed goals"
      items={completedGoals(goals, steps)}
      row={goalRow}
      all="/summary/all/completed"
      empty="A goal moves here when you tick its last step."
    />
  );
}

export function RecentSteps({ whole }: ListExtent): ReactElement {
  const goals = useJournal((journal) => journal.goals);
  const steps = useJournal((journal) => journal.steps);
  return (
    <RecordList
      whole={whole}
      title="Recent steps"
      items={recentSteps(goals, steps)}
      row={(step) => <DoneStepRow step={step} />}
      all="/summary/all/steps"
      empty="Steps show here as you tick them."
    />
  );
}

function DoneStepRow({ step }: { step: Step }): ReactElement {
  const goal = useJournal((journal) => goalById(journal, step.goalId));
  const today = useToday();
  const day = doneDayOf(step);
  return (
    <ListRow
      title={step.text}
      hint={goal?.title}
      after={day ? <RowFigure text={dateText(day, today)} /> : undefined}
      onPress={() => openGoal(step.goalId)}
    />
  );
}
