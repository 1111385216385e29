import * as v from "valibot";

import { statementsFor } from "@/lib/content/statements";

import { assessmentsInOrder } from "./lookups";
import { memoized } from "../collections";
import type { Journal, LifeArea } from "../schema";
import { scoreFromAnswers } from "../wheel/scores";

/** An assessment under way. It holds both modes, so switching loses neither. */
export const assessmentDraftSchema = v.object({
  mode: v.picklist(["slider", "questions"]),
  /** Only the areas that were touched. */
  sliders: v.record(v.string(), v.number()),
  /** 0 is unanswered. Kept by area and statement set, since an area may be renamed half way. */
  answers: v.record(v.string(), v.array(v.number())),
  /** The area touched last in Sliders, and the one showing in Questions. */
  touchedId: v.optional(v.string()),
  askedId: v.optional(v.string()),
  /** The day of its first rating, since a draft may wait for months. */
  begunOn: v.optional(v.string()),
});

export type AssessmentDraft = v.InferOutput<typeof assessmentDraftSchema>;
type Scores = Partial<Record<string, number>>;

export const BLANK_DRAFT: AssessmentDraft = { mode: "slider", sliders: {}, answers: {} };
const UNANSWERED = [0, 0, 0];

export function isUnderWay(draft: AssessmentDraft): boolean {
  return Object.keys({ ...draft.sliders, ...draft.answers }).length > 0;
}

/** Each area's most recent score, from whichever assessment rated it last. */
export const mostRecentScores = memoized((assessments: Journal["assessments"]): Scores =>
  assessmentsInOrder(assessments).reduce((all, { scores }) => Object.assign(all, scores), {}),
);

/** Where an area's slider stands. An untouched slider counts as a score. */
export function sliderScore(draft: AssessmentDraft, areaId: string, recent: Scores): number {
  return draft.sliders[areaId] ?? Math.round(recent[areaId] ?? 5);
}

export function withSlider(draft: AssessmentDraft, areaId: string, score: number): AssessmentDraft {
  const within = Math.min(10, Math.max(0, score));
  return { ...draft, touchedId: areaId, sliders: { ...draft.sliders, [areaId]: within } };
}

function answersKey(area: LifeArea): string {
  return `${area.id} ${statementsFor(area.name).id}`;
}

export function answersIn(draft: AssessmentDraft, area: LifeArea): number[] {
  return draft.answers[answersKey(area)] ?? UNANSWERED;
}

export function withAnswer(
  draft: AssessmentDraft,
  area: LifeArea,
  statement: number,
  answer: number,
): AssessmentDraft {
  const answers = answersIn(draft, area).map((old, at) => (at === statement ? answer : old));
  return { ...draft, answers: { ...draft.answers, [answersKey(area)]: answers } };
}

/** Nothing until all three statements are answered. */
export function questionScore(draft: AssessmentDraft, area: LifeArea): number | undefined {
  const answers = answersIn(draft, area);
  return answers.includes(0) ? undefined : scoreFromAnswers(answers);
}

/** The area showing in Questions, and where Back and Next lead. */
export function questionTurn(
  draft: AssessmentDraft,
  areas: readonly LifeArea[],
): Partial<Record<"area" | "before" | "next", LifeArea>> {
  const index = Math.max(
    0,
    areas.findIndex(({ id }) => id === draft.askedId),
  );
  const area = areas[index];
  // From the last area, Next goes round to the first that was passed over.
  const next = areas[index + 1] ?? areasLeft(draft, areas).find((left) => left !== area);
  return { area, before: areas[index - 1], next };
}

/** The areas that still hold Save back, in the mode that is showing. */
export function areasLeft(draft: AssessmentDraft, areas: readonly LifeArea[]): LifeArea[] {
  if (draft.mode === "slider") return [];
  return areas.filter((area) => questionScore(draft, area) === undefined);
}
