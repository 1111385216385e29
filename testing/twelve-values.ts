import type { Journal } from "@/lib/journal/schema";
import { acceptRanking } from "@/lib/journal/values/choosing";

import { edited, TWELVE_AREAS, withPro } from "./journals";

const WORDS =
  "Honesty Kindness Curiosity Courage Rest Responsibility Joy Sustainability Play Family Calm Nature";

/** The largest matrix: Pro, twelve values and twelve areas. */
export function twelveByTwelve(journal: Journal): Journal {
  return edited(withPro({ ...journal, lifeAreas: TWELVE_AREAS }), acceptRanking, WORDS.split(" "));
}
