import { readdirSync } from "node:fs";
import { sep } from "node:path";

import type { Journal } from "@/lib/journal/schema";
import { scoreFromAnswers } from "@/lib/journal/wheel/scores";

import { TWELVE_AREAS } from "./journals";
import { sampleJournal } from "./sample";

const ANSWERS = [4, 5, 4];

/** The sample, on the wheel that is hardest to lay out. Its first area is rated by questions. */
function crowdedJournal(): Journal {
  const sample = sampleJournal("2027-01-06");
  const areaId = TWELVE_AREAS[0]?.id ?? "";
  const assessments = sample.assessments.map((assessment) => {
    const scores = Object.values(assessment.scores);
    const byArea = TWELVE_AREAS.map(({ id }, at) => [id, scores[at % scores.length]]);
    return {
      ...assessment,
      scores: { ...Object.fromEntries(byArea), [areaId]: scoreFromAnswers(ANSWERS) },
    };
  });
  const questionAnswers = assessments.map(({ id }) => ({
    assessmentId: id,
    areaId,
    answers: ANSWERS,
  }));
  return { ...sample, assessments, questionAnswers, lifeAreas: [...TWELVE_AREAS] };
}

export const CROWDED_JOURNAL = crowdedJournal();

export const ROUTES = readdirSync("app", { recursive: true, encoding: "utf8" })
  .map((file) => `/${file.replaceAll(sep, "/")}`)
  .filter((file) => /\/[^_+/][^/]*\.tsx$/.test(file))
  .map((file) => file.replace(/\/\(\w+\)|\/index(?=\.)|\.tsx$/g, ""))
  .filter(Boolean)
  .sort();

export const PARAMETER = /\[\w+\]/;

const firstId = (records: readonly { id: string }[]): string[] =>
  records.slice(0, 1).map(({ id }) => id);

/** What fills a parameter, by the end of its route. */
const PARAMETERS: Record<string, string[]> = {
  "all/[list]": ["goals", "completed", "steps", "notes", "reviews"],
  "anchors/[kind]": ["places"],
  "area/[id]": firstId(CROWDED_JOURNAL.lifeAreas),
  "assessment/[id]": firstId(CROWDED_JOURNAL.assessments),
  "check-in/[id]": firstId(CROWDED_JOURNAL.assessments),
  "edit-goal/[id]": firstId(CROWDED_JOURNAL.goals),
  "focus/[id]": firstId(CROWDED_JOURNAL.assessments),
  "goal/[id]": firstId(CROWDED_JOURNAL.goals),
  "note/[id]": firstId(CROWDED_JOURNAL.notes),
  "reflection/[id]": firstId(CROWDED_JOURNAL.reflections),
  "review/[id]": firstId(CROWDED_JOURNAL.reviews),
  "value/[id]": CROWDED_JOURNAL.chosenValues.slice(-1).map(({ valueId }) => valueId),
};

/** Links to the route that open in `CROWDED_JOURNAL`. */
export function pathsOf(route: string): string[] {
  if (!PARAMETER.test(route)) return [route];
  const values = PARAMETERS[route.split("/").slice(-2).join("/")];
  if (!values?.length) throw new Error(`${route} needs a line in PARAMETERS`);
  return values.map((value) => route.replace(PARAMETER, value));
}
