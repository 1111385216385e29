import { type ReactElement, useState } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { Page } from "@/components/kit/page";
import { goBack } from "@/components/kit/page-frame";
import { EmptyState } from "@/components/kit/panel";
import { PillChoice } from "@/components/kit/pills";
import { heldValues } from "@/lib/journal/values/lookups";
import { shortlistGroups, wordGroups, wordsIn } from "@/lib/journal/values/words";
import { useJournal } from "@/lib/state/journal-store";

import { HelpButton } from "./help-button";
import { RankList } from "./rank-list";
import { useValueLimit } from "./use-values";
import { WordGrid } from "./word-grid";
import { WordSearch } from "./word-search";

type Showing = "all" | "shortlist" | "chosen";

export function ChoosePage({ first }: { first: Showing }): ReactElement {
  const [showing, setShowing] = useState(first);
  return (
    <Page
      title="Choose values"
      action={<ActionButton label="Done" onPress={() => goBack("/values")} />}
    >
      <WordSearch>
        <Filter value={showing} onChange={setShowing} />
        <HelpButton tone="tinted" />
        {showing === "chosen" ? <RankList /> : <Words shortlist={showing === "shortlist"} />}
      </WordSearch>
    </Page>
  );
}

function Filter(props: { value: Showing; onChange: (showing: Showing) => void }): ReactElement {
  const shortlisted = useJournal(({ values }) => wordsIn(shortlistGroups(values)).length);
  const chosen = useJournal((journal) => heldValues(journal).length);
  const limit = useValueLimit();
  return (
    <PillChoice
      label="Words to show"
      options={[
        { value: "all", label: "All" },
        { value: "shortlist", label: `Shortlist · ${shortlisted}` },
        { value: "chosen", label: `Chosen · ${chosen > limit ? chosen : `${chosen} of ${limit}`}` },
      ]}
      {...props}
    />
  );
}

function Words({ shortlist }: { shortlist: boolean }): ReactElement {
  const groups = useJournal(({ values }) => (shortlist ? shortlistGroups : wordGroups)(values));
  return groups.length > 0 ? (
    <WordGrid groups={groups} />
  ) : (
    <EmptyState
      title="No shortlist yet"
      message="Tap the bookmark on any word that speaks to you. Keep as many as you like, and Help me choose will start from them."
    />
  );
}
