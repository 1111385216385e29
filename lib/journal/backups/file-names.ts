/** An automatic backup, as far as its name tells. */
interface NamedBackup {
  name: string;
  /** Counts up, so it orders backups whatever the clock said. */
  serial: number;
}

const NAME = /^wheel-life-backup-[\d-]+-auto-(\d{1,9})\.json$/;

export function automaticName(day: string, serial: number): string {
  return `wheel-life-backup-${day}-auto-${serial}.json`;
}

/** The automatic backups among these file names, newest first. */
export function backupsAmong(names: readonly string[]): NamedBackup[] {
  return names
    .flatMap((name) => {
      const [, serial] = NAME.exec(name) ?? [];
      return serial ? { name, serial: Number(serial) } : [];
    })
    .sort((a, b) => b.serial - a.serial);
}

/** "Documents/Journal". Only an address on Android's own storage tells the folder's name. */
export function folderName(address: string): string | undefined {
  const [, path] = /externalstorage\.documents\/tree\/[^/]*?%3A([^/]+)/.exec(address) ?? [];
  return path && decodeURIComponent(path);
}
