import { NEW_JOURNAL } from "@/testing/journals";
import { screenLockOf } from "@/testing/phone-host/modules/authentication";
import { sleep } from "@/testing/phone-host/modules/privacy-guard";
import { announcementsOf } from "@/testing/phone-host/modules/settings";
import { expect, test } from "@/testing/phone-host/test";

import {
  asOwner,
  expectLocked,
  expectOpen,
  installLocked,
  leaveFor,
  NOT_CONFIRMED,
  openAndLend,
  PROMPT,
  prompts,
  READ,
  storedDelay,
  unlock,
} from "./lock-steps";

const [MINUTE, HOUR] = [60_000, 3_600_000];

test("without a lock, nothing ever asks", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL });
  await leaveFor(phone, HOUR);
  expectOpen(phone);
  expect(phone.calls.filter(({ name }) => name.includes("Authentication"))).toEqual([]);
});

test("a launch asks once, draws nothing of the journal first, and opens only on success", async ({
  phone,
}) => {
  await installLocked(phone, 15);
  const seen = new Set<string>();
  await phone.launch(undefined, 10_000, () => {
    phone.texts().forEach((text) => seen.add(text));
    return false;
  });
  expect([...seen]).toEqual(["Wheel Life", "Your journal is locked.", "Unlock"]);
  expect(prompts(phone)).toBe(1);

  const ends = [
    "system_cancel",
    "app_cancel",
    "user_fallback",
    "timeout",
    "not_available",
    "lockout",
  ];
  for (const answer of ends) {
    screenLockOf(phone).answer = answer;
    await phone.press("Unlock");
    expectLocked(phone);
  }
  expect(phone.text(NOT_CONFIRMED)).toBeShown();
  expect(announcementsOf(phone).at(-1)).toBe(NOT_CONFIRMED);
  await asOwner(phone, () => phone.button("Unlock").doubleTap());
  expect(prompts(phone)).toBe(ends.length + 2);
  expect(phone.role("tab", "Wheel")).toBeShown();
});

test("At once locks on leaving, and not for Control Centre", async ({ phone }) => {
  await openAndLend(phone, 0);
  await phone.moveTo("inactive");
  await phone.moveTo("active");
  expectOpen(phone);
  await phone.moveTo("background");
  expectLocked(phone);
  expect(prompts(phone)).toBe(1);
  await asOwner(phone, () => phone.moveTo("active"));
  expectOpen(phone);
});

for (const minutes of [1, 15]) {
  test(`a delay of ${minutes} counts each absence by itself, and a short one never unlocks`, async ({
    phone,
  }) => {
    await openAndLend(phone, minutes);
    await leaveFor(phone, minutes * MINUTE - 1000);
    await leaveFor(phone, minutes * MINUTE - 1000);
    expectOpen(phone);
    await leaveFor(phone, minutes * MINUTE);
    expectLocked(phone);
    await leaveFor(phone, 1000);
    expectLocked(phone);
    expect(prompts(phone)).toBe(3);
  });
}

for (const clock of ["native", "failing", "Expo Go"]) {
  test(`neither sleep nor a clock set back gets round it, with the ${clock} clock`, async ({
    phone,
  }) => {
    const setBack = (by: number) => () => (phone.now -= by);
    if (clock === "failing") phone.fail("PrivacyGuard.millisecondsSinceBoot");
    await openAndLend(phone, 1, { expoGo: clock === "Expo Go" });
    await leaveFor(phone, 5000, () => phone.set({ timeZone: "America/Los_Angeles" }));
    expectOpen(phone);
    const absences: [number, () => unknown][] = [
      [5000, () => sleep(phone, HOUR)],
      [5000, setBack(HOUR)],
      [HOUR, setBack(HOUR - 5000)],
    ];
    for (const absence of absences) {
      await leaveFor(phone, ...absence);
      expectLocked(phone);
      await unlock(phone);
      expectOpen(phone);
    }
  });
}

test("a clock set back by just the time that the phone slept does not get round it", async ({
  phone,
}) => {
  await openAndLend(phone, 15);
  await leaveFor(phone, 5000, () => {
    sleep(phone, HOUR);
    phone.now -= HOUR;
  });
  expectLocked(phone);
});

test("with biometrics removed the passcode opens it, however slowly typed, with no loop", async ({
  phone,
}) => {
  const lock = screenLockOf(phone);
  await openAndLend(phone, 0);
  await leaveFor(phone, 1000, () => Object.assign(lock, { kind: "passcode", oldAndroid: true }));
  await phone.wait(10_000);
  expectLocked(phone);
  expect(prompts(phone)).toBe(2);

  lock.answer = "wait";
  await phone.press("Unlock");
  await phone.wait(2 * MINUTE);
  lock.finish?.("success");
  await phone.wait(10_000);
  expectOpen(phone);
  expect(prompts(phone)).toBe(3);
  await leaveFor(phone, 1000);
  expectLocked(phone);
});

test("a success that comes as the owner leaves does not leave it open", async ({ phone }) => {
  await installLocked(phone, 0);
  screenLockOf(phone).answer = "wait";
  await phone.launch();
  await leaveFor(phone, 100, async () => {
    screenLockOf(phone).finish?.("success");
    await phone.wait(2 * MINUTE);
  });
  expectLocked(phone);
});

test("a prompt that Android never shows does not shut the owner out", async ({ phone }) => {
  test.skip(phone.os === "ios", "iOS answers every prompt.");
  await installLocked(phone, 0);
  screenLockOf(phone).answer = "wait";
  await phone.launch(undefined, 5000);
  phone.fail("ExpoLocalAuthentication.cancelAuthenticate", 1);
  await unlock(phone);
  expectLocked(phone);
  await unlock(phone);
  expectOpen(phone);
});

test("a phone with no screen lock opens, and locks again once it has one", async ({ phone }) => {
  await installLocked(phone, 0);
  screenLockOf(phone).kind = "none";
  await phone.launch();
  expectOpen(phone);
  phone.fail("ExpoLocalAuthentication.getEnrolledLevelAsync");
  await leaveFor(phone, 1000);
  expectOpen(phone);
  await leaveFor(phone, 1000, () => (screenLockOf(phone).kind = "passcode"));
  expectLocked(phone);
  await unlock(phone);
  expectOpen(phone);
});

test("a prompt that fails keeps it locked, and can be tried again", async ({ phone }) => {
  await installLocked(phone, 1);
  phone.fail(PROMPT, 1);
  await asOwner(phone, () => phone.launch());
  expectLocked(phone);
  expect(phone.text(NOT_CONFIRMED)).toBeShown();
  await unlock(phone);
  expectOpen(phone);
});

test("a setting that cannot be read keeps a borrower out and lets the owner in", async ({
  phone,
}) => {
  await installLocked(phone, 15);
  phone.fail(READ);
  await phone.launch();
  expectLocked(phone);
  expect(phone.text(/setting could not be read/)).toBeShown();
  await unlock(phone);
  await leaveFor(phone, 1000);
  expectLocked(phone);

  phone.fault = () => undefined;
  await unlock(phone);
  await leaveFor(phone, 1000);
  expectOpen(phone);
  expect(storedDelay(phone)).toBe("15");
});

test("one failed read asks nothing of someone who has no lock", async ({ phone }) => {
  phone.fail(READ, 1);
  await phone.open({ journal: NEW_JOURNAL });
  expectOpen(phone);
  expect(prompts(phone)).toBe(0);
});

test("Unlock is in reach on a small phone with the largest text", async ({ phone }) => {
  await installLocked(phone, 0, { window: { width: 320, height: 568 }, fontScale: 3 });
  phone.fail(READ);
  await phone.launch();
  await unlock(phone);
  expectOpen(phone);
});
