import dayjs from "dayjs";

import { monthOf, yearOf } from "@/lib/journal/dates";
import type { Assessment, Focus, Journal, Note, Reflection, Value } from "@/lib/journal/schema";
import { DEFAULT_AREAS } from "@/lib/journal/schema/blank";

import type { Dice } from "./invented-dice";
import { HARD_YEAR, QUIET_YEAR, RISING_YEAR } from "./sample-years";

const MONTHS = [QUIET_YEAR, RISING_YEAR, HARD_YEAR, QUIET_YEAR].flatMap((year) =>
  year.trim().split("\n\n"),
);
const SEPTEMBER = 9;

/** The latest year in which the way back has had time to happen. */
export function hardYearBy(day: string): number {
  return yearOf(day) - (monthOf(day) < SEPTEMBER ? 1 : 0);
}

const areaAt = (place = ""): string => DEFAULT_AREAS[Number(place)]?.id ?? "";
const noon = (day: string): string => `${day}T12:00:00.000Z`;

function wasChosen({ spells = [{}] }: Value, day: string): boolean {
  return spells.some(({ chosenOn = "", letGoOn = "9" }) => chosenOn <= day && day < letGoOn);
}

function checkInOn(
  day: string,
  paragraph: string,
  isLast: boolean,
  { values }: Journal,
  dice: Dice,
) {
  const [[digits = "", line] = [], ...rows] = paragraph.split("\n").map((row) => row.split(" | "));
  const marked = (mark: string): string[][] =>
    rows.flatMap(([first = "", ...rest]) => (first[0] === mark ? [[first.slice(2), ...rest]] : []));
  const dated = { createdAt: noon(day), localDate: day };
  const levels = [...digits].map(Number);
  const scores = Object.fromEntries(levels.map((level, at) => [areaAt(`${at}`), level]));
  const id = dice.id();

  const reflections = rows
    .filter(([area = ""]) => /^\d$/.test(area))
    .map(([area, goingWell = "", toChange = "", feeling = "", spot = ""]): Reflection => ({
      ...{ id: dice.id(), areaId: areaAt(area), assessmentId: id, goingWell, toChange, feeling },
      ...{ bodySpots: [spot], intensity: feeling === "Heavy" ? 5 : 2 + dice.below(3), ...dated },
    }));

  const { areaId = "", toChange = "" } = reflections[0] ?? {};
  const [text = "", outcome] = marked(">")[0] ?? [];
  const done = !isLast && outcome !== "notThisTime";
  const doneOn = dayjs(day)
    .add(2 + dice.below(12), "day")
    .format("YYYY-MM-DD");
  const focus: Focus = {
    areaId,
    want: toChange,
    hopedScore: Math.min(9, (scores[areaId] ?? 0) + 2),
    step: { text, done, ...(done && { doneAt: noon(doneOn), doneLocalDate: doneOn }) },
    ...(!isLast && { outcome: outcome as Focus["outcome"] }),
  };

  // Values are lived less closely in a low month.
  const closeness = Math.floor(levels.reduce((sum, level) => sum + level) / 9) - 2;
  const lived = values
    .filter((value) => wasChosen(value, day))
    .map((value) => [value.id, Math.min(5, closeness + dice.below(2))] as const);

  const note = (words = ""): Note => ({
    id: dice.id(),
    text: words,
    ...dated,
    updatedAt: noon(day),
  });
  const notes = [
    ...marked("-").map(([words]) => note(words)),
    ...marked("*").map(([word, words]) => ({
      ...note(words),
      valueId: values.find((value) => value.word === word)?.id,
    })),
  ];
  const assessment: Assessment = {
    ...{ id, ...dated, mode: "slider", scores, line, focus },
    lived: Object.fromEntries(lived),
  };
  return { assessment, reflections, notes };
}

/** Replaces the journal's check-ins and notes with up to 36 months of the invented life. */
export function withMonthsUpTo(journal: Journal, lastDay: string, dice: Dice): Journal {
  const count = (yearOf(lastDay) - hardYearBy(lastDay) + 2) * 12 + monthOf(lastDay);
  const months = MONTHS.slice(Math.max(0, count - 36), count).map((paragraph, at, { length }) => {
    const back = length - 1 - at;
    const day = dayjs(lastDay).subtract(back, "month").format("YYYY-MM-DD");
    return checkInOn(day, paragraph, back === 0, journal, dice);
  });
  return {
    ...journal,
    assessments: months.map(({ assessment }) => assessment),
    questionAnswers: [],
    reflections: months.flatMap(({ reflections }) => reflections),
    notes: months.flatMap(({ notes }) => notes),
  };
}
