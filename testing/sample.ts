import dayjs from "dayjs";

import { saveReview } from "@/lib/journal/reviews/reviews";
import type { Journal } from "@/lib/journal/schema";
import { letGo, placeWord } from "@/lib/journal/values/choosing";
import { writeMeaning } from "@/lib/journal/values/meanings";
import { valueFor } from "@/lib/journal/values/words";
import { closeYear } from "@/lib/journal/year/close-year";
import { KEY_PREFIX } from "@/lib/storage/keys";

import { inventJournal } from "./invent-journal";
import { Dice } from "./invented-dice";
import { edited, storageEntries, withPro } from "./journals";
import { hardYearBy, withMonthsUpTo } from "./sample-months";
import { GOAL_STEPS } from "./sample-years";
import { type Served, serveExport } from "./serve";

/** Picked for a mix of active, completed and archived goals. */
const SEED = 89721;

/** The generator repeats its few goals. This keeps the last of each, and makes two of them longer. */
function withDistinctGoals(journal: Journal): Journal {
  const latest = [...new Map(journal.goals.map((goal) => [goal.title, goal])).values()];
  const [threeYear, fiveYear] = latest.filter(({ status }) => status === "archived");
  const goals = latest.map((goal) =>
    goal === threeYear || goal === fiveYear
      ? ({ ...goal, status: "active", horizon: goal === threeYear ? 3 : 5 } as const)
      : goal,
  );
  const steps = goals.flatMap(({ id, areaId }) => {
    const texts =
      GOAL_STEPS[journal.lifeAreas.findIndex((area) => area.id === areaId)]?.split(" | ");
    return journal.steps
      .filter(({ goalId }) => goalId === id)
      .map((step) => ({ ...step, text: texts?.[step.order] ?? step.text }));
  });
  return { ...journal, goals, steps };
}

function idOf(journal: Journal, word: string): string {
  return valueFor(journal, word)?.id ?? "";
}

function withMeaning(before: Journal, word: string, text: string, day: string): Journal {
  const journal = edited(before, placeWord, { word }, day);
  return edited(
    journal,
    writeMeaning,
    { valueId: idOf(journal, word), field: "meaning", text },
    day,
  );
}

/** A review from before the hard spring, and the one that closed that year. */
function withReviews(journal: Journal, year: number): Journal {
  const day = `${year}-06-30`;
  const then = {
    ...journal,
    reviews: [],
    goals: journal.goals.filter(({ createdAt }) => createdAt < day),
    steps: journal.steps.map((step) => ({ ...step, done: (step.doneAt ?? day) < day })),
  };
  const comment = "Work is going well and so are we. I want to remember that both can be true.";
  const { reviews } = edited(then, saveReview, comment, day);
  const answers = {
    year,
    keep: "Sundays in the kitchen, and asking for what I want.",
    letGo: "Being the last to log off.",
    focus: "The people, before the work.",
    hoped: Object.fromEntries(journal.lifeAreas.map(({ id }, at) => [id, at % 3 ? 8 : 9])),
  };
  return edited({ ...journal, reviews }, closeYear, answers, `${year}-12-31`);
}

/** Three invented years with Pro, whose last check-in was a few days before `today`. */
export function sampleJournal(today: string): Journal {
  const ago = (days: number): string => dayjs(today).subtract(days, "day").format("YYYY-MM-DD");
  let journal = withPro(withDistinctGoals(inventJournal("brief", 3, SEED, ago(3))));

  journal = withMeaning(journal, "Achievement", "Having something to show.", ago(1000));
  journal = withMeaning(journal, "Belonging", "Being invited.", ago(640));
  journal = edited(journal, letGo, idOf(journal, "Achievement"), ago(280));
  journal = withMeaning(journal, "Belonging", "Being the one who invites.", ago(120));
  journal = withMonthsUpTo(journal, ago(3), new Dice(SEED + 1));
  return withReviews(journal, hardYearBy(ago(3)) - 1);
}

/**
 * Serves the app with the sample in the browser's storage. Each port has storage of its own, so no
 * real journal is in reach, and the page fills it only while it holds none.
 */
export function serveSample(today: string): Promise<Served> {
  return serveExport(`
    if (!Object.keys(localStorage).some((key) => key.startsWith("${KEY_PREFIX}"))) {
      const entries = ${JSON.stringify(storageEntries(sampleJournal(today)))};
      for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
    }`);
}
