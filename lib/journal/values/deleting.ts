import { choiceOf, valueWithId } from "./lookups";
import { hasWriting, readsTheSame, type Wording } from "./meanings";
import { type Edit, NO_CHANGE, patchRecord, withoutRecord } from "../edits/edit";
import type { Journal } from "../schema";
import { hasText } from "../schema/fields";

/** Found by what it says and when, since its place in the list can shift. */
export const deleteWording: Edit<{ valueId: string; wording: Wording }> = (
  journal,
  { valueId, wording },
) => {
  const kept = valueWithId(journal, valueId)?.pastMeanings?.filter(
    (other) => !readsTheSame(other, wording) || other.writtenOn !== wording.writtenOn,
  );
  if (!kept) return NO_CHANGE;
  const pastMeanings = kept.some(hasWriting) ? kept : [];
  return { changes: { values: patchRecord(journal.values, valueId, { pastMeanings }) } };
};

/**
 * Deletes a value that is not chosen, with its wordings, marks and how closely it was lived. Its
 * goals and moments are records of their own and stay, with a link that screens skip.
 */
export const deletePastValue: Edit<string> = (journal, valueId) => {
  if (choiceOf(journal, valueId)) return NO_CHANGE;
  const changes: Partial<Journal> = {
    values: withoutRecord(journal.values, valueId),
    matrixCells: journal.matrixCells.filter((cell) => cell.valueId !== valueId),
  };
  if (!journal.assessments.some(({ lived }) => lived?.[valueId])) return { changes };
  const assessments = journal.assessments.map((assessment) => {
    const { [valueId]: closeness, ...lived } = assessment.lived ?? {};
    return closeness ? { ...assessment, lived } : assessment;
  });
  return { changes: { ...changes, assessments } };
};

/** How many saved reviews froze this value or, given a wording, froze it with that meaning. */
export function reviewsKeeping({ reviews }: Journal, valueId: string, wording?: Wording): number {
  const isKept = (meaning: string): boolean =>
    !wording || (hasText(meaning) && meaning.trim() === wording.meaning.trim());
  return reviews.filter(({ frozen }) =>
    frozen?.values.some(({ id, meaning }) => id === valueId && isKept(meaning)),
  ).length;
}
