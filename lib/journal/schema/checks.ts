import * as v from "valibot";

import { type Journal, type ListName, RECORD_SCHEMAS, settingsSchema } from "./index";

/** What is wrong with a record, as "`field` `problem`": "title" "is missing". */
export interface Fault {
  field: string;
  problem: string;
}

function faultAgainst(schema: v.GenericSchema, input: unknown): Fault | undefined {
  const issue = v.safeParse(schema, input, { abortEarly: true }).issues?.[0];
  if (!issue) return undefined;
  const field = v.getDotPath(issue) ?? "";
  if (issue.input === undefined) return { field, problem: "is missing" };
  if (issue.message.startsWith("must")) return { field, problem: issue.message };
  return { field, problem: issue.type === "array" ? "must be a list" : "must be a record" };
}

export function settingsFault(input: unknown): Fault | undefined {
  return faultAgainst(settingsSchema, input);
}

export function recordFault(list: ListName, input: unknown): Fault | undefined {
  return faultAgainst(RECORD_SCHEMAS[list], input);
}

/** What no two records of one list may share: the id, or the links of a record that has none. */
export function identityOf(list: ListName, record: Journal[ListName][number]): string {
  const fields: Record<string, unknown> = record;
  if (list === "questionAnswers") return `${fields.assessmentId} ${fields.areaId}`;
  if (list === "matrixCells") return `${fields.valueId} ${fields.areaId}`;
  return `${list === "chosenValues" ? fields.valueId : fields.id}`;
}
