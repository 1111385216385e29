import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";

import { NEW_JOURNAL } from "@/testing/journals";
import { screenLockOf } from "@/testing/phone-host/modules/authentication";
import { clipboardOf } from "@/testing/phone-host/modules/clipboard";
import { printerOf } from "@/testing/phone-host/modules/file-transfers";
import { secretsOf } from "@/testing/phone-host/modules/secure-store";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

import { exportFile, importFile, storedJournal } from "./backup-steps";
import { confirmKey, enterKey, JOURNAL, journalIn } from "./recovery-steps";

const KEY_ROW = /^Recovery key/;
const digitsOf = (key: string): string => key.replace(/ /g, "").toLowerCase();

async function openWithKey(phone: Phone): Promise<string> {
  await phone.open({ journal: JOURNAL, path: "/more" });
  await phone.press("Keep it safe");
  await phone.press(KEY_ROW);
  return confirmKey(phone);
}

test("a key is copied and printed, and relied on only once its end is typed back", async ({
  phone,
}) => {
  await phone.open({ journal: JOURNAL, path: "/more/safe" });
  await phone.press(KEY_ROW);
  await phone.press("Close");
  await phone.press("Discard");
  expect(JSON.parse(await exportFile(phone)).format).toBe("life-balance-backup");
  expect(phone.text(/can't tell whether that file was kept/)).toBeShown();

  await phone.press(KEY_ROW);
  printerOf(phone).isCancelled = true;
  await phone.press("Print");
  expect(phone.text(/^Couldn't print/)).not.toBeShown();
  for (const [call, button] of [
    ["ExpoPrint.print", "Print"],
    ["ExpoClipboard.setStringAsync", "Copy"],
  ]) {
    phone.fail(call, 1);
    await phone.press(button);
    expect(phone.text(`Couldn't ${button.toLowerCase()}. Try again.`)).toBeShown();
  }
  await phone.press("Next");
  await phone.field("Last two groups").fill("0000 0000");
  await phone.press("Done");
  expect(phone.text("That doesn't match your key.")).toBeShown();
  expect(secretsOf(phone).items.size).toBe(0);

  await phone.press("Show the key again");
  const key = await confirmKey(phone);
  expect(key).toMatch(/^([\dA-F]{4} ){7}[\dA-F]{4}$/);
  expect(JSON.stringify(phone.callsTo("ExpoPrint.print")[0]).replaceAll("\\n", " ")).toContain(key);
  expect(phone.text(/Checked 6 Jan\./)).toBeShown();
  expect([...secretsOf(phone).items.values()]).toEqual([digitsOf(key)]);
});

test("the key shows again only to the phone's owner", async ({ phone }) => {
  const key = await openWithKey(phone);
  clipboardOf(phone).text = "";
  for (const answer of ["user_cancel", "lockout", "success"]) {
    expect(phone.button("Copy")).not.toBeShown();
    screenLockOf(phone).answer = answer;
    await phone.press(KEY_ROW);
  }
  await phone.press("Copy");
  expect(clipboardOf(phone).text).toBe(key);
  await phone.press("Done");

  screenLockOf(phone).kind = "none";
  await phone.press(KEY_ROW);
  expect(phone.button("Copy")).toBeShown();
});

test("an export is encrypted as the docs say, and their lines of Node open it", async ({
  phone,
}, info) => {
  const key = await openWithKey(phone);
  const [file, again] = [await exportFile(phone), await exportFile(phone)];
  expect(JSON.parse(file)).toEqual({
    format: "life-balance-backup-encrypted",
    version: 1,
    keyId: createHash("sha256").update(digitsOf(key)).digest("hex").slice(0, 8),
    sealed: expect.not.stringContaining(JSON.parse(again).sealed.slice(0, 16)),
  });

  const [script, from, to] = ["open-backup.mjs", "in.json", "out.json"].map((name) =>
    info.outputPath(name),
  );
  writeFileSync(
    script,
    /```js\n(.*?)```/s.exec(readFileSync("docs/backups.md", "utf8"))?.[1] ?? "",
  );
  writeFileSync(from, file);
  execFileSync(process.execPath, [script, from, to], { input: `${key}\n`, stdio: "pipe" });
  const plain = JSON.parse(await exportFile(phone, "Export without encryption"));
  expect(plain.data.notes).toEqual(JOURNAL.notes);
  expect(JSON.parse(readFileSync(to, "utf8"))).toEqual({
    ...plain,
    exportedAt: expect.any(String),
  });

  await importFile(phone, Buffer.from(file));
  expect(phone.button("Replace")).toBeShown();
});

test("a wrong key and a damaged file are told apart, and the right key is stored nowhere else", async ({
  phone,
}) => {
  const key = await openWithKey(phone);
  const file = JSON.parse(await exportFile(phone));
  const choose = (changes: object) =>
    importFile(phone, Buffer.from(JSON.stringify({ ...file, ...changes })));
  secretsOf(phone).items.clear();
  await phone.open({ journal: NEW_JOURNAL, path: "/more" });
  const before = phone.storage.entries;

  await choose({});
  await enterKey(phone, "1234");
  expect(phone.text(/^A key has eight groups/)).toBeShown();
  await enterKey(phone, "1234".repeat(8));
  expect(phone.text("That key doesn't open this backup")).toBeShown();
  await phone.press("Close");
  for (const sealed of [file.sealed.slice(0, -8), `AAAA${file.sealed}`, ""]) {
    await choose({ sealed });
    await enterKey(phone, key);
    expect(phone.text("Not a valid backup")).toBeShown();
  }
  await choose({ version: 2 });
  expect(phone.text(/from a newer version/)).toBeShown();
  expect([phone.storage.entries, secretsOf(phone).items.size]).toEqual([before, 0]);

  await choose({ keyId: "00000000" });
  await enterKey(phone, key.toLowerCase().replaceAll(" ", "-").replaceAll("0", "O"));
  await phone.press("Replace");
  expect(await storedJournal(phone)).toEqual(JOURNAL);
  expect(journalIn(await exportFile(phone), key).notes).toEqual(JOURNAL.notes);

  await exportFile(phone, "Export without encryption");
  await phone.moveTo("background");
  const everything = [JSON.stringify(phone.storage.entries), ...phone.files.files.values()].join();
  expect(everything).not.toMatch(new RegExp(key.slice(-9).replace(" ", ".?"), "i"));
});

test("an export is never plain for want of the key", async ({ phone }) => {
  const key = await openWithKey(phone);
  secretsOf(phone).items.clear();
  await phone.press("Export backup");
  expect(phone.text(/^This phone needs your recovery key/)).toBeShown();
  expect(phone.files.shared).toEqual([]);
  await phone.press(KEY_ROW);
  await enterKey(phone, key, "Done");
  expect(journalIn(await exportFile(phone), key).notes).toEqual(JOURNAL.notes);
});

test("a key that outlived the app serves only the phone's owner", async ({ phone, os }) => {
  test.skip(os === "android", "Only the Keychain outlives the app.");
  const key = await openWithKey(phone);
  const file = Buffer.from(await exportFile(phone));
  await phone.open({ journal: NEW_JOURNAL, path: "/more/safe" });
  screenLockOf(phone).answer = "user_cancel";
  await phone.press(KEY_ROW);
  await importFile(phone, file);
  expect(phone.field("Recovery key")).toBeShown();
  await phone.press("Close");

  screenLockOf(phone).answer = "success";
  await phone.press(KEY_ROW);
  expect(await confirmKey(phone)).toBe(key);
});
