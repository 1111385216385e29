import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Dot, Tag } from "@/components/kit/marks";
import { ListPage } from "@/components/kit/page";
import { Panel, Section } from "@/components/kit/panel";
import { UserText } from "@/components/kit/user-text";
import { useWindowShape } from "@/components/kit/window-shape";
import { doneCount } from "@/lib/journal/compass/lookups";
import { targetDistance } from "@/lib/journal/compass/target-date";
import type { Goal } from "@/lib/journal/schema";
import { dateText } from "@/lib/language/dates";
import { horizonText, progressText, statusText, targetText } from "@/lib/language/goals";
import { areaName, isolated, nameList } from "@/lib/language/names";
import { GAPS } from "@/lib/look/scales";
import { useToday } from "@/lib/state/surroundings";

import { GoalActions } from "./goal-actions";
import { GoalProgress } from "./goal-progress";
import type { InTab } from "./goal-row";
import { NewStep, StepSheet } from "./step-forms";
import { StepRow } from "./step-row";
import { useGoalParts, useGoalValues } from "./use-goal-parts";

export function GoalPage({ goal, tab }: InTab & { goal: Goal }): ReactElement {
  const { steps } = useGoalParts(goal);
  const [editingId, setEditingId] = useState<string>();
  const [reordering, setReordering] = useState(false);
  const editing = steps.find((step) => step.id === editingId);
  const archived = goal.status === "archived";
  const total = steps.length;
  const mayReorder = !archived && total > 1;
  const edit = (): void => router.navigate(`/${tab}/edit-goal/${goal.id}`);
  const reorder = mayReorder && (
    <ActionButton
      label={reordering ? t`Done` : t`Reorder`}
      tone="plain"
      doubleTap="once"
      onPress={() => setReordering(!reordering)}
      style={styles.reorder}
    />
  );

  return (
    <>
      <ListPage
        title={t`Goal`}
        action={
          <ActionButton label={t`Edit`} aria-label={t`Edit goal`} tone="tinted" onPress={edit} />
        }
        data={steps}
        initialNumToRender={12}
        keyExtractor={(step) => step.id}
        renderItem={({ item, index }) => (
          <StepRow
            step={item}
            onEdit={archived ? undefined : setEditingId}
            moving={mayReorder && reordering ? { place: index + 1, total } : undefined}
          />
        )}
        footer={
          <Column gap="section" style={styles.footer}>
            {!archived && <NewStep goalId={goal.id} />}
            <GoalActions goal={goal} tab={tab} />
          </Column>
        }
      >
        <GoalFacts goal={goal} />
        <Section title={progressText(doneCount(steps), total)} aside={reorder} />
      </ListPage>
      {editing && <StepSheet step={editing} goal={goal} onClose={() => setEditingId(undefined)} />}
    </>
  );
}

function GoalFacts({ goal }: { goal: Goal }): ReactElement {
  const { steps, area } = useGoalParts(goal);
  const values = nameList(useGoalValues(goal).map(isolated));
  const { largeText } = useWindowShape();
  return (
    <Panel featured>
      <Tag text={`${horizonText(goal.horizon)} · ${statusText(goal, steps)}`} />
      <UserText kind={largeText ? "subheading" : "headline"} level={2}>
        {goal.title}
      </UserText>
      {area && (
        <Row>
          <Dot colour={area.color} />
          <AppText>{areaName(area)}</AppText>
        </Row>
      )}
      {values ? <AppText>{t`Values: ${values}`}</AppText> : null}
      {goal.targetDate ? (
        <TargetDate day={goal.targetDate} isActive={goal.status === "active"} />
      ) : null}
      {steps.length > 0 && (
        <GoalProgress done={doneCount(steps)} total={steps.length} colour={area?.color} />
      )}
    </Panel>
  );
}

function TargetDate({ day, isActive }: { day: string; isActive: boolean }): ReactElement {
  const today = useToday();
  const date = dateText(day);
  const distance = isActive && targetDistance(day, today).kind;
  if (distance === "past") {
    return (
      <AppText>{t`You aimed for ${date}. Carry on at your own pace, or choose another date.`}</AppText>
    );
  }
  const target = t`Target date: ${date}`;
  return (
    <AppText>{distance === "near" ? `${target} · ${targetText(day, today)}` : target}</AppText>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: GAPS.tight },
  reorder: { marginVertical: -GAPS.row, marginRight: -GAPS.row },
});
