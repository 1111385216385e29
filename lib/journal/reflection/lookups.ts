import { groupedBy, memoized } from "../collections";
import { inDateOrder } from "../dates";
import type { Journal, Reflection } from "../schema";
import { hasText } from "../schema/fields";

const byArea = memoized((list: Journal["reflections"]) =>
  groupedBy(list, (reflection) => reflection.areaId),
);

const oldestFirst = memoized(inDateOrder<Reflection>);

/** An area's reflections, oldest first. Only the area that is asked for is sorted. */
export function reflectionsOn(list: Journal["reflections"], areaId: string): readonly Reflection[] {
  const own = byArea(list).get(areaId);
  return own ? oldestFirst(own) : [];
}

/** False for one that holds only "In your body". */
export function hasWords({ goingWell, toChange }: Reflection): boolean {
  return hasText(goingWell) || hasText(toChange);
}
