import { plural, t } from "@lingui/core/macro";

import { announce } from "@/lib/device/announce";
import { haptic } from "@/lib/device/haptics";
import { planOf } from "@/lib/journal/pro/plans";
import type { Value } from "@/lib/journal/schema";
import {
  addWord,
  canUndoChoice,
  letGo,
  placesLeft,
  placeValue,
  placeWord,
  undoChoice,
} from "@/lib/journal/values/choosing";
import { choiceOf, chosenIds } from "@/lib/journal/values/lookups";
import { hasWriting } from "@/lib/journal/values/meanings";
import { rankOf } from "@/lib/journal/values/words";
import { isolated } from "@/lib/language/names";
import { valueWord } from "@/lib/language/value-words";
import { apply } from "@/lib/state/apply";
import { currentJournal } from "@/lib/state/journal-store";
import { ask, offerUndo, showMessage } from "@/lib/state/prompts";

import { saveWordings } from "./meaning-drafts";

export async function chooseWord(word: string): Promise<void> {
  haptic("tick");
  await apply(placeWord, { word });
}

export async function chooseAgain({ id }: Value): Promise<void> {
  haptic("tick");
  await apply(placeValue, { valueId: id });
}

export async function addOwnWord(typed: string): Promise<void> {
  haptic("tick");
  if (!(await apply(addWord, typed)).saved) return;
  const word = isolated(typed);
  if (rankOf(currentJournal(), typed) > 0) announce(t`Added and chosen: ${{ word: typed }}`);
  else showMessage(t`${word} is on your shortlist. Let another value go to choose it.`);
}

/** Offers to go back to the chosen values as they were `before`. */
export function offerToUndoChoice(text: string, before: readonly string[]): void {
  const change = { before, after: chosenIds(currentJournal()) };
  offerUndo(
    text,
    () => apply(undoChoice, change),
    () => canUndoChoice(currentJournal(), change),
  );
}

function askOverLimit(word: string, limit: number): Promise<boolean> {
  return ask({
    title: t`Let ${word} go?`,
    message: plural(limit, {
      one: "What you wrote is kept. You can choose it again once you have fewer than # value.",
      other: "What you wrote is kept. You can choose it again once you have fewer than # values.",
    }),
    action: t({ message: "Let go", context: "button: let a value go" }),
  });
}

/** Asks first where the plan would not let the value be chosen again later. */
export async function letValueGo(value: Value): Promise<void> {
  if (!(await saveWordings([value.id]))) return;
  const journal = currentJournal();
  const choice = choiceOf(journal, value.id);
  if (!choice) return;
  const word = isolated(valueWord(value));
  const limit = planOf(journal.settings).maxValues;
  if (placesLeft(journal) < 0 && !(await askOverLimit(word, limit))) return;
  if (!(await apply(letGo, value.id)).saved) return;
  offerToUndoChoice(
    hasWriting(choice)
      ? t`${word} is in your past values, with what you wrote.`
      : t`${word} is no longer chosen.`,
    chosenIds(journal),
  );
}
