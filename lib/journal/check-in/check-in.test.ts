import fc from "fast-check";

import { someAssessments } from "@/testing/arbitrary-assessments";
import {
  assessmentOn,
  contextOn,
  edited,
  NEW_JOURNAL,
  testId,
  threeYears,
} from "@/testing/journals";

import {
  deleteFocus,
  makeFocusAGoal,
  sayHowItWent,
  sayHowLived,
  setFocus,
  tickFocusStep,
  writeLine,
} from "./edits";
import { focusFits, withSuggestions } from "./focus-form";
import { isHardMonth, lastFocus, presentFocus, stepsDoneBetween } from "./lookups";
import { assessmentsInOrder } from "../assessment/lookups";
import { runEdit } from "../edits/edit";
import { DEFAULT_AREAS } from "../schema/blank";

const [HEALTH, CAREER] = DEFAULT_AREAS.map((area) => area.id);
const JANUARY = assessmentOn("2027-01-06", [3.3, 10]);
const { id } = JANUARY;
const form = { areaId: HEALTH, want: "Sleep more", hopedScore: 5, step: "Buy a clock" };
const RATED = { ...NEW_JOURNAL, assessments: [JANUARY] };
const FOCUSED = edited(RATED, setFocus, { id, form });
const focusIn = (journal) => journal.assessments[0].focus;
const thenOn = (journal, ...days) => ({
  ...journal,
  assessments: [...journal.assessments, ...days.map((day) => assessmentOn(day, [5]))],
});

test("a line holds 140 characters, and an empty one is removed", () => {
  const written = edited(RATED, writeLine, { id, line: ` ${"🌱".repeat(140)}\n` });
  expect(written.assessments[0].line).toBe("🌱".repeat(140));
  expect(runEdit(written, writeLine, { id, line: "a".repeat(141) }, contextOn())).toMatchObject({
    code: "outsideLimits",
  });
  expect(edited(written, writeLine, { id, line: " " }).assessments).toEqual([JANUARY]);
});

test("ticking a focus's step is dated and celebrated, and leaves its goal active", () => {
  const goal = { title: "Sleep more", horizon: 1, areaId: HEALTH, valueIds: [] };
  const linked = edited(FOCUSED, makeFocusAGoal, { id, goal });
  expect(focusIn(linked).goalId).toBe(linked.goals[0].id);
  expect(tickFocusStep(linked, { id, done: true }, contextOn())).toMatchObject({ celebrate: true });
  const ticked = edited(linked, tickFocusStep, { id, done: true }, "2027-01-09");
  expect(focusIn(ticked).step).toMatchObject({ done: true, doneLocalDate: "2027-01-09" });
  expect(ticked.goals[0].status).toBe("active");
  expect(edited(ticked, tickFocusStep, { id, done: false })).toEqual(linked);
});

test("rewording a focus keeps what became of it, and one in another area starts afresh", () => {
  const ticked = edited(FOCUSED, tickFocusStep, { id, done: true });
  const answered = edited(ticked, sayHowItWent, { id, outcome: "partly" });
  const changed = (patch) =>
    focusIn(edited(answered, setFocus, { id, form: { ...form, ...patch } }));
  expect(changed({ step: "Buy an alarm clock" })).toMatchObject({
    outcome: "partly",
    step: { done: true },
  });
  expect(changed({ areaId: CAREER, want: "Ask", step: "Write" })).toEqual({
    areaId: CAREER,
    want: "Ask",
    hopedScore: 5,
    step: { text: "Write", done: false },
  });
});

test("a focus starts from this check-in's wish for the area, and one point up", () => {
  const reflections = [
    { areaId: HEALTH, assessmentId: id, toChange: "Walk" },
    { areaId: CAREER, assessmentId: testId(1), toChange: "Last month's wish" },
  ].map((each) => ({ ...threeYears().reflections[0], ...each }));
  const shown = (patch) =>
    withSuggestions({ areaId: HEALTH, step: "", ...patch }, JANUARY, { ...RATED, reflections });
  expect(shown({})).toMatchObject({ want: "Walk", hopedScore: 4 });
  expect(shown({ want: "", hopedScore: 0 })).toMatchObject({ want: "", hopedScore: 0 });
  expect(shown({ areaId: CAREER })).toMatchObject({ want: undefined, hopedScore: 10 });
});

test.each([
  ["partly", true],
  ["notThisTime", true],
  ["happened", false],
  [undefined, false],
] as const)("after the outcome %s, carrying the focus on is %s", (outcome, isCarried) => {
  const goalId = testId(7);
  const last = { ...JANUARY, focus: { ...focusIn(FOCUSED), goalId, outcome } };
  const journal = thenOn({ ...RATED, assessments: [last] }, "2027-02-06");
  const [, february] = journal.assessments;
  const saved = (patch) => {
    const shown = withSuggestions({ areaId: HEALTH, step: "", ...patch }, february, journal);
    const { focus } = edited(journal, setFocus, { id: february.id, form: shown }).assessments[1];
    return [focus.want, focus.goalId];
  };
  expect(saved({})).toEqual(isCarried ? ["Sleep more", goalId] : ["", undefined]);
  expect(saved({ want: "Swim" })).toEqual(["Swim", undefined]);
  expect(saved({ areaId: CAREER })).toEqual(["", undefined]);
});

test("the check-in before is always looked back on, however long ago it was", () => {
  const journal = thenOn(FOCUSED, "2029-05-01");
  expect(lastFocus(journal, journal.assessments[1].id).id).toBe(id);
  expect(presentFocus(journal, "2029-05-01")).toBeUndefined();
  expect(presentFocus(journal, "2027-01-20").id).toBe(id);
});

test("a focus outlasts a check-in that chose none, until it is answered", () => {
  const journal = thenOn(FOCUSED, "2027-02-06", "2027-04-06");
  const april = journal.assessments[2].id;
  expect(presentFocus(journal, "2027-02-06").id).toBe(id);
  expect(lastFocus(journal, april).id).toBe(id);
  const answered = edited(journal, sayHowItWent, { id, outcome: "happened" });
  expect(presentFocus(answered, "2027-02-06")).toBeUndefined();
  expect(lastFocus(answered, april)).toBeUndefined();
});

test("a step counts as done since last time only if it was ticked after that assessment", () => {
  const steps = ["01-06T09", "01-06T18", "01-20T09", "02-07T09"].map((at, order) => ({
    id: testId(order),
    goalId: id,
    text: at,
    order,
    done: true,
    doneAt: `2027-${at}:00:00.000Z`,
    doneLocalDate: `2027-${at.slice(0, 5)}`,
  }));
  const done = stepsDoneBetween(steps, contextOn("2027-01-06").now, "2027-02-06");
  expect(done.map(({ text }) => text)).toEqual(["01-20T09", "01-06T18"]);
});

test("an answer about a value outlives letting it go, and can still be taken back", () => {
  const journal = { ...threeYears(), assessments: [JANUARY] };
  const [{ valueId }, other] = journal.chosenValues;
  const letGo = {
    ...edited(journal, sayHowLived, { id, valueId, closeness: 4 }),
    chosenValues: [],
  };
  expect(letGo.assessments[0].lived).toEqual({ [valueId]: 4 });
  expect(
    sayHowLived(letGo, { id, valueId: other.valueId, closeness: 2 }, contextOn()),
  ).toMatchObject({ code: "valueLetGo" });
  expect(edited(letGo, sayHowLived, { id, valueId }).assessments).toEqual([JANUARY]);
});

test.each([
  [[3, 3], true],
  [[0, 6, 3.1], true],
  [[3, 3.1], false],
  [[], false],
])("scores of %j are a hard month: %s", (scores, isHard) => {
  expect(isHardMonth(assessmentOn("2027-01-06", scores))).toBe(isHard);
});

test("without Pro, any check-in's words can be written and deleted, and nothing else changes", () => {
  const words = fc.string({ unit: "binary", maxLength: 130, size: "max" });
  fc.assert(
    fc.property(someAssessments(1), words, words, (assessments, want, step) => {
      const typed = { areaId: HEALTH, want, step };
      fc.pre(focusFits(typed));
      const [{ id }] = assessments;
      const journal = { ...NEW_JOURNAL, assessments };
      const written = edited(edited(journal, setFocus, { id, form: typed }), writeLine, {
        id,
        line: want,
      });
      expect(focusIn(written).want).toBe(want.trim());
      expect(edited(edited(written, deleteFocus, id), writeLine, { id, line: "" })).toEqual(
        journal,
      );
    }),
  );
});

test("when every check-in has a focus, last time's is the one before, in any stored order", () => {
  fc.assert(
    fc.property(someAssessments(1), (plain) => {
      const assessments = plain.map((each) => ({ ...each, focus: focusIn(FOCUSED) }));
      assessmentsInOrder(assessments).forEach((each, at, ordered) =>
        expect(lastFocus({ assessments }, each.id)).toBe(ordered[at - 1]),
      );
    }),
  );
});
