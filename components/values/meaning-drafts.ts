import { fitsLimit, TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { choiceOf } from "@/lib/journal/values/lookups";
import { type MeaningField, writeMeaning } from "@/lib/journal/values/meanings";
import { apply } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { readDraft, saveDraft } from "@/lib/state/drafts/draft";
import { saveAllNow } from "@/lib/state/drafts/saving";
import { isUnsaved, versionsOf } from "@/lib/state/drafts/versions";
import { currentJournal } from "@/lib/state/journal-store";

const FIELDS: readonly MeaningField[] = ["meaning", "inDailyLife"];

/** Whether a field shows text that is not saved. */
export function hasOpenDraft(valueId: string): boolean {
  return FIELDS.some((field) => readDraft(DRAFTS.value(valueId, field)) !== undefined);
}

/** Also counts a version that is only offered beside the field. */
export function hasUnsavedWording(valueId: string): boolean {
  return FIELDS.some((field) => {
    const draft = DRAFTS.value(valueId, field);
    return versionsOf(draft).some(({ value }) => isUnsaved(draft, value));
  });
}

/**
 * For values that are about to be let go: saves what was typed about them, in an earlier launch
 * too. False if a write failed. Text that is over the limit stays a draft.
 */
export async function saveWordings(valueIds: readonly string[]): Promise<boolean> {
  for (const valueId of valueIds.filter(hasUnsavedWording)) {
    if (!choiceOf(currentJournal(), valueId)) continue;
    await saveAllNow();
    for (const field of FIELDS) {
      const draft = DRAFTS.value(valueId, field);
      const text = readDraft(draft);
      if (text === undefined || !fitsLimit(text, TEXT_LIMITS.prose)) continue;
      const { saved } = await saveDraft(draft, () => apply(writeMeaning, { valueId, field, text }));
      if (!saved) return false;
    }
  }
  return true;
}
