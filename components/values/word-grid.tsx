import { type ReactElement, useDeferredValue, useState } from "react";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { Section } from "@/components/kit/panel";
import type { Value } from "@/lib/journal/schema";
import type { WordGroup } from "@/lib/journal/values/words";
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
  const whole = useDeferredValue(true, false);
  const room = pageWidth + GAPS.row;
  const fit = Math.floor(room / (CARD_WIDTHS[largeText ? "largeText" : "usual"] + GAPS.row));
  const width = Math.floor(room / Math.max(1, fit)) - GAPS.row;
  const firstGroups = (groups[0]?.words.length ?? 0) < FIRST_WORDS ? 2 : 1;

  return (
    <Column gap="section" style={styles.grid}>
      {groups.slice(0, whole ? undefined : firstGroups).map(({ title, words }) => (
        <Section key={title} title={title}>
          <Row wrap align="stretch">
            {words.map(({ word, gloss }) => (
              <WordCard key={word} word={word} gloss={gloss} width={width} onEdit={setEditing} />
            ))}
          </Row>
        </Section>
      ))}
      {editing && <OwnWordSheet value={editing} onClose={() => setEditing(undefined)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ grid: { marginTop: GAPS.row } });
