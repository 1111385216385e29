import fc from "fast-check";

import { EVERY_TEXT } from "@/testing/every-text";
import { NEW_JOURNAL, testId } from "@/testing/journals";

import { dayNumber, dayOf } from "../dates";
import { writtenAYearAgo } from "./year-ago";

test("the month's line comes before the rest of its day, and a check-in with no words is passed over", () => {
  expect(writtenAYearAgo(EVERY_TEXT, "2027-01-06")?.writings[0]?.text).toBe("«older line»");
  const assessments = EVERY_TEXT.assessments.map(({ line: _, focus: __, ...bare }) => bare);
  expect(writtenAYearAgo({ ...EVERY_TEXT, assessments }, "2027-01-06")).toBeUndefined();
});

test("it is the writing nearest to a year ago, if any is within 45 days of that", () => {
  const target = dayNumber("2026-01-06");
  const instant = fc
    .tuple(
      fc.integer({ min: -60, max: 60 }),
      fc.constantFrom("T00:10+23:59", "T12:00Z", "T23:50-23:59"),
    )
    .map(([off, time]) => new Date((target + off) * 86_400_000).toISOString().slice(0, 10) + time);
  fc.assert(
    fc.property(fc.array(instant, { maxLength: 6 }), (instants) => {
      const notes = instants.map((at, place) => ({
        id: testId(place),
        text: "Rain",
        createdAt: at,
        updatedAt: at,
      }));
      const daysOff = (day: string): number => Math.abs(dayNumber(day) - target);
      const least = Math.min(...notes.map((note) => daysOff(dayOf(note))));
      const day = writtenAYearAgo({ ...NEW_JOURNAL, notes }, "2027-01-06")?.day;
      expect(day && daysOff(day)).toBe(least <= 45 ? least : undefined);
    }),
  );
});
