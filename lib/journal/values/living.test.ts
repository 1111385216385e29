import fc from "fast-check";

import { assessmentOn, edited, NEW_JOURNAL, testId } from "@/testing/journals";

import { livedYear } from "./lived";
import { momentsOf } from "./moments";
import { writeNote } from "../notes/notes";

const ID = testId(1);
const TODAY = "2027-01-06";
const answered = (day: string, closeness: number) => ({
  ...assessmentOn(day, [5]),
  lived: { [ID]: closeness },
});

test("a month shows its last answer, a missed one none, and one dated ahead is left out", () => {
  const assessments = [
    answered("2026-12-20", 4),
    answered("2026-12-02", 1),
    assessmentOn("2026-12-28", [5]),
    answered("2026-10-31", 2),
    answered("2025-12-31", 3),
    answered("2099-03-05", 5),
  ];
  const year = livedYear(assessments, ID, TODAY);
  expect(year).toMatchObject({ hasEarlier: true });
  expect(year?.months[0]).toEqual({ month: "2026-01-01" });
  expect(year?.months.slice(-3).map(({ closeness }) => closeness)).toEqual([2, undefined, 4]);
  expect(livedYear(assessments, testId(2), TODAY)).toBeUndefined();
});

test("paging back reaches every answered month exactly once", () => {
  const months = fc.uniqueArray(fc.integer({ min: 0, max: 83 }), { minLength: 1 });
  fc.assert(
    fc.property(months, (numbers) => {
      const days = numbers.map((month) =>
        new Date(Date.UTC(2020, month)).toISOString().slice(0, 10),
      );
      const assessments = days.map((day) => answered(day, 3));
      const seen: string[] = [];
      for (let back = 0, more = true; more; back++) {
        const year = livedYear(assessments, ID, TODAY, back);
        seen.unshift(...(year?.months.flatMap((each) => (each.closeness ? each.month : [])) ?? []));
        more = Boolean(year?.hasEarlier);
      }
      expect(seen).toEqual([...days].sort());
    }),
  );
});

test("moments are a value's own notes, newest first however they were reworded", () => {
  let journal = edited(
    NEW_JOURNAL,
    writeNote,
    { id: testId(5), text: "April", valueId: ID },
    "2026-04-20",
  );
  journal = edited(
    journal,
    writeNote,
    { id: testId(6), text: "December", valueId: ID },
    "2026-12-12",
  );
  journal = edited(journal, writeNote, { id: testId(7), text: "A plain note" });
  journal = edited(journal, writeNote, { id: testId(5), text: "April, reworded" });
  expect(momentsOf(journal, ID).map(({ text }) => text)).toEqual(["December", "April, reworded"]);
});
