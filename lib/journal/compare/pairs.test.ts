import fc from "fast-check";

import { someAssessments } from "@/testing/arbitrary-assessments";
import { assessmentOn } from "@/testing/journals";

import { pairFor, presetsFor, requestNotice } from "./pairs";
import { checkInsOf } from "../history/check-ins";

const on = (...days) => checkInsOf({ assessments: days.map((day) => assessmentOn(day, [5])) });

test("any link gives two different assessments in date order, with every one that it names", () => {
  const place = fc.option(fc.nat(15), { nil: undefined });
  fc.assert(
    fc.property(someAssessments(0), place, place, (assessments, fromAt, toAt) => {
      const checkIns = checkInsOf({ assessments });
      const [from, to] = [fromAt, toAt].map((at) => at && (checkIns[at - 1]?.id ?? "unknown"));
      const request = { from: from || undefined, to: to || undefined };
      const pair = pairFor(checkIns, request);
      if (checkIns.length < 2) return expect(pair).toBeUndefined();

      expect(checkIns.indexOf(pair.earlier)).toBeLessThan(checkIns.indexOf(pair.later));
      expect(pair.earlier.day <= pair.later.day).toBe(true);
      const named = [from, to].filter((id) => id && id !== "unknown");
      expect([pair.earlier.id, pair.later.id]).toEqual(expect.arrayContaining(named));
      const replaced = from === "unknown" || to === "unknown" || (Boolean(from) && from === to);
      expect(requestNotice(pair, request) !== undefined).toBe(replaced);
    }),
    { numRuns: 400 },
  );
});

test("what a link leaves out is the latest, or else the neighbour", () => {
  const checkIns = on("2026-01-01", "2026-02-01", "2026-03-01", "2026-04-01");
  const [a, b, c, d] = checkIns;
  expect(pairFor(checkIns, {})).toEqual({ earlier: c, later: d });
  expect(pairFor(checkIns, { from: a.id })).toEqual({ earlier: a, later: d });
  expect(pairFor(checkIns, { from: d.id })).toEqual({ earlier: c, later: d });
  expect(pairFor(checkIns, { to: c.id })).toEqual({ earlier: b, later: c });
  expect(pairFor(checkIns, { to: a.id })).toEqual({ earlier: a, later: b });
});

test("a preset takes the nearest assessment, counted back from the later one", () => {
  const checkIns = on(
    "2025-01-01",
    "2025-05-01",
    "2025-06-20",
    "2026-02-27",
    "2026-05-01",
    "2026-05-31",
    "2026-09-01",
  );
  expect(presetsFor(checkIns, checkIns[5])).toMatchObject({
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
    const checkIns = on(day, "2026-12-20");
    return presetsFor(checkIns, checkIns[1])[name]?.day;
  };
  expect([presetWith(tooFar), presetWith(near)]).toEqual([undefined, near]);
});

test("the year preset agrees with a search of every earlier assessment", () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 1, max: 800 })), (ages) => {
      const dayAt = (age) => new Date(Date.UTC(2026, 11, 20 - age)).toISOString().slice(0, 10);
      const checkIns = on(...[0, ...ages].map(dayAt));
      const miss = (age) => Math.abs(age - 365);
      const [nearest] = ages
        .filter((age) => miss(age) <= 92)
        .sort((a, b) => miss(a) - miss(b) || a - b);
      expect(presetsFor(checkIns, checkIns.at(-1)).year?.day).toBe(nearest && dayAt(nearest));
    }),
  );
});
