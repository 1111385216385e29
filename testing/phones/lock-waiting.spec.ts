import { GOAL_ID, withGoal } from "@/testing/goals";
import { threeYears, withPro } from "@/testing/journals";
import { openPickerDate } from "@/testing/phone-host/modules/date-picker";
import { tapNotification } from "@/testing/phone-host/modules/notifications";
import { announcementsOf } from "@/testing/phone-host/modules/settings";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";
import { descendants } from "@/testing/phone-host/views/view";

import { asOwner, expectLocked, leaveFor, openAndLend, unlock, windowsOf } from "./lock-steps";
import { approve, endSheetAs } from "./purchase-store";
import { withReminder } from "./reminder-settings";

const GOAL = { journal: withReminder(withGoal(["Jog"])), path: `/compass/goal/${GOAL_ID}` };

async function typeInSheet(phone: Phone): Promise<void> {
  await phone.press("Edit Jog");
  await phone.field("Step").fill("Jog twice");
}

async function tryBack(phone: Phone): Promise<void> {
  if (phone.os === "ios") return;
  await phone.back();
  expect(phone.app.state).toBe("background");
  await phone.moveTo("active");
}

test("the app switcher gets a cover over every window, with no lock set", async ({ phone }) => {
  await phone.open(GOAL);
  await typeInSheet(phone);
  await phone.moveTo(phone.os === "ios" ? "inactive" : "background", 0);
  const { tree } = phone.app;
  expect(windowsOf(phone)).toHaveLength(2);
  for (const window of windowsOf(phone)) {
    const top = tree.hitTest({ x: 5, y: 5 }, window) ?? window;
    expect(top.props).toMatchObject({ testID: "cover", backgroundColor: expect.anything() });
    expect(tree.boxOf(top)).toEqual({ x: 0, y: 0, ...phone.settings.window });
  }
  const overSystemSheets = descendants(tree.root).some(({ kind }) => kind.endsWith("Overlay"));
  expect(overSystemSheets).toBe(phone.os === "ios");

  await phone.moveTo("active");
  expect(phone.testId("cover")).not.toBeShown();
  expect(phone.field("Step").isFocused()).toBe(true);
  expect(phone.field("Step").value()).toBe("Jog twice");
});

test("a sheet, its typing and a question wait, and Back closes none of them", async ({ phone }) => {
  await openAndLend(phone, 0, GOAL);
  await typeInSheet(phone);
  await leaveFor(phone, 1000);
  await tryBack(phone);
  expectLocked(phone);
  await unlock(phone);
  expect(phone.field("Step").value()).toBe("Jog twice");

  await phone.press("Close");
  await phone.press("Delete goal");
  await leaveFor(phone, 1000);
  await tryBack(phone);
  expectLocked(phone);
  await unlock(phone);
  expect(phone.text("Delete this goal?")).toBeShown();
});

test("a page keeps its typing and its place through the lock and Back", async ({ phone }) => {
  await openAndLend(phone, 1, { path: "/compass/new-goal" });
  await phone.field("Title").fill("Swim");
  await leaveFor(phone, 60_000);
  await tryBack(phone);
  expectLocked(phone);
  await unlock(phone);
  expect(phone.field("Title").value()).toBe("Swim");
});

test("an attached keyboard can work nothing behind it", async ({ phone }) => {
  await openAndLend(phone, 0, GOAL);
  await typeInSheet(phone);
  const [field, close] = [...phone.field("Step").views(), ...phone.button("Close").views()];
  if (!field || !close) throw new Error("The sheet is not open.");
  const enterOnClose = (): Promise<void> => {
    phone.app.fabric.send(close, "topClick");
    return phone.wait();
  };
  await leaveFor(phone, 1000);
  phone.app.keyboard.focus(field);
  await enterOnClose();
  expectLocked(phone);
  await unlock(phone);
  expect(phone.field("Step").isFocused()).toBe(false);
  await enterOnClose();
  expect(phone.field("Step")).not.toBeShown();
});

test("a time picker does not stay over the lock", async ({ phone }) => {
  await openAndLend(phone, 0, { ...GOAL, path: "/more" });
  await phone.press(/^Time: /);
  expect(openPickerDate(phone)).toBeDefined();
  await leaveFor(phone, 1000);
  expectLocked(phone);
  expect(openPickerDate(phone)).toBeUndefined();
});

for (const start of ["cold", "locked since its launch", "locked again"]) {
  const arrive = async (phone: Phone): Promise<void> => {
    await openAndLend(phone, 0, GOAL);
    await typeInSheet(phone);
    await leaveFor(phone, 1000);
    if (start !== "locked again") phone.kill();
    if (start === "locked since its launch") await phone.launch();
  };

  test(`a link waits, when the app is ${start}`, async ({ phone }) => {
    await arrive(phone);
    await phone[start === "cold" ? "launch" : "goTo"]("/more/affirmations");
    expectLocked(phone);
    expect(windowsOf(phone)).toHaveLength(start === "locked again" ? 2 : 1);
    await unlock(phone);
    expect(phone.button("Add an affirmation")).toBeShown();
  });

  test(`the reminder's tap waits, when the app is ${start}`, async ({ phone }) => {
    await arrive(phone);
    await tapNotification(phone);
    expectLocked(phone);
    expect(windowsOf(phone)).toHaveLength(start === "locked again" ? 2 : 1);
    await unlock(phone);
    expect(phone.role("slider", "Health")).toBeShown();
  });
}

test("a message is not spoken or used up behind the lock", async ({ phone }) => {
  const thanks = "Pro is unlocked. Thank you.";
  endSheetAs(phone, "pending");
  await openAndLend(phone, 0, { path: "/paywall" });
  await phone.press(/^Buy/);
  await leaveFor(phone, 1000);
  announcementsOf(phone).length = 0;
  await approve(phone);
  await phone.wait(30_000);
  expectLocked(phone);
  expect(announcementsOf(phone)).toEqual([]);
  await unlock(phone);
  expect(phone.text(thanks)).toBeShown();
  expect(announcementsOf(phone)).toContain(thanks);
});

test("an export that is ready only after the app has locked waits", async ({ phone }) => {
  await openAndLend(phone, 0, { journal: withPro(threeYears()), path: "/summary" });
  phone.fault = ({ name }) => {
    if (name === "ExpoPrint.printToFileAsync") phone.app.moveTo("background");
    return undefined;
  };
  await phone.press(/^Export.*PDF/);
  await phone.moveTo("active");
  expectLocked(phone);
  expect(phone.files.shared).toHaveLength(0);
  await unlock(phone);
  expect(phone.files.shared).toHaveLength(1);
});

test("the restore offer waits, though storage has lost everything", async ({ phone }) => {
  await openAndLend(phone, 15, { journal: threeYears() });
  await leaveFor(phone, 1000);
  phone.kill();
  phone.storage.reset();
  await phone.launch();
  expectLocked(phone);
  await unlock(phone);
  expect(phone.text("Restore your journal?")).toBeShown();
});

test("the crash screen and its export wait", async ({ phone }) => {
  await openAndLend(phone, 0, { journal: threeYears(), path: "/more" });
  // Every wheel is drawn with this.
  const math = Object(phone.app.realm).Math;
  const { sin } = math;
  math.sin = undefined;
  await expect(phone.goTo("/wheel")).rejects.toThrow("The app threw");
  expect(phone.text("Something went wrong")).toBeShown();
  math.sin = sin;

  await leaveFor(phone, 1000);
  expectLocked(phone);
  await asOwner(phone, () => leaveFor(phone, 1000));
  expect(phone.button("Export backup")).toBeShown();
  await phone.press("Try again");
  await leaveFor(phone, 1000);
  expectLocked(phone);
});
