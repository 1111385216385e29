import { plural, t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton, IconAction } from "@/components/kit/buttons";
import { PageFrame, usePageColumn } from "@/components/kit/page-frame";
import { EmptyState } from "@/components/kit/panel";
import { useWindowShape } from "@/components/kit/window-shape";
import { useNewNoteAction } from "@/components/notes/new-note";
import { findEntries, type Narrowing } from "@/lib/journal/search/search";
import { searchTerms } from "@/lib/journal/text/matching";
import { namingIn } from "@/lib/language/timeline";
import { useJournal } from "@/lib/state/journal-store";

import { EntryList } from "./entry-list";
import { Filters } from "./filters";
import { SearchField } from "./search-field";
import { useSearchIndex } from "./use-search-index";

export function JournalPage({ query }: { query: string }): ReactElement {
  return (
    <PageFrame title={t`Journal`} action={<NewNote />}>
      <SearchedEntries query={query} />
    </PageFrame>
  );
}

function NewNote(): ReactElement {
  const action = useNewNoteAction();
  return useWindowShape().largeText ? (
    <IconAction icon="plus" ink="accent" {...action} />
  ) : (
    <ActionButton tone="tinted" style={styles.action} {...action} />
  );
}

/** What is typed stays out of the address, and so out of a browser's history. */
function SearchedEntries({ query }: { query: string }): ReactElement {
  const journal = useJournal((whole) => whole);
  const index = useSearchIndex(journal);
  const column = usePageColumn(false);
  const [typed, setTyped] = useState(query);
  const [narrowing, setNarrowing] = useState<Narrowing>({});

  const naming = namingIn(journal);
  const terms = searchTerms(typed);
  const found = findEntries(index, terms, narrowing, naming);
  const count = found.length;
  const isNarrowed = Object.values(narrowing).some(Boolean);
  const isSearch = terms.length > 0 || isNarrowed;
  const outcome = index.isReady
    ? plural(count, { one: "# found", other: "# found" })
    : t`Searching…`;
  const empty = isSearch ? (
    <EmptyState title={t`Nothing found`} message={t`Try fewer words, or part of a word.`}>
      {isNarrowed && (
        <ActionButton label={t`Search everything`} tone="tinted" onPress={() => setNarrowing({})} />
      )}
    </EmptyState>
  ) : (
    <EmptyState
      title={t`Nothing here yet`}
      message={t`Check-ins, reflections, notes and goals gather here, month by month.`}
    />
  );

  return (
    <>
      <View style={column}>
        <SearchField value={typed} onChange={setTyped} outcome={isSearch ? outcome : undefined} />
      </View>
      <EntryList
        entries={found}
        terms={terms}
        naming={naming}
        topKey={JSON.stringify([terms, narrowing])}
        header={
          index.entries.length > 0 ? (
            <Filters entries={index.entries} narrowing={narrowing} onChange={setNarrowing} />
          ) : undefined
        }
        empty={index.isReady ? empty : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({ action: { maxWidth: "50%" } });
