import { answersBehind, type StatementSet, statementSetOf } from "./answers";
import { assessmentById, assessmentOfDay, assessmentsSoFar, latestAssessment } from "./lookups";
import { activeAreas, areasInOrder } from "../areas/lookups";
import { dayOf } from "../dates";
import { allows } from "../pro/plans";
import type { Assessment, Journal, LifeArea } from "../schema";

/** What is being rated: an earlier `date`, the assessment to `edit`, or else today. */
export interface Occasion {
  date?: string;
  edit?: string;
}

export interface FormArea extends LifeArea {
  statements: StatementSet;
  /** Its score in the assessment that is being replaced or corrected. Untouched, that stays. */
  kept?: number;
  /** The answers that a correction starts with. */
  keptAnswers?: readonly number[];
  /** Where its slider starts. Nowhere, while last time's scores are hidden. */
  start?: number;
  /** The score to show as last time's. */
  previous?: number;
}

/** What the screen shows and what Save works from, so that the two cannot differ. */
export interface AssessmentForm {
  kind: "today" | "earlier" | "correction";
  date: string;
  areas: readonly FormArea[];
  /** The assessment that Save changes. */
  existing?: Assessment;
  /** There are scores from last time, whether or not they are hidden. */
  hasLastTime: boolean;
}

type Source = Pick<Journal, "assessments" | "lifeAreas" | "questionAnswers" | "settings">;

const MIDDLE_SCORE = 5;

/** Nothing when the assessment to correct is gone. */
export function assessmentForm(
  journal: Source,
  { date, edit }: Occasion,
  today: string,
  hideLastTime = false,
): AssessmentForm | undefined {
  if (edit === undefined) return newForm(journal, date ?? today, today, hideLastTime);
  const existing = assessmentById(journal, edit);
  return existing && correctionForm(journal, existing);
}

function newForm(journal: Source, date: string, today: string, hide: boolean): AssessmentForm {
  const isToday = date === today;
  const existing = assessmentOfDay(journal.assessments, date, today);
  const soFar = assessmentsSoFar(journal.assessments, today);
  const past = isToday ? soFar : soFar.filter((assessment) => dayOf(assessment) <= date);
  const latest = latestAssessment(journal, today);
  const shown = allows(journal.settings, "history") ? past : past.filter((one) => one === latest);
  // Without Pro, going back through the dates must not bring up the older scores.
  const seeds = isToday ? past : shown;
  const hasLastTime = !existing && seeds.length > 0;

  const areas = activeAreas(journal).map((area): FormArea => {
    const lastScoreIn = (list: typeof past): number | undefined =>
      list.findLast(({ scores }) => area.id in scores)?.scores[area.id];
    return {
      ...area,
      statements: statementSetOf(area),
      kept: existing?.scores[area.id],
      ...(!(hide && hasLastTime) && {
        start: lastScoreIn(seeds) ?? MIDDLE_SCORE,
        previous: lastScoreIn(shown),
      }),
    };
  });
  return { kind: isToday ? "today" : "earlier", date, areas, existing, hasLastTime };
}

/** Holds the areas that were rated. Without Pro, only the default ones among them. */
function correctionForm(journal: Source, existing: Assessment): AssessmentForm {
  const anyArea = allows(journal.settings, "areas");
  const areas = areasInOrder(journal.lifeAreas)
    .filter(({ id, isDefault }) => id in existing.scores && (isDefault || anyArea))
    .map((area): FormArea => {
      const kept = existing.scores[area.id];
      const given = answersBehind(journal.questionAnswers, existing, area.id);
      const statements = given?.set ?? statementSetOf(area);
      return {
        ...area,
        statements,
        kept,
        keptAnswers: given?.answers,
        start: kept,
        previous: kept,
      };
    });
  return { kind: "correction", date: dayOf(existing), areas, existing, hasLastTime: false };
}
