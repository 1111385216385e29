import * as v from "valibot";

import { plainDate } from "@/lib/journal/schema/fields";

import { deviceFact, readFact, storeFact } from "../device-facts";

/** The day on which this journal was last handed to the share sheet, which may have been cancelled. */
export const LAST_EXPORT = deviceFact("last-export", plainDate);

/** There once home's question is answered. Check-ins are counted from `since` assessments. */
export const LOST_PHONE_ANSWER = deviceFact("lost-phone", v.object({ since: v.number() }));

/** There once a recovery key is set up. The key itself is in the secure store. */
export const KEY_CHECK = deviceFact(
  "key-check",
  v.object({ keyId: v.string(), checkedOn: plainDate, isMissing: v.optional(v.boolean()) }),
);

const written = { address: v.string(), day: plainDate };

const automatic = v.partial(
  v.object({
    on: v.boolean(),
    /** The address of the folder that the user picked, on Android. */
    folder: v.string(),
    serial: v.number(),
    /** What this install wrote there and may prune, oldest first. */
    files: v.array(v.object(written)),
    /** A file that has not been read back: its name, and then its address. */
    unfinished: v.string(),
    /** The last success with this journal. */
    last: v.object({ ...written, series: v.string(), size: v.number() }),
    /** The journal has changed since then. */
    isBehind: v.boolean(),
    /** The day whose one backup has been asked for. A check-in's does not count. */
    dailyOn: plainDate,
    /** A backup is owed, until one succeeds. */
    isDue: v.boolean(),
    trouble: v.picklist(["key", "folder", "damaged", "failed"]),
  }),
);
export type Automatic = v.InferOutput<typeof automatic>;
export type Trouble = NonNullable<Automatic["trouble"]>;

export const AUTOMATIC = deviceFact("automatic-backup", automatic);

export function readAutomatic(): Automatic {
  return readFact(AUTOMATIC) ?? {};
}

/** Writes only if something is new. */
export async function noteAutomatic(news: Automatic): Promise<void> {
  const next = { ...readAutomatic(), ...news };
  if (JSON.stringify(next) !== JSON.stringify(readAutomatic())) await storeFact(AUTOMATIC, next);
}

/** Leaves the files that are there for good. */
export const NO_FOLDER: Automatic = {
  folder: undefined,
  files: undefined,
  unfinished: undefined,
  last: undefined,
};
