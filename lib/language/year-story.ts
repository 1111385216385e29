import { plural, t } from "@lingui/core/macro";

import { dayOf } from "@/lib/journal/dates";
import type { Reflection } from "@/lib/journal/schema";
import { hasText } from "@/lib/journal/schema/fields";
import type { GoalYear } from "@/lib/journal/year/goals";
import type { Move } from "@/lib/journal/year/moves";
import type { ValueChange } from "@/lib/journal/year/value-changes";

import { scoreText } from "./figures";
import { dayText } from "./year";

// What the screen and the PDF say of what moved in a year: its areas, goals and values.

export function moveTitle({ change }: Move, moves: readonly Move[]): string {
  const shared = moves.filter((move) => move.change === change).length > 1;
  if (change > 0) return shared ? t`Joint largest rise` : t`Largest rise`;
  return shared ? t`Joint largest dip` : t`Largest dip`;
}

export function moveSentence({ first, last, methodsDiffer }: Move): string {
  const [firstScore, firstDate] = [scoreText(first.score), dayText(first.day)];
  const [lastScore, lastDate] = [scoreText(last.score), dayText(last.day)];
  const move = t`From ${firstScore} (${firstDate}) to ${lastScore} (${lastDate}).`;
  if (!methodsDiffer) return move;
  return [move, t`One was rated with sliders and the other by questions.`].join(" ");
}

/** Says so when there is no rise, or no dip, to name. */
export function missingMoveSentence(moves: readonly Move[]): string | undefined {
  const rose = moves.some(({ change }) => change > 0);
  const dipped = moves.some(({ change }) => change < 0);
  if (rose) return dipped ? undefined : t`No area's last score is lower than its first.`;
  return dipped
    ? t`No area's last score is higher than its first.`
    : t`No area's last score is different from its first.`;
}

/** The parts of a reflection that have words in them, each labelled with its day. */
export function reflectionParts(reflection: Reflection): { label: string; text: string }[] {
  const date = dayText(dayOf(reflection));
  return [
    { label: `${date} · ${t`Going well`}`, text: reflection.goingWell },
    { label: `${date} · ${t`Want to change`}`, text: reflection.toChange },
  ].filter(({ text }) => hasText(text));
}

/** "Taken up on 3 Mar · Let go on 9 Oct". */
export function valueChangeText({ turns }: ValueChange): string {
  return turns
    .map(({ turn, day }) => {
      const date = dayText(day);
      return turn === "takenUp" ? t`Taken up on ${date}` : t`Let go on ${date}`;
    })
    .join(" · ");
}

export function goalYearTitle({ goal }: GoalYear): string {
  return goal?.title ?? t`Other steps`;
}

/** What one year did for a goal: "Met on 3 Mar · 4 steps done". */
export function yearProgressText(steps: number, metOn?: string): string {
  const date = metOn && dayText(metOn);
  return [
    date && t({ message: `Met on ${date}`, comment: "A goal that was reached" }),
    steps > 0 && plural(steps, { one: "# step done", other: "# steps done" }),
  ]
    .filter(Boolean)
    .join(" · ");
}
