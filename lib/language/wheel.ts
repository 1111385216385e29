import { plural, t } from "@lingui/core/macro";

import { figuresOf } from "@/lib/journal/wheel/figures";
import type { Slice } from "@/lib/journal/wheel/slices";

import { scoreText } from "./figures";
import { areaName, isolated, nameList } from "./names";

/** "Highest: Career. Most room: Health and Finances." It speaks only of the areas on the wheel. */
export function wheelSentence(slices: readonly Slice[]): string {
  const figures = figuresOf(slices);
  if (!figures) return t`The areas on your wheel now were not rated that day.`;
  if (figures.spread === 0) {
    const score = scoreText(figures.highest);
    return slices.every((slice) => slice.score !== undefined)
      ? t`Every area on this wheel is at ${score}.`
      : t`Every rated area on this wheel is at ${score}.`;
  }
  const namesAt = (score: number): string =>
    shortList(
      slices.filter((slice) => slice.score === score).map((slice) => isolated(areaName(slice))),
    );
  const highest = namesAt(figures.highest);
  const lowest = namesAt(figures.lowest);
  return t`Highest: ${highest}. Most room: ${lowest}.`;
}

/** About a line on a phone. Any longer, and the sentence pushes the wheel down the screen. */
const LIST_LENGTH = 42;

/** As many of the names as fit, and always the first: "Health, Career and 3 others". */
function shortList(all: readonly string[], shown = all.length): string {
  const rest = all.length - shown;
  const list = nameList(
    rest > 0 ? [...all.slice(0, shown), plural(rest, { one: "# other", other: "# others" })] : all,
  );
  return shown > 1 && list.length > LIST_LENGTH ? shortList(all, shown - 1) : list;
}
