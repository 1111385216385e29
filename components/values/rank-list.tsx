import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { IconAction } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { EmptyState, Panel, Section } from "@/components/kit/panel";
import { Settling } from "@/components/kit/settling";
import { announce } from "@/lib/device/announce";
import { placeWord } from "@/lib/journal/values/choosing";
import { GAPS } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";

import { release } from "./choice-actions";
import { RankBadge } from "./rank-badge";
import { useChosenWords } from "./use-values";

/** The chosen words, each with buttons to move it or let it go. */
export function RankList(): ReactElement {
  const chosen = useChosenWords();
  if (chosen.length === 0) {
    return (
      <EmptyState
        title="Nothing chosen yet"
        message="Tap a word under All to choose it. You can put your choices in order here."
      />
    );
  }
  return (
    <Section title="Most important first">
      <Settling turn={chosen.length}>
        {chosen.map(({ id, word }, at) => (
          <RankRow key={id} word={word} rank={at + 1} total={chosen.length} />
        ))}
      </Settling>
    </Section>
  );
}

function RankRow({
  word,
  rank,
  total,
}: {
  word: string;
  rank: number;
  total: number;
}): ReactElement {
  const moveTo = async (to: number): Promise<void> => {
    const { saved } = await apply(placeWord, { word, rank: to });
    if (saved) announce(`${word} is now number ${to} of ${total}`);
  };
  return (
    <Panel rows style={styles.row}>
      <Row style={styles.word}>
        <RankBadge rank={rank} />
        <AppText kind="strong">{word}</AppText>
      </Row>
      <Row gap="none" style={styles.buttons}>
        <IconAction
          label={`Move ${word} up`}
          icon="up"
          disabled={rank === 1}
          onPress={() => moveTo(rank - 1)}
        />
        <IconAction
          label={`Move ${word} down`}
          icon="down"
          disabled={rank === total}
          onPress={() => moveTo(rank + 1)}
        />
        <IconAction
          label={`Let ${word} go`}
          icon="close"
          ink="quiet"
          onPress={() => release(word)}
        />
      </Row>
    </Panel>
  );
}

// The buttons drop to a line of their own when the word needs the room.
const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", paddingRight: GAPS.tight },
  word: { maxWidth: "100%", paddingVertical: GAPS.row },
  buttons: { marginLeft: "auto" },
});
