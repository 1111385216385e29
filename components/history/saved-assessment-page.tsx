import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { ActionButton } from "@/components/kit/buttons";
import { Row, SideBySide } from "@/components/kit/flow";
import { NamedFigure, Tag } from "@/components/kit/marks";
import { Page } from "@/components/kit/page";
import { Panel, Section } from "@/components/kit/panel";
import { useWindowShape } from "@/components/kit/window-shape";
import { ProLock } from "@/components/pro/pro-page";
import { ShareWheelButton } from "@/components/share/share-wheel";
import { LifeWheel } from "@/components/wheel/life-wheel";
import { isAhead } from "@/lib/journal/assessment/lookups";
import { canCompare } from "@/lib/journal/compare/pairs";
import { averageOf, upToLatest, wheelAsRated } from "@/lib/journal/history/assessments";
import { methodOf } from "@/lib/journal/history/methods";
import { ageText } from "@/lib/language/dates";
import { averageText } from "@/lib/language/figures";
import { assessmentDate, methodName } from "@/lib/language/history";
import { asHeading } from "@/lib/language/names";
import { useAllows, useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";
import { useAreas } from "@/lib/state/use-areas";

import { openCompare, openCorrection } from "./assessment-actions";
import { type AssessmentProps, AssessmentWords, MonthsLine } from "./assessment-words";
import { ScoreList } from "./score-list";

export function SavedAssessmentPage({
  assessment,
  tab,
  onDelete,
}: AssessmentProps & { onDelete: () => unknown }): ReactElement {
  const areas = useAreas();
  const assessments = useJournal((journal) => journal.assessments);
  const answers = useJournal((journal) => journal.questionAnswers);
  const mayCompare = useAllows("compare");
  const today = useToday();
  const age = isAhead(assessment, today)
    ? t`Dated ahead`
    : asHeading(ageText(assessment.day, today));
  const { columnWidth } = useWindowShape();
  const slices = wheelAsRated(areas, assessment);
  return (
    <Page
      title={assessmentDate(assessment)}
      action={<ShareWheelButton assessment={assessment} />}
      wide
    >
      <SideBySide
        first={
          <>
            <MonthsLine line={assessment.line} />
            <Row spread wrap align="top">
              <Tag text={`${age} · ${methodName(methodOf(answers, assessment))}`} />
              <NamedFigure label={t`Average`} value={averageText(averageOf(areas, assessment))} />
            </Row>
            <LifeWheel slices={slices} size={Math.min(columnWidth, 440)} figures />
            <Row wrap>
              {canCompare(upToLatest({ assessments }, today), assessment) && (
                <ActionButton
                  label={t`Compare`}
                  icon={mayCompare ? undefined : "lock"}
                  tone={mayCompare ? "solid" : "tinted"}
                  fill
                  onPress={() => openCompare(tab, { from: assessment.id })}
                />
              )}
              <ActionButton
                label={t({ message: "Correct", context: "verb: change a saved assessment" })}
                icon="pencil"
                tone="tinted"
                fill
                onPress={() => openCorrection(tab, assessment.id)}
              />
            </Row>
            <Section title={t`Scores`}>
              <Panel rows>
                <ScoreList slices={slices} />
              </Panel>
            </Section>
          </>
        }
        second={
          <AfterFirstFrame>
            <AssessmentWords assessment={assessment} tab={tab} />
            <ActionButton
              label={t`Delete assessment`}
              icon="bin"
              tone="destructive"
              onPress={onDelete}
            />
          </AfterFirstFrame>
        }
      />
    </Page>
  );
}

/** An older check-in without Pro. */
export function WordsOnlyPage({ assessment, tab }: AssessmentProps): ReactElement {
  return (
    <Page title={assessmentDate(assessment)}>
      <MonthsLine line={assessment.line} />
      <AssessmentWords assessment={assessment} tab={tab} />
      <ProLock
        feature="history"
        title={t`An earlier wheel is part of Pro`}
        message={t`Every assessment stays on this device, with or without Pro.`}
      />
    </Page>
  );
}
