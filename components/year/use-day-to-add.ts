import { monthNumber } from "@/lib/journal/dates";
import { dayToAddIn } from "@/lib/journal/history/earlier-wheel";
import { type MonthFigures } from "@/lib/journal/year/figures";
import { useWordsHidden } from "@/lib/state/hidden-words";
import { useToday } from "@/lib/state/surroundings";

/**
 * Finds the day on which an empty month would take a wheel, unless it is still to come. None does
 * while words are hidden, since the form shows them.
 */
export function useDayToAdd(): (month: MonthFigures) => string | undefined {
  const today = useToday();
  const wordsHidden = useWordsHidden();
  return ({ assessments, firstDay }) =>
    assessments.length > 0 || wordsHidden ? undefined : dayToAddIn(monthNumber(firstDay), today);
}
