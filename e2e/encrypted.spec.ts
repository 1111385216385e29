import { readFileSync } from "node:fs";

import { NEW_JOURNAL } from "@/testing/journals";
import { Phone } from "@/testing/phone-host/phone";
import { loadLayout } from "@/testing/phone-host/views/layout";
import { exportFile, importFile, storedJournal } from "@/testing/phones/backup-steps";
import { enterKey, JOURNAL, journalIn } from "@/testing/phones/recovery-steps";

import { type App, expect, test } from "./app";

async function download(app: App): Promise<Buffer> {
  const started = app.page.waitForEvent("download");
  await app.press("Done");
  return readFileSync(await (await started).path());
}

test("a file and its key go from a browser to iOS, to Android and back", async ({ app, page }) => {
  await app.open({ journal: JOURNAL, path: "/more" });
  await app.press("Keep it safe");
  await expect(app.text(/^Automatic backups need the phone app/)).toBeVisible();
  await app.press("Export with encryption");
  await app.press("Make a new key");
  const key = (await app.text(/^([\dA-F]{4}\s?){8}$/).innerText()).replace("\n", " ");
  await app.expectAccessible();
  await app.press("Next");
  await app.field("Last two groups").fill(key.slice(-9));
  await app.expectAccessible();
  let buffer = await download(app);

  for (const os of ["ios", "android"] as const) {
    const phone = new Phone(os, await loadLayout());
    await phone.open();
    for (const button of ["Next", "Next"]) await phone.press(button);
    await importFile(phone, buffer);
    await enterKey(phone, key);
    await phone.press("Replace");
    expect(await storedJournal(phone)).toEqual(JOURNAL);
    await phone.tab("More");
    buffer = Buffer.from(await exportFile(phone));
    phone.kill();
    phone.expectNoProblems();
  }

  await app.open({ journal: NEW_JOURNAL, path: "/more" });
  const chooser = page.waitForEvent("filechooser");
  await app.press("Import backup");
  await (await chooser).setFiles({ name: "backup.txt", mimeType: "text/plain", buffer });
  await app.field("Recovery key").fill("1234".repeat(8));
  await app.press("Open backup");
  await expect(app.text("That key doesn't open this backup").first()).toBeVisible();
  await app.expectAccessible();
  await app.field("Recovery key").fill(key);
  await page.keyboard.press("Enter");
  await app.press("Replace");
  await expect.poll(() => app.stored("notes")).toEqual(JOURNAL.notes);
});

test("a browser asks for the key each time, and keeps none of it", async ({ app, page }) => {
  const key = "7C1E 40B9 D2F6 835A 19CE 6B07 F4A2 D583";
  await app.open({ journal: JOURNAL, path: "/more/safe" });
  for (const typed of [key, key.replaceAll(" ", "-").replaceAll("1", "l")]) {
    await app.press("Export with encryption");
    await expect(app.field("Recovery key")).toHaveValue("");
    await app.field("Recovery key").fill(typed);
    await expect(app.text(key)).toBeVisible();
    if (typed === key) await app.expectAccessible();
    expect(journalIn(await download(app), key).notes).toEqual(JOURNAL.notes);
  }
  const stored = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  expect(stored).not.toMatch(/F4A2.?D583/i);
});
