import * as v from "valibot";

import { migrationFrom } from "@/lib/journal/migrations";
import {
  COLLECTION_NAMES,
  type CollectionName,
  type Journal,
  type LifeArea,
  LIST_NAMES,
  type ListName,
  type Settings,
} from "@/lib/journal/schema";
import { BLANK_JOURNAL } from "@/lib/journal/schema/blank";
import { identityOf, recordFault, settingsFault } from "@/lib/journal/schema/checks";
import { isRecord, timestamp } from "@/lib/journal/schema/fields";
import type { FileRefusal } from "@/lib/journal/schema/file-refusal";

import { BACKUP_FORMAT, BACKUP_VERSION } from "./backup";
import { byteLength, excessOf, LARGEST_BACKUP_BYTES, surelyFits } from "./backup-size";
import {
  ENCRYPTED_FORMAT,
  type EncryptedBackup,
  FRAME_BYTES,
  LARGEST_ENCRYPTED_BYTES,
  looksEncrypted,
  readEncrypted,
} from "./encrypted-backup";

export interface Backup {
  /** Never has Pro, whatever the file says. */
  journal: Journal;
  exportedAt: string;
  /** What could not be read when the file was written. */
  incomplete: readonly CollectionName[];
}

export interface ChosenFile {
  size: number;
  bytes: () => Promise<Uint8Array>;
  /** At least this many of its first bytes. */
  start?: (count: number) => Promise<Uint8Array>;
}

/** A backup is seven levels deep. Far more would overflow the stack each time it was saved. */
const DEEPEST = 32;
const LONGEST_SETTINGS = 180_000;

function nestsDeeperThan(levels: number, input: unknown): boolean {
  if (typeof input !== "object" || input === null) return false;
  return levels === 0 || Object.values(input).some((inner) => nestsDeeperThan(levels - 1, inner));
}

function listRefusal(collection: ListName, data: Record<string, unknown>): FileRefusal | undefined {
  const list = data[collection];
  if (!Array.isArray(list)) return { cause: "collectionMissing", collection };
  // The areas are the first list to be checked.
  const areas = collection === "lifeAreas" ? [] : (data.lifeAreas as LifeArea[]);
  const firstAt = new Map<string, number>();
  for (const [at, entry] of list.entries()) {
    const record = at + 1;
    const fault = recordFault(collection, entry);
    if (fault) {
      const area = areas.find(({ id }) => fault.path.includes(id))?.name;
      return { cause: "wrongField", collection, record, area, ...fault };
    }
    const identity = identityOf(collection, entry);
    const first = firstAt.get(identity);
    if (first) return { cause: "repeated", collection, record, first };
    firstAt.set(identity, record);
  }
  return undefined;
}

/**
 * Settings are never split over several keys, and Android must be able to read them back.
 * The fields that the app changes are measured apart, so no change can tip a file over.
 */
function areTooLarge(settings: Settings): boolean {
  const unchanging = JSON.stringify({ ...settings, ...BLANK_JOURNAL.settings });
  return Math.max(unchanging.length, settings.palette.length) > LONGEST_SETTINGS;
}

/** Checks and migrates a backup's `data`. Records keep any fields that we do not know. */
export function readBackupData(
  data: unknown,
  revision: unknown,
): { journal: Journal } | FileRefusal {
  if (!isRecord(data)) return { cause: "noData" };
  if (nestsDeeperThan(DEEPEST, data)) return { cause: "tooDeep" };
  if (!isRecord(data.settings)) return { cause: "collectionMissing", collection: "settings" };
  const migrate = migrationFrom(data.settings.schemaVersion, revision);
  if (!migrate) return { cause: "newer" };
  const settings = { ...data.settings, isPro: false };
  const fault = settingsFault(settings);
  if (fault) return { cause: "wrongField", collection: "settings", ...fault };
  if (areTooLarge(settings as Settings)) return { cause: "settingsTooLarge" };
  for (const name of LIST_NAMES) {
    const refusal = listRefusal(name, data);
    if (refusal) return refusal;
  }
  const lists = Object.fromEntries(LIST_NAMES.map((name) => [name, data[name]]));
  return { journal: migrate({ settings, ...lists } as Journal) };
}

/** As many arguments as Hermes safely takes in one call. */
const BYTES_AT_ONCE = 4096;

/** Nothing unless it is all ASCII. Far quicker than a phone's `TextDecoder`, which is JavaScript. */
function asciiText(bytes: Uint8Array): string | undefined {
  const pieces: string[] = [];
  for (let at = 0; at < bytes.length; at += BYTES_AT_ONCE) {
    const codes = bytes.subarray(at, at + BYTES_AT_ONCE);
    const piece: string = Reflect.apply(String.fromCharCode, undefined, codes);
    if (byteLength(piece) > piece.length) return undefined;
    pieces.push(piece);
  }
  return pieces.join("");
}

function parse(bytes: Uint8Array): { json: unknown } | FileRefusal {
  let text: string;
  try {
    // `stream` lets a file that stops inside a character count as cut short.
    const stream = (bytes.at(-1) ?? 0) > 0x7f;
    const ascii = looksEncrypted(bytes) ? asciiText(bytes) : undefined;
    text = ascii ?? new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream });
  } catch {
    return { cause: "notText" };
  }
  try {
    return { json: JSON.parse(text) };
  } catch (error) {
    // Hermes gives up on deep nesting while it parses.
    if (error instanceof RangeError) return { cause: "tooDeep" };
    if (text.trim() === "") return { cause: "empty" };
    const couldBeOurs = text.trimStart().startsWith("{") || text.includes(BACKUP_FORMAT);
    return { cause: couldBeOurs ? "cutShort" : "foreign" };
  }
}

function readPlain(json: unknown, size: number): Backup | FileRefusal {
  if (size > LARGEST_BACKUP_BYTES) return { cause: "fileTooLarge" };
  if (!isRecord(json) || json.format !== BACKUP_FORMAT) return { cause: "foreign" };
  const { version, revision, exportedAt, incomplete, data } = json;
  if (typeof version === "number" && version > BACKUP_VERSION) return { cause: "newer" };
  if (version !== BACKUP_VERSION) return { cause: "noVersion" };
  if (!v.is(timestamp, exportedAt)) return { cause: "noDate" };
  const read = readBackupData(data, revision);
  if ("cause" in read) return read;
  // Written out again, a number such as 1e20 is five times as long.
  if (!surelyFits(2 * size) && excessOf(read.journal) > 0) {
    return { cause: "journalTooLarge" };
  }
  const named: unknown[] = Array.isArray(incomplete) ? incomplete : [];
  return {
    ...read,
    exportedAt,
    incomplete: COLLECTION_NAMES.filter((name) => named.includes(name)),
  };
}

/** A plain backup, such as the one inside an encrypted file. */
export function readBackup(bytes: Uint8Array): Backup | FileRefusal {
  const parsed = parse(bytes);
  return "cause" in parsed ? parsed : readPlain(parsed.json, bytes.length);
}

async function isTooLarge(file: ChosenFile): Promise<boolean> {
  const { size } = file;
  if (size <= LARGEST_BACKUP_BYTES) return false;
  if (size > LARGEST_ENCRYPTED_BYTES) return true;
  return !looksEncrypted(await (file.start?.(FRAME_BYTES) ?? file.bytes()));
}

/** Judges a file by its content alone. One too large for its format is refused unread. */
export async function readBackupFile(
  file: ChosenFile,
): Promise<Backup | EncryptedBackup | FileRefusal> {
  if (await isTooLarge(file)) return { cause: "fileTooLarge" };
  const bytes = await file.bytes();
  const parsed = parse(bytes);
  if ("cause" in parsed) return parsed;
  const { json } = parsed;
  const isEncrypted = isRecord(json) && json.format === ENCRYPTED_FORMAT;
  return isEncrypted ? readEncrypted(json) : readPlain(json, bytes.length);
}
