import { randomUUID } from "node:crypto";

import { backupText } from "@/lib/documents/backup";
import { copyText, readCopy } from "@/lib/documents/backup-copies";
import { readBackup } from "@/lib/documents/backup-reader";
import { inventJournal } from "@/testing/invent-journal";
import { NEW_JOURNAL, testId, threeYears } from "@/testing/journals";
import { PhoneStorage } from "@/testing/phone-storage";
import { holding, launch, note } from "@/testing/stored-journals";

import { JournalStorage } from "./journal-storage";

describe("sizes", () => {
  test("a collection is plain JSON under its key up to 500 kB, counted in bytes", async () => {
    const phone = holding(NEW_JOURNAL);
    const { storage } = await launch(phone);
    const notes = (letter) => [1, 2, 3, 4, 5].map((n) => note(n, letter.repeat(45_000)));

    await storage.save({ notes: notes("a") });
    expect(JSON.parse(phone.entries["wheel-life:notes"])).toEqual(notes("a"));
    await storage.save({ notes: notes("健") });
    expect(JSON.parse(phone.entries["wheel-life:notes"]).parts).toHaveLength(2);
    expect((await launch(phone)).journal.notes).toEqual(notes("健"));
  });

  test("ten heavy years read back on a phone that cannot read 2 MB, and one note rewrites little", async () => {
    const journal = inventJournal("heavy", 10, 7);
    const phone = new PhoneStorage();
    await (await launch(phone)).storage.save(journal);

    const { storage, journal: read } = await launch(phone);
    expect(read).toEqual(journal);
    await storage.save({ notes: read.notes.with(1800, { ...read.notes[1800], text: "Changed" }) });
    expect(phone.bytesWritten).toBeLessThan(500_000);
    expect((await launch(phone)).journal.notes[1800].text).toBe("Changed");
  });

  test("adding records one by one makes no pile of tiny parts, and shrinking leaves none", async () => {
    const phone = holding(NEW_JOURNAL);
    const { storage } = await launch(phone);
    const partKeys = () => Object.keys(phone.entries).filter((key) => key.includes(":part:"));
    let notes = Array.from({ length: 12 }, (_, n) => note(n, "a".repeat(50_000)));
    for (let n = 100; n < 160; n++)
      await storage.save({ notes: (notes = [...notes, note(n, "b")]) });
    expect(partKeys().length).toBeLessThan(7);

    await storage.save({ notes: notes.slice(-1) });
    expect(partKeys()).toEqual([]);
  });

  test("one record larger than Android can read is sliced, with no emoji cut in half", async () => {
    const wording = { meaning: "🌱".repeat(50_000), inDailyLife: "健".repeat(49_999) };
    const value = {
      id: testId(1),
      word: "Rest",
      custom: false,
      pastMeanings: Array(9).fill(wording),
    };
    const phone = holding(NEW_JOURNAL);
    await (await launch(phone)).storage.save({ values: [value] });

    expect(Object.values(phone.entries).every((text) => text.isWellFormed())).toBe(true);
    expect((await launch(phone)).journal.values).toEqual([value]);

    await phone.removeItem("wheel-life:values");
    expect((await launch(phone)).journal.values).toEqual([value]);
  });

  test("fields that this release does not know survive a save", async () => {
    const phone = holding({
      ...NEW_JOURNAL,
      notes: [{ ...note(1, "Mine"), mood: { sky: "clear" } }],
    });
    const { storage, journal } = await launch(phone);
    await storage.save({ notes: [...journal.notes, note(2, "More")] });
    expect((await launch(phone)).journal.notes[0].mood).toEqual({ sky: "clear" });
  });
});

describe("a launch in two stages", () => {
  test("reads no long list for the wheel, and no key twice", async () => {
    const journal = threeYears();
    const phone = holding(journal);
    const read = jest.spyOn(phone, "getItem");
    const storage = new JournalStorage(phone, randomUUID);
    const { settings, lifeAreas, assessments } = journal;
    expect(await storage.openWheel()).toEqual({ settings, lifeAreas, assessments });
    expect(read.mock.calls.join()).not.toMatch(/notes|reflections/);
    await expect(storage.save(NEW_JOURNAL)).rejects.toThrow();

    expect((await storage.open()).journal.notes).toEqual(journal.notes);
    expect(new Set(read.mock.calls.flat()).size).toBe(read.mock.calls.length);
  });

  test.each([
    ["a damaged assessment", { assessments: [{ id: testId(1) }] }],
    ["a newer version", { settings: { ...NEW_JOURNAL.settings, schemaVersion: 2 } }],
  ])("draws no wheel from %s", async (_, spoiled) => {
    const storage = new JournalStorage(holding({ ...NEW_JOURNAL, ...spoiled }), randomUUID);
    expect(await storage.openWheel()).toBeUndefined();
  });
});

describe("versions", () => {
  test("what a newer release stored is never written, not even by an import", async () => {
    const journal = threeYears();
    const phone = holding({
      ...journal,
      settings: { ...journal.settings, schemaVersion: 2 },
      goals: journal.goals.map((goal) => ({ ...goal, status: "paused" })),
    });
    const { entries } = phone;
    const { storage, tooNew } = await launch(phone);
    storage.goOnWithoutUnreadable();
    await expect(storage.save({ notes: [] })).rejects.toThrow();
    await expect(storage.save(NEW_JOURNAL)).rejects.toThrow();
    expect([tooNew, phone.entries]).toEqual([true, entries]);
  });

  const reflection = { ...threeYears().reflections[0], toChange: "Swim" };
  const { areaId, createdAt } = reflection;
  const goal = { id: testId(1), title: "Swim", horizon: 1, valueIds: [], status: "active" };
  const unlinked = {
    ...NEW_JOURNAL,
    reflections: [reflection],
    goals: [{ ...goal, areaId, createdAt }],
  };
  const linkIn = ({ journal }) => journal.goals[0].reflectionId;

  test("a launch migrates once, and tries again if it could not store the result", async () => {
    const phone = holding(unlinked);
    const full = (call, key) => (call === "setItem" && key.endsWith("goals") ? "fail" : undefined);
    expect(linkIn(await launch(phone, full))).toBe(reflection.id);

    const { storage } = await launch(phone);
    expect(phone.entries["wheel-life:goals"]).toContain(reflection.id);
    expect(JSON.parse(phone.entries["wheel-life:settings"]).schemaVersion).toBe(1);
    await storage.save({ goals: unlinked.goals });
    expect(linkIn(await launch(phone))).toBeUndefined();
  });

  test("a backup of 1.0.0 is migrated, and this release's backups and copies are not", () => {
    const text = backupText(unlinked, createdAt);
    expect(linkIn(readBackup(Buffer.from(text.replace('"revision":1,', ""))))).toBe(reflection.id);
    expect(linkIn(readBackup(Buffer.from(text)))).toBeUndefined();

    const copied = copyText(unlinked);
    const copy = { series: "first", takenAt: 0, measure: String(copied.length), serial: 1 };
    expect(readCopy(copy, Buffer.from(copied)).journal).toEqual(unlinked);
  });
});
