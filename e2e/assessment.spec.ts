import { NEW_JOURNAL, threeYears, withPro } from "@/testing/journals";

import { expect, test } from "./app";
import { onWheel, slider, wheel } from "./wheel-parts";

test("acceptance check 1: a fresh install has an empty wheel, no values and no compass entries", async ({
  app,
  page,
}) => {
  await app.open();
  for (const button of ["Next", "Next", "Start"]) await app.press(button);
  await expect(app.text("No ratings yet")).toBeVisible();
  await expect(app.button("Rate my areas")).toBeVisible();
  await app.expectAccessible();
  await app.tab("Values");
  await expect(app.button(/^Choose/).first()).toBeVisible();
  await expect(app.text(/described/)).toHaveCount(0);
  await app.tab("Compass");
  await expect(page.getByRole("heading", { name: "People" })).toBeVisible();
  await expect(app.button(/^(Delete|Remove)/)).toHaveCount(0);
});

test("acceptance check 2: eight sliders are saved with confetti, and the wheel is kept", async ({
  app,
  page,
}) => {
  await app.open({ journal: NEW_JOURNAL });
  await app.press("Rate my areas");
  await expect(page.getByRole("slider")).toHaveCount(8);
  await app.expectAccessible();
  for (const [at, score] of [7, 6, 0, 10, 9, 2, 3, 5].entries()) {
    await page.getByRole("slider").nth(at).press("Home");
    for (let step = 0; step < score; step++) await page.keyboard.press("ArrowRight");
  }
  await Promise.all([page.getByTestId("confetti").waitFor(), app.press("Save")]);
  await expect(page.getByTestId("confetti")).toHaveCount(0);
  await app.expectAccessible();
  await app.press("Skip");

  await page.reload();
  await expect(wheel(page)).toHaveAccessibleName(
    "Wheel: Health 7, Career 6, Finances 0, Relationships 10, Family & Friends 9, Personal Growth 2, Fun & Recreation 3, Environment 5",
  );
  await expect(app.button(/^6 Jan, Average /)).toBeVisible();
  await app.drag(await onWheel(page, 2, 7));
  await expect(page.getByRole("heading", { name: "Finances" })).toBeVisible();
});

test("acceptance check 3: answering 5, 5 and 3 saves Health as 8.3", async ({ app, page }) => {
  await app.open({ journal: NEW_JOURNAL, path: "/wheel/assess" });
  await page.getByRole("radio", { name: "Questions" }).click();
  await app.expectAccessible();
  for (let area = 0; area < 8; area++) {
    await expect(app.text(`${8 - area} left`)).toBeVisible();
    await expect(app.button("Save")).toBeDisabled();
    for (const [at, answer] of (area === 0 ? [5, 5, 3] : [3, 3, 3]).entries()) {
      await page
        .getByRole("radio", { name: new RegExp(`^${answer}`) })
        .nth(at)
        .click();
    }
    if (area < 7) await app.press("Next");
  }
  await app.press("Save");
  await app.press("Skip");
  await expect(wheel(page)).toHaveAccessibleName(/^Wheel: Health 8.3, Career 5,/);
  await app.press("Health 8.3");
  await expect(app.text("I wake up rested on most days.")).toBeVisible();
});

test("a draft resumes after leaving and after a reload, until Start again", async ({
  app,
  page,
}) => {
  await app.open({ journal: threeYears(), path: "/wheel/assess" });
  await expect(slider(page, "Health")).toHaveAttribute("aria-valuetext", /Unchanged/);
  await slider(page, "Health").press("End");
  await app.press("Back");
  await page.reload();
  await app.press("New assessment");
  await expect(slider(page, "Health")).toHaveAttribute(
    "aria-valuetext",
    "10, Fully satisfied. Was 3",
  );
  await app.press("Start again");
  await expect(slider(page, "Health")).toHaveAttribute("aria-valuenow", "3");
});

test("a double tap on Next turns one area, and Undo ends at the first new answer", async ({
  app,
  page,
}) => {
  await app.open({ journal: NEW_JOURNAL, path: "/wheel/assess" });
  const answer = (figure) => page.getByRole("radio", { name: new RegExp(`^${figure}`) }).first();
  await page.getByRole("radio", { name: "Questions" }).click();
  await app.button("Next").dblclick({ delay: 40 });
  await answer(4).click();
  await expect(app.text("Area 2 of 8")).toBeVisible();

  await app.press("Start again");
  await app.press("Undo");
  await expect(answer(4)).toBeChecked();
  await app.press("Start again");
  await answer(2).click();
  await expect(app.button("Undo")).toHaveCount(0);
});

test("a draft that 1.0.0 stored opens with its date, in both modes", async ({ app, page }) => {
  const [health, career] = NEW_JOURNAL.lifeAreas;
  const draft = {
    mode: "slider",
    sliders: { [career.id]: 2 },
    answers: { [`${health.id} health`]: [5, 5, 3] },
    begunOn: "2027-01-02",
  };
  await app.open({
    journal: NEW_JOURNAL,
    storage: { "wheel-life:draft:assessment": JSON.stringify(draft) },
  });
  await expect(app.text(/You began one on 2 Jan/)).toBeVisible();
  await app.press("Rate my areas");
  await expect(wheel(page)).toHaveAccessibleName(/^Wheel: Health 8.3, Career 2, Finances 5/);
  await expect(app.button("Discard")).toBeVisible();
});

const DAYS = [
  // The clocks go back: 24 hours later is still the same day.
  {
    timezoneId: "America/Los_Angeles",
    first: "2026-11-01T07:10:00Z",
    second: "2026-11-02T07:40:00Z",
    days: ["2026-11-01"],
  },
  // The clocks go forward: 23 hours later is the next day.
  {
    timezoneId: "Europe/London",
    first: "2027-03-28T00:10:00Z",
    second: "2027-03-28T23:10:00Z",
    days: ["2027-03-28", "2027-03-29"],
  },
  {
    timezoneId: "Asia/Tokyo",
    first: "2026-12-31T14:50:00Z",
    second: "2026-12-31T15:10:00Z",
    days: ["2026-12-31", "2027-01-01"],
  },
];
for (const { timezoneId, first, second, days } of DAYS) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test("one assessment is kept for each local day", async ({ app, page }) => {
      await app.open({ journal: NEW_JOURNAL, path: "/wheel/assess", now: first });
      await app.press("Save");
      await app.press("Skip");
      await page.clock.setSystemTime(second);
      await app.press("New assessment");
      await slider(page, "Health").press("End");
      await app.press("Save");
      if (days.length === 1) {
        await expect(page.getByRole("dialog")).toContainText("Replace today's assessment?");
        await app.expectAccessible();
        await app.press("Replace");
      } else await app.press("Skip");
      await expect(wheel(page)).toHaveAccessibleName(/Health 10/);
      expect((await app.stored("assessments")).map(({ localDate }) => localDate)).toEqual(days);
    });
  });
}

test("only Pro shows the change since last time", async ({ app }) => {
  await app.open({ journal: threeYears() });
  await expect(app.button("Health 3")).toBeVisible();
  await expect(app.text(/since |[+−]\d/)).toHaveCount(0);
  await app.open({ journal: withPro(threeYears()) });
  await expect(app.button("Health 3, down 1")).toBeVisible();
  await expect(app.text("−0.2")).toBeVisible();
  await app.expectAccessible();
});
