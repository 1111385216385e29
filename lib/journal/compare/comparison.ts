import { methodForArea } from "../history/methods";
import type { Assessment, Journal, LifeArea } from "../schema";
import type { Pair } from "./pairs";
import { meanScore, scoreChange } from "../wheel/scores";

/** A score that is missing means "not rated", and then there is no change either. */
export interface AreaChange {
  area: LifeArea;
  before?: number;
  after?: number;
  change?: number;
}

export interface OverallChange {
  before: number;
  after: number;
  change: number;
}

export interface Comparison {
  /** Every area rated in either assessment, in the order given. */
  rows: AreaChange[];
  overall?: OverallChange;
}

/** The two means over the areas rated in both, or nothing when they share no area. */
function overallChange(
  before: Assessment,
  after: Assessment,
  areaIds: readonly string[] = Object.keys(before.scores),
): OverallChange | undefined {
  const shared = areaIds.filter((id) => id in before.scores && id in after.scores);
  const [from, to] = [before, after].map(({ scores }) =>
    meanScore(shared.flatMap((id) => scores[id] ?? [])),
  );
  if (from === undefined || to === undefined) return undefined;
  return { before: from, after: to, change: scoreChange(from, to) };
}

/** A score whose area is gone is left out, of the overall figures too. */
export function comparisonOf(
  areas: readonly LifeArea[],
  earlier: Assessment,
  later: Assessment,
): Comparison {
  const rows = areas.flatMap((area): AreaChange[] => {
    const before = earlier.scores[area.id];
    const after = later.scores[area.id];
    if (before === undefined && after === undefined) return [];
    const inBoth = before !== undefined && after !== undefined;
    return [{ area, before, after, change: inBoth ? scoreChange(before, after) : undefined }];
  });
  const areaIds = rows.map(({ area }) => area.id);
  return { rows, overall: overallChange(earlier, later, areaIds) };
}

/** The largest move first, up or down. Ties keep their order, and areas rated once come last. */
export function byLargestChange(rows: readonly AreaChange[]): AreaChange[] {
  const size = ({ change }: AreaChange): number => (change === undefined ? -1 : Math.abs(change));
  return [...rows].sort((a, b) => size(b) - size(a));
}

/** Whether any area that both rated has a slider's score on one side and an answered one on the other. */
export function methodsDiffer(
  answers: Journal["questionAnswers"],
  { earlier, later }: Pair,
  rows: readonly AreaChange[],
): boolean {
  return rows.some(
    ({ area, change }) =>
      change !== undefined &&
      methodForArea(answers, earlier, area.id) !== methodForArea(answers, later, area.id),
  );
}
