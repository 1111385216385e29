import { groupedBy } from "../collections";
import { compareInstants, compareText, doneDayOf } from "../dates";
import type { DatedAssessment } from "../history/assessments";
import { reflectionsWith } from "../history/reflections";
import type { Journal, Reflection, Step } from "../schema";
import { type Pair, SIDES } from "./pairs";

export interface DoneStep {
  id: string;
  text: string;
  goalTitle: string;
  day: string;
}

/** What lies behind one area's two scores. Each list is oldest first. */
export interface ChangeStory extends Record<keyof Pair, Reflection[]> {
  /** What a side's focus wanted of the area, unless a reflection says the same. */
  wants: Partial<Record<keyof Pair, string>>;
  steps: DoneStep[];
}

type Sources = Pick<Journal, "assessments" | "reflections" | "goals" | "steps">;

/** On an assessment's own day the time decides, so a step falls between only one pair of neighbours. */
function doneAfter(assessment: DatedAssessment, step: Step): boolean {
  const day = doneDayOf(step) ?? "";
  if (day !== assessment.day) return day > assessment.day;
  const ratedAt = assessment.ratedAt ?? assessment.createdAt;
  return step.doneAt !== undefined && compareInstants(step.doneAt, ratedAt) > 0;
}

function stepsBetween({ goals, steps }: Sources, pair: Pair): (DoneStep & { areaId: string })[] {
  const between = groupedBy(
    steps.filter(
      (step) => step.done && doneAfter(pair.earlier, step) && !doneAfter(pair.later, step),
    ),
    ({ goalId }) => goalId,
  );
  return goals
    .filter(({ id }) => between.has(id))
    .flatMap(({ id, areaId, title }) =>
      (between.get(id) ?? []).flatMap((step) => {
        const day = doneDayOf(step);
        return areaId && day ? { id: step.id, text: step.text, day, goalTitle: title, areaId } : [];
      }),
    )
    .sort((a, b) => compareText(a.day, b.day));
}

export interface Passage {
  field: "goingWell" | "toChange" | "feeling";
  text: string;
}

/** The parts of a reflection that hold words. */
export function passagesOf(reflection: Reflection): Passage[] {
  return (["goingWell", "toChange", "feeling"] as const)
    .map((field) => ({ field, text: reflection[field].trim() }))
    .filter(({ text }) => text);
}

/**
 * One passage from each side that has any. A dip sets what was going well beside what the user now
 * wants to change, and anything else sets the earlier wish beside what is going well now.
 */
export function excerptOf(story: ChangeStory, change = 0): (Passage & { side: keyof Pair })[] {
  return SIDES.flatMap((side) => {
    const higher = side === (change < 0 ? "earlier" : "later");
    const passages = story[side].flatMap(passagesOf);
    const passage =
      passages.find(({ field }) => field === (higher ? "goingWell" : "toChange")) ?? passages[0];
    return passage ? { ...passage, side } : [];
  });
}

export function reflectionCount({ earlier, later }: ChangeStory): number {
  return earlier.length + later.length;
}

function wantOf(
  { focus }: DatedAssessment,
  areaId: string,
  written: Reflection[] = [],
): string | undefined {
  const want = focus?.areaId === areaId ? focus.want.trim() : "";
  return want && !written.some(({ toChange }) => toChange.trim() === want) ? want : undefined;
}

/** Reads the journal once, and then gives any area's story. */
export function storiesBetween(journal: Sources, pair: Pair): (areaId: string) => ChangeStory {
  const wordsAt = (assessment: DatedAssessment): Map<string, Reflection[]> =>
    groupedBy(
      reflectionsWith(journal, assessment.id).filter((each) => passagesOf(each).length > 0),
      ({ areaId }) => areaId,
    );
  const earlier = wordsAt(pair.earlier);
  const later = wordsAt(pair.later);
  const steps = groupedBy(stepsBetween(journal, pair), ({ areaId }) => areaId);
  return (areaId) => ({
    earlier: earlier.get(areaId) ?? [],
    later: later.get(areaId) ?? [],
    wants: {
      earlier: wantOf(pair.earlier, areaId, earlier.get(areaId)),
      later: wantOf(pair.later, areaId, later.get(areaId)),
    },
    steps: steps.get(areaId) ?? [],
  });
}
