import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { usePageColumn } from "@/components/kit/page-frame";
import { Panel } from "@/components/kit/panel";
import { ScaleChoice } from "@/components/kit/pills";
import { Scroller } from "@/components/kit/scroller";
import { MiniWheel } from "@/components/wheel/mini-wheel";
import { ANSWER_WORDS, statementsFor } from "@/lib/content/statements";
import { announce } from "@/lib/device/announce";
import { answersIn, areasLeft, questionScore, withAnswer } from "@/lib/journal/assessment/draft";
import { activeAreas } from "@/lib/journal/lookups";
import type { LifeArea } from "@/lib/journal/schema";
import { scoreText } from "@/lib/journal/scores";
import { GAPS } from "@/lib/look/scales";
import { changeDraft, useAssessmentDraft } from "@/lib/state/assessment";
import { useJournal } from "@/lib/state/journal-store";

import { areaGuide } from "./area-slider";

function turnTo(area: LifeArea | undefined): void {
  if (!area) return;
  changeDraft((draft) => ({ ...draft, askedId: area.id }));
  announce(area.name);
}

export function QuestionsMode({ modeBar }: { modeBar: ReactNode }): ReactElement | null {
  const column = usePageColumn(false);
  const { largeText } = useWindowShape();
  const areas = useJournal(activeAreas);
  const draft = useAssessmentDraft((whole) => whole);
  const index = Math.max(
    0,
    areas.findIndex(({ id }) => id === draft.askedId),
  );
  const area = areas[index];
  if (!area) return null;

  const before = areas[index - 1];
  // From the last area, Next goes round to the first that was passed over.
  const next = areas[index + 1] ?? areasLeft(draft, areas).find((left) => left !== area);
  const score = questionScore(draft, area);
  const slices = areas.map((each) => ({ ...each, score: questionScore(draft, each) }));

  return (
    <>
      <Scroller key={area.id} contentContainerStyle={[column, styles.page]}>
        {modeBar}
        <Row gap="inset">
          <Column gap="tight" fill>
            <AppText kind="caps">{`Area ${index + 1} of ${areas.length}`}</AppText>
            <AppText kind="headline" level={2}>
              {area.name}
            </AppText>
            <AppText numberOfLines={4}>{areaGuide(area)}</AppText>
          </Column>
          {!largeText && <MiniWheel slices={slices} size={88} ghosts />}
        </Row>
        <AppText kind="hint" aria-live="polite">
          {score === undefined
            ? "Thinking of the past month, how true is each of these?"
            : `Your answers make ${scoreText(score)} out of 10.`}
        </AppText>
        {statementsFor(area.name).statements.map((statement, at) => (
          <Panel key={statement} style={styles.statement}>
            <AppText kind="words">{statement}</AppText>
            <ScaleChoice
              label={statement}
              words={ANSWER_WORDS}
              value={answersIn(draft, area)[at]}
              onChange={(answer) => changeDraft((now) => withAnswer(now, area, at, answer))}
            />
          </Panel>
        ))}
      </Scroller>
      <Row style={[column, styles.turns]}>
        <ActionButton
          label="Back"
          aria-label={before ? `Back to ${before.name}` : "Back to the area before"}
          tone="outline"
          fill
          disabled={!before}
          onPress={() => turnTo(before)}
        />
        <ActionButton
          label="Next"
          tone={score === undefined || !next ? "tinted" : "solid"}
          fill
          disabled={!next}
          onPress={() => turnTo(next)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  page: { gap: GAPS.row, paddingBottom: GAPS.row },
  statement: { paddingVertical: GAPS.loose, gap: 6 },
  turns: { paddingVertical: GAPS.row },
});
