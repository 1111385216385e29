import { LIST_NAMES } from "@/lib/journal/schema";
import { GOAL_ID, withGoal } from "@/testing/goals";
import { inventJournal } from "@/testing/invent-journal";
import { assessmentOn, NEW_JOURNAL, withPro } from "@/testing/journals";
import { ownPro } from "@/testing/phone-host/modules/billing";
import { notificationsOf } from "@/testing/phone-host/modules/notifications";
import { expect, test } from "@/testing/phone-host/test";
import { descendants } from "@/testing/phone-host/views/view";

/** It has five chosen values. */
const ONE_YEAR = inventJournal("brief", 1);

test("1. A fresh install is empty after onboarding", async ({ phone }) => {
  await phone.open();
  expect(phone.text("Your life, at a glance")).toBeShown();
  await phone.press("Next");
  expect(phone.text(/no account, server or analytics/)).toBeShown();
  await phone.press("Next");
  expect(phone.text(/not a medical device/)).toBeShown();
  await phone.press("Start");
  expect(phone.role("tab").names()).toEqual(["Wheel", "Values", "Compass", "Summary", "More"]);

  await phone.launch();
  expect(phone.role("tab", "Wheel").isSelected()).toBe(true);
  expect(phone.text("No ratings yet")).toBeShown();
  await phone.tab("Values");
  expect(phone.button("Choose values")).toBeShown();
  await phone.tab("Compass");
  expect(phone.text("No goals here yet")).toBeShown();
});

test("2. Eight sliders make a wheel of eight scores, with confetti", async ({ phone }) => {
  const scores = [1, 2, 3, 4, 6, 7, 8, 9];
  const rated = NEW_JOURNAL.lifeAreas.map(({ name }, at) => ({ name, score: scores[at] ?? 0 }));
  await phone.open({ journal: NEW_JOURNAL });
  await phone.press("Rate my areas");
  for (const { name, score } of rated) {
    await phone.role("slider", name).tap({ at: { x: 0.04 + score * 0.092, y: 0.5 } });
  }
  await phone.press("Save");
  expect(phone.testId("confetti")).toBeShown();
  await phone.press("Skip");

  const spoken = rated.map(({ name, score }) => `${name} ${score}`).join(", ");
  expect(phone.role("img", `Wheel: ${spoken}`)).toBeShown();
  await phone.wait(5000);
  expect(phone.testId("confetti")).not.toBeShown();
});

test("3. Answers of 5, 5 and 3 make 8.3", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/wheel/assess" });
  await phone.role("radio", "Questions").tap();
  for (let area = 0; area < 8; area++) {
    if (area > 0) await phone.press("Next");
    for (const [statement, answer] of [/^5/, /^5/, area === 0 ? /^3/ : /^5/].entries()) {
      await phone.role("radio", answer).nth(statement).tap();
    }
  }
  await phone.press("Save");
  await phone.launch();
  expect(phone.role("img", /^Wheel: Health 8.3, Career 10,/)).toBeShown();
});

test("4. A sixth value opens the paywall", async ({ phone }) => {
  await phone.open({ journal: ONE_YEAR, path: "/values/choose" });
  await phone.role("checkbox", /^Love/).tap();
  expect(phone.button(/^Buy/)).toBeShown();
  await phone.back();
  expect(phone.role("checkbox", /^Love/).isChecked()).toBe(false);
  expect(phone.stored("chosenValues")).toEqual(ONE_YEAR.chosenValues);
});

test("5. Ticking both steps completes the goal", async ({ phone }) => {
  await phone.open({ journal: withGoal(["Buy shoes", "Jog"]), path: `/compass/goal/${GOAL_ID}` });
  for (const step of [/^Buy shoes/, /^Jog/]) await phone.role("checkbox", step).tap();
  expect(phone.stored("goals")).toMatchObject([{ status: "done" }]);
  await phone.tab("Summary");
  expect(phone.button(/^Run 5 km.*Completed/)).toBeShown();
});

test("6. The 3y tab is locked without Pro", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/compass" });
  await phone.label(/^3y.*(locked|Pro)/).tap();
  expect(phone.button(/^Buy/)).toBeShown();
});

test("7. A purple Spirit gives a ninth slider", async ({ phone }) => {
  await phone.open({ journal: withPro(NEW_JOURNAL), path: "/more" });
  await phone.press(/^Life areas/);
  await phone.press("Add area");
  await phone.field("Name").fill("Spirit");
  await phone.role("radio", "Purple").tap();
  await phone.press("Save");
  await phone.tab("Wheel");
  await phone.press("Rate my areas");
  expect(phone.role("slider").count()).toBe(9);
  expect(phone.role("slider").nth(-1).name()).toBe("Spirit");
});

test("8. History draws three points for each area, and Compare the differences", async ({
  phone,
}) => {
  const assessments = [5, 4, 7].map((health, at) =>
    assessmentOn(`2026-1${at}-01`, [health, 6, 6, 6, 6, 6, 6, 6]),
  );
  await phone.open({ journal: withPro({ ...NEW_JOURNAL, assessments }) });
  await phone.press(/^History/);
  const points = descendants(phone.app.tree.root)
    .filter(({ props }) => props.testID === "points")
    .map(({ props }) => String(props.d).match(/M/g)?.length);
  expect(points).toEqual(Array(8).fill(3));

  await phone.back();
  await phone.press(/^Compare/);
  expect(phone.label(/^Health: 4 to 7, up 3/)).toBeShown();
  expect(phone.label(/^Career: 6 to 6, unchanged/)).toBeShown();
});

test("9. A denied reminder goes back off, with a way to the settings", async ({ phone }) => {
  notificationsOf(phone).answer = "denied";
  await phone.open({ journal: NEW_JOURNAL, path: "/more" });
  await phone.role("switch", "Monthly reminder").tap();
  expect(notificationsOf(phone).prompts).toBe(1);
  expect(phone.role("switch", "Monthly reminder").isChecked()).toBe(false);
  expect(phone.button("Open system settings")).toBeShown();
});

test("10. A backup restores every record after a reinstall, but not Pro", async ({ phone }) => {
  ownPro(phone);
  await phone.open({ journal: withPro(ONE_YEAR), path: "/more" });
  await phone.press("Export backup");
  const [backup] = phone.files.shared;

  await phone.open();
  for (const step of ["Next", "Next", "Start"]) await phone.press(step);
  await phone.tab("More");
  phone.files.nextPick = backup?.bytes;
  await phone.press("Import backup");
  await phone.press("Replace");
  await phone.launch("/more");
  for (const name of LIST_NAMES) expect(phone.stored(name)).toMatchObject([...ONE_YEAR[name]]);
  expect(phone.stored("settings").isPro).toBe(false);

  await phone.button("Restore purchase").nth(0).tap();
  expect(phone.stored("settings").isPro).toBe(true);
});

test("11. Another app's JSON is refused, and changes nothing", async ({ phone }) => {
  await phone.open({ journal: ONE_YEAR, path: "/more" });
  const before = phone.storage.entries;
  phone.files.nextPick = Buffer.from('{"name": "shopping", "items": ["tea"]}');
  await phone.press("Import backup");
  expect(phone.text("Not a valid backup")).toBeShown();
  expect(phone.storage.entries).toEqual(before);
});

test("12. Breathing with no words runs five cycles of 12 seconds", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/values/breathe" });
  await phone.button("Start").tap({ settle: 100 });
  for (let cycle = 1; cycle <= 5; cycle++) {
    for (const wait of [11_800, 200]) {
      expect(phone.text("Breathe in / Breathe out")).toBeShown();
      expect(phone.label(`Cycle ${cycle} of 5`)).toBeShown();
      await phone.wait(wait);
    }
  }
  expect(phone.text("Breathe in / Breathe out")).not.toBeShown();
  expect(phone.button("Done")).toBeShown();
});
