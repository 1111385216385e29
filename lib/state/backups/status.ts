import { i18n } from "@lingui/core";
import { create } from "zustand";

import { announce } from "@/lib/device/announce";
import { nextFrameDrawn } from "@/lib/device/frames";
import type { Copy } from "@/lib/documents/backup-copies";
import type { Backup } from "@/lib/documents/backup-reader";

export interface Notice {
  title: string;
  /** Whole sentences. Those that do not apply are `false`. */
  lines: readonly (string | false)[];
  action?: { label: string; onPress: () => unknown };
}

export interface OpenedCopy extends Backup {
  series: string;
}

/** A safety copy, for a launch that found a loss. */
export interface CopyOffer {
  copy: OpenedCopy;
  allLost: boolean;
}

export type StatusPlace = "takeAway";

interface BackupStatus {
  /** What is under way, in words. */
  busy?: string;
  /** What came of the last attempt. It stays until it is dismissed, since a cause takes reading. */
  notice?: Notice;
  /** Where those two show, if not beside the backup's own buttons. */
  place?: StatusPlace;
  offer?: CopyOffer;
  /** The newest copy of each series that the journal has left. Only the user removes these. */
  keptCopies?: readonly Copy[];
  /** The last attempt at a safety copy failed. */
  copyFailed?: boolean;
}

/** Outside the screens, because an import from onboarding outlives the card that began it. */
export const useBackupStatus = create<BackupStatus>(() => ({}));

// A notice is worded already, and would stay in the old language.
i18n.on("change", () => useBackupStatus.setState({ notice: undefined }));

export function noticeText({ lines }: Notice): string {
  return lines.filter(Boolean).join(" ");
}

export function showNotice(notice: Notice | undefined): void {
  useBackupStatus.setState(({ busy, place }) => ({ notice, place: busy ? place : undefined }));
  if (notice) announce(`${notice.title}. ${noticeText(notice)}`);
}

/** Shows `label` before `work` takes the thread. Nothing starts while other work is under way. */
export async function whileBusy<Result>(
  label: string,
  work: () => Result | Promise<Result>,
  place?: StatusPlace,
): Promise<Result | undefined> {
  if (useBackupStatus.getState().busy) return undefined;
  useBackupStatus.setState({ busy: label, notice: undefined, place });
  announce(label);
  try {
    await nextFrameDrawn();
    return await work();
  } finally {
    useBackupStatus.setState({ busy: undefined });
  }
}
