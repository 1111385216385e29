import { t } from "@lingui/core/macro";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";

import { MissingPage } from "@/components/kit/missing-page";
import { OwnWords } from "@/components/kit/own-words";
import { goBack } from "@/components/kit/page-frame";
import { makeFocusAGoal } from "@/lib/journal/check-in/edits";
import { type GoalSource, newGoalFrom } from "@/lib/journal/compass/goal-form";
import { addGoal, reviseGoal } from "@/lib/journal/compass/goals";
import { goalById } from "@/lib/journal/compass/lookups";
import type { Goal } from "@/lib/journal/schema";
import { apply } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { useJournal } from "@/lib/state/journal-store";

import { GoalForm } from "./goal-form";
import { GoalPage } from "./goal-page";
import type { InTab } from "./goal-row";

export function GoalScreen({ tab }: InTab): ReactElement {
  const goal = useLinkedGoal();
  return goal ? <GoalPage key={goal.id} goal={goal} tab={tab} /> : <MissingGoal />;
}

export function NewGoalScreen({ tab }: InTab): ReactElement {
  const sources = useJournal(
    useShallow(({ assessments, reflections, lifeAreas, values, chosenValues }) => ({
      assessments,
      reflections,
      lifeAreas,
      values,
      chosenValues,
    })),
  );
  const { details, sourceId, reflectionId, focusOf, shortenedFrom } = newGoalFrom(
    sources,
    useLocalSearchParams<GoalSource>(),
  );
  return (
    <GoalForm
      title={t`New goal`}
      draft={DRAFTS.newGoal(sourceId)}
      initial={details}
      onSave={(goal) =>
        focusOf
          ? apply(makeFocusAGoal, { id: focusOf, goal })
          : apply(addGoal, { ...goal, reflectionId })
      }
      onSaved={({ id }) => router.replace(`/${tab}/goal/${id}`)}
    >
      {shortenedFrom ? (
        <OwnWords label={t`Shortened from what you wanted to change`} text={shortenedFrom} />
      ) : null}
    </GoalForm>
  );
}

export function EditGoalScreen({ tab }: InTab): ReactElement {
  const goal = useLinkedGoal();
  if (!goal) return <MissingGoal />;
  return (
    <GoalForm
      title={t`Edit goal`}
      draft={DRAFTS.goal(goal.id)}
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

function MissingGoal(): ReactElement {
  return <MissingPage title={t`This goal isn't here`} />;
}
