import * as v from "valibot";

import {
  COLLECTION_NAMES,
  type CollectionName,
  type Journal,
  LIST_NAMES,
  type ListName,
  type Settings,
} from "@/lib/journal/schema";
import { BLANK_JOURNAL } from "@/lib/journal/schema/blank";
import { type Fault, identityOf, recordFault, settingsFault } from "@/lib/journal/schema/checks";
import { timestamp } from "@/lib/journal/schema/fields";
import { soundRecordTest } from "@/lib/journal/schema/quick-check";

import { BACKUP_FORMAT, BACKUP_VERSION } from "./backup";
import { excessOf, LARGEST_BACKUP, LARGEST_BACKUP_BYTES, surelyFits } from "./backup-size";

export interface Backup {
  /** Never has Pro, whatever the file says. */
  journal: Journal;
  exportedAt: string;
  /** What could not be read when the file was written. */
  incomplete: readonly CollectionName[];
}

/** Why a file was refused, as a sentence for the user. */
export interface Refused {
  cause: string;
}

export interface ChosenFile {
  size: number;
  bytes: () => Promise<Uint8Array>;
}

/** A backup is seven levels deep. Far more would overflow the stack each time it was saved. */
const DEEPEST = 32;
const TOO_DEEP: Refused = { cause: "The file is nested too deeply." };
const FOREIGN: Refused = { cause: "The file is not from Wheel Life. It may be another app's." };
const LONGEST_SETTINGS = 180_000;

function isRecord(input: unknown): input is Record<string, unknown> {
  return typeof input === "object" && input !== null && !Array.isArray(input);
}

function nestsDeeperThan(levels: number, input: unknown): boolean {
  if (typeof input !== "object" || input === null) return false;
  return levels === 0 || Object.values(input).some((inner) => nestsDeeperThan(levels - 1, inner));
}

/** "In goals, record 3, title is missing." A field's path holds the file's own keys, so it is cut. */
function faultIn(place: string, { field, problem }: Fault): Refused {
  return { cause: `In ${place}${field ? `, ${field.slice(0, 80)}` : ""} ${problem}.` };
}

function listRefusal(name: ListName, list: unknown): Refused | undefined {
  if (!Array.isArray(list)) return { cause: `The list of ${name} is missing.` };
  const isSound = soundRecordTest(name);
  const firstAt = new Map<string, number>();
  for (const [at, record] of list.entries()) {
    const fault = !isSound(record) && recordFault(name, record);
    if (fault) return faultIn(`${name}, record ${at + 1}`, fault);
    const identity = identityOf(name, record);
    const first = firstAt.get(identity);
    if (first) return { cause: `In ${name}, record ${at + 1} repeats the id of record ${first}.` };
    firstAt.set(identity, at + 1);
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

/** Checks a backup's `data`. The records are the file's own, with any fields that we do not know. */
export function readBackupData(data: unknown): { journal: Journal } | Refused {
  if (!isRecord(data)) return { cause: "The file holds no data." };
  if (nestsDeeperThan(DEEPEST, data)) return TOO_DEEP;
  if (!isRecord(data.settings)) return { cause: "The settings are missing." };
  const settings = { ...data.settings, isPro: false };
  const fault = settingsFault(settings);
  if (fault) return faultIn("settings", fault);
  if (areTooLarge(settings as Settings)) return { cause: "The settings are too large." };
  for (const name of LIST_NAMES) {
    const refused = listRefusal(name, data[name]);
    if (refused) return refused;
  }
  const lists = Object.fromEntries(LIST_NAMES.map((name) => [name, data[name]]));
  return { journal: { settings, ...lists } as Journal };
}

function parse(bytes: Uint8Array): { json: unknown } | Refused {
  let text: string;
  try {
    // `stream` lets a file that stops inside a character count as cut short.
    const stream = (bytes.at(-1) ?? 0) > 0x7f;
    text = new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream });
  } catch {
    return { cause: "The file is not UTF-8 text." };
  }
  try {
    return { json: JSON.parse(text) };
  } catch (error) {
    // Hermes gives up on deep nesting while it parses.
    if (error instanceof RangeError) return TOO_DEEP;
    if (text.trim() === "") return { cause: "The file is empty." };
    const couldBeOurs = text.trimStart().startsWith("{") || text.includes(BACKUP_FORMAT);
    return couldBeOurs ? { cause: "The file is cut short, or its text is damaged." } : FOREIGN;
  }
}

/** Judges a file by its content alone. */
export function readBackup(bytes: Uint8Array): Backup | Refused {
  const parsed = parse(bytes);
  if ("cause" in parsed) return parsed;
  if (!isRecord(parsed.json) || parsed.json.format !== BACKUP_FORMAT) return FOREIGN;
  const { version, exportedAt, incomplete, data } = parsed.json;
  if (typeof version === "number" && version > BACKUP_VERSION) {
    return { cause: "The file is from a newer version of Wheel Life. Update the app to open it." };
  }
  if (version !== BACKUP_VERSION)
    return { cause: `The version must be the number ${BACKUP_VERSION}.` };
  if (!v.is(timestamp, exportedAt))
    return { cause: "exportedAt must be a real date and time such as 2026-01-31T19:00:00Z." };
  const read = readBackupData(data);
  if ("cause" in read) return read;
  // Written out again, a number such as 1e20 is five times as long.
  if (!surelyFits(2 * bytes.length) && excessOf(read.journal) > 0) {
    return { cause: `Its journal would be over ${LARGEST_BACKUP}.` };
  }
  const named: unknown[] = Array.isArray(incomplete) ? incomplete : [];
  return {
    ...read,
    exportedAt,
    incomplete: COLLECTION_NAMES.filter((name) => named.includes(name)),
  };
}

/** A file that is too large is refused before any of it is read. */
export async function readBackupFile(file: ChosenFile): Promise<Backup | Refused> {
  if (file.size > LARGEST_BACKUP_BYTES) return { cause: `The file is over ${LARGEST_BACKUP}.` };
  return readBackup(await file.bytes());
}
