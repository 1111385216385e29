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
import { dayOf } from "@/lib/journal/dates";
import {
  areasRatedIn,
  averageOf,
  type CheckIn,
  MODE_NAMES,
  reflectionsWith,
} from "@/lib/journal/history/check-ins";
import { slicesOf } from "@/lib/journal/wheel/slices";
import { ageText, dateText } from "@/lib/language/dates";
import { averageText } from "@/lib/language/figures";
import { assessmentDate } from "@/lib/language/history";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

import { offerToDelete, type HomeTab, openCompare } from "./check-in-actions";
import { ScoreList } from "./score-list";
import { useAreas } from "./use-areas";

interface CheckInPageProps {
  checkIn: CheckIn;
  tab: HomeTab;
  /** Called once the user has agreed, just before the assessment goes. */
  onDeleting: () => void;
}

export function CheckInPage({ checkIn, tab, onDeleting }: CheckInPageProps): ReactElement {
  const areas = useAreas();
  const assessments = useJournal((journal) => journal.assessments);
  const reflections = useJournal((journal) => journal.reflections);
  const age = ageText(checkIn.day, useToday());
  const { columnWidth } = useWindowShape();
  const rated = areasRatedIn(areas, checkIn);
  const written = reflectionsWith({ assessments, reflections }, checkIn);
  const cards = areas.flatMap((area) =>
    written
      .filter(({ areaId }) => areaId === area.id)
      .map((reflection) => {
        const day = dayOf(reflection);
        const heading = day === checkIn.day ? area.name : `${area.name} · ${dateText(day)}`;
        return <ReflectionCard key={reflection.id} reflection={reflection} heading={heading} />;
      }),
  );
  return (
    <Page title={assessmentDate(checkIn)} wide>
      <SideBySide
        first={
          <>
            <Row spread wrap align="top">
              <Tag text={`Rated ${age}, with ${MODE_NAMES[checkIn.mode]}`} />
              <NamedFigure label="Average" value={averageText(averageOf(areas, checkIn))} />
            </Row>
            <LifeWheel
              slices={slicesOf(rated, checkIn.scores)}
              size={Math.min(columnWidth, 440)}
              figures
            />
            <Row wrap>
              {assessments.length > 1 && (
                <ActionButton
                  label="Compare"
                  fill
                  onPress={() => openCompare(tab, { from: checkIn.id })}
                />
              )}
              <ActionButton
                label="Delete"
                aria-label="Delete assessment"
                icon="bin"
                tone="destructive"
                fill
                onPress={() => offerToDelete(checkIn, onDeleting)}
              />
            </Row>
          </>
        }
        second={
          <>
            <Section title="Scores">
              <Panel rows>
                <ScoreList areas={rated} scores={checkIn.scores} />
              </Panel>
            </Section>
            <Section title="What you wrote">
              {cards.length > 0 ? (
                cards
              ) : (
                <AppText>You wrote no reflections with this one.</AppText>
              )}
            </Section>
          </>
        }
      />
    </Page>
  );
}
