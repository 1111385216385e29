export const FEELING_WORDS = [
  "Calm",
  "Hopeful",
  "Proud",
  "Grateful",
  "Tired",
  "Restless",
  "Tense",
  "Heavy",
] as const;

export const INTENSITY_WORDS = ["Faint", "Mild", "Clear", "Strong", "Very strong"] as const;

/** Asks about the next whole score up, which is a smaller question than a 10. */
export function changePrompt(score: number | undefined): string {
  if (score === undefined || score >= 10) return "Is there anything you would change?";
  const next = Math.floor(score) + 1;
  return `What would make this ${next === 8 ? "an" : "a"} ${next}?`;
}
