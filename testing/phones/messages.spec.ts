import { GOAL_ID, withGoal } from "@/testing/goals";
import { NEW_JOURNAL } from "@/testing/journals";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

const GOAL = { journal: withGoal(["Buy shoes", "Stretch"]), path: `/compass/goal/${GOAL_ID}` };

async function deleteStep(phone: Phone): Promise<void> {
  await phone.open(GOAL);
  await phone.press(/^Edit.* Stretch$/);
  await phone.press("Delete step");
  expect(phone.button("Undo")).toBeShown();
}

test("Undo neither covers nor moves Next, and goes at the first new answer", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/wheel/assess" });
  await phone.role("radio", "Questions").tap();
  await phone.role("radio", /^4, /).nth(0).tap();
  const next = phone.button("Next");
  const place = next.box();
  await phone.press("Start again");
  expect(phone.button("Undo").obstacle()).toBeUndefined();
  expect(next.obstacle()).toBeUndefined();
  expect(next.box()).toEqual(place);

  await phone.role("radio", /^2, /).nth(0).tap();
  expect(phone.button("Undo")).not.toBeShown();
});

test("a message goes with its screen, and does not come back with it", async ({ phone }) => {
  await deleteStep(phone);
  await phone.tab("More");
  expect(phone.button("Undo")).not.toBeShown();
  await phone.tab("Compass");
  expect(phone.button("Undo")).not.toBeShown();
});

test("Undo goes when the goal is archived", async ({ phone }) => {
  await deleteStep(phone);
  await phone.press("Archive");
  expect(phone.button("Undo")).not.toBeShown();
});

test("a message shown on the way out belongs to the next screen, and passes", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/wheel/reflect" });
  await phone.field("Going well").fill("Sleep");
  await phone.press("Save");
  expect(phone.button("Rate my areas")).toBeShown();
  expect(phone.button("OK")).toBeShown();
  await phone.wait(6000);
  expect(phone.button("OK")).not.toBeShown();
});

test("a failure is no longer said once a save succeeds", async ({ phone }) => {
  await phone.open(GOAL);
  phone.storage.fault = () => "fail";
  await phone.role("checkbox", /^Stretch/).tap();
  expect(phone.text(/^Couldn't save that/)).toBeShown();
  phone.storage.restart();
  await phone.role("checkbox", /^Stretch/).tap();
  expect(phone.text(/^Couldn't save that/)).not.toBeShown();
});

test("in a sheet it leaves Save and the field clear of it and the keyboard", async ({ phone }) => {
  await phone.open(GOAL);
  await phone.field("New step").fill("Run");
  await phone.press(/^Edit.* Stretch$/);
  expect(phone.keyboardIsUp).toBe(true);
  await phone.field("Step").fill("Stretch daily");
  phone.storage.fault = (_call, key) => (key.endsWith(":steps") ? "fail" : undefined);
  await phone.press("Save");
  expect(phone.text(/^Couldn't save that/)).toBeShown();
  expect(phone.button("Save").obstacle()).toBeUndefined();
  expect(phone.field("Step").obstacle()).toBeUndefined();
});
