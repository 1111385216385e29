import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { IconAction } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { EmptyState, Panel, Section } from "@/components/kit/panel";
import { announce } from "@/lib/device/announce";
import type { Value } from "@/lib/journal/schema";
import { moveValue } from "@/lib/journal/values/choosing";
import { chosenIds } from "@/lib/journal/values/lookups";
import { valueWord } from "@/lib/language/value-words";
import { GAPS } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";
import { currentJournal } from "@/lib/state/journal-store";

import { letValueGo } from "./choice-actions";
import { RankBadge } from "./rank-badge";
import { useChosenWords } from "./use-values";

/** The chosen words, each with buttons to move it or let it go. */
export function RankList(): ReactElement {
  const chosen = useChosenWords();
  if (chosen.length === 0) {
    return (
      <EmptyState
        title={t`Nothing chosen yet`}
        message={t`Tap a word under All to choose it. You can put your choices in order here.`}
      />
    );
  }
  return (
    <Section title={t`Most important first`}>
      {chosen.map((value, at) => (
        <RankRow key={value.id} value={value} rank={at + 1} total={chosen.length} />
      ))}
    </Section>
  );
}

interface RankRowProps {
  value: Value;
  rank: number;
  total: number;
}

function RankRow({ value, rank, total }: RankRowProps): ReactElement {
  const word = valueWord(value);
  const move = async (by: number): Promise<void> => {
    const { saved } = await apply(moveValue, { valueId: value.id, by });
    const newRank = chosenIds(currentJournal()).indexOf(value.id) + 1;
    if (saved) announce(t`${word} is now number ${newRank} of ${total}`);
  };
  return (
    <Panel rows style={styles.row}>
      <Row style={styles.word}>
        <RankBadge rank={rank} />
        <AppText kind="strong">{word}</AppText>
      </Row>
      <Row gap="none" style={styles.buttons}>
        <IconAction
          label={t`Move ${word} up`}
          icon="up"
          doubleTap="twice"
          disabled={rank === 1}
          onPress={() => move(-1)}
        />
        <IconAction
          label={t`Move ${word} down`}
          icon="down"
          doubleTap="twice"
          disabled={rank === total}
          onPress={() => move(1)}
        />
        <IconAction
          label={t`Let ${word} go`}
          icon="close"
          doubleTap="once"
          ink="quiet"
          onPress={() => letValueGo(value)}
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
