import fc from "fast-check";
import * as v from "valibot";

import { countCharacters, plainDate, requiredText, timestamp } from "./fields";

test("the counter and the schema agree on code points after trimming", () => {
  fc.assert(
    fc.property(
      fc.string({ unit: "binary", maxLength: 8 }),
      fc.constantFrom("", " \n"),
      (core, pad) => {
        const count = [...core.trim()].length;
        expect(countCharacters(pad + core + pad)).toBe(count);
        expect(v.is(requiredText(4), pad + core + pad)).toBe(count >= 1 && count <= 4);
      },
    ),
  );
});

test("a date is accepted exactly when the calendar has it", () => {
  for (const year of [1900, 2000, 2026, 2028]) {
    for (let month = 0; month <= 13; month++) {
      for (let day = 0; day <= 32; day++) {
        const date = new Date(Date.UTC(year, month - 1, day));
        const real = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
        const text = `${year}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
        expect([text, v.is(plainDate, text)]).toEqual([text, real]);
      }
    }
  }
});

test.each([
  ["2026-12-31T23:30:00-08:00", true],
  ["2026-12-31T23:30:00.123+05:45", true],
  ["2026-02-29T12:00:00Z", false],
  ["2026-12-31T24:30:00Z", false],
  ["2026-12-31", false],
])("the timestamp %s is valid: %s", (text, valid) => {
  expect(v.is(timestamp, text)).toBe(valid);
});
