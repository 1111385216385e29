import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { AppText } from "@/components/kit/app-text";
import { Column, Row, SideBySide } from "@/components/kit/flow";
import { Page } from "@/components/kit/page";
import { ExportPdfButton } from "@/components/pdf/export-pdf-button";
import { HideWordsSwitch } from "@/components/share/hide-words-switch";
import { yearOutline } from "@/lib/documents/pdf/year-document";
import { coverageSentence, howFiguresAreMade } from "@/lib/language/year";
import { useToday } from "@/lib/state/surroundings";

import { AreaAverages } from "./area-averages";
import { ChapterLinks, PlayButton } from "./chapter-links";
import { ClosingPrompts } from "./closing-prompts";
import { HopesBeside, LastYearsAnswers } from "./last-year";
import { MonthWheels } from "./month-wheels";
import { TurningPoints } from "./turning-points";
import { useYearStory } from "./use-year-story";
import { YearChoice } from "./year-choice";
import { YearGoals } from "./year-goals";
import { UnratedYear, YearOverview } from "./year-overview";

interface YearPageProps {
  /** The year in the link, as written there. */
  asked?: string;
  onChoose: (year: number) => void;
}

/** The turning points, and then the figures. A part with nothing to tell is left out. */
export function YearPage({ asked, onChoose }: YearPageProps): ReactElement {
  const story = useYearStory(asked);
  const today = useToday();
  const { year, figures, wordsHidden } = story;
  const rated = figures.areas.length > 0;
  const overview = <YearOverview figures={figures} />;
  return (
    <Page title={t`Year in review`} wide action={<HideWordsSwitch />}>
      <Column gap="loose">
        <Column gap="tight">
          <YearChoice year={year} onChoose={onChoose} />
          {rated && <AppText>{coverageSentence(figures, today)}</AppText>}
        </Column>
        {!rated && <UnratedYear figures={figures} />}
        <Row wrap>
          {(rated || story.months.some(({ words }) => words)) && <PlayButton year={year} />}
          <ExportPdfButton
            outlineOf={() => yearOutline(story, today)}
            note={wordsHidden ? t`Your words are hidden, so the PDF leaves them out.` : undefined}
          />
        </Row>
        <TurningPoints story={story} />
      </Column>
      <AfterFirstFrame key={year}>
        {rated ? (
          <SideBySide first={overview} second={<AreaAverages figures={figures} />} />
        ) : (
          overview
        )}
        {rated ? <MonthWheels figures={figures} /> : <YearGoals goals={story.goals} />}
        <HopesBeside story={story} />
        <ChapterLinks story={story} />
        <LastYearsAnswers story={story} />
        {story.begun && !wordsHidden && <ClosingPrompts year={year} />}
        {rated && <AppText kind="hint">{howFiguresAreMade()}</AppText>}
      </AfterFirstFrame>
    </Page>
  );
}
