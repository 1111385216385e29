import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { StepLine, tickNextStep } from "@/components/compass/step-line";
import { useGoalParts } from "@/components/compass/use-goal-parts";
import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { tickFocusStep } from "@/lib/journal/check-in/edits";
import type { Focused } from "@/lib/journal/check-in/lookups";
import { goalById } from "@/lib/journal/compass/lookups";
import type { Goal } from "@/lib/journal/schema";
import { GAPS } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";

import type { CheckInTab } from "./check-in-tab";

/** The focus's own step, and the next one of the goal that it was made into. */
export function FocusChecklist(props: { assessment: Focused; tab?: CheckInTab }): ReactElement {
  const { id, focus } = props.assessment;
  const { step, goalId } = focus;
  return (
    <>
      {step && (
        <StepLine step={step} onPress={() => apply(tickFocusStep, { id, done: !step.done })} />
      )}
      {goalId ? (
        <AfterFirstFrame>
          <LinkedGoal id={goalId} tab={props.tab} />
        </AfterFirstFrame>
      ) : null}
    </>
  );
}

function LinkedGoal({ id, tab }: { id: string; tab?: CheckInTab }): ReactElement | null {
  const goal = useJournal((journal) => goalById(journal, id));
  return goal ? <GoalStep goal={goal} tab={tab} /> : null;
}

function GoalStep({ goal, tab }: { goal: Goal; tab?: CheckInTab }): ReactElement {
  const { steps, when } = useGoalParts(goal);
  const isActive = goal.status === "active";
  const [next, another] = isActive ? steps.filter(({ done }) => !done) : [];
  return (
    <>
      {next && <StepLine step={next} onPress={() => tickNextStep(next.id, !another)} />}
      <Row spread wrap>
        {tab && (
          <ActionButton
            label={t`Open its goal`}
            tone="plain"
            onPress={() => router.navigate(`/${tab}/goal/${goal.id}`)}
            style={styles.link}
          />
        )}
        {!isActive && <AppText kind="hint">{when}</AppText>}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  link: { marginLeft: -GAPS.row },
});
