import { backupText } from "@/lib/documents/backup";
import { NEW_JOURNAL } from "@/testing/journals";
import { folderPickerOf } from "@/testing/phone-host/modules/file-system";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";
import { note } from "@/testing/stored-journals";

import { deleteNote, exportFile, importFile } from "./backup-steps";
import {
  backupsOn,
  chooseFolder,
  confirmKey,
  daysKept,
  folderOf,
  JOURNAL,
  journalIn,
  lastBackup,
  liveThrough,
  openBackingUp,
  writeOn,
} from "./recovery-steps";

const QUESTION = "What if you lose this phone?";
const FOUR_DAYS = ["2027-01-08", "2027-01-09", "2027-01-10", "2027-01-11"];

async function rateOn(phone: Phone, day: string): Promise<void> {
  phone.kill();
  await phone.set({ now: `${day}T13:00Z` });
  await phone.launch("/wheel/assess");
  await phone.press("Save");
}

test("home asks after the first check-in, and goes on asking until it has an answer", async ({
  phone,
}) => {
  await phone.open({ journal: NEW_JOURNAL });
  expect(phone.text(QUESTION)).not.toBeShown();
  await rateOn(phone, "2027-01-06");
  await phone.press("Skip");
  await phone.press("Keep an encrypted backup");
  await phone.press("Close");
  await phone.press("Discard");

  await phone.launch();
  await phone.press("Keep an encrypted backup");
  const key = await confirmKey(phone);
  await chooseFolder(phone);
  expect(phone.text("Backed up today")).toBeShown();
  expect(phone.text(/^It holds your 1 check-in /)).toBeShown();
  expect(phone.text(phone.os === "ios" ? /deleted with the app/ : /copied elsewhere/)).toBeShown();
  expect(phone.text(/still hold what you have deleted/)).toBeShown();
  expect(journalIn(lastBackup(phone), key).assessments).toEqual(phone.stored("assessments"));
  await phone.launch();
  expect(phone.text(QUESTION)).not.toBeShown();
});

test("someone who declines is offered an export after every third check-in without one", async ({
  phone,
}) => {
  await phone.open({ journal: JOURNAL });
  await phone.press("Keep it on this phone only");
  const offeredIn = [];
  for (let month = 1; month <= 9; month++) {
    await rateOn(phone, `2027-0${month}-06`);
    await phone.press("Skip");
    if (phone.text("Export a backup?").count() === 0) continue;
    offeredIn.push(month);
    await (month === 3 ? phone.press("Not now") : exportFile(phone));
  }
  expect(offeredIn).toEqual([3, 6, 9]);
  expect(phone.text("Export started 6 Sept 2027")).toBeShown();
  expect(backupsOn(phone)).toEqual([]);
});

test("changes are backed up once a day, and the status says when some are waiting", async ({
  phone,
}) => {
  const key = await openBackingUp(phone);
  await liveThrough(phone, "2027-01-06");
  await phone.set({ now: "2027-01-07T12:00Z" });
  await phone.launch("/more/safe");
  expect(phone.text("Backed up yesterday")).toBeShown();
  expect(phone.text(/is not in it yet/)).toBeShown();

  for (const day of ["07", "07", "08", "09"]) {
    await phone.set({ now: `2027-01-${day}T13:00Z` });
    await phone.moveTo("background");
    await phone.moveTo("active");
  }
  expect(daysKept(phone)).toEqual(["2027-01-06", "2027-01-07"]);
  expect(journalIn(lastBackup(phone), key).notes[0].text).toBe("Written on 2027-01-06");
  expect(phone.text("Backed up 7 Jan")).toBeShown();
  expect(phone.text(/everything else that you have saved/)).toBeShown();

  await phone.role("switch", "Automatic backup").tap();
  expect(phone.text("Automatic backup is off")).toBeShown();
  await liveThrough(phone, "2027-01-10");
  expect(backupsOn(phone)).toHaveLength(2);

  await phone.launch("/more/safe");
  await importFile(phone, lastBackup(phone));
  await phone.press("Replace");
  expect(phone.text("Automatic backup is off")).toBeShown();
  expect(phone.text(/an import, until you delete those files/)).toBeShown();
});

test("a check-in is backed up as it ends, or at the next launch if it never does", async ({
  phone,
}) => {
  const key = await openBackingUp(phone);
  await rateOn(phone, "2027-01-06");
  await phone.field("What do you notice?").fill("More sleep");
  await phone.press("Skip");
  expect(journalIn(lastBackup(phone), key).assessments.at(-1)?.line).toBe("More sleep");

  await rateOn(phone, "2027-01-07");
  await phone.launch();
  expect(journalIn(lastBackup(phone), key).assessments).toHaveLength(3);
  expect(daysKept(phone)).toEqual(["2027-01-06", "2027-01-06", "2027-01-07"]);
});

test("what is written after a check-in is backed up on leaving, not a month later", async ({
  phone,
}) => {
  const key = await openBackingUp(phone);
  await rateOn(phone, "2027-02-06");
  await phone.press("Skip");
  await liveThrough(phone, "2027-02-06");
  expect(journalIn(lastBackup(phone), key).notes[0].text).toBe("Written on 2027-02-06");
});

test("old backups are pruned, and never a file that this install did not write", async ({
  phone,
}) => {
  await openBackingUp(phone);
  const other = `${folderOf(phone)}/wheel-life-backup-2027-01-07-auto-2.json`;
  phone.files.put(other, "From another phone");
  await liveThrough(
    phone,
    "2027-01-07",
    "2027-01-20",
    ...[1, 2, 3, 4].map((day) => `2027-02-0${day}`),
  );
  expect(String(phone.files.read(other))).toBe("From another phone");
  expect(daysKept(phone).slice(1)).toEqual([
    "2027-01-20",
    "2027-02-02",
    "2027-02-03",
    "2027-02-04",
  ]);
});

test("an emptied journal is not backed up", async ({ phone }) => {
  await openBackingUp(phone, { ...JOURNAL, assessments: [] });
  await phone.set({ now: "2027-01-07T12:00Z" });
  await deleteNote(phone, JOURNAL.notes[0].id);
  await phone.moveTo("background");
  expect([phone.stored("notes"), daysKept(phone)]).toEqual([[], ["2027-01-06"]]);
});

test("a damaged journal pauses backups, and the last good one outlasts those after it", async ({
  phone,
}) => {
  await openBackingUp(phone);
  await writeOn(phone, "2027-01-07");
  phone.kill();
  phone.storage.values.set("wheel-life:assessments", "[{");
  await phone.launch();
  await phone.moveTo("background");
  await phone.moveTo("active");
  expect(phone.text(/earlier backups are left as they are\. Last backup: 6 Jan 2027/)).toBeShown();
  expect(daysKept(phone)).toEqual(["2027-01-06"]);

  await phone.press("OK");
  expect(phone.text("Backups are paused")).not.toBeShown();
  await liveThrough(phone, ...FOUR_DAYS);
  expect(daysKept(phone)).toEqual(["2027-01-06", ...FOUR_DAYS.slice(1)]);
});

test("an import is backed up at once, and the replaced journal's last backup stays", async ({
  phone,
}) => {
  const key = await openBackingUp(phone);
  const other = { ...NEW_JOURNAL, notes: [note(1, "Another life")] };
  await importFile(phone, Buffer.from(backupText(other, "2026-05-01T10:00:00Z")));
  await phone.press("Replace");
  expect(phone.text("It holds everything that you have saved.")).toBeShown();
  expect(journalIn(lastBackup(phone), key).notes).toEqual(other.notes);
  await liveThrough(phone, ...FOUR_DAYS);
  expect(daysKept(phone)).toEqual(["2027-01-06", ...FOUR_DAYS.slice(1)]);
  expect(journalIn(phone.files.read(backupsOn(phone)[0]), key).notes).toEqual(JOURNAL.notes);
});

test("a full disk shows on home until a backup works", async ({ phone }) => {
  await openBackingUp(phone);
  await writeOn(phone, "2027-01-07");
  await phone.tab("Wheel");
  phone.files.writeFault = "full";
  await phone.moveTo("background");
  await phone.moveTo("active");
  await phone.press("Try again");
  expect(phone.text(/free space, then try again\. Last backup: 6 Jan 2027/)).toBeShown();
  expect(daysKept(phone)).toEqual(["2027-01-06"]);

  phone.files.writeFault = undefined;
  await phone.press("Try again");
  expect(phone.text("Couldn't back up")).not.toBeShown();
  expect(daysKept(phone)).toEqual(["2027-01-06", "2027-01-07"]);
});

test("a file that reads back differently is no backup, and one that vanishes is replaced", async ({
  phone,
}) => {
  const key = await openBackingUp(phone);
  const { files } = phone;
  const write = files.write.bind(files);
  files.remove(backupsOn(phone)[0]);
  files.write = (uri, content) => write(uri, Buffer.from(content).fill("A", 200, 240));
  await phone.launch();
  expect(phone.text("Couldn't back up")).toBeShown();
  expect(backupsOn(phone)).toEqual([]);

  files.write = write;
  await phone.launch();
  expect(journalIn(lastBackup(phone), key).notes).toEqual(JOURNAL.notes);
});

test("a removed folder shows on home until another is chosen", async ({ phone, os }) => {
  test.skip(os === "ios", "The app's own folder is always there.");
  const key = await openBackingUp(phone);
  phone.files.remove(folderOf(phone));
  await phone.launch();
  for (const next of [undefined, "My files/Büro"]) {
    expect(phone.text(/can't reach your backup folder/)).toBeShown();
    folderPickerOf(phone).next = next;
    await phone.press("Choose a folder");
    await chooseFolder(phone);
  }
  expect(phone.text("Backups are paused")).not.toBeShown();
  const [file] = phone.files.under("sdcard/My files/Büro");
  expect(journalIn(phone.files.read(file), key).notes).toEqual(JOURNAL.notes);

  await phone.goTo("/more/safe");
  folderPickerOf(phone).next = "Documents";
  await phone.press(/^Backup folder.*My files\/Büro/);
  await chooseFolder(phone);
  expect(phone.files.under("sdcard")).toEqual([file, backupsOn(phone)[0]]);
  expect(JSON.stringify(journalIn(lastBackup(phone), key))).not.toContain("content:");
});
