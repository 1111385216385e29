import { letGo } from "./choosing";
import { valueWithId } from "./lookups";
import { hasPast } from "./past";
import { wordClash } from "./word-matching";
import { builtInWord } from "./words";
import { type Edit, NO_CHANGE, patchRecord, refuse, withoutRecord } from "../edits/edit";
import type { Journal } from "../schema";
import { hasVisibleText } from "../text/matching";
import { oneLine } from "../text/one-line";

export const correctWord: Edit<{ valueId: string; word: string }> = (journal, input) => {
  if (!hasVisibleText(input.word)) return refuse("nothingWritten");
  if (wordClash(journal, input)) return refuse("wordTaken");
  const values = patchRecord(journal.values, input.valueId, { word: oneLine(input.word) });
  return { changes: { values } };
};

function isLinked(journal: Journal, valueId: string): boolean {
  return (
    journal.goals.some((goal) => goal.valueIds.includes(valueId)) ||
    journal.matrixCells.some((cell) => cell.valueId === valueId) ||
    journal.reviews.some((review) => review.snapshot.chosenValueIds.includes(valueId)) ||
    journal.notes.some((note) => note.valueId === valueId) ||
    journal.assessments.some(({ lived }) => lived?.[valueId] !== undefined)
  );
}

/** Lets an own word go and takes it off the list. One with a past or a link is only hidden. */
export const removeWord: Edit<string> = (journal, valueId, context) => {
  const { values, chosenValues } = { ...journal, ...letGo(journal, valueId, context).changes };
  const value = valueWithId({ values }, valueId);
  if (!value || builtInWord(value.word)) return NO_CHANGE;
  return {
    changes: {
      chosenValues,
      values:
        hasPast(value) || isLinked(journal, valueId)
          ? patchRecord(values, valueId, { hidden: true, shortlisted: false })
          : withoutRecord(values, valueId),
    },
  };
};
