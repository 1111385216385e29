import { assessmentOn, NEW_JOURNAL, withPro } from "@/testing/journals";
import { expect, test } from "@/testing/phone-host/test";

const FORM = { journal: NEW_JOURNAL, path: "/wheel/assess" };
const scoresIn = (phone, at = 0) => Object.values(phone.stored("assessments")[at].scores);

test("a screen reader rates and saves, and is led to the lowest area", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL, screenReader: true });
  await phone.press("Rate my areas");
  await phone.role("slider", "Health").act("increment");
  await phone.role("slider", "Health").act("increment");
  await phone.role("slider", "Career").act("decrement");
  await phone.press("Save");
  expect(phone.label("Step 1 of 3").hasReaderFocus()).toBe(true);
  await phone.press("Next");
  expect(phone.role("heading", "Career")).toBeShown();

  await phone.launch();
  expect(phone.role("img", /^Wheel: Health 7, Career 4, Finances 5/)).toBeShown();
});

test("Questions turns one area at a double tap, takes the focus along and saves the answers", async ({
  phone,
}) => {
  await phone.open({ ...FORM, screenReader: true });
  await phone.role("radio", "Questions").tap();
  for (let area = 1; area <= 8; area++) {
    if (area > 1) {
      await phone.button("Next").doubleTap();
      expect(phone.text(`Area ${area} of 8`)).toBeShown();
      expect(phone.testId("area-heading").hasReaderFocus()).toBe(true);
    }
    expect(phone.button("Save").isDisabled()).toBe(true);
    for (const at of [0, 1, 2]) await phone.role("radio", "4, Mostly true").nth(at).tap();
  }
  await phone.press("Save");
  expect(scoresIn(phone)).toEqual(Array(8).fill(7.5));
});

test("a draft survives a kill, and a double tap saves it once", async ({ phone }) => {
  await phone.open(FORM);
  await phone.role("slider", "Finances").act("increment");
  await phone.wait(1000);

  await phone.launch(FORM.path);
  await phone.button("Save").doubleTap();
  expect(phone.stored("assessments")).toHaveLength(1);
  expect(scoresIn(phone)[2]).toBe(6);
  expect(phone.text("Replace today's assessment?")).not.toBeShown();
});

test("a failed save says so, is taken back and keeps the scores", async ({ phone }) => {
  await phone.open(FORM);
  await phone.role("slider", "Health").act("increment");
  phone.storage.fault = (_call, key) => (key === "wheel-life:assessments" ? "fail" : undefined);
  await phone.press("Save");
  expect(phone.text(/Couldn't save that/)).toBeShown();

  phone.storage.fault = () => undefined;
  await phone.press("Save");
  expect(phone.stored("assessments")).toHaveLength(1);
  expect(scoresIn(phone)[0]).toBe(6);
});

test("after a failed read nothing is written until Try again succeeds", async ({ phone }) => {
  await phone.install({ journal: NEW_JOURNAL });
  phone.storage.fault = (_call, key) => (key === "wheel-life:notes" ? "fail" : undefined);
  await phone.launch(FORM.path);
  expect(phone.text(/could not be read/)).toBeShown();
  await phone.role("slider", "Health").act("increment");
  await phone.press("Save");
  await phone.wait(1000);
  expect(phone.storage.writes).toBe(0);

  phone.storage.fault = () => undefined;
  await phone.press("Try again");
  await phone.press("Save");
  expect(scoresIn(phone)[0]).toBe(6);
});

test("the form has no tab bar, shows the area in hand, and takes its date from the picker", async ({
  phone,
}) => {
  const assessments = [assessmentOn("2026-12-05", [8.3, 6])];
  await phone.open({ journal: withPro({ ...NEW_JOURNAL, assessments }) });
  await phone.press("New assessment");
  expect(phone.role("tab", "Wheel")).not.toBeShown();
  await phone.role("img", /^Wheel: /).tap({ at: { x: 0.4, y: 0.25 } });
  expect(phone.text(/^Your home, your neighbourhood/).obstacle()).toBeUndefined();

  await phone.pickWhen("Date", "2024-02-29T12:00");
  await phone.press("Save");
  expect(phone.stored("assessments")[1].localDate).toBe("2024-02-29");
  expect(scoresIn(phone, 1)).toEqual([5, 5, 5, 5, 5, 5, 5, 7]);
  expect(phone.role("tab", "Wheel")).toBeShown();
  expect(phone.role("img", /^Wheel: Health 8.3/)).toBeShown();
});

test("a drag moves the slider that it began on, and one that began on a name moves none", async ({
  phone,
}) => {
  const along = (...across: number[]) => across.map((x) => ({ x, y: 0.5 }));
  await phone.open(FORM);
  await phone.role("slider", "Health").tap({ at: { x: 0.87, y: 0.5 } });
  await phone.role("slider", "Career").drag({ x: 0.5, y: 0.5 }, ...along(0.4, 0.22));
  await phone.button("About this area: Finances").drag({ x: 0.5, y: 0.5 }, ...along(0.7, 0.9));
  await phone.role("slider", "Finances").drag({ x: 0.9, y: 0.5 }, { x: 0.9, y: -1 });
  await phone.press("Save");
  expect(scoresIn(phone)).toEqual([9, 2, 5, 5, 5, 5, 5, 5]);
});
