import { readFileSync } from "node:fs";

import { fullJournal } from "@/testing/full-journal";
import { NEW_JOURNAL, threeYears, withPro } from "@/testing/journals";
import { expect, test } from "@/testing/phone-host/test";
import { launch, note } from "@/testing/stored-journals";

import { exportFile, importFile, storedJournal } from "./backup-steps";

const OTHER = readFileSync("testing/fixtures/accepted/claims-pro.json");
const JOURNAL = threeYears();

test("an import asks first, offers an export, and forgets that export once it is saved", async ({
  phone,
}) => {
  await phone.open({ journal: JOURNAL, path: "/more" });
  const before = await storedJournal(phone);
  await importFile(phone, OTHER);
  await phone.press("Cancel");
  await importFile(phone, OTHER);
  const { data } = JSON.parse(await exportFile(phone, "Export current data first"));
  expect(withPro(data, false)).toEqual(before);

  phone.storage.capacity = Buffer.byteLength([...phone.storage.values.values()].join("")) + 5000;
  await phone.press("Replace");
  expect(phone.text("Couldn't restore")).toBeShown();
  expect(phone.text("Export started 6 Jan 2027")).toBeShown();
  expect(await storedJournal(phone)).toEqual(before);

  phone.storage.capacity = Infinity;
  await importFile(phone, OTHER);
  await phone.press("Replace");
  expect(phone.text("Backup imported.")).toBeShown();
  expect(phone.testId("confetti")).not.toBeShown();
  expect(await storedJournal(phone)).toEqual(withPro(JSON.parse(OTHER.toString()).data, false));
  await phone.launch("/more");
  expect(phone.text("No backup made here yet")).toBeShown();
});

test("an import names an unfinished reflection, leads back to it, and clears it last", async ({
  phone,
}) => {
  await phone.open({ journal: NEW_JOURNAL, path: `/wheel/area/${JOURNAL.lifeAreas[0].id}` });
  await phone.field("Going well").fill("Half a thought");
  await phone.hideKeyboard();
  await phone.tab("More");
  await importFile(phone, OTHER);
  expect(phone.text(/^You have 1 unfinished draft/)).toBeShown();
  expect(phone.text(/Half a thought/)).toBeShown();
  await phone.press("Finish: Reflection");
  expect(phone.field("Going well").value()).toBe("Half a thought");

  await phone.tab("More");
  await importFile(phone, OTHER);
  phone.storage.fault = (_, key) => (key === "wheel-life:undo" ? "fail" : undefined);
  await phone.press("Replace");
  expect(JSON.stringify(phone.storage.entries)).toContain("Half a thought");

  phone.storage.restart();
  await importFile(phone, OTHER);
  await phone.press("Replace");
  expect(JSON.stringify(phone.storage.entries)).not.toContain("Half a thought");
});

test("an export says that closing answers and an over-long note are not in it", async ({
  phone,
}) => {
  const journal = withPro({ ...JOURNAL, notes: [note(1, "Short")] });
  await phone.open({ journal, path: `/summary/note/${journal.notes[0].id}` });
  await phone.field("Note").fill("long ".repeat(10_001));
  await phone.goTo("/summary/year?year=2025");
  await phone.field("What to keep").fill("The morning swims");
  await phone.hideKeyboard();
  await phone.tab("More");
  await exportFile(phone);
  expect(phone.text(/not in the file: “Note” and “Closing answers: 2025”\.$/)).toBeShown();
});

test("a file over the limit is refused unread, and no picked file is left behind", async ({
  phone,
}) => {
  await phone.open({ journal: JOURNAL, path: "/more" });
  const before = phone.storage.entries;
  await importFile(phone, new Uint8Array(66_667_669));
  expect(phone.text(/over 50 MB/)).toBeShown();
  expect([phone.files.reads, phone.storage.entries]).toEqual([0, before]);
  expect([...phone.files.files.keys()].filter((uri) => uri.startsWith("file:"))).toEqual([]);
});

test("a full journal refuses more words, keeps them, and exports a file that imports", async ({
  phone,
}) => {
  const journal = fullJournal();
  const last = journal.notes.at(-1);
  await phone.install({
    storage: { "wheel-life:set-aside:goals:1:0000": "Half a goal. ".repeat(100) },
  });
  await (await launch(phone.storage)).storage.save(journal);
  await phone.launch(`/summary/note/${last.id}`);
  await phone.field("Note").fill(`${last.text}!`);
  await phone.wait(2000);
  expect(phone.text(/A journal holds up to 50 MB/)).toBeShown();
  expect(phone.field("Note").value()).toBe(`${last.text}!`);

  await phone.launch("/more");
  const backup = await exportFile(phone);
  expect(await exportFile(phone, "Export the rest")).toMatch(/^goals\nHalf a goal/);
  await importFile(phone, Buffer.from(backup));
  expect(phone.text(/^8\slife areas and 1,108\snotes/)).toBeShown();
});

test("an export leaves the two before it as they were, and no more", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/more" });
  for (let count = 0; count < 5; count++) await exportFile(phone);
  const lastThree = phone.files.shared.slice(-3).map(({ uri, bytes }) => [uri, bytes] as const);
  expect([phone.files.files.size, phone.files.files]).toEqual([3, new Map(lastThree)]);
});

test("a failed export says so, and a later launch clears what exports left behind", async ({
  phone,
}) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/more" });
  phone.files.writeFault = "full";
  await phone.press("Export backup");
  expect(phone.text("Couldn't export")).toBeShown();
  expect(phone.text("No backup made here yet")).toBeShown();

  for (const folder of ["Print", "DocumentPicker", "safety-copies"]) {
    phone.files.put(`file:///cache/${folder}/file`, "text");
  }
  await phone.launch();
  expect([...phone.files.files.keys()]).toEqual(["file:///cache/safety-copies/file"]);
});
