import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { Page } from "@/components/kit/page";
import { goBack } from "@/components/kit/page-frame";
import { EmptyState } from "@/components/kit/panel";
import { PillChoice } from "@/components/kit/pills";
import { chosenInOrder } from "@/lib/journal/values/lookups";
import { shortlistOf, type WordGroup, wordsIn } from "@/lib/journal/values/words";
import { useJournal } from "@/lib/state/journal-store";

import { HelpButton } from "./help-button";
import { RankList } from "./rank-list";
import { useValueLimit, useWordGroups } from "./use-values";
import { WordGrid } from "./word-grid";
import { WordSearch } from "./word-search";

type Showing = "all" | "shortlist" | "chosen";

export function ChoosePage({ first }: { first: Showing }): ReactElement {
  const [showing, setShowing] = useState(first);
  return (
    <Page
      title={t`Choose values`}
      action={<ActionButton label={t`Done`} onPress={() => goBack("/values")} />}
    >
      <WordSearch>
        <Filter value={showing} onChange={setShowing} />
        <HelpButton tone="tinted" />
        {showing === "all" && <AllWords />}
        {showing === "shortlist" && <Shortlist />}
        {showing === "chosen" && <RankList />}
      </WordSearch>
    </Page>
  );
}

function Filter(props: { value: Showing; onChange: (showing: Showing) => void }): ReactElement {
  const shortlisted = wordsIn(useShortlist()).length;
  const chosen = useJournal((journal) => chosenInOrder(journal).length);
  const limit = useValueLimit();
  return (
    <PillChoice
      label={t`Words to show`}
      options={[
        { value: "all", label: t({ message: "All", context: "words to show" }) },
        { value: "shortlist", label: t`Shortlist · ${shortlisted}` },
        {
          value: "chosen",
          label: chosen > limit ? t`Chosen · ${chosen}` : t`Chosen · ${chosen} of ${limit}`,
        },
      ]}
      {...props}
    />
  );
}

function AllWords(): ReactElement {
  return <WordGrid groups={useWordGroups()} />;
}

function useShortlist(): WordGroup[] {
  const values = useJournal((journal) => journal.values);
  return shortlistOf(useWordGroups(), values);
}

function Shortlist(): ReactElement {
  const groups = useShortlist();
  return groups.length > 0 ? (
    <WordGrid groups={groups} />
  ) : (
    <EmptyState
      title={t`No shortlist yet`}
      message={t`Tap the bookmark on any word that speaks to you. Keep as many as you like, and Help me choose will start from them.`}
    />
  );
}
