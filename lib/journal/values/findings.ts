import { heldValues } from "./lookups";
import { latestAssessment } from "../assessment/lookups";
import type { Journal } from "../schema";
import { countOf, listOf } from "../wording";
import { type Mark, markAt, matrixAreas } from "./matrix";

// What the matrix shows, in sentences.

const LOW_SCORE = 5;

function some(count: number, noun: string): string {
  return count === 0 ? `no ${noun}s` : countOf(count, noun);
}

/** Least support is the fewest supporting areas, then the most conflicts. Ties are all named. */
export function supportFinding(journal: Journal): string {
  const areas = matrixAreas(journal);
  const tallies = heldValues(journal).map(({ valueId, value }) => {
    const marks = areas.map(({ id }) => markAt(journal.matrixCells, { valueId, areaId: id }));
    const count = (mark: Mark): number => marks.filter((each) => each === mark).length;
    const [supports, conflicts] = [count(1), count(-1)];
    return { word: value.word, supports, conflicts, marked: supports + conflicts + count(0) > 0 };
  });
  const marked = tallies.filter((tally) => tally.marked);
  const [least] = [...marked].sort((a, b) => a.supports - b.supports || b.conflicts - a.conflicts);
  if (!least || marked.length < 2) return "Mark two or more values to see which has least support.";

  const tied = marked
    .filter(
      ({ supports, conflicts }) => supports === least.supports && conflicts === least.conflicts,
    )
    .map(({ word }) => word);
  const detail = `${some(least.supports, "supporting area")} and ${some(least.conflicts, "conflict")}`;
  const finding =
    tied.length === marked.length
      ? `The values you have marked are level, with ${detail} each.`
      : tied.length > 1
        ? `${listOf(tied)} have the least support, with ${detail} each.`
        : `${least.word} has the least support, with ${detail}.`;
  const unmarked = tallies.filter((tally) => !tally.marked).map(({ word }) => word);
  return unmarked.length > 0 ? `${finding} Not marked yet: ${listOf(unmarked)}.` : finding;
}

/** A sentence for each low area of the latest assessment that has a conflict, lowest first. */
export function conflictFindings(journal: Journal): string[] {
  const scores = latestAssessment(journal)?.scores;
  if (!scores) return ["Rate your areas to see whether any conflict falls in a low one."];
  const findings = matrixAreas(journal)
    .flatMap((area) => {
      const score = scores[area.id];
      const words = heldValues(journal)
        .filter(({ valueId }) => markAt(journal.matrixCells, { valueId, areaId: area.id }) === -1)
        .map(({ value }) => value.word);
      return score !== undefined && score <= LOW_SCORE && words.length > 0
        ? { area, score, words }
        : [];
    })
    .sort((a, b) => a.score - b.score)
    .map(
      ({ area, score, words }) =>
        `${area.name}, which you rated ${score}, conflicts with ${listOf(words)}.`,
    );
  return findings.length > 0
    ? findings
    : [`No conflict falls in an area that you last rated ${LOW_SCORE} or lower.`];
}
