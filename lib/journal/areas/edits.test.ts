import fc from "fast-check";

import {
  assessmentOn,
  contextOn,
  edited,
  NEW_JOURNAL,
  testId,
  threeYears,
  TWELVE_AREAS,
  withPro,
} from "@/testing/journals";

import { activeAreas } from "./lookups";
import { statementSetOf } from "../assessment/answers";
import { type Edit, type EditResult, runEdit } from "../edits/edit";
import type { Journal } from "../schema";
import { addToWheel, removeArea, changeArea, moveArea } from "./edits";
import { freshColour, inactiveAreas } from "./rules";

const PRO = withPro(NEW_JOURNAL);
const SPIRIT = { name: "Spirit", color: "#9A6BF0" };
const NINE = edited(PRO, addToWheel, SPIRIT);
const healthId = NINE.lifeAreas[0]!.id;
const spiritId = NINE.lifeAreas[8]!.id;

const attempt = <Input>(journal: Journal, edit: Edit<Input>, input: Input): EditResult =>
  runEdit(journal, edit, input, contextOn());
const wheelOf = (journal: Journal): string[] => activeAreas(journal).map(({ name }) => name);

test("every change to areas needs Pro", () => {
  const free = withPro(NINE, false);
  const locked = { refused: "pro", feature: "areas" };
  expect(attempt(free, addToWheel, { ...SPIRIT, name: "Craft" })).toEqual(locked);
  expect(attempt(free, changeArea, { ...SPIRIT, id: spiritId })).toEqual(locked);
  expect(attempt(free, removeArea, { id: spiritId })).toEqual(locked);
  expect(attempt(free, moveArea, { id: healthId, by: 1 })).toEqual(locked);
  expect(inactiveAreas(free).map(({ name }) => name)).toEqual(["Spirit"]);
});

test("a new area joins the end of the wheel, up to twelve", () => {
  expect(wheelOf(NINE).at(-1)).toBe("Spirit");
  expect(freshColour(NINE.lifeAreas)).toBe("#7580E8");
  const full = { ...PRO, lifeAreas: TWELVE_AREAS };
  expect(attempt(full, addToWheel, { ...SPIRIT, name: "Craft" })).toEqual({
    refused: "rule",
    code: "wheelFull",
  });
});

test.each(["", "  ", "\u200b", " health ", "Caré\u0301er", "Family  &  friends", "x".repeat(31)])(
  "%j is no name for a new area",
  (name) => {
    expect(attempt(PRO, addToWheel, { ...SPIRIT, name })).toMatchObject({ refused: "rule" });
  },
);

test("only the renaming of a rated area waits for an answer", () => {
  const rated = { ...NINE, assessments: [assessmentOn("2026-12-01", [0])] };
  const body = { id: healthId, name: " Body ", color: "#7D8DA3" };
  expect(attempt(rated, changeArea, body)).toEqual({ refused: "needsAnswer" });
  expect(wheelOf(edited(rated, changeArea, { ...body, confirmed: true }))[0]).toBe("Body");
  expect(edited(rated, changeArea, { ...body, name: "Health" }).lifeAreas[0]?.color).toBe(
    "#7D8DA3",
  );
  expect(wheelOf(edited(rated, changeArea, { ...body, id: spiritId })).at(-1)).toBe("Body");
});

test("two names that 1.0.0 told apart can each be kept", () => {
  const names = ["Sant\u00e9", "Sante\u0301", "\u200b"];
  const lifeAreas = PRO.lifeAreas.map((area, at) => ({ ...area, name: names[at] ?? area.name }));
  for (const area of lifeAreas.slice(0, 3)) {
    const recoloured = edited({ ...PRO, lifeAreas }, changeArea, { ...area, color: "#7D8DA3" });
    expect(wheelOf(recoloured).slice(0, 3)).toEqual(names);
  }
});

test("a renamed default area keeps its statements, unless the general ones are picked", () => {
  const rename = (journal: Journal, general?: boolean): Journal =>
    edited(journal, changeArea, { ...SPIRIT, id: healthId, name: "Health & Fitness", general });
  const setIn = ({ lifeAreas }: Journal): string => statementSetOf(lifeAreas[0]!);
  expect([setIn(rename(PRO)), setIn(rename(PRO, true))]).toEqual(["health", "general"]);

  const lifeAreas = PRO.lifeAreas.map((area, at) => (at ? area : { ...area, name: "Body" }));
  const fromVersion1 = { ...PRO, lifeAreas };
  expect([fromVersion1, rename(fromVersion1), rename(fromVersion1, false)].map(setIn)).toEqual([
    "general",
    "general",
    "health",
  ]);
});

test("an inactive area keeps its colour to itself, and comes back as it was just entered", () => {
  const inactive = edited(NINE, removeArea, { id: spiritId });
  expect(freshColour(inactive.lifeAreas)).toBe("#7580E8");
  const entered = { id: spiritId, name: "Soul", color: "#7D8DA3" };
  const { lifeAreas } = edited(inactive, changeArea, { ...entered, reactivate: true });
  expect(lifeAreas[8]).toMatchObject({ ...entered, active: true });
});

test("an area moves past its neighbour on the wheel, and no further than the ends", () => {
  const lifeAreas = NINE.lifeAreas.map((area, at) => ({ ...area, order: 0, active: at !== 1 }));
  const moved = (by: -1 | 1): string[] =>
    wheelOf(edited({ ...NINE, lifeAreas }, moveArea, { id: healthId, by })).slice(0, 3);
  expect(moved(1)).toEqual(["Finances", "Health", "Relationships"]);
  expect(moved(-1)).toEqual(["Health", "Finances", "Relationships"]);
});

test("at eight, an area leaves only with a replacement, which takes its place", () => {
  expect(attempt(PRO, removeArea, { id: healthId })).toEqual({ refused: "needsAnswer" });
  const swapped = edited(PRO, removeArea, { id: healthId, replacement: SPIRIT });
  expect(wheelOf(swapped)).toEqual(["Spirit", ...wheelOf(PRO).slice(1)]);
  const back = { id: swapped.lifeAreas[8]!.id, replacement: { id: healthId } };
  expect(wheelOf(edited(swapped, removeArea, back))).toEqual(wheelOf(PRO));
});

test("deleting takes an unused custom area and its marks, and deactivates any other", () => {
  const remove = (journal: Journal, id: string): Journal =>
    edited(journal, removeArea, { id, forGood: true });
  const matrixCells = [spiritId, healthId].map((areaId) => ({
    valueId: testId(1),
    areaId,
    mark: 1 as const,
  }));
  expect(remove({ ...NINE, matrixCells }, spiritId)).toEqual({
    ...PRO,
    matrixCells: matrixCells.slice(1),
  });

  const reflections = [{ ...threeYears().reflections[0]!, areaId: spiritId }];
  const assessments = [assessmentOn("2026-12-01", [0], NINE.lifeAreas.slice(8))];
  expect(remove({ ...NINE, reflections }, spiritId).lifeAreas[8]?.active).toBe(false);
  expect(remove({ ...NINE, assessments }, spiritId).lifeAreas[8]?.active).toBe(false);
  expect(remove(NINE, healthId).lifeAreas[0]?.active).toBe(false);
});

test("no run of changes leaves the wheel outside 8 to 12, repeats a name or loses a past", () => {
  const first = withPro(threeYears());
  const move = fc.record({
    kind: fc.constantFrom("add", "add", "rename", "remove", "replace"),
    target: fc.nat(),
    other: fc.option(fc.nat()),
    name: fc.constantFrom(..."abcdeAB", "Health"),
    forGood: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(move, { maxLength: 30, size: "max" }), (moves) => {
      let journal = first;
      for (const { kind, target, other, name, forGood } of moves) {
        const idAt = (at: number): string => journal.lifeAreas[at % journal.lifeAreas.length]!.id;
        const id = idAt(target);
        const newcomer = other !== null && other % 2 ? { id: idAt(other) } : { ...SPIRIT, name };
        const replacement = kind === "replace" ? newcomer : undefined;
        const result =
          kind === "add"
            ? attempt(journal, addToWheel, newcomer)
            : kind === "rename"
              ? attempt(journal, changeArea, { ...SPIRIT, id, name, confirmed: true })
              : attempt(journal, removeArea, { id, forGood, replacement });
        if ("changes" in result) journal = { ...journal, ...result.changes };
        expect([8, 9, 10, 11, 12]).toContain(wheelOf(journal).length);
      }
      const names = journal.lifeAreas.map((area) => area.name.toLowerCase());
      expect(new Set(names).size).toBe(names.length);
      const rated = new Set(first.assessments.flatMap(({ scores }) => Object.keys(scores)));
      expect(journal.lifeAreas.map(({ id }) => id)).toEqual(expect.arrayContaining([...rated]));
    }),
  );
});
