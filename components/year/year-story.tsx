import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { yearOf } from "@/lib/journal/dates";
import type { YearFigures } from "@/lib/journal/year/figures";
import { howFiguresAreMade } from "@/lib/language/year";
import { useToday } from "@/lib/state/surroundings";

import { ClosingPrompts, LastYearsAnswers } from "./closing-prompts";
import { LargestMoves } from "./largest-moves";
import { MonthWheels } from "./month-wheels";
import { YearGoals } from "./year-goals";
import { YearValues } from "./year-values";

/** Everything after the figures. A section with nothing to tell is left out. */
export function YearStory({ figures }: { figures: YearFigures }): ReactElement {
  const { year, areas, assessments } = figures;
  const begun = year <= yearOf(useToday());
  const rated = areas.length > 0;
  return (
    <>
      {rated && <MonthWheels figures={figures} />}
      {rated && assessments.length > 1 && <LargestMoves figures={figures} />}
      <YearGoals year={year} />
      <YearValues year={year} />
      <LastYearsAnswers year={year} />
      {begun && <ClosingPrompts year={year} />}
      {rated && <AppText kind="hint">{howFiguresAreMade()}</AppText>}
    </>
  );
}
