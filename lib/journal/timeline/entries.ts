import { builtInWord } from "@/lib/journal/values/words";

import { groupedBy } from "../collections";
import type { Entry } from "./entry";
import {
  affirmationEntries,
  anchorEntries,
  areaEntries,
  assessmentEntries,
  choiceEntries,
  goalEntry,
  noteEntries,
  reflectionEntry,
  reviewEntry,
  stepEntry,
  stepEntryIn,
  valueEntries,
} from "./record-entries";
import { goalMetOn, stepsByGoal } from "../compass/lookups";
import { compareInstants, inDateOrder } from "../dates";
import { reviewPlaces } from "../reviews/reviews";
import type { Journal } from "../schema";
import { DEFAULT_AREAS } from "../schema/blank";
import { hasText } from "../schema/fields";

/** Work that stops now and then to say how many entries it has just dealt with. */
export type Stepwise<Result> = Generator<number, Result>;

const BATCH = 100;

/** `flat`, which is several times slower. */
const joined = (lists: readonly (Entry | Entry[])[]): Entry[] => ([] as Entry[]).concat(...lists);

function* inBatches<Item>(
  items: readonly Item[],
  entriesOfItem: (item: Item) => Entry | Entry[],
): Stepwise<Entry[]> {
  const batches: Entry[][] = [];
  for (let at = 0; at < items.length; at += BATCH) {
    const batch = joined(items.slice(at, at + BATCH).map(entriesOfItem));
    batches.push(batch);
    yield batch.length;
  }
  return joined(batches);
}

function* goalsAndSteps({ goals, steps }: Journal): Stepwise<Entry[]> {
  const unclaimed = new Map(stepsByGoal(steps));
  yield steps.length;
  const entries = yield* inBatches(goals, (goal) => {
    const own = [goalEntry(goal), ...(unclaimed.get(goal.id) ?? []).map(stepEntryIn(goal))];
    unclaimed.delete(goal.id);
    const day = goalMetOn(goal, steps);
    return day ? [...own, { ...goalEntry(goal), kind: "goalMet", day, at: goal.doneAt }] : own;
  });
  return entries.concat([...unclaimed.values()].flat().map((step) => stepEntry(step)));
}

function reviewEntries({ reviews }: Journal): Stepwise<Entry[]> {
  const places = reviewPlaces(reviews);
  return inBatches(reviews, (review) => {
    const inDay = places.get(review);
    return inDay ? { ...reviewEntry(review), inDay } : reviewEntry(review);
  });
}

/** Words that are left only in a saved review, each under the first review that froze them. */
function* frozenEntries(journal: Journal): Stepwise<Entry[]> {
  const { lifeAreas, goals, values, chosenValues, reviews } = journal;
  const wordings = [...chosenValues, ...values.flatMap((value) => value.pastMeanings ?? [])];
  const known = new Set(
    [
      ...lifeAreas.map(({ name }) => name),
      ...DEFAULT_AREAS.map(({ name }) => name),
      ...goals.map(({ title }) => title),
      ...values.map(({ word }) => word),
      ...wordings.map(({ meaning }) => meaning),
    ].map((text) => text.trim()),
  );
  const isNew = (text: string): boolean => known.size < known.add(text.trim()).size;
  const entries: Entry[] = [];
  for (const review of inDateOrder(reviews.filter(({ frozen }) => frozen))) {
    const { areas = [], goals: pursued = [], values: held = [] } = review.frozen ?? {};
    const texts = [
      ...areas.map(({ name }) => name),
      ...pursued.map(({ title }) => title),
      ...held.flatMap(({ word, meaning }) => (builtInWord(word) ? meaning : [word, meaning])),
    ];
    const writings = texts.filter((text) => isNew(text) && hasText(text)).map((text) => ({ text }));
    if (writings.length > 0) entries.push({ ...reviewEntry(review), kind: "frozen", writings });
    yield texts.length;
  }
  return entries;
}

/** One with no time of day closes its day. */
function byInstant({ at: a }: Entry, { at: b }: Entry): number {
  return a && b ? compareInstants(a, b) : Number(!a) - Number(!b);
}

/** Everything that the user wrote or did: first what has no day, and then oldest first. */
export function* gatherEntries(journal: Journal): Stepwise<Entry[]> {
  const lists = [
    journal.lifeAreas.flatMap(areaEntries),
    yield* inBatches(journal.values, valueEntries),
    journal.chosenValues.flatMap(choiceEntries),
    yield* inBatches(journal.anchors, anchorEntries),
    yield* inBatches(journal.affirmations, affirmationEntries),
    yield* inBatches(journal.assessments, assessmentEntries),
    yield* inBatches(journal.reflections, reflectionEntry),
    yield* inBatches(journal.notes, noteEntries),
    yield* goalsAndSteps(journal),
    yield* reviewEntries(journal),
    yield* frozenEntries(journal),
  ];
  const all = joined(lists);
  yield all.length;
  // Days sort as plain text, which leaves only a few entries at a time to compare.
  const byDay = groupedBy(all, (entry) => entry.day ?? "");
  yield all.length;
  const days = [...byDay.keys()].sort();
  yield days.length;
  return yield* inBatches(days, (day) => {
    const entries = byDay.get(day) ?? [];
    return day && entries.length > 1 ? entries.sort(byInstant) : entries;
  });
}

export function finished<Result>(work: Stepwise<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
