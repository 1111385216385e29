import { act, cleanupAsync, fireEvent, screen } from "@testing-library/react-native";
import { screen as routes } from "expo-router/testing-library";
import { Linking, Platform } from "react-native";

import type { Edit } from "@/lib/journal/edits/edit";
import type { Journal } from "@/lib/journal/schema";
import { apply } from "@/lib/state/apply";
import { currentJournal } from "@/lib/state/journal-store";

import { GOAL_ID, withGoal } from "../goals";
import { NEW_JOURNAL } from "../journals";
import { launchApp, press, relaunchApp, settle } from "../launch-app";
import { moveApp } from "../move-app";
import { phoneNotifications as phone } from "../phone-notifications";
import { phoneStorage } from "../phone-storage";
import { pickWhen } from "../pick-when";

const REMINDED: Journal = {
  ...NEW_JOURNAL,
  settings: { ...NEW_JOURNAL.settings, reminderOn: true, reminderDay: 12, reminderTime: "08:05" },
};
const HIDDEN_TOO = { includeHiddenElements: true };
const HINT = /Notifications are off for Wheel Life/;

// The native switch calls its state `on` on Android, which the `checked` query does not read.
const isOn = (): boolean =>
  screen.getByLabelText("Monthly reminder").props[Platform.OS === "android" ? "on" : "value"];
const nextAlarm = (): Date | undefined => [...phone.alarms.values()][0]?.at;

async function turn(on: boolean): Promise<void> {
  fireEvent(screen.getByLabelText("Monthly reminder"), "valueChange", on);
  await settle();
}

async function tapReminder(): Promise<void> {
  act(() => phone.tap());
  await settle();
  // iOS's picker slides away.
  await settle(1000);
}

afterEach(() => jest.setSystemTime(jest.getRealSystemTime()));

test("acceptance check 9: a denied permission turns the toggle off and shows the settings hint", async () => {
  phone.answer = "denied";
  await launchApp(NEW_JOURNAL, "/more");
  expect(phone.prompts).toBe(0);
  await turn(true);
  expect(phone.prompts).toBe(1);
  expect(isOn()).toBe(false);
  expect(JSON.parse(phoneStorage.entries["wheel-life:settings"]!).reminderOn).toBe(false);
  expect(phone.requests).toEqual([]);
  expect(screen.getByText(HINT)).toBeOnTheScreen();
  await press("Open system settings");
  expect(Linking.openSettings).toHaveBeenCalled();

  phone.permission = "granted";
  await moveApp("active");
  expect(screen.queryByText(HINT)).toBeNull();
  await turn(true);
  expect(phone.requests).toHaveLength(1);
});

test("there is exactly one notification, which follows the day and time until it is off", async () => {
  await launchApp(NEW_JOURNAL, "/more");
  await turn(true);
  await press(/^Day/);
  await press("28", "radio");
  await pickWhen("Time", new Date(2027, 0, 6, 7, 30));
  await relaunchApp("/more");
  expect(isOn()).toBe(true);
  expect(phone.requests).toMatchObject([
    {
      content: { body: "Time for your monthly check-in" },
      trigger: { type: "monthly", day: 28, hour: 7, minute: 30 },
    },
  ]);
  await turn(false);
  expect(phone.requests).toEqual([]);
});

test("the time picker opens at the set time, and a tap on the reminder closes it unchanged", async () => {
  await launchApp(REMINDED, "/more");
  await press("Time: 08:05");
  const { mode, value } = screen.getByTestId("picker").props;
  expect([mode, value.getHours(), value.getMinutes()]).toEqual(["time", 8, 5]);
  await tapReminder();
  expect(screen.queryByTestId("picker", HIDDEN_TOO)).toBeNull();
  expect(phone.requests).toMatchObject([{ trigger: { hour: 8, minute: 5 } }]);
});

test("imported settings ask for permission and set the reminder", async () => {
  await launchApp(NEW_JOURNAL, "/more");
  const replaceAll: Edit<Journal> = (_, changes) => ({ changes });
  await act(() => apply(replaceAll, REMINDED));
  await settle();
  expect(phone.prompts).toBe(1);
  expect(phone.requests).toMatchObject([{ trigger: { day: 12, hour: 8, minute: 5 } }]);
});

test("a withdrawn permission turns the reminder off, with no new prompt", async () => {
  await launchApp(REMINDED, "/more");
  phone.permission = "switchedOff";
  await moveApp("active");
  expect(isOn()).toBe(false);
  expect(phone.requests).toEqual([]);
  expect(screen.getByText(HINT)).toBeOnTheScreen();

  phone.permission = "granted";
  await turn(true);
  phone.permission = "unasked";
  await relaunchApp();
  expect(screen.getByText(/Your monthly reminder is off/)).toBeOnTheScreen();
  expect(phone.prompts).toBe(1);
});

test("Android's muted channel is a refusal, and iOS's quiet delivery is not", async () => {
  const android = Platform.OS === "android";
  phone.permission = android ? "granted" : "provisional";
  phone.channelMuted = true;
  await launchApp(REMINDED, "/more");
  expect(isOn()).toBe(!android);
});

test("a lost alarm is set again, but a late one is left to arrive unless the zone changed", async () => {
  await launchApp(REMINDED, "/more");
  phone.alarms.clear();
  jest.setSystemTime(new Date(2027, 0, 6, 12));
  await moveApp("active");
  expect(nextAlarm()).toEqual(new Date(2027, 0, 12, 8, 5));

  jest.setSystemTime(new Date(2027, 0, 12, 8, 40));
  await moveApp("active");
  expect(nextAlarm()).toEqual(new Date(2027, 0, 12, 8, 5));

  const elsewhere = new Date().getTimezoneOffset() + 300;
  const zone = jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(elsewhere);
  await moveApp("active");
  zone.mockRestore();
  expect(nextAlarm()).toEqual(new Date(2027, 1, 12, 8, 5));
});

test("a reminder that cannot be set turns off and says so", async () => {
  phone.failScheduling = true;
  await launchApp(REMINDED, "/more");
  expect(isOn()).toBe(false);
  expect(screen.getByText(/Couldn't set the reminder/)).toBeOnTheScreen();
});

test("a refusal that cannot be saved is not tried over and over", async () => {
  await launchApp(REMINDED, "/more");
  phone.permission = "denied";
  phoneStorage.restart().fault = () => (phoneStorage.calls < 50 ? "fail" : undefined);
  await moveApp("active");
  expect(phoneStorage.calls).toBeLessThan(20);
  expect(screen.getByText(HINT)).toBeOnTheScreen();
});

test("a tap opens a new assessment, from a cold start too, and only once", async () => {
  await launchApp(REMINDED, "/more");
  await tapReminder();
  expect(routes).toHavePathname("/wheel/assess");

  await cleanupAsync();
  phone.tap();
  await relaunchApp("/");
  expect(routes).toHavePathname("/wheel/assess");
  await relaunchApp("/");
  expect(routes).toHavePathname("/wheel");
});

test("a tap closes an open sheet, keeping its text, and answers no to a question", async () => {
  await launchApp(
    { ...withGoal(["Jog"]), settings: REMINDED.settings },
    `/compass/goal/${GOAL_ID}`,
  );
  await press("Edit Jog");
  fireEvent.changeText(screen.getByLabelText("Step"), "Jog twice");
  await tapReminder();
  expect(screen.queryByLabelText("Step", HIDDEN_TOO)).toBeNull();

  await press("Compass", "tab");
  await press("Edit Jog");
  expect(screen.getByLabelText("Step")).toHaveDisplayValue("Jog twice");
  await press("Close");
  await press("Delete goal");
  await tapReminder();
  expect(screen.queryByText("Delete this goal?", HIDDEN_TOO)).toBeNull();
  expect(routes).toHavePathname("/wheel/assess");
  expect(currentJournal().goals).toHaveLength(1);
});

test("a tap closes the paywall, so that nothing is left waiting behind it", async () => {
  await launchApp(REMINDED, "/compass");
  await press("3y, locked", "radio");
  expect(routes).toHavePathname("/paywall");
  await tapReminder();
  expect(routes).toHavePathname("/wheel/assess");
  await press("Compass", "tab");
  await press("Add a place");
  expect(screen.getByLabelText("Where do you feel well?")).toBeOnTheScreen();
});
