import { backupText, fittedBackup } from "@/lib/documents/backup";
import { readBackupFile } from "@/lib/documents/backup-reader";
import { excessOf } from "@/lib/documents/backup-size";
import { COLLECTION_NAMES } from "@/lib/journal/schema";
import { fullJournal } from "@/testing/full-journal";
import { NEW_JOURNAL, testId } from "@/testing/journals";
import { PhoneStorage } from "@/testing/phone-storage";
import { launch } from "@/testing/stored-journals";

import { JOURNAL_FULL } from "./size-limit";

const AT = "2027-01-06T12:00:00.000Z";
const NO_GAPS = { incomplete: [], setAside: [] };
const FULL = fullJournal();
const anchor = (number) => ({ id: testId(number), kind: "people", text: "Friends" });

function importing(text) {
  const bytes = Buffer.from(text);
  return readBackupFile({ size: bytes.length, bytes: async () => bytes });
}

const withFirst = (notes, text) => ({ notes: notes.with(0, { ...notes[0], text }) });

describe("a journal that fills a backup", () => {
  let entries;
  beforeAll(async () => {
    const phone = new PhoneStorage();
    await (await launch(phone)).storage.save(FULL);
    entries = phone.entries;
  });

  const withoutSizes = (head) => JSON.stringify({ parts: JSON.parse(head).parts });
  test.each([
    ["", (head) => head],
    [", also when its head lists no sizes", withoutSizes],
  ])("takes not one byte more, and has room for what was deleted%s", async (_, rewrite) => {
    const phone = new PhoneStorage({
      ...entries,
      "wheel-life:notes": rewrite(entries["wheel-life:notes"]),
    });
    const { storage, journal } = await launch(phone);
    const { text } = journal.notes[0];
    await expect(storage.save(withFirst(journal.notes, `${text}a`))).rejects.toBe(JOURNAL_FULL);
    await expect(storage.save({ anchors: [anchor(1)] })).rejects.toBe(JOURNAL_FULL);
    expect(phone.writes).toBe(0);

    await storage.save({ settings: { ...journal.settings, palette: "a longer name" } });
    await storage.save(withFirst(journal.notes, text.slice(1)));
    await storage.save(withFirst(journal.notes, `${text.slice(1)}abc`));
  });

  test("is not measured all over again by a save", async () => {
    const { storage, journal } = await launch(new PhoneStorage(entries));
    const writing = jest.spyOn(JSON, "stringify");
    await storage.save(withFirst(journal.notes, "Shorter"));
    const written = writing.mock.results.reduce((sum, { value }) => sum + value.length, 0);
    writing.mockRestore();
    expect(written).toBeLessThan(500_000);
  });

  test("may shrink step by step when a list that reads again has put it over", async () => {
    const anchors = [1, 2, 3].map(anchor);
    const phone = new PhoneStorage({ ...entries, "wheel-life:anchors": JSON.stringify(anchors) });
    const { storage } = await launch(phone);
    await storage.save({ anchors: anchors.slice(1) });
    await expect(storage.save({ anchors })).rejects.toBe(JOURNAL_FULL);
  });

  test("exports whole to a file that imports, under the longest envelope", async () => {
    const { text, leftOut } = fittedBackup(FULL, AT, { ...NO_GAPS, incomplete: COLLECTION_NAMES });
    expect(leftOut).toBe("");
    expect(Buffer.byteLength(text)).toBeGreaterThan(49_999_000);
    expect((await importing(text)).journal.notes).toHaveLength(FULL.notes.length);
  });
});

describe("what a backup has no room for is handed over beside it", () => {
  test("damaged text", async () => {
    const setAside = [{ collection: "goals", text: '[{"title": "half'.repeat(100) }];
    const { text, leftOut } = fittedBackup(FULL, AT, { ...NO_GAPS, setAside });
    expect((await importing(text)).journal.notes).toHaveLength(FULL.notes.length);
    expect(leftOut).toBe(`goals\n${setAside[0].text}\n`);
  });

  test("the last records of the largest list", async () => {
    const anchors = Array.from({ length: 30 }, (_, number) => anchor(number));
    const { text, leftOut } = fittedBackup({ ...FULL, anchors }, AT, NO_GAPS);
    const { journal, incomplete } = await importing(text);
    expect([incomplete, journal.anchors]).toEqual([["notes"], anchors]);
    const rest = JSON.parse(leftOut.replace("notes\n", ""));
    expect(rest).toEqual(FULL.notes.slice(journal.notes.length));
  });
});

describe("a file under 50 MB is refused if it could not be exported again", () => {
  const TOO_LARGE = { cause: "journalTooLarge" };

  test("its numbers grow when they are written out", async () => {
    const extra = `"extra":[${"1e20,".repeat(2_300_000)}0],"order"`;
    expect(await importing(backupText(NEW_JOURNAL, AT).replace('"order"', extra))).toEqual(
      TOO_LARGE,
    );
  });

  test("the default areas that it lacks would not fit", async () => {
    const journal = { ...FULL, lifeAreas: [], anchors: [anchor(1)] };
    expect(excessOf(FULL)).toBe(0);
    expect(await importing(backupText(journal, AT))).toEqual(TOO_LARGE);
  });
});
