import fc from "fast-check";

import { GOAL_ID, stepId, withGoal } from "@/testing/goals";
import { contextOn, edited, NEW_JOURNAL, testId, threeYears, withPro } from "@/testing/journals";

import { goalMetOn, stepsOf } from "./lookups";
import type { Journal } from "../schema";
import { addAnchor } from "./anchors";
import type { GoalDetails } from "./goal-form";
import { listDoneSteps, listGoals } from "./goal-lists";
import {
  addGoal,
  archiveGoal,
  deleteGoal,
  markGoalDone,
  reopenGoal,
  restoreGoal,
  reviseGoal,
} from "./goals";
import { addStep, deleteStep, moveStep, putStepBack, rewordStep, tickStep } from "./steps";
import { type Edit, type EditResult, runEdit } from "../edits/edit";

const DETAILS: GoalDetails = { title: " Run 5 km ", horizon: 1, valueIds: [] };
const NEEDS_PRO = { refused: "pro", feature: "goals" };
const TWO_STEPS = withGoal(["Buy shoes", "Jog"]);

function result<Input>(journal: Journal, edit: Edit<Input>, input: Input): EditResult {
  return runEdit(journal, edit, input, contextOn());
}

function ticked(journal: Journal, order: number, day?: string): Journal {
  return edited(journal, tickStep, { id: stepId(order), done: true }, day);
}

const FINISHED = ticked(ticked(TWO_STEPS, 1, "2026-04-01"), 0, "2026-05-02");

describe("goals", () => {
  test.each([3, 5] as const)("a %i-year goal needs Pro", (horizon) => {
    expect(result(NEW_JOURNAL, addGoal, { ...DETAILS, horizon })).toEqual(NEEDS_PRO);
    expect(result(TWO_STEPS, reviseGoal, { ...DETAILS, id: GOAL_ID, horizon })).toEqual(NEEDS_PRO);
    expect(edited(withPro(NEW_JOURNAL), addGoal, { ...DETAILS, horizon }).goals).toMatchObject([
      { title: "Run 5 km", horizon, status: "active" },
    ]);
  });

  test("without Pro a longer goal can be reworded and ticked, but gains no steps", () => {
    const journal = withGoal(["Look at maps"], { horizon: 5 });
    const details = { ...DETAILS, id: GOAL_ID, horizon: 5 as const, title: "Move" };
    expect(edited(journal, reviseGoal, details).goals[0]?.title).toBe("Move");
    expect(ticked(journal, 0).goals[0]?.status).toBe("done");
    expect(result(journal, addStep, { goalId: GOAL_ID, text: "Save" })).toEqual(NEEDS_PRO);
  });

  test("revising clears what the form left out and keeps unknown fields", () => {
    const extra = { targetDate: "2027-06-01", areaId: testId(9), mood: "bright" };
    const [goal] = edited(withGoal([], extra), reviseGoal, { ...DETAILS, id: GOAL_ID }).goals;
    expect(goal).toEqual({ ...TWO_STEPS.goals[0], mood: "bright" });
  });

  test("deleting a goal deletes its steps and no others", () => {
    const other = threeYears();
    const goals = [...other.goals, ...TWO_STEPS.goals];
    const both = { ...other, goals, steps: [...other.steps, ...TWO_STEPS.steps] };
    expect(edited(both, deleteGoal, GOAL_ID)).toEqual(other);
  });

  test("archiving and restoring keeps the status, and the day a goal was met", () => {
    const imported = { ...FINISHED, goals: withGoal([], { status: "done" }).goals };
    for (const [journal, status, met] of [
      [TWO_STEPS, "active", undefined],
      [FINISHED, "done", "2026-05-02"],
      [imported, "done", "2026-05-02"],
    ] as const) {
      const archived = edited(journal, archiveGoal, GOAL_ID);
      expect(archived.goals.map((goal) => goalMetOn(goal, archived.steps))).toEqual([met]);
      expect(edited(archived, restoreGoal, GOAL_ID).goals[0]?.status).toBe(status);
    }
  });

  test("an archived goal's steps stay as they were left", () => {
    const archived = edited(TWO_STEPS, archiveGoal, GOAL_ID);
    const refused = { refused: "rule" };
    expect(result(archived, tickStep, { id: stepId(0), done: true })).toMatchObject(refused);
    expect(result(archived, addStep, { goalId: GOAL_ID, text: "Rest" })).toMatchObject(refused);
    expect(result(archived, rewordStep, { id: stepId(0), text: "Rest" })).toMatchObject(refused);
    expect(result(archived, moveStep, { id: stepId(0), by: 1 })).toMatchObject(refused);
    expect(result(archived, deleteStep, stepId(0))).toMatchObject(refused);
    const undo = { step: { ...TWO_STEPS.steps[0], id: stepId(2) }, goalBefore: TWO_STEPS.goals[0] };
    expect(result(archived, putStepBack, undo)).toMatchObject(refused);
  });
});

describe("steps", () => {
  test("every tick celebrates, and the last unticked step completes the goal", () => {
    expect(result(TWO_STEPS, tickStep, { id: stepId(1), done: true })).toMatchObject({
      celebrate: true,
    });
    expect(ticked(TWO_STEPS, 1).goals[0]?.status).toBe("active");
    expect(FINISHED.goals[0]).toMatchObject({ status: "done", doneLocalDate: "2026-05-02" });
  });

  test("unticking clears the dates and reopens the goal, without confetti", () => {
    const untick = { id: stepId(0), done: false };
    expect(result(FINISHED, tickStep, untick)).not.toHaveProperty("celebrate");
    expect(edited(FINISHED, tickStep, untick)).toEqual(ticked(TWO_STEPS, 1, "2026-04-01"));
  });

  test("a new step goes last and reopens a done goal", () => {
    const gap = edited(FINISHED, deleteStep, stepId(0));
    const journal = edited(gap, addStep, { goalId: GOAL_ID, text: "Race" });
    expect(stepsOf(journal, GOAL_ID).map(({ text, order }) => [text, order])).toEqual([
      ["Jog", 1],
      ["Race", 2],
    ]);
    expect(journal.goals).toMatchObject([{ status: "active", doneLocalDate: undefined }]);
  });

  test("a deletion that leaves only done steps completes the goal as of the last, quietly", () => {
    const before = ticked(TWO_STEPS, 1, "2026-04-01");
    expect(result(before, deleteStep, stepId(0))).not.toHaveProperty("celebrate");
    const after = edited(before, deleteStep, stepId(0));
    expect(after.goals).toMatchObject([{ status: "done", doneLocalDate: "2026-04-01" }]);
    const undone = edited(after, putStepBack, {
      step: before.steps[0],
      goalBefore: before.goals[0],
    });
    expect([undone.goals, stepsOf(undone, GOAL_ID)]).toEqual([before.goals, before.steps]);
  });

  test("deleting a goal's only step leaves it active", () => {
    expect(edited(withGoal(["Jog"]), deleteStep, stepId(0)).goals[0].status).toBe("active");
  });

  test.each([
    ["by its steps", FINISHED],
    ["with no date of its own", { ...FINISHED, goals: withGoal([], { status: "done" }).goals }],
    ["with no steps", edited(withGoal([]), markGoalDone, GOAL_ID, "2026-05-02")],
    ["with steps left", edited(TWO_STEPS, markGoalDone, GOAL_ID, "2026-05-02")],
  ])("a goal completed %s keeps its date when steps are added and deleted", (_, done) => {
    let journal = done;
    for (const text of ["Race", "Rest"])
      journal = edited(journal, addStep, { goalId: GOAL_ID, text });
    for (const { id } of journal.steps.slice(-2)) {
      expect(journal.goals[0].status).toBe("active");
      journal = edited(journal, deleteStep, id);
    }
    expect(journal.goals).toMatchObject([{ status: "done", doneLocalDate: "2026-05-02" }]);
  });

  test("steps move one place at a time, also from equal orders, and stop at the ends", () => {
    const texts = ["a", "b", "c", "d"];
    const start = withGoal(texts);
    const moves = fc.array(fc.tuple(fc.nat(3), fc.constantFrom(-1 as const, 1 as const)));
    fc.assert(
      fc.property(moves, (sequence) => {
        let journal: Journal = {
          ...start,
          steps: start.steps.map((step) => ({ ...step, order: 7 })),
        };
        const expected = [...texts];
        for (const [step, by] of sequence) {
          journal = edited(journal, moveStep, { id: stepId(step), by });
          const at = expected.indexOf(texts[step]);
          if (expected[at + by])
            [expected[at], expected[at + by]] = [expected[at + by], expected[at]];
        }
        expect(stepsOf(journal, GOAL_ID).map(({ text }) => text)).toEqual(expected);
      }),
    );
  });

  test("whatever is done to a goal, its dates agree with its state", () => {
    const on =
      <Input>(edit: Edit<Input>, input: Input) =>
      (journal: Journal) =>
        result(journal, edit, input);
    const actions = fc.constantFrom(
      ...[0, 1].flatMap((order) => [
        on(tickStep, { id: stepId(order), done: true }),
        on(tickStep, { id: stepId(order), done: false }),
        on(deleteStep, stepId(order)),
      ]),
      on(addStep, { goalId: GOAL_ID, text: "More" }),
      ...[markGoalDone, reopenGoal, archiveGoal, restoreGoal].map((edit) => on(edit, GOAL_ID)),
    );
    fc.assert(
      fc.property(fc.array(actions, { maxLength: 25 }), (sequence) => {
        let journal = TWO_STEPS;
        for (const action of sequence) {
          const outcome = action(journal);
          if ("changes" in outcome) journal = { ...journal, ...outcome.changes };
          else expect(journal.goals[0]?.status).toBe("archived");
          for (const step of journal.steps) expect(step.doneAt !== undefined).toBe(step.done);
          for (const { status, doneLocalDate } of journal.goals) {
            if (status !== "archived") expect(doneLocalDate !== undefined).toBe(status === "done");
          }
          expect(new Set(journal.steps.map((step) => step.order)).size).toBe(journal.steps.length);
        }
      }),
    );
  });
});

describe("lists", () => {
  test("recent steps are latest first, and skip a step whose goal is gone", () => {
    const orphan = { ...FINISHED.steps[0], id: testId(7), goalId: testId(8) };
    const steps = listDoneSteps({ ...FINISHED, steps: [...FINISHED.steps, orphan] }).items;
    expect(steps.map((step) => step.text)).toEqual(["Buy shoes", "Jog"]);
  });

  test("completed goals go by the day they were met, and active ones by age", () => {
    const { goals, steps } = threeYears();
    const days = listGoals({ goals, steps }, { status: "done" }).items.map((goal) =>
      goalMetOn(goal, steps),
    );
    expect(days).toHaveLength(7);
    expect(days).toEqual([...days].sort().reverse());
    const made = listGoals({ goals, steps }, { status: "active" }).items.map(
      (goal) => goal.createdAt,
    );
    expect(made).toEqual([...made].sort().reverse());
  });
});

test("a title, a step and an anchor each hold 1 to 120 characters", () => {
  for (const [text, fits] of [
    ["🌿".repeat(120), true],
    ["a".repeat(121), false],
    ["  ", false],
    ["\u200b", false],
  ] as const) {
    const outcomes = [
      result(TWO_STEPS, addGoal, { ...DETAILS, title: text }),
      result(TWO_STEPS, addStep, { goalId: GOAL_ID, text }),
      result(TWO_STEPS, addAnchor, { kind: "places", text }),
    ];
    expect(outcomes.map((outcome) => "changes" in outcome)).toEqual([fits, fits, fits]);
  }
});
