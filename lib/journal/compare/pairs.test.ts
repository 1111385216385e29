import fc from "fast-check";

import { someAssessments } from "@/testing/arbitrary-assessments";
import { assessmentOn } from "@/testing/journals";

import { pairFor, pairWith, presetsFor, requestFault } from "./pairs";
import { datedAssessments } from "../history/assessments";

const on = (...days) =>
  datedAssessments({ assessments: days.map((day) => assessmentOn(day, [5])) });

test("any link gives two different assessments in date order, with every one that it names", () => {
  const place = fc.option(fc.nat(15), { nil: undefined });
  fc.assert(
    fc.property(someAssessments(0), place, place, (assessments, fromAt, toAt) => {
      const dated = datedAssessments({ assessments });
      const [from, to] = [fromAt, toAt].map((at) => at && (dated[at - 1]?.id ?? "unknown"));
      const request = { from: from || undefined, to: to || undefined };
      const pair = pairFor(dated, request);
      if (dated.length < 2) return expect(pair).toBeUndefined();

      expect(dated.indexOf(pair.earlier)).toBeLessThan(dated.indexOf(pair.later));
      expect(pair.earlier.day <= pair.later.day).toBe(true);
      const named = [from, to].filter((id) => id && id !== "unknown");
      expect([pair.earlier.id, pair.later.id]).toEqual(expect.arrayContaining(named));
      const replaced = from === "unknown" || to === "unknown" || (Boolean(from) && from === to);
      const turned = from === pair.later.id && to === pair.earlier.id;
      expect(requestFault(pair, request) !== undefined).toBe(replaced || turned);
    }),
    { numRuns: 400 },
  );
});

test("what a link leaves out is the latest, or else the neighbour", () => {
  const dated = on("2026-01-01", "2026-02-01", "2026-03-01", "2026-04-01");
  const [a, b, c, d] = dated;
  expect(pairFor(dated, {})).toEqual({ earlier: c, later: d });
  expect(pairFor(dated, { from: a.id })).toEqual({ earlier: a, later: d });
  expect(pairFor(dated, { from: d.id })).toEqual({ earlier: c, later: d });
  expect(pairFor(dated, { to: c.id })).toEqual({ earlier: b, later: c });
  expect(pairFor(dated, { to: a.id })).toEqual({ earlier: a, later: b });
});

test("choosing one side and then the other gives the pair that was chosen, from any start", () => {
  const dated = on("2026-01-01", "2026-02-01", "2026-03-01", "2026-04-01", "2026-05-01");
  const pairs = dated.flatMap((earlier, at) =>
    dated.slice(at + 1).map((later) => ({ earlier, later })),
  );
  for (const start of pairs) {
    for (const wanted of pairs) {
      const choose = (pair, side) => pairWith(dated, pair, side, wanted[side]);
      expect(["earlier", "later"].reduce(choose, start)).toEqual(wanted);
      expect(["later", "earlier"].reduce(choose, start)).toEqual(wanted);
    }
  }
  expect(pairWith(dated, pairs[0], "earlier", dated.at(-1))).toBeUndefined();
});

test("a preset takes the nearest assessment, counted back from the later one", () => {
  const dated = on(
    "2025-01-01",
    "2025-05-01",
    "2025-06-20",
    "2026-02-27",
    "2026-05-01",
    "2026-05-31",
    "2026-09-01",
  );
  expect(presetsFor(dated, dated[5])).toMatchObject({
    first: { day: "2025-01-01" },
    year: { day: "2025-06-20" },
    quarter: { day: "2026-02-27" },
    previous: { day: "2026-05-01" },
  });
});

test.each([
  ["quarter", "2026-08-05", "2026-08-06"],
  ["quarter", "2026-11-05", "2026-11-04"],
  ["year", "2025-09-18", "2025-09-19"],
])("the %s preset is not stretched to %s, but reaches %s", (name, tooFar, near) => {
  const presetWith = (day) => {
    const dated = on(day, "2026-12-20");
    return presetsFor(dated, dated[1])[name]?.day;
  };
  expect([presetWith(tooFar), presetWith(near)]).toEqual([undefined, near]);
});

test("the year preset agrees with a search of every earlier assessment", () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 1, max: 800 })), (ages) => {
      const dayAt = (age) => new Date(Date.UTC(2026, 11, 20 - age)).toISOString().slice(0, 10);
      const dated = on(...[0, ...ages].map(dayAt));
      const miss = (age) => Math.abs(age - 365);
      const [nearest] = ages
        .filter((age) => miss(age) <= 92)
        .sort((a, b) => miss(a) - miss(b) || a - b);
      expect(presetsFor(dated, dated.at(-1)).year?.day).toBe(nearest && dayAt(nearest));
    }),
  );
});
