import type { ReactElement } from "react";

import { Column } from "@/components/kit/flow";
import type { YearStory } from "@/lib/journal/year/story";
import { chapterTitle } from "@/lib/language/year-story";

import { ChapterHeading } from "./chapter-heading";
import { HopedWheel } from "./hoped-wheel";
import { ClosingFields, ClosingHint } from "../closing-prompts";
import { HopesBeside, LastYearsAnswers } from "../last-year";

/** Last year's answers and hopes, and then this year's. */
export function ClosingChapter({ story }: { story: YearStory }): ReactElement {
  const { year, wordsHidden, looksAhead } = story;
  return (
    <>
      <ChapterHeading title={chapterTitle("closing", year)} />
      <LastYearsAnswers story={story} />
      <HopesBeside story={story} withRows />
      {!wordsHidden && (
        <Column gap="inset">
          <ClosingFields year={year} />
        </Column>
      )}
      {looksAhead && <HopedWheel figures={story.figures} />}
      <ClosingHint year={year} />
    </>
  );
}
