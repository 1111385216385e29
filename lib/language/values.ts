import { t } from "@lingui/core/macro";

import type { Spell } from "@/lib/journal/values/past";

import { dateText } from "./dates";

/** An imported spell may lack either date. */
export function spellText({ chosenOn, letGoOn }: Spell = {}): string {
  const chosenDate = chosenOn && dateText(chosenOn);
  const letGoDate = letGoOn && dateText(letGoOn);
  if (chosenDate && letGoDate) return t`Chosen ${chosenDate}, let go ${letGoDate}`;
  if (chosenDate) return t`Chosen ${chosenDate}`;
  return letGoDate ? t`Let go ${letGoDate}` : "";
}
