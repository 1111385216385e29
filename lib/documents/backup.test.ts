import fc from "fast-check";
import { readdirSync, readFileSync } from "node:fs";

import { COLLECTION_NAMES, type Journal } from "@/lib/journal/schema";
import { inventJournal } from "@/testing/invent-journal";
import { edited, NEW_JOURNAL, testId, threeYears, withPro } from "@/testing/journals";

import { backupText } from "./backup";
import { contentsText, hasEntries, replaceJournal } from "./backup-contents";
import { type Backup, readBackup, readBackupFile, type Refused } from "./backup-reader";

const AT = "2027-01-06T12:00:00.000Z";
const fixture = (path: string): Buffer => readFileSync(`testing/fixtures/${path}`);
const read = (text: string): Backup | Refused => readBackup(Buffer.from(text));
const CLEAN = fixture("accepted/clean.json").toString();

function withNote(text: string): Journal {
  return { ...NEW_JOURNAL, notes: [{ id: testId(1), text, createdAt: AT, updatedAt: AT }] };
}

describe("writing", () => {
  test("a backup has the envelope, all 14 collections and no word of Pro", () => {
    const text = backupText(withPro(threeYears()), AT, { incomplete: [], setAside: [] });
    const { data, ...envelope } = JSON.parse(text);
    expect(envelope).toEqual({ format: "life-balance-backup", version: 1, exportedAt: AT });
    expect(Object.keys(data)).toEqual(COLLECTION_NAMES);
    expect(text).not.toContain("isPro");
  });

  test("an incomplete backup says so, holds what was set aside, and still imports", () => {
    const setAside = [{ collection: "notes", text: '[{"text": "half \ud83d' }];
    const text = backupText(NEW_JOURNAL, AT, { incomplete: ["notes"], setAside });
    expect(JSON.parse(Buffer.from(text).toString()).setAside).toEqual(setAside);
    expect(read(text)).toEqual({ journal: NEW_JOURNAL, exportedAt: AT, incomplete: ["notes"] });
  });

  test("any text comes back as it was, even half of a surrogate pair", () => {
    const unit = fc.oneof(
      fc.string({ unit: "binary", maxLength: 3 }),
      fc.constantFrom("\ud83d", "\ufeff", "\r\n", "\u2028", "\0", '"', "\\"),
    );
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const journal = withNote(text);
        expect(read(backupText(journal, AT))).toHaveProperty("journal", journal);
      }),
    );
  });

  test("a long journal comes back unchanged", () => {
    const journal = inventJournal("diligent", 10);
    expect(read(backupText(journal, AT))).toHaveProperty("journal", journal);
  });
});

describe("reading", () => {
  test.each(readdirSync("testing/fixtures/accepted"))("%s imports whole, without Pro", (name) => {
    const bytes = fixture(`accepted/${name}`);
    const { data } = JSON.parse(bytes.toString().trimStart());
    expect(readBackup(bytes)).toHaveProperty("journal", withPro(data, false));
  });

  const CAUSES: Record<string, RegExp> = {
    "cut-short.json": /cut short/,
    "empty.json": /is empty/,
    "newer-version.json": /newer version/,
    "other-json.json": /another app/,
    "score-of-eleven.json": /^In assessments, record 1, scores\.\S+ must be a number from 0 to 10/,
    "utf-16.json": /not UTF-8/,
  };
  test.each(readdirSync("testing/fixtures/refused"))("%s is refused with its cause", (name) => {
    const cause = expect.stringMatching(CAUSES[name]);
    expect(readBackup(fixture(`refused/${name}`))).toEqual({ cause });
  });

  test.each<[string, (file: ReturnType<typeof JSON.parse>) => unknown]>([
    ["In goals, record 1, title is missing.", ({ data }) => delete data.goals[0].title],
    ["In notes, record 1 must be a record.", ({ data }) => data.notes.unshift(null)],
    [
      "In lifeAreas, record 9 repeats the id of record 2.",
      ({ data }) => data.lifeAreas.splice(8, 0, data.lifeAreas[1]),
    ],
    [
      "In settings, reminderDay must be a whole number from 1 to 28.",
      ({ data }) => (data.settings.reminderDay = 31),
    ],
    ["The list of reviews is missing.", ({ data }) => delete data.reviews],
    ["The settings are missing.", ({ data }) => delete data.settings],
    ["The settings are too large.", ({ data }) => (data.settings.extra = "x".repeat(200_000))],
    ["The file holds no data.", (file) => (file.data = [])],
    ["The version must be the number 1.", (file) => (file.version = "1")],
    [
      "exportedAt must be a real date and time such as 2026-01-31T19:00:00Z.",
      (file) => (file.exportedAt = "2027-02-30T12:00Z"),
    ],
  ])("%s", (cause, spoil) => {
    const file = JSON.parse(CLEAN);
    spoil(file);
    expect(read(JSON.stringify(file))).toEqual({ cause });
  });

  test("settings that were just small enough still import after a change of theme", () => {
    const settings = { ...NEW_JOURNAL.settings, themeMode: "dark", palette: "x" };
    const accepts = (length: number, change = {}): boolean => {
      const journal = {
        ...NEW_JOURNAL,
        settings: { ...settings, extra: "x".repeat(length), ...change },
      };
      return "journal" in read(backupText(journal as Journal, AT));
    };
    let longest = 0;
    for (let step = 1 << 18; step > 0; step >>= 1) if (accepts(longest + step)) longest += step;
    expect(accepts(longest, { themeMode: "system", palette: "dawn" })).toBe(true);
  });

  test("a file that stops at any byte is cut short, even inside a character", () => {
    const bytes = Buffer.from(backupText(withNote("家族と🎉"), AT));
    for (let end = 1; end < bytes.length; end++) {
      expect(readBackup(bytes.subarray(0, end))).toEqual({ cause: expect.stringMatching(/cut/) });
    }
  });

  test("deep nesting in an unknown field is refused", () => {
    const nest = "[".repeat(200_000) + "]".repeat(200_000);
    const text = CLEAN.replace('"isDefault"', `"extra": ${nest}, "isDefault"`);
    expect(read(text)).toEqual({ cause: "The file is nested too deeply." });
  });

  test("a file over 50 MB is refused before it is read", async () => {
    const bytes = jest.fn(async () => Buffer.from(CLEAN));
    expect(await readBackupFile({ size: 50_000_001, bytes })).toEqual({
      cause: "The file is over 50 MB.",
    });
    expect(bytes).not.toHaveBeenCalled();
    expect(await readBackupFile({ size: 50_000_000, bytes })).toHaveProperty("journal");
  });
});

describe("replacing", () => {
  test.each([true, false])("Pro stays %s, whatever comes in", (isPro) => {
    const incoming = withPro(threeYears(), !isPro);
    const after = edited(withPro(withNote("Goes"), isPro), replaceJournal, incoming);
    expect(after).toEqual(withPro(incoming, isPro));
  });

  test("a backup with no areas, from before onboarding, still opens on the default wheel", () => {
    const settings = { ...NEW_JOURNAL.settings, onboarded: false };
    const incoming = { ...NEW_JOURNAL, settings, lifeAreas: [] };
    expect(edited(threeYears(), replaceJournal, incoming)).toEqual(NEW_JOURNAL);
  });

  test("what would be replaced is counted, and words on an area count as an entry", () => {
    expect(contentsText(withNote("One"))).toBe("8\u00a0life areas and 1\u00a0note");
    expect(hasEntries(NEW_JOURNAL)).toBe(false);
    const lifeAreas = NEW_JOURNAL.lifeAreas.map((area) => ({ ...area, vision: "Rested" }));
    expect(hasEntries({ ...NEW_JOURNAL, lifeAreas })).toBe(true);
  });
});
