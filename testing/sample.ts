import dayjs from "dayjs";

import type { Journal } from "@/lib/journal/schema";
import { letGo, placeWord } from "@/lib/journal/values/choosing";
import { writeMeaning } from "@/lib/journal/values/meanings";
import { valueFor } from "@/lib/journal/values/words";
import { KEY_PREFIX } from "@/lib/storage/keys";

import { inventJournal } from "./invent-journal";
import { edited, storageEntries, withPro } from "./journals";
import { type Served, serveExport } from "./serve";

/** Picked for scores that move both ways and stay off the ends of the scale. */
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
  const steps = journal.steps.filter(({ goalId }) => goals.some(({ id }) => id === goalId));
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

/** Three invented years with Pro, whose last check-in was a few days before `today`. */
export function sampleJournal(today: string): Journal {
  const ago = (days: number): string => dayjs(today).subtract(days, "day").format("YYYY-MM-DD");
  let journal = withPro(withDistinctGoals(inventJournal("brief", 3, SEED, ago(3))));

  journal = withMeaning(journal, "Achievement", "Having something to show.", ago(1000));
  journal = withMeaning(journal, "Belonging", "Being invited.", ago(640));
  journal = edited(journal, letGo, idOf(journal, "Achievement"), ago(280));
  return withMeaning(journal, "Belonging", "Being the one who invites.", ago(120));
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
