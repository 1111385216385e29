import type { Fault } from "./checks";
import type { CollectionName, ListName } from "./index";

/** Why a file is not a valid backup. Records count from 1. lib/language/backup-refusals.ts words each. */
export type FileRefusal =
  | {
      cause:
        | "fileTooLarge"
        | "journalTooLarge"
        | "settingsTooLarge"
        | "notText"
        | "empty"
        | "cutShort"
        | "foreign"
        | "newer"
        | "noVersion"
        | "noDate"
        | "noData"
        | "tooDeep";
    }
  | { cause: "collectionMissing"; collection: CollectionName }
  | { cause: "repeated"; collection: ListName; record: number; first: number }
  | WrongField;

export interface WrongField extends Fault {
  cause: "wrongField";
  collection: CollectionName;
  record?: number;
  /** The name of the area whose score is wrong, if the file has that area. */
  area?: string;
}
