import { NEW_JOURNAL } from "@/testing/journals";
import { notificationsOf } from "@/testing/phone-host/modules/notifications";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

import { withReminder } from "./reminder-settings";

const OFF = { journal: NEW_JOURNAL, path: "/more" };
const ON = { journal: withReminder(NEW_JOURNAL), path: "/more" };
const HINT = /^Notifications are off for Wheel Life/;

const toggle = (phone: Phone) => phone.role("switch", "Monthly reminder");
const requests = (phone: Phone) => [...notificationsOf(phone).requests.values()];
const alarms = (phone: Phone) => [...notificationsOf(phone).alarms.values()];

async function comeBack(phone: Phone, changes: Parameters<Phone["set"]>[0] = {}): Promise<void> {
  await phone.moveTo("background");
  await phone.set(changes);
  await phone.moveTo("active");
}

test("a denied permission turns the switch off, with a hint that goes once it is allowed", async ({
  phone,
}) => {
  const system = Object.assign(notificationsOf(phone), { answer: "denied" });
  await phone.open(OFF);
  expect(system.prompts).toBe(0);
  await toggle(phone).tap();
  expect([system.prompts, toggle(phone).isChecked(), requests(phone)]).toEqual([1, false, []]);
  expect(phone.stored("settings").reminderOn).toBe(false);
  expect(phone.text(HINT)).toBeShown();
  await phone.press("Open system settings");
  const links = phone.os === "ios" ? "LinkingManager" : "IntentAndroid";
  expect(phone.callsTo(`${links}.openSettings`)).toHaveLength(1);

  system.permission = "granted";
  await comeBack(phone);
  expect(phone.text(/^Notifications are off|aren't allowed/)).not.toBeShown();
  await toggle(phone).tap();
  expect(requests(phone)).toHaveLength(1);
});

for (const expoGo of [false, true]) {
  test(`one notification follows the day and time${expoGo ? " in Expo Go" : ""}`, async ({
    phone,
  }) => {
    await phone.open({ ...OFF, expoGo });
    await toggle(phone).tap();
    await phone.press(/^Day/);
    await phone.role("radio", "22").tap();
    await phone.pickWhen("Time", "2027-01-06T19:30");
    await phone.launch("/more");
    expect(phone.button(/The 22nd of each month/)).toBeShown();
    expect(phone.button("Time: 19:30")).toBeShown();
    expect(requests(phone)).toMatchObject([
      { content: { body: "Time for your monthly check-in" } },
    ]);
    expect(alarms(phone)).toEqual([new Date("2027-01-22T19:30Z")]);
    await toggle(phone).tap();
    expect(requests(phone)).toEqual([]);
  });
}

test("the time follows the phone's 12- or 24-hour setting", async ({ phone }) => {
  await phone.open({ ...ON, locales: ["en-US"], uses24Hours: false });
  await phone.pickWhen("Time", "2027-01-06T19:30");
  expect(phone.button(/^Time: 7:30\sPM$/)).toBeShown();
  await comeBack(phone, { uses24Hours: true });
  expect(phone.button("Time: 19:30")).toBeShown();
});

test("a change of language words the notification and its channel again", async ({ phone }) => {
  await phone.open(ON);
  const { channels } = notificationsOf(phone);
  for (const { content } of requests(phone)) content.body = "In the language before";
  for (const channel of channels.values()) channel.name = "In the language before";
  await comeBack(phone, { locales: ["en-US"] });
  expect(requests(phone)).toMatchObject([{ content: { body: "Time for your monthly check-in" } }]);
  expect([...channels.values()]).toMatchObject(
    phone.os === "ios" ? [] : [{ name: "Monthly reminder" }],
  );
});

test("imported settings ask for permission and set the reminder", async ({ phone }) => {
  await phone.open(OFF);
  const file = { format: "life-balance-backup", version: 1, exportedAt: "2027-01-05T12:00:00Z" };
  phone.files.nextPick = Buffer.from(JSON.stringify({ ...file, data: ON.journal }));
  await phone.press("Import backup");
  await phone.press("Replace");
  expect(notificationsOf(phone).prompts).toBe(1);
  expect(alarms(phone)).toEqual([new Date("2027-01-12T08:05Z")]);
});

test("a withdrawn permission turns the reminder off, with no new prompt", async ({ phone }) => {
  const system = notificationsOf(phone);
  await phone.open(ON);
  system.permission = "switchedOff";
  await comeBack(phone);
  expect([toggle(phone).isChecked(), requests(phone)]).toEqual([false, []]);
  expect(phone.text(HINT)).toBeShown();

  system.permission = "granted";
  await toggle(phone).tap();
  system.permission = "unasked";
  await phone.launch();
  expect(phone.text(/^Your monthly reminder is off/)).toBeShown();
  expect(system.prompts).toBe(1);
});

test("Android's muted channel is a refusal, and iOS's quiet delivery is not", async ({ phone }) => {
  const permission = phone.os === "ios" ? "provisional" : "granted";
  Object.assign(notificationsOf(phone), { permission, channelMuted: true });
  await phone.open(ON);
  expect(toggle(phone).isChecked()).toBe(phone.os === "ios");
});

test("a lost alarm is set again, but a late one is left to arrive unless the zone changed", async ({
  phone,
}) => {
  await phone.open(ON);
  notificationsOf(phone).alarms.clear();
  await phone.launch();
  expect(alarms(phone)).toEqual([new Date("2027-01-12T08:05Z")]);
  await comeBack(phone, { now: "2027-01-12T08:40Z" });
  expect(alarms(phone)).toEqual([new Date("2027-01-12T08:05Z")]);
  await comeBack(phone, { timeZone: "Europe/Paris" });
  expect(alarms(phone)).toEqual([new Date("2027-02-12T08:05+01:00")]);
});

for (const call of [
  "ExpoNotificationPermissionsModule.getPermissionsAsync",
  "ExpoNotificationPermissionsModule.requestPermissionsAsync",
  "ExpoNotificationScheduler.scheduleNotificationAsync",
]) {
  test(`when ${call} rejects, the switch goes back and says why`, async ({ phone }) => {
    await phone.open(OFF);
    phone.fail(call, 1);
    await toggle(phone).tap();
    expect([toggle(phone).isChecked(), requests(phone)]).toEqual([false, []]);
    expect(phone.text(/^Couldn't set the reminder/)).toBeShown();
    await toggle(phone).tap();
    expect(phone.text(/couldn't set/i)).not.toBeShown();

    // A reminder that is already set outlasts the same fault.
    phone.fail(call);
    await comeBack(phone);
    expect([toggle(phone).isChecked(), alarms(phone).length]).toEqual([true, 1]);
  });
}

test("a reminder that cannot be stopped says so, and is stopped on the next return", async ({
  phone,
}) => {
  await phone.open(ON);
  phone.fail("ExpoNotificationScheduler.cancelScheduledNotificationAsync", 1);
  await toggle(phone).tap();
  expect(phone.text(/^Couldn't stop the reminder/)).toBeShown();
  phone.fail("ExpoNotificationScheduler.getAllScheduledNotificationsAsync");
  await comeBack(phone);
  expect(requests(phone)).toEqual([]);
  expect(phone.text(/^Couldn't stop the reminder/)).not.toBeShown();
});

test("a refusal that cannot be saved is not tried over and over", async ({ phone }) => {
  await phone.open(ON);
  notificationsOf(phone).permission = "denied";
  let tries = 0;
  phone.storage.fault = (call, key) =>
    call === "setItem" && key === "wheel-life:settings" && ++tries < 50 ? "fail" : undefined;
  await comeBack(phone);
  expect(tries).toBeLessThan(10);
  expect(phone.text(HINT)).toBeShown();
});
