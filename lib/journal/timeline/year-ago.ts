import { dayNumber, roughlyBetween } from "../dates";
import type { Journal } from "../schema";
import type { Entry } from "./entry";
import { assessmentEntries, noteEntries, reflectionEntry, reviewEntry } from "./record-entries";

type Written = Pick<Journal, "assessments" | "reflections" | "notes" | "reviews">;

/** How far from a year ago is still "about" a year ago. */
const MOST_DAYS_OFF = 45;

function nearest(journal: Written, target: number, reach: number): Entry | undefined {
  const [first, last] = [target - reach, target + reach];
  return [
    ...roughlyBetween(journal.assessments, first, last).flatMap(assessmentEntries),
    ...roughlyBetween(journal.notes, first, last).flatMap(noteEntries),
    ...roughlyBetween(journal.reflections, first, last).map(reflectionEntry),
    ...roughlyBetween(journal.reviews, first, last).map(reviewEntry),
  ]
    .filter(({ kind, writings }) => writings.length > 0 && kind !== "focusStepDone")
    .map((entry) => ({ entry, off: Math.abs(dayNumber(entry.day ?? "") - target) }))
    .filter(({ off }) => off <= reach)
    .sort((a, b) => a.off - b.off)[0]?.entry;
}

/** The writing nearest to a year before today. A full journal has some within a day of it. */
export function writtenAYearAgo(journal: Written, today: string): Entry | undefined {
  const target = dayNumber(today) - 365;
  return nearest(journal, target, 1) ?? nearest(journal, target, MOST_DAYS_OFF);
}
