import { sweepCache } from "@/lib/device/files";
import { newId } from "@/lib/device/ids";
import { keyValueStore } from "@/lib/device/key-value";
import { claimJournal } from "@/lib/device/sole-window";
import type { Gaps } from "@/lib/documents/backup";
import { replaceJournal } from "@/lib/documents/backup-contents";
import { momentAt } from "@/lib/journal/dates";
import type { Edit } from "@/lib/journal/edits/edit";
import { COLLECTION_NAMES, type CollectionName, type Journal } from "@/lib/journal/schema";
import { EditQueue, type Settled } from "@/lib/storage/edit-queue";
import { JournalStorage, type Opened } from "@/lib/storage/journal-storage";
import { readSetAside } from "@/lib/storage/set-aside";
import { readSideRecords, type SideKey, writeSideRecord } from "@/lib/storage/side-records";

import { useJournalStore } from "./journal-store";
import { useSideStore } from "./side-store";

// Joins the stores to storage. Every write passes through here.

let opening: Promise<void> | undefined;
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
    if (useJournalStore.getState().phase !== "open") throw new Error("The journal is not open.");
    return write();
  });
  lastWrite = written.catch(() => undefined);
  return written;
}

function begin(source: JournalStorage, opened: Opened): void {
  if (useJournalStore.getState().phase === "elsewhere") return;
  queue = new EditQueue(opened.journal, {
    save: (changes) => inTurn(() => source.save(changes)),
    show: (journal) => useJournalStore.setState({ journal }),
    newId,
  });
  useJournalStore.setState({ ...opened, phase: "open" });
  // A failure here is met again, and reported, by the first save.
  if (source.writable) inTurn(() => source.tidy()).catch(() => undefined);
}

async function launch(): Promise<void> {
  claimJournal(() => useJournalStore.setState({ phase: "elsewhere" }));
  const source = (storage = new JournalStorage(keyValueStore, newId));
  const reading = Promise.all([source.open(), readSideRecords(keyValueStore)]);
  sweepCache();
  const [opened, sideRecords] = await reading;
  storedSideKeys = new Set(Object.keys(sideRecords));
  useSideStore.setState(sideRecords, true);
  begin(source, opened);
}

/**
 * Once for each launch, however often the screens start over. A second time would forget which
 * reads had failed, race the saves under way, and sweep a file that was just exported.
 */
export async function openJournal(): Promise<void> {
  if (useJournalStore.getState().phase !== "opening") return;
  await (opening ??= launch().finally(() => (opening = undefined)));
}

/** This and the next wait their turn, so that neither meets the other, or an import, half way. */
export async function retryUnreadable(): Promise<void> {
  await inTurn(async () => {
    if (storage && !storage.writable) begin(storage, await storage.open());
  }).catch(() => undefined);
}

export async function goOnWithoutUnreadable(): Promise<void> {
  await lastWrite;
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

/** Works while saving is paused too. The pause ends only if the new journal is saved. */
export async function queueReplacement(journal: Journal): Promise<Settled> {
  await retryUnreadable();
  if (!queue) return { failed: "closed" };
  const settled = await queue.addUnseen(replaceJournal, journal, momentAt(new Date()));
  if ("changes" in settled) useJournalStore.setState({ damaged: [], unreadable: [] });
  return settled;
}

export function saveSideRecord(key: SideKey, value: unknown): Promise<void> {
  return inTurn(async () => {
    if (!mayWrite()) throw new Error("Saving is paused.");
    if (value === undefined && !storedSideKeys.has(key)) return;
    storedSideKeys.add(key);
    await writeSideRecord(keyValueStore, key, value);
    if (value === undefined) storedSideKeys.delete(key);
  });
}

/** What the journal on screen may lack. Going on without a collection does not bring it back. */
export function incompleteCollections(): CollectionName[] {
  const lacking = [...useJournalStore.getState().damaged, ...(storage?.unreadable ?? [])];
  return COLLECTION_NAMES.filter((name) => lacking.includes(name));
}

/** For an export. The damaged text is from this launch and earlier ones. */
export async function journalGaps(): Promise<Gaps> {
  await lastWrite;
  const kept = await readSetAside(keyValueStore).catch(() => []);
  const waiting = storage?.notYetSetAside() ?? [];
  const unkept = waiting.filter(({ text }) => !kept.some((entry) => entry.text === text));
  return { incomplete: incompleteCollections(), setAside: [...kept, ...unkept] };
}
