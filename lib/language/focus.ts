import { t } from "@lingui/core/macro";

import type { Focus } from "@/lib/journal/schema";

import { scoreText } from "./figures";

export function outcomeText(outcome: NonNullable<Focus["outcome"]>): string {
  switch (outcome) {
    case "happened":
      return t({ message: "It happened", context: "how a focus went" });
    case "partly":
      return t({ message: "Partly", context: "how a focus went" });
    case "notThisTime":
      return t({ message: "Not this time", context: "how a focus went" });
  }
}

export function hopeText(hopedScore: number): string {
  const score = scoreText(hopedScore);
  return t`Hoping for ${score}`;
}
