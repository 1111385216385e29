import { fireEvent, screen } from "@testing-library/react-native";

import { assessmentOn, NEW_JOURNAL, threeYears, withPro } from "../journals";
import { launchApp, press, relaunchApp } from "../launch-app";

const THREE = withPro({
  ...NEW_JOURNAL,
  assessments: [
    assessmentOn("2026-01-10", [3, 6]),
    assessmentOn("2026-02-10", [5, 6]),
    assessmentOn("2026-06-10", [7, 5.2]),
  ],
});

test("History reads a touched date, and its list compares and deletes", async () => {
  await launchApp(THREE, "/wheel/history");
  const chart = screen.getByRole("img", { name: "Chart: Health 3 points, Career 3 points" });
  const touch = { nativeEvent: { pageX: 50, pageY: 300, locationX: 20 } };
  fireEvent(screen.getByTestId("scrubber"), "responderGrant", touch);
  fireEvent(screen.getByTestId("scrubber"), "responderRelease", touch);
  await press("Health: 3", "checkbox");
  expect(chart).toHaveAccessibleName("Chart: Health 3 points");

  await press("Compare 10 Jan 2026");
  expect(screen.getByRole("button", { name: "Health: 3 to 7, up 4" })).toBeOnTheScreen();
  await press("Back");
  await press("Delete 10 Feb 2026");
  await press("Delete");

  await relaunchApp("/wheel/compare");
  expect(screen.getByRole("button", { name: "Earlier: 10 Jan 2026" })).toBeOnTheScreen();
});

test("Compare takes a picked assessment, and a row opens to the user's words", async () => {
  const journal = withPro(threeYears());
  await launchApp(journal, `/wheel/compare?from=${journal.assessments[0].id}`);
  await press(/^Career: 5.8 to 10, up 4.2/);
  expect(screen.getByText(journal.reflections[0].goingWell)).toBeOnTheScreen();

  await press(/^Later: /);
  await press(/^20 Nov 2026/, "radio");
  expect(screen.getByRole("button", { name: /^Career: 5.8 to 9, up 3.2/ })).toBeOnTheScreen();
});

test("a past assessment shows its wheel and what was written with it", async () => {
  const journal = withPro(threeYears());
  await launchApp(journal, `/wheel/assessment/${journal.assessments[0].id}`);
  expect(screen.getByRole("img", { name: /^Wheel: Health 7.5, Career 5.8/ })).toBeOnTheScreen();
  expect(screen.getByText(journal.reflections[0].toChange)).toBeOnTheScreen();
});
