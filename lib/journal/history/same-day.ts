import { groupedBy } from "../collections";
import { dayOf } from "../dates";

/** Which of several records of one day this is, counted from 1 in the order that they were made. */
export interface PlaceInDay {
  place: number;
  count: number;
}

/** For records in date order. One that has its day to itself is left out. */
export function placesInDay<Item extends Parameters<typeof dayOf>[0]>(
  inOrder: readonly Item[],
): Map<Item, PlaceInDay> {
  const places = new Map<Item, PlaceInDay>();
  for (const sameDay of groupedBy(inOrder, dayOf).values()) {
    if (sameDay.length === 1) continue;
    sameDay.forEach((item, at) => places.set(item, { place: at + 1, count: sameDay.length }));
  }
  return places;
}
