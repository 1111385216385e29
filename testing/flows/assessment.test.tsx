import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { NEW_JOURNAL } from "../journals";
import { launchApp, press, relaunchApp, settle } from "../launch-app";
import { phoneStorage } from "../phone-storage";

// VoiceOver can move only what has this role.
const slider = (name) => screen.getByRole("adjustable", { name });
const stored = (name) => JSON.parse(phoneStorage.entries[`wheel-life:${name}`]);

function step(name, actionName) {
  fireEvent(slider(name), "accessibilityAction", { nativeEvent: { actionName } });
}

test("a screen reader rates, saves and reflects, and the wheel is there after a restart", async () => {
  await launchApp(NEW_JOURNAL);
  await press("Rate my areas");
  step("Health", "increment");
  step("Health", "increment");
  step("Career", "decrement");
  await press("Save");
  expect(screen.getByTestId("confetti", { includeHiddenElements: true })).toBeOnTheScreen();

  expect(screen.getByRole("heading", { name: "Career" })).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText("Want to change"), "Fewer meetings");
  await press("Chest", "checkbox");
  await press("Save");
  expect(stored("reflections")).toMatchObject([
    { toChange: "Fewer meetings", bodySpots: ["chest"] },
  ]);

  await relaunchApp();
  expect(
    screen.getByRole("img", { name: /^Wheel: Health 7, Career 4, Finances 5/ }),
  ).toBeOnTheScreen();
});

test("Questions takes the screen reader to each area, and saves the answers", async () => {
  await launchApp(NEW_JOURNAL, "/wheel/assess");
  await press("Questions", "radio");
  for (let area = 1; area <= 8; area++) {
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
    for (const at of [0, 1, 2]) fireEvent.press(screen.getAllByLabelText("4, Mostly true")[at]);
    await press("Next");
    await settle(20);
  }
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(7);
  await press("Save");
  expect(Object.values(stored("assessments")[0].scores)).toEqual(Array(8).fill(7.5));
});

test("a draft survives a kill, and a double tap saves it once", async () => {
  await launchApp(NEW_JOURNAL, "/wheel/assess");
  step("Finances", "increment");
  await settle(1000);

  await relaunchApp("/wheel/assess");
  expect(slider("Finances")).toHaveAccessibilityValue({ now: 6 });
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await press("Save");
  expect(stored("assessments")).toHaveLength(1);
  expect(screen.queryByText("Replace today's assessment?")).toBeNull();
});

test("a failed save says so, is taken back and keeps the ratings", async () => {
  await launchApp(NEW_JOURNAL, "/wheel/assess");
  step("Health", "increment");
  phoneStorage.fault = (call, key) => (key === "wheel-life:assessments" ? "fail" : undefined);
  await press("Save");
  expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
  expect(slider("Health")).toHaveAccessibilityValue({ now: 6 });

  phoneStorage.restart();
  await press("Save");
  expect(stored("assessments")).toHaveLength(1);
});

test("after a failed read nothing is written until Try again succeeds", async () => {
  await launchApp(NEW_JOURNAL);
  phoneStorage.restart().fault = (call, key) => (key === "wheel-life:notes" ? "fail" : undefined);
  await relaunchApp("/wheel/assess");
  expect(screen.getByText(/Your notes could not be read/)).toBeOnTheScreen();
  step("Health", "increment");
  await press("Save");
  await settle(1000);
  expect(phoneStorage.writes).toBe(0);

  phoneStorage.restart();
  await press("Try again");
  await press("Save");
  expect(Object.values(stored("assessments")[0].scores)[0]).toBe(6);
});
