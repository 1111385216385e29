import { t } from "@lingui/core/macro";
import { useEffect } from "react";
import * as v from "valibot";

import { haptic } from "@/lib/device/haptics";
import {
  type AssessmentDraft,
  BLANK_DRAFT,
  isUnderWay,
  withSlider,
} from "@/lib/journal/assessment/draft";
import { type AssessmentForm, assessmentForm, type Occasion } from "@/lib/journal/assessment/form";
import { saveAssessment } from "@/lib/journal/assessment/save";
import type { Journal } from "@/lib/journal/schema";
import { dateText } from "@/lib/language/dates";

import { apply, type Outcome } from "./apply";
import { deviceFact, useFact } from "./device-facts";
import { DRAFTS } from "./draft-kinds";
import { discardDraft, readDraft, saveDraft, writeDraft } from "./drafts/draft";
import { useDraftPart } from "./drafts/use-draft";
import type { Draft } from "./drafts/versions";
import { currentJournal, useJournal } from "./journal-store";
import { ask, offerUndo } from "./prompts";
import { useToday } from "./surroundings";

/** An assessment's form, and the draft that holds what the user does on it. */
export interface OpenForm extends AssessmentForm {
  draft: Draft<AssessmentDraft>;
}

export const HIDES_LAST_SCORES = deviceFact("hides-last-scores", v.boolean());

/** From Save until its screen goes, a form shows this. It would otherwise redraw over its own save. */
let held: { key: string; journal: Journal; value: AssessmentDraft } | undefined;

function heldFor({ key }: Draft): typeof held {
  return held?.key === key ? held : undefined;
}

function release(): void {
  held = undefined;
}

function draftFor({ date, edit }: Occasion, today: string): OpenForm["draft"] {
  return !edit && date && date !== today ? DRAFTS.assessmentOn(date) : DRAFTS.assessment(edit);
}

export function useAssessmentForm(occasion: Occasion): OpenForm | undefined {
  const today = useToday();
  const draft = draftFor(occasion, today);
  const journal = useJournal((live) => heldFor(draft)?.journal ?? live);
  const form = assessmentForm(journal, occasion, today, useFact(HIDES_LAST_SCORES));
  useEffect(() => release, []);
  return form && { ...form, draft };
}

/** Re-renders only when what `select` returns changes. */
export function useFormPart<Part>(
  { draft }: OpenForm,
  select: (value: AssessmentDraft) => Part,
): Part {
  return useDraftPart(draft, (value) => select(heldFor(draft)?.value ?? value ?? BLANK_DRAFT));
}

export function changeForm(
  { draft }: OpenForm,
  change: (value: AssessmentDraft) => AssessmentDraft,
): void {
  release();
  writeDraft(draft, change(readDraft(draft) ?? BLANK_DRAFT));
}

/** What the wheel and the sliders both do, which is what makes them one draft. */
export function rateArea(form: OpenForm, areaId: string, score: number): void {
  haptic("tick");
  changeForm(form, (value) => withSlider(value, areaId, score));
}

/** Takes a new assessment's scores to another day. If one is under way there, each keeps its own. */
export function carryScoresTo({ draft }: OpenForm, date: string, today: string): void {
  const value = readDraft(draft);
  const other = draftFor({ date }, today);
  if (!value || other.key === draft.key || isUnderWay(readDraft(other) ?? BLANK_DRAFT)) return;
  writeDraft(other, value);
  discardDraft(draft);
}

export function startAgain({ draft }: OpenForm): void {
  const { mode } = readDraft(draft) ?? BLANK_DRAFT;
  const putBack = discardDraft(draft);
  writeDraft(draft, { ...BLANK_DRAFT, mode });
  offerUndo(t`Started again.`, putBack);
}

/** Saves the form, asking first if that replaces an assessment. A failure keeps the draft. */
export async function saveForm(form: OpenForm): Promise<Outcome> {
  const outcome = await saveDraft(form.draft, (value = BLANK_DRAFT) => {
    held = { key: form.draft.key, journal: currentJournal(), value };
    return saveAsking(form, value);
  });
  if (!outcome.saved) release();
  return outcome;
}

async function saveAsking(
  { kind, date: day, existing }: OpenForm,
  draft: AssessmentDraft,
): Promise<Outcome> {
  const occasion = { today: {}, earlier: { date: day }, correction: { edit: existing?.id } }[kind];
  const outcome = await apply(saveAssessment, { ...occasion, draft });
  if (!outcome.needsAnswer) return outcome;
  const date = dateText(day);
  const replace = await ask({
    title:
      kind === "today" ? t`Replace today's assessment?` : t`Replace the assessment dated ${date}?`,
    message: t`One assessment is kept for each day. Only the areas that you rated again change, and what you wrote stays.`,
    action: t`Replace`,
  });
  return replace ? apply(saveAssessment, { ...occasion, draft, replace }) : outcome;
}
