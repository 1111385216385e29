import type { Page } from "@playwright/test";

import { pageHtml } from "@/lib/documents/pdf/page";
import { summaryDocument } from "@/lib/documents/pdf/summary-document";
import { yearDocument } from "@/lib/documents/pdf/year-document";
import { threeYears, withPro } from "@/testing/journals";

import { expect, test } from "./app";

/** Stands in for the print dialog: notes the title of each window that asks for one. */
async function watchPrints(page: Page): Promise<string[]> {
  const titles: string[] = [];
  await page.exposeFunction("printed", (title: string) => titles.push(title));
  await page.addInitScript(`document.addEventListener("load", ({ target }) => {
    if (target.contentWindow) target.contentWindow.print = () => printed(target.contentDocument.title);
  }, true)`);
  return titles;
}

test("a browser prints the document and not the app, and markup stays text", async ({
  app,
  page,
}) => {
  const prints = await watchPrints(page);
  await app.open({ journal: withPro(threeYears()), path: "/summary" });
  await app.press("Export PDF");
  await expect.poll(() => prints).toEqual(["wheel-life-summary-2027-01-06"]);
  const printed = page.frameLocator("iframe").locator("body");
  await expect(printed).toContainText(
    '家族 comes before the inbox. <b>Always</b> & without "but".',
  );
  await expect(page).toHaveTitle("Wheel Life");
  await app.expectAccessible();

  await app.press("Year in review");
  await app.press("Export PDF");
  await expect.poll(() => prints.at(-1)).toBe("wheel-life-2026-in-review");
  await expect(printed).toContainText("14 check-ins in 12 months.");
  // Even a picture that needs no network is refused.
  const loads = await page.locator("iframe").evaluate((frame: HTMLIFrameElement) => {
    const image = frame.contentDocument.createElement("img");
    image.src = "data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg'/>";
    return image.decode().then(
      () => true,
      () => false,
    );
  });
  expect(loads).toBe(false);
});

test("nothing runs off the paper, and empty lines make no empty page", async ({ page }) => {
  const journal = withPro(threeYears());
  const word = "W".repeat(120);
  const hard = {
    ...journal,
    lifeAreas: journal.lifeAreas.map((area) => ({ ...area, name: word.slice(0, 30) })),
    steps: journal.steps.map((step) => ({ ...step, text: word })),
    chosenValues: journal.chosenValues.map((chosen) => ({
      ...chosen,
      meaning: `${word}${"\r\n".repeat(200)}${word}`,
    })),
  };
  // A4 less its margins.
  await page.setViewportSize({ width: 676, height: 1005 });
  for (const printed of [
    summaryDocument(hard, "2027-01-06"),
    yearDocument(hard, 2026, "2027-01-06"),
  ]) {
    await page.setContent(pageHtml(printed));
    expect(await page.evaluate(() => document.body.scrollWidth <= innerWidth)).toBe(true);
    const heights = await page
      .locator(".words")
      .evaluateAll((all) => all.map((words) => words.clientHeight));
    expect(Math.max(...heights)).toBeLessThan(200);
  }
});

test("without Pro, Export PDF opens the paywall and prints after a purchase", async ({
  app,
  page,
}) => {
  const prints = await watchPrints(page);
  await app.open({ journal: threeYears(), path: "/summary" });
  await app.press("Export PDF");
  await expect(page).toHaveURL("/paywall?feature=pdf");
  expect(prints).toEqual([]);
  await app.press(/^Buy/);
  await expect.poll(() => prints).toEqual(["wheel-life-summary-2027-01-06"]);
});
