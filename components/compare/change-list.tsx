import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { Icon } from "@/components/kit/icon";
import { useWindowShape } from "@/components/kit/look";
import { ChangePill, Dot } from "@/components/kit/marks";
import { Panel } from "@/components/kit/panel";
import { PillChoice } from "@/components/kit/pills";
import { Tap } from "@/components/kit/tap";
import { type AreaChange, byLargestChange } from "@/lib/journal/compare/comparison";
import type { Pair } from "@/lib/journal/compare/pairs";
import { methodNote, rowLabel } from "@/lib/journal/compare/sentences";
import { type AreaStory, storiesBetween } from "@/lib/journal/compare/stories";
import { scoreText } from "@/lib/journal/scores";
import { countOf } from "@/lib/journal/wording";
import { GAPS } from "@/lib/look/scales";
import { useJournal } from "@/lib/state/journal-store";

import { StoryExcerpt, WholeStory } from "./area-story";

const ORDERS = [
  { value: "change", label: "By change" },
  { value: "wheel", label: "Wheel order" },
] as const;

export function ChangeList({ pair, rows }: { pair: Pair; rows: AreaChange[] }): ReactElement {
  const [order, setOrder] = useState<"change" | "wheel">("change");
  const storyOf = storiesBetween(
    {
      assessments: useJournal((journal) => journal.assessments),
      reflections: useJournal((journal) => journal.reflections),
      goals: useJournal((journal) => journal.goals),
      steps: useJournal((journal) => journal.steps),
    },
    pair,
  );
  const ranked = byLargestChange(rows);
  const featured = ranked.find(({ area }) => reflectionCount(storyOf(area.id)) > 0);
  return (
    <Column>
      <PillChoice label="Order of areas" options={ORDERS} value={order} onChange={setOrder} />
      {(order === "change" ? ranked : rows).map((row) => (
        <ChangeRow
          key={row.area.id}
          row={row}
          pair={pair}
          story={storyOf(row.area.id)}
          featured={row === featured}
        />
      ))}
      <AppText kind="hint">{methodNote(rows)}</AppText>
    </Column>
  );
}

function reflectionCount({ before, after }: AreaStory): number {
  return before.length + after.length;
}

interface ChangeRowProps {
  row: AreaChange;
  pair: Pair;
  story: AreaStory;
  /** Shows a few of the user's words before it is opened. */
  featured: boolean;
}

function ChangeRow({ row, pair, story, featured }: ChangeRowProps): ReactElement {
  const { area, before, after, change } = row;
  const { largeText } = useWindowShape();
  const [open, setOpen] = useState(false);
  const contents = Object.entries({
    reflection: reflectionCount(story),
    step: story.steps.length,
  }).flatMap(([noun, count]) => (count > 0 ? countOf(count, noun) : []));
  const figures = (
    <Row wrap>
      <AppText kind="figureSmall" ink="soft">
        {`${scoreText(before)} → ${scoreText(after)}`}
      </AppText>
      {change !== undefined && <ChangePill change={change} />}
    </Row>
  );
  return (
    <Panel rows>
      <Tap
        aria-label={[rowLabel(row), ...contents].join(". ")}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.head}
      >
        <Dot colour={area.color} />
        <Column gap="none" fill>
          <AppText kind="strong">{area.name}</AppText>
          {largeText && figures}
          {contents.length > 0 && <AppText kind="hint">{contents.join(" · ")}</AppText>}
        </Column>
        {!largeText && figures}
        <Icon name={open ? "up" : "down"} ink="quiet" size={14} />
      </Tap>
      {(open || featured) && (
        <Column gap="inset" style={styles.body}>
          {open ? <WholeStory pair={pair} story={story} /> : <StoryExcerpt story={story} />}
        </Column>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  head: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.row,
    paddingVertical: GAPS.tight,
  },
  body: { paddingTop: GAPS.tight, paddingBottom: GAPS.loose },
});
