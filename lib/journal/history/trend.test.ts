import fc from "fast-check";

import { assessmentOn } from "@/testing/journals";
import { HEALTH_ID, LATEST, LOW, reflectionWith, WAY_BACK } from "@/testing/way-back";

import { areaEntries, pinnedDays } from "./area-story";
import { datedAssessments } from "./assessments";
import { ratedSpan } from "./ranges";
import { BADGE_RADIUS, monthAxis, trendLayout } from "./trend";

const dayAt = (number: number): string => new Date(number * 86_400_000).toISOString().slice(0, 10);
const score = fc.option(
  fc.nat(100).map((tenths) => tenths / 10),
  { nil: undefined },
);
const anyPoints = fc
  .constantFrom(20, 400, 4000)
  .chain((span) =>
    fc.uniqueArray(fc.record({ at: fc.nat(span), score, isMarked: fc.boolean() }), {
      selector: ({ at }) => at,
      maxLength: 20,
      size: "max",
    }),
  )
  .map((all) =>
    all.sort((a, b) => a.at - b.at).map((each) => ({ ...each, day: dayAt(18_000 + each.at) })),
  );
const movesIn = (path: string): number => path.split("M").length - 1;

test("a trend has a dot for each score, and each marked one a ring or a clear badge of its own", () => {
  fc.assert(
    fc.property(anyPoints, fc.integer({ min: 250, max: 720 }), (points, width) => {
      const marked = points.filter(({ isMarked }) => isMarked).map(({ day }) => day);
      const { dots, rings, badges, wash, line } = trendLayout({
        points,
        marked,
        width,
        height: 168,
      });
      const rated = points.filter((point) => point.score !== undefined);
      const runs = rated.filter((point) => points[points.indexOf(point) - 1]?.score === undefined);
      expect([dots, line, wash].map(movesIn)).toEqual([rated.length, runs.length, runs.length]);
      expect(badges.length + movesIn(rings)).toBe(rated.filter(({ isMarked }) => isMarked).length);
      for (const { x, y, day, score } of badges) {
        expect(points).toContainEqual(expect.objectContaining({ day, score, isMarked: true }));
        expect(Math.min(x, width - x, y, 168 - y)).toBeGreaterThanOrEqual(BADGE_RADIUS);
        const near = badges.filter((each) => Math.hypot(each.x - x, each.y - y) < 2 * BADGE_RADIUS);
        expect(near).toHaveLength(1);
      }
    }),
  );
});

test("an area's span runs from its first score to its last", () => {
  fc.assert(
    fc.property(anyPoints, (points) => {
      const assessments = points.map(({ day, score }) => assessmentOn(day, [score]));
      const rated = points.filter((point) => point.score !== undefined);
      const within = points.filter(
        ({ at }) => rated.some((each) => each.at <= at) && rated.some((each) => each.at >= at),
      );
      expect(ratedSpan(datedAssessments({ assessments }), HEALTH_ID).map(({ day }) => day)).toEqual(
        within.map(({ day }) => day),
      );
    }),
  );
});

test("an area's story holds each of its reflections and focuses once, newest first", () => {
  const written = fc.record({
    with: fc.constantFrom(...WAY_BACK.assessments),
    localDate: fc.constantFrom("2026-04-05", "2026-04-20", "2026-12-06"),
    areaId: fc.constantFrom(HEALTH_ID, "another"),
    toChange: fc.constantFrom("", "Ask for help", "Rest"),
  });
  fc.assert(
    fc.property(fc.array(written), (all) => {
      const reflections = all.map((fields, at) => reflectionWith(fields.with, at, fields));
      const entries = areaEntries({ ...WAY_BACK, reflections }, HEALTH_ID);
      const days = entries.map(({ day }) => day);
      expect(days).toEqual([...days].sort().reverse());
      expect(entries.flatMap(({ reflection }) => reflection?.id ?? []).sort()).toEqual(
        reflections.filter(({ areaId }) => areaId === HEALTH_ID).map(({ id }) => id),
      );
      expect(entries.filter(({ focus }) => focus)).toMatchObject([
        { assessment: LOW, focus: LOW.focus },
      ]);
    }),
  );
});

test("a focus that repeats a reflection joins it, and the lowest point is the first to be marked", () => {
  const reflections = [
    reflectionWith(LOW, 1, { toChange: "Ask for help " }),
    reflectionWith(LATEST, 2, { toChange: "Ask for help" }),
  ];
  const entries = areaEntries({ ...WAY_BACK, reflections }, HEALTH_ID);
  expect(entries.map(({ focus }) => focus)).toEqual([undefined, LOW.focus]);
  expect(areaEntries(WAY_BACK, HEALTH_ID)).toHaveLength(3);
  expect(pinnedDays(WAY_BACK.assessments, entries, HEALTH_ID)).toEqual([
    "2026-04-05",
    "2026-12-06",
  ]);
});

test("a month's only point stands over its name, and two in a month keep their days", () => {
  const points = ["2026-03-31", "2026-04-03", "2026-05-02", "2026-05-30"].map((day) => ({ day }));
  const { xs, ticks } = monthAxis({ points, width: 354 });
  const [march, april, may] = ticks.map(({ x }) => x);
  expect(xs.slice(0, 2)).toEqual([march, april]);
  expect(xs.slice(2).map((x) => Math.sign(x - may))).toEqual([-1, 1]);
});
