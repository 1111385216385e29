import { compareText, yearOf } from "../dates";
import type { Journal, Value } from "../schema";
import { hasText } from "../schema/fields";
import { chosenInOrder } from "../values/lookups";

type ValueSource = Pick<Journal, "values" | "chosenValues">;

export interface ValueInYear {
  value: Value;
  /** What it meant by the end of that year. */
  meaning?: string;
}

export interface ValueChange extends ValueInYear {
  /** Oldest first, and never empty. */
  turns: readonly { turn: "takenUp" | "letGo"; day: string }[];
}

function meaningBy(year: number, value: Value, { chosenValues }: ValueSource): string | undefined {
  const wordings = [
    ...(value.pastMeanings ?? []),
    ...chosenValues.filter(({ valueId }) => valueId === value.id),
  ];
  return wordings.findLast(
    ({ meaning, writtenOn }) => hasText(meaning) && (!writtenOn || yearOf(writtenOn) <= year),
  )?.meaning;
}

/** The values taken up or let go in a year, in the order that it happened. */
export function valueChangesIn(source: ValueSource, year: number): ValueChange[] {
  const changes = source.values.flatMap((value): ValueChange | [] => {
    const turns = (value.spells ?? [])
      .flatMap(({ chosenOn, letGoOn }) => [
        { turn: "takenUp" as const, day: chosenOn },
        { turn: "letGo" as const, day: letGoOn },
      ])
      .flatMap(({ turn, day }) => (day && yearOf(day) === year ? { turn, day } : []));
    return turns.length === 0 ? [] : { value, turns, meaning: meaningBy(year, value, source) };
  });
  return changes.sort((a, b) => compareText(a.turns[0]?.day ?? "", b.turns[0]?.day ?? ""));
}

/** The values held as a year ended. One that is chosen and has no dates is taken as held then. */
export function valuesAtEndOf(source: ValueSource, year: number): ValueInYear[] {
  const chosen = chosenInOrder(source).map(({ value }) => value);
  const wasHeld = (value: Value): boolean =>
    value.spells?.length
      ? value.spells.some(
          ({ chosenOn, letGoOn }) =>
            (!chosenOn || yearOf(chosenOn) <= year) && (!letGoOn || yearOf(letGoOn) > year),
        )
      : chosen.includes(value);
  return [...new Set([...chosen, ...source.values])]
    .filter(wasHeld)
    .map((value) => ({ value, meaning: meaningBy(year, value, source) }));
}
