import { withPro } from "@/testing/journals";
import { expect, test } from "@/testing/phone-host/test";
import { HEALTH_ID, LATEST, LOW, reflectionWith, WAY_BACK } from "@/testing/way-back";

const HEALTH = `/wheel/area/${HEALTH_ID}`;
const OLDER_SCORE = /3\.3|6\.7|7\.5|4\.2|5\.8|5\.7/;

test("an area opens on its trend, and a touch brings up the words at a point", async ({
  phone,
}) => {
  await phone.open({ journal: withPro(WAY_BACK), path: HEALTH });
  const chart = phone.role("img", /^Chart: /);
  const pinned = (text: string) => phone.text(text).inside(phone.testId("pinned-words"));
  expect(chart.name()).toBe("Chart: Health 2 points");
  expect(phone.role("textbox")).not.toBeShown();
  expect(phone.text("Sunday walks").obstacle()).toBeUndefined();
  expect(phone.label(/^[\d.]+ out of 10$/).names()).toEqual([
    "9 out of 10",
    "3.3 out of 10",
    "3.3 out of 10",
  ]);

  await chart.tap({ at: { x: 0.1, y: 0.5 } });
  expect(pinned("Sleep through one night")).toBeShown();
  await phone.role("radio", "All").tap();
  await chart.drag({ x: 0.8, y: 0.5 }, { x: 0.1, y: 0.5 });
  expect(pinned("1 Jun 2024 · 7.5")).toBeShown();
  expect(pinned("Nothing written about this area.")).toBeShown();
});

test("writing is one button away, and a month later the story dates what was left unsaved", async ({
  phone,
}) => {
  await phone.open({ journal: WAY_BACK, path: HEALTH });
  await phone.button("Reflect").doubleTap();
  await phone.field("Going well").fill("Early nights");
  await phone.press("Back");
  expect(phone.button("Reflect")).toBeShown();

  await phone.set({ now: "2027-02-06T12:00:00Z" });
  await phone.launch(HEALTH);
  expect(phone.text("Begun on 6 Jan, and not saved yet.").obstacle()).toBeUndefined();
  await phone.press("Finish your reflection");
  await phone.button("Save").doubleTap();
  expect(phone.text("3 reflections")).toBeShown();
  expect(phone.text("Early nights")).toBeShown();
  expect(phone.button("Finish your reflection")).not.toBeShown();
});

test("without Pro, older words are there by their date, and no page gives their scores", async ({
  phone,
}) => {
  await phone.open({ journal: WAY_BACK, path: HEALTH });
  expect(phone.text("5 Apr 2026 · Want to change")).toBeShown();
  const older = ["assessment", "check-in", "focus"].map((page) => `/summary/${page}/${LOW.id}`);
  for (const path of [HEALTH, ...older]) {
    await phone.goTo(path);
    expect(phone.outline(), path).toContain("Ask for help");
    expect(phone.outline(), path).not.toMatch(OLDER_SCORE);
    expect(phone.role("img", /^(Wheel|Chart): /)).not.toBeShown();
  }
});

test("without Pro an older check-in's words are edited and deleted, and buying shows its wheel", async ({
  phone,
}) => {
  await phone.open({ journal: WAY_BACK, path: `/summary/assessment/${LOW.id}` });
  await phone.press("Edit line, focus and values");
  await phone.field("What do you notice?").fill("I asked for help");
  await phone.press("Done");
  expect(phone.text("I asked for help")).toBeShown();
  await phone.role("radio", "Partly").tap();
  await phone.press("Delete the reflection of 5 Apr 2026");
  await phone.press("Delete");
  expect(phone.stored("reflections")).toEqual(WAY_BACK.reflections.slice(1));
  const focus = { ...LOW.focus, outcome: "partly" };
  expect(phone.stored("assessments")[1]).toEqual({ ...LOW, line: "I asked for help", focus });

  await phone.press("Unlock with Pro");
  expect(phone.text("An invented example")).toBeShown();
  expect(phone.text("3 of your check-ins are waiting.")).toBeShown();
  expect(phone.outline()).not.toMatch(OLDER_SCORE);
  await phone.press(/^Buy/);
  expect(phone.role("img", "Wheel: Health 3.3, Career 6.7")).toBeShown();
});

test("5,000 reflections on one assessment show a few at a time on every page", async ({
  phone,
}) => {
  const reflections = Array.from({ length: 5000 }, (_, at) =>
    reflectionWith(LATEST, at, { goingWell: `Thought ${at}` }),
  );
  await phone.open({ journal: withPro({ ...WAY_BACK, reflections }) });
  for (const path of [HEALTH, `/wheel/assessment/${LATEST.id}`, "/wheel/compare"]) {
    await phone.goTo(path);
    if (path.endsWith("compare")) await phone.press(/^Health: /);
    expect(phone.text(/^Thought/).count(), path).toBe(3);
    await phone.press("Show more");
    expect(phone.text(/^Thought/).count(), path).toBe(23);
  }
});
