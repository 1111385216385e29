import fc from "fast-check";
import { readdirSync, readFileSync } from "node:fs";

import { COLLECTION_NAMES, type Journal, RECORD_SCHEMAS } from "@/lib/journal/schema";
import { fieldName } from "@/lib/language/backup-fields";
import { fileRefusalText } from "@/lib/language/backup-refusals";
import { contentsText } from "@/lib/language/collections";
import { inventJournal } from "@/testing/invent-journal";
import { edited, NEW_JOURNAL, testId, threeYears, withPro } from "@/testing/journals";

import { backupText } from "./backup";
import { hasEntries, replaceJournal } from "./backup-contents";
import { readBackup, readBackupFile } from "./backup-reader";

const AT = "2027-01-06T12:00:00.000Z";
const fixture = (path: string): Buffer => readFileSync(`testing/fixtures/${path}`);
const read = (text: string) => readBackup(Buffer.from(text));
const CLEAN = fixture("accepted/clean.json").toString();

function refusalOf(bytes: Uint8Array): string | false {
  const result = readBackup(bytes);
  return "cause" in result && fileRefusalText(result);
}

function withNote(text: string): Journal {
  return { ...NEW_JOURNAL, notes: [{ id: testId(1), text, createdAt: AT, updatedAt: AT }] };
}

describe("writing", () => {
  test("a backup has the envelope, all 14 collections and no word of Pro", () => {
    const text = backupText(withPro(threeYears()), AT, { incomplete: [], setAside: [] });
    const { data, ...envelope } = JSON.parse(text);
    expect(envelope).toEqual({
      format: "life-balance-backup",
      version: 1,
      revision: 1,
      exportedAt: AT,
    });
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
    "score-of-eleven.json":
      /^Assessments, entry 1, Health, score: this must be a number from 0 to 10/,
    "utf-16.json": /not text that Wheel Life can read/,
  };
  test.each(readdirSync("testing/fixtures/refused"))("%s is refused with its cause", (name) => {
    expect(refusalOf(fixture(`refused/${name}`))).toMatch(CAUSES[name]);
  });

  test.each<[string, (file: ReturnType<typeof JSON.parse>) => unknown]>([
    ["Goals, entry 1, title: this is missing.", ({ data }) => delete data.goals[0].title],
    [
      "Goals, entry 1, title: this must be text of 1 to 120 characters.",
      ({ data }) => (data.goals[0].title = " "),
    ],
    [
      "Goals, entry 1, status: this is not one of the choices.",
      ({ data }) => (data.goals[0].status = "paused"),
    ],
    [
      "Answers to statements, entry 1, answers: there must be exactly 3.",
      ({ data }) => data.questionAnswers[0].answers.pop(),
    ],
    [
      "The file is from a newer version of Wheel Life. Update the app to open it.",
      ({ data }) => Object.assign(data.settings, { schemaVersion: 2, themeMode: "sepia" }),
    ],
    ["Notes, entry 1: this is not as Wheel Life wrote it.", ({ data }) => data.notes.unshift(null)],
    [
      "Life areas: entry 9 repeats entry 2.",
      ({ data }) => data.lifeAreas.splice(8, 0, data.lifeAreas[1]),
    ],
    [
      "Settings, reminder day: this must be a whole number from 1 to 28.",
      ({ data }) => (data.settings.reminderDay = 31),
    ],
    ["Reviews: this is missing.", ({ data }) => delete data.reviews],
    ["Settings: this is missing.", ({ data }) => delete data.settings],
    ["Its settings are too large.", ({ data }) => (data.settings.extra = "x".repeat(200_000))],
    ["The file holds no journal.", (file) => (file.data = [])],
    ["The file's version number is missing or damaged.", (file) => (file.version = "1")],
    [
      "The date of the export is missing, or is not a real date and time.",
      (file) => (file.exportedAt = "2027-02-30T12:00Z"),
    ],
  ])("%s", (cause, spoil) => {
    const file = JSON.parse(CLEAN);
    spoil(file);
    expect(refusalOf(Buffer.from(JSON.stringify(file)))).toBe(cause);
  });

  test("lib/language/backup-fields.ts has a name for every field of a record", () => {
    const fields = Object.values(RECORD_SCHEMAS).flatMap(({ entries }) => Object.keys(entries));
    expect(fields.filter((field) => !fieldName([field]))).toEqual([]);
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
      expect(readBackup(bytes.subarray(0, end))).toEqual({ cause: "cutShort" });
    }
  });

  test("deep nesting in an unknown field is refused", () => {
    const nest = "[".repeat(200_000) + "]".repeat(200_000);
    const text = CLEAN.replace('"isDefault"', `"extra": ${nest}, "isDefault"`);
    expect(read(text)).toEqual({ cause: "tooDeep" });
  });

  test("a file over 50 MB is refused before it is read", async () => {
    const bytes = jest.fn(async () => Buffer.from(CLEAN));
    expect(await readBackupFile({ size: 66_667_669, bytes })).toEqual({
      cause: "fileTooLarge",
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
