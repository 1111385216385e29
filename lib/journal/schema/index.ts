import * as v from "valibot";

import { lifeArea } from "./areas";
import { assessment, questionAnswer } from "./assessments";
import { affirmation, anchor, goal, step } from "./compass";
import { clockTime, flag, oneOf, prose, wholeNumber } from "./fields";
import { note } from "./notes";
import { reflection } from "./reflections";
import { review } from "./reviews";
import { chosenValue, matrixCell, value } from "./values";

export { BODY_SPOTS } from "./reflections";

// Records are checked, never rebuilt, so fields that this release does not know survive.

export const SCHEMA_VERSION = 1;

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
export type Focus = NonNullable<Assessment["focus"]>;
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
