import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { Dot, Tag } from "@/components/kit/marks";
import { ListPage } from "@/components/kit/page";
import { goBack } from "@/components/kit/page-frame";
import { Panel, Section } from "@/components/kit/panel";
import { Settling } from "@/components/kit/settling";
import { doneCount, GOAL_STATUSES, stepsOf } from "@/lib/journal/compass/goal-lists";
import {
  archiveGoal,
  deleteGoal,
  markGoalDone,
  reopenGoal,
  restoreGoal,
} from "@/lib/journal/compass/goals";
import type { Goal } from "@/lib/journal/schema";
import { countOf, listOf } from "@/lib/journal/wording";
import { dateText } from "@/lib/language/dates";
import { progressText, statusText } from "@/lib/language/goals";
import { GAPS } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";
import { currentJournal, useJournal } from "@/lib/state/journal-store";
import { askToDelete } from "@/lib/state/prompts";

import { discardGoalDrafts } from "./goal-drafts";
import type { InTab } from "./goal-row";
import { NewStep, StepRow, StepSheet } from "./steps";

export function GoalPage({ goal, tab }: InTab & { goal: Goal }): ReactElement {
  const steps = useJournal((journal) => stepsOf(journal, goal.id));
  const [editingId, setEditingId] = useState<string>();
  const editing = steps.find((step) => step.id === editingId);
  const archived = goal.status === "archived";
  const edit = (): void => router.navigate(`/${tab}/edit-goal/${goal.id}`);

  return (
    <>
      <ListPage
        title="Goal"
        action={<ActionButton label="Edit" aria-label="Edit goal" tone="tinted" onPress={edit} />}
        data={steps}
        initialNumToRender={12}
        keyExtractor={(step) => step.id}
        renderItem={({ item }) => (
          <StepRow step={item} onEdit={archived ? undefined : setEditingId} />
        )}
        footer={
          <Column gap="section" style={styles.footer}>
            {!archived && <NewStep goalId={goal.id} />}
            <GoalActions goal={goal} tab={tab} />
          </Column>
        }
      >
        <GoalFacts goal={goal} />
        <Section title="Steps" aside={progressText(doneCount(steps), steps.length)} />
      </ListPage>
      {editing && <StepSheet step={editing} onClose={() => setEditingId(undefined)} />}
    </>
  );
}

function GoalFacts({ goal }: { goal: Goal }): ReactElement {
  const area = useJournal(({ lifeAreas }) => lifeAreas.find(({ id }) => id === goal.areaId));
  const values = useJournal((journal) => journal.values);
  const words = goal.valueIds.flatMap((id) => values.find((value) => value.id === id)?.word ?? []);
  const status = useJournal(({ steps }) => statusText(goal, steps));
  const { largeText } = useWindowShape();
  return (
    <Panel featured>
      <Tag text={`${goal.horizon}-year goal · ${status}`} />
      <AppText kind={largeText ? "subheading" : "headline"} level={2}>
        {goal.title}
      </AppText>
      {area && (
        <Row>
          <Dot colour={area.color} />
          <AppText>{area.name}</AppText>
        </Row>
      )}
      {words.length > 0 && <AppText>{`Values: ${listOf(words)}`}</AppText>}
      {goal.targetDate !== undefined && (
        <AppText>{`Target date: ${dateText(goal.targetDate)}`}</AppText>
      )}
    </Panel>
  );
}

const ARCHIVE = { label: "Archive", edit: archiveGoal };
const STATUS_ACTIONS = {
  active: [{ label: "Mark done", edit: markGoalDone }, ARCHIVE],
  done: [{ label: "Reopen", edit: reopenGoal }, ARCHIVE],
  archived: [{ label: "Restore", edit: restoreGoal }],
};

function GoalActions({ goal, tab }: InTab & { goal: Goal }): ReactElement {
  const remove = async (): Promise<void> => {
    const steps = stepsOf(currentJournal(), goal.id);
    const too =
      steps.length > 0 ? `Its ${countOf(steps.length, "step")} will be deleted too. ` : "";
    if (!(await askToDelete("this goal", `${too}This can't be undone.`))) return;
    goBack(`/${tab}`);
    if ((await apply(deleteGoal, goal.id)).saved) discardGoalDrafts(goal.id, steps);
  };
  return (
    // A second tap would undo the first, and could give a completed goal today's date.
    <Settling turn={GOAL_STATUSES.indexOf(goal.status)}>
      <Row wrap>
        {STATUS_ACTIONS[goal.status].map(({ label, edit }, place) => (
          // Keyed by place, so that focus stays on the button when its label changes.
          <ActionButton
            key={place}
            label={label}
            tone="outline"
            fill
            onPress={() => apply(edit, goal.id)}
          />
        ))}
      </Row>
      <ActionButton label="Delete goal" tone="destructive" onPress={remove} />
    </Settling>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: GAPS.tight } });
