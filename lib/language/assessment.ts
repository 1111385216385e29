import { t } from "@lingui/core/macro";

import { scoreText } from "./figures";

/** How an area's score was reached, and how it stands to last time's if that may be shown. */
export function sliderStatus(given: "slider" | "answers" | undefined, previous?: number): string {
  const score = scoreText(previous);
  if (previous === undefined) {
    return given === "answers" ? t`From your answers` : given ? "" : t`Not touched yet`;
  }
  return given === "answers"
    ? t`From your answers, was ${score}`
    : given
      ? t({ message: `Was ${score}`, comment: "An area's score last time" })
      : t({ message: "Unchanged", comment: "Said of a score" });
}
