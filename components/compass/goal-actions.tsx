import { i18n } from "@lingui/core";
import { msg, plural, t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { goBack } from "@/components/kit/page-frame";
import {
  archiveGoal,
  deleteGoal,
  markGoalDone,
  reopenGoal,
  restoreGoal,
} from "@/lib/journal/compass/goals";
import { isGoalInReview, stepsOf } from "@/lib/journal/compass/lookups";
import type { Goal } from "@/lib/journal/schema";
import { apply } from "@/lib/state/apply";
import { currentJournal } from "@/lib/state/journal-store";
import { askToDelete } from "@/lib/state/prompts";

import type { InTab } from "./goal-row";

const ARCHIVE = { label: msg({ message: "Archive", context: "verb, a goal" }), edit: archiveGoal };
const STATUS_ACTIONS = {
  active: [{ label: msg`Mark done`, edit: markGoalDone }, ARCHIVE],
  done: [{ label: msg({ message: "Reopen", context: "verb, a goal" }), edit: reopenGoal }, ARCHIVE],
  archived: [{ label: msg({ message: "Restore", context: "verb, a goal" }), edit: restoreGoal }],
};

export function GoalActions({ goal, tab }: InTab & { goal: Goal }): ReactElement {
  const remove = async (): Promise<void> => {
    if (!(await askToDelete(t`Delete this goal?`, deletionWarning(goal.id)))) return;
    goBack(`/${tab}`);
    await apply(deleteGoal, goal.id);
  };
  return (
    <Column>
      <Row wrap>
        {STATUS_ACTIONS[goal.status].map(({ label, edit }, place) => (
          // Keyed by place, so that focus stays on the button when its label changes.
          <ActionButton
            key={place}
            label={i18n._(label)}
            tone="outline"
            fill
            doubleTap="once"
            onPress={() => apply(edit, goal.id)}
          />
        ))}
      </Row>
      <ActionButton label={t`Delete goal`} tone="destructive" onPress={remove} />
    </Column>
  );
}

function deletionWarning(goalId: string): string {
  const journal = currentJournal();
  const steps = stepsOf(journal, goalId).length;
  const sentences = [
    steps > 0 &&
      plural(steps, {
        one: "Its # step will be deleted too.",
        other: "Its # steps will be deleted too.",
      }),
    t`This can't be undone.`,
    isGoalInReview(journal, goalId) &&
      t`A saved review that lists it keeps its title and progress.`,
  ];
  return sentences.filter(Boolean).join(" ");
}
