import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { Pressable, StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { Icon } from "@/components/kit/icon";
import { ChangePill, Dot } from "@/components/kit/marks";
import { Panel } from "@/components/kit/panel";
import { PillChoice } from "@/components/kit/pills";
import { Tap } from "@/components/kit/tap";
import { useWindowShape } from "@/components/kit/window-shape";
import { type AreaChange, byLargestChange } from "@/lib/journal/compare/comparison";
import type { Pair } from "@/lib/journal/compare/pairs";
import { type ChangeStory, reflectionCount, storiesBetween } from "@/lib/journal/compare/stories";
import { methodNote, rowLabel, storyCounts } from "@/lib/language/compare";
import { scoreText } from "@/lib/language/figures";
import { areaName } from "@/lib/language/names";
import { GAPS } from "@/lib/look/scales";
import { useWordsHidden } from "@/lib/state/hidden-words";
import { useJournal } from "@/lib/state/journal-store";

import { StoryExcerpt, WholeStory } from "./change-story";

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
  const orders = [
    { value: "change", label: t`By change` },
    { value: "wheel", label: t`Wheel order` },
  ] as const;
  return (
    <Column>
      <PillChoice label={t`Order of areas`} options={orders} value={order} onChange={setOrder} />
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

interface ChangeRowProps {
  row: AreaChange;
  pair: Pair;
  story: ChangeStory;
  /** Shows a few of the user's words before it is opened. */
  featured: boolean;
}

function ChangeRow({ row, pair, story, featured }: ChangeRowProps): ReactElement {
  const { area, before, after, change } = row;
  const { largeText, columnWidth } = useWindowShape();
  const stacked = largeText || columnWidth < 320;
  const [open, setOpen] = useState(false);
  const hidden = useWordsHidden();
  const contents = storyCounts(story);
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
        <Row>
          <Dot colour={area.color} />
          <AppText kind="strong" fill>
            {areaName(area)}
          </AppText>
          {!stacked && figures}
          <Icon name={open ? "up" : "down"} ink="quiet" size={14} />
        </Row>
        {(stacked || contents.length > 0) && (
          <Row wrap style={styles.detail}>
            {stacked && figures}
            {contents.length > 0 && <AppText kind="hint">{contents.join(" · ")}</AppText>}
          </Row>
        )}
      </Tap>
      {open && (
        <Column gap="inset" style={styles.body}>
          {hidden ? (
            <AppText>{t`Your words are hidden.`}</AppText>
          ) : (
            <WholeStory key={pair.earlier.id + pair.later.id} pair={pair} story={story} />
          )}
        </Column>
      )}
      {featured && !open && !hidden && (
        // A larger target for a finger. Screen readers and keys have the row above.
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => setOpen(true)}
          style={styles.body}
        >
          <StoryExcerpt story={story} change={change} />
        </Pressable>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: 48, justifyContent: "center", paddingVertical: GAPS.tight },
  detail: { rowGap: 0, paddingLeft: 18 },
  body: { paddingTop: GAPS.tight, paddingBottom: GAPS.loose },
});
