import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MissingPage } from "@/components/kit/missing-page";
import { goBack } from "@/components/kit/page-frame";
import { goalById, reviseGoal } from "@/lib/journal/compass/goals";
import type { Goal } from "@/lib/journal/schema";
import { capitalised } from "@/lib/journal/wording";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";

import { goalDraft } from "./goal-drafts";
import { GoalForm } from "./goal-form";
import { GoalPage } from "./goal-page";
import type { InTab } from "./goal-row";

export function GoalScreen({ tab }: InTab): ReactElement {
  const goal = useLinkedGoal();
  return goal ? <GoalPage goal={goal} tab={tab} /> : <MissingGoal tab={tab} />;
}

export function EditGoalScreen({ tab }: InTab): ReactElement {
  const goal = useLinkedGoal();
  if (!goal) return <MissingGoal tab={tab} />;
  return (
    <GoalForm
      title="Edit goal"
      draft={goalDraft(goal.id)}
      initial={goal}
      onSave={(details) => apply(reviseGoal, { ...details, id: goal.id })}
      onSaved={() => goBack(`/${tab}`)}
    />
  );
}

function useLinkedGoal(): Goal | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useJournal((journal) => goalById(journal, id));
}

function MissingGoal({ tab }: InTab): ReactElement {
  return <MissingPage what="goal" home={`/${tab}`} homeLabel={`Go to ${capitalised(tab)}`} />;
}
