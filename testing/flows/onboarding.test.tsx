import { screen } from "@testing-library/react-native";

import { launchApp, press, relaunchApp } from "../launch-app";

test("onboarding shows three cards once, then the tabs", async () => {
  await launchApp();
  expect(screen.getByText("Your life, at a glance")).toBeOnTheScreen();
  await press("Next");
  expect(screen.getByText(/no account, server or analytics/)).toBeOnTheScreen();
  await press("Next");
  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
  await press("Start");
  expect(screen.getAllByRole("tab")).toHaveLength(5);

  await relaunchApp();
  expect(screen.getByRole("tab", { name: "Wheel" })).toBeSelected();
});
