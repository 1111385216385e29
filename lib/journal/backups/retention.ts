const LATEST_KEPT = 3;
const MONTHS_KEPT = 12;

/**
 * What may go of these backups, which are in the order they were written. The last three stay, and
 * the last of each of twelve earlier months. Only months that have a backup count, so neither a
 * long break nor a clock that jumps ahead clears the folder.
 */
export function surplusOf<File extends { day: string }>(files: readonly File[]): File[] {
  const lastOfMonth = new Map<string, File>();
  for (const file of [...files].reverse()) {
    const month = file.day.slice(0, 7);
    if (!lastOfMonth.has(month) && lastOfMonth.size <= MONTHS_KEPT) lastOfMonth.set(month, file);
  }
  const monthly = new Set(lastOfMonth.values());
  return files.slice(0, -LATEST_KEPT).filter((file) => !monthly.has(file));
}

interface Measure {
  /** Storage starts a new series when it loses something. */
  series: string;
  size: number;
}

/** Whether the journal has lost so much since a backup that no later one may push it out. */
export function isIrreplaceable(earlier: Measure, later: Measure): boolean {
  return earlier.series !== later.series || later.size < earlier.size / 2;
}
