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

type FoldedNames = Record<keyof Naming, { key: string; name: string }[]>;

function foldedNames(subjects: SearchIndex["subjects"], naming: Naming): FoldedNames {
  const of = (kind: keyof Naming): FoldedNames[keyof Naming] =>
    [...subjects[kind]].map((key) => ({ key, name: foldText(naming[kind](key)) }));
  return { area: of("area"), value: of("value"), feeling: of("feeling"), bodySpot: of("bodySpot") };
}

/** Tells whether the term is in a name that an entry shows. Missing if it is in none at all. */
function inNames(term: string, names: FoldedNames): ((entry: Entry) => boolean) | undefined {
  const named = (kind: keyof Naming): Set<string | undefined> =>
    new Set(names[kind].filter(({ name }) => name.includes(term)).map(({ key }) => key));
  const [areas, values] = [named("area"), named("value")];
  const [feelings, spots] = [named("feeling"), named("bodySpot")];
  if (areas.size + values.size + feelings.size + spots.size === 0) return undefined;
  const isNamedSpot = (spot: string): boolean => spots.has(spot);
  return (entry) =>
    areas.has(entry.areaId) ||
    values.has(entry.valueId) ||
    feelings.has(entry.feeling) ||
    (spots.size > 0 && entry.bodySpots?.some(isNamedSpot) === true);
}

/** With no terms, the timeline. Otherwise the entries that hold every term, in a text or a name. */
export function findEntries(
  { entries, texts, subjects }: SearchIndex,
  terms: readonly string[],
  { group, areaId, year }: Narrowing,
  naming: Naming,
): Entry[] {
  const kinds = group && new Set<EntryKind>(ENTRY_GROUPS[group]);
  const fits = (entry: Entry): boolean =>
    (!kinds || kinds.has(entry.kind)) &&
    (!areaId || entry.areaId === areaId) &&
    (!year || entry.day?.startsWith(year) === true);
  const isNarrowed = Boolean(group ?? areaId ?? year);
  if (terms.length === 0) {
    const fitting = isNarrowed ? entries.filter(fits) : entries;
    return fitting.filter((entry) => kinds || !OFF_TIMELINE.has(entry.kind));
  }

  const names = foldedNames(subjects, naming);
  const sought = [...new Set(terms)]
    .sort((a, b) => b.length - a.length)
    .map((term) => ({ term, isNamed: inNames(term, names) }));
  const found: Entry[] = [];
  // A goal that was met is on the timeline twice, and is found once.
  const met = new Set<string>();
  // Plain loops: this runs over ten thousand entries at each keystroke, with no JIT.
  for (let at = 0; at < texts.length; at++) {
    const entry = entries[at] as Entry;
    let holds = !isNarrowed || fits(entry);
    for (let next = 0; holds && next < sought.length; next++) {
      const { term, isNamed } = sought[next] as (typeof sought)[number];
      holds = (texts[at] as string).includes(term) || isNamed?.(entry) === true;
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
