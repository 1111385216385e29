import { plural, t } from "@lingui/core/macro";

import { goalMetOn } from "@/lib/journal/compass/lookups";
import { targetDistance, type TargetDoubt } from "@/lib/journal/compass/target-date";
import type { Goal, Journal } from "@/lib/journal/schema";

import { dateText } from "./dates";

export function progressText(done: number, total: number): string {
  if (total === 0) return t`No steps`;
  return plural(total, { one: `${done} of # step done`, other: `${done} of # steps done` });
}

export function horizonText(years: Goal["horizon"]): string {
  return plural(years, { one: "#-year goal", other: "#-year goal" });
}

export function goalListName(status: Goal["status"]): string {
  if (status === "active") return t({ message: "Active", context: "list of goals" });
  if (status === "done") return t({ message: "Completed", context: "list of goals" });
  return t({ message: "Archived", context: "list of goals" });
}

function statusWord(status: Goal["status"]): string {
  if (status === "active") return t({ message: "Active", context: "goal" });
  if (status === "done") return t({ message: "Completed", context: "goal" });
  return t({ message: "Archived", context: "goal" });
}

/** "Active", "Completed 6 Jan 2027" or "Archived". */
export function statusText(goal: Goal, steps: Journal["steps"]): string {
  const metOn = goal.status === "done" && goalMetOn(goal, steps);
  if (!metOn) return statusWord(goal.status);
  const date = dateText(metOn);
  return t`Completed ${date}`;
}

/** An active goal's target date. One that has passed is a fact, never a failure. */
export function targetText(targetDate: string, today: string): string {
  const distance = targetDistance(targetDate, today);
  if (distance.kind !== "near") {
    const date = dateText(targetDate, today);
    if (distance.kind === "past") return t`You aimed for ${date}`;
    return t({ message: `By ${date}`, comment: "A goal's target date" });
  }
  const { days } = distance;
  if (days < 2) return days === 0 ? t`By today` : t`By tomorrow`;
  return plural(days, { one: "# day to go", other: "# days to go" });
}

export function doubtText(doubt: TargetDoubt, years: Goal["horizon"]): string {
  if (doubt.kind === "past") return t`That date has passed. Is it the one you meant?`;
  return plural(years, {
    one: "That date is more than a year away. Is it the one you meant?",
    other: "That date is more than # years away. Is it the one you meant?",
  });
}
