// What a phone does differently from a browser: its keyboard, modals and screen readers.
import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  Switch,
  TextInput,
} from "react-native";

import { currentJournal } from "@/lib/state/journal-store";

import { NEW_JOURNAL, threeYears, withPro } from "../journals";
import { launchApp, press, settle } from "../launch-app";
import { phoneStorage } from "../phone-storage";

const spoken = jest.mocked(AccessibilityInfo.announceForAccessibility);
const WHEN = Platform.OS === "ios" ? "Will" : "Did";
const KEYBOARD = { endCoordinates: { screenX: 0, screenY: 400, width: 375, height: 300 } };

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

test("the keyboard scrolls the page with the focused field, and no hidden page", async () => {
  await launchApp(threeYears());
  await press("Summary", "tab");
  await press("New note");
  const pages = screen.UNSAFE_getAllByType(ScrollView);
  expect(pages.length).toBeGreaterThan(2);
  const field = screen.UNSAFE_getByType(TextInput).instance;
  field.isFocused.mockReturnValue(true);
  fireEvent(screen.getByLabelText("Note"), "focus");

  // The mock is shared by every view. The field lies 94 below the end of each page.
  field.measureInWindow.mockImplementation(function (measured) {
    measured(0, this === field ? 400 : 0, 375, this === field ? 94 : 400);
  });
  const { scrollTo } = pages[0].instance;
  scrollTo.mockClear();
  for (const page of pages) act(() => page.props.onLayout?.());
  field.measureInWindow.mockReset();
  field.isFocused.mockReset();

  expect(scrollTo.mock.calls).toEqual([[{ y: 126 }]]);
  expect(scrollTo.mock.contexts[0]).toBe(pages.at(-1).instance);
});

test("a failed save is shown clear of the keyboard and the caret", async () => {
  await launchApp(NEW_JOURNAL, "/more/affirmations");
  await press("Add an affirmation");
  await type("Affirmation", "I can begin again.");
  act(() => DeviceEventEmitter.emit(`keyboard${WHEN}Show`, KEYBOARD));
  phoneStorage.fault = () => "fail";
  await press("Save");

  const { wrapperStyle } = screen.UNSAFE_getByProps({ role: "alert", visible: true }).props;
  act(() => DeviceEventEmitter.emit(`keyboard${WHEN}Hide`, KEYBOARD));
  expect(StyleSheet.flatten(wrapperStyle)).toMatchObject({ top: 66, bottom: "auto" });
});

test("a sheet's field takes the focus, on Android only once its dialog is open", async () => {
  await launchApp(NEW_JOURNAL, "/more/affirmations");
  await press("Add an affirmation");
  const { instance, props } = screen.UNSAFE_getByType(TextInput);
  instance.focus.mockClear();
  await settle(1000);
  expect([props.autoFocus, instance.focus.mock.calls.length]).toEqual(
    Platform.OS === "ios" ? [true, 0] : [false, 1],
  );
});

test("a question from a sheet is answered without a second modal on iOS", async () => {
  await launchApp(withPro(threeYears()), "/more/areas");
  await press("Career");
  await type("Name", "Work");
  await press("Save");
  await settle(1000);
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === "ios" ? 1 : 2);

  await press("Rename");
  expect(currentJournal().lifeAreas[1].name).toBe("Work");
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
});

test("a screen reader hears a field's error, a question score and a new comparison", async () => {
  await launchApp(withPro(threeYears()), "/more/affirmations");
  await press("Add an affirmation");
  await type("Affirmation", "a".repeat(203));
  expect(spoken).toHaveBeenLastCalledWith("3 over the limit");

  await launchApp(NEW_JOURNAL, "/wheel/assess");
  await press("Questions", "radio");
  for (const five of screen.getAllByRole("radio", { name: /^5/ })) fireEvent.press(five);
  expect(spoken).toHaveBeenLastCalledWith("Your answers make 10 out of 10.");

  await launchApp(withPro(threeYears()), "/wheel/compare");
  await press("A year ago", "radio");
  expect(spoken).toHaveBeenLastCalledWith(expect.stringMatching(/^In .*areas? rose/));
});

test("a switch has its name where a phone reads it", async () => {
  await launchApp(NEW_JOURNAL, "/more");
  expect(screen.UNSAFE_getByType(Switch).props.accessibilityLabel).toBe("Monthly reminder");
});

test("a heading that is held to a smaller size is not spaced out on Android", async () => {
  // Both presets have text at 200%.
  await launchApp(NEW_JOURNAL);
  const { lineHeight } = StyleSheet.flatten(screen.getByText("No ratings yet").props.style);
  expect(lineHeight).toBe(Platform.OS === "ios" ? 44 : undefined);
});
