import type { ReactElement } from "react";

import { Column } from "@/components/kit/flow";
import type { YearStory } from "@/lib/journal/year/story";
import { chapterTitle } from "@/lib/language/year-story";

import { ChapterHeading } from "./chapter-heading";
import { ClosingFields, ClosingHint } from "../closing-prompts";
import { HopesBeside, LastYearsAnswers } from "../last-year";

/** What closed the year before: its answers, and its hoped-for wheel over what came. */
export function YearBeforeChapter({ story }: { story: YearStory }): ReactElement {
  return (
    <>
      <ChapterHeading title={chapterTitle("yearBefore", story.year)} />
      <LastYearsAnswers story={story} />
      <HopesBeside story={story} withRows />
    </>
  );
}

export function ClosingChapter({ story: { year } }: { story: YearStory }): ReactElement {
  return (
    <Column gap="inset">
      <ClosingFields year={year} heading={(title) => <ChapterHeading title={title} />} />
      <ClosingHint year={year} />
    </Column>
  );
}
