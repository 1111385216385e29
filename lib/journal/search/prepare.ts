import type { Journal } from "../schema";
import { foldText } from "../text/matching";
import { gatherEntries, type Stepwise } from "../timeline/entries";
import type { Entry, Naming } from "../timeline/entry";

type Subjects = Record<keyof Naming, Set<string>>;

/** A journal, ready to be searched as far as `texts` reaches. */
export interface SearchIndex {
  /** Newest first, and last what has no day. Empty until all have been gathered. */
  entries: readonly Entry[];
  /** The folded text of each of the first entries. */
  texts: readonly string[];
  /** What those entries are about, as stored. */
  subjects: Subjects;
  isReady: boolean;
}

/** Folding this many characters costs about as much as making one entry. */
const CHARACTERS_PER_ENTRY = 50;
const BATCH = 100;

const folded = new WeakMap<Entry, string>();

function* foldInto(texts: string[], subjects: Subjects, entries: readonly Entry[]): Stepwise<void> {
  const addSpot = (spot: string): unknown => subjects.bodySpot.add(spot);
  let effort = 0;
  for (const entry of entries) {
    let text = folded.get(entry);
    if (text === undefined) {
      text = foldText(entry.writings.map((writing) => writing.text).join("\n"));
      folded.set(entry, text);
      effort += 1 + text.length / CHARACTERS_PER_ENTRY;
    }
    texts.push(text);
    const { areaId, valueId, feeling, bodySpots } = entry;
    if (areaId) subjects.area.add(areaId);
    if (valueId) subjects.value.add(valueId);
    if (feeling) subjects.feeling.add(feeling);
    bodySpots?.forEach(addSpot);
    if (effort < BATCH) continue;
    yield effort;
    effort = 0;
  }
}

/** Returns a function that does about `effort` entries' worth of the work, and gives the index so far. */
export function preparing(journal: Journal): (effort: number) => SearchIndex {
  let entries: Entry[] = [];
  const texts: string[] = [];
  const subjects: Subjects = {
    area: new Set(),
    value: new Set(),
    feeling: new Set(),
    bodySpot: new Set(),
  };
  const work = (function* (): Stepwise<void> {
    entries = (yield* gatherEntries(journal)).reverse();
    yield* foldInto(texts, subjects, entries);
  })();
  return (effort) => {
    for (let left = effort; left > 0;) {
      const step = work.next();
      if (step.done) return { entries, texts, subjects, isReady: true };
      left -= step.value;
    }
    return { entries, texts: texts.slice(), subjects, isReady: false };
  };
}
