// Scores are worked in whole tenths and rounded once, so no figure shows binary rounding error.

export function toTenths(score: number): number {
  return Math.round(score * 10);
}

/** `total / count` to the nearest whole number, halves up. Neither is ever negative. */
function roundedQuotient(total: number, count: number): number {
  return Math.floor((2 * total + count) / (2 * count));
}

/** The mean to one decimal, or nothing when there are no scores. */
export function meanScore(scores: readonly number[]): number | undefined {
  if (scores.length === 0) return undefined;
  const total = scores.reduce((sum, score) => sum + toTenths(score), 0);
  return roundedQuotient(total, scores.length) / 10;
}

/** Maps answers from 1 to 5 onto 0 to 10: 5, 5 and 3 give 8.3. */
export function scoreFromAnswers(answers: readonly number[]): number {
  const aboveFloor = answers.reduce((sum, answer) => sum + answer - 1, 0);
  return roundedQuotient(aboveFloor * 25, answers.length) / 10;
}

/** Later minus earlier, between the figures as shown. */
export function scoreChange(before: number, after: number): number {
  return (toTenths(after) - toTenths(before)) / 10;
}
