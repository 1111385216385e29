import { groupedBy, memoized } from "../collections";
import { inDateOrder } from "../dates";
import type { Journal } from "../schema";

/** Each area's reflections, oldest first. */
export const reflectionsByArea = memoized((list: Journal["reflections"]) =>
  groupedBy(inDateOrder(list), (reflection) => reflection.areaId),
);
