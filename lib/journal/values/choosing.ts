import { heldValues } from "./lookups";
import {
  type Accepted,
  type Edit,
  type EditContext,
  needsPro,
  NO_CHANGE,
  patchRecord,
  type Refusal,
  refuse,
  withoutRecord,
} from "../edits/edit";
import { allows, planOf, PLANS } from "../pro/plans";
import type { ChosenValue, Journal, Value } from "../schema";
import { hasPast, putDown, takenUp } from "./past";
import { builtInWord, tidyWord, valueFor } from "./words";

function heldIds(journal: Journal): string[] {
  return heldValues(journal).map(({ valueId }) => valueId);
}

/** The journal with a record for this word, and that record's id. */
function withWord(journal: Journal, word: string, { newId }: EditContext): [Journal, string] {
  const known = valueFor(journal, word);
  if (known) return [journal, known.id];
  const builtIn = builtInWord(word);
  const value: Value = { id: newId(), word: builtIn?.word ?? tidyWord(word), custom: !builtIn };
  return [{ ...journal, values: [...journal.values, value] }, value.id];
}

/** Makes these the chosen values, in this order. Every change of choice passes through here. */
function hold(journal: Journal, ids: readonly string[], { now }: EditContext): Accepted | Refusal {
  const before = heldIds(journal);
  const adding = ids.some((id) => !before.includes(id));
  if (adding && ids.length > planOf(journal.settings).maxValues) {
    return allows(journal.settings, "values") ? refuse("valuesFull") : needsPro("values");
  }

  const choices = new Map(journal.chosenValues.map((choice) => [choice.valueId, choice]));
  const values = journal.values.map((value) => {
    const choice = choices.get(value.id);
    if (ids.includes(value.id) === Boolean(choice)) return value;
    if (choice) {
      choices.delete(value.id);
      return putDown(value, choice, now.localDate);
    }
    const taken = takenUp(value, now.localDate);
    choices.set(value.id, { ...taken.wording, valueId: value.id, rank: 0 });
    return taken.value;
  });

  // A choice whose word was lost keeps its text, behind the others.
  const chosenValues = [...new Set([...ids, ...choices.keys()])]
    .flatMap((id) => choices.get(id) ?? [])
    .map((choice, at): ChosenValue =>
      choice.rank === at + 1 ? choice : { ...choice, rank: at + 1 },
    );
  const sameValues = !adding && ids.length === before.length;
  return { changes: sameValues ? { chosenValues } : { chosenValues, values } };
}

/** Puts a word at this rank, or last. It is chosen if it was not, and moved if it was. */
export const placeWord: Edit<{ word: string; rank?: number }> = (before, input, context) => {
  const [journal, id] = withWord(before, input.word, context);
  const ids = heldIds(journal).filter((other) => other !== id);
  ids.splice(Math.max(0, (input.rank ?? Infinity) - 1), 0, id);
  return hold(journal, ids, context);
};

export const letGo: Edit<string> = (journal, valueId, context) => {
  const kept = heldIds(journal).filter((id) => id !== valueId);
  return hold(journal, kept, context);
};

/** Replaces the chosen values with the result of "Help me choose". */
export const acceptRanking: Edit<readonly string[]> = (before, words, context) => {
  let journal = before;
  const ids = new Set<string>();
  for (const word of words) {
    const [next, id] = withWord(journal, word, context);
    journal = next;
    ids.add(id);
  }
  return hold(journal, [...ids], context);
};

/** Shortlisting a word that is not on offer adds it, or brings it back if it was removed. */
export const shortlistWord: Edit<{ word: string; shortlisted: boolean }> = (
  before,
  { word, shortlisted },
  context,
) => {
  const [{ values }, id] = withWord(before, word, context);
  return { changes: { values: patchRecord(values, id, { shortlisted, hidden: undefined }) } };
};

/** Why a value cannot take this spelling, if it cannot. */
export function clashFor(journal: Journal, valueId: string, word: string): string | undefined {
  const other = valueFor(journal, word);
  if (other?.id === valueId) return undefined;
  if (other?.hidden) return `You removed ${other.word} earlier. Search for it to add it again.`;
  const taken = other ?? builtInWord(word);
  return taken && `${taken.word} is already one of the words.`;
}

export const correctWord: Edit<{ valueId: string; word: string }> = (journal, input) => {
  const clash = clashFor(journal, input.valueId, input.word);
  if (clash) return refuse("wordTaken");
  const values = patchRecord(journal.values, input.valueId, { word: tidyWord(input.word) });
  return { changes: { values } };
};

/** Lets a custom word go and takes it off the list. One with a past or a link is only hidden. */
export const removeWord: Edit<string> = (journal, valueId, context) => {
  const released = letGo(journal, valueId, context);
  if ("refused" in released) return released;
  const { values, chosenValues } = { ...journal, ...released.changes };
  const value = values.find(({ id }) => id === valueId);
  if (!value || builtInWord(value.word)) return NO_CHANGE;
  const linked =
    journal.goals.some((goal) => goal.valueIds.includes(valueId)) ||
    journal.matrixCells.some((cell) => cell.valueId === valueId) ||
    journal.reviews.some((review) => review.snapshot.chosenValueIds.includes(valueId));
  return {
    changes: {
      chosenValues,
      values:
        linked || hasPast(value)
          ? patchRecord(values, valueId, { hidden: true, shortlisted: false })
          : withoutRecord(values, valueId),
    },
  };
};
