import { haptic } from "@/lib/device/haptics";
import { planOf } from "@/lib/journal/pro/plans";
import { letGo, placeWord } from "@/lib/journal/values/choosing";
import { heldValues } from "@/lib/journal/values/lookups";
import { hasWriting } from "@/lib/journal/values/meanings";
import { rankOf } from "@/lib/journal/values/words";
import { apply } from "@/lib/state/apply";
import { currentJournal } from "@/lib/state/journal-store";
import { saveAllNow } from "@/lib/state/paced-saves";
import { ask, showMessage } from "@/lib/state/prompts";

export async function choose(word: string): Promise<void> {
  haptic("tick");
  await apply(placeWord, { word });
}

/** Lets a value go. It offers Undo, or asks first where the plan would not take the value back. */
export async function release(word: string): Promise<void> {
  // Queued ahead of the edit below, so the last keystrokes go into the value's past.
  void saveAllNow();
  const journal = currentJournal();
  const rank = rankOf(journal, word);
  const all = heldValues(journal);
  const held = all[rank - 1];
  if (!held) return;
  const limit = planOf(journal.settings).maxValues;
  const overLimit = all.length > limit;
  const question = {
    title: `Let ${word} go?`,
    message: `What you wrote is kept. You can choose it again once you hold fewer than ${limit} values.`,
    action: "Let go",
  };
  if (overLimit && !(await ask(question))) return;
  const { saved } = await apply(letGo, held.valueId);
  if (!saved || overLimit || !hasWriting(held)) return;
  showMessage(`${word} is in your past values, with what you wrote.`, {
    label: "Undo",
    onPress: () => void apply(placeWord, { word, rank }),
  });
}
