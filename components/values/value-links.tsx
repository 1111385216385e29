import { router } from "expo-router";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { ListRow } from "@/components/kit/list-row";
import { Panel, Section } from "@/components/kit/panel";
import { goalsServing } from "@/lib/journal/values/goals";
import { areasMarked } from "@/lib/journal/values/matrix";
import { capitalised } from "@/lib/journal/wording";
import { useAllows, useJournal } from "@/lib/state/journal-store";

import { AreaNames } from "./area-names";
import { FirstFew } from "./first-few";
import { useJournalList } from "./use-values";

/** Where a value meets the rest of the journal. A past value shows only the links that it has. */
export function ValueLinks(props: { id: string; chosen: boolean }): ReactElement {
  return (
    <>
      <Goals {...props} />
      <Areas {...props} />
    </>
  );
}

function Goals({ id, chosen }: { id: string; chosen: boolean }): ReactElement | null {
  const goals = useJournal((journal) => goalsServing(journal, id));
  if (goals.length === 0 && !chosen) return null;
  return (
    <Section title="Goals that serve it">
      <Panel rows>
        <FirstFew items={goals} more="Show more goals">
          {(goal) => (
            <ListRow
              key={goal.id}
              title={goal.title}
              hint={`${goal.horizon}-year goal · ${capitalised(goal.status)}`}
              onPress={() => router.navigate(`/values/goal/${goal.id}`)}
            />
          )}
        </FirstFew>
        {chosen && goals[0]?.status !== "active" && (
          <ListRow
            title="Add a goal"
            hint="Something to do this year because of this value"
            onPress={() => router.navigate(`/values/new-goal?value=${id}`)}
          />
        )}
      </Panel>
    </Section>
  );
}

function Areas({ id, chosen }: { id: string; chosen: boolean }): ReactElement | null {
  const supporting = useJournalList((journal) => areasMarked(journal, id, 1));
  const straining = useJournalList((journal) => areasMarked(journal, id, -1));
  const open = useAllows("matrix");
  const sides = [
    { title: "Supported by", areas: supporting },
    { title: "Strained by", areas: straining },
  ].filter(({ areas }) => areas.length > 0);
  if (sides.length === 0 && !chosen) return null;
  return (
    <Section title="In your life areas">
      <Panel>
        {sides.map(({ title, areas }) => (
          <Column key={title} gap="tight">
            <AppText kind="hint">{title}</AppText>
            <AreaNames areas={areas} kind="strong" />
          </Column>
        ))}
        {sides.length === 0 && (
          <AppText>Mark which areas support this value, and which strain it.</AppText>
        )}
        {chosen && (
          <ActionButton
            label="Open the matrix"
            tone="tinted"
            icon={open ? undefined : "lock"}
            onPress={() => router.navigate("/values/matrix")}
          />
        )}
      </Panel>
    </Section>
  );
}
