import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { useAfterFirstFrame } from "@/components/kit/after-first-frame";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { EmptyState } from "@/components/kit/panel";
import { FewRecords } from "@/components/kit/record-list";
import { ProLock } from "@/components/pro/pro-page";
import { listGoals } from "@/lib/journal/compass/goal-lists";
import { allowsHorizon } from "@/lib/journal/compass/goals";
import type { Goal } from "@/lib/journal/schema";
import { hasText } from "@/lib/journal/schema/fields";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { discardDraft, readDraft } from "@/lib/state/drafts/draft";
import { useJournal } from "@/lib/state/journal-store";

import { GoalCard } from "./goal-card";
import { GoalRow } from "./goal-row";

const CARDS = { firstFrame: 3, most: 6 };
const MOST_COMPLETED = 5;

type OfHorizon = Pick<Goal, "horizon">;

/** Active goals as cards, with the rest folded away. Those made with Pro stay under the lock. */
export function HorizonGoals({ horizon }: OfHorizon): ReactElement {
  const open = useJournal((journal) => allowsHorizon(journal, horizon));
  const goals = useJournal((journal) => journal.goals).filter((goal) => goal.horizon === horizon);
  const { items, total } = listGoals({ goals, steps: [] }, { status: "active" }, CARDS.most);
  const shown = useAfterFirstFrame() ? items : items.slice(0, CARDS.firstFrame);
  const countWith = (wanted: Goal["status"]): number =>
    goals.filter(({ status }) => status === wanted).length;
  const add = (
    <ActionButton
      label={t`Add a goal`}
      tone={total > 0 ? "tinted" : "solid"}
      onPress={() => startGoal(horizon)}
    />
  );

  return (
    <Column gap="loose">
      {!open && (
        <ProLock
          feature="goals"
          title={plural(horizon, {
            one: "Looking # year ahead is part of Pro",
            other: "Looking # years ahead is part of Pro",
          })}
          message={t`Set goals for three and five years, each with its own small steps.`}
        />
      )}
      {open && total === 0 && (
        <EmptyState
          title={goals.length > 0 ? t`No active goals here` : t`No goals here yet`}
          message={plural(horizon, {
            one: "Choose something you'd like to be true a year from now.",
            other: "Choose something you'd like to be true # years from now.",
          })}
        >
          {add}
        </EmptyState>
      )}
      {shown.map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
      {total > items.length && (
        <ActionButton
          label={plural(total, { one: "See # active goal", other: "See all # active goals" })}
          tone="outline"
          onPress={() => router.navigate(`/compass/goals?horizon=${horizon}`)}
        />
      )}
      {open && total > 0 && add}
      {goals.length > total && (
        <PastGoals
          horizon={horizon}
          completed={countWith("done")}
          archived={countWith("archived")}
        />
      )}
    </Column>
  );
}

function startGoal(horizon: Goal["horizon"]): void {
  // A form that was left with no title would bring its horizon along.
  const left = readDraft(DRAFTS.newGoal());
  if (left && !hasText(left.title)) discardDraft(DRAFTS.newGoal());
  router.navigate(`/compass/new-goal?horizon=${horizon}`);
}

function PastGoals({
  horizon,
  completed,
  archived,
}: OfHorizon & { completed: number; archived: number }): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  return (
    <Column gap="tight">
      <Row spread wrap gap="none">
        {completed > 0 && (
          <ActionButton
            label={t`Completed · ${completed}`}
            icon={unfolded ? "up" : "down"}
            tone="plain"
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
        {archived > 0 && (
          <ActionButton
            label={t`Archived · ${archived}`}
            tone="plain"
            onPress={() => router.navigate(`/compass/goals?horizon=${horizon}&status=archived`)}
          />
        )}
      </Row>
      {unfolded && completed > 0 && <CompletedGoals horizon={horizon} />}
    </Column>
  );
}

function CompletedGoals({ horizon }: OfHorizon): ReactElement {
  const goals = useJournal((journal) => journal.goals);
  const steps = useJournal((journal) => journal.steps);
  return (
    <FewRecords
      title={t`Completed goals`}
      {...listGoals({ goals, steps }, { status: "done", horizon }, MOST_COMPLETED)}
      few={MOST_COMPLETED}
      row={(goal) => <GoalRow goal={goal} tab="compass" />}
      all={`/compass/goals?horizon=${horizon}&status=done`}
      empty={t`No completed goals here.`}
    />
  );
}
