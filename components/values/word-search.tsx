import { plural, t } from "@lingui/core/macro";
import { type ReactElement, type ReactNode, useDeferredValue, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { TextField } from "@/components/kit/text-field";
import { useWindowShape } from "@/components/kit/window-shape";
import { announce } from "@/lib/device/announce";
import { countCharacters, TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { hasVisibleText } from "@/lib/journal/text/matching";
import { oneLine } from "@/lib/journal/text/one-line";
import { matchingWord, searchWords } from "@/lib/journal/values/word-matching";
import { valueFor, wordsIn } from "@/lib/journal/values/words";
import { isolated } from "@/lib/language/names";
import { searchableText } from "@/lib/language/value-glosses";
import { wordText } from "@/lib/language/value-words";
import { GAPS } from "@/lib/look/scales";
import { useJournal } from "@/lib/state/journal-store";

import { addOwnWord } from "./choice-actions";
import { useWordGroups } from "./use-values";
import { WordGrid } from "./word-grid";

/** The search field. Its results stand in for `children`, which stay mounted and untouched. */
export function WordSearch({ children }: { children: ReactNode }): ReactElement {
  const [typed, setTyped] = useState("");
  const { largeText } = useWindowShape();
  const label = t`Search, or add your own word`;
  const query = oneLine(useDeferredValue(typed));
  return (
    <Column gap="loose" testID="word-search">
      <Row gap="tight">
        <Column fill>
          <TextField
            label={label}
            placeholder={largeText ? t`Search or add` : label}
            hideLabel
            autoCorrect={false}
            enterKeyHint="search"
            value={typed}
            onChangeText={setTyped}
          />
        </Column>
        {typed !== "" && (
          <IconAction label={t`Clear search`} icon="close" onPress={() => setTyped("")} />
        )}
      </Row>
      {hasVisibleText(query) && <Results query={query} />}
      <View style={hasVisibleText(query) ? styles.hidden : styles.shown}>{children}</View>
    </Column>
  );
}

function Results({ query }: { query: string }): ReactElement {
  const groups = searchWords(useWordGroups(), query, searchableText);
  const count = wordsIn(groups).length;
  const match = useJournal((journal) => matchingWord(journal, query, wordText));
  const removed = useJournal((journal) => valueFor(journal, match ?? "")?.hidden);
  const outcome =
    count > 0
      ? plural(count, {
          one: "# word found. Tap a word to choose it.",
          other: "# words found. Tap a word to choose it.",
        })
      : t`No word here matches that.`;
  useEffect(() => announce(outcome), [outcome]);
  return (
    <>
      <AppText kind="hint">{outcome}</AppText>
      {(!match || removed) && <AddWord typed={match ?? query} />}
      <WordGrid groups={groups} />
    </>
  );
}

function AddWord({ typed }: { typed: string }): ReactElement {
  const length = countCharacters(typed);
  const limit = TEXT_LIMITS.valueWord;
  const word = isolated(typed);
  return length > limit ? (
    <AppText>{t`A word of your own can have ${limit} characters. This has ${length}.`}</AppText>
  ) : (
    <ActionButton
      label={t`Add “${word}”`}
      icon="plus"
      doubleTap="once"
      tone="tinted"
      onPress={() => addOwnWord(typed)}
    />
  );
}

const styles = StyleSheet.create({ shown: { gap: GAPS.loose }, hidden: { display: "none" } });
