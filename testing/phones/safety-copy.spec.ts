import { readdirSync, readFileSync } from "node:fs";

import { NEW_JOURNAL, threeYears, withPro } from "@/testing/journals";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";
import { note } from "@/testing/stored-journals";

import { deleteNote, launchUnableToRead, shelf, storedJournal } from "./backup-steps";

const OFFER = "Restore your journal?";
const NOTE = note(1, "Regretted");
const JOURNAL = { ...threeYears(), goals: [], notes: [NOTE] };

const copies = (phone: Phone) => phone.files.under(shelf(phone));
const copiedText = (phone: Phone) =>
  copies(phone)
    .map((uri) => phone.files.read(uri))
    .join();

async function leaveAndReturn(phone: Phone): Promise<void> {
  await phone.moveTo("background");
  await phone.moveTo("active");
}

async function startWithCopy(phone: Phone, journal = JOURNAL, now?: string): Promise<void> {
  await phone.open({ journal, now });
  await leaveAndReturn(phone);
}

async function type(phone: Phone, text: string): Promise<void> {
  await phone.goTo(`/summary/note/${NOTE.id}`);
  await phone.field("Note").fill(text);
}

/** Two refreshes, which are enough to push out any copy that is not protected. */
async function keepWriting(phone: Phone): Promise<void> {
  await phone.tab("Summary");
  await phone.press("New note");
  for (const text of ["Later", "Later still"]) {
    await phone.field("Note").fill(text);
    await leaveAndReturn(phone);
  }
}

async function launchWiped(phone: Phone): Promise<void> {
  phone.kill();
  phone.storage.reset();
  await phone.launch();
}

test("a copy is made only in the background, only after a change, and two are kept", async ({
  phone,
}) => {
  await startWithCopy(phone);
  const first = copies(phone);
  expect(first).toHaveLength(1);
  await phone.launch();
  await leaveAndReturn(phone);
  await type(phone, "Regretted, then not");
  await phone.moveTo("inactive", 100);
  if (phone.os === "ios") expect(phone.stored("notes")[0].text).toBe("Regretted, then not");
  await phone.wait(2000);
  expect(copies(phone)).toEqual(first);

  // A change before a kill still counts.
  await phone.launch();
  await leaveAndReturn(phone);
  expect(copiedText(phone)).toContain("Regretted, then not");
  await keepWriting(phone);
  expect(copies(phone)).toHaveLength(2);
  expect(copiedText(phone)).toContain("Later still");
});

for (const [kind, journal] of Object.entries({
  "among others": JOURNAL,
  "that was the only entry": { ...NEW_JOURNAL, notes: [NOTE] },
})) {
  test(`a deleted note ${kind} leaves every copy, and is no loss`, async ({ phone }) => {
    await startWithCopy(phone, journal);
    expect(copiedText(phone)).toContain("Regretted");
    await deleteNote(phone, NOTE.id);
    await phone.launch("/more");
    await leaveAndReturn(phone);
    expect(copiedText(phone)).not.toContain("Regretted");
    expect(phone.button("Export backup")).toBeShown();
    expect(phone.text(/^Safety copy from/)).not.toBeShown();
  });
}

test("after a wipe the last whole copy is offered, past a kill and a corrupted file", async ({
  phone,
}) => {
  await startWithCopy(phone, withPro(JOURNAL));
  await type(phone, "Regretted twice");
  await leaveAndReturn(phone);
  phone.files.read(copies(phone)[1]).fill(0, 500, 504);
  await type(phone, "Regretted three times");
  phone.files.writeFault = "kill";
  await leaveAndReturn(phone);
  await phone.goTo("/more");
  expect(phone.text(/couldn't bring its safety copy up to date/)).toBeShown();

  await launchWiped(phone);
  await phone.press("Restore this copy");
  expect(phone.text("Your journal is restored.")).toBeShown();
  await phone.launch("/more");
  expect(await storedJournal(phone)).toEqual(JOURNAL);
  expect(phone.text(/^Safety copy from/)).not.toBeShown();
});

test("a copy that 1.0.0 wrote restores", async ({ phone }) => {
  const folder = "testing/fixtures/version-1/safety-copies";
  const [name] = readdirSync(folder);
  const text = readFileSync(`${folder}/${name}`, "utf8");
  await phone.install();
  phone.files.put(`${shelf(phone)}/${name}`, text);
  await phone.launch();
  await phone.press("Restore this copy");
  const { settings, ...lists } = JSON.parse(text);
  expect(await storedJournal(phone)).toMatchObject({
    ...lists,
    settings: { themeMode: settings.themeMode },
  });
});

test("a declined copy outlives a new journal, but is not the newest for being dated 2099", async ({
  phone,
}) => {
  await startWithCopy(phone, JOURNAL, "2099-03-05T12:00:00Z");
  await phone.set({ now: "2027-01-06T12:00:00Z" });
  await launchWiped(phone);
  for (const name of ["Not now", "Next", "Next", "Start"]) await phone.press(name);
  await keepWriting(phone);
  await launchWiped(phone);
  await phone.press("Restore this copy");
  expect(phone.stored("notes")).toMatchObject([{ text: "Later still" }]);

  await phone.tab("More");
  for (const name of ["Restore copy", "Replace"]) await phone.press(name);
  expect(await storedJournal(phone)).toEqual(JOURNAL);

  // Now it is the journal begun in between whose copies are kept.
  for (const name of ["Discard copy", "Discard"]) await phone.press(name);
  expect(phone.text(/^Safety copy from/)).not.toBeShown();
  expect(copies(phone)).toHaveLength(1);
});

test("four launches with storage full leave two copies", async ({ phone }) => {
  await phone.install({ journal: JOURNAL });
  phone.storage.capacity = 0;
  for (let count = 0; count < 4; count++) {
    await phone.launch("/more");
    await leaveAndReturn(phone);
  }
  expect(copies(phone)).toHaveLength(2);
  expect(phone.text(/^Safety copy from/)).not.toBeShown();
});

const REFLECTIONS = "wheel-life:reflections";
const LOSSES: Record<string, [(phone: Phone) => Promise<void>, ...answers: string[]]> = {
  damaged: [(phone) => phone.storage.setItem(REFLECTIONS, "[{").then(() => phone.launch()), "OK"],
  vanished: [(phone) => phone.storage.removeItem(REFLECTIONS).then(() => phone.launch()), "OK"],
  unreadable: [
    (phone) => launchUnableToRead(phone, "reflections"),
    "Go on without",
    "Go on without",
  ],
};

for (const [kind, [launchSpoiled, ...answers]] of Object.entries(LOSSES)) {
  test(`a journal with ${kind} reflections never replaces the good copy`, async ({ phone }) => {
    await startWithCopy(phone);
    await launchSpoiled(phone);
    expect(phone.text(OFFER)).toBeShown();
    await phone.press("Not now");
    await leaveAndReturn(phone);
    for (const name of answers) await phone.press(name);
    await keepWriting(phone);

    await phone.launch("/more");
    for (const name of ["Restore copy", "Replace"]) await phone.press(name);
    expect(await storedJournal(phone)).toEqual(JOURNAL);
  });
}

test("taking the offer brings a vanished list back, and keeps the drafts", async ({ phone }) => {
  await startWithCopy(phone);
  await phone.storage.setItem("wheel-life:draft:review", '"Half a review"');
  await LOSSES.vanished[0](phone);
  for (const name of ["Restore this copy", "Replace"]) await phone.press(name);
  expect(phone.role("img", /^Wheel: Health \d/)).toBeShown();
  expect(await storedJournal(phone)).toEqual(JOURNAL);
  expect(JSON.stringify(phone.storage.entries)).toContain("Half a review");
});

for (const answers of [["Not now"], ["Restore this copy", "Replace"]]) {
  test(`the link that opened the app is followed after "${answers[0]}"`, async ({ phone }) => {
    await startWithCopy(phone);
    await phone.storage.removeItem(REFLECTIONS);
    await phone.launch(`/summary/note/${NOTE.id}`);
    for (const name of answers) await phone.press(name);
    expect(phone.field("Note").value()).toBe(NOTE.text);
  });
}

test("the offer goes when a failed read succeeds after all, and no copy is set apart", async ({
  phone,
}) => {
  await startWithCopy(phone);
  await launchUnableToRead(phone, "notes");
  expect(phone.text(OFFER)).toBeShown();
  phone.storage.restart();
  await phone.press("Try again");
  await phone.tab("More");
  expect(phone.text("No backup made here yet")).toBeShown();
  expect(phone.text(/^Safety copy from/)).not.toBeShown();
});
