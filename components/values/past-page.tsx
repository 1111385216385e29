import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { ListPage } from "@/components/kit/page";
import { EmptyState, Panel } from "@/components/kit/panel";
import { UserText } from "@/components/kit/user-text";
import type { Value } from "@/lib/journal/schema";
import { earlierWordings, pastValues } from "@/lib/journal/values/past";
import { valueWord } from "@/lib/language/value-words";
import { spellText } from "@/lib/language/values";

import { Excerpt } from "./excerpt";
import { useJournalList } from "./use-values";

export function PastPage(): ReactElement {
  return (
    <ListPage
      title={t`Past values`}
      data={useJournalList(pastValues)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PastCard value={item} />}
      empty={
        <EmptyState
          title={t`No past values`}
          message={t`When you let a value go, it is kept here with everything you wrote about it.`}
        />
      }
    />
  );
}

function PastCard({ value }: { value: Value }): ReactElement {
  const meaning = earlierWordings(value)[0]?.meaning.trim();
  const spell = spellText(value.spells?.at(-1));
  return (
    <Panel onPress={() => router.navigate(`/values/value/${value.id}`)}>
      <UserText kind="heading">{valueWord(value)}</UserText>
      {meaning ? <Excerpt text={meaning} /> : null}
      {spell ? <AppText kind="hint">{spell}</AppText> : null}
    </Panel>
  );
}
