import { useShallow } from "zustand/react/shallow";

import { openingYear } from "@/lib/journal/year/by-year";
import { type YearStory, yearStory } from "@/lib/journal/year/story";
import { useWordsHidden } from "@/lib/state/hidden-words";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

import { useYearSource } from "./use-year-source";

/** The story of the year in a link, or of the year that opens without one. */
export function useYearStory(asked?: string): YearStory {
  const source = useYearSource();
  const rest = useJournal(
    useShallow(({ questionAnswers, reflections, notes, values, chosenValues, reviews }) => ({
      questionAnswers,
      reflections,
      notes,
      values,
      chosenValues,
      reviews,
    })),
  );
  const today = useToday();
  const wordsHidden = useWordsHidden();
  return yearStory({ ...source, ...rest }, openingYear(source, today, asked), today, wordsHidden);
}
