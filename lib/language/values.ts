import { plural, t } from "@lingui/core/macro";

import type { Value } from "@/lib/journal/schema";
import { CLOSEST, type LivedMonth } from "@/lib/journal/values/lived";
import { earlierWordings, type Spell } from "@/lib/journal/values/past";
import type { WordClash } from "@/lib/journal/values/word-matching";

import { dateText, monthAndYear } from "./dates";
import { dotted, isolated } from "./names";
import { wordText } from "./value-words";

/** An imported spell may lack either date, and a wrong clock may have begun one after its end. */
export function spellText({ chosenOn, letGoOn }: Spell = {}): string {
  const chosenDate = chosenOn && chosenOn <= (letGoOn ?? chosenOn) && dateText(chosenOn);
  const letGoDate = letGoOn && dateText(letGoOn);
  if (chosenDate && letGoDate) return t`Chosen ${chosenDate}, let go ${letGoDate}`;
  if (chosenDate)
    return t({ message: `Chosen ${chosenDate}`, comment: "The value was chosen on this date" });
  return letGoDate
    ? t({ message: `Let go ${letGoDate}`, comment: "The value was let go on this date" })
    : "";
}

/** "Yours since 3 Mar 2024 · 2 earlier wordings", or as much of that as is known. */
export function chosenSinceText(value: Value, today: string): string {
  const { chosenOn, letGoOn } = value.spells?.at(-1) ?? {};
  const date = chosenOn && chosenOn <= today && !letGoOn && dateText(chosenOn);
  const count = earlierWordings(value).length;
  const parts = [
    date && t`Yours since ${date}`,
    count > 0 && plural(count, { one: "# earlier wording", other: "# earlier wordings" }),
  ];
  return dotted(...parts);
}

export function clashText(clash: WordClash): string {
  const word = isolated(wordText(clash.word));
  return clash.removed
    ? t`You removed “${word}” earlier. Search for it to add it again.`
    : t`${word} is already one of the words.`;
}

export function reviewsKeepingText(count: number): string {
  if (count === 0) return "";
  return plural(count, {
    one: "# saved review keeps its own copy until you delete that review.",
    other: "# saved reviews keep their own copies until you delete those reviews.",
  });
}

/** For a screen reader. A month with no answer goes unsaid. */
export function describeLived(months: readonly LivedMonth[]): string {
  const answers = months
    .flatMap(({ month: firstDay, closeness }) => {
      const month = monthAndYear(firstDay);
      return closeness ? t`${month}, ${closeness} of ${CLOSEST}` : [];
    })
    .join("; ");
  return t`How closely I lived it: ${answers}`;
}
