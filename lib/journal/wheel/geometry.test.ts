import fc from "fast-check";

import {
  figurePlace,
  NAME_HEIGHT,
  namePlace,
  radiusWithNames,
  reachOf,
  scoreAt,
  wedgeAt,
  wedgePath,
} from "./geometry";

const wheel = fc
  .record({
    count: fc.integer({ min: 8, max: 12 }),
    size: fc.integer({ min: 230, max: 700 }),
    at: fc.nat(),
  })
  .map(({ count, size, at }) => ({
    count,
    size,
    index: at % count,
    radius: radiusWithNames(size, count),
  }));
const fraction = fc.integer({ min: 1, max: 99 }).map((percent) => percent / 100);
const polar = (turns, distance) => ({
  x: distance * Math.sin(turns * 2 * Math.PI),
  y: -distance * Math.cos(turns * 2 * Math.PI),
});

test("wedges run clockwise from 12 o'clock", () => {
  expect(wedgePath(0, 4, 10)).toMatch(/^M0.00 -10.00A.* 10.00 -0.00L0 0Z$/);
  expect(
    [
      { x: 1, y: -9 },
      { x: 9, y: 1 },
      { x: -1, y: -9 },
    ].map((point) => wedgeAt(point, 8)),
  ).toEqual([0, 2, 7]);
});

test("a touch gives the wedge under it a score whose edge is drawn within half a step of it", () => {
  fc.assert(
    fc.property(wheel, fraction, fraction, ({ count, index, radius }, across, out) => {
      const point = polar((index + across) / count, out * radius);
      expect(wedgeAt(point, count)).toBe(index);
      const edge = reachOf(scoreAt(point, index, count, radius), radius);
      expect(Math.abs(edge - out * radius)).toBeLessThanOrEqual(radius / 20 + 1e-9);
    }),
  );
});

test("a drag stops at 10 beyond the rim and at 0 through the centre", () => {
  fc.assert(
    fc.property(wheel, fraction, ({ count, index, radius }, across) => {
      const turns = (index + across) / count;
      expect(scoreAt(polar(turns, radius * 3), index, count, radius)).toBe(10);
      expect(scoreAt(polar(turns + 0.5, radius / 2), index, count, radius)).toBe(0);
    }),
  );
});

test("a name is upright, off the wheel, inside the square and within its own wedge's angle", () => {
  fc.assert(
    fc.property(wheel, ({ count, size, index, radius }) => {
      const { x, y, width, degrees } = namePlace(index, count, radius);
      expect(Math.abs(degrees)).toBeLessThanOrEqual(90);
      const [cos, sin] = [Math.cos, Math.sin].map((part) => part((degrees * Math.PI) / 180));
      for (const along of [-width / 2, 0, width / 2]) {
        for (const up of [-NAME_HEIGHT / 2, NAME_HEIGHT / 2]) {
          const corner = { x: x + along * cos - up * sin, y: y + along * sin + up * cos };
          expect(Math.max(Math.abs(corner.x), Math.abs(corner.y))).toBeLessThanOrEqual(size / 2);
          expect(Math.hypot(corner.x, corner.y)).toBeGreaterThan(radius);
          expect(wedgeAt(corner, count)).toBe(index);
        }
      }
    }),
  );
});

test("no earlier score's arc runs through a figure that has no colour behind it", () => {
  const radius = radiusWithNames(354, 8);
  fc.assert(
    fc.property(fc.nat(2), fc.nat(10), (score, earlier) => {
      const { x, y, inside } = figurePlace(0, 8, radius, score, 7.8, earlier);
      expect(inside).toBe(false);
      expect(Math.abs(Math.hypot(x, y) - reachOf(earlier, radius))).toBeGreaterThan(9);
    }),
  );
});

test("a figure stands wholly on its wedge's colour or wholly off it", () => {
  fc.assert(
    fc.property(wheel, fc.nat(100), fc.nat(10), ({ count, index, radius }, tenths, earlier) => {
      const width = String(tenths / 10).length * 7.8;
      const { x, y, inside } = figurePlace(index, count, radius, tenths / 10, width, earlier);
      const beyondEdge = Math.hypot(x, y) - reachOf(tenths / 10, radius);
      expect(inside ? -beyondEdge : beyondEdge).toBeGreaterThanOrEqual(width / 2);
      expect(wedgeAt({ x, y }, count)).toBe(index);
    }),
    { numRuns: 1000 },
  );
});

test("neighbouring figures never touch, down to the wheel of a 320-wide phone", () => {
  const tenths = fc.integer({ min: 0, max: 100 });
  fc.assert(
    fc.property(wheel, tenths, tenths, ({ count, size, index }, ...pair) => {
      const radius = radiusWithNames(Math.max(size, 284), count);
      const [a, b] = pair.map((each, next) => {
        const width = String(each / 10).length * 7.8;
        return { width, ...figurePlace(index + next, count, radius, each / 10, width) };
      });
      const across = Math.abs(a.x - b.x) - (a.width + b.width) / 2;
      expect(Math.max(across, Math.abs(a.y - b.y) - 12)).toBeGreaterThan(2);
    }),
    { numRuns: 1000 },
  );
});
