import { transferSecrets } from "@/testing/phone-host/modules/secure-store";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

import {
  backupsOn,
  chooseFolder,
  confirmKey,
  daysKept,
  enterKey,
  JOURNAL,
  journalIn,
  lastBackup,
  liveThrough,
  openBackingUp,
} from "./recovery-steps";

const LATER_DAYS = ["2027-01-10", "2027-01-11", "2027-01-12"];

/** The folder's files come too, as they do from an iPhone's backup or with Android's Documents. */
async function transfer(phone: Phone, storage: Record<string, string>): Promise<void> {
  const files = backupsOn(phone).map((uri) => [uri, phone.files.read(uri)] as const);
  await phone.install({ storage });
  transferSecrets(phone);
  for (const [uri, bytes] of files) phone.files.put(uri, bytes);
  await phone.launch();
}

test("a journal that arrives without its key pauses, asks for it, and leaves the old files", async ({
  phone,
}) => {
  const key = await openBackingUp(phone);
  await transfer(phone, phone.storage.entries);
  expect(phone.text("Your recovery key is not on this phone.")).toBeShown();
  await liveThrough(phone, "2027-01-07");
  expect(daysKept(phone)).toEqual(["2027-01-06"]);

  await phone.launch("/more/safe");
  expect(phone.text(/Backed up|Checked|Backup folder/)).not.toBeShown();
  await phone.press("Enter your key");
  await enterKey(phone, "1234".repeat(8), "Done");
  expect(phone.text("That doesn't match your key.")).toBeShown();
  await enterKey(phone, key, "Done");
  await chooseFolder(phone);
  await liveThrough(phone, ...LATER_DAYS);
  expect(daysKept(phone)).toEqual(["2027-01-06", ...LATER_DAYS]);
  expect(journalIn(lastBackup(phone), key).notes).toEqual(phone.stored("notes"));
});

test("a lost key can be replaced by a new one", async ({ phone }) => {
  const lost = await openBackingUp(phone);
  await transfer(phone, phone.storage.entries);
  await phone.press("Enter your key");
  await phone.press("Make a new key");
  const key = await confirmKey(phone);
  await chooseFolder(phone);
  expect(key).not.toBe(lost);
  expect(phone.text("Backups are paused")).not.toBeShown();
  expect(journalIn(lastBackup(phone), key).notes).toEqual(JOURNAL.notes);
});

test("with automatic backups off, the page still says that the key did not arrive", async ({
  phone,
}) => {
  await openBackingUp(phone);
  await phone.role("switch", "Automatic backup").tap();
  await transfer(phone, phone.storage.entries);
  await phone.goTo("/more/safe");
  expect(phone.text(/Your recovery key is not on this phone/)).toBeShown();
});

test.describe("a launch that finds backups and no journal", () => {
  test.skip(({ os }) => os === "android", "A new install knows of no folder.");

  test("offers the newest whole one, and goes on with its key", async ({ phone }) => {
    const key = await openBackingUp(phone);
    await liveThrough(phone, "2027-01-07", "2027-01-08", "2027-01-09");
    const [, altered, torn] = backupsOn(phone);
    phone.files.read(altered).fill("A", 200, 240);
    phone.files.put(torn, phone.files.read(torn).subarray(0, 300));
    await transfer(phone, {});
    await phone.press("Open backup");
    await enterKey(phone, key);
    expect(phone.text("From 7 Jan 2027")).toBeShown();
    await phone.press("Replace");
    expect(phone.stored("notes")[0].text).toBe("Written on 2027-01-07");

    const found = backupsOn(phone);
    expect(found).toHaveLength(3);
    await phone.press("Keep an encrypted backup");
    await liveThrough(phone, ...LATER_DAYS);
    expect(backupsOn(phone).slice(0, -3)).toEqual(found);
    expect(journalIn(lastBackup(phone), key).notes).toEqual(phone.stored("notes"));
  });

  test("goes on to onboarding if that is declined, or the folder cannot be listed", async ({
    phone,
  }) => {
    await openBackingUp(phone);
    await transfer(phone, {});
    await phone.press("Not now");
    expect(phone.button("Next")).toBeShown();
    phone.fail("FileSystemDirectory.listAsRecords");
    await phone.launch();
    expect(phone.button("Next")).toBeShown();
    expect(backupsOn(phone)).toHaveLength(1);
  });
});
