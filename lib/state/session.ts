import { newId } from "@/lib/device/ids";
import { replaceJournal } from "@/lib/documents/backup-contents";
import { localTimeAt } from "@/lib/journal/dates";
import type { Edit } from "@/lib/journal/edits/edit";
import type { CollectionName, Journal } from "@/lib/journal/schema";
import { EditQueue, type Settled } from "@/lib/storage/edit-queue";
import type { JournalStorage, Opened } from "@/lib/storage/journal-storage";
import { affectedBy, NO_LOSSES } from "@/lib/storage/read-journal";
import type { SideKey } from "@/lib/storage/side-records";

import { sideRecords } from "./drafts/side-store";
import { isLaunching, launched, useJournalStore } from "./journal-store";

// Joins the stores to storage. Every write passes through here.

let storage: JournalStorage | undefined;
let queue: EditQueue | undefined;
let lastTurn: Promise<unknown> = Promise.resolve();

/** False until the whole journal is read, while a read has failed, and once another tab has it. */
export function mayWrite(): boolean {
  return useJournalStore.getState().phase === "open" && storage?.writable === true;
}

/** Lends out storage once the launch and all earlier work are over. */
export function inTurn<Result>(
  work: (storage: JournalStorage) => Promise<Result>,
): Promise<Result> {
  const turn = lastTurn.then(launched).then(async () => {
    const open = useJournalStore.getState().phase === "open" && storage;
    if (!open) throw new Error("The journal is not open.");
    try {
      return await work(open);
    } finally {
      const hasSetAside = !open.setAside.isEmpty;
      useJournalStore.setState((now) => (now.hasSetAside === hasSetAside ? now : { hasSetAside }));
    }
  });
  // The caller hears of a failure. The next turn does not.
  lastTurn = turn.catch(() => undefined);
  return turn;
}

export function beginSession(source: JournalStorage, { journal, losses, tooNew }: Opened): void {
  if (useJournalStore.getState().phase === "elsewhere") return;
  if (tooNew) return useJournalStore.setState({ phase: "tooNew", losses: NO_LOSSES });
  storage = source;
  queue = new EditQueue(journal, {
    save: (changes) => inTurn(() => source.save(changes)),
    show: (shown) => useJournalStore.setState({ journal: shown }),
    newId,
  });
  // A failure here is met again, and reported, by the first save that it affects.
  inTurn(() => source.finishOpening()).catch(() => undefined);
  useJournalStore.setState({ phase: "open", journal, losses, partial: undefined });
}

export function queueEdit<Input>(edit: Edit<Input>, input: Input): Promise<Settled> {
  if (isLaunching()) return launched().then(() => queueEdit(edit, input));
  if (!queue || !mayWrite()) return Promise.resolve({ failed: "closed" });
  return queue.add(edit, input, localTimeAt(new Date()));
}

/** Works while saving is paused too. The pause ends only if the new journal is saved. */
export async function queueReplacement(journal: Journal): Promise<Settled> {
  if (!queue) return { failed: "closed" };
  const settled = await queue.addUnseen(replaceJournal, journal, localTimeAt(new Date()));
  if ("changes" in settled) useJournalStore.setState({ losses: NO_LOSSES });
  return settled;
}

export function saveSideRecord(key: SideKey, value: unknown): Promise<void> {
  return inTurn(async ({ writable }) => {
    if (!writable) throw new Error("Saving is paused.");
    await sideRecords.write(key, value);
  });
}

/** What the journal on screen may lack. Going on without a collection does not bring it back. */
export function incompleteCollections(): CollectionName[] {
  return affectedBy({
    ...useJournalStore.getState().losses,
    unreadable: storage?.unreadable ?? [],
  });
}
