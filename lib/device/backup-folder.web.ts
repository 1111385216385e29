// A browser has no folder of its own, and so no automatic backups.

export function openBackupFolder(): undefined {
  return undefined;
}

export async function pickFolder(): Promise<undefined> {
  return undefined;
}
