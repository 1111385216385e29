import { act, fireEvent, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import * as v from "valibot";

import { backupText } from "@/lib/documents/backup";
import type { Journal } from "@/lib/journal/schema";
import { apply } from "@/lib/state/apply";
import { commitSlot, draftSlot } from "@/lib/state/drafts";
import { currentJournal, useJournalStore } from "@/lib/state/journal-store";
import { usePrompts } from "@/lib/state/prompts";
import { JournalStorage } from "@/lib/storage/journal-storage";

import { fullJournal } from "../full-journal";
import { NEW_JOURNAL, storageEntries, threeYears, withPro } from "../journals";
import { launchApp, press, relaunchApp, settle } from "../launch-app";
import { phoneFiles } from "../phone-files";
import { phoneStorage } from "../phone-storage";

const CLEAN = readFileSync("testing/fixtures/accepted/claims-pro.json");
const DRAFT = draftSlot("unfinished", v.string());

async function pressAndWait(name: string): Promise<void> {
  await press(name);
  await settle(1000);
}

async function importFile(bytes: Uint8Array): Promise<void> {
  phoneFiles.nextPick = bytes;
  await pressAndWait("Import backup");
}

async function stored(): Promise<Journal> {
  return (await new JournalStorage(phoneStorage, randomUUID).open()).journal;
}

async function launchUnableToRead(name: string): Promise<void> {
  phoneStorage.fault = (call, key) =>
    call === "getItem" && key === `wheel-life:${name}` ? "fail" : undefined;
  await relaunchApp("/more");
}

function crash(): void {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  act(() => usePrompts.setState({ message: { text: { cannot: "be drawn" } as never } }));
  jest.mocked(console.error).mockRestore();
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
}

function exported(): ReturnType<typeof JSON.parse> {
  expect(phoneFiles.shared).toHaveLength(1);
  return JSON.parse(phoneFiles.shared[0].bytes.toString());
}

test("acceptance check 10: a backup restores every record on a new install, without Pro", async () => {
  await launchApp(withPro(threeYears()), "/more");
  await press("Export backup");
  expect(screen.getByText("Exporting…")).toBeOnTheScreen();
  await pressAndWait("Export backup");
  expect(screen.getByText(/^Last exported \d+ \w+ \d{4}$/)).toBeOnTheScreen();
  expect(phoneFiles.shared).toMatchObject([
    { name: expect.stringMatching(/^wheel-life-backup-[\d-]{10}\.json$/) },
  ]);

  const { bytes } = phoneFiles.shared[0];
  phoneFiles.reset();
  await launchApp();
  await press("Next");
  await press("Next");
  await importFile(bytes);
  await pressAndWait("Replace");
  expect(screen.getByText("Backup imported.")).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Wheel" })).toBeSelected();
  expect(await stored()).toEqual(threeYears());
});

test("acceptance check 11: a random JSON file is refused and nothing changes", async () => {
  await launchApp(threeYears(), "/more");
  const before = phoneStorage.entries;
  await importFile(Buffer.from('{"items":["milk"]}'));
  expect(screen.getByText("Not a valid backup")).toBeOnTheScreen();
  expect(screen.getByText(/not from Wheel Life/)).toBeOnTheScreen();

  await importFile(new Uint8Array(50_000_001));
  expect(screen.getByText(/over 50 MB/)).toBeOnTheScreen();
  expect(phoneFiles.reads).toBe(1);
  expect(phoneStorage.entries).toEqual(before);
  expect([...phoneFiles.files.keys()]).toEqual([]);
});

test("an import asks first, offers an export, and clears drafts only once it is saved", async () => {
  await launchApp(threeYears(), "/more");
  await act(() => commitSlot(DRAFT, "Half a thought"));
  await importFile(CLEAN);
  await press("Cancel");
  await importFile(CLEAN);
  await pressAndWait("Export current data first");
  expect(withPro(exported().data, false)).toEqual(threeYears());

  phoneStorage.capacity = Buffer.byteLength([...phoneStorage.values.values()].join("")) + 5000;
  await pressAndWait("Replace");
  expect(screen.getByText("Couldn't restore")).toBeOnTheScreen();
  expect([currentJournal(), await stored()]).toEqual([threeYears(), threeYears()]);
  expect(phoneStorage.values.has("wheel-life:draft:unfinished")).toBe(true);

  phoneStorage.capacity = Infinity;
  await pressAndWait("Replace");
  expect(await stored()).toEqual(withPro(JSON.parse(CLEAN.toString()).data, false));
  expect(phoneStorage.values.has("wheel-life:draft:unfinished")).toBe(false);
  expect(screen.getByText(/^Last exported/)).toBeOnTheScreen();
  expect(screen.queryByTestId("confetti")).toBeNull();
});

test("with part of the journal unreadable, an export says so and an import mends it", async () => {
  phoneStorage.reset({ ...storageEntries(threeYears()), "wheel-life:notes": '[{"text":"half' });
  await launchUnableToRead("goals");
  await pressAndWait("Export backup");
  expect(screen.getByText("Exported, but incomplete")).toBeOnTheScreen();
  expect(exported()).toMatchObject({
    incomplete: ["goals", "notes"],
    setAside: [{ collection: "notes", text: '[{"text":"half' }],
    data: { reflections: threeYears().reflections },
  });

  await importFile(Buffer.from(backupText(threeYears(), "2027-01-01T12:00:00Z")));
  await pressAndWait("Replace");
  expect(screen.queryByText(/could not be read/)).toBeNull();
  phoneStorage.restart();
  expect(await stored()).toEqual(threeYears());
});

test("an import that fails leaves what could not be read, keeps saving paused and never shows", async () => {
  phoneStorage.reset(storageEntries(threeYears()));
  await launchUnableToRead("goals");
  await importFile(CLEAN);
  const { fault, entries } = phoneStorage;
  phoneStorage.fault = (call, key) =>
    call === "setItem" && key === "wheel-life:reviews" ? "fail" : fault(call, key);
  const shown = new Set<number>();
  const stop = useJournalStore.subscribe(({ journal }) => shown.add(journal.assessments.length));
  await pressAndWait("Replace");
  stop();
  expect(screen.getByText("Couldn't restore")).toBeOnTheScreen();
  expect([...shown]).toEqual([36]);

  await press("Cancel");
  await act(() => apply(() => ({ changes: { goals: [] } }), undefined));
  expect(screen.getByText(/^Couldn't save that. Saving is paused/)).toBeOnTheScreen();
  phoneStorage.restart();
  await press("Try again");
  expect([currentJournal(), phoneStorage.entries]).toEqual([threeYears(), entries]);
});

test("an export is still incomplete after going on without a collection", async () => {
  phoneStorage.reset(storageEntries(threeYears()));
  await launchUnableToRead("goals");
  await press("Try again");
  expect(screen.getByText(/^It still can't be read/)).toBeOnTheScreen();
  await press("Go on without");
  fireEvent.press(screen.getAllByRole("button", { name: "Go on without" }).at(-1));
  await settle();
  await pressAndWait("Export backup");
  expect(screen.queryByText(/Saving is paused/)).toBeNull();
  expect(exported().incomplete).toEqual(["goals"]);
});

test("a full journal refuses more words, keeps them, and exports a file that imports", async () => {
  const journal = fullJournal();
  const last = journal.notes.at(-1);
  phoneStorage.reset({ "wheel-life:set-aside:goals:1:0000": "Half a goal. ".repeat(100) });
  const storage = new JournalStorage(phoneStorage, randomUUID);
  await storage.open();
  await storage.save(journal);
  await relaunchApp(`/summary/note/${last.id}`);
  fireEvent.changeText(screen.getByLabelText("Note"), `${last.text}!`);
  await settle(1000);
  expect(screen.getByText(/^Not saved. A journal holds up to 50 MB/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue(`${last.text}!`);
  expect(currentJournal().notes.at(-1)).toEqual(last);

  await relaunchApp("/more");
  await pressAndWait("Export backup");
  await press("Export the rest");
  const [backup, rest] = phoneFiles.shared;
  expect(rest.bytes.toString()).toMatch(/^goals\nHalf a goal/);
  await importFile(backup.bytes);
  expect(screen.getByText(/^8\slife areas and 1108\snotes/)).toBeOnTheScreen();
});

test("an export leaves the two before it as they were, and no more", async () => {
  await launchApp(NEW_JOURNAL, "/more");
  for (let count = 0; count < 5; count++) await pressAndWait("Export backup");
  const lastThree = phoneFiles.shared.slice(-3).map(({ uri, bytes }) => [uri, bytes] as const);
  expect([phoneFiles.files.size, phoneFiles.files]).toEqual([3, new Map(lastThree)]);
});

test("a failed export says so, and a later launch clears what exports left behind", async () => {
  await launchApp(NEW_JOURNAL, "/more");
  phoneFiles.writeFault = "full";
  await pressAndWait("Export backup");
  expect(screen.getByText("Couldn't export")).toBeOnTheScreen();
  expect(screen.getByText("Not exported yet")).toBeOnTheScreen();

  phoneFiles.restart();
  for (const folder of ["Print", "DocumentPicker", "safety-copies"]) {
    phoneFiles.put(`file:///cache/${folder}/file`, "text");
  }
  expect(phoneFiles.files.size).toBe(4);
  await relaunchApp();
  expect([...phoneFiles.files.keys()]).toEqual(["file:///cache/safety-copies/file"]);
});

test("after a crash the journal can be exported, and starting again leaves that file", async () => {
  await launchApp(threeYears(), "/more");
  crash();
  await pressAndWait("Export backup");
  expect(withPro(exported().data, false)).toEqual(threeYears());

  await pressAndWait("Try again");
  expect(screen.getAllByRole("tab")).toHaveLength(5);
  expect([...phoneFiles.files.keys()]).toEqual([phoneFiles.shared[0].uri]);
});

test("starting again after a crash does not take a failed read for an empty list", async () => {
  phoneStorage.reset(storageEntries(threeYears()));
  await launchUnableToRead("goals");
  // iOS answers `null` from then on.
  await phoneStorage.restart().removeItem("wheel-life:goals");
  crash();
  await pressAndWait("Try again");
  expect(screen.getByText(/Saving is paused/)).toBeOnTheScreen();
});
