import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { tickNextStep } from "@/components/compass/goal-card";
import { useGoalParts } from "@/components/compass/use-goal-parts";
import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { Tap } from "@/components/kit/tap";
import { TickBox } from "@/components/kit/tick-box";
import { UserText } from "@/components/kit/user-text";
import { tickFocusStep } from "@/lib/journal/check-in/edits";
import type { Focused } from "@/lib/journal/check-in/lookups";
import { goalById } from "@/lib/journal/compass/lookups";
import { doneDayOf } from "@/lib/journal/dates";
import type { Focus, Goal } from "@/lib/journal/schema";
import { dateText } from "@/lib/language/dates";
import { GAPS, TOUCH_SIZE } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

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

interface StepLineProps {
  step: NonNullable<Focus["step"]>;
  onPress: () => unknown;
}

function StepLine({ step, onPress }: StepLineProps): ReactElement {
  const today = useToday();
  const { largeText } = useWindowShape();
  const { text, done } = step;
  const day = doneDayOf(step);
  return (
    <Tap
      role="checkbox"
      aria-checked={done}
      aria-label={done ? undefined : t`${text}, next step`}
      doubleTap="once"
      onPress={onPress}
      style={styles.step}
    >
      <TickBox ticked={done} />
      <UserText fill>{text}</UserText>
      {!largeText && (
        <AppText kind="hint">{done ? day && dateText(day, today) : t`Next step`}</AppText>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  step: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.loose,
    paddingVertical: GAPS.tight,
  },
  link: { marginLeft: -GAPS.row },
});
