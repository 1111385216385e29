import { GOAL_ID, withGoal } from "@/testing/goals";
import { NEW_JOURNAL } from "@/testing/journals";
import { openPickerDate } from "@/testing/phone-host/modules/date-picker";
import { tapNotification } from "@/testing/phone-host/modules/notifications";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

import { withReminder } from "./reminder-settings";

const journal = withReminder(NEW_JOURNAL);
const assessment = (phone: Phone) => phone.role("slider", "Health");

test("a tap opens a new assessment, from a cold start too, and only once", async ({ phone }) => {
  await phone.open({ journal, path: "/more" });
  await phone.moveTo("background");
  await tapNotification(phone);
  expect(assessment(phone)).toBeShown();

  phone.kill();
  await tapNotification(phone);
  expect(assessment(phone)).toBeShown();
  await phone.launch();
  expect(phone.button("Rate my areas")).toBeShown();
});

test("the time picker opens at the set time, and a tap closes it unchanged", async ({ phone }) => {
  await phone.open({ journal, path: "/more" });
  await phone.press(/^Time: 0?8:05$/);
  expect(openPickerDate(phone)).toEqual(new Date("2027-01-06T08:05Z"));
  await tapNotification(phone);
  expect(openPickerDate(phone)).toBeUndefined();
  expect(assessment(phone)).toBeShown();
  expect(phone.stored("settings").reminderTime).toBe("08:05");
});

test("a tap closes an open sheet, keeping its text, and answers no to a question", async ({
  phone,
}) => {
  await phone.open({ journal: withReminder(withGoal(["Jog"])), path: `/compass/goal/${GOAL_ID}` });
  await phone.press("Edit Jog");
  await phone.field("Step").fill("Jog twice");
  await tapNotification(phone);
  expect(assessment(phone)).toBeShown();

  await phone.press("Back");
  await phone.tab("Compass");
  await phone.press("Edit Jog");
  expect(phone.field("Step").value()).toBe("Jog twice");
  await phone.press("Close");
  await phone.press("Delete goal");
  await tapNotification(phone);
  expect(assessment(phone)).toBeShown();
  expect(phone.stored("goals")).toHaveLength(1);
});

test("a tap closes the paywall, so that nothing is left waiting behind it", async ({ phone }) => {
  await phone.open({ journal, path: "/more" });
  await phone.press("Get Pro");
  await tapNotification(phone);
  expect(assessment(phone)).toBeShown();
  await phone.press("Back");
  await phone.tab("More");
  await phone.press(/^Day/);
  expect(phone.role("radio", "12").isChecked()).toBe(true);
});
