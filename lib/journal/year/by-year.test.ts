import { areaSentence, bestAndWeakest, coverageSentence } from "@/lib/language/year";
import { assessmentOn, edited, NEW_JOURNAL, withPro } from "@/testing/journals";

import type { Assessment, Journal } from "../schema";
import { openingYear, yearSourceOn, yearsToOffer } from "./by-year";
import { closeYear } from "./close-year";
import { monthFigures, yearFigures } from "./figures";

const TODAY = "2027-01-06";
const ANSWERS = { year: 2026, keep: " Walks ", letGo: "", focus: "Sleep" };
const holding = (...assessments: Assessment[]): Journal => withPro({ ...NEW_JOURNAL, assessments });
const figuresOf = (...assessments: Assessment[]) => yearFigures(holding(...assessments), 2026);

describe("the year that opens", () => {
  const both = holding(assessmentOn("2026-05-01", [5]), assessmentOn("2027-01-02", [5]));
  const skipped = holding(assessmentOn("2024-05-01", [5]), assessmentOn("2027-01-02", [5]));

  test.each([
    ["last year in January", both, "2027-01-31", undefined, 2026],
    ["the latest from February", both, "2027-02-01", undefined, 2027],
    ["the latest in January when last year is empty", skipped, TODAY, undefined, 2027],
    ["the latest after a long pause", both, "2030-06-01", undefined, 2027],
    ["never one that has not begun", both, "2026-06-01", undefined, 2026],
    ["this year in a new journal", NEW_JOURNAL, TODAY, undefined, 2027],
    ["the one in the link", both, TODAY, "2019", 2019],
    ["the usual one for a broken link", both, TODAY, "20x6", 2026],
  ])("is %s", (_, journal, today, asked, year) => {
    expect(openingYear(journal, today, asked)).toBe(year);
  });

  test("the year after a closed one is offered once it has begun", () => {
    const journal = holding(assessmentOn("2026-05-01", [5]));
    const closed = edited(journal, closeYear, ANSWERS, "2026-12-30");
    expect(yearsToOffer(journal, 2026, TODAY)).toEqual([2026]);
    expect(yearsToOffer(closed, 2026, "2026-12-31")).toEqual([2026]);
    expect(yearsToOffer(closed, 2019, TODAY)).toEqual([2019, 2026, 2027]);
  });
});

describe("sentences claim no more than the data shows", () => {
  const march = assessmentOn("2026-03-02", [5, 5, 5]);
  const april = assessmentOn("2026-04-09", [7, 5, 5]);

  test("about how much was rated", () => {
    expect(coverageSentence(figuresOf(), TODAY)).toBe("No assessments in 2026.");
    expect(coverageSentence(figuresOf(), "2025-06-01")).toBe("2026 has not begun.");
    expect(coverageSentence(figuresOf(march), TODAY)).toBe(
      "1 assessment, on 2 Mar. These are that day's scores.",
    );
    expect(coverageSentence(figuresOf(march, april), "2026-05-01")).toBe(
      "2 assessments in 2 months so far.",
    );
  });

  test("about ties", () => {
    const texts = (...list: Assessment[]) =>
      bestAndWeakest(figuresOf(...list)).map(({ text }) => text);
    expect(texts(march, april)).toEqual(["Health", "Career, Finances"]);
    expect(texts(march)).toEqual(["All areas are equal, at 5.0"]);
    expect(texts(assessmentOn("2026-03-02", [5]))).toEqual(["Only one area was rated"]);
    expect(texts()).toEqual([]);
  });

  test("about a best area that was rated only once", () => {
    const [best, weakest] = bestAndWeakest(
      figuresOf(march, assessmentOn("2026-04-09", [7, 5, 4, 10])),
    );
    expect(best).toMatchObject({
      text: "Relationships",
      caveats: ["Relationships: rated in 1 of 2 assessments"],
    });
    expect(weakest).toMatchObject({ text: "Finances", caveats: [] });
  });

  test("about the year before", () => {
    const [health, career] = figuresOf(assessmentOn("2025-03-02", [4]), march).areas;
    expect([health.before, career.before]).toEqual([4, undefined]);
    expect(areaSentence(health, 2026)).toBe("Health: average 5.0, up 1.0 on 2025, from 1 score");
  });
});

test("an assessment dated ahead counts in no year, and a month's wheel has only what it rated", () => {
  const journal = holding(
    assessmentOn("2026-03-02", [0]),
    assessmentOn("2026-04-02", [4, 5]),
    assessmentOn("2026-11-02", [10, 10]),
  );
  const figures = yearFigures(yearSourceOn(journal, "2026-05-01"), 2026);
  expect(figures.average).toBe(3);
  expect(monthFigures(figures)[2].slices).toMatchObject([{ name: "Health", score: 0 }]);
});
