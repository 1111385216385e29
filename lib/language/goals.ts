import { STATUS_WORDS } from "@/lib/content/compass";
import { goalMetOn } from "@/lib/journal/compass/lookups";
import type { Goal, Journal } from "@/lib/journal/schema";
import { countOf } from "@/lib/journal/wording";

import { dateText } from "./dates";

export function progressText(done: number, total: number): string {
  return total === 0 ? "No steps" : `${done} of ${countOf(total, "step")} done`;
}

/** "Active", "Completed 6 Jan 2027" or "Archived". */
export function statusText(goal: Goal, steps: Journal["steps"]): string {
  const metOn = goal.status === "done" && goalMetOn(goal, steps);
  return STATUS_WORDS[goal.status] + (metOn ? ` ${dateText(metOn)}` : "");
}
