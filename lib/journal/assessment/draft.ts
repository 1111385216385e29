import * as v from "valibot";

import type { FormArea } from "./form";
import { scoreFromAnswers } from "../wheel/scores";

/** What the user has touched on an assessment's form. It holds both modes, so switching loses neither. */
export const assessmentDraftSchema = v.object({
  mode: v.picklist(["slider", "questions"]),
  sliders: v.record(v.string(), v.number()),
  /** 0 is unanswered. Kept by area and statement set, since an area may change its set half way. */
  answers: v.record(v.string(), v.array(v.number())),
  /** The area in hand in Sliders, and the one showing in Questions. */
  touchedId: v.optional(v.string()),
  askedId: v.optional(v.string()),
  /** The day to which a correction moves its assessment. */
  movedTo: v.optional(v.string()),
});

export type AssessmentDraft = v.InferOutput<typeof assessmentDraftSchema>;

export const BLANK_DRAFT: AssessmentDraft = { mode: "slider", sliders: {}, answers: {} };
const UNANSWERED = [0, 0, 0];

export function hasScores(draft: AssessmentDraft): boolean {
  return Object.keys({ ...draft.sliders, ...draft.answers }).length > 0;
}

export function isUnderWay(draft: AssessmentDraft): boolean {
  return hasScores(draft) || draft.movedTo !== undefined;
}

export function withSlider(draft: AssessmentDraft, areaId: string, score: number): AssessmentDraft {
  const within = Math.min(10, Math.max(0, score));
  return { ...draft, touchedId: areaId, sliders: { ...draft.sliders, [areaId]: within } };
}

function answersKey({ id, statements }: FormArea): string {
  return `${id} ${statements}`;
}

export function answersIn(draft: AssessmentDraft, area: FormArea): readonly number[] {
  return draft.answers[answersKey(area)] ?? area.keptAnswers ?? UNANSWERED;
}

/** Once all three are answered, they take the place of a slider that was moved before them. */
export function withAnswer(
  draft: AssessmentDraft,
  area: FormArea,
  statement: number,
  answer: number,
): AssessmentDraft {
  const answers = answersIn(draft, area).map((old, at) => (at === statement ? answer : old));
  const { [area.id]: _slid, ...otherSliders } = draft.sliders;
  return {
    ...draft,
    sliders: answers.includes(0) ? draft.sliders : otherSliders,
    answers: { ...draft.answers, [answersKey(area)]: answers },
  };
}

interface Given {
  by: "slider" | "answers";
  score: number;
  answers?: number[];
}

/** What the user gave an area on this form. If they rated it both ways, the mode showing decides. */
export function givenTo(draft: AssessmentDraft, area: FormArea): Given | undefined {
  const slid = draft.sliders[area.id];
  const answers = draft.answers[answersKey(area)];
  const bySlider: Given | undefined =
    slid === undefined ? undefined : { by: "slider", score: slid };
  const byAnswers: Given | undefined =
    answers && !answers.includes(0)
      ? { by: "answers", score: scoreFromAnswers(answers), answers }
      : undefined;
  return draft.mode === "slider" ? (bySlider ?? byAnswers) : (byAnswers ?? bySlider);
}

/** The score that an area shows, and that Save stores. Half-answered statements give none. */
export function draftScore(draft: AssessmentDraft, area: FormArea): number | undefined {
  const given = givenTo(draft, area)?.score;
  if (draft.mode === "slider") return given ?? area.start;
  return draft.answers[answersKey(area)]?.includes(0) ? undefined : (given ?? area.kept);
}

/** The areas that still hold Save back. */
export function areasLeft(draft: AssessmentDraft, areas: readonly FormArea[]): FormArea[] {
  return areas.filter((area) => draftScore(draft, area) === undefined);
}

/** The area showing in Questions, and where Back and Next lead. */
export function questionTurn(
  draft: AssessmentDraft,
  areas: readonly FormArea[],
): Partial<Record<"area" | "before" | "next", FormArea>> {
  const index = Math.max(
    0,
    areas.findIndex(({ id }) => id === draft.askedId),
  );
  const area = areas[index];
  // From the last area, Next goes round to the first that was passed over.
  const next = areas[index + 1] ?? areasLeft(draft, areas).find((left) => left !== area);
  return { area, before: areas[index - 1], next };
}
