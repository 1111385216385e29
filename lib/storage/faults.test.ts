import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import { changePreferences } from "@/lib/journal/edits/settings";
import { inventJournal } from "@/testing/invent-journal";
import { edited, NEW_JOURNAL, threeYears } from "@/testing/journals";
import { PhoneStorage } from "@/testing/phone-storage";

import { JournalStorage } from "./journal-storage";
import { NO_LOSSES } from "./read-journal";

const { assessments, questionAnswers, reflections } = threeYears();

/** Edits of every shape that storage treats differently: one head or many, growing, split, shrinking. */
const change = fc.oneof(
  fc.boolean().map((answered) => (journal) => {
    const id = randomUUID();
    return {
      ...journal,
      assessments: [...journal.assessments, { ...assessments[0], id }],
      questionAnswers: answered
        ? [...journal.questionAnswers, { ...questionAnswers[0], assessmentId: id }]
        : journal.questionAnswers,
    };
  }),
  fc.constantFrom(5, 50_000).map((length) => (journal) => {
    const words = { goingWell: "健".repeat(length), toChange: "🌱".repeat(length) };
    const added = { ...reflections[0], id: randomUUID(), ...words };
    return { ...journal, reflections: [...journal.reflections, added] };
  }),
  fc.constant((journal) =>
    edited(journal, changePreferences, { palette: `${journal.settings.palette}x` }),
  ),
  fc.constant((journal) => ({ ...journal, reflections: journal.reflections.slice(1) })),
  fc.constant((journal) => ({ ...journal, notes: [] })),
  fc.integer({ min: 1, max: 99 }).map((seed) => () => inventJournal("typical", 0.2, seed)),
);

const changesBetween = (before, after) =>
  Object.fromEntries(Object.entries(after).filter(([name, value]) => before[name] !== value));

async function launch(phone) {
  const storage = new JournalStorage(phone.restart(), randomUUID);
  const opened = await storage.open();
  expect(opened.losses).toEqual(NO_LOSSES);
  return { storage, journal: opened.journal };
}

/** What goes wrong at call `at`, and at the calls after it, which include the clean-up. */
const FAULTS = {
  "the app is killed": (call, at) => (call === at ? "kill" : undefined),
  "one call fails": (call, at) => (call === at ? "fail" : undefined),
  "one call fails after taking effect": (call, at) => (call === at ? "failLate" : undefined),
  "every later call fails": (call, at) => (call >= at ? "fail" : undefined),
  "a call fails and the app is killed while undoing it": (call, at) =>
    ({ [at]: "failLate", [at + 2]: "kill" })[call],
};

test.each(Object.entries(FAULTS))(
  "when %s, a restart finds the journal before or after the edit",
  async (name, fault) => {
    await fc.assert(
      fc.asyncProperty(fc.array(change, { minLength: 2, maxLength: 5 }), async (changes) => {
        const sound = new PhoneStorage();
        await (await launch(sound)).storage.save(inventJournal("typical", 0.2));

        for (const next of changes) {
          const entries = sound.entries;
          for (let at = 1, reached = true; reached; at++) {
            const phone = new PhoneStorage(entries);
            const { storage, journal: before } = await launch(phone);
            const after = next(before);
            phone.restart().fault = () => fault(phone.calls, at);
            const saved = await storage.save(changesBetween(before, after)).then(
              () => true,
              () => false,
            );
            reached = phone.calls >= at;

            const restarted = await launch(phone);
            const found = JSON.stringify(restarted.journal);
            // Only a kill can leave it open; otherwise the answer that the user got is the truth.
            const allowed = saved ? [after] : name.includes("undoing") ? [before, after] : [before];
            expect(
              allowed.some((journal) =>
                isDeepStrictEqual(JSON.parse(JSON.stringify(journal)), JSON.parse(found)),
              ),
            ).toBe(true);

            await restarted.storage.finishOpening();
            expect(JSON.stringify((await launch(phone)).journal)).toBe(found);
            expect(Object.keys(phone.entries).filter((key) => key.includes("undo"))).toEqual([]);
            if (!reached) sound.reset(phone.entries);
          }
        }
      }),
      { numRuns: 8 },
    );
  },
);

test("a full disk refuses the whole change, and deleting still works", async () => {
  const phone = new PhoneStorage();
  const { storage } = await launch(phone);
  const small = inventJournal("typical", 0.5);
  await storage.save(small);
  const { entries } = phone;

  for (const spare of [0, 300, 5_000, 40_000, 200_000]) {
    phone.capacity = Buffer.byteLength(Object.values(entries).join("")) + spare;
    await expect(storage.save(inventJournal("heavy", 1))).rejects.toThrow("full");
    expect(phone.entries).toEqual(entries);
  }
  await storage.save(NEW_JOURNAL);
  expect((await launch(phone)).journal).toEqual(NEW_JOURNAL);
});
