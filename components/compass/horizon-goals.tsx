import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { Section } from "@/components/kit/panel";
import { FewRecords } from "@/components/kit/record-list";
import { ProLock } from "@/components/pro/pro-page";
import { goalsInOrder } from "@/lib/journal/compass/goal-lists";
import { allowsHorizon } from "@/lib/journal/compass/goals";
import type { Goal } from "@/lib/journal/schema";
import { currentJournal, useJournal } from "@/lib/state/journal-store";
import { requirePro } from "@/lib/state/pro-gate";

import { GoalRow } from "./goal-row";
import { HorizonChoice } from "./horizon-choice";

/** Goals under 1y, 3y and 5y. Those made with Pro stay readable beneath the lock. */
export function HorizonGoals(): ReactElement {
  const [horizon, setHorizon] = useState<Goal["horizon"]>(1);
  const open = useJournal((journal) => allowsHorizon(journal, horizon));
  const everyGoal = useJournal((journal) => goalsInOrder(journal.goals));
  const goals = everyGoal.filter((goal) => goal.horizon === horizon);
  const unarchived = goals.filter((goal) => goal.status !== "archived");
  // A goal may be given another horizon in its form, and would then seem to have vanished.
  const newest = useJournal((journal) => journal.goals.at(-1));
  const [known, setKnown] = useState(everyGoal.length);
  if (known !== everyGoal.length) {
    setKnown(everyGoal.length);
    if (newest && everyGoal.length === known + 1) setHorizon(newest.horizon);
  }
  const ahead = horizon === 1 ? "a year" : `${horizon} years`;

  const choose = (chosen: Goal["horizon"]): void => {
    setHorizon(chosen);
    if (!allowsHorizon(currentJournal(), chosen)) void requirePro("goals");
  };

  return (
    <Section title="Goals">
      <HorizonChoice value={horizon} onChange={choose} />
      {!open && (
        <ProLock
          feature="goals"
          title={`Looking ${ahead} ahead`}
          message="Set goals for three and five years, each with its own small steps."
        />
      )}
      {(open || goals.length > 0) && (
        <FewRecords
          title={`${horizon}-year goals`}
          items={unarchived}
          total={goals.length}
          besides={unarchived.length < goals.length ? "archived" : undefined}
          few={5}
          row={(goal) => <GoalRow goal={goal} tab="compass" />}
          all={`/compass/goals?horizon=${horizon}`}
          empty={`No goals here yet. Choose something you'd like to be true ${ahead} from now.`}
        />
      )}
      {open && (
        <ActionButton
          label="Add a goal"
          onPress={() => router.navigate(`/compass/new-goal?horizon=${horizon}`)}
        />
      )}
    </Section>
  );
}
