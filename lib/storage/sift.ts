import type { ListName } from "@/lib/journal/schema";
import { type AnyRecord, identityOf, isSoundRecord } from "@/lib/journal/schema/checks";

/** A stored list, parted into what can be used and what cannot. */
export interface Sifted {
  records: AnyRecord[];
  /** The unusable records, one to a line, or all of a text that is no list. Else empty. */
  damagedText: string;
  /** `records` is exactly what the text holds. */
  whole: boolean;
}

/** The comma keeps the lines from ever being read as a stored list. */
function asLine(record: unknown): string {
  return `${JSON.stringify(record)},\n`;
}

export function sift(name: ListName, text: string, parsed: unknown): Sifted {
  if (!Array.isArray(parsed)) return { records: [], damagedText: text, whole: false };
  let damagedText = "";
  const records = parsed.filter((record): record is AnyRecord => {
    const sound = isSoundRecord(name, record);
    if (!sound) damagedText += asLine(record);
    return sound;
  });
  return { records, damagedText, whole: damagedText === "" };
}

/** Keeps each id once. A repeat that says something else counts as damaged. `seen` spans parts. */
export function withoutRepeats(
  name: ListName,
  sifted: Sifted,
  seen = new Map<string, AnyRecord>(),
): Sifted {
  let { damagedText } = sifted;
  const records = sifted.records.filter((record) => {
    const identity = identityOf(name, record);
    const first = seen.get(identity);
    if (!first) seen.set(identity, record);
    else if (asLine(first) !== asLine(record)) damagedText += asLine(record);
    return !first;
  });
  return { records, damagedText, whole: sifted.whole && records.length === sifted.records.length };
}
