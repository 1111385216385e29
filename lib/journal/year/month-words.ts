import { groupedBy } from "../collections";
import { dayOf, monthOf } from "../dates";
import type { LifeArea, Note, Reflection } from "../schema";
import { type MonthFigures, monthFigures, type YearFigures } from "./figures";
import { hasText } from "../schema/fields";

export interface MonthWords {
  source: "line" | "goingWell" | "toChange" | "focus" | "note";
  text: string;
  area?: LifeArea;
}

export interface ToldMonth extends MonthFigures {
  words?: MonthWords;
}

/** The year's reflections and notes that have words in them, oldest first. */
interface Writing {
  reflections: readonly Reflection[];
  notes: readonly Note[];
  lifeAreas: readonly LifeArea[];
}

/** Each month with its last line. Without one: its last reflection, focus or note, in that order. */
export function monthsWithWords(figures: YearFigures, writing: Writing): ToldMonth[] {
  const reflections = groupedBy(writing.reflections, (each) => monthOf(dayOf(each)));
  const notes = groupedBy(writing.notes, (each) => monthOf(dayOf(each)));
  const areaOf = (about?: { areaId: string }): LifeArea | undefined =>
    writing.lifeAreas.find(({ id }) => id === about?.areaId);
  return monthFigures(figures).map((month) => {
    const own = month.assessments.map(({ item }) => item);
    const reflection = reflections.get(month.month)?.at(-1);
    const focus = own.findLast((each) => hasText(each.focus?.want))?.focus;
    const candidates: MonthWords[] = [
      { source: "line", text: own.findLast(({ line }) => hasText(line))?.line ?? "" },
      { source: "goingWell", text: reflection?.goingWell ?? "", area: areaOf(reflection) },
      { source: "toChange", text: reflection?.toChange ?? "", area: areaOf(reflection) },
      { source: "focus", text: focus?.want ?? "", area: areaOf(focus) },
      { source: "note", text: notes.get(month.month)?.at(-1)?.text ?? "" },
    ];
    return { ...month, words: candidates.find(({ text }) => hasText(text)) };
  });
}

const MOST_GAPS = 3;

/** The months so far. The empty ones show only while they are few, or they would read as a tally. */
export function monthsToTell(months: readonly ToldMonth[], today: string): ToldMonth[] {
  const isFilled = ({ slices, words }: ToldMonth): boolean => slices.length > 0 || !!words;
  const filled = months.filter(isFilled);
  const soFar = months.filter((month) => isFilled(month) || month.firstDay < today.slice(0, 7));
  const gaps = soFar.length - filled.length;
  return gaps <= MOST_GAPS && gaps < filled.length ? soFar : filled;
}
