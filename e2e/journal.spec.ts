import { readFile } from "node:fs/promises";

import { EVERY_TEXT } from "@/testing/every-text";
import { threeYears, withPro } from "@/testing/journals";

import { expect, test } from "./app";

test("a search is marked, narrowed and cleared", async ({ app, page }) => {
  await app.open({ journal: EVERY_TEXT, path: "/summary/journal?q=MEAN" });
  await expect(app.text("4 found")).toBeVisible();
  await expect(page.getByTestId("match")).toHaveText(["mean", "mean", "mean", "mean"]);
  await app.expectAccessible();

  await app.press("Any year");
  await page.getByRole("radio", { name: "2025" }).click();
  await expect(app.text("1 found")).toBeVisible();
  await app.press("Any area");
  await app.expectAccessible();
  await page.getByRole("radio", { name: "Health" }).click();
  await expect(app.text("Nothing found")).toBeVisible();
  await app.expectAccessible();

  await app.press("Search everything");
  await app.press("Clear search");
  await page.keyboard.type("wistful");
  await expect(page.getByTestId("match")).toHaveText(["wistful"]);
  expect(page.url()).not.toContain("wistful");
});

test("without Pro, only the latest check-in has its wheel", async ({ app }) => {
  for (const isPro of [false, true]) {
    await app.open({ journal: withPro(EVERY_TEXT, isPro), path: "/summary/journal" });
    await app.press("Any kind");
    await app.page.getByRole("radio", { name: "Check-ins" }).click();
    await expect(app.button(/6 Dec 2026$/).locator("svg")).toHaveCount(1);
    await expect(app.button(/4 Jan 2026$/).locator("svg")).toHaveCount(Number(isPro));
  }
});

test("the timeline scrolls to its first month, and Back keeps the place", async ({ app, page }) => {
  await app.open({ journal: threeYears(), path: "/summary/journal" });
  await app.press("Any kind");
  await page.getByRole("radio", { name: "Notes" }).click();
  const oldest = app.button(/ 5 Jan 2024$/);
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(oldest).toBeInViewport({ timeout: 50 });
  }).toPass({ intervals: [100] });
  await oldest.click();
  await expect(app.field("Note")).toBeVisible();
  await page.goBack();
  await expect(oldest).toBeInViewport();
});

test("both files download in one press", async ({ app, page }) => {
  await app.open({ journal: withPro(EVERY_TEXT), path: "/more/safe" });
  for (const button of ["Everything as text", "Scores as a table"]) {
    const [download] = await Promise.all([page.waitForEvent("download"), app.press(button)]);
    expect(await readFile(await download.path(), "utf8")).toContain("«older line»");
    await expect(app.text(download.suggestedFilename()).first()).toBeVisible();
  }
  await app.expectAccessible();
});
