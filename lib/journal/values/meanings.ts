import { type HeldValue, heldValues } from "./lookups";
import { type Edit, NO_CHANGE, patchRecord, refuse } from "../edits/edit";
import type { ChosenValue, Journal } from "../schema";
import { hasText } from "../schema/fields";

export type MeaningField = "meaning" | "inDailyLife";

/** What was written about a value, as it stood at the end of one day. */
export type Wording = Pick<ChosenValue, MeaningField | "writtenOn">;

export function hasWriting({ meaning, inDailyLife }: Wording): boolean {
  return hasText(meaning) || hasText(inDailyLife);
}

export function heldValue(journal: Journal, valueId: string): HeldValue | undefined {
  return heldValues(journal).find((held) => held.valueId === valueId);
}

export function isDescribed(choice: ChosenValue | undefined): boolean {
  return hasText(choice?.meaning);
}

export function describedCount(journal: Journal): number {
  return heldValues(journal).filter(isDescribed).length;
}

/** A choice's wording, with any fields that this release does not know. */
export function wordingOf({ valueId: _id, rank: _rank, ...wording }: ChosenValue): Wording {
  return wording;
}

interface Writing {
  valueId: string;
  field: MeaningField;
  text: string;
}

/**
 * The first change of a day moves the old wording into the value's past. Later ones rewrite only
 * the choice, and one that restores the old wording takes it back out of the past.
 */
export const writeMeaning: Edit<Writing> = (journal, { valueId, field, text }, { now }) => {
  const held = heldValue(journal, valueId);
  if (!held) return refuse("valueLetGo");
  const { value, ...choice } = held;
  if (choice[field] === text) return NO_CHANGE;

  const written: ChosenValue = { ...choice, [field]: text, writtenOn: now.localDate };
  const past = value.pastMeanings ?? [];
  const last = past.at(-1);
  let pastMeanings: Wording[] | undefined;
  if (choice.writtenOn !== now.localDate && hasWriting(choice)) {
    pastMeanings = [...past, wordingOf(choice)];
  } else if (last?.meaning === written.meaning && last.inDailyLife === written.inDailyLife) {
    pastMeanings = past.slice(0, -1);
    written.writtenOn = last.writtenOn;
  }
  const chosenValues = journal.chosenValues.map((each) =>
    each.valueId === valueId ? written : each,
  );
  const values = pastMeanings && patchRecord(journal.values, valueId, { pastMeanings });
  return { changes: { chosenValues, ...(values && { values }) } };
};

/**
 * Leaving the editor of a value that had no meaning when it opened. It is an edit so that it waits
 * its turn behind the last keystroke's save.
 */
export const finishDescribing: Edit<string> = (journal, valueId) => ({
  changes: {},
  celebrate: isDescribed(heldValue(journal, valueId)) && heldValues(journal).every(isDescribed),
});

/** The next in rank, or from the last one the first that still has no meaning. */
export function valueAfter(journal: Journal, valueId: string): HeldValue | undefined {
  const held = heldValues(journal);
  const at = held.findIndex((each) => each.valueId === valueId);
  return held[at + 1] ?? held.slice(0, at).find((each) => !isDescribed(each));
}
