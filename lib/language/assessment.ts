import { figuresOf } from "@/lib/journal/assessment/standing";
import type { LifeArea } from "@/lib/journal/schema";
import { hasText } from "@/lib/journal/schema/fields";
import type { Slice } from "@/lib/journal/wheel/slices";
import { countOf, listOf } from "@/lib/journal/wording";
import { scoreText } from "@/lib/language/figures";

import { dateText } from "./dates";

// What stands beside an area while it is being rated.

/** The user's own picture of a 10, if they wrote one. */
export function ownTen({ vision }: Pick<LifeArea, "vision">): string | undefined {
  return hasText(vision) ? `Your 10: ${vision.trim()}` : undefined;
}

/** How a slider stands to last time. An untouched one starts from a rounded score, so it may differ. */
export function sliderStatus(score: number, touched: boolean, previous?: number): string {
  if (previous === undefined) return touched ? "" : "Not touched yet";
  const was = `Was ${scoreText(previous)}`;
  if (touched) return was;
  return previous === score ? "Unchanged" : `Not touched · ${was}`;
}

/** "Fullest in Career. Most room in Health and Finances." */
export function standingSentence(slices: readonly Slice[]): string {
  const figures = figuresOf(slices);
  if (!figures) return "The areas on your wheel now were not rated that day.";
  if (figures.spread === 0) return `Every area you rated stands at ${scoreText(figures.highest)}.`;
  const namesAt = (score: number): string =>
    shortList(slices.filter((slice) => slice.score === score).map((slice) => slice.name));
  return `Fullest in ${namesAt(figures.highest)}. Most room in ${namesAt(figures.lowest)}.`;
}

/** About a line on a phone. Any longer, and the sentence pushes the wheel down the screen. */
const LIST_LENGTH = 42;

/** As many of the names as fit, and always the first: "Health, Career and 3 others". */
function shortList(names: readonly string[], shown = names.length): string {
  const rest = names.length - shown;
  const list = listOf(rest > 0 ? [...names.slice(0, shown), countOf(rest, "other")] : names);
  return shown > 1 && list.length > LIST_LENGTH ? shortList(names, shown - 1) : list;
}

export function begunText({ begunOn }: { begunOn?: string }, today: string): string | undefined {
  return begunOn && begunOn < today ? dateText(begunOn, today) : undefined;
}
