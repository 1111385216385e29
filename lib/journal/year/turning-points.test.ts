import fc from "fast-check";

import { turnLabel } from "@/lib/language/turning-points";
import { assessmentOn, NEW_JOURNAL, threeYears } from "@/testing/journals";

import type { Journal } from "../schema";
import { yearFigures } from "./figures";
import { turnStories } from "./turn-stories";
import { turningPoints } from "./turning-points";

/** Tries every pair and every three of each area's scores. */
function bruteForce({ assessments, lifeAreas }: Journal, year: number) {
  const all = [...lifeAreas]
    .sort((a, b) => a.order - b.order)
    .flatMap(({ id }) => {
      const scores = assessments
        .filter((each) => each.localDate.startsWith(String(year)) && id in each.scores)
        .map((each) => ({ day: each.localDate, tenths: Math.round(each.scores[id] * 10) }))
        .sort((a, b) => a.day.localeCompare(b.day));
      const highest = (some: typeof scores) => Math.max(...some.map(({ tenths }) => tenths));
      return scores.flatMap((from, start) =>
        scores.flatMap((to, end) => {
          if (end <= start) return [];
          const span = { id, from: from.day, to: to.day };
          const waysBack = scores.flatMap((low, at) => {
            const size = Math.min(from.tenths, to.tenths) - low.tenths;
            const joinsPeaks =
              from.tenths === highest(scores.slice(0, at)) &&
              to.tenths === highest(scores.slice(at + 1));
            return start < at && at < end && joinsPeaks && size >= 20
              ? { ...span, kind: "wayBack", low: low.day, size }
              : [];
          });
          const gain = to.tenths - from.tenths;
          const kind = gain > 0 ? "rise" : "dip";
          return gain === 0 ? waysBack : [...waysBack, { ...span, kind, size: Math.abs(gain) }];
        }),
      );
    });
  const length = ({ from, to }: (typeof all)[number]) => Date.parse(to) - Date.parse(from);
  return ["wayBack", "rise", "dip"].flatMap((kind) => {
    const ofKind = all.filter((each) => each.kind === kind);
    const largest = ofKind.filter((a) => ofKind.every((b) => a.size >= b.size));
    return [...new Set(largest.map(({ id }) => id))].map((id) => {
      const own = largest.filter((each) => each.id === id);
      return own.find((a) => own.every((b) => length(a) <= length(b)));
    });
  });
}

const found = (journal: Journal, year: number) =>
  turningPoints(yearFigures(journal, year)).map(({ kind, row, from, low, to, size }) => ({
    ...{ kind, size, id: row.area.id },
    ...{ from: from.day, low: low?.day, to: to.day },
  }));

const day = fc
  .date({ min: new Date("2025-12-20"), max: new Date("2027-01-05"), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
// Few distinct scores make ties common, and 4.3 − 2.3 is a 2 that binary arithmetic misses.
const journals = fc
  .constantFrom(
    fc.constantFrom(0, 5, 10, undefined),
    fc.constantFrom(2.3, 2.4, 4.3, undefined),
    fc.integer({ min: 0, max: 100 }).map((tenths) => tenths / 10),
  )
  .chain((score) =>
    fc.uniqueArray(fc.tuple(day, fc.tuple(score, score, score)), {
      selector: ([date]) => date,
      maxLength: 14,
    }),
  )
  .map((rated) => ({ ...NEW_JOURNAL, assessments: rated.map((each) => assessmentOn(...each)) }));

test("the way back, the rise and the dip agree with brute force", () => {
  fc.assert(
    fc.property(journals, (journal) => {
      expect(found(journal, 2026)).toEqual(bruteForce(journal, 2026));
    }),
    { numRuns: 400 },
  );
});

test.each([2024, 2025, 2026])("they agree with it on the three-year journal's %i", (year) => {
  const turns = found(threeYears(), year);
  expect(turns.length).toBeGreaterThan(2);
  expect(turns).toEqual(bruteForce(threeYears(), year));
});

test("every turning point is told exactly once, and no area leads twice", () => {
  fc.assert(
    fc.property(journals, (journal) => {
      const figures = yearFigures(journal, 2026);
      const kinds = [...turnStories(figures, [], []).values()];
      const told = kinds.flat().flatMap(({ lead, others }) => [lead, ...others]);
      expect(told.map(turnLabel).sort()).toEqual(turningPoints(figures).map(turnLabel).sort());
      expect(new Set(kinds.map(([first]) => first.lead.row)).size).toBe(kinds.length);
    }),
  );
});

test("a fall and a return are labelled by the peaks nearest the low", () => {
  const assessments = [9, 9, 2.5, 5, 8, 8].map((score, at) =>
    assessmentOn(`2026-0${at + 1}-05`, [5, score]),
  );
  expect(turningPoints(yearFigures({ ...NEW_JOURNAL, assessments }, 2026)).map(turnLabel)).toEqual([
    "The way back: Career, 9 to 2.5 to 8, 5 Feb – 5 Mar – 5 May",
    "Largest rise: Career, 2.5 to 8, 5 Mar – 5 May",
    "Largest dip: Career, 9 to 2.5, 5 Feb – 5 Mar",
  ]);
});
