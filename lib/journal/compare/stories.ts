import { compareInstants, compareText, doneDayOf } from "../dates";
import { type CheckIn, reflectionsWith } from "../history/check-ins";
import { groupedBy } from "../remembered";
import type { Journal, Reflection } from "../schema";
import type { Pair } from "./pairs";

export interface DoneStep {
  id: string;
  text: string;
  goalTitle: string;
  day: string;
}

/** What lies behind one area's two scores. Each list is oldest first. */
export interface AreaStory {
  before: Reflection[];
  after: Reflection[];
  steps: DoneStep[];
}

type Sources = Pick<Journal, "assessments" | "reflections" | "goals" | "steps">;

/** On a check-in's own day the time decides, so a step falls between only one pair of neighbours. */
function isAfter(checkIn: CheckIn, day: string, at: string | undefined): boolean {
  if (day !== checkIn.day) return day > checkIn.day;
  return at !== undefined && compareInstants(at, checkIn.createdAt) > 0;
}

function stepsBetween({ goals, steps }: Sources, pair: Pair): (DoneStep & { areaId: string })[] {
  const goalsById = new Map(goals.map((goal) => [goal.id, goal]));
  return steps
    .flatMap((step) => {
      const { id, text, doneAt } = step;
      const goal = goalsById.get(step.goalId);
      const day = step.done ? doneDayOf(step) : undefined;
      if (!goal?.areaId || !day) return [];
      const between = isAfter(pair.earlier, day, doneAt) && !isAfter(pair.later, day, doneAt);
      return between ? { id, text, day, goalTitle: goal.title, areaId: goal.areaId } : [];
    })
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

/** Reads the journal once, and then gives any area's story. */
export function storiesBetween(journal: Sources, pair: Pair): (areaId: string) => AreaStory {
  const wordsAt = (checkIn: CheckIn): Map<string, Reflection[]> =>
    groupedBy(
      reflectionsWith(journal, checkIn).filter((each) => passagesOf(each).length > 0),
      ({ areaId }) => areaId,
    );
  const before = wordsAt(pair.earlier);
  const after = wordsAt(pair.later);
  const steps = groupedBy(stepsBetween(journal, pair), ({ areaId }) => areaId);
  return (areaId) => ({
    before: before.get(areaId) ?? [],
    after: after.get(areaId) ?? [],
    steps: steps.get(areaId) ?? [],
  });
}
