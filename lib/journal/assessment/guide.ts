import { scoreText } from "@/lib/language/figures";

import type { LifeArea } from "../schema";
import { hasText } from "../schema/fields";

// What stands beside an area while it is being rated.

/** The user's own picture of a 10, if they wrote one. */
export function ownTen({ vision }: Pick<LifeArea, "vision">): string | undefined {
  return hasText(vision) ? `Your 10: ${vision.trim()}` : undefined;
}

/** How a slider stands to last time. An untouched one starts from a rounded score, so it may differ. */
export function sliderStatus(score: number, touched: boolean, previous?: number): string {
  if (previous === undefined) return touched ? "" : "Not touched yet";
  const was = `Was ${scoreText(previous)}`;
  if (touched) return was;
  return previous === score ? "Unchanged" : `Not touched · ${was}`;
}
