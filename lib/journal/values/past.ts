import { compareText } from "../dates";
import type { ChosenValue, Journal, Value } from "../schema";
import { hasWriting, type Wording, wordingOf } from "./meanings";

export type Spell = NonNullable<Value["spells"]>[number];

/** A value as it is chosen, and the wording that it brings back. */
export function asChosen(value: Value, today: string): { value: Value; wording: Wording } {
  const { spells = [], pastMeanings = [] } = value;
  const last = spells.at(-1);
  // Let go and chosen again within a day, or as the clock goes back, is one unbroken spell.
  const carriesOn = last && (last.letGoOn ?? today) >= today;
  return {
    value: {
      ...value,
      hidden: undefined,
      pastMeanings: pastMeanings.slice(0, -1),
      spells: carriesOn
        ? [...spells.slice(0, -1), { ...last, letGoOn: undefined }]
        : [...spells, { chosenOn: today }],
    },
    wording: pastMeanings.at(-1) ?? { meaning: "", inDailyLife: "" },
  };
}

/** A value as it is let go. A choice undone on its own day, with nothing written, leaves no trace. */
export function asLetGo(value: Value, choice: ChosenValue, today: string): Value {
  const { spells = [], pastMeanings = [] } = value;
  const last = spells.at(-1);
  const open = last?.letGoOn ? undefined : last;
  const closed = open ? spells.slice(0, -1) : spells;
  const fleeting = open?.chosenOn === today && !(choice.writtenOn === today && hasWriting(choice));
  // A cleared page is kept too, or choosing again would bring back the text that was cleared.
  const worthKeeping = hasWriting(choice) || pastMeanings.length > 0;
  return {
    ...value,
    pastMeanings: worthKeeping ? [...pastMeanings, wordingOf(choice)] : pastMeanings,
    spells: fleeting ? closed : [...closed, { ...open, letGoOn: today }],
  };
}

/** Newest first. */
export function earlierWordings({ pastMeanings = [] }: Value): Wording[] {
  return pastMeanings.filter(hasWriting).reverse();
}

export function hasPast(value: Value): boolean {
  return Boolean(value.spells?.length || value.pastMeanings?.some(hasWriting));
}

/** The values once chosen, the last let go first. Removed words are among them. */
export function pastValues({
  values,
  chosenValues,
}: Pick<Journal, "values" | "chosenValues">): Value[] {
  const letGoOn = (value: Value): string => value.spells?.at(-1)?.letGoOn ?? "";
  return values
    .filter((value) => hasPast(value) && !chosenValues.some(({ valueId }) => valueId === value.id))
    .sort((a, b) => compareText(letGoOn(b), letGoOn(a)));
}
