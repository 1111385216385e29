import { type Occasion, type Ownership, ownershipAfter, type StoreAnswer } from "./entitlement";
import { purchaseStatus } from "./status";

const FREE: Ownership = { isPro: false, notes: {} };
const PRO: Ownership = { isPro: true, notes: {} };
const TODAY = "2027-01-06";
const PENDING = ownershipAfter(FREE, "buy", "pending", TODAY);

test.each<[StoreAnswer, string | undefined, string | undefined]>([
  ["notOwned", "nothingToRestore", undefined],
  ["unlisted", "nothingToRestore", "unconfirmed"],
  ["failed", "failed", undefined],
  ["notAllowed", "notAllowed", undefined],
  ["unreachable", "unreachable", "unreachable"],
  ["cancelled", undefined, undefined],
])("the reply %s shows as %s without Pro, and as %s with it", (reply, free, pro) => {
  expect([FREE, PRO].map((one) => purchaseStatus(one, reply, TODAY))).toEqual([free, pro]);
});

test.each<[Occasion, StoreAnswer, string, boolean]>([
  ["check", "unreachable", "2027-01-07", true],
  ["check", "unreachable", "2027-01-08", false],
  ["check", "unreachable", "2026-01-06", false],
  ["check", "pending", "2027-01-12", true],
  ["buy", "cancelled", TODAY, true],
  ["restore", "notOwned", TODAY, true],
  ["check", "notOwned", TODAY, false],
  ["check", "unlisted", TODAY, false],
  ["check", "owned", TODAY, false],
])("after %s is answered %s on %s, a purchase is still pending: %s", (by, answer, day, shown) => {
  const status = purchaseStatus(ownershipAfter(PENDING, by, answer, day), undefined, day);
  expect(status).toBe(shown ? "pending" : undefined);
});
