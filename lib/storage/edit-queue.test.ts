import fc from "fast-check";
import { randomUUID } from "node:crypto";

import { refuse } from "@/lib/journal/edits/edit";
import { contextOn, NEW_JOURNAL } from "@/testing/journals";

import { EditQueue } from "./edit-queue";

const { now } = contextOn();
const addAnchor = ({ anchors }, text, { newId }) => ({
  changes: { anchors: [...anchors, { id: newId(), kind: "people", text }] },
});

/** A queue whose writes wait until the test ends them. */
function heldQueue() {
  const writes = [];
  const view = { journal: NEW_JOURNAL };
  const queue = new EditQueue(NEW_JOURNAL, {
    save: (changes) => new Promise((succeed, fail) => writes.push({ changes, succeed, fail })),
    show: (journal) => (view.journal = journal),
    newId: randomUUID,
  });
  return { queue, writes, view, texts: () => view.journal.anchors.map(({ text }) => text) };
}

test("edits show at once and save one at a time, and a failure takes back only its own", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.boolean(), { minLength: 1, maxLength: 8 }), async (succeeds) => {
      const { queue, writes, view, texts } = heldQueue();
      const outcomes = succeeds.map((_, at) => queue.add(addAnchor, String(at), now));
      const ids = view.journal.anchors.map(({ id }) => id);
      expect(texts()).toHaveLength(succeeds.length);

      for (const [at, succeed] of succeeds.entries()) {
        expect(writes).toHaveLength(at + 1);
        writes[at][succeed ? "succeed" : "fail"]();
        expect("changes" in (await outcomes[at])).toBe(succeed);
        const standing = ids.filter((_, other) => other > at || succeeds[other]);
        expect(view.journal.anchors.map(({ id }) => id)).toEqual(standing);
      }
      const lastSaved = writes.findLast((_, at) => succeeds[at])?.changes.anchors ?? [];
      expect(lastSaved).toEqual(view.journal.anchors);
    }),
  );
});

test("an edit that rested on a failed one is refused", async () => {
  const { queue, writes, texts } = heldQueue();
  void queue.add(addAnchor, "First", now);
  const second = queue.add(
    (journal, text, context) =>
      journal.anchors.length ? addAnchor(journal, text, context) : refuse("goalGone"),
    "Second",
    now,
  );
  writes[0].fail();
  expect(await second).toEqual({ refused: "rule", code: "goalGone" });
  expect(texts()).toEqual([]);
});

test("a record that could not be read back is refused, and nothing is written", async () => {
  const { queue, writes } = heldQueue();
  expect(await queue.add(addAnchor, "x".repeat(121), now)).toEqual({
    refused: "rule",
    code: "outsideLimits",
  });
  expect(writes).toEqual([]);
});

test("an unseen edit shows only once it is saved", async () => {
  const { queue, writes, texts } = heldQueue();
  for (const outcome of ["fail", "succeed"]) {
    const settled = queue.addUnseen(addAnchor, outcome, now);
    expect(texts()).toEqual([]);
    writes.at(-1)[outcome]();
    await settled;
  }
  expect(texts()).toEqual(["succeed"]);
});
