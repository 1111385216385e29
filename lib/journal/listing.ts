import { DAY_MS } from "./dates";

/** The start of a list, the latest first, and the length of the whole. */
export interface Listing<Item> {
  items: readonly Item[];
  total: number;
}

/**
 * The latest `most` records, or all of them. A few are found in one pass, so that a screen which
 * shows three does not sort ten years. Of two that tie, the one stored later comes first.
 */
export function listing<Item>(
  records: readonly Item[],
  oldestFirst: (a: Item, b: Item) => number,
  most = Infinity,
): Listing<Item> {
  const total = records.length;
  if (total <= most) return { items: [...records].sort(oldestFirst).reverse(), total };
  const items: Item[] = [];
  // Records are stored roughly in order, so from the end nearly all fail the first comparison.
  for (let at = total - 1; at >= 0; at--) {
    const record = records[at] as Item;
    const last = items[most - 1];
    if (last !== undefined && oldestFirst(record, last) <= 0) continue;
    const place = items.findLastIndex((item) => oldestFirst(record, item) <= 0) + 1;
    items.splice(place, 0, record);
    items.length = Math.min(items.length, most);
  }
  return { items, total };
}

/** The furthest that a timestamp's own date can lie from its day in the device's zone. */
const ZONE_DAYS = 2;

const dateOf = (day: number): string => new Date(day * DAY_MS).toISOString().slice(0, 10);

/**
 * The records between two `dayNumber`s, and a few from just outside. Comparing dates as text is far
 * quicker than finding the day of each.
 */
export function roughlyBetween<Item extends { createdAt: string; localDate?: string }>(
  records: readonly Item[],
  first: number,
  last?: number,
): Item[] {
  const from = dateOf(first - ZONE_DAYS);
  const until = last !== undefined && dateOf(last + ZONE_DAYS + 1);
  const near: Item[] = [];
  for (let at = 0; at < records.length; at++) {
    const record = records[at] as Item;
    const day = record.localDate ?? record.createdAt;
    if (day >= from && (!until || day < until)) near.push(record);
  }
  return near;
}
