import { compareText, yearOf } from "../dates";
import type { Journal, Value } from "../schema";
import { hasText } from "../schema/fields";

export interface ValueChange {
  value: Value;
  /** Oldest first, and never empty. */
  turns: readonly { turn: "taken up" | "let go"; day: string }[];
  /** What it meant by the end of that year. */
  meaning?: string;
}

/** The values taken up or let go in a year, in the order that it happened. */
export function valueChangesIn(
  { values, chosenValues }: Pick<Journal, "values" | "chosenValues">,
  year: number,
): ValueChange[] {
  const changes = values.flatMap((value): ValueChange | [] => {
    const turns = (value.spells ?? [])
      .flatMap(({ chosenOn, letGoOn }) => [
        { turn: "taken up" as const, day: chosenOn },
        { turn: "let go" as const, day: letGoOn },
      ])
      .flatMap(({ turn, day }) => (day && yearOf(day) === year ? { turn, day } : []));
    if (turns.length === 0) return [];
    const wordings = [
      ...(value.pastMeanings ?? []),
      ...chosenValues.filter(({ valueId }) => valueId === value.id),
    ];
    const meaning = wordings.findLast(
      ({ meaning, writtenOn }) => hasText(meaning) && (!writtenOn || yearOf(writtenOn) <= year),
    )?.meaning;
    return { value, turns, meaning };
  });
  return changes.sort((a, b) => compareText(a.turns[0]?.day ?? "", b.turns[0]?.day ?? ""));
}
