import { create } from "zustand";

import { announce } from "@/lib/device/announce";
import type { Backup } from "@/lib/documents/backup-reader";

export interface Notice {
  title: string;
  text: string;
  action?: { label: string; onPress: () => unknown };
}

/** A journal that would replace this one, waiting for the user's answer. */
export interface Proposal {
  title: string;
  backup: Backup;
  answer: (replaced: boolean) => void;
}

interface BackupStatus {
  /** What is under way, in words. */
  busy?: string;
  /** What came of the last attempt. It stays until it is dismissed, since a cause takes reading. */
  notice?: Notice;
  proposal?: Proposal;
}

/** Outside the screens, because an import from onboarding outlives the card that began it. */
export const useBackupStatus = create<BackupStatus>(() => ({}));

export function showNotice(notice: Notice | undefined): void {
  useBackupStatus.setState({ notice });
  if (notice) announce(`${notice.title}. ${notice.text}`);
}

/** Long enough for a frame to be drawn before the work holds the thread. */
const PAINT_MS = 40;

/** Shows `label` while `work` runs. One thing runs at a time, so a double tap does nothing. */
export async function whileBusy<Result>(
  label: string,
  work: () => Result | Promise<Result>,
): Promise<Result | undefined> {
  if (useBackupStatus.getState().busy) return undefined;
  useBackupStatus.setState({ busy: label, notice: undefined });
  announce(label);
  try {
    await new Promise((painted) => setTimeout(painted, PAINT_MS));
    return await work();
  } finally {
    useBackupStatus.setState({ busy: undefined });
  }
}
