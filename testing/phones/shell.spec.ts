import { withGoal } from "@/testing/goals";
import { NEW_JOURNAL } from "@/testing/journals";
import { expect, test } from "@/testing/phone-host/test";

test("a tab has a role that its phone's screen reader says", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL });
  expect(phone.role("tab").names()).toEqual(["Wheel", "Values", "Compass", "Summary", "More"]);
  expect(phone.role("tab", "Wheel").props().role).toBe(phone.os === "ios" ? "button" : "tab");
  expect(phone.role("tab", "Wheel").isSelected()).toBe(true);
});

test("the tabs leave for a full screen, and return after it", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/wheel/assess" });
  expect(phone.role("tab")).not.toBeShown();
  await phone.goTo("/more");
  expect(phone.role("tab")).toBeShown();
  await phone.tab("Wheel");
  expect(phone.role("tab")).not.toBeShown();
  await phone.back();
  expect(phone.role("tab")).toBeShown();
});

test("covered screens catch up with the journal as they are uncovered", async ({ phone }) => {
  await phone.open({ journal: withGoal(["Buy shoes", "Stretch"]), path: "/summary" });
  await phone.press("New note");
  await phone.field("Note").fill("A quiet day");
  await phone.wait(1000);
  await phone.press("Back");
  expect(phone.text("A quiet day")).toBeShown();

  await phone.tab("Compass");
  await phone.role("checkbox", /^Buy shoes/).tap();
  await phone.tab("Summary");
  expect(phone.button(/^Run 5 km, 1 of 2/)).toBeShown();
});

test("a change of region redraws every screen and keeps the way back", async ({ phone }) => {
  await phone.open({ journal: withGoal([], { targetDate: "2027-06-30" }), path: "/compass" });
  await phone.press(/^Run 5 km/);
  expect(phone.text(/30 Jun 2027/)).toBeShown();
  await phone.moveTo("background");
  await phone.set({ locales: ["en-US"] });
  await phone.moveTo("active");
  expect(phone.text(/Jun 30, 2027/)).toBeShown();
  expect(phone.button("Delete goal")).toBeShown();
  await phone.back();
  expect(phone.button("Add a goal")).toBeShown();
});
