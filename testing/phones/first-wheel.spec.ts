import { expect, test } from "@/testing/phone-host/test";

test("a first wheel is rated by touch, and is still there after a restart", async ({ phone }) => {
  await phone.open();
  await phone.press("Next");
  await phone.press("Next");
  await phone.press("Start");
  await phone.press("Rate my areas");

  // Health is the wedge just past 12 o'clock.
  await phone.role("img", /^Wheel: /).drag({ x: 0.55, y: 0.38 }, { x: 0.7, y: 0.02 });
  await phone.role("slider", "Career").drag({ x: 0.5, y: 0.5 }, { x: 0.22, y: 0.5 });
  await phone.role("slider", "Environment").tap({ at: { x: 0.78, y: 0.5 } });
  await phone.press("Save");
  expect(phone.stored("assessments")).toMatchObject([{ localDate: "2027-01-06" }]);

  await phone.launch();
  const wheel = /^Wheel: Health 10, Career 2, Finances 5, .*, Environment 8$/;
  expect(phone.role("img", wheel)).toBeShown();
});
