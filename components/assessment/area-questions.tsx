import type { ReactElement, RefObject } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { Panel } from "@/components/kit/panel";
import { ScaleChoice } from "@/components/kit/pills";
import { useSpokenChanges } from "@/components/kit/use-spoken-changes";
import { LifeWheel } from "@/components/wheel/life-wheel";
import { MiniWheel } from "@/components/wheel/mini-wheel";
import { ANSWER_WORDS, statementsFor } from "@/lib/content/statements";
import { moveFocusTo } from "@/lib/device/focus";
import { answersIn, questionScore, questionTurn, withAnswer } from "@/lib/journal/assessment/draft";
import type { LifeArea } from "@/lib/journal/schema";
import { ownTen } from "@/lib/language/assessment";
import { scoreText } from "@/lib/language/figures";
import { GAPS } from "@/lib/look/scales";
import { changeDraft, useAssessmentDraft } from "@/lib/state/assessment";

interface QuestionProps {
  areas: readonly LifeArea[];
  /** The area's heading, where Back and Next send the focus. */
  heading: RefObject<View | null>;
}

/** One area's three statements. */
export function AreaQuestions(props: QuestionProps & { withWheel: boolean }): ReactElement | null {
  const { areas, heading, withWheel } = props;
  const { largeText } = useWindowShape();
  const draft = useAssessmentDraft((whole) => whole);
  const { area } = questionTurn(draft, areas);
  if (!area) return null;

  const { covers, statements } = statementsFor(area.name);
  return (
    <Column>
      <Row gap="loose" align={largeText ? "top" : undefined}>
        <View ref={heading} accessible tabIndex={-1} style={styles.heading}>
          <AppText kind="caps">{`Area ${areas.indexOf(area) + 1} of ${areas.length}`}</AppText>
          <AppText kind="headline" level={2} maxFontSizeMultiplier={1.4}>
            {area.name}
          </AppText>
          <AppText numberOfLines={6}>{ownTen(area) ?? covers}</AppText>
        </View>
        {withWheel && <AnswersWheel areas={areas} size={largeText ? 48 : 88} />}
      </Row>
      <AnswersScore score={questionScore(draft, area)} />
      {statements.map((statement, at) => (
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
    </Column>
  );
}

function AnswersScore({ score }: { score: number | undefined }): ReactElement {
  const words =
    score === undefined
      ? "Thinking of the past month, how true is each?"
      : `Your answers make ${scoreText(score)} out of 10.`;
  useSpokenChanges(words);
  return (
    <AppText kind="hint" aria-live="polite">
      {words}
    </AppText>
  );
}

/** Fills in as areas are answered. `named` is for a column of its own. */
export function AnswersWheel(props: {
  areas: readonly LifeArea[];
  size: number;
  named?: boolean;
}): ReactElement {
  const { areas, size, named } = props;
  const draft = useAssessmentDraft((whole) => whole);
  const slices = areas.map((area) => ({ ...area, score: questionScore(draft, area) }));
  const wheel = { slices, size, focusId: questionTurn(draft, areas).area?.id };
  return named ? <LifeWheel {...wheel} figures /> : <MiniWheel {...wheel} ghosts />;
}

export function QuestionTurns({ areas, heading }: QuestionProps): ReactElement {
  const draft = useAssessmentDraft((whole) => whole);
  const { area, before, next } = questionTurn(draft, areas);
  const answered = area && questionScore(draft, area) !== undefined;
  const turnTo = (other: LifeArea | undefined): void => {
    changeDraft((now) => ({ ...now, askedId: other?.id }));
    // Once the new heading is there. Without this, its statements would lie behind the focus.
    requestAnimationFrame(() => heading.current && moveFocusTo(heading.current));
  };
  return (
    <Row style={styles.turns}>
      <ActionButton
        label="Back"
        aria-label={`Back to ${before?.name ?? "the area before"}`}
        tone="outline"
        fill
        disabled={!before}
        onPress={() => turnTo(before)}
      />
      <ActionButton
        label="Next"
        tone={answered && next ? "solid" : "tinted"}
        fill
        disabled={!next}
        onPress={() => turnTo(next)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, minWidth: 0, gap: GAPS.tight, outlineWidth: 0, outlineStyle: "solid" },
  statement: { paddingVertical: GAPS.loose, gap: 6 },
  turns: { paddingVertical: GAPS.row },
});
