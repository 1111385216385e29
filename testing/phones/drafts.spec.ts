import fc from "fast-check";

import type { Journal } from "@/lib/journal/schema";
import { DEFAULT_AREAS } from "@/lib/journal/schema/blank";
import { GOAL_ID, stepId, withGoal } from "@/testing/goals";
import { NEW_JOURNAL, testId, withPro } from "@/testing/journals";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

const NOTE_ID = testId(7);
const NOTE = `/summary/note/${NOTE_ID}`;
const GOAL = `/compass/goal/${GOAL_ID}`;
const HEALTH = `/wheel/area/${DEFAULT_AREAS[0]?.id}?write=1`;
const LONG = "word ".repeat(600);

function withNote(text: string): Journal {
  const at = "2026-12-01T12:00:00.000Z";
  return { ...withGoal([]), notes: [{ id: NOTE_ID, text, createdAt: at, updatedAt: at }] };
}

/** As 1.0.0 stored them: the bare value, with no date. */
function undated(drafts: Record<string, unknown>): Record<string, string> {
  const entries = Object.entries(drafts);
  return Object.fromEntries(entries.map(([k, v]) => [`wheel-life:draft:${k}`, JSON.stringify(v)]));
}

function draftKeys(phone: Phone): string[] {
  return Object.keys(phone.storage.entries).filter((key) => key.includes(":draft:"));
}

function fail(phone: Phone, failing: string, keyPart: string): void {
  phone.storage.fault = (call, key) =>
    call === failing && key.includes(keyPart) ? "fail" : undefined;
}

async function write(phone: Phone, field: string, text: string): Promise<void> {
  await phone.field(field).fill(text);
  await phone.wait(1000);
}

test.describe("beside saved text", () => {
  for (const [later, offered] of [
    ["one two three", 0],
    ["something else", 1],
  ] as const) {
    test(`a draft left behind does not replace "${later}", saved after it`, async ({ phone }) => {
      await phone.open({ journal: withNote("one"), path: NOTE });
      fail(phone, "setItem", ":notes");
      await write(phone, "Note", "one two");
      fail(phone, "removeItem", ":draft:");
      await write(phone, "Note", later);
      expect(draftKeys(phone)).toHaveLength(1);

      await phone.launch(NOTE);
      expect(phone.field("Note").value()).toBe(later);
      expect(phone.stored("notes")).toMatchObject([{ text: later }]);
      expect(phone.button("Use this version").count()).toBe(offered);
      expect(draftKeys(phone)).toHaveLength(offered);
    });
  }

  test("an undated draft is offered, outlasts typing, and can be taken up", async ({ phone }) => {
    const storage = undated({ [`note:${NOTE_ID}`]: "one two" });
    await phone.open({ journal: withNote("one two three"), storage, path: NOTE });
    expect(phone.field("Note").value()).toBe("one two three");
    await write(phone, "Note", "four");
    await phone.launch(NOTE);
    await phone.press("Use this version");
    expect(phone.stored("notes")).toMatchObject([{ text: "one two" }]);
    expect(draftKeys(phone)).toEqual([]);
  });

  test("words that failed to save are saved when their page next opens", async ({ phone }) => {
    await phone.open({ journal: withNote("one"), path: NOTE });
    fail(phone, "setItem", ":notes");
    await write(phone, "Note", "one two");
    await phone.launch(NOTE);
    expect(phone.stored("notes")).toMatchObject([{ text: "one two" }]);
  });
});

test.describe("when storage fails", () => {
  test("what is typed while saving is paused is stored by Try again", async ({ phone }) => {
    await phone.install({ journal: withNote("one") });
    fail(phone, "getItem", ":goals");
    await phone.launch(NOTE);
    await write(phone, "Note", "one two");
    await phone.hideKeyboard();
    await phone.goTo(HEALTH);
    await write(phone, "Going well", "Sleep");
    await phone.hideKeyboard();
    phone.storage.restart();
    await phone.press("Try again");

    await phone.launch(HEALTH);
    expect(phone.field("Going well").value()).toBe("Sleep");
    expect(phone.stored("notes")).toMatchObject([{ text: "one two" }]);
  });

  for (const [kind, text, fault] of [
    ["a draft whose read fails once", LONG, "fail"],
    ["a long draft that iOS forgets after one failed read", LONG, "forget"],
    ["a short draft whose read fails once on iOS", "Sleep", "forget"],
  ] as const) {
    test(`${kind} still opens`, async ({ phone }) => {
      await phone.open({ journal: NEW_JOURNAL, path: HEALTH });
      await write(phone, "Going well", text);
      phone.kill();
      let reads = 0;
      phone.storage.fault = (_call, key) =>
        key.includes(":draft:") && !reads++ ? fault : undefined;
      await phone.launch("/compass/new-goal");
      await phone.role("textbox").nth(0).fill("Run");
      await phone.goTo(HEALTH);
      expect(phone.field("Going well").value()).toBe(text);

      await phone.launch(HEALTH);
      expect(phone.field("Going well").value()).toBe(text);
      await phone.press("Save");
      expect(draftKeys(phone)).toEqual(["wheel-life:draft:new-goal"]);
    });
  }

  test("typing over a draft that cannot be read keeps both", async ({ phone }) => {
    await phone.open({ journal: NEW_JOURNAL, path: HEALTH });
    await write(phone, "Going well", LONG);
    phone.kill();
    fail(phone, "getItem", ":draft:");
    await phone.launch(HEALTH);
    await write(phone, "Going well", "Sleep");

    await phone.launch(HEALTH);
    expect(phone.field("Going well").value()).toBe("Sleep");
    await phone.press("Use this version");
    expect(phone.field("Going well").value()).toBe(LONG);
    expect(phone.text("Sleep")).toBeShown();
  });

  test("a kill as a long draft becomes short leaves the long one", async ({ phone }) => {
    await phone.open({ journal: NEW_JOURNAL, path: HEALTH });
    await write(phone, "Going well", LONG);
    phone.storage.fault = (call) => (call === "setItem" ? "kill" : undefined);
    await write(phone, "Going well", "Sleep");
    await phone.launch(HEALTH);
    expect(phone.field("Going well").value()).toBe(LONG);
  });

  test("no run of faults and kills takes a note back, or loses what was stored", async ({
    phone,
  }) => {
    const faults = fc.subarray(["setItem :notes", "setItem :draft:", "removeItem :draft:"]);
    const seed = Number(process.env.SEED ?? 2027);
    const turns = fc.sample(fc.tuple(faults, fc.boolean()), { seed, numRuns: 24 });
    await phone.open({ journal: withNote("Start"), path: NOTE });
    let kept = "Start";
    for (const [turn, [failing, killed]] of turns.entries()) {
      phone.storage.fault = (call, key) =>
        failing.some((each) => `${call} ${key.slice(key.indexOf(":"))}`.startsWith(each))
          ? "fail"
          : undefined;
      const text = `Turn ${turn}.`;
      await write(phone, "Note", text);
      if (failing.filter((each) => each.startsWith("setItem")).length < 2) kept = text;
      if (!killed) continue;
      await phone.launch(NOTE);
      expect(phone.field("Note").value()).toBe(kept);
      expect(phone.stored("notes")).toMatchObject([{ text: kept }]);
    }
  });

  test("a draft that could not be stored is stored on leaving the app", async ({ phone }) => {
    await phone.open({ journal: NEW_JOURNAL, path: HEALTH });
    fail(phone, "setItem", ":draft:");
    await write(phone, "Going well", "Sleep");
    expect(phone.text(/^Couldn't save your draft/)).toBeShown();
    phone.storage.restart();
    await phone.moveTo("background");
    await phone.launch(HEALTH);
    expect(phone.field("Going well").value()).toBe("Sleep");
  });
});

test.describe("a kill while a new record is saved", () => {
  const FORMS = [
    ["goals", "/compass/new-goal", [], "Save"],
    ["steps", GOAL, [], "Add step"],
    ["reflections", HEALTH, [], "Save"],
    ["anchors", "/compass", ["Add a place"], "Save"],
    ["affirmations", "/more/affirmations", ["Add an affirmation"], "Save"],
    ["lifeAreas", "/more/areas", ["Add area"], "Save"],
    ["reviews", "/summary", ["Save review"], "Save"],
  ] as const;

  for (const [list, path, through, button] of FORMS) {
    test(`leaves its words in ${list} or in the draft, never both`, async ({ phone }) => {
      for (const [killedAt, keptIn] of [
        [`setItem wheel-life:${list}`, ":draft:"],
        ["removeItem wheel-life:draft:", `wheel-life:${list}`],
      ] as const) {
        await phone.open({ journal: withPro(withNote("one")), path });
        for (const name of through) await phone.press(name);
        const field = list === "reflections" ? phone.field("Going well") : phone.role("textbox");
        await field.nth(0).fill("By the  river ");
        phone.storage.fault = (call, key) =>
          `${call} ${key}`.startsWith(killedAt) ? "kill" : undefined;
        await phone.button(button).nth(0).tap();
        await phone.launch();
        const holders = [...phone.storage.values].filter(([, text]) => text.includes("river"));
        expect(holders.map(([key]) => key)).toEqual([expect.stringContaining(keptIn)]);
      }
    });
  }

  test("never costs a draft the words that the journal lacks", async ({ phone }) => {
    const storage = undated({ [`new-step:${GOAL_ID}`]: { value: "Buy socks", savingAt: 0 } });
    await phone.open({ journal: withGoal(["Buy shoes"]), storage, path: GOAL });
    expect(phone.role("textbox").value()).toBe("Buy socks");
  });
});

test("what is typed during a save stays as the draft", async ({ phone }) => {
  await phone.open({ journal: withGoal(["Buy"]), path: GOAL });
  await phone.press(/^Edit.* Buy$/);
  await write(phone, "Step", "Buy shoes");
  phone.storage.fault = (_call, key) =>
    void (key.endsWith(":steps") && phone.app.keyboard.setText("Buy shoes today"));
  await phone.press("Save");
  await phone.wait();
  expect(phone.stored("steps")).toMatchObject([{ text: "Buy shoes" }]);

  await phone.launch(GOAL);
  await phone.press(/^Edit.* Buy shoes$/);
  expect(phone.field("Step").value()).toBe("Buy shoes today");
  expect(phone.text("Begun earlier, and not saved yet.")).toBeShown();
});

test("from the next day a draft says when it was begun, and can be discarded", async ({
  phone,
}) => {
  await phone.open({ journal: NEW_JOURNAL, path: HEALTH });
  await phone.role("radio", /^5, /).tap();
  await phone.launch(HEALTH);
  expect(phone.text(/^Begun/)).not.toBeShown();

  await phone.set({ now: "2027-02-06T12:00:00Z" });
  await phone.launch(HEALTH);
  await write(phone, "Going well", "Sleep");
  expect(phone.text("Begun on 6 Jan, and not saved yet.")).toBeShown();
  await phone.press("Discard");
  await phone.press("Discard");
  expect(phone.role("radio", /^5, /).isChecked()).toBe(false);
  expect(draftKeys(phone)).toEqual([]);
});

test("1.0.0's new goal opens under any horizon", async ({ phone }) => {
  const storage = undated({ "new-goal:3": { title: "Learn cello", horizon: 1, valueIds: [] } });
  await phone.open({ journal: NEW_JOURNAL, storage, path: "/compass/new-goal?horizon=1" });
  await phone.press("Save");
  expect(phone.stored("goals")).toMatchObject([{ title: "Learn cello" }]);
  expect(draftKeys(phone)).toEqual([]);
});

test.describe("a draft's record", () => {
  const storage = undated({
    [`goal:${GOAL_ID}`]: { title: "Run 10 km", horizon: 1, valueIds: [] },
    [`new-step:${GOAL_ID}`]: "Stretch",
    [`step:${stepId(0)}`]: "Buy socks",
  });
  const journal = withGoal(["Buy shoes"]);

  for (const fails of [false, true]) {
    test(
      fails ? "keeps it if deleting fails" : "takes it along when deleted",
      async ({ phone }) => {
        await phone.open({ journal, storage, path: GOAL });
        if (fails) fail(phone, "setItem", "");
        await phone.press("Delete goal");
        await phone.press("Delete");
        expect(draftKeys(phone)).toHaveLength(fails ? 3 : 0);
      },
    );
  }

  test("takes it along at launch if it is already gone, but not if unreadable", async ({
    phone,
  }) => {
    await phone.open({ journal: NEW_JOURNAL, storage });
    expect(draftKeys(phone)).toEqual([]);

    await phone.install({ journal, storage });
    fail(phone, "getItem", ":goals");
    await phone.launch();
    await phone.press(/^Go on without/);
    await phone.press(/^Go on/);
    await phone.moveTo("background");
    expect(draftKeys(phone)).toHaveLength(3);
  });
});
