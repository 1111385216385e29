import { chosenInOrder } from "./lookups";
import { type Mark, markAt, matrixAreas } from "./matrix";
import type { Assessment, Journal, LifeArea, Value } from "../schema";

export const LOW_SCORE = 5;

export interface SupportFinding {
  /** Missing until two values have marks to compare. */
  least?: { values: Value[]; supports: number; conflicts: number; allLevel: boolean };
  /** Some cells are still to mark, which could change the finding. */
  unfinished: boolean;
}

/** A conflict cancels a supporting area, and of equals more conflicts count as less. Ties are all named. */
export function supportFinding(journal: Journal): SupportFinding {
  const areas = matrixAreas(journal);
  const tallies = chosenInOrder(journal).map(({ valueId, value }) => {
    const marks = areas.map(({ id }) => markAt(journal.matrixCells, { valueId, areaId: id }));
    const count = (mark: Mark): number => marks.filter((each) => each === mark).length;
    const [supports, conflicts] = [count(1), count(-1)];
    return { value, supports, conflicts, net: supports - conflicts, unmarked: count(undefined) };
  });
  const unfinished = tallies.some(({ unmarked }) => unmarked > 0);
  const marked = tallies.filter(({ unmarked }) => unmarked < areas.length);
  const [lowest] = [...marked].sort((a, b) => a.net - b.net || b.conflicts - a.conflicts);
  if (!lowest || marked.length < 2) return { unfinished };

  const { supports, conflicts } = lowest;
  const values = marked
    .filter((tally) => tally.supports === supports && tally.conflicts === conflicts)
    .map(({ value }) => value);
  const allLevel = values.length === marked.length;
  return { least: { values, supports, conflicts, allLevel }, unfinished };
}

export interface AreaConflict {
  area: LifeArea;
  score: number | undefined;
  values: Value[];
}

export interface ConflictFinding {
  /** In low areas, lowest first, and then in areas that were not rated and so may be low. */
  conflicts: AreaConflict[];
  /** The areas of either kind with cells still to mark, where a conflict could be unseen. */
  unfinished: LifeArea[];
  nothingMarked: boolean;
}

export function conflictFinding(journal: Journal, { scores }: Assessment): ConflictFinding {
  const chosen = chosenInOrder(journal);
  const rows = matrixAreas(journal).map((area) => {
    const markedAs = (mark: Mark): Value[] =>
      chosen.flatMap(({ valueId, value }) =>
        markAt(journal.matrixCells, { valueId, areaId: area.id }) === mark ? value : [],
      );
    const score: number | undefined = scores[area.id];
    return { area, score, values: markedAs(-1), unmarked: markedAs(undefined).length };
  });
  const low = rows
    .filter(({ score = LOW_SCORE }) => score <= LOW_SCORE)
    .sort((a, b) => (a.score ?? LOW_SCORE + 1) - (b.score ?? LOW_SCORE + 1));
  return {
    conflicts: low.filter(({ values }) => values.length > 0),
    unfinished: low.flatMap(({ area, unmarked }) => (unmarked > 0 ? area : [])),
    nothingMarked: rows.every(({ unmarked }) => unmarked === chosen.length),
  };
}
