import fc from "fast-check";

import { type Clocks, delayFrom, isLockDue, LOCK_DELAYS } from "./timing";

const MINUTE = 60_000;
const LEFT = { wall: Date.UTC(2027, 0, 6), awake: 5000, sinceBoot: 90_000 };

const delays = fc.constantFrom(...LOCK_DELAYS);
const spans = fc.integer({ min: 0, max: 20 * MINUTE });
const changes = fc.integer({ min: -40 * MINUTE, max: 40 * MINUTE });

function after(awake: number, asleep: number, change = 0): Clocks {
  return {
    wall: LEFT.wall + awake + asleep + change,
    awake: LEFT.awake + awake,
    sinceBoot: LEFT.sinceBoot + awake + asleep,
  };
}

const inExpoGo = (clocks: Clocks): Clocks => ({ ...clocks, sinceBoot: undefined });

test("with an honest clock it locks exactly when the delay is up, asleep or awake", () => {
  fc.assert(
    fc.property(delays, spans, spans, (delay, awake, asleep) => {
      const isUp = awake + asleep >= delay * MINUTE;
      expect(isLockDue(delay, LEFT, after(awake, asleep))).toBe(isUp);
      expect(isLockDue(delay, LEFT, inExpoGo(after(awake, asleep)))).toBe(isUp);
    }),
  );
  expect(isLockDue(1, LEFT, after(MINUTE - 1, 0))).toBe(false);
  expect(isLockDue(1, LEFT, after(MINUTE, 0))).toBe(true);
});

test("no change to the clock keeps it open past the delay", () => {
  fc.assert(
    fc.property(delays, spans, spans, changes, (delay, awake, asleep, change) => {
      const past = delay * MINUTE;
      expect(isLockDue(delay, LEFT, after(awake, asleep + past, change))).toBe(true);
      expect(isLockDue(delay, LEFT, inExpoGo(after(awake + past, asleep, change)))).toBe(true);
    }),
  );
});

test("a clock that was set back locks it early, and one corrected by a second does not", () => {
  expect(isLockDue(15, LEFT, after(2 * MINUTE, 0, -MINUTE))).toBe(true);
  expect(isLockDue(15, LEFT, after(2 * MINUTE, 0, -1000))).toBe(false);
});

test("a stored setting that makes no sense locks at once", () => {
  expect(["0", "1", "15", "", "900", "off"].map(delayFrom)).toEqual([0, 1, 15, 0, 0, 0]);
});
