import { randomUUID } from "node:crypto";

import { DEFAULT_AREAS } from "@/lib/journal/schema/blank";
import { inventJournal } from "@/testing/invent-journal";
import { NEW_JOURNAL, storageEntries, testId, threeYears } from "@/testing/journals";
import { PhoneStorage } from "@/testing/phone-storage";

import { JournalStorage } from "./journal-storage";
import { readSetAside } from "./set-aside";

const AT = "2027-01-06T12:00:00Z";
const note = (number, text) => ({ id: testId(number), text, createdAt: AT, updatedAt: AT });

async function launch(phone) {
  const storage = new JournalStorage(phone.restart(), randomUUID);
  return { storage, ...(await storage.open()) };
}

const holding = (journal, entries = {}) =>
  new PhoneStorage({ ...storageEntries(journal), ...entries });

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

describe("damage", () => {
  test("the sound records load, and the text is set aside before it is written over", async () => {
    const text = JSON.stringify([
      note(1, "Kept"),
      { ...note(2, "Odd"), createdAt: "2026-02-30T12:00:00Z" },
      note(1, "Twin"),
    ]);
    const phone = holding(NEW_JOURNAL, { "wheel-life:notes": text });
    const { storage, journal, damaged } = await launch(phone);
    expect(damaged).toEqual(["notes"]);
    expect(journal.notes).toEqual([note(1, "Kept")]);

    phone.fault = (_, key) => (key.includes("set-aside") ? "fail" : undefined);
    await expect(storage.save({ notes: [] })).rejects.toThrow();
    expect(phone.entries["wheel-life:notes"]).toBe(text);

    phone.restart();
    await storage.save({ notes: [] });
    expect(await readSetAside(phone)).toEqual([{ collection: "notes", text }]);
  });

  test("lost settings and areas neither restart onboarding nor empty the wheel", async () => {
    const phone = holding(threeYears(), {
      "wheel-life:settings": "{",
      "wheel-life:lifeAreas": "7",
    });
    const { journal } = await launch(phone);
    expect(journal.settings.onboarded).toBe(true);
    expect(journal.lifeAreas).toEqual(DEFAULT_AREAS);
    expect(journal.assessments).toHaveLength(36);
  });

  test("one wrong setting leaves the others", async () => {
    const settings = { ...NEW_JOURNAL.settings, palette: "tide", isPro: true, reminderDay: 31 };
    const { journal } = await launch(holding({ ...NEW_JOURNAL, settings }));
    expect(journal.settings).toEqual({ ...settings, reminderDay: 1 });
  });

  test("records come back from their parts when the list of parts is damaged", async () => {
    const notes = Array.from({ length: 12 }, (_, n) => note(n, "a".repeat(50_000)));
    const phone = holding(NEW_JOURNAL);
    await (await launch(phone)).storage.save({ notes });
    await phone.setItem("wheel-life:notes", '{"parts":[["wheel-');

    const { journal, damaged } = await launch(phone);
    expect(damaged).toEqual(["notes"]);
    expect(journal.notes).toEqual(notes);

    // Without the list of keys the parts cannot be found, and a save would orphan them.
    phone.fault = (call) => (call === "getAllKeys" ? "fail" : undefined);
    expect((await new JournalStorage(phone, randomUUID).open()).unreadable).toEqual(["notes"]);
  });

  test("a marker whose copy is gone, or which is damaged itself, loses no collection", async () => {
    const notes = [note(1, "Mine")];
    const gone = holding({ ...NEW_JOURNAL, notes }, { "wheel-life:undo": '{"notes":true}' });
    const broken = holding(NEW_JOURNAL, {
      "wheel-life:undo": '{"no',
      "wheel-life:undo:notes": JSON.stringify(notes),
    });
    for (const phone of [gone, broken]) {
      await (await launch(phone)).storage.tidy();
      expect(phone.entries).toEqual(storageEntries({ ...NEW_JOURNAL, notes }));
    }
  });
});

describe("a failed read", () => {
  async function launchFailing() {
    const phone = holding(threeYears());
    phone.fault = (call, key) =>
      call === "getItem" && key === "wheel-life:notes" ? "fail" : undefined;
    const storage = new JournalStorage(phone, randomUUID);
    return { phone, storage, ...(await storage.open()) };
  }

  test("stops every write until a later read returns the data", async () => {
    const { phone, storage, unreadable, journal } = await launchFailing();
    expect([unreadable, journal.notes, journal.settings.onboarded]).toEqual([["notes"], [], true]);
    await expect(storage.save({ anchors: [] })).rejects.toThrow();
    expect(phone.entries).toEqual(storageEntries(threeYears()));

    phone.restart();
    expect((await storage.open()).journal.notes).toHaveLength(74);
    await storage.save({ anchors: [] });
    expect(phone.entries["wheel-life:anchors"]).toBe("[]");
  });

  test("is still a failure when the next read gives null, as on iOS", async () => {
    const { phone, storage } = await launchFailing();
    await phone.restart().removeItem("wheel-life:notes");
    expect((await storage.open()).unreadable).toEqual(["notes"]);
  });

  test("leaves the unread collection alone when the user goes on and saves others", async () => {
    const { phone, storage } = await launchFailing();
    storage.goOnWithoutUnreadable();
    await storage.save({ anchors: [], goals: [] });
    expect((await launch(phone)).journal).toMatchObject({ anchors: [], notes: threeYears().notes });
  });
});
