import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MissingPage } from "@/components/kit/missing-page";
import { goBack } from "@/components/kit/page-frame";
import { addGoal, goalById, reviseGoal } from "@/lib/journal/compass/goals";
import type { Goal } from "@/lib/journal/schema";
import { heldValues } from "@/lib/journal/values/lookups";
import { capitalised } from "@/lib/journal/wording";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";

import { goalDraft } from "./goal-drafts";
import { GoalForm } from "./goal-form";
import { GoalPage } from "./goal-page";
import type { InTab } from "./goal-row";
import { horizonFrom } from "./horizon-choice";

export function GoalScreen({ tab }: InTab): ReactElement {
  const goal = useLinkedGoal();
  return goal ? <GoalPage goal={goal} tab={tab} /> : <MissingGoal tab={tab} />;
}

/** The link may name what the goal grows from: a horizon, a reflection, an area or a value. */
export function NewGoalScreen({ tab }: InTab): ReactElement {
  const params = useLocalSearchParams<{
    horizon?: string;
    reflection?: string;
    area?: string;
    value?: string;
  }>();
  const horizon = horizonFrom(params.horizon) ?? 1;
  const reflection = useJournal(({ reflections }) =>
    reflections.find(({ id }) => id === params.reflection),
  );
  const area = useJournal(({ lifeAreas }) => lifeAreas.find(({ id }) => id === params.area));
  const held = useJournal(heldValues).find(({ valueId }) => valueId === params.value);
  return (
    <GoalForm
      title="New goal"
      draft={`new-goal:${reflection?.id ?? area?.id ?? held?.valueId ?? horizon}`}
      initial={{
        title: reflection?.toChange.trim() ?? "",
        horizon,
        areaId: reflection?.areaId ?? area?.id,
        valueIds: held ? [held.valueId] : [],
      }}
      onSave={(details) => apply(addGoal, details)}
      onSaved={({ id }) => router.replace(`/${tab}/goal/${id}`)}
    />
  );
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
