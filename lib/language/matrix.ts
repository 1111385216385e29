import { plural, t } from "@lingui/core/macro";

import type { Value } from "@/lib/journal/schema";
import {
  type AreaConflict,
  type ConflictFinding,
  LOW_SCORE,
  type SupportFinding,
} from "@/lib/journal/values/findings";
import type { Mark } from "@/lib/journal/values/matrix";

import { scoreText } from "./figures";
import { areaName, isolated, nameList } from "./names";
import { valueWord } from "./value-words";

export function markName(mark: Mark): string {
  if (mark === 1) return t({ message: "Supports", comment: "An area of life supports a value" });
  if (mark === 0) return t({ message: "Neutral", context: "matrix mark" });
  return mark === -1 ? t({ message: "Conflict", context: "matrix mark" }) : t`Not marked`;
}

export function cellLabel(word: string, area: string, mark: Mark): string {
  if (mark === 1) return t`${word} in ${area}: supports`;
  if (mark === 0) return t`${word} in ${area}: neutral`;
  return mark === -1 ? t`${word} in ${area}: conflict` : t`${word} in ${area}: not marked`;
}

function wordList(values: readonly Value[]): string {
  return nameList(values.map((value) => isolated(valueWord(value))));
}

function leastSupportText(least: NonNullable<SupportFinding["least"]>): string {
  const { supports, conflicts } = least;
  const words = wordList(least.values);
  if (least.allLevel) {
    return t`The values you have marked are level, with ${plural(supports, { 0: "no supporting areas", one: "# supporting area", other: "# supporting areas" })} and ${plural(conflicts, { 0: "no conflicts", one: "# conflict", other: "# conflicts" })} each.`;
  }
  if (least.values.length > 1) {
    return t`${words} have the least support, with ${plural(supports, { 0: "no supporting areas", one: "# supporting area", other: "# supporting areas" })} and ${plural(conflicts, { 0: "no conflicts", one: "# conflict", other: "# conflicts" })} each.`;
  }
  return t`${{ word: words }} has the least support, with ${plural(supports, { 0: "no supporting areas", one: "# supporting area", other: "# supporting areas" })} and ${plural(conflicts, { 0: "no conflicts", one: "# conflict", other: "# conflicts" })}.`;
}

export function supportSentences({ least, unfinished }: SupportFinding): string[] {
  if (!least) return [t`Mark two or more values to see which has least support.`];
  if (!unfinished) return [leastSupportText(least)];
  return [leastSupportText(least), t`That could change as you mark the rest.`];
}

function conflictText(conflict: AreaConflict): string {
  const area = isolated(areaName(conflict.area));
  const words = wordList(conflict.values);
  const score = scoreText(conflict.score);
  return conflict.score === undefined
    ? t`${area}, which you did not rate last time, conflicts with ${words}.`
    : t`${area}, which you rated ${score}, conflicts with ${words}.`;
}

/** `finding` is missing when there is no assessment. */
export function conflictSentences(finding: ConflictFinding | undefined): string[] {
  if (!finding) return [t`Rate your areas to see whether any conflict falls in a low one.`];
  if (finding.nothingMarked) {
    return [t`Mark the matrix to see whether any conflict falls in a low area.`];
  }
  const sentences = finding.conflicts.map(conflictText);
  const names = nameList(finding.unfinished.map((area) => isolated(areaName(area))));
  if (names) return [...sentences, t`Not fully marked yet: ${names}.`];
  return sentences.length > 0
    ? sentences
    : [t`No conflict falls in an area that you last rated ${LOW_SCORE} or lower.`];
}
