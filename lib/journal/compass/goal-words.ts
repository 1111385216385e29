import { STATUS_WORDS } from "@/lib/content/compass";

import { dateText } from "../dates";
import { goalMetOn } from "../lookups";
import type { Goal, Journal } from "../schema";
import { countOf } from "../wording";

export function progressText(done: number, total: number): string {
  return total === 0 ? "No steps" : `${done} of ${countOf(total, "step")} done`;
}

/** "Active", "Completed 6 Jan 2027" or "Archived". */
export function statusText(goal: Goal, steps: Journal["steps"]): string {
  const metOn = goal.status === "done" && goalMetOn(goal, steps);
  return STATUS_WORDS[goal.status] + (metOn ? ` ${dateText(metOn)}` : "");
}
