import fc from "fast-check";

import { type Occasion, type Ownership, ownershipAfter, type StoreAnswer } from "./entitlement";

const FREE: Ownership = { isPro: false, notes: {} };
const PRO: Ownership = { isPro: true, notes: {} };

type Exchange = [occasion: Occasion, answer: StoreAnswer, today: string];

function after(start: Ownership, exchanges: Exchange[]): Ownership {
  return exchanges.reduce((ownership, exchange) => ownershipAfter(ownership, ...exchange), start);
}

const UNSURE: StoreAnswer[] = ["pending", "unreachable", "failed", "cancelled", "notAllowed"];
const anyDay = fc.constantFrom("2027-01-06", "2027-01-07", "2027-03-01", "2026-06-01");

function exchanges(occasions: Occasion[], answers: StoreAnswer[]): fc.Arbitrary<Exchange[]> {
  return fc.array(fc.tuple(fc.constantFrom(...occasions), fc.constantFrom(...answers), anyDay));
}

test("no run of outages or unsure answers takes Pro away", () => {
  const runs = exchanges(["buy", "restore", "check"], [...UNSURE, "owned"]);
  fc.assert(fc.property(runs, (run) => after(PRO, run).isPro));
});

test("nothing but the store's confirmation grants Pro", () => {
  const runs = exchanges(["buy", "restore", "check"], [...UNSURE, "notOwned", "unlisted"]);
  fc.assert(fc.property(runs, (run) => !after(FREE, run).isPro));
});

test("checks alone never grant Pro", () => {
  const runs = exchanges(["check"], ["owned", "pending", "notOwned", "unlisted", "unreachable"]);
  fc.assert(fc.property(runs, (run) => !after(FREE, run).isPro));
});

test.each([
  ["pending", true],
  ["unreachable", true],
  ["failed", true],
  ["cancelled", false],
  ["notAllowed", false],
] as const)("after a purchase that ended as %s, a later check grants Pro: %s", (answer, isPro) => {
  const waits = exchanges(["check", "restore"], ["pending", "notOwned", "unlisted", "unreachable"]);
  fc.assert(
    fc.property(waits, (wait) => {
      const run: Exchange[] = [
        ["buy", answer, "2027-01-06"],
        ...wait,
        ["check", "owned", "2027-03-02"],
      ];
      expect(after(FREE, run)).toEqual({ isPro, notes: {} });
    }),
  );
});

describe("a purchase missing from Play's list", () => {
  const missingOn = (day: string): Exchange => ["check", "unlisted", `2027-01-${day}`];

  test("ends Pro only when it is still missing three days later", () => {
    expect(after(PRO, ["06", "06", "08"].map(missingOn)).isPro).toBe(true);
    expect(after(PRO, ["06", "09"].map(missingOn))).toEqual(FREE);
  });

  test("still ends Pro if it was first missed with the clock at 2099", () => {
    const run: Exchange[] = [["check", "unlisted", "2099-03-05"], missingOn("06"), missingOn("09")];
    expect(after(PRO, run)).toEqual(FREE);
  });

  test("is forgotten once the purchase is listed again", () => {
    expect(
      after(PRO, [missingOn("06"), ["check", "owned", "2027-01-07"], missingOn("20")]).isPro,
    ).toBe(true);
  });
});
