import { closingCaveat, reviewCounts } from "@/lib/language/reviews";
import {
  assessmentOn,
  contextOn,
  edited,
  NEW_JOURNAL,
  testId,
  threeYears,
  withPro,
} from "@/testing/journals";

import { reviewContents } from "../reviews/contents";
import { latestReview, saveReview } from "../reviews/reviews";
import type { Journal, Review } from "../schema";
import { answersState, closeYear, closingReview } from "./close-year";
import { yearFigures } from "./figures";

const TODAY = "2027-01-06";
const ANSWERS = { keep: " Walks ", letGo: "", focus: "Sleep" };
const JOURNAL = withPro(threeYears());

const closing = (journal: Journal, year: number, day = TODAY) =>
  closingReview(edited(journal, closeYear, { ...ANSWERS, year }, day).reviews, year);

const spirit = JOURNAL.lifeAreas.find(({ name }) => name === "Spirit");
const garden = { ...spirit, id: testId(1), name: "Garden" };
const SWAPPED = {
  ...JOURNAL,
  lifeAreas: [
    ...JOURNAL.lifeAreas.map((area) => (area === spirit ? { ...area, active: false } : area)),
    garden,
  ],
};
const wheelOf = (journal: Journal, review: Review) =>
  reviewContents(journal, review, TODAY).wheel.slices;

test.each([2024, 2025, 2026])(
  "closing %i freezes that year's own steps, goals and last wheel",
  (year) => {
    const review = closing(
      { ...JOURNAL, assessments: [...JOURNAL.assessments, assessmentOn("2027-01-02", [9])] },
      year,
    );
    const { stepsDone, goalsMet, assessments } = yearFigures(JOURNAL, year);
    expect(review.yearEnd).toEqual({ year, keep: "Walks", letGo: "", focus: "Sleep" });
    expect(review.snapshot.assessmentId).toBe(assessments.at(-1).item.id);
    expect(reviewCounts(review)).toEqual([
      { label: "Steps done", value: stepsDone },
      { label: "Goals met", value: goalsMet },
    ]);
    expect(review.frozen.goals.reduce((sum, { doneSteps }) => sum + doneSteps, 0)).toBe(stepsDone);
    const begun = review.frozen.goals.map(
      ({ id }) => JOURNAL.goals.find((goal) => goal.id === id).createdAt,
    );
    expect(begun.filter((instant) => instant >= String(year + 1))).toEqual([]);
    expect(closingCaveat(review)).toBeUndefined();
  },
);

test("a goal that was met later was still open, and one met earlier is left out", () => {
  const goal = (number: number, status: string, doneLocalDate?: string) => ({
    ...{ id: testId(number), title: "Goal", horizon: 1, valueIds: [], status, doneLocalDate },
    createdAt: "2024-02-01T12:00:00Z",
  });
  const goals = [
    goal(1, "done", "2024-06-01"),
    goal(2, "done", "2025-06-01"),
    goal(3, "done", "2026-06-01"),
    goal(4, "archived"),
  ];
  const { snapshot, frozen } = closing(withPro({ ...NEW_JOURNAL, goals }), 2025);
  expect(snapshot.activeGoalIds).toEqual([testId(3)]);
  expect(frozen.goals.map(({ id, metOn }) => [id, metOn])).toEqual([
    [testId(2), "2025-06-01"],
    [testId(3), undefined],
  ]);
});

test("its values are those held as the year ended, as they were worded then", () => {
  const values = [
    { id: testId(1), word: "Rest", custom: false, spells: [{ chosenOn: "2026-01-02" }] },
    {
      ...{ id: testId(2), word: "Courage", custom: false },
      spells: [{ chosenOn: "2025-03-03", letGoOn: "2026-05-01" }],
      pastMeanings: [
        { meaning: "Asking", inDailyLife: "", writtenOn: "2025-03-04" },
        { meaning: "Staying", inDailyLife: "", writtenOn: "2026-02-04" },
      ],
    },
  ];
  const chosenValues = [{ valueId: testId(1), rank: 1, meaning: "Naps", inDailyLife: "" }];
  const journal = withPro({ ...NEW_JOURNAL, values, chosenValues });
  expect(closing(journal, 2025).frozen.values).toMatchObject([
    { word: "Courage", meaning: "Asking" },
  ]);
  expect(closing(journal, 2026).frozen.values).toMatchObject([{ word: "Rest", meaning: "Naps" }]);
});

test("an area swapped since December stays on the wheel, and its replacement is not on it", () => {
  const asRated = wheelOf(JOURNAL, closing(JOURNAL, 2026));
  expect(asRated.map(({ name }) => name)).toContain("Spirit");
  expect(wheelOf(SWAPPED, closing(SWAPPED, 2026))).toEqual(asRated);
  expect(wheelOf(SWAPPED, edited(SWAPPED, saveReview, "").reviews.at(-1))).toEqual(asRated);
});

test.each([TODAY, "2027-01-31", "2028-06-01"])(
  "saving again on %s changes only the words",
  (day) => {
    const first = closing(JOURNAL, 2026);
    const changed = { ...withPro(NEW_JOURNAL), reviews: [first] };
    expect(
      edited(changed, closeYear, { ...ANSWERS, year: 2026, focus: "Sleep." }, day).reviews,
    ).toEqual([{ ...first, yearEnd: { ...first.yearEnd, focus: "Sleep." } }]);
  },
);

test("the latest review is the one about the latest time, whenever it was written", () => {
  const [of2026, of2024] = [closing(JOURNAL, 2026, "2027-01-02"), closing(JOURNAL, 2024)];
  expect(latestReview([...JOURNAL.reviews, of2024], TODAY)).toBe(JOURNAL.reviews.at(-1));
  expect(latestReview([of2026, of2024], TODAY)).toBe(of2026);
});

test("a year closed before its end says so", () => {
  expect(closingCaveat(closing(JOURNAL, 2026, "2026-12-21"))).toBe(
    "Saved on 21 Dec 2026, before the year was over.",
  );
});

describe("a year that 1.0.0 closed", () => {
  const { frozen, ...saved } = edited(JOURNAL, saveReview, "").reviews.at(-1);
  const areas = frozen.areas.map((area) => (area.id === spirit.id ? garden : area));
  const review = {
    ...saved,
    frozen: { ...frozen, covers: undefined, areas },
    yearEnd: { ...ANSWERS, year: 2026 },
  };

  test("says that its counts are not the year's own", () => {
    expect(reviewCounts(review)).toContainEqual({ label: "Steps done, all time", value: 61 });
    expect(closingCaveat(review)).toMatch(/^Saved on 6 Jan 2027\. .* not only those of 2026\.$/);
  });

  test("shows the areas that were rated, and takes none from an assessment that has changed", () => {
    expect(wheelOf(SWAPPED, review)).toEqual(frozen.areas);
    const assessments = SWAPPED.assessments.map((each) => ({
      ...each,
      scores: { ...each.scores, [areas[0].id]: 0.5 },
    }));
    expect(wheelOf({ ...SWAPPED, assessments }, review)).toEqual(
      areas.filter((area) => area !== garden),
    );
  });
});

test("closing needs Pro, and an answer that is new and fits", () => {
  const blank = { keep: " ", letGo: "", focus: "" };
  expect(closeYear(NEW_JOURNAL, { ...ANSWERS, year: 2026 }, contextOn())).toEqual({
    refused: "pro",
    feature: "year",
  });
  expect(closeYear(JOURNAL, { ...blank, year: 2026 }, contextOn())).toMatchObject({
    refused: "rule",
  });
  const typed = [
    blank,
    ANSWERS,
    { ...ANSWERS, letGo: "Rush" },
    { ...ANSWERS, letGo: "x".repeat(50_001) },
  ];
  expect(typed.map((answers) => answersState(answers, { ...ANSWERS, keep: "Walks" }))).toEqual([
    "empty",
    "saved",
    "changed",
    "tooLong",
  ]);
});

test("a hoped-for wheel alone closes a year, and can be changed or taken away", () => {
  const [{ id }] = JOURNAL.lifeAreas;
  const hoping = { keep: "", letGo: "", focus: "", hoped: { [id]: 8 } };
  const closed = edited(JOURNAL, closeYear, { ...hoping, year: 2026 });
  expect(closingReview(closed.reviews, 2026).yearEnd.hoped).toEqual({ [id]: 8 });
  expect(answersState(hoping, hoping)).toBe("saved");
  expect(answersState({ ...hoping, hoped: { [id]: 0 } }, hoping)).toBe("changed");
  expect(closing(closed, 2026).yearEnd.hoped).toBeUndefined();
});
