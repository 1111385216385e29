import { plural, t } from "@lingui/core/macro";

import { LARGEST_JOURNAL_MB, type Problem } from "@/lib/journal/schema/fields";
import type { FileRefusal, WrongField } from "@/lib/journal/schema/file-refusal";

import { fieldName } from "./backup-fields";
import { collectionsText } from "./collections";
import { isolated } from "./names";

/** "Goals, entry 3, title". */
function placeOf({ collection, record, area, path }: WrongField): string {
  const entry = record && t({ message: `entry ${record}`, comment: "A record's place in a list" });
  return [collectionsText([collection]), entry, area && isolated(area), fieldName(path)]
    .filter(Boolean)
    .join(", ");
}

function problemText(place: string, problem: Problem): string {
  switch (problem.code) {
    case "missing":
      return t`${place}: this is missing.`;
    case "shape":
    case "id":
      return t`${place}: this is not as Wheel Life wrote it.`;
    case "list":
      return t`${place}: this must be a list.`;
    case "choice":
      return t`${place}: this is not one of the choices.`;
    case "flag":
      return t`${place}: this must be true or false.`;
    case "colour":
      return t`${place}: this must be a colour such as #1FA172.`;
    case "time":
      return t`${place}: this must be a time such as 19:00.`;
    case "date":
      return t`${place}: this must be a real date such as 2026-01-31.`;
    case "timestamp":
      return t`${place}: this must be a real date and time such as 2026-01-31T19:00:00Z.`;
    case "score":
      return t`${place}: this must be a number from 0 to 10.`;
    case "count": {
      const { count } = problem;
      return t`${place}: there must be exactly ${count}.`;
    }
    case "wholeNumber": {
      const { min, max } = problem;
      return max === Infinity
        ? t`${place}: this must be a whole number of ${min} or more.`
        : t`${place}: this must be a whole number from ${min} to ${max}.`;
    }
    case "text": {
      const { max } = problem;
      return t`${place}: this must be text of at most ${plural(max, { one: "# character", other: "# characters" })}.`;
    }
    case "requiredText": {
      const { max } = problem;
      return t`${place}: this must be text of 1 to ${plural(max, { one: "# character", other: "# characters" })}.`;
    }
  }
}

export function fileRefusalText(refusal: FileRefusal): string {
  const megabytes = LARGEST_JOURNAL_MB;
  switch (refusal.cause) {
    case "fileTooLarge":
      return t`The file is over ${megabytes} MB.`;
    case "journalTooLarge":
      return t`Its journal would be over ${megabytes} MB.`;
    case "settingsTooLarge":
      return t`Its settings are too large.`;
    case "notText":
      return t`The file is not text that Wheel Life can read. If another program saved it again, use the original.`;
    case "empty":
      return t`The file is empty.`;
    case "cutShort":
      return t`The file is cut short, or its text is damaged.`;
    case "foreign":
      return t`The file is not from Wheel Life. It may be another app's.`;
    case "newer":
      return t`The file is from a newer version of Wheel Life. Update the app to open it.`;
    case "noVersion":
      return t`The file's version number is missing or damaged.`;
    case "noDate":
      return t`The date of the export is missing, or is not a real date and time.`;
    case "noData":
      return t`The file holds no journal.`;
    case "tooDeep":
      return t`The file has lists nested more deeply than any backup does.`;
    case "collectionMissing":
      return problemText(collectionsText([refusal.collection]), { code: "missing" });
    case "repeated": {
      const { record, first } = refusal;
      const list = collectionsText([refusal.collection]);
      return t`${list}: entry ${record} repeats entry ${first}.`;
    }
    case "wrongField":
      return problemText(placeOf(refusal), refusal.problem);
  }
}
