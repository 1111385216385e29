import fc from "fast-check";

import { NEW_JOURNAL, storageEntries, testId } from "@/testing/journals";
import { PhoneStorage } from "@/testing/phone-storage";

import { JournalStorage } from "./journal-storage";
import { headKey, movedKey } from "./keys";
import { NO_LOSSES } from "./read-journal";

// Random runs of launches, failed reads, saves, imports and kills. The model is one label for each
// list, and after every step a healthy phone must find the labels of the last save that succeeded.

const AT = "2027-01-06T12:00:00Z";
const MARKER = "wheel-life:undo";
const RECORDS = {
  anchors: (id) => ({ id, kind: "people", text: "Friends" }),
  affirmations: (id) => ({ id, text: "Enough", useInBreathing: true, createdAt: AT }),
  notes: (id, long) => ({ id, text: "a".repeat(long ? 45_000 : 1), createdAt: AT, updatedAt: AT }),
};
const LISTS = Object.keys(RECORDS);

let made = 0;
const newId = () => testId(++made);
/** One record is a short head, and twelve a long one. Twelve notes are split. */
function listOf(name, count) {
  const batch = made;
  return Array.from({ length: count }, () => ({ ...RECORDS[name](newId(), count > 1), batch }));
}
/** Of the newest batch, since a part that went unread stays beside what is saved after it. */
function labelOf(list) {
  const newest = Math.max(...list.map(({ batch }) => batch));
  return `${list.filter(({ batch }) => batch === newest).length} of batch ${newest}`;
}
const labelsOf = (lists) =>
  Object.fromEntries(LISTS.flatMap((name) => (lists[name] ? [[name, labelOf(lists[name])]] : [])));

async function healthyLaunch(entries) {
  const { journal, losses } = await new JournalStorage(new PhoneStorage(entries), newId).open();
  expect(losses).toEqual(NO_LOSSES);
  return labelsOf(journal);
}

const UNREADABLE = {
  notes: /life:notes$/,
  anchors: /life:anchors$/,
  "a part": /part:.*[05]$/,
  copies: /undo:/,
  "moved heads": /moved:/,
  "the marker": /undo$/,
  "the list of keys": /^$/,
};
const failingReads = fc
  .subarray(Object.keys(UNREADABLE), { maxLength: 2 })
  .filter((kinds) => !(kinds.includes("the marker") && kinds.includes("the list of keys")));
const count = fc.constantFrom(1, 12);
/** What happens at one call, and at every call after it. */
const fault = fc.record({
  at: fc.integer({ min: 1, max: 30 }),
  first: fc.constantFrom("fail", "failLate", "kill"),
  later: fc.constantFrom(undefined, undefined, "fail", "kill"),
});
const step = fc.oneof(
  fc.record({ act: fc.constantFrom("launch", "retry"), failingReads }),
  fc.record({ act: fc.constant("goOn") }),
  fc.record({ act: fc.constant("import"), count, fault, failingReads }),
  fc.record({
    act: fc.constant("save"),
    names: fc.subarray(LISTS, { minLength: 1 }),
    count,
    fault: fault.map((plan) => ({ ...plan, at: 1 + (plan.at % 12) })),
    failingReads,
  }),
);

class Run {
  /** More than one only while a change could neither be finished nor be taken back. */
  possible;

  constructor(journal, met) {
    this.phone = new PhoneStorage(storageEntries(journal));
    this.possible = [labelsOf(journal)];
    this.met = met;
  }

  launch(next) {
    this.storage = new JournalStorage(this.phone, newId);
    return this.open(next);
  }

  async retry(next) {
    if (!this.storage.writable) await this.open(next);
  }

  goOn() {
    this.storage.goOnWithoutUnreadable();
  }

  async open({ failingReads }) {
    const { phone } = this;
    const fails = (key) => failingReads.some((kind) => UNREADABLE[kind].test(key));
    phone.restart().fault = (_, key) => (fails(key) ? "fail" : undefined);
    const { journal } = await this.storage.open();
    const { unreadable } = this.storage;
    expect(phone.writes).toBe(0);
    expect(this.storage.writable).toBe(unreadable.length === 0);

    const truth = await healthyLaunch(phone.entries);
    for (const name of LISTS.filter((list) => !unreadable.includes(list))) {
      expect(labelOf(journal[name])).toBe(truth[name]);
    }
    this.possible = [truth];
    if (MARKER in phone.entries && unreadable.length > LISTS.length) {
      // What the marker said is lost, so the copies beside it are all there is to go by.
      this.possible.push(await healthyLaunch({ ...phone.entries, [MARKER]: "?" }));
    }
  }

  import(next) {
    return this.save({ ...next, names: LISTS }, NEW_JOURNAL);
  }

  async save({ act, names, count, fault, failingReads }, whole) {
    const { phone, storage } = this;
    const changes = Object.fromEntries(names.map((name) => [name, listOf(name, count)]));
    const { writable, unreadable } = storage;
    let killed = false;
    phone.restart().fault = () => {
      const now = phone.calls === fault.at ? fault.first : phone.calls > fault.at && fault.later;
      killed ||= now === "kill";
      return now || undefined;
    };
    const saved = await storage.save({ ...whole, ...changes }).then(
      () => true,
      () => false,
    );

    if (!writable && !whole) expect([saved, phone.calls]).toEqual([false, 0]);
    expect(storage.writable).toBe(writable || saved);
    const after = this.possible.map((labels) => ({ ...labels, ...labelsOf(changes) }));
    if (saved) this.possible = after;
    else if (fault.first === "failLate" && fault.later) this.possible.push(...after);
    if (phone.calls > 0 && names.some((name) => unreadable.includes(name))) {
      this.met.add(`${act} ${saved ? "saved" : killed ? "killed" : "failed"}`);
    }
    await this.check();
    if (killed) await this.launch({ failingReads });
  }

  async check() {
    expect(this.possible).toContainEqual(await healthyLaunch(this.phone.entries));
  }
}

test("whatever fails, the next launch finds the last save that succeeded, whole", async () => {
  const met = new Set();
  const runs = fc.asyncProperty(
    failingReads,
    fc.array(step, { minLength: 6, maxLength: 16 }),
    async (failingReads, steps) => {
      made = 0;
      const lists = Object.fromEntries(LISTS.map((name) => [name, listOf(name, 1)]));
      const run = new Run({ ...NEW_JOURNAL, ...lists }, met);
      await run.launch({ failingReads });
      for (const next of steps) await run[next.act](next);

      await run.launch({ failingReads: [] });
      await run.storage.finishOpening();
      await run.check();
      const { entries } = run.phone;
      const heads = LISTS.map((name) => entries[movedKey(name)] ?? entries[headKey(name)]);
      const pointedAt = (key) => heads.join().includes(key);
      expect(
        Object.keys(entries).filter((key) => /undo|part/.test(key) && !pointedAt(key)),
      ).toEqual([]);
    },
  );
  await fc.assert(runs, { numRuns: 200 });
  // Saves and imports over an unread list each succeeded, failed and were killed.
  expect(met.size).toBe(6);
});
