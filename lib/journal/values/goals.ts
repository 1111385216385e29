import { groupedBy, memoized } from "../collections";
import type { Goal, Journal } from "../schema";

const STATUS_ORDER: readonly Goal["status"][] = ["active", "done", "archived"];
const NONE: readonly Goal[] = [];

const goalsByValue = memoized((goals: Journal["goals"]) => {
  const links = [...goals]
    .reverse()
    .sort((a, b) => STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status))
    .flatMap((goal) => [...new Set(goal.valueIds)].map((valueId) => ({ valueId, goal })));
  const groups = [...groupedBy(links, ({ valueId }) => valueId)];
  return new Map(groups.map(([valueId, group]) => [valueId, group.map(({ goal }) => goal)]));
});

/** The goals linked to a value: active ones first, and the newest first within each status. */
export function goalsServing({ goals }: Journal, valueId: string): readonly Goal[] {
  return goalsByValue(goals).get(valueId) ?? NONE;
}
