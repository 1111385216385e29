import { chosenIds, valueWithId } from "./lookups";
import { asChosen, asLetGo } from "./past";
import { matchingWord } from "./word-matching";
import { builtInWord, valueFor } from "./words";
import {
  type Accepted,
  type Edit,
  type EditContext,
  type EditResult,
  needsPro,
  NO_CHANGE,
  patchRecord,
  refuse,
} from "../edits/edit";
import { allows, planOf } from "../pro/plans";
import type { ChosenValue, Journal, Value } from "../schema";
import { hasVisibleText } from "../text/matching";
import { oneLine } from "../text/one-line";

/** How many more values the plan allows. Below 0 when Pro was lost with more than five chosen. */
export function placesLeft(journal: Journal): number {
  return planOf(journal.settings).maxValues - chosenIds(journal).length;
}

/** The journal with a record for this word, and that record's id. */
function withWord(journal: Journal, typed: string, { newId }: EditContext): [Journal, string] {
  const word = matchingWord(journal, typed) ?? oneLine(typed);
  const known = valueFor(journal, word);
  if (known) return [journal, known.id];
  const value: Value = { id: newId(), word, custom: !builtInWord(word) };
  return [{ ...journal, values: [...journal.values, value] }, value.id];
}

/** Makes these the chosen values, in this order. Every change of choice passes through here. */
function setChosen(journal: Journal, ids: readonly string[], { now }: EditContext): Accepted {
  const choices = new Map(journal.chosenValues.map((choice) => [choice.valueId, choice]));
  const values = journal.values.map((value) => {
    const choice = choices.get(value.id);
    if (ids.includes(value.id) === Boolean(choice)) return value;
    if (choice) {
      choices.delete(value.id);
      return asLetGo(value, choice, now.localDate);
    }
    const chosen = asChosen(value, now.localDate);
    choices.set(value.id, { ...chosen.wording, valueId: value.id, rank: 0 });
    return chosen.value;
  });

  // A choice whose word was lost keeps its text, behind the others.
  const chosenValues = [...new Set([...ids, ...choices.keys()])]
    .flatMap((id) => choices.get(id) ?? [])
    .map((choice, at): ChosenValue =>
      choice.rank === at + 1 ? choice : { ...choice, rank: at + 1 },
    );
  const sameValues = values.every((value, at) => value === journal.values[at]);
  return { changes: sameValues ? { chosenValues } : { chosenValues, values } };
}

function setWithinPlan(journal: Journal, ids: readonly string[], context: EditContext): EditResult {
  const before = chosenIds(journal);
  const adding = ids.some((id) => !before.includes(id));
  if (adding && ids.length > planOf(journal.settings).maxValues) {
    return allows(journal.settings, "values") ? refuse("valuesFull") : needsPro("values");
  }
  return setChosen(journal, ids, context);
}

/** Puts a word at this rank, or last. It is chosen if it was not, and moved if it was. */
export const placeWord: Edit<{ word: string; rank?: number }> = (before, input, context) => {
  const [journal, id] = withWord(before, input.word, context);
  return placeValue(journal, { valueId: id, rank: input.rank }, context);
};

/** As `placeWord`, for a word that has a record. */
export const placeValue: Edit<{ valueId: string; rank?: number }> = (journal, input, context) => {
  const ids = chosenIds(journal).filter((other) => other !== input.valueId);
  ids.splice(Math.max(0, (input.rank ?? Infinity) - 1), 0, input.valueId);
  return setWithinPlan(journal, ids, context);
};

/** From wherever it is by then, so that quick moves add up. */
export const moveValue: Edit<{ valueId: string; by: number }> = (
  journal,
  { valueId, by },
  context,
) => {
  const rank = chosenIds(journal).indexOf(valueId) + 1;
  return rank > 0 ? placeValue(journal, { valueId, rank: rank + by }, context) : NO_CHANGE;
};

export function letGo(journal: Journal, valueId: string, context: EditContext): Accepted {
  const kept = chosenIds(journal).filter((id) => id !== valueId);
  return setChosen(journal, kept, context);
}

/** Replaces the chosen values with the result of "Help me choose". */
export const acceptRanking: Edit<readonly string[]> = (before, words, context) => {
  let journal = before;
  const ids = new Set<string>();
  for (const word of words) {
    const [next, id] = withWord(journal, word, context);
    journal = next;
    ids.add(id);
  }
  return setWithinPlan(journal, [...ids], context);
};

/** The chosen values' ids on either side of a change. */
export type ChoiceChange = Record<"before" | "after", readonly string[]>;

/** Only until the next change, which an Undo would wipe out. */
export function canUndoChoice(journal: Journal, { before, after }: ChoiceChange): boolean {
  return (
    chosenIds(journal).join() === after.join() && before.every((id) => valueWithId(journal, id))
  );
}

/** It brings back only what the user had, so no limit applies and it never asks for Pro. */
export const undoChoice: Edit<ChoiceChange> = (journal, change, context) =>
  canUndoChoice(journal, change) ? setChosen(journal, change.before, context) : NO_CHANGE;

/** Shortlisting a word that is not on offer adds it, or brings it back if it was removed. */
export const shortlistWord: Edit<{ word: string; shortlisted: boolean }> = (
  before,
  { word, shortlisted },
  context,
) => {
  const [{ values }, id] = withWord(before, word, context);
  return { changes: { values: patchRecord(values, id, { shortlisted, hidden: undefined }) } };
};

/** A word that the user typed is chosen, or shortlisted when every place is taken. */
export const addWord: Edit<string> = (journal, word, context) => {
  if (!hasVisibleText(word)) return refuse("nothingWritten");
  return placesLeft(journal) > 0
    ? placeWord(journal, { word }, context)
    : shortlistWord(journal, { word, shortlisted: true }, context);
};
