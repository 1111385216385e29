import { readFileSync } from "node:fs";

import { inventJournal } from "@/testing/invent-journal";
import { assessmentOn, NEW_JOURNAL, threeYears, withPro } from "@/testing/journals";

import { expect, test } from "./app";

interface ExpectedYear {
  assessments: number;
  months: number;
  average: number;
  areas: Record<string, { average: number; ratings: number }>;
  best: string[];
  weakest: string[];
  stepsCompleted: number;
}

const EXPECTED: Record<string, ExpectedYear> = JSON.parse(
  readFileSync("testing/fixtures/three-years.expected.json", "utf8"),
).years;

for (const timezoneId of ["America/Los_Angeles", "Asia/Tokyo"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId, viewport: { width: 1024, height: 768 } });

    test("every expected figure is on the screen", async ({ app, page }) => {
      await app.open({ journal: withPro(threeYears()), path: "/summary" });
      await app.press("Year in review");
      await expect(page.getByRole("radio", { name: "2026" })).toBeChecked();
      for (const [year, expected] of Object.entries(EXPECTED)) {
        await page.getByRole("radio", { name: year }).click();
        await expect(page).toHaveURL(`/summary/year?year=${year}`);
        await expect(
          app.text(`${expected.assessments} assessments in ${expected.months} months.`),
        ).toBeVisible();
        for (const [label, shown] of Object.entries({
          Average: expected.average.toFixed(1),
          "Steps done": String(expected.stepsCompleted),
          "Best area": expected.best.join(", "),
          "Weakest area": expected.weakest.join(", "),
        })) {
          await expect(page.getByLabel(`${label}: ${shown}`, { exact: true })).toContainText(shown);
        }
        const areas = Object.entries(expected.areas);
        for (const [name, { average, ratings }] of areas) {
          const label = new RegExp(
            `^${name}: average ${average.toFixed(1)}.*, from ${ratings} scores$`,
          );
          await expect(page.getByLabel(label)).toContainText(average.toFixed(1));
        }
        const wedges = areas.map(([name, { average }]) => `${name} ${average.toFixed(1)}`);
        await expect(page.getByRole("img", { name: /^Wheel:/ })).toHaveAccessibleName(
          `Wheel: ${wedges.join(", ")}`,
        );
      }
    });
  });
}

test("a long journal: any year, a month's wheel, every step, and the closing prompts", async ({
  app,
  page,
}) => {
  await app.open({ journal: withPro(inventJournal("diligent", 10)), path: "/summary/year" });
  await app.press("All years");
  await app.expectAccessible();
  await page.getByRole("dialog").getByRole("radio", { name: "2019" }).click();
  await expect(app.text("2019 in your own words")).toBeVisible();

  await app.press("What you set out to do");
  const goals = page.getByRole("heading", { level: 3 });
  await expect(goals).toHaveCount(3);
  await app.press("Show more goals");
  await expect(goals.nth(6)).toBeVisible();
  await app.press("Close");
  await app.press(/^March: /);
  await app.expectAccessible();
  await app.press("Close");

  await app.field("One focus for next year").fill("Sleep");
  await app.button("Save review").dblclick();
  await expect(page.locator("#announcements")).toHaveText("Your 2019 review is saved.");
  expect((await app.stored("reviews")).filter(({ yearEnd }) => yearEnd)).toMatchObject([
    { yearEnd: { year: 2019, focus: "Sleep" } },
  ]);
  await app.expectAccessible();

  await app.press("Compare first and last assessment");
  await expect(app.button(/^Earlier: \d+ Jan 2019/)).toBeVisible();
  await expect(app.button(/^Later: \d+ Dec 2019/)).toBeVisible();
  await app.press("Back");
  await expect(page).toHaveURL("/summary/year?year=2019");
});

test("a year with no assessment still shows its steps", async ({ app, page }) => {
  await app.open({ journal: withPro({ ...threeYears(), assessments: [] }), path: "/summary/year" });
  await expect(app.text("No assessments in 2026.")).toBeVisible();
  await expect(page.getByLabel("Steps done: 17")).toBeVisible();
  await expect(app.text("Learn five songs by heart")).toBeVisible();
  await expect(page.getByLabel(/^(Best area|Average):/)).toHaveCount(0);
  await app.expectAccessible();
});

test("one assessment in a year under way claims no movement", async ({ app, page }) => {
  const assessments = [assessmentOn("2027-01-02", [5, 5, 5, 5, 5, 5, 5, 5])];
  await app.open({ journal: withPro({ ...NEW_JOURNAL, assessments }), path: "/summary/year" });
  await expect(app.text("1 assessment so far, on 2 Jan.")).toBeVisible();
  await expect(app.text("All areas are equal, at 5.0")).toBeVisible();
  await expect(app.text("2027 in your own words")).toBeVisible();
  await expect(page.getByLabel(/^(Largest|The way back)/)).toHaveCount(0);
  await expect(page.getByLabel(/: still to come$/)).toHaveCount(11);
});

test("without Pro a link meets the paywall, then a lock that shows no figure", async ({
  app,
  page,
}) => {
  await app.open({ journal: threeYears(), path: "/summary/year?year=2025" });
  await expect(page).toHaveURL("/paywall?feature=year");
  await app.press("Back");
  await expect(app.text("36 assessments are waiting.")).toBeVisible();
  await expect(page.getByLabel(/average|^Wheel:/i)).toHaveCount(0);
  await app.expectAccessible();
});
