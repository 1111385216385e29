import { t } from "@lingui/core/macro";
import type { ReactElement, RefObject } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { Panel } from "@/components/kit/panel";
import { ScaleChoice } from "@/components/kit/pills";
import { useSpokenChanges } from "@/components/kit/use-spoken-changes";
import { useWindowShape } from "@/components/kit/window-shape";
import { LifeWheel } from "@/components/wheel/life-wheel";
import { MiniWheel } from "@/components/wheel/mini-wheel";
import { answersIn, draftScore, questionTurn, withAnswer } from "@/lib/journal/assessment/draft";
import { scoreFromAnswers } from "@/lib/journal/wheel/scores";
import { scoreText } from "@/lib/language/figures";
import { areaName } from "@/lib/language/names";
import { answerWords, statementsIn } from "@/lib/language/statements";
import { GAPS } from "@/lib/look/scales";
import { changeForm, type OpenForm, useFormPart } from "@/lib/state/assessment";

import { AreaWords } from "./area-words";

interface QuestionProps {
  form: OpenForm;
  heading: RefObject<View | null>;
  withWheel: boolean;
}

/** One area's three statements. */
export function AreaQuestions({ form, heading, withWheel }: QuestionProps): ReactElement | null {
  const { largeText } = useWindowShape();
  const draft = useFormPart(form, (whole) => whole);
  const { area } = questionTurn(draft, form.areas);
  if (!area) return null;

  const place = form.areas.indexOf(area) + 1;
  const count = form.areas.length;
  const answers = answersIn(draft, area);
  return (
    <Column>
      <Row gap="loose" align={largeText ? "top" : undefined}>
        <View ref={heading} testID="area-heading" accessible tabIndex={-1} style={styles.heading}>
          <AppText kind="caps">{t`Area ${place} of ${count}`}</AppText>
          <AppText kind="headline" level={2} maxFontSizeMultiplier={1.4}>
            {areaName(area)}
          </AppText>
        </View>
        {withWheel && <AnswersWheel form={form} size={largeText ? 48 : 64} />}
      </Row>
      <AreaWords key={area.id} area={area} day={form.date} />
      <AnswersScore score={draftScore(draft, area)} answers={answers} />
      {statementsIn(area.statements).map((statement, at) => (
        <Panel key={statement} style={styles.statement}>
          <AppText kind="strong">{statement}</AppText>
          <ScaleChoice
            label={statement}
            words={answerWords()}
            value={answers[at]}
            onChange={(answer) => changeForm(form, (now) => withAnswer(now, area, at, answer))}
          />
        </Panel>
      ))}
    </Column>
  );
}

function AnswersScore(props: {
  score: number | undefined;
  answers: readonly number[];
}): ReactElement {
  const score = scoreText(props.score);
  const fromAnswers = !props.answers.includes(0) && scoreFromAnswers(props.answers) === props.score;
  const words =
    props.score === undefined
      ? t`Over the month, how true is each?`
      : fromAnswers
        ? t`Your answers make ${score} out of 10.`
        : t`It stays at ${score} unless you answer these.`;
  useSpokenChanges(words);
  return (
    <AppText kind="small" aria-live="polite" style={styles.ask}>
      {words}
    </AppText>
  );
}

/** Fills in as areas are answered. `named` is for a column of its own. */
export function AnswersWheel(props: {
  form: OpenForm;
  size: number;
  named?: boolean;
}): ReactElement {
  const { form, size, named } = props;
  const draft = useFormPart(form, (whole) => whole);
  const slices = form.areas.map((area) => ({ ...area, score: draftScore(draft, area) }));
  const wheel = { slices, size, focusId: questionTurn(draft, form.areas).area?.id };
  return named ? <LifeWheel {...wheel} figures /> : <MiniWheel {...wheel} ghosts />;
}

const styles = StyleSheet.create({
  heading: { flex: 1, minWidth: 0, gap: GAPS.tight, outlineWidth: 0, outlineStyle: "solid" },
  ask: { marginTop: GAPS.tight },
  statement: { paddingVertical: GAPS.loose, gap: 6 },
});
