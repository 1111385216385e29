import { BUILT_IN_GROUPS } from "./value-words";

// What the paywall's invented examples are made of.

/** A year from January, with a digit for each of the eight default areas. */
export const EXAMPLE_MONTHS = [
  "58485436",
  "56584536",
  "45554425",
  "35545325",
  "46546436",
  "56656546",
  "67667546",
  "77677686",
  "76687667",
  "87587757",
  "77698767",
  "87798787",
];

export const EXAMPLE_VALUES = BUILT_IN_GROUPS.flatMap(({ words }) => words.slice(0, 2));

/** Four more areas, named with words that are translated already. */
export const EXAMPLE_AREAS = BUILT_IN_GROUPS.slice(0, 4).map(({ words }) => words[4]);
