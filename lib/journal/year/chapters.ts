import { answeredPrompts } from "./close-year";
import type { YearStory } from "./story";
import { TURN_KINDS } from "./turning-points";

/** The seven chapters, each as its pages. */
const CHAPTERS = [
  ["wheel"],
  ["months"],
  TURN_KINDS,
  ["intentions"],
  ["values"],
  ["feelings"],
  ["yearBefore", "closing", "hopes"],
] as const;

export type PageId = (typeof CHAPTERS)[number][number];

const PAGES: readonly string[] = CHAPTERS.flat();

/** The chapters that have something to say. */
export function chaptersOf(story: YearStory): PageId[][] {
  const { figures, turns } = story;
  const told: Record<PageId, boolean> = {
    wheel: figures.areas.length > 0,
    months: figures.months > 2 || story.months.some(({ words }) => words),
    wayBack: turns.has("wayBack"),
    rise: turns.has("rise"),
    dip: turns.has("dip"),
    intentions: story.focuses.length + figures.stepsDone + figures.goalsMet > 0,
    values: story.values.length > 0,
    feelings: story.feelings.length > 0,
    yearBefore: story.hopes.length + answeredPrompts(story.lastReview?.yearEnd).length > 0,
    closing: story.begun && !story.wordsHidden,
    hopes: story.begun && story.looksAhead,
  };
  return CHAPTERS.map((pages) => pages.filter((page) => told[page])).filter(({ length }) => length);
}

/** The page that was asked for, or if that is left out, the next that there is. */
export function pageToShow(pages: readonly PageId[], asked = ""): PageId | undefined {
  return pages.find((page) => PAGES.indexOf(page) >= PAGES.indexOf(asked)) ?? pages.at(-1);
}
