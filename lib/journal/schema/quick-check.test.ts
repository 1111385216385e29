import { readFileSync } from "node:fs";

import { recordFault } from "./checks";
import { LIST_NAMES } from "./index";
import { soundRecordTest } from "./quick-check";

const { data } = JSON.parse(readFileSync("testing/fixtures/version-1/backup.json", "utf8"));
const ODD = [undefined, null, "", "text", -1, 1, 2.5, 11, true, [], [null], {}, "2026-02-30"];

/** The value with one thing in it, at any depth, replaced by each odd value in turn. */
function mutants(value) {
  if (typeof value !== "object") return ODD;
  const inner = Object.entries(value).flatMap(([key, held]) =>
    mutants(held).map((odd) => Object.assign(structuredClone(value), { [key]: odd })),
  );
  return [...ODD, ...inner];
}

test.each(LIST_NAMES)("the quick check of %s agrees with the schema on every field", (list) => {
  const records = JSON.parse(JSON.stringify(data[list].flatMap(mutants)));
  const sound = records.filter((record) => !recordFault(list, record));
  expect(records.filter(soundRecordTest(list))).toEqual(sound);
  expect(sound.length).toBeLessThan(records.length);
  expect(data[list].every(soundRecordTest(list))).toBe(true);
});
