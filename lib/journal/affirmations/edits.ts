import { type Edit, patchRecord, refuse, withoutRecord } from "../edits/edit";
import type { Affirmation } from "../schema";
import { hasVisibleText } from "../text/matching";

/** Rewords the affirmation with this id. Without one, adds it and uses it in breathing. */
export const writeAffirmation: Edit<{ id?: string; text: string }> = (
  { affirmations },
  input,
  { now, newId },
) => {
  const text = input.text.trim();
  if (!hasVisibleText(text)) return refuse("nothingWritten");
  const known = affirmations.find(({ id }) => id === input.id);
  if (known) return { changes: { affirmations: patchRecord(affirmations, known.id, { text }) } };
  const added: Affirmation = { id: newId(), text, useInBreathing: true, createdAt: now.at };
  return { changes: { affirmations: [...affirmations, added] } };
};

export const setUseInBreathing: Edit<Pick<Affirmation, "id" | "useInBreathing">> = (
  { affirmations },
  { id, useInBreathing },
) => ({ changes: { affirmations: patchRecord(affirmations, id, { useInBreathing }) } });

export const deleteAffirmation: Edit<string> = ({ affirmations }, id) => ({
  changes: { affirmations: withoutRecord(affirmations, id) },
});
