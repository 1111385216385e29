import { newId } from "@/lib/device/ids";
import { keyValueStore } from "@/lib/device/key-value";
import { claimJournal } from "@/lib/device/sole-window";
import { momentAt } from "@/lib/journal/dates";
import type { Edit } from "@/lib/journal/edit";
import { EditQueue, type Settled } from "@/lib/storage/edit-queue";
import { JournalStorage } from "@/lib/storage/journal-storage";
import { readSetAside, type SetAside } from "@/lib/storage/set-aside";
import { readSideRecords, type SideKey, writeSideRecord } from "@/lib/storage/side-records";

import { useJournalStore } from "./journal-store";
import { useSideStore } from "./side-store";

// Joins the stores to storage. Every write passes through here.

let storage: JournalStorage | undefined;
let queue: EditQueue | undefined;
let storedSideKeys = new Set<string>();
let lastWrite: Promise<unknown> = Promise.resolve();

/** False while a read has failed, and once another browser tab has the journal. */
export function mayWrite(): boolean {
  return useJournalStore.getState().phase === "open" && storage?.writable === true;
}

function inTurn(write: () => Promise<void>): Promise<void> {
  const written = lastWrite.then(() => {
    if (!mayWrite()) throw new Error("The journal is not open for writing.");
    return write();
  });
  lastWrite = written.catch(() => undefined);
  return written;
}

async function readFrom(source: JournalStorage): Promise<void> {
  const opened = await source.open();
  if (useJournalStore.getState().phase === "elsewhere") return;
  queue = new EditQueue(opened.journal, {
    save: (changes) => inTurn(() => source.save(changes)),
    show: (journal) => useJournalStore.setState({ journal }),
    newId,
  });
  useJournalStore.setState({ ...opened, phase: "open" });
  // A failure here is met again, and reported, by the first save.
  inTurn(() => source.tidy()).catch(() => undefined);
}

export async function openJournal(): Promise<void> {
  useJournalStore.setState(useJournalStore.getInitialState());
  claimJournal(() => useJournalStore.setState({ phase: "elsewhere" }));
  storage = new JournalStorage(keyValueStore, newId);
  const sideRecords = await readSideRecords(keyValueStore);
  storedSideKeys = new Set(Object.keys(sideRecords));
  useSideStore.setState(sideRecords, true);
  await readFrom(storage);
}

export async function retryUnreadable(): Promise<void> {
  if (storage && !storage.writable) await readFrom(storage);
}

export function goOnWithoutUnreadable(): void {
  storage?.goOnWithoutUnreadable();
  useJournalStore.setState({ unreadable: [] });
}

/** Stores what was sound in place of the damaged text, so that the notice does not return. */
export async function acceptDamage(): Promise<void> {
  const { damaged } = useJournalStore.getState();
  useJournalStore.setState({ damaged: [] });
  const rewrite: Edit<void> = (journal) => ({
    changes: Object.fromEntries(damaged.map((name) => [name, journal[name]])),
  });
  await queueEdit(rewrite, undefined);
}

export function queueEdit<Input>(edit: Edit<Input>, input: Input): Promise<Settled> {
  if (!queue || !mayWrite()) return Promise.resolve({ failed: "closed" });
  return queue.add(edit, input, momentAt(new Date()));
}

export function saveSideRecord(key: SideKey, value: unknown): Promise<void> {
  return inTurn(async () => {
    if (value === undefined && !storedSideKeys.has(key)) return;
    storedSideKeys.add(key);
    await writeSideRecord(keyValueStore, key, value);
    if (value === undefined) storedSideKeys.delete(key);
  });
}

/** Damaged text from this launch and earlier ones, for an export. */
export async function setAsideTexts(): Promise<SetAside[]> {
  await lastWrite;
  const kept = await readSetAside(keyValueStore).catch(() => []);
  const waiting = storage?.notYetSetAside() ?? [];
  return [...kept, ...waiting.filter(({ text }) => !kept.some((entry) => entry.text === text))];
}
