import { statementsFor } from "@/lib/content/statements";

import { assessmentsInOrder, latestAssessment } from "./lookups";
import { activeAreas } from "../areas/lookups";
import { inactiveAreas } from "../areas/rules";
import { allows } from "../pro/plans";
import type { Assessment, Journal } from "../schema";
import { DEFAULT_AREAS } from "../schema/blank";
import { meanScore, scoreChange } from "../wheel/scores";
import { type Slice, slicesOf } from "../wheel/slices";

// How things stand in the latest assessment: what the home screen and an area's page say.

export interface Standing {
  latest?: Assessment;
  /** Only with Pro, since nothing else may show an older assessment's scores. */
  previous?: Assessment;
  /** The active areas. `earlier` is the score in `previous`. */
  slices: Slice[];
}

export function standingOf(
  journal: Pick<Journal, "assessments" | "lifeAreas" | "settings">,
): Standing {
  const ordered = assessmentsInOrder(journal.assessments);
  const latest = ordered.at(-1);
  const previous = allows(journal.settings, "history") ? ordered.at(-2) : undefined;
  return {
    latest,
    previous,
    slices: slicesOf(activeAreas(journal), latest?.scores, previous?.scores),
  };
}

/** The areas that have left the wheel, if the latest assessment rated them or they have reflections. */
export function slicesOffTheWheel(
  journal: Pick<Journal, "assessments" | "lifeAreas" | "reflections" | "settings">,
): Slice[] {
  return slicesOf(inactiveAreas(journal), latestAssessment(journal)?.scores).filter(
    ({ id, score }) =>
      score !== undefined || journal.reflections.some(({ areaId }) => areaId === id),
  );
}

export function changeIn({ score, earlier }: Pick<Slice, "score" | "earlier">): number | undefined {
  return score === undefined || earlier === undefined ? undefined : scoreChange(earlier, score);
}

export interface WheelFigures {
  average: number;
  highest: number;
  lowest: number;
  spread: number;
  /** Only when both assessments rated every area in the average, so like is set against like. */
  averageChange?: number;
}

export function figuresOf(slices: readonly Slice[]): WheelFigures | undefined {
  const rated = slices.filter((slice) => slice.score !== undefined);
  const scores = rated.flatMap((slice) => slice.score ?? []);
  const average = meanScore(scores);
  if (average === undefined) return undefined;
  const earlier = rated.flatMap((slice) => slice.earlier ?? []);
  const before = earlier.length === scores.length ? meanScore(earlier) : undefined;
  const highest = Math.max(...scores);
  const lowest = Math.min(...scores);
  const averageChange = changeIn({ score: average, earlier: before });
  return { average, highest, lowest, spread: scoreChange(lowest, highest), averageChange };
}

export interface Suggestion {
  id: string;
  name: string;
  reason: "Lowest" | "Moved most";
}

/**
 * Where to start reflecting: the lowest area, then the one that moved most. Ties go by wheel order,
 * and a level wheel has no lowest.
 */
export function suggestedAreas(slices: readonly Slice[]): Suggestion[] {
  const figures = figuresOf(slices);
  const lowest = figures?.spread ? slices.find(({ score }) => score === figures.lowest) : undefined;
  const moves = slices.map((slice) => Math.abs(changeIn(slice) ?? 0));
  const moved = slices.find((_, at) => moves[at] && moves[at] === Math.max(...moves));
  const suggestions: Suggestion[] = [];
  if (lowest) suggestions.push({ id: lowest.id, name: lowest.name, reason: "Lowest" });
  if (moved && moved !== lowest)
    suggestions.push({ id: moved.id, name: moved.name, reason: "Moved most" });
  return suggestions;
}

/** The statements behind an area's score in one assessment, each with its answer. */
export function answersBehind(
  questionAnswers: Journal["questionAnswers"],
  assessment: Assessment | undefined,
  areaId: string,
): { statement: string; answer: number }[] {
  if (assessment?.mode !== "questions") return [];
  const record = questionAnswers.findLast(
    (answers) => answers.assessmentId === assessment.id && answers.areaId === areaId,
  );
  // Answers that name no set were given to the area as it was first named.
  const set = record?.statementSet ?? DEFAULT_AREAS.find(({ id }) => id === areaId)?.name ?? "";
  const { statements } = statementsFor(set);
  return record?.answers.map((answer, at) => ({ statement: statements[at] ?? "", answer })) ?? [];
}
