import { dayNumber } from "../dates";
import type { Journal } from "../schema";
import type { Entry } from "./entry";
import { assessmentEntries, noteEntries, reflectionEntry, reviewEntry } from "./record-entries";

type Written = Pick<Journal, "assessments" | "reflections" | "notes" | "reviews">;

/** How far from a year ago is still "about" a year ago. */
const MOST_DAYS_OFF = 45;
/** The furthest that a timestamp's own date can lie from its day in the device's zone. */
const ZONE_DAYS = 2;

const dateOf = (day: number): string => new Date(day * 86_400_000).toISOString().slice(0, 10);

function nearest(journal: Written, target: number, reach: number): Entry | undefined {
  const from = dateOf(target - reach - ZONE_DAYS);
  const until = dateOf(target + reach + ZONE_DAYS + 1);
  const isNear = (record: { localDate?: string; createdAt: string }): boolean => {
    const day = record.localDate ?? record.createdAt;
    return day >= from && day < until;
  };
  return [
    ...journal.assessments.filter(isNear).flatMap(assessmentEntries),
    ...journal.notes.filter(isNear).flatMap(noteEntries),
    ...journal.reflections.filter(isNear).map(reflectionEntry),
    ...journal.reviews.filter(isNear).map(reviewEntry),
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
