import { fireEvent, screen } from "@testing-library/react-native";

import { SETTLING_MS } from "@/components/kit/settling";
import { currentJournal } from "@/lib/state/journal-store";
import { usePrompts } from "@/lib/state/prompts";

import { NEW_JOURNAL, threeYears, withPro } from "../journals";
import { launchApp, press, relaunchApp, settle } from "../launch-app";
import { phoneStorage } from "../phone-storage";

const MEANING = "What it means to me";
const bursts = (): number => usePrompts.getState().confetti;

async function type(label: string, text: string, pause = 0): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle(pause);
}

/** Presses each button after a moment's reading. */
async function pressInTurn(...buttons: (string | RegExp)[]): Promise<void> {
  for (const button of buttons) {
    await settle(SETTLING_MS);
    await press(button);
  }
}

test("values are chosen and described, and confetti waits for leaving the last editor", async () => {
  await launchApp(NEW_JOURNAL, "/values");
  await press("Choose values");
  await press(/^Honesty/, "checkbox");
  await press(/^Kindness/, "checkbox");
  await press("Done");
  expect(screen.getByText("0 of 2 described")).toBeOnTheScreen();

  await press(/Honesty/);
  await type(MEANING, "No white lies");
  await pressInTurn("Next value");
  await type(MEANING, "Patience first", 1000);
  expect(bursts()).toBe(0);
  await press("Done");
  expect(bursts()).toBe(1);

  await relaunchApp("/values");
  expect(screen.getByText("2 of 2 described")).toBeOnTheScreen();
  expect(screen.getByText("No white lies")).toBeOnTheScreen();
  await press(/Kindness/);
  await type(MEANING, "Patience, always");
  await press("Done");
  expect(bursts()).toBe(0);
});

test("steady typing makes at most two writes a second, and a failed one is tried again", async () => {
  await launchApp(threeYears(), "/values");
  await press(/Honesty/);
  await type(MEANING, "A new day", 1000);
  phoneStorage.restart();
  for (let key = 1; key <= 60; key++) await type(MEANING, "a".repeat(key), 50);
  expect(phoneStorage.writes).toBeGreaterThan(2);
  expect(phoneStorage.writes).toBeLessThanOrEqual(6);

  phoneStorage.fault = () => "fail";
  await type(MEANING, "Still here", 1000);
  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText(MEANING)).toHaveDisplayValue("Still here");

  await press("Done");
  phoneStorage.restart();
  await press(/Honesty/);
  await relaunchApp("/values");
  expect(screen.getByText("Still here")).toBeOnTheScreen();
});

test("letting a value go keeps the last keystrokes, and Undo puts it back in its place", async () => {
  await launchApp(withPro(threeYears()), "/values");
  await press(/Kindness/);
  await type(MEANING, "Typed just now");
  await press("Let this value go");
  expect(screen.getByText("What you wrote")).toBeOnTheScreen();
  await press("Undo");
  expect(screen.getByText("Value 2 of 7")).toBeOnTheScreen();
  expect(screen.getByLabelText(MEANING)).toHaveDisplayValue("Typed just now");
});

test("Help me choose resumes after a kill and changes nothing until it is accepted", async () => {
  await launchApp(NEW_JOURNAL, "/values/sort");
  await pressInTurn("Essential", "Essential", "Not now", "Undo", "Matters");
  await settle(1000);
  await relaunchApp("/values/sort");
  expect(screen.getByText("3 of 60 sorted")).toBeOnTheScreen();
  await pressInTurn("Finish sorting", "Rank 2 words", /Curiosity/);
  expect(currentJournal().values).toEqual([]);
  await pressInTurn("Use these values");
  await press(/Curiosity/);
  expect(screen.getByText("Value 1 of 2")).toBeOnTheScreen();
});

test("a double tap sorts one word, and a full top pile keeps the middle one folded", async () => {
  await launchApp(threeYears(), "/values/sort");
  await pressInTurn("Matters");
  await press("Matters");
  await pressInTurn("Finish sorting");
  expect(screen.getAllByRole("checkbox")).toHaveLength(7);
  await pressInTurn("Show 1 other to consider");
  expect(screen.getAllByRole("checkbox")).toHaveLength(8);
});

test("Back from a goal that serves a value returns to the value", async () => {
  await launchApp(threeYears(), "/values");
  await press(/Honesty/);
  await press(/Clear out the spare room/);
  expect(screen.queryByLabelText(MEANING)).toBeNull();
  await press("Back");
  expect(screen.getByLabelText(MEANING)).toBeOnTheScreen();
});

test("a matrix cell cycles with each tap", async () => {
  await launchApp(withPro({ ...threeYears(), matrixCells: [] }), "/values/matrix");
  for (const mark of ["not marked", "supports", "neutral"]) await press(`Rest in Career: ${mark}`);
  expect(screen.getByRole("button", { name: "Rest in Career: conflict" })).toBeOnTheScreen();
});
