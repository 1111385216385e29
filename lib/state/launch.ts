import { sweepCache } from "@/lib/device/files";
import { newId } from "@/lib/device/ids";
import { keyValueStore } from "@/lib/device/key-value";
import { isLaunchLinkPending } from "@/lib/device/launch-link";
import { claimJournal } from "@/lib/device/sole-window";
import { JournalStorage } from "@/lib/storage/journal-storage";
import { affectedBy } from "@/lib/storage/read-journal";

import { openNewestCopy } from "./backups/safety-copy";
import { useBackupStatus } from "./backups/status";
import { loadSideRecords } from "./drafts/side-store";
import { isLaunching, launched, showWheelOnly, useJournalStore } from "./journal-store";
import { beginSession, inTurn } from "./session";

let underWay = false;
let readTheRest: (() => void) | undefined;

async function readWholeJournal(storage: JournalStorage, offerCopy: boolean): Promise<void> {
  const opened = await storage.open();
  const isLost = opened.wasEmpty || affectedBy(opened.losses).length > 0;
  const copy = offerCopy && isLost && !opened.tooNew ? openNewestCopy() : undefined;
  useBackupStatus.setState({ offer: copy && { copy, allLost: opened.wasEmpty } });
  beginSession(storage, opened);
}

/**
 * Runs once, however often the screens start over. A second time would forget which reads had
 * failed, race the saves under way, and sweep a file that was just exported. With `wheelFirst` it
 * reads what the wheel needs, then waits for `finishLaunch`.
 */
export async function startLaunch({ wheelFirst }: { wheelFirst: boolean }): Promise<void> {
  if (underWay || !isLaunching()) return;
  underWay = true;
  const restIsWanted = new Promise<void>((resolve) => (readTheRest = resolve));
  claimJournal(() => useJournalStore.setState({ phase: "elsewhere", partial: undefined }));
  const storage = new JournalStorage(keyValueStore, newId);
  const [wheel] = await Promise.all([storage.openWheel(), loadSideRecords()]);
  if (wheel && wheelFirst && !isLaunchLinkPending() && isLaunching()) {
    showWheelOnly(wheel);
    await restIsWanted;
  }
  sweepCache();
  await readWholeJournal(storage, true);
  underWay = false;
}

/** Settles once the whole journal has been read. */
export function finishLaunch(): Promise<void> {
  void startLaunch({ wheelFirst: false });
  readTheRest?.();
  return launched();
}

/** A safety copy that was declined is not offered again. */
export function retryUnreadable(): Promise<void> {
  return inTurn(async (storage) => {
    const isOffered = useBackupStatus.getState().offer !== undefined;
    if (!storage.writable) await readWholeJournal(storage, isOffered);
  });
}
