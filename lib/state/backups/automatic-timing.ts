import { watchBackground, watchPresence } from "@/lib/device/presence";
import { localDateAt } from "@/lib/journal/dates";
import type { Journal } from "@/lib/journal/schema";

import { watchCheckInEnd } from "../check-in";
import { saveAllNow } from "../drafts/saving";
import { useJournalStore } from "../journal-store";
import { entriesDiffer, filesBeforeLast, tendBackups } from "./automatic-writing";
import { type Automatic, noteAutomatic, readAutomatic } from "./facts";
import { countCheckInsFrom } from "./home-offer";
import { workingKey } from "./recovery-key";

// When automatic backups happen. No timer is involved.

let lastRun = Promise.resolve();

/** Waits for a backup that is under way, whose ending would undo the change. */
export function changeAutomatic(change: (now: Automatic) => Automatic): Promise<void> {
  return (lastRun = lastRun.then(() => noteAutomatic(change(readAutomatic()))));
}

/** Never rejects. Trouble is noted for home, and stays until a run ends without it. */
export function backUpIfDue(): Promise<void> {
  return (lastRun = lastRun.then(async () => {
    if (!readAutomatic().on) return;
    await noteAutomatic({ trouble: await tendBackups().catch(() => "failed" as const) });
  }));
}

/** The last backup is of the journal that has gone, so it is kept and no longer spoken of. */
export async function noteReplacement(): Promise<void> {
  await changeAutomatic((now) =>
    now.last ? { files: filesBeforeLast(now), last: undefined } : {},
  );
  void backUpIfDue();
}

async function backUpChanges({ onceADay }: { onceADay: boolean }): Promise<void> {
  if (!readAutomatic().on) return;
  await saveAllNow();
  const today = localDateAt(new Date());
  await changeAutomatic(({ isBehind, dailyOn }) => {
    if (!isBehind || (onceADay && dailyOn === today)) return {};
    return { isDue: true, dailyOn: onceADay ? today : dailyOn };
  });
  await backUpIfDue();
}

function noteChange(journal: Journal, before: Journal): void {
  const added = journal.assessments.length - before.assessments.length;
  if (added < 0) void countCheckInsFrom((since) => Math.min(since, journal.assessments.length));
  if (!readAutomatic().on || !entriesDiffer(journal, before)) return;
  // Owed from the first save, in case the check-in never reaches its end.
  void noteAutomatic({ isBehind: true, ...(added > 0 && { isDue: true }) });
}

export function watchAutomaticBackups(): () => void {
  // Notices a key that a transfer left behind, even while automatic backups are off.
  void workingKey().then(backUpIfDue, backUpIfDue);
  const stops = [
    useJournalStore.subscribe((now, before) => {
      noteChange(now.journal, before.journal);
      if (now.losses !== before.losses && readAutomatic().trouble) void backUpIfDue();
    }),
    watchCheckInEnd(() => void backUpChanges({ onceADay: false })),
    watchBackground(() => void backUpChanges({ onceADay: true })),
    watchPresence((inForeground) => inForeground && void backUpIfDue()),
  ];
  return () => stops.forEach((stop) => stop());
}
