import { groupedBy } from "../collections";
import { firstDayOfMonth, monthOf, yearOf } from "../dates";
import { MONTHS, type YearFigures } from "./figures";
import type { Note, Value } from "../schema";
import { hasText } from "../schema/fields";
import type { LivedMonth } from "../values/lived";
import { chosenInOrder, type ValueLists } from "../values/lookups";
import type { Wording } from "../values/meanings";
import { meanScore } from "../wheel/scores";

export interface ValueInYear {
  value: Value;
  /** What it meant by the end of that year. */
  meaning?: string;
}

export interface ValueYear extends ValueInYear {
  /** Oldest first. */
  changes: readonly { change: "takenUp" | "letGo"; day: string }[];
  /** What it meant at first, if the year reworded it. */
  earlierMeaning?: string;
  /** The mean of the year's answers on how closely it was lived, and each month's last. */
  lived?: { average: number; months: LivedMonth[] };
  moments: readonly Note[];
}

/** Those written by the end of the year, oldest first. */
function wordingsBy(year: number, value: Value, { chosenValues }: ValueLists): Wording[] {
  return [
    ...(value.pastMeanings ?? []),
    ...chosenValues.filter(({ valueId }) => valueId === value.id),
  ].filter(({ meaning, writtenOn }) => hasText(meaning) && yearOf(writtenOn ?? "0") <= year);
}

function changesIn(year: number, { spells = [] }: Value): ValueYear["changes"] {
  return spells
    .flatMap(({ chosenOn, letGoOn }) => [
      { change: "takenUp" as const, day: chosenOn },
      { change: "letGo" as const, day: letGoOn },
    ])
    .flatMap(({ change, day }) => (day && yearOf(day) === year ? { change, day } : []));
}

function livedIn({ year, assessments }: YearFigures, { id }: Value): ValueYear["lived"] {
  const answered = assessments.filter(({ item }) => item.lived?.[id]);
  const average = meanScore(answered.flatMap(({ item }) => item.lived?.[id] ?? []));
  if (average === undefined) return undefined;
  const byMonth = new Map(answered.map(({ item, day }) => [monthOf(day), item.lived?.[id]]));
  const months = MONTHS.map((month) => ({
    month: firstDayOfMonth(year * 12 + month - 1),
    closeness: byMonth.get(month),
  }));
  return { average, months };
}

/**
 * The values that a year has something to say of: the most closely lived first, and those let go
 * last. `notes` are the year's own.
 */
export function valueYears(
  source: ValueLists,
  figures: YearFigures,
  notes: readonly Note[],
): ValueYear[] {
  const { year } = figures;
  const notesByValue = groupedBy(notes, ({ valueId }) => valueId);
  const told = source.values.flatMap((value): ValueYear | [] => {
    const wordings = wordingsBy(year, value, source);
    const meaning = wordings.at(-1)?.meaning;
    const first = wordings.findLast((each) => yearOf(each.writtenOn ?? "0") < year) ?? wordings[0];
    const earlierMeaning = first?.meaning.trim() === meaning?.trim() ? undefined : first?.meaning;
    const [changes, lived] = [changesIn(year, value), livedIn(figures, value)];
    const moments = notesByValue.get(value.id) ?? [];
    const hasNews = lived || earlierMeaning || changes.length + moments.length > 0;
    return hasNews ? { value, meaning, earlierMeaning, changes, lived, moments } : [];
  });
  const weight = ({ changes, lived }: ValueYear): number =>
    changes.at(-1)?.change === "letGo" ? -1 : (lived?.average ?? 0);
  return told.sort((a, b) => weight(b) - weight(a));
}

/** The values held as a year ended. One that is chosen and has no dates is taken as held then. */
export function valuesAtEndOf(source: ValueLists, year: number): ValueInYear[] {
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
    .map((value) => ({ value, meaning: wordingsBy(year, value, source).at(-1)?.meaning }));
}
