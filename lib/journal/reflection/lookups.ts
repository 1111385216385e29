import { groupedBy, memoized } from "../collections";
import { inDateOrder } from "../dates";
import type { Journal, Reflection } from "../schema";
import { hasText } from "../schema/fields";

/** Each area's reflections, oldest first. */
export const reflectionsByArea = memoized((list: Journal["reflections"]) =>
  groupedBy(inDateOrder(list), (reflection) => reflection.areaId),
);

/** False for one that holds only "In your body". */
export function hasWords({ goingWell, toChange }: Reflection): boolean {
  return hasText(goingWell) || hasText(toChange);
}
