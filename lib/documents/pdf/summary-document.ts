import { activeAreas } from "@/lib/journal/areas/lookups";
import { latestAssessment } from "@/lib/journal/assessment/lookups";
import { goalMetOn, stepsByGoal } from "@/lib/journal/compass/lookups";
import { dayOf, doneDayOf, inDateOrder } from "@/lib/journal/dates";
import type { Goal, Journal, Review } from "@/lib/journal/schema";
import { type HeldValue, heldValues } from "@/lib/journal/values/lookups";
import { slicesOf } from "@/lib/journal/wheel/slices";
import { countOf } from "@/lib/journal/wording";
import { answeredPrompts } from "@/lib/journal/year/close-year";
import { dateText } from "@/lib/language/dates";
import { scoreText } from "@/lib/language/figures";

import { hint, passage, section, stepTable } from "./blocks";
import { type Markup, markup } from "./markup";
import type { PdfDocument } from "./page";
import { areaName, wheelWithRows } from "./pictures";

function latestWheel(journal: Journal): Markup[] {
  const assessment = latestAssessment(journal);
  if (!assessment) return [];
  const slices = slicesOf(activeAreas(journal), assessment.scores);
  const rows = slices.map(
    (slice) =>
      markup`<tr><th>${areaName(slice)}</th><td class="figure">${scoreText(slice.score)}</td></tr>`,
  );
  return [wheelWithRows(slices, rows, hint(`Rated on ${dateText(dayOf(assessment))}, out of 10`))];
}

function valueEntry({ value, meaning, inDailyLife }: HeldValue): Markup {
  const words = [
    passage({ label: "What it means to me", text: meaning }),
    passage({ label: "How it shows day to day", text: inDailyLife }),
  ];
  return markup`<h3>${value.word}</h3>${words.some(Boolean) ? words : hint("Not described yet")}`;
}

function goalEntry(goal: Goal, journal: Journal): Markup {
  const steps = stepsByGoal(journal.steps).get(goal.id) ?? [];
  const area = journal.lifeAreas.find(({ id }) => id === goal.areaId);
  const metOn = goalMetOn(goal, journal.steps);
  const facts = [
    `${goal.horizon}-year goal`,
    metOn ? `met on ${dateText(metOn)}` : goal.targetDate && `by ${dateText(goal.targetDate)}`,
    steps.length > 0 &&
      `${steps.filter(({ done }) => done).length} of ${countOf(steps.length, "step")} done`,
  ];
  const rows = steps.map((step) => {
    const day = step.done ? doneDayOf(step) : undefined;
    return { text: step.text, done: step.done, day: day && dateText(day) };
  });
  const about = hint([area && markup`${areaName(area)} · `, facts.filter(Boolean).join(" · ")]);
  return markup`<h3>${goal.title}</h3>${about}${stepTable(rows)}`;
}

function reviewEntry(review: Review): Markup {
  const { snapshot, yearEnd, comment } = review;
  const title = yearEnd ? `Closing ${yearEnd.year}` : dateText(dayOf(review));
  const then = [
    countOf(snapshot.activeGoalIds.length, "active goal"),
    `${countOf(snapshot.doneStepCount, "step")} done`,
    countOf(snapshot.chosenValueIds.length, "value"),
  ];
  const words = [{ text: comment }, ...answeredPrompts(yearEnd)].map(passage);
  return markup`<h3>${title}</h3>${hint(`At the time: ${then.join(", ")}`)}${words}`;
}

/** The latest wheel, chosen values with their meanings, goals with their steps, the latest review. */
export function summaryDocument(journal: Journal, today: string): PdfDocument {
  const goals = (status: Goal["status"]): Markup[] =>
    journal.goals.filter((goal) => goal.status === status).map((goal) => goalEntry(goal, journal));
  const sections = [
    section("My wheel", latestWheel(journal)),
    section("My values", heldValues(journal).map(valueEntry)),
    section("Active goals", goals("active")),
    section("Latest review", inDateOrder(journal.reviews).slice(-1).map(reviewEntry)),
    // Last and newest first, since this is the one part that grows over the years.
    section("Completed goals", goals("done").reverse()),
  ];
  const empty = sections.every(({ html }) => html === "");
  return {
    name: `wheel-life-summary-${today}`,
    body: markup`<h1>Summary</h1><p class="lead">Wheel Life, ${dateText(today)}</p>${
      empty ? markup`<p>No ratings, values, goals or reviews yet.</p>` : sections
    }`,
  };
}
