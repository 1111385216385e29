import { dayOf } from "../dates";
import { reflectionsByArea } from "../reflection/lookups";
import type { Journal, Reflection } from "../schema";
import { hasText } from "../schema/fields";

/** The last reflection on an area that has words in it, as of the day being rated. */
export function lastWordsOn(
  reflections: Journal["reflections"],
  areaId: string,
  date: string,
): Reflection | undefined {
  return reflectionsByArea(reflections)
    .get(areaId)
    ?.findLast((one) => dayOf(one) <= date && (hasText(one.goingWell) || hasText(one.toChange)));
}
