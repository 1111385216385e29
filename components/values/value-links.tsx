import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { FirstFew } from "@/components/kit/first-few";
import { Column } from "@/components/kit/flow";
import { ListRow } from "@/components/kit/list-row";
import { Panel, Section } from "@/components/kit/panel";
import type { Goal } from "@/lib/journal/schema";
import { goalsServing } from "@/lib/journal/values/goals";
import { areasMarked } from "@/lib/journal/values/matrix";
import { useAllows, useJournal } from "@/lib/state/journal-store";

import { AreaNames } from "./area-names";
import { useJournalList } from "./use-values";
import type { ValuePlace } from "./value-place";

/** Where a value meets the rest of the journal. A past value shows only the links that it has. */
export function ValueLinks(props: ValuePlace & { chosen: boolean }): ReactElement {
  return (
    <>
      <Goals {...props} />
      <Areas {...props} />
    </>
  );
}

function Goals({ id, tab, chosen }: ValuePlace & { chosen: boolean }): ReactElement | null {
  const goals = useJournal((journal) => goalsServing(journal, id));
  if (goals.length === 0 && !chosen) return null;
  return (
    <Section title={t`Goals that serve it`}>
      <Panel rows>
        <FirstFew items={goals} more={t`Show more goals`}>
          {(goal) => (
            <ListRow
              key={goal.id}
              title={goal.title}
              hint={goalHint(goal)}
              onPress={() => router.navigate(`/${tab}/goal/${goal.id}`)}
            />
          )}
        </FirstFew>
        {chosen && goals[0]?.status !== "active" && (
          <ListRow
            title={t`Add a goal`}
            hint={t`Something to do this year because of this value`}
            onPress={() => router.navigate(`/${tab}/new-goal?value=${id}`)}
          />
        )}
      </Panel>
    </Section>
  );
}

function goalHint({ horizon, status }: Goal): string {
  if (status === "active") return t`${horizon}-year goal · Active`;
  return status === "done" ? t`${horizon}-year goal · Done` : t`${horizon}-year goal · Archived`;
}

function Areas({ id, tab, chosen }: ValuePlace & { chosen: boolean }): ReactElement | null {
  const supporting = useJournalList((journal) => areasMarked(journal, id, 1));
  const conflicting = useJournalList((journal) => areasMarked(journal, id, -1));
  const open = useAllows("matrix");
  const sides = [
    { title: t`Supported by`, areas: supporting },
    { title: t`In conflict with`, areas: conflicting },
  ].filter(({ areas }) => areas.length > 0);
  if (sides.length === 0 && !chosen) return null;
  return (
    <Section title={t`In your life areas`}>
      <Panel>
        {sides.map(({ title, areas }) => (
          <Column key={title} gap="tight">
            <AppText kind="hint">{title}</AppText>
            <AreaNames areas={areas} kind="strong" />
          </Column>
        ))}
        {sides.length === 0 && (
          <AppText>{t`Mark which areas support this value, and which conflict with it.`}</AppText>
        )}
        {chosen && (
          <ActionButton
            label={t`Mark its areas`}
            tone="tinted"
            icon={open ? undefined : "lock"}
            onPress={() => router.navigate(`/${tab}/matrix?value=${id}`)}
          />
        )}
      </Panel>
    </Section>
  );
}
