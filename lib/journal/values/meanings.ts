import { choiceOf, chosenInOrder, type RankedValue } from "./lookups";
import { type Edit, NO_CHANGE, patchRecord, refuse } from "../edits/edit";
import type { ChosenValue, Journal } from "../schema";
import { hasText } from "../schema/fields";

export type MeaningField = "meaning" | "inDailyLife";

/** What was written about a value, as it stood at the end of one sitting. */
export type Wording = Pick<ChosenValue, MeaningField | "writtenOn" | "writtenAt">;

/** A sitting ends after this long without a change, whatever the day or the time zone. */
const SITTING_PAUSE_MS = 30 * 60_000;

export function hasWriting({ meaning, inDailyLife }: Wording): boolean {
  return hasText(meaning) || hasText(inDailyLife);
}

export function readsTheSame(a: Wording, b: Wording): boolean {
  return a.meaning === b.meaning && a.inDailyLife === b.inDailyLife;
}

export function isDescribed(choice: ChosenValue | undefined): boolean {
  return hasText(choice?.meaning);
}

export function describedCount(journal: Journal): number {
  return chosenInOrder(journal).filter(isDescribed).length;
}

/** A choice's wording, with any fields that this release does not know. */
export function wordingOf({ valueId: _id, rank: _rank, ...wording }: ChosenValue): Wording {
  return wording;
}

function isSameSitting({ writtenAt }: Wording, now: string): boolean {
  if (writtenAt === undefined) return false;
  return Math.abs(Date.parse(now) - Date.parse(writtenAt)) < SITTING_PAUSE_MS;
}

interface Writing {
  valueId: string;
  field: MeaningField;
  text: string;
}

/**
 * The first change of a sitting moves the old wording into the value's past. Later ones rewrite
 * only the choice, and one that restores the old wording takes it back out of the past.
 */
export const writeMeaning: Edit<Writing> = (journal, { valueId, field, text }, { now }) => {
  const chosen = choiceOf(journal, valueId);
  if (!chosen) return refuse("valueLetGo");
  const { value, ...choice } = chosen;
  if (choice[field] === text) return NO_CHANGE;

  const written: ChosenValue = {
    ...choice,
    [field]: text,
    writtenOn: now.localDate,
    writtenAt: now.at,
  };
  const past = value.pastMeanings ?? [];
  const last = past.at(-1);
  let pastMeanings: Wording[] | undefined;
  if (!isSameSitting(choice, now.at) && hasWriting(choice)) {
    pastMeanings = [...past, wordingOf(choice)];
  } else if (last && readsTheSame(last, written)) {
    pastMeanings = past.slice(0, -1);
    written.writtenOn = last.writtenOn;
    written.writtenAt = last.writtenAt;
  }
  const chosenValues = journal.chosenValues.map((each) =>
    each.valueId === valueId ? written : each,
  );
  const values = pastMeanings && patchRecord(journal.values, valueId, { pastMeanings });
  return { changes: { chosenValues, ...(values && { values }) } };
};

/** Whether this value is chosen, and it and all the others now have a meaning. */
export function completesMeanings(journal: Journal, valueId: string): boolean {
  return isDescribed(choiceOf(journal, valueId)) && chosenInOrder(journal).every(isDescribed);
}

/** The next in rank, or from the last one the first that still has no meaning. */
export function valueAfter(journal: Journal, valueId: string): RankedValue | undefined {
  const chosen = chosenInOrder(journal);
  const at = chosen.findIndex((each) => each.valueId === valueId);
  return chosen[at + 1] ?? chosen.slice(0, at).find((each) => !isDescribed(each));
}
