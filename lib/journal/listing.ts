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
  // Inside the loop, a closure would make the bundle call a function for each turn.
  const placeOf = (record: Item): number =>
    items.findLastIndex((item) => oldestFirst(record, item) <= 0) + 1;
  // Records are stored roughly in order, so from the end nearly all fail the first comparison.
  for (let at = total - 1; at >= 0; at--) {
    const record = records[at] as Item;
    const last = items[most - 1];
    if (last !== undefined && oldestFirst(record, last) <= 0) continue;
    items.splice(placeOf(record), 0, record);
    items.length = Math.min(items.length, most);
  }
  return { items, total };
}
