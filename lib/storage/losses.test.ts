import { DEFAULT_AREAS } from "@/lib/journal/schema/blank";
import { NEW_JOURNAL, storageEntries, threeYears } from "@/testing/journals";
import { holding, launch, note } from "@/testing/stored-journals";

import { NO_LOSSES } from "./read-journal";

const LEDGER = "wheel-life:ledger";
const HEAD = "wheel-life:notes";
const NOTES = Array.from({ length: 12 }, (_, n) => note(n, "a".repeat(49_000)));

const failsToRead = (unreadable) => (call, key) =>
  call === "getItem" && key === unreadable ? "fail" : undefined;
const partKeys = (phone) => Object.keys(phone.entries).filter((key) => key.includes(":part:"));

async function withSplitNotes() {
  const phone = holding(NEW_JOURNAL);
  await (await launch(phone)).storage.save({ notes: NOTES });
  return phone;
}

describe("a key that vanishes", () => {
  test("is a loss at every launch until the collection is saved again", async () => {
    const phone = holding(threeYears());
    await launch(phone);
    await phone.removeItem("wheel-life:reflections");
    await launch(phone);
    const { storage, losses } = await launch(phone);
    expect(losses).toEqual({ ...NO_LOSSES, missing: ["reflections"] });

    await storage.save({ reflections: [] });
    expect((await launch(phone)).losses).toEqual(NO_LOSSES);
  });

  test("is no loss if its last record had been deleted", async () => {
    const phone = holding(threeYears());
    await (await launch(phone)).storage.save({ notes: [] });
    await phone.removeItem(HEAD);
    expect((await launch(phone)).losses).toEqual(NO_LOSSES);
  });

  test("is noticed from what 1.0.0 recorded, whose series otherwise carries on", async () => {
    const recorded = { "wheel-life:device:safety-copy": '{"series":"old","filled":["notes"]}' };
    const [sound, lossy] = [holding(threeYears(), recorded), holding(threeYears(), recorded)];
    await launch(sound);
    expect((await launch(sound)).storage.ledger.facts.series).toBe("old");

    await lossy.removeItem(HEAD);
    const { storage, losses } = await launch(lossy);
    expect(losses.missing).toEqual(["notes"]);
    expect(storage.ledger.facts.series).not.toBe("old");
  });

  test("is not covered up by a save while the end of the series cannot be recorded", async () => {
    const phone = holding(threeYears());
    await launch(phone);
    await phone.removeItem(HEAD);
    const { storage } = await launch(phone, (call, key) =>
      call === "setItem" && key === LEDGER ? "fail" : undefined,
    );
    await expect(storage.save({ notes: [] })).rejects.toThrow();
    expect((await launch(phone, failsToRead(LEDGER))).losses.unreadable).toEqual(["notes"]);
  });

  test("costs only its own records if it is a part", async () => {
    const phone = await withSplitNotes();
    await phone.removeItem(partKeys(phone)[0]);
    const { journal, losses } = await launch(phone);
    expect([journal.notes, losses]).toEqual([NOTES.slice(3), { ...NO_LOSSES, missing: ["notes"] }]);
  });
});

describe("a split collection without its head", () => {
  test.each([
    ["is gone", [HEAD]],
    ["is gone, with no ledger to say that it was there", [HEAD, LEDGER]],
  ])("keeps its parts and offers their records when that %s", async (_, gone) => {
    const phone = await withSplitNotes();
    for (const key of gone) await phone.removeItem(key);
    await launch(phone);
    const { journal, losses } = await launch(phone);
    expect([journal.notes, losses.recovered]).toEqual([NOTES, ["notes"]]);
  });

  test("gives each id once, as it was last written", async () => {
    const phone = await withSplitNotes();
    const { storage, journal } = await launch(phone, (call) =>
      call === "removeItem" ? "fail" : undefined,
    );
    const reworded = { ...NOTES[4], text: "b".repeat(49_000), updatedAt: "2027-02-01T00:00:00Z" };
    await storage.save({ notes: journal.notes.with(4, reworded) });
    expect(partKeys(phone)).toHaveLength(5);
    await phone.restart().removeItem(HEAD);

    const { notes } = (await launch(phone)).journal;
    expect(notes.toSorted((a, b) => a.id.localeCompare(b.id))).toEqual(NOTES.with(4, reworded));
  });

  test("comes back when the head is damaged, and waits if the parts cannot be listed", async () => {
    const phone = await withSplitNotes();
    await phone.setItem(HEAD, '{"parts":[["wheel-');
    const { journal, losses } = await launch(phone);
    expect([journal.notes, losses.damaged]).toEqual([NOTES, ["notes"]]);

    const unlisted = await launch(phone, (call) => (call === "getAllKeys" ? "fail" : undefined));
    expect(unlisted.losses.unreadable).toEqual(["notes"]);
  });

  test("is not recovered from a first save that was killed", async () => {
    const phone = holding(NEW_JOURNAL);
    await phone.removeItem(HEAD);
    const { storage } = await launch(phone, (call, key) =>
      call === "setItem" && key === HEAD ? "kill" : undefined,
    );
    await expect(storage.save({ notes: NOTES })).rejects.toThrow();
    const { journal, losses } = await launch(phone);
    expect([journal.notes, losses, partKeys(phone)]).toEqual([[], NO_LOSSES, []]);
  });
});

describe("a failed read", () => {
  test("stops every write until a later read returns the data", async () => {
    const phone = holding(threeYears());
    const { storage, losses, journal } = await launch(phone, failsToRead(HEAD));
    expect([losses.unreadable, journal.notes]).toEqual([["notes"], []]);
    await expect(storage.save({ anchors: [] })).rejects.toThrow();
    expect(phone.entries).toEqual(storageEntries(threeYears()));

    phone.restart();
    expect((await storage.open()).journal.notes).toHaveLength(74);
    await storage.save({ anchors: [] });
    expect(phone.entries["wheel-life:anchors"]).toBe("[]");
  });

  test("is still a failure when the next read gives null, as on iOS", async () => {
    const phone = holding(threeYears());
    const { storage } = await launch(phone, (_, key) => (key === HEAD ? "forget" : undefined));
    phone.fault = () => undefined;
    expect(await phone.getItem(HEAD)).toBeNull();
    expect((await storage.open()).losses.unreadable).toEqual(["notes"]);
    expect((await launch(phone)).journal.notes).toHaveLength(74);
  });

  test("that iOS makes permanent once the user goes on is announced as a loss", async () => {
    const phone = holding(threeYears());
    const { storage } = await launch(phone, (_, key) => (key === HEAD ? "forget" : undefined));
    storage.goOnWithoutUnreadable();
    await storage.save({ notes: [note(20, "New")] });
    const { journal, losses } = await launch(phone);
    expect([journal.notes, losses.missing]).toEqual([[note(20, "New")], ["notes"]]);
  });

  test("of a plain list loses no record, however many launches go on without it", async () => {
    const phone = holding(threeYears());
    const added = [note(20, "New"), note(21, "Newer")];
    for (const each of added) {
      const { storage, journal } = await launch(phone, failsToRead(HEAD));
      storage.goOnWithoutUnreadable();
      await storage.save({ notes: [...journal.notes, each] });
      expect(storage.unreadable).toEqual(["notes"]);
    }
    const { storage, journal, losses } = await launch(phone);
    expect([journal.notes, losses]).toEqual([[...threeYears().notes, ...added], NO_LOSSES]);

    await storage.save({ notes: journal.notes.slice(1) });
    expect(JSON.parse(phone.entries[HEAD])).toEqual(journal.notes.slice(1));
    expect(Object.keys(phone.entries).filter((key) => key.includes("notes"))).toEqual([HEAD]);
  });

  test("leaves the unread collection alone when the user goes on and saves others", async () => {
    const phone = holding(threeYears());
    const { storage } = await launch(phone, failsToRead(HEAD));
    storage.goOnWithoutUnreadable();
    await storage.save({ anchors: [], goals: [] });
    expect((await launch(phone)).journal).toMatchObject({ anchors: [], notes: threeYears().notes });
  });

  test.each([
    ["a part", (phone) => partKeys(phone)[1]],
    ["a split head", () => HEAD],
  ])("of %s loses no record when the user goes on and adds one", async (_, keyIn) => {
    const phone = await withSplitNotes();
    const { storage, journal } = await launch(phone, failsToRead(keyIn(phone)));
    storage.goOnWithoutUnreadable();
    await storage.save({ notes: [...journal.notes, note(20, "N")] });
    await storage.save({ notes: [...journal.notes, note(20, "New")] });
    expect((await launch(phone)).journal.notes).toEqual([...NOTES, note(20, "New")]);
  });

  test("of a part marks exports until an import replaces it", async () => {
    const phone = await withSplitNotes();
    const { storage } = await launch(phone, failsToRead(partKeys(phone)[1]));
    storage.goOnWithoutUnreadable();
    await storage.save({ notes: [] });
    expect(storage.unreadable).toEqual(["notes"]);
    await storage.save(NEW_JOURNAL);
    expect([storage.unreadable, partKeys(phone)]).toEqual([[], []]);
  });
});

test("lost settings and areas neither restart onboarding nor empty the wheel", async () => {
  const spoiled = { "wheel-life:settings": "{", "wheel-life:lifeAreas": "7" };
  const { journal } = await launch(holding(threeYears(), spoiled));
  expect(journal.settings.onboarded).toBe(true);
  expect(journal.lifeAreas).toEqual(DEFAULT_AREAS);
  expect(journal.assessments).toHaveLength(36);
});

test("one wrong setting leaves the others", async () => {
  const settings = { ...NEW_JOURNAL.settings, palette: "tide", isPro: true, reminderDay: 31 };
  const { journal } = await launch(holding({ ...NEW_JOURNAL, settings }));
  expect(journal.settings).toEqual({ ...settings, reminderDay: 1 });
});

test.each([
  ["whose copy is gone", { "wheel-life:undo": '{"notes":true}' }],
  [
    "that is damaged",
    { "wheel-life:undo": '{"no', "wheel-life:undo:notes": JSON.stringify([note(1, "Mine")]) },
  ],
])("a marker %s loses no collection", async (_, entries) => {
  const journal = { ...NEW_JOURNAL, notes: [note(1, "Mine")] };
  const phone = holding(journal, entries);
  await launch(phone);
  expect(phone.entries).toEqual({ ...storageEntries(journal), [LEDGER]: expect.any(String) });
});
