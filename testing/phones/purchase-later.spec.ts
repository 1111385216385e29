import { NEW_JOURNAL, threeYears, withPro } from "@/testing/journals";
import { storesOf } from "@/testing/phone-host/modules/billing";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

import {
  approve,
  endSheetAs,
  expectSettledWithStore,
  hasPro,
  launchOn,
  ownUnheard,
  refund,
} from "./purchase-store";

const PENDING = /^Your purchase is pending/;

async function beginPendingPurchase(phone: Phone): Promise<void> {
  endSheetAs(phone, "pending");
  await phone.open({ journal: NEW_JOURNAL, path: "/paywall" });
  await phone.press(/^Buy/);
  expect(phone.text(PENDING)).toBeShown();
  expect(hasPro(phone)).toBe(false);
}

test("an approval unlocks Pro while the paywall is open, even if NetInfo says offline", async ({
  phone,
}) => {
  await beginPendingPurchase(phone);
  await phone.set({ connected: false });
  await approve(phone);
  expect(hasPro(phone)).toBe(true);
  expect(phone.role("heading", "Wheel Life Pro")).not.toBeShown();
  expectSettledWithStore(phone);
});

test("More shows a pending purchase until the return after its approval", async ({ phone }) => {
  await beginPendingPurchase(phone);
  await launchOn(phone, "2027-01-07", "/more");
  expect(phone.text(PENDING)).toBeShown();
  await phone.moveTo("background");
  ownUnheard(phone);
  await phone.moveTo("active");
  expect(phone.text("Pro is yours")).toBeShown();
  expect(phone.text(PENDING)).not.toBeShown();
  expectSettledWithStore(phone);
});

test("a purchase that is declined stops being called pending", async ({ phone }) => {
  await beginPendingPurchase(phone);
  storesOf(phone).google.held = [];
  await launchOn(phone, phone.os === "ios" ? "2027-01-08" : "2027-01-06", "/more");
  expect(phone.button("Get Pro")).toBeShown();
  expect(phone.text(PENDING)).not.toBeShown();
});

test("offline, the check waits for a launch with a connection", async ({ phone }) => {
  await beginPendingPurchase(phone);
  ownUnheard(phone);
  await phone.set({ connected: false });
  await phone.launch();
  expect(hasPro(phone)).toBe(false);
  if (phone.os === "android") expectSettledWithStore(phone);
  await phone.set({ connected: true });
  await phone.launch();
  expect(hasPro(phone)).toBe(true);
});

test("a store that fails never takes Pro away", async ({ phone }) => {
  phone.fail("AppStoreBilling.isEntitled");
  phone.fail("PlayBilling.purchases");
  await phone.open({ journal: withPro(NEW_JOURNAL) });
  await launchOn(phone, "2027-02-06", "/paywall");
  expect(phone.role("heading", "Pro is yours")).toBeShown();
});

test("an empty answer keeps Pro, and a refund ends it and deletes nothing", async ({ phone }) => {
  const journal = threeYears();
  await phone.open({ journal: withPro(journal) });
  await launchOn(phone, "2027-01-08");
  expect(hasPro(phone)).toBe(true);
  refund(phone);
  await launchOn(phone, "2027-01-10");
  expect(phone.text(/no longer lists Pro/)).toBeShown();
  for (const name of Object.keys(journal) as (keyof typeof journal)[]) {
    expect(phone.stored(name)).toEqual(journal[name]);
  }
});

test("a slow check cannot undo a purchase made meanwhile", async ({ phone }) => {
  let answer = (): void => undefined;
  const late = new Promise<void>((resolve) => (answer = resolve));
  const { apple, google } = storesOf(phone);
  const { purchases } = google;
  apple.latestTransaction = () => late.then(() => "revoked");
  google.purchases = () => late.then(() => ({ code: 0, purchases: [] }));
  await phone.open({ journal: NEW_JOURNAL, path: "/paywall" });
  google.purchases = purchases;
  await phone.press(/^Buy/);
  const bought = phone.storage.entries;
  answer();
  await phone.wait();
  expect(hasPro(phone)).toBe(true);
  expect(phone.storage.entries).toEqual(bought);
});
