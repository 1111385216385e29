import { i18n } from "@lingui/core";
import { msg, plural, t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ListPage } from "@/components/kit/page";
import { Panel } from "@/components/kit/panel";
import { PillChoice } from "@/components/kit/pills";
import { horizonFrom } from "@/lib/journal/compass/goal-form";
import { GOAL_STATUSES, listGoals } from "@/lib/journal/compass/goal-lists";
import type { Goal, LifeArea } from "@/lib/journal/schema";
import { goalListName } from "@/lib/language/goals";
import { areaName, isolated } from "@/lib/language/names";
import { useJournal } from "@/lib/state/journal-store";
import { useArea } from "@/lib/state/use-areas";

import { GoalCard } from "./goal-card";
import { GoalRow, type InTab } from "./goal-row";

const EMPTY = {
  active: msg`No active goals here.`,
  done: msg`No completed goals here.`,
  archived: msg`No archived goals here.`,
};

/** Every goal of the horizon or the area that the link names, by status. */
export function AllGoals({ tab }: InTab): ReactElement {
  const params = useLocalSearchParams<{ horizon?: string; area?: string; status?: string }>();
  const horizon = horizonFrom(params.horizon);
  const area = useArea(params.area);
  const goals = useJournal((journal) => journal.goals);
  const steps = useJournal((journal) => journal.steps);
  const lists = GOAL_STATUSES.map((status) => ({
    status,
    ...listGoals({ goals, steps }, { status, horizon, areaId: area?.id }),
  }));
  const first =
    lists.find(({ status }) => status === params.status) ?? lists.find(({ total }) => total > 0);
  const [shown, setShown] = useState(first?.status ?? "active");

  return (
    <ListPage
      title={titleFor(area, horizon)}
      data={lists.find(({ status }) => status === shown)?.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) =>
        tab === "compass" && item.status === "active" ? (
          <GoalCard goal={item} />
        ) : (
          <Panel rows>
            <GoalRow goal={item} tab={tab} />
          </Panel>
        )
      }
      empty={
        <Panel>
          <AppText>{i18n._(EMPTY[shown])}</AppText>
        </Panel>
      }
    >
      <PillChoice
        label={t`Status`}
        value={shown}
        onChange={setShown}
        options={lists.map(({ status, total }) => ({
          value: status,
          label: `${goalListName(status)} · ${total}`,
        }))}
      />
    </ListPage>
  );
}

function titleFor(area: LifeArea | undefined, horizon: Goal["horizon"] | undefined): string {
  if (!area)
    return horizon ? plural(horizon, { one: "#-year goals", other: "#-year goals" }) : t`Goals`;
  const name = isolated(areaName(area));
  return t`Goals: ${name}`;
}
