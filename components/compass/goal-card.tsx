import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Row } from "@/components/kit/flow";
import { Dot } from "@/components/kit/marks";
import { Panel } from "@/components/kit/panel";
import { Tap } from "@/components/kit/tap";
import { UserText } from "@/components/kit/user-text";
import { useWindowShape } from "@/components/kit/window-shape";
import { doneCount } from "@/lib/journal/compass/lookups";
import type { Goal } from "@/lib/journal/schema";
import { progressText } from "@/lib/language/goals";
import { areaName } from "@/lib/language/names";
import { GAPS } from "@/lib/look/scales";

import { GoalProgress } from "./goal-progress";
import { StepLine, tickNextStep } from "./step-line";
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
      {next && (
        <StepLine
          step={next}
          hint={t({ message: "Next", context: "marks a goal's next step" })}
          onPress={() => tickNextStep(next.id, done === steps.length - 1)}
          style={styles.step}
        />
      )}
    </Panel>
  );
}

const LONG_TITLE = 60;

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  goal: { gap: GAPS.row, padding: GAPS.inset },
  overStep: { paddingBottom: 0 },
  facts: { columnGap: GAPS.row },
  area: { maxWidth: "100%" },
  step: { paddingHorizontal: GAPS.inset, paddingTop: GAPS.row, paddingBottom: GAPS.inset },
});
