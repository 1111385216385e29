import * as v from "valibot";

import {
  clockTime,
  colour,
  flag,
  isKeyedById,
  oneOf,
  plainDate,
  prose,
  requiredText,
  score,
  TEXT_LIMITS,
  textUpTo,
  timestamp,
  uuid,
  wholeNumber,
} from "./fields";

// Records are checked, never rebuilt, so fields that this release does not know survive.

export const SCHEMA_VERSION = 1;
export const BODY_SPOTS = ["head", "throat", "chest", "stomach", "shoulders", "none"] as const;

export const settingsSchema = v.object({
  themeMode: oneOf(["system", "light", "dark"]),
  palette: prose,
  reminderOn: flag,
  reminderDay: wholeNumber(1, 28),
  reminderTime: clockTime,
  onboarded: flag,
  isPro: flag,
  schemaVersion: wholeNumber(1),
});

const lifeArea = v.object({
  id: uuid,
  name: requiredText(TEXT_LIMITS.areaName),
  color: colour,
  order: wholeNumber(0),
  active: flag,
  isDefault: flag,
  /** "What a 10 looks like for me". */
  vision: v.optional(prose),
});

const assessment = v.object({
  id: uuid,
  createdAt: timestamp,
  localDate: v.optional(plainDate),
  mode: oneOf(["slider", "questions"]),
  scores: v.pipe(
    v.custom<Record<string, number>>(isKeyedById, "must be scores by area id"),
    v.record(v.string(), score),
  ),
});

const questionAnswer = v.object({
  assessmentId: uuid,
  areaId: uuid,
  answers: v.pipe(v.array(wholeNumber(1, 5)), v.length(3, "must hold three answers")),
  /** Which statements were answered, so that a renamed area never shows others beside them. */
  statementSet: v.optional(prose),
});

const reflection = v.object({
  id: uuid,
  areaId: uuid,
  assessmentId: v.optional(uuid),
  goingWell: prose,
  toChange: prose,
  bodySpots: v.array(prose),
  feeling: prose,
  intensity: wholeNumber(1, 5),
  checkInSkipped: v.optional(flag),
  createdAt: timestamp,
  localDate: v.optional(plainDate),
});

const affirmation = v.object({
  id: uuid,
  text: textUpTo(TEXT_LIMITS.affirmation),
  useInBreathing: flag,
  createdAt: timestamp,
});

const meaningFields = { meaning: prose, inDailyLife: prose, writtenOn: v.optional(plainDate) };

const value = v.object({
  id: uuid,
  word: requiredText(TEXT_LIMITS.valueWord),
  custom: flag,
  shortlisted: v.optional(flag),
  /** A removed custom word that has a past. */
  hidden: v.optional(flag),
  /** Earlier wordings, oldest first. The present one is on the chosen value. */
  pastMeanings: v.optional(v.array(v.object(meaningFields))),
  /** The spells during which it was chosen, oldest first. */
  spells: v.optional(
    v.array(v.object({ chosenOn: v.optional(plainDate), letGoOn: v.optional(plainDate) })),
  ),
});

const chosenValue = v.object({ valueId: uuid, rank: wholeNumber(0), ...meaningFields });

const matrixCell = v.object({ valueId: uuid, areaId: uuid, mark: oneOf([-1, 0, 1]) });

const anchor = v.object({
  id: uuid,
  kind: oneOf(["people", "places", "activities"]),
  text: textUpTo(TEXT_LIMITS.anchor),
});

const doneFields = { doneAt: v.optional(timestamp), doneLocalDate: v.optional(plainDate) };

const goal = v.object({
  id: uuid,
  title: requiredText(TEXT_LIMITS.goalTitle),
  horizon: oneOf([1, 3, 5]),
  areaId: v.optional(uuid),
  valueIds: v.array(uuid),
  targetDate: v.optional(plainDate),
  status: oneOf(["active", "done", "archived"]),
  createdAt: timestamp,
  ...doneFields,
});

const step = v.object({
  id: uuid,
  goalId: uuid,
  text: requiredText(TEXT_LIMITS.step),
  done: flag,
  order: wholeNumber(0),
  ...doneFields,
});

const note = v.object({ id: uuid, text: prose, createdAt: timestamp, updatedAt: timestamp });

const review = v.object({
  id: uuid,
  createdAt: timestamp,
  localDate: v.optional(plainDate),
  comment: prose,
  snapshot: v.object({
    assessmentId: v.optional(uuid),
    activeGoalIds: v.array(uuid),
    doneStepCount: wholeNumber(0),
    chosenValueIds: v.array(uuid),
  }),
  /** What the review showed when it was saved, so that later edits do not rewrite it. */
  frozen: v.optional(
    v.object({
      assessedOn: v.optional(plainDate),
      areas: v.array(v.object({ id: uuid, name: prose, color: colour, score: v.optional(score) })),
      goals: v.array(
        v.object({ id: uuid, title: prose, doneSteps: wholeNumber(0), steps: wholeNumber(0) }),
      ),
      values: v.array(v.object({ id: uuid, word: prose, meaning: prose })),
    }),
  ),
  /** Present on the review that closes a year. */
  yearEnd: v.optional(v.object({ year: wholeNumber(0), keep: prose, letGo: prose, focus: prose })),
});

/** The schema of one record in each list. */
export const RECORD_SCHEMAS = {
  lifeAreas: lifeArea,
  assessments: assessment,
  questionAnswers: questionAnswer,
  reflections: reflection,
  affirmations: affirmation,
  values: value,
  chosenValues: chosenValue,
  matrixCells: matrixCell,
  anchors: anchor,
  goals: goal,
  steps: step,
  notes: note,
  reviews: review,
};

export type ListName = keyof typeof RECORD_SCHEMAS;
export type CollectionName = ListName | "settings";
type RecordOf<Name extends ListName> = v.InferOutput<(typeof RECORD_SCHEMAS)[Name]>;

export type Settings = v.InferOutput<typeof settingsSchema>;
export type LifeArea = RecordOf<"lifeAreas">;
export type Assessment = RecordOf<"assessments">;
export type QuestionAnswer = RecordOf<"questionAnswers">;
export type Reflection = RecordOf<"reflections">;
export type Affirmation = RecordOf<"affirmations">;
export type Value = RecordOf<"values">;
export type ChosenValue = RecordOf<"chosenValues">;
export type MatrixCell = RecordOf<"matrixCells">;
export type Anchor = RecordOf<"anchors">;
export type Goal = RecordOf<"goals">;
export type Step = RecordOf<"steps">;
export type Note = RecordOf<"notes">;
export type Review = RecordOf<"reviews">;

export type Journal = { readonly settings: Settings } & {
  readonly [Name in ListName]: readonly RecordOf<Name>[];
};

export const LIST_NAMES = Object.keys(RECORD_SCHEMAS) as ListName[];
export const COLLECTION_NAMES: readonly CollectionName[] = ["settings", ...LIST_NAMES];
