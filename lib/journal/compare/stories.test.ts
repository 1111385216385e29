import { assessmentOn, NEW_JOURNAL, testId } from "@/testing/journals";
import { reflectionWith } from "@/testing/way-back";

import { excerptOf, storiesBetween } from "./stories";
import { datedAssessments } from "../history/assessments";
import { DEFAULT_AREAS } from "../schema/blank";

const [health, career] = DEFAULT_AREAS;
const assessments = ["2026-01-10", "2026-02-10", "2026-03-10"].map((day) =>
  assessmentOn(day, [5, 5]),
);
const [earlier, middle, later] = datedAssessments({ assessments });
const storyIn = (records) =>
  storiesBetween({ ...NEW_JOURNAL, assessments, ...records }, { earlier, later })(health.id);

test("the words at a date are those written that day, or linked to it from a day with no assessment", () => {
  const reflection = (goingWell, localDate, assessmentId, areaId = health.id) => ({
    ...{ goingWell, localDate, assessmentId, areaId },
    ...{ toChange: " ", feeling: "", createdAt: `${localDate}T13:00:00.000Z` },
  });
  const { earlier: before, later: after } = storyIn({
    reflections: [
      reflection("a week on", "2026-01-17", earlier.id),
      reflection("unlinked", "2026-01-10"),
      reflection("", "2026-01-10", earlier.id),
      reflection("unlinked, another day", "2026-01-11"),
      reflection("written before rating", "2026-03-10", middle.id),
      reflection("the middle one's", "2026-02-10", earlier.id),
      reflection("lost link", "2026-03-10", testId(404)),
      reflection("another area", "2026-03-10", later.id, career.id),
    ],
  });
  expect(before.map((each) => each.goingWell)).toEqual(["unlinked", "a week on"]);
  expect(after.map((each) => each.goingWell)).toEqual(["written before rating", "lost link"]);
});

test("a focus counts as words about its area, unless a reflection says the same", () => {
  const focus = { areaId: health.id, want: "Sleep" };
  const pair = { earlier: { ...earlier, focus }, later: { ...later, focus } };
  const reflections = [reflectionWith(later, 1, { toChange: "Sleep " })];
  const storyOf = storiesBetween({ ...NEW_JOURNAL, assessments, reflections }, pair);
  expect([health, career].map(({ id }) => storyOf(id).wants)).toEqual([{ earlier: "Sleep" }, {}]);
});

test("steps count from just after the earlier assessment up to the later one", () => {
  const goals = [
    { id: "run", title: "Run", areaId: health.id, status: "archived" },
    { id: "work", title: "Work", areaId: career.id, status: "active" },
  ];
  const step = (text, doneAt, goalId = "run") => ({
    ...{ text, doneAt, goalId, done: Boolean(doneAt), doneLocalDate: doneAt?.slice(0, 10) },
  });
  const { steps } = storyIn({
    goals,
    steps: [
      step("last morning", "2026-03-10T20:00:00+09:00"),
      step("last evening", "2026-03-10T18:00:00.000Z"),
      step("first morning", "2026-01-10T08:00:00.000Z"),
      step("first evening", "2026-01-10T18:00:00.000Z"),
      step("between", "2026-02-01T08:00:00.000Z"),
      step("another area", "2026-02-01T08:00:00.000Z", "work"),
      step("lost goal", "2026-02-01T08:00:00.000Z", "gone"),
      step("not done"),
    ],
  });
  expect(steps.map(({ text }) => text)).toEqual(["first evening", "between", "last morning"]);
});

test("a step ticked between rating and replacing falls before that assessment, and only there", () => {
  const replaced = { ...middle, ratedAt: "2026-02-10T20:00:00.000Z" };
  const goals = [{ id: "run", title: "Run", areaId: health.id }];
  const steps = [
    { goalId: "run", done: true, doneAt: "2026-02-10T15:00:00.000Z", doneLocalDate: "2026-02-10" },
  ];
  const between = (pair) => storiesBetween({ ...NEW_JOURNAL, goals, steps }, pair)(health.id).steps;
  expect(between({ earlier, later: replaced })).toHaveLength(1);
  expect(between({ earlier: replaced, later })).toEqual([]);
});

test("an excerpt leads with what was going well on the higher side, or with what there is", () => {
  const wrote = (goingWell, toChange) => [{ goingWell, toChange, feeling: "Calm" }];
  const both = { earlier: wrote("ran", "sleep"), later: wrote("sleeping", "run again") };
  const texts = (story, change) => excerptOf(story, change).map(({ text }) => text);
  expect(texts(both, 2)).toEqual(["sleep", "sleeping"]);
  expect(texts(both, -2)).toEqual(["ran", "run again"]);
  expect(excerptOf({ earlier: [], later: wrote("sleeping", " ") }, -2)).toEqual([
    { side: "later", field: "goingWell", text: "sleeping" },
  ]);
});
