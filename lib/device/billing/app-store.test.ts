import { setConnected } from "@/testing/phone-network";
import { FakeAppStore } from "@/testing/phone-stores";

import { appStore } from "./app-store";

function storeWith(state: Partial<FakeAppStore>) {
  const native = Object.assign(new FakeAppStore(), state);
  return { native, store: appStore(native) };
}

test("the price is the store's own text, or nothing for a product that it does not know", async () => {
  expect(await storeWith({}).store.getPrice()).toBe("12,99 €");
  expect(await storeWith({ price: async () => null }).store.getPrice()).toBeUndefined();
});

test.each([
  ["verified", "owned"],
  ["unverified", "failed"],
  ["revoked", "failed"],
  ["pending", "pending"],
  ["userCancelled", "cancelled"],
  ["networkError", "unreachable"],
  ["systemError", "unreachable"],
  ["notAvailableInStorefront", "unreachable"],
  ["productUnavailable", "unreachable"],
  ["purchaseNotAllowed", "notAllowed"],
  ["otherError", "failed"],
] as const)(
  "a purchase that ends as %s is %s, and leaves nothing unfinished",
  async (sheet, answer) => {
    const { native, store } = storeWith({ sheet });
    expect(await store.buy()).toBe(answer);
    expect(native.unfinished).toBe(false);
  },
);

test("a purchase that cannot be finished is still owned", async () => {
  const { store } = storeWith({ finishTransactions: () => Promise.reject(new Error("busy")) });
  expect(await store.buy()).toBe("owned");
});

test.each([
  ["verified", true, "owned"],
  ["verified", false, "owned"],
  // Family Sharing was withdrawn, but the user has a purchase of their own.
  ["revoked", true, "owned"],
  ["revoked", false, "notOwned"],
  ["unverified", false, "unreachable"],
  ["none", false, "unreachable"],
] as const)(
  "a check that finds %s (entitled: %s) says %s, with no sign-in",
  async (latest, entitled, answer) => {
    const { native, store } = storeWith({
      latest,
      unfinished: true,
      isEntitled: async () => entitled,
    });
    expect(await store.checkEntitlement()).toBe(answer);
    expect(native).toMatchObject({ signInPrompts: 0, unfinished: false });
  },
);

test("restoring a purchase that the phone knows of needs no sign-in", async () => {
  const { native, store } = storeWith({ latest: "verified", syncResult: "networkError" });
  expect(await store.restore()).toBe("owned");
  expect(native.signInPrompts).toBe(0);
});

test.each([
  ["verified", "owned"],
  ["revoked", "notOwned"],
  ["unverified", "unreachable"],
  [undefined, "notOwned"],
] as const)("a restore whose sync brings %s says %s", async (afterSync, answer) => {
  expect(await storeWith({ afterSync }).store.restore()).toBe(answer);
});

test.each([
  ["userCancelled", "cancelled"],
  ["networkError", "unreachable"],
  ["systemError", "unreachable"],
  ["notAvailableInStorefront", "unreachable"],
  ["otherError", "unreachable"],
] as const)("a restore whose sync ends as %s says %s", async (syncResult, answer) => {
  expect(await storeWith({ syncResult, afterSync: "verified" }).store.restore()).toBe(answer);
});

test("offline, a sync that StoreKit calls cancelled is an unreachable store", async () => {
  setConnected(false);
  expect(await storeWith({ syncResult: "userCancelled" }).store.restore()).toBe("unreachable");
});
