import { NEW_JOURNAL } from "@/testing/journals";
import { screenLockOf } from "@/testing/phone-host/modules/authentication";
import { secretsOf, transferSecrets } from "@/testing/phone-host/modules/secure-store";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

import {
  asOwner,
  expectLocked,
  expectOpen,
  leaveFor,
  NOT_CONFIRMED,
  openAndLend,
  PROMPT,
  READ,
  storedDelay,
  unlock,
} from "./lock-steps";

const SAFE = { journal: NEW_JOURNAL, path: "/more/safe" };
const NOT_CHANGED = "Couldn't change the app lock. Try again.";
const NEEDS_SCREEN_LOCK = /^App lock needs a screen lock/;

const toggle = (phone: Phone) => phone.role("switch", "App lock");
const shownAndStored = (phone: Phone) => [toggle(phone).isChecked(), storedDelay(phone)];

test("only a successful unlock turns it on or off", async ({ phone }) => {
  await phone.open(SAFE);
  Object.assign(screenLockOf(phone), { answer: "user_cancel", oldAndroid: true });
  for (const after of [
    [true, "1"],
    [false, undefined],
  ]) {
    const before = shownAndStored(phone);
    await toggle(phone).tap();
    phone.fail(PROMPT, 1);
    await toggle(phone).tap();
    expect(phone.text(NOT_CONFIRMED)).toBeShown();
    expect(shownAndStored(phone)).toEqual(before);
    await asOwner(phone, () => toggle(phone).doubleTap());
    expect(shownAndStored(phone)).toEqual(after);
    expect(phone.text(NOT_CONFIRMED)).not.toBeShown();
  }
  await phone.launch();
  expectOpen(phone);
});

test("a delay holds at once and after a restart, and stays behind in a transfer", async ({
  phone,
}) => {
  await phone.open(SAFE);
  await asOwner(phone, () => toggle(phone).tap());
  await phone.role("radio", "At once").tap();
  await leaveFor(phone, 100);
  await unlock(phone);
  await phone.role("radio", "After 15 minutes").tap();

  await phone.launch(SAFE.path);
  expectLocked(phone);
  await unlock(phone);
  expect(phone.role("radio", "After 15 minutes").isChecked()).toBe(true);
  transferSecrets(phone);
  await phone.launch(SAFE.path);
  expect(shownAndStored(phone)).toEqual([false, undefined]);
});

test("after a reinstall an iPhone is still locked, and its owner gets in", async ({ phone }) => {
  await openAndLend(phone, 1);
  await phone.open();
  if (phone.os === "ios") await unlock(phone);
  expectOpen(phone);
});

test("with no screen lock it says that it cannot work, turns off, and will not turn on", async ({
  phone,
}) => {
  screenLockOf(phone).kind = "none";
  await openAndLend(phone, 1, SAFE);
  expect(phone.text(NEEDS_SCREEN_LOCK)).toBeShown();
  await toggle(phone).tap();
  expect(phone.text(NEEDS_SCREEN_LOCK)).not.toBeShown();
  await toggle(phone).tap();
  expect(phone.text(NEEDS_SCREEN_LOCK)).toBeShown();
  expect(shownAndStored(phone)).toEqual([false, undefined]);
});

for (const fault of ["rejects", "drops"]) {
  test(`a change that the secure store ${fault} is reported and not shown`, async ({ phone }) => {
    await phone.open(SAFE);
    for (const call of ["set", "delete"]) {
      const before = shownAndStored(phone);
      if (fault === "rejects") phone.fail(`ExpoSecureStore.${call}ValueWithKeyAsync`, 1);
      secretsOf(phone).dropsChanges = fault === "drops";
      await toggle(phone).tap();
      expect(phone.text(NOT_CHANGED)).toBeShown();
      expect(shownAndStored(phone)).toEqual(before);
      secretsOf(phone).dropsChanges = false;
      await toggle(phone).tap();
      expect(toggle(phone).isChecked()).toBe(call === "set");
      expect(phone.text(NOT_CHANGED)).not.toBeShown();
    }
  });
}

test("a change that holds is shown, though reading it back failed", async ({ phone }) => {
  await openAndLend(phone, 1, SAFE);
  phone.fail(READ, 1);
  await asOwner(phone, () => toggle(phone).tap());
  expect(shownAndStored(phone)).toEqual([false, undefined]);
  expect(phone.text(NOT_CHANGED)).not.toBeShown();
});
