import { memoized } from "../collections";
import type { ChosenValue, Journal, Value } from "../schema";

export type ValueLists = Pick<Journal, "chosenValues" | "values">;

export interface RankedValue extends ChosenValue {
  value: Value;
}

const joinedToWords = memoized((chosen: Journal["chosenValues"]) =>
  memoized((values: Journal["values"]): readonly RankedValue[] =>
    [...chosen]
      .sort((a, b) => a.rank - b.rank)
      .flatMap((choice) => {
        const value = valueWithId({ values }, choice.valueId);
        return value ? { ...choice, value } : [];
      }),
  ),
);

/** The chosen values with their words, in rank order. */
export function chosenInOrder(journal: ValueLists): readonly RankedValue[] {
  return joinedToWords(journal.chosenValues)(journal.values);
}

export function chosenIds(journal: ValueLists): string[] {
  return chosenInOrder(journal).map(({ valueId }) => valueId);
}

export function choiceOf(journal: ValueLists, valueId: string): RankedValue | undefined {
  return chosenInOrder(journal).find((choice) => choice.valueId === valueId);
}

export function valueWithId({ values }: Pick<Journal, "values">, id: string): Value | undefined {
  return values.find((value) => value.id === id);
}
