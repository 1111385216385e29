import type { Page } from "@playwright/test";

import type { Journal } from "@/lib/journal/schema";
import { threeYears, withPro } from "@/testing/journals";

import { type App, expect, test } from "./app";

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
  await expect(printed).toContainText("14 assessments in 12 months.");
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

/** Has the app print from a screen, and lays that page out at the size of A4 less its margins. */
async function openPrinted(app: App, journal: Journal, path: string): Promise<void> {
  const { page } = app;
  await app.open({ journal, path });
  await app.press("Export PDF");
  const html = await page.locator("iframe").getAttribute("srcdoc");
  await page.goto("about:blank");
  await page.setViewportSize({ width: 676, height: 1005 });
  await page.setContent(html);
}

test("nothing runs off the paper, and empty lines make no empty page", async ({ app, page }) => {
  await watchPrints(page);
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
  for (const path of ["/summary", "/summary/year?year=2026"]) {
    await openPrinted(app, hard, path);
    expect(await page.evaluate(() => document.body.scrollWidth <= innerWidth)).toBe(true);
    const heights = await page
      .locator(".words")
      .evaluateAll((all) => all.map((words) => words.clientHeight));
    expect(heights.length).toBeGreaterThan(0);
    expect(Math.max(...heights)).toBeLessThan(200);
  }
});

test("a title and each paragraph start from the side that they are read from", async ({
  app,
  page,
}) => {
  await watchPrints(page);
  const journal = withPro(threeYears());
  const goals = journal.goals.map((goal) => ({ ...goal, title: "לישון יותר" }));
  const chosenValues = [{ ...journal.chosenValues[0], meaning: "יום טוב\nToday was good!" }];
  await openPrinted(app, { ...journal, goals, chosenValues }, "/summary");
  const sidesOfEnds = (text: string) =>
    page
      .getByText(text)
      .first()
      .evaluate(({ firstChild }) =>
        [0, firstChild.textContent.length - 1].map((at) => {
          const range = new Range();
          range.setStart(firstChild, at);
          range.setEnd(firstChild, at + 1);
          return range.getBoundingClientRect().x < innerWidth / 2 ? "left" : "right";
        }),
      );
  expect(await sidesOfEnds("לישון יותר")).toEqual(["right", "right"]);
  expect(await sidesOfEnds("Today was good!")).toEqual(["right", "left"]);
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
  await app.press("What to include");
  await expect(page.getByRole("checkbox", { name: "My values" })).toBeChecked();
  await app.expectAccessible();
});
