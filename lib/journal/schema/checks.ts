import * as v from "valibot";

import { type Problem, problemCoded } from "./fields";
import { type Journal, type ListName, RECORD_SCHEMAS, settingsSchema } from "./index";

export type AnyRecord = Journal[ListName][number];

/** The first thing that is wrong with a record. */
export interface Fault {
  /** The keys that lead to the field. Empty if it is the record itself. */
  path: string[];
  problem: Problem;
}

function problemOf(issue: v.BaseIssue<unknown>): Problem {
  if (issue.input === undefined) return { code: "missing" };
  if (issue.type === "length") return { code: "count", count: Number(issue.requirement) };
  return problemCoded(issue.message) ?? { code: issue.type === "array" ? "list" : "shape" };
}

function faultAgainst(schema: v.GenericSchema, input: unknown): Fault | undefined {
  const issue = v.safeParse(schema, input, { abortEarly: true }).issues?.[0];
  if (!issue) return undefined;
  return { path: issue.path?.map(({ key }) => String(key)) ?? [], problem: problemOf(issue) };
}

export function settingsFault(input: unknown): Fault | undefined {
  return faultAgainst(settingsSchema, input);
}

export function recordFault(list: ListName, input: unknown): Fault | undefined {
  return faultAgainst(RECORD_SCHEMAS[list], input);
}

export function isSoundRecord(list: ListName, input: unknown): input is AnyRecord {
  return v.is(RECORD_SCHEMAS[list], input);
}

/** What no two records of one list may share: the id, or the links of a record that has none. */
export function identityOf(list: ListName, record: AnyRecord): string {
  const fields: Record<string, unknown> = record;
  if (list === "questionAnswers") return `${fields.assessmentId} ${fields.areaId}`;
  if (list === "matrixCells") return `${fields.valueId} ${fields.areaId}`;
  return `${list === "chosenValues" ? fields.valueId : fields.id}`;
}
