import { compareText } from "@/lib/journal/dates";
import type { Assessment, Focus, Journal, Note } from "@/lib/journal/schema";

import type { Dice } from "./invented-dice";
import { AREA_LINES, STEP_LINES } from "./invented-lines";

const GOOD_LINES = AREA_LINES.flatMap(({ goingWell }) => goingWell);

/** On the lowest area. Only a later check-in says how it went. */
function focusOf(dice: Dice, { scores }: Assessment, next?: Assessment): Focus {
  const levels = Object.values(scores);
  const lowest = Math.min(...levels);
  const at = levels.indexOf(lowest);
  const outcome = dice.pick(["happened", "partly", "notThisTime"] as const);
  const done = next && outcome !== "notThisTime";
  return {
    areaId: Object.keys(scores)[at] ?? "",
    want: dice.pick(AREA_LINES[at]?.toChange ?? []),
    hopedScore: Math.min(10, Math.round(lowest) + 2),
    step: {
      text: dice.pick(STEP_LINES),
      done: false,
      ...(done && { done, doneAt: next.createdAt, doneLocalDate: next.localDate }),
    },
    ...(next && { outcome }),
  };
}

/** Gives each assessment a line, a focus and lived values, and writes a moment on its day. */
export function withCheckIns(journal: Journal, dice: Dice): Journal {
  const assessments = journal.assessments.map((assessment, at, all) => ({
    ...assessment,
    line: dice.pick(GOOD_LINES),
    focus: focusOf(dice, assessment, all[at + 1]),
    lived: Object.fromEntries(journal.values.map(({ id }) => [id, 1 + dice.below(5)])),
  }));
  const moments = assessments.map(({ createdAt, localDate }): Note => ({
    id: dice.id(),
    text: dice.pick(GOOD_LINES),
    createdAt,
    updatedAt: createdAt,
    localDate,
    valueId: dice.pick(journal.values).id,
  }));
  const notes = [...journal.notes, ...moments].sort((a, b) =>
    compareText(a.createdAt, b.createdAt),
  );
  return { ...journal, assessments, notes };
}
