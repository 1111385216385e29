import { type ReactElement, type ReactNode, useDeferredValue, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { TextField } from "@/components/kit/text-field";
import { announce } from "@/lib/device/announce";
import { countCharacters, hasText, TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { shortlistWord } from "@/lib/journal/values/choosing";
import { searchWords, tidyWord, wordGroups, wordKey, wordsIn } from "@/lib/journal/values/words";
import { countOf } from "@/lib/journal/wording";
import { GAPS } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";

import { WordGrid } from "./word-grid";

const LABEL = "Search, or add your own word";

/** The search field. Its results stand in for `children`, which stay mounted and untouched. */
export function WordSearch({ children }: { children: ReactNode }): ReactElement {
  const [typed, setTyped] = useState("");
  const { largeText } = useWindowShape();
  const query = tidyWord(useDeferredValue(typed));
  return (
    <Column gap="loose" testID="word-search">
      <Row gap="tight">
        <Column fill>
          <TextField
            label={LABEL}
            placeholder={largeText ? "Search or add" : LABEL}
            hideLabel
            autoCorrect={false}
            enterKeyHint="search"
            value={typed}
            onChangeText={setTyped}
          />
        </Column>
        {typed !== "" && (
          <IconAction label="Clear search" icon="close" onPress={() => setTyped("")} />
        )}
      </Row>
      {hasText(query) && <Results query={query} />}
      <View style={hasText(query) ? styles.hidden : styles.shown}>{children}</View>
    </Column>
  );
}

function Results({ query }: { query: string }): ReactElement {
  const groups = searchWords(
    useJournal(({ values }) => wordGroups(values)),
    query,
  );
  const found = wordsIn(groups);
  const known = found.some(({ word }) => wordKey(word) === wordKey(query));
  const outcome =
    found.length > 0
      ? `${countOf(found.length, "word")} found. Tap a word to choose it.`
      : "No word here matches that.";
  useEffect(() => announce(outcome), [outcome]);
  return (
    <>
      <AppText kind="hint">{outcome}</AppText>
      {!known && <AddWord word={query} />}
      <WordGrid groups={groups} />
    </>
  );
}

function AddWord({ word }: { word: string }): ReactElement {
  const length = countCharacters(word);
  const limit = TEXT_LIMITS.valueWord;
  if (length > limit) {
    return (
      <AppText>{`A word of your own can have ${limit} characters. This has ${length}.`}</AppText>
    );
  }
  const add = async (): Promise<void> => {
    const { saved } = await apply(shortlistWord, { word, shortlisted: true });
    if (saved) announce(`${word} is on your shortlist`);
  };
  return <ActionButton label={`Add “${word}”`} icon="plus" tone="tinted" onPress={add} />;
}

const styles = StyleSheet.create({ shown: { gap: GAPS.loose }, hidden: { display: "none" } });
