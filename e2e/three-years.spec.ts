import type { Locator } from "@playwright/test";

import { type App, expect, test } from "./app";

// One journal, made through the screens from a fresh install. Each visit is a new launch.
// The check-ins from one month to the next are in fourteen-months.spec.ts.

const PIANO = "Play the piano again";

const wheel = ({ page }: App): Locator => page.getByRole("img", { name: /^Wheel: / });
const box = ({ page }: App, name: string): Locator =>
  page.getByRole("checkbox", { name: new RegExp(`^${name}`) });

async function visit({ page }: App, day: string): Promise<void> {
  await page.clock.setSystemTime(`${day}T19:30:00Z`);
  await page.goto("/");
}

/** Leaving sooner could cut off a save, which is not what this journey is about. */
async function saved({ page }: App, text: string): Promise<void> {
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain(text);
}

function storeSays({ page }: App, owned: boolean): Promise<void> {
  const script = JSON.stringify({ owned, outcome: "success" });
  return page.evaluate((json) => localStorage.setItem("wheel-life:local-store", json), script);
}

/** Moves each named slider by so many steps from where it starts. */
async function nudge({ page }: App, moves: Record<string, number>): Promise<void> {
  for (const [name, steps] of Object.entries(moves)) {
    const slider = page.getByRole("slider", { name, exact: true });
    for (let step = 0; step < Math.abs(steps); step++) {
      await slider.press(steps > 0 ? "ArrowRight" : "ArrowLeft");
    }
  }
}

async function rate(app: App, moves: Record<string, number>, toChange?: string): Promise<void> {
  await app.press(/^(New assessment|Rate my areas)$/);
  await nudge(app, moves);
  await app.press("Save");
  if (!toChange) return app.press("Skip");
  await app.press("Next");
  await app.field("Want to change").fill(toChange);
  await app.press("Save");
  await expect(app.field("Want to change")).toBeHidden();
  await app.press("Skip");
}

async function firstEvening(app: App): Promise<void> {
  await app.open({ now: "2024-01-07T20:00:00Z" });
  for (const button of ["Next", "Next", "Start"]) await app.press(button);
  await rate(app, { Career: 2, "Fun & Recreation": -2 }, PIANO);
  await expect(app.text(/^Highest: \W*Career\W+Most room: \W*Fun & Recreation/)).toBeVisible();

  await app.press("Fun & Recreation 3");
  await app.press("Make this a goal");
  await app.press("Save");
  await app.field("New step").fill("Tune it");
  await app.press("Add step");
  await app.press("Back");
  await expect(app.button(`${PIANO}, 0 of 1 step done, Fun & Recreation`)).toBeVisible();
  await expect(app.page).toHaveURL(/\/wheel\/area\//);

  await app.tab("Values");
  await app.press("Choose values");
  for (const word of ["Honesty", "Courage"]) await box(app, word).click();
  await app.press("Done");
  await app.press(/Courage/);
  await app.field("What it means to me").fill("Doing it while afraid");
  await app.press("Done");
  await expect(app.text("1 of 2 described")).toBeVisible();
  await saved(app, "Doing it while afraid");
}

async function buyingPro(app: App): Promise<void> {
  await visit(app, "2024-07-14");
  await rate(app, { Health: 1, Career: -3, "Fun & Recreation": 1 });
  await app.press("See what changed");
  await expect(app.text("2 of your check-ins are waiting.")).toBeVisible();
  await app.press(/^Buy Pro/);
  await expect(app.page.getByLabel(/^Career: 7 to 4, down 3/)).toBeVisible();
  await expect(app.page.getByLabel(/^Finances: 5 to 5, unchanged/)).toBeVisible();
}

async function changingAreasAndValues(app: App): Promise<void> {
  await visit(app, "2025-01-12");
  await app.tab("More");
  await app.press(/^Life areas/);
  await app.press("Add area");
  await app.field("Name").fill("Spirit");
  for (const button of ["Save", "Environment", "Deactivate"]) await app.press(button);
  await app.tab("Wheel");
  await expect(app.button("Environment 5")).toBeVisible();
  await rate(app, { Spirit: -2 }, "Sit quietly each morning");

  await app.tab("Values");
  await app.press("Change");
  for (const word of ["Courage", "Patience"]) await box(app, word).click();
  await app.press("Done");
  await app.press(/^Past values/);
  await expect(app.button(/Courage.*Doing it while afraid.*let go 12 Jan 2025/)).toBeVisible();

  await visit(app, "2026-01-02");
  await app.tab("Summary");
  await app.press("Year in review");
  await app.field("One focus for next year").fill("Sleep before midnight");
  await app.press("Save review");
  await app.press("Back");
  await expect(app.button("Sleep before midnight Closing 2025")).toBeVisible();
}

async function newPhone(app: App): Promise<void> {
  const { page } = app;
  await app.tab("More");
  const [download] = await Promise.all([page.waitForEvent("download"), app.press("Export backup")]);

  await app.open({ now: "2026-03-08T19:30:00Z" });
  await storeSays(app, true);
  for (const button of ["Next", "Next"]) await app.press(button);
  const [picker] = await Promise.all([
    page.waitForEvent("filechooser"),
    app.press("Import backup"),
  ]);
  await picker.setFiles(await download.path());
  await expect(page.getByRole("dialog")).toContainText("9 life areas, 3 assessments");
  await app.press("Replace");
  await expect(wheel(app)).toHaveAccessibleName(/Environment not rated$/);

  await app.tab("More");
  await app.press("Restore purchase");
  await expect(app.text("Pro is yours")).toBeVisible();
  await app.tab("Wheel");
  await expect(wheel(app)).toHaveAccessibleName(/Spirit 3$/);
  await rate(app, { Health: 1, Spirit: 1 });
  await expect(app.button("Spirit 4, up 1")).toBeVisible();
}

async function refund(app: App): Promise<void> {
  await storeSays(app, false);
  await visit(app, "2026-12-06");
  await expect(app.text("Everything you wrote is still here.").first()).toBeVisible();
  await expect(app.button("Health 7")).toBeVisible();
  await app.press("Spirit 4");
  await expect(app.text("Sit quietly each morning").first()).toBeVisible();
  await app.press("Back");
  await rate(app, { Health: 2 });

  await app.tab("Compass");
  await app.press(new RegExp(`^${PIANO}`));
  await box(app, "Tune it").click();
  await expect.poll(() => app.stored("goals")).toMatchObject([{ status: "done" }]);
}

async function secondOfJanuary(app: App): Promise<void> {
  await visit(app, "2027-01-02");
  await app.tab("Summary");
  await app.press("Year in review");
  await app.press(/^Buy Pro/);
  await expect(app.page.getByRole("radio", { name: "2026" })).toBeChecked();
  await expect(app.text("2 assessments in 2 months.")).toBeVisible();
  for (const label of [
    /^Health: average 8\.0, up 2\.0/,
    /^Spirit: average 4\.0/,
    /^Best area: Health$/,
    /^Weakest area: Career, Fun & Recreation, Spirit$/,
    /^Steps done: 1$/,
  ]) {
    await expect(app.page.getByLabel(label)).toBeVisible();
  }
  await expect(app.text("Closing 2025, you wrote")).toBeVisible();
}

test("three years, from the first evening to the review on 2 January", async ({ app }) => {
  test.slow();
  await test.step("the first evening", () => firstEvening(app));
  await test.step("buying Pro", () => buyingPro(app));
  await test.step("changing areas and values", () => changingAreasAndValues(app));
  await test.step("a new phone", () => newPhone(app));
  await test.step("a refund", () => refund(app));
  await test.step("the review on 2 January", () => secondOfJanuary(app));
});
