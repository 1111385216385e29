import { readdirSync, readFileSync, writeFileSync } from "node:fs";

import { backupText } from "@/lib/documents/backup";
import { COLLECTION_NAMES } from "@/lib/journal/schema";
import { inventJournal } from "@/testing/invent-journal";
import { threeYears, withPro } from "@/testing/journals";

import { type App, expect, test } from "./app";

async function choose(app: App, path: string): Promise<void> {
  const chooser = app.page.waitForEvent("filechooser");
  await app.press("Import backup");
  await (await chooser).setFiles(path);
}

async function download(app: App): Promise<string> {
  const started = app.page.waitForEvent("download");
  await app.press("Export backup");
  const file = await started;
  expect(file.suggestedFilename()).toBe("wheel-life-backup-2027-01-06.json");
  return file.path();
}

async function everything(app: App): Promise<object> {
  const stored = COLLECTION_NAMES.map(async (name) => [name, await app.stored(name)]);
  return Object.fromEntries(await Promise.all(stored));
}

test("acceptance check 10: a download restores every record in a cleared browser, without Pro", async ({
  app,
  page,
}) => {
  await app.open({ journal: withPro(threeYears()), path: "/more" });
  const file = await download(app);
  await expect(app.text("Export started 6 Jan 2027")).toBeVisible();

  await app.open();
  await app.press("Next");
  await app.press("Next");
  await choose(app, file);
  await app.press("Replace");
  await expect(app.text("Backup imported.").first()).toBeVisible();
  await expect(page).toHaveURL("/wheel");
  expect(await everything(app)).toEqual(threeYears());
});

test("acceptance check 11: each refused file says so and changes nothing", async ({ app }) => {
  await app.open({ journal: threeYears(), path: "/more" });
  for (const name of readdirSync("testing/fixtures/refused")) {
    await choose(app, `testing/fixtures/refused/${name}`);
    await expect(app.text(/^Not a valid backup$/)).toBeVisible();
    if (name === "other-json.json") await app.expectAccessible();
    await app.press("Dismiss");
  }
  expect(await everything(app)).toEqual(threeYears());
});

test("an import closes the screens that other tabs had open on the old journal", async ({
  app,
  page,
}) => {
  const journal = threeYears();
  await app.open({ journal, path: `/compass/goal/${journal.goals.at(-1).id}` });
  await app.tab("More");
  await choose(app, "testing/fixtures/version-1/backup.json");
  await expect(page.getByRole("dialog")).toContainText("9 life areas, 2 assessments");
  await expect(page.getByRole("dialog")).toContainText("This file is incomplete");
  await app.expectAccessible();
  await app.press("Replace");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page).toHaveURL("/more");
  await app.tab("Compass");
  await expect(page).toHaveURL("/compass");
});

test("a backup that a browser has no room for says so and changes nothing", async ({
  app,
}, run) => {
  const file = run.outputPath("large.json");
  writeFileSync(file, backupText(inventJournal("heavy", 7), "2027-01-01T12:00:00Z"));
  await app.open({ journal: threeYears(), path: "/more" });
  await choose(app, file);
  await app.press("Replace");
  await expect(app.text(/^Nothing was changed. A browser has room for only/)).toBeVisible();
  expect(await everything(app)).toEqual(threeYears());
});

test("at large text, the notice of a failed read leaves its buttons and the tabs in reach", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addInitScript(`const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (/notes|goals|steps/.test(key)) throw new Error("Unreadable");
      return getItem.call(this, key);
    };`);
  await app.open({ journal: threeYears(), textScale: 2 });
  for (const control of [app.button("Go on without"), page.getByRole("tab", { name: "More" })]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
  await app.expectAccessible();
});

test("a crash shows a screen that exports the journal and leads back", async ({ app, page }) => {
  await app.open({ journal: threeYears(), path: "/more" });
  const stored = await everything(app);
  // Every wheel is drawn with this.
  await page.evaluate(() => {
    Math.sin = () => {
      throw new Error("Out of order");
    };
  });
  await app.tab("Wheel");
  await expect(app.text("Something went wrong")).toBeVisible();
  await app.expectAccessible();
  const { data } = JSON.parse(readFileSync(await download(app), "utf8"));
  expect(withPro(data, false)).toEqual(stored);

  await page.evaluate(() => (Math.sin = (angle) => Math.cos(angle - Math.PI / 2)));
  // Starting again must not read storage anew, or it would forget which reads had failed.
  await page.evaluate(() => localStorage.clear());
  await app.press("Try again");
  await expect(page.getByRole("tab", { name: "Wheel" })).toBeVisible();
});
