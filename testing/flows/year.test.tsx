import { fireEvent, screen } from "@testing-library/react-native";

import { threeYears, withPro } from "../journals";
import { launchApp, press, relaunchApp, settle } from "../launch-app";
import { phoneStorage } from "../phone-storage";

test("the year opens from Summary, tells its story, and another can be chosen", async () => {
  await launchApp(withPro(threeYears()), "/summary");
  await press("Year in review");
  expect(screen.getByText(/^14 check-ins in 12 months/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Largest dip: Family & Friends, down 6/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Joint largest rise: /)).toHaveLength(2);
  expect(screen.getByText("Met on 20 Jul · 6 steps done")).toBeOnTheScreen();

  await press("2025", "radio");
  expect(screen.getByLabelText("Weakest area: Relationships, Environment")).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/: no check-in$/)).toHaveLength(3);
  await press(/^December: /);
  await press("Check-in on 31 Dec 2025");
  await press("Compare");
  expect(screen.getByRole("button", { name: "Earlier: 31 Dec 2025" })).toBeOnTheScreen();
  await press("Back");
  await press("Back");
  expect(screen.getByText(/^10 check-ins in 9 months/)).toBeOnTheScreen();
});

test("closing answers survive a kill and a failed save, and return the next year", async () => {
  await launchApp(withPro(threeYears()), "/summary/year?year=2025");
  expect(screen.getByRole("button", { name: "Save review" })).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText("What to keep"), "Sunday walks");
  await settle(5000);
  await relaunchApp("/summary/year?year=2025");

  phoneStorage.fault = (call) => (call === "setItem" ? "fail" : undefined);
  await press("Save review");
  expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByLabelText("What to keep")).toHaveDisplayValue("Sunday walks");

  phoneStorage.restart();
  await press("Save review");
  await relaunchApp("/summary/year?year=2026");
  expect(screen.getByText("Closing 2025, you wrote")).toBeOnTheScreen();
  expect(screen.getByText("Sunday walks")).toBeOnTheScreen();
  expect(screen.getByLabelText("What to keep")).toHaveDisplayValue("");
});
