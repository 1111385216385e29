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
