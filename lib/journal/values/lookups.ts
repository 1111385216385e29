import { memoized } from "../collections";
import type { ChosenValue, Journal, Value } from "../schema";

export interface HeldValue extends ChosenValue {
  value: Value;
}

const joinedToWords = memoized((chosen: Journal["chosenValues"]) =>
  memoized((values: Journal["values"]): readonly HeldValue[] =>
    [...chosen]
      .sort((a, b) => a.rank - b.rank)
      .flatMap((choice) => {
        const value = values.find(({ id }) => id === choice.valueId);
        return value ? { ...choice, value } : [];
      }),
  ),
);

/** The chosen values with their words, in rank order. */
export function heldValues(
  journal: Pick<Journal, "chosenValues" | "values">,
): readonly HeldValue[] {
  return joinedToWords(journal.chosenValues)(journal.values);
}
