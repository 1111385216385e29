import { dayOf } from "../dates";
import { hasWords, reflectionsOn } from "../reflection/lookups";
import type { Journal, Reflection } from "../schema";

/** The last reflection on an area that has words in it, as of the day being rated. */
export function lastWordsOn(
  reflections: Journal["reflections"],
  areaId: string,
  date: string,
): Reflection | undefined {
  return reflectionsOn(reflections, areaId).findLast((one) => dayOf(one) <= date && hasWords(one));
}
