import fc from "fast-check";

import { listing } from "./listing";

test("the latest few are the start of the sorted list, ties included", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(8), { maxLength: 30 }), fc.nat(6), (days, most) => {
      const records = days.map((day, stored) => ({ day, stored }));
      const sorted = [...records].sort((a, b) => b.day - a.day || b.stored - a.stored);
      expect(listing(records, (a, b) => a.day - b.day, most)).toEqual({
        items: sorted.slice(0, most),
        total: days.length,
      });
    }),
  );
});
