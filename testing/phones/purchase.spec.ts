import { NEW_JOURNAL, threeYears, withPro } from "@/testing/journals";
import { storesOf } from "@/testing/phone-host/modules/billing";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

import { endSheetAs, expectSettledWithStore, hasPro, ownUnheard } from "./purchase-store";

const AT_PAYWALL = { journal: NEW_JOURNAL, path: "/paywall" };
const UNAVAILABLE = "Store unavailable, try later";

const paywall = (phone: Phone) => phone.role("heading", "Wheel Life Pro");
const buyCall = ({ os }: Phone) =>
  os === "ios" ? "AppStoreBilling.purchase" : "PlayBilling.launchPurchase";

test("Pro is bought at the store's price, and the blocked action carries on", async ({ phone }) => {
  const journal = { ...threeYears(), chosenValues: threeYears().chosenValues.slice(0, 5) };
  await phone.open({ journal, path: "/values/choose" });
  await phone.role("checkbox", /^Adventure/).tap();
  expect(phone.role("heading", "Make room for more values")).toBeShown();
  expect(phone.text(/No money is charged/)).not.toBeShown();
  await phone.back();
  expect(paywall(phone)).not.toBeShown();
  expect([hasPro(phone), phone.stored("chosenValues").length]).toEqual([false, 5]);

  await phone.role("checkbox", /^Adventure/).tap();
  await phone.press("Buy Pro for 12,99 €");
  expect(paywall(phone)).not.toBeShown();
  expect(phone.text("Pro is unlocked. Thank you.")).toBeShown();
  expect([hasPro(phone), phone.stored("chosenValues").length]).toEqual([true, 6]);
  expectSettledWithStore(phone);
});

test("double taps open one paywall and ask the store once, and a cancel changes nothing", async ({
  phone,
}) => {
  endSheetAs(phone, "cancelled");
  await phone.open({ journal: NEW_JOURNAL, path: "/more" });
  const before = phone.storage.entries;
  await phone.button("Get Pro").doubleTap();
  await phone.button(/^Buy/).doubleTap();
  expect(phone.callsTo(buyCall(phone))).toHaveLength(1);
  expect(phone.storage.entries).toEqual(before);
  expect(phone.button(/^Buy/).isDisabled()).toBe(false);
  await phone.press("Back");
  expect(paywall(phone)).not.toBeShown();
});

test("a native call that throws is an unavailable store, which can be tried again", async ({
  phone,
}) => {
  await phone.open(AT_PAYWALL);
  phone.fail(buyCall(phone), 1);
  await phone.press(/^Buy/);
  expect(phone.text(UNAVAILABLE)).toBeShown();
  expect(hasPro(phone)).toBe(false);
  await phone.press(/^Buy/);
  expect(hasPro(phone)).toBe(true);
});

test("without the native module a release never falls back on the local store", async ({
  phone,
}) => {
  storesOf(phone).linked = false;
  await phone.open(AT_PAYWALL);
  for (const button of ["Buy Pro", "Restore purchase"]) {
    await phone.press(button);
    expect(phone.text(UNAVAILABLE)).toBeShown();
    expect(hasPro(phone)).toBe(false);
  }
});

test("a purchase that could not be saved is granted at the next launch", async ({ phone }) => {
  await phone.open(AT_PAYWALL);
  phone.storage.fault = (call, key) =>
    call === "setItem" && key === "wheel-life:settings" ? "fail" : undefined;
  await phone.press(/^Buy/);
  expect(phone.text(/^Couldn't save/)).toBeShown();
  expect(paywall(phone)).toBeShown();
  await phone.launch();
  expect(hasPro(phone)).toBe(true);
});

test("a purchase during which the app was ended is granted at the next launch", async ({
  phone,
}) => {
  await phone.open(AT_PAYWALL);
  phone.fault = ({ name }) => (name === buyCall(phone) ? "kill" : undefined);
  await phone.press(/^Buy/);
  expect(phone.isRunning).toBe(false);
  ownUnheard(phone);
  await phone.launch();
  expect(hasPro(phone)).toBe(true);
});

test("a launch suggests restoring Pro, and never grants it itself", async ({ phone }) => {
  ownUnheard(phone);
  await phone.open({ journal: NEW_JOURNAL });
  expect(phone.text(/^You already own Pro/)).toBeShown();
  expect(hasPro(phone)).toBe(false);
  await phone.press("Unlock");
  expect(hasPro(phone)).toBe(true);
});

test("Restore unlocks what the account owns, and closes the paywall", async ({ phone }) => {
  ownUnheard(phone);
  await phone.open(AT_PAYWALL);
  await phone.press("Restore purchase");
  expect(hasPro(phone)).toBe(true);
  expect(paywall(phone)).not.toBeShown();
});

test("'Nothing to restore' never stands under 'Pro is yours'", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/more" });
  await phone.press("Restore purchase");
  expect(phone.text(/^Nothing to restore/)).toBeShown();
  await phone.press("Get Pro");
  await phone.press(/^Buy/);
  expect(phone.text("Pro is yours")).toBeShown();
  expect(phone.text(/^Nothing to restore/)).not.toBeShown();
});

test("Restore under another account ends Pro on iOS, and is only a doubt on Android", async ({
  phone,
}) => {
  await phone.open({ journal: withPro(NEW_JOURNAL), path: "/more" });
  await phone.press("Restore purchase");
  const isSure = phone.os === "ios";
  expect(hasPro(phone)).toBe(!isSure);
  expect(phone.text(isSure ? /^Nothing to restore/ : /^The store couldn't confirm/)).toBeShown();
});
