import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";

import type { Journal } from "@/lib/journal/schema";
import { fileRefusalText } from "@/lib/language/backup-refusals";
import { JournalStorage, type Opened } from "@/lib/storage/journal-storage";
import { NO_LOSSES } from "@/lib/storage/read-journal";
import { inventJournal } from "@/testing/invent-journal";
import { edited, storageEntries, threeYears, withPro } from "@/testing/journals";
import { PhoneStorage } from "@/testing/phone-storage";

import { backupText } from "./backup";
import { replaceJournal } from "./backup-contents";
import { copiesBySeries, copyName, readCopy } from "./backup-copies";
import { readBackup } from "./backup-reader";

// From a file's bytes to what the next launch finds.

const VERSION_1 = readFileSync("testing/fixtures/version-1/backup.json");
const SOUND = { wasEmpty: false, tooNew: false, losses: NO_LOSSES };

function nextLaunch(phone: PhoneStorage): Promise<Opened> {
  return new JournalStorage(phone.restart(), randomUUID).open();
}

/** Whether the import said that it was saved. `upset` sets the phone's faults just before it. */
async function importInto(phone: PhoneStorage, incoming: Journal, upset?: () => void) {
  const storage = new JournalStorage(phone, randomUUID);
  const { journal } = await storage.open();
  phone.restart();
  upset?.();
  return storage.save(edited(journal, replaceJournal, incoming)).then(
    () => true,
    () => false,
  );
}

// These files stand for what is on people's phones. Add to them; never change them.
describe("version 1", () => {
  const { data, setAside } = JSON.parse(VERSION_1.toString());
  const journal = withPro(data, false);

  test("its backup opens with every field", () => {
    expect(readBackup(VERSION_1)).toMatchObject({ journal, incomplete: ["notes"] });
  });

  test("its storage opens, with a split collection and a change that was cut short", async () => {
    const dump = readFileSync("testing/fixtures/version-1/storage.json", "utf8");
    const phone = new PhoneStorage(JSON.parse(dump));
    const storage = new JournalStorage(phone, randomUUID);
    expect(await storage.open()).toEqual({ ...SOUND, journal });
    await storage.finishOpening();
    expect(await storage.setAside.read()).toEqual({ texts: setAside, whole: true });
    expect(await nextLaunch(phone)).toEqual({ ...SOUND, journal });
  });

  test("its safety copy opens, unless one letter has changed", () => {
    const folder = "testing/fixtures/version-1/safety-copies";
    const [copy] = [...copiesBySeries(readdirSync(folder), Date.now()).values()].flat();
    const bytes = readFileSync(`${folder}/${copyName(copy)}`);
    expect(readCopy(copy, bytes)).toEqual({
      journal,
      exportedAt: "2027-01-01T08:00:00.000Z",
      incomplete: [],
    });
    const changed = Buffer.from(bytes.toString().replace("quiet", "quite"));
    expect(() => readCopy(copy, changed)).toThrow();
  });

  test("of its safety copies, those of a series dated ahead come last", () => {
    const [now, ahead] = [Date.UTC(2027, 0), Date.UTC(2099, 0)];
    const names = [
      `ended.${ahead}`,
      `ended.${now - 9}`,
      `current.${now - 5}`,
      `current.${now - 1}`,
    ];
    const copies = copiesBySeries(
      names.map((name) => `${name}.9-af.json`),
      now,
    );
    expect([...copies.values()].flat().map(({ takenAt }) => takenAt)).toEqual([
      now - 1,
      now - 5,
      ahead,
      now - 9,
    ]);
  });
});

describe("an import is all or nothing", () => {
  const large = inventJournal("heavy", 1.1, 2);
  const small = threeYears();

  describe.each([
    ["a split journal over a plain one", small, large],
    ["a plain journal over a split one", large, small],
  ])("%s", (_, before, after) => {
    let stored: Record<string, string>;
    const texts = [before, after].map((journal) => backupText(journal, ""));
    /** 0 if the next launch finds exactly the old journal, and 1 for the new. */
    const found = async (phone: PhoneStorage): Promise<number> => {
      const { journal, ...state } = await nextLaunch(phone);
      expect(state).toEqual(SOUND);
      return texts.indexOf(backupText(journal, ""));
    };

    beforeAll(async () => {
      const phone = new PhoneStorage();
      await importInto(phone, before);
      stored = phone.entries;
      expect(Object.keys(stored).some((key) => key.includes(":part:"))).toBe(before === large);
    });

    test.each(["kill", "fail", "failLate"] as const)("with a %s at each call", async (fault) => {
      const outcomes = new Set<number>();
      for (let call = 1, reached = true; reached; call++) {
        const phone = new PhoneStorage(stored);
        const saved = await importInto(phone, after, () => {
          phone.fault = () => (phone.calls === call ? fault : undefined);
        });
        reached = phone.calls >= call;
        expect(await found(phone)).toBe(saved ? 1 : 0);
        outcomes.add(Number(saved));
      }
      expect([...outcomes]).toEqual([0, 1]);
    });

    test("when storage fills at any point", async () => {
      const used = Buffer.byteLength(Object.values(stored).join(""));
      const outcomes = new Set<boolean>();
      for (let room = 0; room < 3_000_000; room = room * 1.6 + 200) {
        const phone = new PhoneStorage(stored);
        const saved = await importInto(phone, after, () => (phone.capacity = used + room));
        expect(await found(phone)).toBe(saved ? 1 : 0);
        outcomes.add(saved);
      }
      expect([...outcomes]).toEqual([false, true]);
    });
  });
});

describe("a mutated backup is refused with a cause, or imports whole", () => {
  const existing = storageEntries(withPro(threeYears()));

  async function expectWholeOrRefused(mutants: fc.Arbitrary<Uint8Array>): Promise<void> {
    const outcomes = new Set<string>();
    const property = fc.asyncProperty(mutants, async (bytes) => {
      const read = readBackup(bytes);
      outcomes.add("cause" in read ? "refused" : "imported");
      if ("cause" in read) {
        expect(fileRefusalText(read)).toMatch(/^.{10,200}\.$/s);
        // No stored name such as questionAnswers, no id and no encoding.
        return expect(fileRefusalText(read)).not.toMatch(/[a-z][A-Z]|[\da-f]{8}-|UTF|UUID/);
      }
      const phone = new PhoneStorage(existing);
      expect(await importInto(phone, read.journal)).toBe(true);
      const { journal, ...state } = await nextLaunch(phone);
      expect(state).toEqual(SOUND);
      expect(journal.settings.isPro).toBe(true);
      const meant = edited(journal, replaceJournal, read.journal);
      const again = backupText(journal, read.exportedAt);
      expect(again).toBe(backupText(meant, read.exportedAt));
      expect(readBackup(Buffer.from(again))).toHaveProperty("journal");
    });
    await fc.assert(property, { numRuns: 400 });
    expect(outcomes).toEqual(new Set(["refused", "imported"]));
  }

  test("bytes changed, dropped or added", () =>
    expectWholeOrRefused(
      fc
        .tuple(fc.nat(VERSION_1.length), fc.nat(12), fc.uint8Array({ maxLength: 3 }))
        .map(([at, dropped, added]) =>
          Buffer.concat([VERSION_1.subarray(0, at), added, VERSION_1.subarray(at + dropped)]),
        ),
    ));

  test("a value replaced, removed or repeated", () => {
    let values = 0;
    JSON.parse(VERSION_1.toString(), (_, value) => (values++, value));
    const odd = fc.constantFrom(undefined, null, "", -1, 1e21, 2.5, [], {}, "2026-02-30", true);
    const change = fc.oneof(
      fc.oneof(odd, fc.jsonValue({ maxDepth: 2 })).map((value) => () => value),
      fc.constant((value: unknown) => (Array.isArray(value) ? [...value, ...value] : [value])),
    );
    return expectWholeOrRefused(
      fc.tuple(fc.nat(values - 2), change).map(([target, mutate]) => {
        let seen = 0;
        const file = JSON.parse(VERSION_1.toString(), (_, value) =>
          seen++ === target ? mutate(value) : value,
        );
        return Buffer.from(JSON.stringify(file));
      }),
    );
  });
});
