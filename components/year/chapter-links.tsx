import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { chaptersOf, type PageId } from "@/lib/journal/year/chapters";
import type { YearStory } from "@/lib/journal/year/story";
import { chapterTitle } from "@/lib/language/year-story";

function openChapters(year: number, page?: PageId): void {
  router.navigate({ pathname: "/summary/chapters", params: { year, ...(page && { page }) } });
}

export function PlayButton({ year }: { year: number }): ReactElement {
  return (
    <ActionButton label={t`Play your year`} icon="play" fill onPress={() => openChapters(year)} />
  );
}

/** What the page leaves to the chapters. */
const FURTHER: readonly PageId[] = ["intentions", "values", "feelings", "hopes"];

export function ChapterLinks({ story }: { story: YearStory }): ReactElement | null {
  const pages = chaptersOf(story)
    .flat()
    .filter((page) => FURTHER.includes(page));
  if (pages.length === 0) return null;
  return (
    <Row wrap>
      {pages.map((page) => (
        <ActionButton
          key={page}
          tone="tinted"
          icon="play"
          fill
          label={chapterTitle(page, story.year)}
          onPress={() => openChapters(story.year, page)}
        />
      ))}
    </Row>
  );
}
