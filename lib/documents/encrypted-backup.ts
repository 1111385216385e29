import type { FileRefusal } from "@/lib/journal/schema/file-refusal";

import { LARGEST_BACKUP_BYTES } from "./backup-size";

// The format is described in docs/backups.md.

export const ENCRYPTED_FORMAT = "life-balance-backup-encrypted";
const VERSION = 1;

/** Room for the nonce, the tag and the fields around `sealed`. */
const FRAME_BYTES = 1000;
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

/** Tells without decoding it all. Only `sealed` is long, so the format stands near one end. */
export function looksEncrypted(bytes: Uint8Array): boolean {
  return [bytes.subarray(0, FRAME_BYTES), bytes.subarray(-FRAME_BYTES)].some((end) =>
    String.fromCharCode(...end).includes(ENCRYPTED_FORMAT),
  );
}

export function readEncrypted(json: Record<string, unknown>): EncryptedBackup | FileRefusal {
  const { version, keyId, sealed } = json;
  if (typeof version === "number" && version > VERSION) return { cause: "newer" };
  if (version !== VERSION) return { cause: "noVersion" };
  const hasId = typeof keyId === "string" && /^[\da-f]{8}$/.test(keyId);
  return hasId && typeof sealed === "string" ? { keyId, sealed } : { cause: "cutShort" };
}
