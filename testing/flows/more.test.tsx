import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { currentJournal } from "@/lib/state/journal-store";

import { NEW_JOURNAL, withPro } from "../journals";
import { launchApp, press, relaunchApp, settle } from "../launch-app";
import { moveApp } from "../move-app";
import { phoneStorage } from "../phone-storage";

const { heldTags } = jest.requireMock<{ heldTags: Set<string> }>("expo-keep-awake");

test("an affirmation outlives a kill and a failed save, and a double tap saves it once", async () => {
  await launchApp(NEW_JOURNAL, "/more/affirmations");
  await press("Add an affirmation");
  fireEvent.changeText(screen.getByLabelText("Affirmation"), "I can begin again.");
  await settle(1000);
  await relaunchApp("/more/affirmations");
  await press("Add an affirmation");

  phoneStorage.fault = () => "fail";
  await press("Save");
  expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Affirmation")).toHaveDisplayValue("I can begin again.");

  phoneStorage.restart();
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await press("Save");
  expect(currentJournal().affirmations).toMatchObject([{ text: "I can begin again." }]);
  expect(screen.getByLabelText("Use in breathing: I can begin again.")).toBeOnTheScreen();
});

test("breathing announces its phases, holds the screen on and pauses in the background", async () => {
  await launchApp(NEW_JOURNAL, "/values/breathe");
  await press("Fewer cycles");
  await press("Fewer cycles");
  expect(screen.getByRole("button", { name: "Fewer cycles" })).toBeDisabled();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await press("Start");
  expect(heldTags.size).toBe(1);
  await settle(4500);
  await moveApp("background");
  await settle(600_000);
  await moveApp("active");
  expect(heldTags.size).toBe(0);

  await press("Resume");
  await settle(1500);
  await settle(29_999);
  expect(screen.getByText("Cycle 3 of 3")).toBeOnTheScreen();
  await settle(1);
  const spoken = announce.mock.calls.flat().join(" ");
  expect(spoken).toBe("Inhale Hold Paused Hold Exhale Finished");
  expect(heldTags.size).toBe(0);
});

test("at eight areas, one is deactivated by naming its replacement", async () => {
  await launchApp(withPro(NEW_JOURNAL), "/more");
  await press(/^Life areas/);
  await press("Career");
  await press("Deactivate");
  fireEvent.changeText(screen.getByLabelText("Name of a new area"), "Study");
  await press("Clay", "radio");
  await press("Replace");
  await relaunchApp("/more/areas");
  expect(screen.getByText("8 of 12")).toBeOnTheScreen();
  expect(currentJournal().lifeAreas[1]).toMatchObject({ name: "Career", active: false });
  expect(currentJournal().lifeAreas[8]).toMatchObject({ name: "Study", color: "#B57A62" });
});
