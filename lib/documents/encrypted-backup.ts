import type { FileRefusal } from "@/lib/journal/schema/file-refusal";

import { LARGEST_BACKUP_BYTES } from "./backup-size";

// The format is described in docs/backups.md.

export const ENCRYPTED_FORMAT = "life-balance-backup-encrypted";
const VERSION = 1;

/** Room for the nonce, the tag and the fields around `sealed`. */
export const FRAME_BYTES = 1000;
/** The limit is on the file inside, which base64 makes a third longer. */
export const LARGEST_ENCRYPTED_BYTES = Math.ceil(LARGEST_BACKUP_BYTES / 3) * 4 + FRAME_BYTES;

export interface EncryptedBackup {
  keyId: string;
  sealed: string;
}

/** Base64 needs no escaping, so megabytes of it are spared a pass through `JSON.stringify`. */
export function encryptedText({ keyId, sealed }: EncryptedBackup): string {
  return `{"format":"${ENCRYPTED_FORMAT}","version":${VERSION},"keyId":"${keyId}","sealed":"${sealed}"}`;
}

/** Tells by a file's start. The other fields are short, so `sealed` is there in any order. */
export function looksEncrypted(start: Uint8Array): boolean {
  return String.fromCharCode(...start.subarray(0, FRAME_BYTES)).includes('"sealed"');
}

export function readEncrypted(json: Record<string, unknown>): EncryptedBackup | FileRefusal {
  const { version, keyId, sealed } = json;
  if (typeof version === "number" && version > VERSION) return { cause: "newer" };
  if (version !== VERSION) return { cause: "noVersion" };
  const hasId = typeof keyId === "string" && /^[\da-f]{8}$/.test(keyId);
  return hasId && typeof sealed === "string" ? { keyId, sealed } : { cause: "cutShort" };
}
