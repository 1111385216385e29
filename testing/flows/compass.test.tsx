import { fireEvent, screen } from "@testing-library/react-native";

import { currentJournal } from "@/lib/state/journal-store";

import { GOAL_ID, withGoal } from "../goals";
import { NEW_JOURNAL, threeYears } from "../journals";
import { launchApp, press, relaunchApp, settle } from "../launch-app";
import { phoneStorage } from "../phone-storage";
import { pickWhen } from "../pick-when";

async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle(1000);
}

async function doubleTap(name: string): Promise<void> {
  const button = screen.getByRole("button", { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await settle();
}

test("a goal survives a kill as a draft, saves once, and is completed by its step", async () => {
  await launchApp(NEW_JOURNAL, "/compass");
  await press("Add a goal");
  await type("Title", "Run 5 km");
  await press("Health", "radio");
  await pickWhen("Target date", new Date(2027, 5, 30, 23, 30));
  await settle(1000);

  await relaunchApp("/compass");
  await press("Add a goal");
  await doubleTap("Save");
  expect(screen.getByText("Target date: 30 Jun 2027")).toBeOnTheScreen();
  await type("New step", "Buy shoes");
  await doubleTap("Add step");
  await press(/^Buy shoes/, "checkbox");
  expect(screen.getByTestId("confetti", { includeHiddenElements: true })).toBeOnTheScreen();

  await relaunchApp("/summary");
  const row = /^Run 5 km, 1 of 1 step done, Health, Completed/;
  expect(screen.getByRole("button", { name: row })).toBeOnTheScreen();
  expect(currentJournal().goals).toHaveLength(1);
});

test("a goal begun from a value starts with that value linked", async () => {
  const journal = threeYears();
  const courage = journal.values.find(({ word }) => word === "Courage");
  await launchApp(journal, `/values/new-goal?value=${courage?.id}`);
  expect(screen.getByRole("checkbox", { checked: true })).toHaveTextContent("Courage");
});

test("a tick shows before its write ends, and is taken back if the write fails", async () => {
  await launchApp(withGoal(["Buy shoes"]), `/compass/goal/${GOAL_ID}`);
  phoneStorage.fault = (call) => (call === "setItem" ? "fail" : undefined);
  fireEvent.press(screen.getByRole("checkbox"));
  expect(screen.getByRole("checkbox")).toBeChecked();
  await settle();
  expect(screen.getByRole("checkbox")).not.toBeChecked();
  expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
  expect(screen.queryByTestId("confetti", { includeHiddenElements: true })).toBeNull();
});

test("a new note that could not be saved is offered in place of New note", async () => {
  await launchApp(NEW_JOURNAL, "/summary");
  await press("New note");
  phoneStorage.fault = (_, key) => (key === "wheel-life:notes" ? "fail" : undefined);
  await type("Note", "Rain all day");
  phoneStorage.restart();

  await relaunchApp("/summary");
  expect(currentJournal().notes).toEqual([]);
  await press("Open unsaved note");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Rain all day");
  await press("Back");
  expect(screen.getByRole("button", { name: /^Rain all day/ })).toBeOnTheScreen();
});

test("a double tap saves one review, which can be opened", async () => {
  await launchApp(withGoal(["Buy shoes"]), "/summary");
  await press("Save review");
  await type("Comment", "A steady month");
  await doubleTap("Save");
  expect(currentJournal().reviews).toHaveLength(1);
  await press(/^A steady month/);
  expect(screen.getByText("0 of 1 step done")).toBeOnTheScreen();
});
