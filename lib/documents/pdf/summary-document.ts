import { t } from "@lingui/core/macro";

import { areasInOrder } from "@/lib/journal/areas/lookups";
import { latestAssessment } from "@/lib/journal/assessment/lookups";
import { doneCount, goalMetOn, stepsByGoal } from "@/lib/journal/compass/lookups";
import { dayOf, doneDayOf } from "@/lib/journal/dates";
import { wheelAsRated } from "@/lib/journal/history/assessments";
import { latestReview } from "@/lib/journal/reviews/reviews";
import type { Goal, Journal } from "@/lib/journal/schema";
import { type RankedValue, chosenInOrder } from "@/lib/journal/values/lookups";
import { dateText } from "@/lib/language/dates";
import { horizonText, progressText } from "@/lib/language/goals";
import { dotted } from "@/lib/language/names";
import { closingCaveat, labelledAnswers, reviewCounts, reviewTitle } from "@/lib/language/reviews";
import { valueWord } from "@/lib/language/value-words";

import { hint, imprint, passage, stepTable } from "./blocks";
import { type Markup, markup } from "./markup";
import { type PdfOutline, type PdfSection, sectionOf } from "./outline";
import { nameWithDot, scoreRows, wheelWithRows } from "./pictures";

function latestWheel(journal: Journal, today: string): Markup[] {
  const assessment = latestAssessment(journal, today);
  if (!assessment) return [];
  const slices = wheelAsRated(areasInOrder(journal.lifeAreas), assessment);
  const date = dateText(dayOf(assessment));
  return [wheelWithRows(slices, scoreRows(slices), hint(t`Rated on ${date}, out of 10`))];
}

function valueEntry({ value, meaning, inDailyLife }: RankedValue): Markup {
  const words = [
    passage({ label: t`What it means to me`, text: meaning }),
    passage({ label: t`How it shows day to day`, text: inDailyLife }),
  ];
  return markup`<h3>${valueWord(value)}</h3>${words.some(Boolean) ? words : hint(t`Not described yet`)}`;
}

function goalEntry(goal: Goal, journal: Journal): Markup {
  const steps = stepsByGoal(journal.steps).get(goal.id) ?? [];
  const area = journal.lifeAreas.find(({ id }) => id === goal.areaId);
  const metOn = goalMetOn(goal, journal.steps);
  const day = metOn ?? goal.targetDate;
  const date = day && dateText(day);
  const facts = [
    horizonText(goal.horizon),
    date &&
      (metOn
        ? t({ message: `Met on ${date}`, comment: "A goal that was reached" })
        : t`Target date: ${date}`),
    steps.length > 0 && progressText(doneCount(steps), steps.length),
  ];
  const rows = steps.map((step) => {
    const day = step.done ? doneDayOf(step) : undefined;
    return { text: step.text, done: step.done, day: day && dateText(day) };
  });
  const about = hint([area && markup`${nameWithDot(area)} · `, dotted(...facts)]);
  return markup`<h3>${goal.title}</h3>${about}${stepTable(rows)}`;
}

function latestReviewEntry({ reviews }: Journal, today: string): Markup[] {
  const review = latestReview(reviews, today);
  if (!review) return [];
  const counts = reviewCounts(review).map(({ label, value }) => t`${label}: ${value}`);
  const caveat = closingCaveat(review);
  const words = [{ text: review.comment }, ...labelledAnswers(review)].map(passage);
  return [
    markup`<h3>${reviewTitle(review, reviews)}</h3>${hint(counts.join(" · "))}${caveat && hint(caveat)}${words}`,
  ];
}

/** The latest wheel, chosen values with their meanings, goals with their steps, the latest review. */
export function summaryOutline(journal: Journal, today: string): PdfOutline {
  const goalSection = (title: string, goals: readonly Goal[]): PdfSection[] =>
    sectionOf(title, goals.length, () => goals.map((goal) => goalEntry(goal, journal)));
  const withStatus = (status: Goal["status"]): Goal[] =>
    journal.goals.filter((goal) => goal.status === status);
  const values = chosenInOrder(journal);
  const sections = [
    ...sectionOf(t`My wheel`, journal.assessments.length, () => latestWheel(journal, today)),
    ...sectionOf(t`My values`, values.length, () => values.map(valueEntry)),
    ...goalSection(t`Active goals`, withStatus("active")),
    ...sectionOf(t`Latest review`, journal.reviews.length, () => latestReviewEntry(journal, today)),
    // Last and newest first, since this is the one part that grows over the years.
    ...goalSection(t`Completed goals`, withStatus("done").reverse()),
  ];
  return {
    name: `wheel-life-summary-${today}`,
    opening: markup`<h1>${t`Summary`}</h1><p class="lead">${imprint(today)}</p>`,
    sections,
    ending: sections.length === 0 && hint(t`No assessments, values, goals or reviews yet.`),
  };
}
