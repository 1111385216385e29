import * as v from "valibot";

import { memoized } from "../collections";
import { type Journal, type ListName, RECORD_SCHEMAS } from "./index";

type Test = (input: unknown) => boolean;

type Known =
  | { type: "custom"; check: Test }
  | { type: "boolean" }
  | { type: "picklist"; options: unknown[] }
  | { type: "optional"; wrapped: v.GenericSchema }
  | { type: "array"; item: v.GenericSchema }
  | { type: "object"; entries: Record<string, v.GenericSchema> };

function objectTest(entries: Record<string, v.GenericSchema>): Test {
  const fields = Object.entries(entries).map(([key, schema]) => ({ key, holds: testOf(schema) }));
  return (input) =>
    typeof input === "object" &&
    input !== null &&
    fields.every(({ key, holds }) => holds((input as Record<string, unknown>)[key]));
}

const testOf = memoized((schema: v.GenericSchema): Test => {
  const known = "pipe" in schema ? undefined : (schema as unknown as Known);
  switch (known?.type) {
    case "custom":
      return known.check;
    case "boolean":
      return (input) => typeof input === "boolean";
    case "picklist":
      return (input) => known.options.includes(input);
    case "optional": {
      const holds = testOf(known.wrapped);
      return (input) => input === undefined || holds(input);
    }
    case "array": {
      const holds = testOf(known.item);
      return (input) => Array.isArray(input) && input.every(holds);
    }
    case "object":
      return objectTest(known.entries);
    default:
      return (input) => v.is(schema, input);
  }
});

/**
 * The schema's verdict on a list's records, and no reason. A launch checks every record, and
 * valibot would build a copy of each.
 */
export function soundRecordTest(
  list: ListName,
): (input: unknown) => input is Journal[ListName][number] {
  return testOf(RECORD_SCHEMAS[list]) as ReturnType<typeof soundRecordTest>;
}
