import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { useAfterFirstFrame } from "@/components/kit/after-first-frame";
import { Column, Row } from "@/components/kit/flow";
import { Section } from "@/components/kit/panel";
import { useWindowShape } from "@/components/kit/window-shape";
import type { Value } from "@/lib/journal/schema";
import type { WordGroup } from "@/lib/journal/values/words";
import { groupTitle } from "@/lib/language/value-glosses";
import { GAPS } from "@/lib/look/scales";

import { OwnWordSheet } from "./own-word-sheet";
import { WordCard } from "./word-card";

/** The narrowest card that holds the longest built-in word beside its bookmark. */
const CARD_WIDTHS = { usual: 156, largeText: 300 };
/** About a screenful. The other groups follow without holding up the first frame. */
const FIRST_WORDS = 10;

export function WordGrid({ groups }: { groups: readonly WordGroup[] }): ReactElement {
  const { pageWidth, largeText } = useWindowShape();
  const [editing, setEditing] = useState<Value>();
  const room = pageWidth + GAPS.row;
  const fit = Math.floor(room / (CARD_WIDTHS[largeText ? "largeText" : "usual"] + GAPS.row));
  const width = Math.floor(room / Math.max(1, fit)) - GAPS.row;
  const firstGroups = (groups[0]?.words.length ?? 0) < FIRST_WORDS ? 2 : 1;
  const shown = useAfterFirstFrame() ? groups : groups.slice(0, firstGroups);

  const section = (group: WordGroup): ReactElement => (
    <Section key={group.id} title={groupTitle(group)}>
      <Row wrap align="stretch">
        {group.words.map((word) => (
          <WordCard key={word} word={word} width={width} onEdit={setEditing} />
        ))}
      </Row>
    </Section>
  );

  return (
    <Column gap="section" style={styles.grid}>
      {shown.map(section)}
      {editing && <OwnWordSheet value={editing} onClose={() => setEditing(undefined)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ grid: { marginTop: GAPS.row } });
