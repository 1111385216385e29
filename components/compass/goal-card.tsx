import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { Dot } from "@/components/kit/marks";
import { Panel } from "@/components/kit/panel";
import { Tap } from "@/components/kit/tap";
import { TickBox } from "@/components/kit/tick-box";
import { UserText } from "@/components/kit/user-text";
import { doneCount } from "@/lib/journal/compass/lookups";
import { tickStep } from "@/lib/journal/compass/steps";
import type { Goal, Step } from "@/lib/journal/schema";
import { progressText } from "@/lib/language/goals";
import { areaName } from "@/lib/language/names";
import { GAPS, TOUCH_SIZE } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";
import { offerUndo } from "@/lib/state/prompts";

import { GoalProgress } from "./goal-progress";
import { useGoalParts, useGoalValues } from "./use-goal-parts";

/** An active goal, with its progress and its next step to tick. */
export function GoalCard({ goal }: { goal: Goal }): ReactElement {
  const { steps, area, when } = useGoalParts(goal);
  const [value] = useGoalValues(goal);
  const { largeText } = useWindowShape();
  const next = steps.find(({ done }) => !done);
  const done = doneCount(steps);
  const name = area && areaName(area);
  const aside = when ?? value;
  return (
    <Panel style={styles.card}>
      <Tap
        aria-label={[goal.title, progressText(done, steps.length), name, aside]
          .filter(Boolean)
          .join(", ")}
        onPress={() => router.navigate(`/compass/goal/${goal.id}`)}
        style={[styles.goal, next && styles.overStep]}
      >
        {name || aside ? (
          <Row spread wrap gap="none" style={styles.facts}>
            {area && (
              <Row style={styles.area}>
                <Dot colour={area.color} />
                <AppText kind="hint" ink="soft">
                  {name}
                </AppText>
              </Row>
            )}
            {aside ? (
              <AppText kind="hint" ink="soft">
                {aside}
              </AppText>
            ) : null}
          </Row>
        ) : null}
        <UserText kind={largeText || goal.title.length > LONG_TITLE ? "subheading" : "heading"}>
          {goal.title}
        </UserText>
        {steps.length > 0 ? (
          <GoalProgress done={done} total={steps.length} colour={area?.color} />
        ) : (
          <AppText>{t`No steps yet. What is one small one?`}</AppText>
        )}
      </Tap>
      {next && <NextStep step={next} isLast={done === steps.length - 1} />}
    </Panel>
  );
}

/** A next step leaves its card as it is ticked, so a slip needs another way back. */
export async function tickNextStep(id: string, isLast: boolean): Promise<void> {
  if (!(await apply(tickStep, { id, done: true })).saved) return;
  offerUndo(isLast ? t`Goal completed.` : t`Step done.`, () =>
    apply(tickStep, { id, done: false }),
  );
}

function NextStep({ step: { id, text }, isLast }: { step: Step; isLast: boolean }): ReactElement {
  const { largeText } = useWindowShape();
  return (
    <Tap
      role="checkbox"
      aria-checked={false}
      aria-label={t`${text}, next step`}
      doubleTap="once"
      onPress={() => tickNextStep(id, isLast)}
      style={styles.step}
    >
      <TickBox ticked={false} />
      <UserText fill>{text}</UserText>
      {!largeText && (
        <AppText kind="hint">{t({ message: "Next", context: "marks a goal's next step" })}</AppText>
      )}
    </Tap>
  );
}

const LONG_TITLE = 60;

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  goal: { gap: GAPS.row, padding: GAPS.inset },
  overStep: { paddingBottom: 0 },
  facts: { columnGap: GAPS.row },
  area: { maxWidth: "100%" },
  step: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.loose,
    padding: GAPS.inset,
    paddingTop: GAPS.row,
  },
});
