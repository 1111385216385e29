import { backupText } from "@/lib/documents/backup";
import { NEW_JOURNAL, threeYears } from "@/testing/journals";
import { expect, test } from "@/testing/phone-host/test";
import { launch, note } from "@/testing/stored-journals";

import {
  deleteNote,
  exportFile,
  importFile,
  launchUnableToRead,
  storedJournal,
} from "./backup-steps";

const JOURNAL = threeYears();
const SMALL = { ...NEW_JOURNAL, notes: [note(1, "Regretted")] };
const SMALL_FILE = Buffer.from(backupText(SMALL, "2027-01-01T12:00:00Z"));

test("with part of the journal unreadable, an export says so and an import mends it", async ({
  phone,
}) => {
  await phone.install({ journal: JOURNAL, storage: { "wheel-life:notes": '[{"text":"half' } });
  await launchUnableToRead(phone, "goals", "/more");
  expect(JSON.parse(await exportFile(phone))).toMatchObject({
    incomplete: ["goals", "notes"],
    setAside: [{ collection: "notes", text: '[{"text":"half' }],
    data: { reflections: JOURNAL.reflections },
  });
  expect(phone.text("Exported, but incomplete")).toBeShown();

  await importFile(phone, SMALL_FILE);
  await phone.press("Replace");
  expect(phone.text(/could not be read/)).not.toBeShown();
  expect(await storedJournal(phone)).toEqual(SMALL);
  expect(await exportFile(phone)).not.toContain("half");
});

test("an import that fails leaves what could not be read, and saving stays paused", async ({
  phone,
}) => {
  await phone.open({ journal: JOURNAL });
  const before = await storedJournal(phone);
  await launchUnableToRead(phone, "goals", "/more");
  await importFile(phone, SMALL_FILE);
  const { fault } = phone.storage;
  phone.storage.fault = (call, key) =>
    call === "setItem" && key === "wheel-life:reviews" ? "fail" : fault(call, key);
  await phone.press("Replace");
  expect(phone.text("Couldn't restore")).toBeShown();
  expect(phone.text(/Saving is paused/)).toBeShown();

  phone.storage.restart();
  await phone.press("Try again");
  expect(phone.text(/Saving is paused/)).not.toBeShown();
  expect(await storedJournal(phone)).toEqual(before);
});

test("an export is still incomplete after going on without a collection", async ({ phone }) => {
  await phone.install({ journal: JOURNAL });
  await launchUnableToRead(phone, "goals", "/more");
  await phone.press("Try again");
  expect(phone.text(/^It still can't be read/)).toBeShown();
  await phone.press("Go on without");
  await phone.press("Go on without");
  expect(phone.text(/Saving is paused/)).not.toBeShown();
  expect(JSON.parse(await exportFile(phone)).incomplete).toEqual(["goals"]);
});

test("with no safety copy, a vanished list is still announced and marks an export", async ({
  phone,
}) => {
  await phone.open({ journal: JOURNAL });
  await phone.storage.removeItem("wheel-life:reflections");
  await phone.launch("/more");
  expect(phone.text(/has lost part of your journal: Reflections\.$/)).toBeShown();
  expect(JSON.parse(await exportFile(phone)).incomplete).toEqual(["reflections"]);
  await phone.press("OK");
  await phone.launch();
  expect(phone.button("OK")).not.toBeShown();
});

for (const [buttons, count] of [
  [["OK"], 12],
  [["Discard them", "Discard"], 0],
] as const) {
  test(`recovered notes are offered, and "${buttons[0]}" leaves ${count}`, async ({ phone }) => {
    await phone.install({ journal: NEW_JOURNAL });
    const notes = Array.from({ length: 12 }, (_, n) => note(n, "a".repeat(49_000)));
    await (await launch(phone.storage)).storage.save({ notes });
    await phone.storage.removeItem("wheel-life:notes");
    await phone.launch();
    expect(phone.text(/recovered what it found: Notes\./)).toBeShown();
    for (const name of buttons) await phone.press(name);
    await phone.launch();
    expect(phone.button("OK")).not.toBeShown();
    expect((await storedJournal(phone)).notes).toHaveLength(count);
  });
}

test("a deleted note is not kept by a malformed one, which can be exported and discarded", async ({
  phone,
}) => {
  const storage = { "wheel-life:notes": JSON.stringify([...SMALL.notes, { text: "Malformed" }]) };
  await phone.open({ journal: SMALL, storage });
  await phone.press("OK");
  await deleteNote(phone, SMALL.notes[0].id);
  await phone.launch("/more");
  const backup = await exportFile(phone);
  expect(backup).toContain("Malformed");
  expect(backup + JSON.stringify(phone.storage.entries)).not.toContain("Regretted");
  expect(await exportFile(phone, "Export text")).toContain("Malformed");

  await phone.press("Discard text");
  await phone.press("Discard");
  expect(phone.text("Damaged text")).not.toBeShown();
  expect((await exportFile(phone)) + JSON.stringify(phone.storage.entries)).not.toContain(
    "Malformed",
  );
});

test("a journal from a newer release asks for an update, and nothing is written", async ({
  phone,
}) => {
  const settings = { ...JOURNAL.settings, schemaVersion: 2 };
  const goals = JSON.stringify(JOURNAL.goals.map((goal) => ({ ...goal, status: "paused" })));
  await phone.install({
    journal: { ...JOURNAL, settings },
    storage: { "wheel-life:goals": goals },
  });
  const before = phone.storage.entries;
  await phone.launch("/compass");
  await phone.moveTo("background");
  expect(phone.text("Update the app")).toBeShown();
  expect(phone.role("button")).not.toBeShown();
  expect([phone.storage.entries, phone.files.files.size]).toEqual([before, 0]);
});
