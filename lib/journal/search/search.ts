import type { SearchIndex } from "./prepare";
import { foldText } from "../text/matching";
import {
  type Entry,
  ENTRY_GROUPS,
  type EntryGroup,
  type EntryKind,
  type Naming,
} from "../timeline/entry";

export interface Narrowing {
  group?: EntryGroup;
  areaId?: string;
  year?: string;
}

/** These are no events, so they wait for a search or for their kind to be chosen. */
const OFF_TIMELINE = new Set<EntryKind>([
  "anchor",
  "affirmation",
  "vision",
  "areaName",
  "ownWord",
  "step",
  "frozen",
]);

/** Whether the term is in a name that the entry shows. Each name is looked at once. */
function inNames(term: string, naming: Naming): (entry: Entry) => boolean {
  const matcher = (nameOf: (stored: string) => string): ((stored: string) => boolean) => {
    const answers = new Map<string, boolean>();
    return (stored) => {
      let answer = answers.get(stored);
      if (answer === undefined) {
        answer = foldText(nameOf(stored)).includes(term);
        answers.set(stored, answer);
      }
      return answer;
    };
  };
  const inArea = matcher(naming.area);
  const inValue = matcher(naming.value);
  const inFeeling = matcher(naming.feeling);
  const inBodySpot = matcher(naming.bodySpot);
  return ({ areaId, valueId, feeling, bodySpots }) =>
    (areaId !== undefined && inArea(areaId)) ||
    (valueId !== undefined && inValue(valueId)) ||
    (feeling !== undefined && inFeeling(feeling)) ||
    (bodySpots !== undefined && bodySpots.some(inBodySpot));
}

/** With no terms, the timeline. Otherwise the entries that hold every term, in a text or a name. */
export function findEntries(
  { entries, texts }: SearchIndex,
  terms: readonly string[],
  { group, areaId, year }: Narrowing,
  naming: Naming,
): Entry[] {
  const kinds = group && new Set<EntryKind>(ENTRY_GROUPS[group]);
  const fits = (entry: Entry): boolean =>
    (!kinds || kinds.has(entry.kind)) &&
    (!areaId || entry.areaId === areaId) &&
    (!year || entry.day?.startsWith(year) === true);
  if (terms.length === 0) {
    return entries.filter((entry) => (kinds || !OFF_TIMELINE.has(entry.kind)) && fits(entry));
  }

  const isNarrowed = Boolean(group ?? areaId ?? year);
  const sought = [...new Set(terms)]
    .sort((a, b) => b.length - a.length)
    .map((term) => ({ term, isNamed: inNames(term, naming) }));
  const found: Entry[] = [];
  // A goal that was met is on the timeline twice, and is found once.
  const met = new Set<string>();
  // Plain loops: this runs over ten thousand entries at each keystroke, with no JIT.
  for (let at = 0; at < texts.length; at++) {
    const entry = entries[at] as Entry;
    let holds = !isNarrowed || fits(entry);
    for (let next = 0; holds && next < sought.length; next++) {
      const { term, isNamed } = sought[next] as (typeof sought)[number];
      holds = (texts[at] as string).includes(term) || isNamed(entry);
    }
    if (!holds || (entry.kind === "goal" && met.has(entry.home))) continue;
    if (entry.kind === "goalMet") met.add(entry.home);
    found.push(entry);
  }
  return found;
}

/** The years that have an entry, in the entries' order. */
export function yearsOf(entries: readonly Entry[]): string[] {
  return [...new Set(entries.map(({ day = "" }) => day.slice(0, 4)))].filter(Boolean);
}

export function groupsOf(entries: readonly Entry[]): EntryGroup[] {
  const kinds = new Set(entries.map(({ kind }) => kind));
  const groups = Object.keys(ENTRY_GROUPS) as EntryGroup[];
  return groups.filter((group) => ENTRY_GROUPS[group].some((kind) => kinds.has(kind)));
}
