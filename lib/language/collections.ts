import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg, plural, t } from "@lingui/core/macro";

import type { CollectionName, Journal } from "@/lib/journal/schema";

import { nameList } from "./names";

const COLLECTIONS: Record<CollectionName, MessageDescriptor> = {
  settings: msg`Settings`,
  lifeAreas: msg`Life areas`,
  assessments: msg`Assessments`,
  questionAnswers: msg`Answers to statements`,
  reflections: msg`Reflections`,
  affirmations: msg`Affirmations`,
  values: msg`Value words`,
  chosenValues: msg`Chosen values`,
  matrixCells: msg`Values matrix`,
  anchors: msg`Anchors`,
  goals: msg`Goals`,
  steps: msg`Steps`,
  notes: msg`Notes`,
  reviews: msg`Reviews`,
};

/** "Goals and Notes", to stand beside a colon. */
export function collectionsText(collections: readonly CollectionName[]): string {
  return nameList(collections.map((name) => i18n._(COLLECTIONS[name])));
}

/** "8 life areas, 3 assessments and 1 note": the records that a person would count. */
export function contentsText(journal: Journal): string {
  const areas = journal.lifeAreas.length;
  const assessments = journal.assessments.length;
  const reflections = journal.reflections.length;
  const values = journal.chosenValues.length;
  const affirmations = journal.affirmations.length;
  const anchors = journal.anchors.length;
  const goals = journal.goals.length;
  const steps = journal.steps.length;
  const notes = journal.notes.length;
  const reviews = journal.reviews.length;
  const counts = [
    areas && plural(areas, { one: "# life area", other: "# life areas" }),
    assessments && plural(assessments, { one: "# assessment", other: "# assessments" }),
    reflections && plural(reflections, { one: "# reflection", other: "# reflections" }),
    values && plural(values, { one: "# chosen value", other: "# chosen values" }),
    affirmations && plural(affirmations, { one: "# affirmation", other: "# affirmations" }),
    anchors && plural(anchors, { one: "# anchor", other: "# anchors" }),
    goals && plural(goals, { one: "# goal", other: "# goals" }),
    steps && plural(steps, { one: "# step", other: "# steps" }),
    notes && plural(notes, { one: "# note", other: "# notes" }),
    reviews && plural(reviews, { one: "# review", other: "# reviews" }),
  ];
  // A line never breaks between a figure and its noun.
  const tied = counts.flatMap((count) => (count ? count.replace(/(\d) /, "$1\u00a0") : []));
  return nameList(tied) || t`Settings only`;
}
