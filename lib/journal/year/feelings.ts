import { groupedBy } from "../collections";
import type { LifeArea, Reflection } from "../schema";
import { hasText } from "../schema/fields";
import { nameKey } from "../text/matching";

export interface NamedFeeling {
  /** As it was last written. */
  feeling: string;
  count: number;
  /** Where in the body it was felt, and which areas it was named in. The most frequent first. */
  spots: readonly { spot: string; count: number }[];
  areas: readonly LifeArea[];
}

function mostFirst<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): [string, Item[]][] {
  return [...groupedBy(items, keyOf)].sort(([, a], [, b]) => b.length - a.length);
}

const MOST_FEELINGS = 5;

/** The feelings named most, in that order. */
export function feelingsNamed(
  reflections: readonly Reflection[],
  lifeAreas: readonly LifeArea[],
): NamedFeeling[] {
  const named = reflections.filter((each) => !each.checkInSkipped && hasText(each.feeling));
  const most = mostFirst(named, ({ feeling }) => nameKey(feeling)).slice(0, MOST_FEELINGS);
  return most.map(([key, same]) => ({
    feeling: same.at(-1)?.feeling.trim() ?? key,
    count: same.length,
    spots: mostFirst(
      same.flatMap(({ bodySpots }) => [...new Set(bodySpots)].filter((spot) => spot !== "none")),
      (spot) => spot,
    ).map(([spot, times]) => ({ spot, count: times.length })),
    areas: mostFirst(same, ({ areaId }) => areaId).flatMap(
      ([areaId]) => lifeAreas.find(({ id }) => id === areaId) ?? [],
    ),
  }));
}
