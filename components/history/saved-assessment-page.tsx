import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Row, SideBySide } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { NamedFigure, Tag } from "@/components/kit/marks";
import { Page } from "@/components/kit/page";
import { Panel, Section } from "@/components/kit/panel";
import { ReflectionCard } from "@/components/reflection/reflection-card";
import { LifeWheel } from "@/components/wheel/life-wheel";
import { isAhead } from "@/lib/journal/assessment/lookups";
import { canCompare } from "@/lib/journal/compare/pairs";
import { dayOf } from "@/lib/journal/dates";
import {
  averageOf,
  type DatedAssessment,
  upToLatest,
  wheelAsRated,
} from "@/lib/journal/history/assessments";
import { methodOf } from "@/lib/journal/history/methods";
import { reflectionsWith } from "@/lib/journal/history/reflections";
import { ageText, dateText } from "@/lib/language/dates";
import { averageText } from "@/lib/language/figures";
import { assessmentDate, methodName } from "@/lib/language/history";
import { areaName, asHeading, isolated } from "@/lib/language/names";
import { useAllows, useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

import { type HomeTab, openCompare, openCorrection } from "./assessment-actions";
import { ScoreList } from "./score-list";
import { useAreas } from "./use-areas";

interface SavedAssessmentPageProps {
  assessment: DatedAssessment;
  tab: HomeTab;
  onDelete: () => unknown;
}

export function SavedAssessmentPage({
  assessment,
  tab,
  onDelete,
}: SavedAssessmentPageProps): ReactElement {
  const areas = useAreas();
  const assessments = useJournal((journal) => journal.assessments);
  const reflections = useJournal((journal) => journal.reflections);
  const answers = useJournal((journal) => journal.questionAnswers);
  const mayCompare = useAllows("compare");
  const today = useToday();
  const age = isAhead(assessment, today)
    ? t`Dated ahead`
    : asHeading(ageText(assessment.day, today));
  const { columnWidth } = useWindowShape();
  const slices = wheelAsRated(areas, assessment);
  const written = reflectionsWith({ assessments, reflections }, assessment.id);
  const cards = areas.flatMap((area) =>
    written
      .filter(({ areaId }) => areaId === area.id)
      .map((reflection) => {
        const day = dayOf(reflection);
        const name = areaName(area);
        const heading = day === assessment.day ? name : `${isolated(name)} · ${dateText(day)}`;
        return <ReflectionCard key={reflection.id} reflection={reflection} heading={heading} />;
      }),
  );
  return (
    <Page title={assessmentDate(assessment)} wide>
      <SideBySide
        first={
          <>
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
              <ActionButton
                label={t`Delete`}
                aria-label={t`Delete assessment`}
                icon="bin"
                tone="destructive"
                fill
                onPress={onDelete}
              />
            </Row>
          </>
        }
        second={
          <>
            <Section title={t`Scores`}>
              <Panel rows>
                <ScoreList slices={slices} />
              </Panel>
            </Section>
            <Section title={t`What you wrote`}>
              {cards.length > 0 ? (
                cards
              ) : (
                <AppText>{t`You wrote no reflections with this one.`}</AppText>
              )}
            </Section>
          </>
        }
      />
    </Page>
  );
}
