import * as v from "valibot";

/** The longest text of each kind, in characters as `countCharacters` counts them. */
export const TEXT_LIMITS = {
  areaName: 30,
  valueWord: 30,
  affirmation: 200,
  anchor: 120,
  goalTitle: 120,
  step: 120,
  line: 140,
  prose: 50_000,
} as const;

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Unicode code points after trimming: the one measure that counters and the schema share. */
export function countCharacters(text: string): number {
  return text.trim().replace(SURROGATE_PAIR, "_").length;
}

export function fitsLimit(text: string, limit: number): boolean {
  return text.length <= limit || countCharacters(text) <= limit;
}

export function hasText(text: string | undefined): text is string {
  return text !== undefined && /\S/.test(text);
}

const DAYS_IN_MONTH = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** Checked by arithmetic because parsing a `Date` is slow on Hermes. */
function startsWithRealDate(text: string): boolean {
  const day = Number(text.slice(8, 10));
  if (day <= 28) return true;
  const month = Number(text.slice(5, 7));
  const year = Number(text.slice(0, 4));
  const leap = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return day <= (month === 2 && !leap ? 28 : (DAYS_IN_MONTH[month - 1] ?? 0));
}

const DATE = /\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])/.source;
const CLOCK = /(?:[01]\d|2[0-3]):[0-5]\d/.source;
const DATE_ONLY = new RegExp(`^${DATE}$`);
const CLOCK_ONLY = new RegExp(`^${CLOCK}$`);
const TIMESTAMP = new RegExp(`^${DATE}T${CLOCK}(?::[0-5]\\d(?:\\.\\d{1,9})?)?(?:Z|[+-]${CLOCK})$`);
const UUID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i;

type TextSchema = v.GenericSchema<string>;

/** One check with no pipe, since a long journal runs these many thousand times at launch. */
function textThat(holds: (text: string) => boolean, message: string): TextSchema {
  return v.custom<string>((input) => typeof input === "string" && holds(input), message);
}

export const uuid = textThat((text) => UUID.test(text), "must be a UUID");

/** Valibot's `record` alone would pass a list, and passes over a key such as "constructor". */
function isKeyedById(input: unknown): boolean {
  const isRecord = typeof input === "object" && input !== null && !Array.isArray(input);
  return isRecord && Object.keys(input).every((key) => UUID.test(key));
}

export function byId(figure: v.GenericSchema<number>): v.GenericSchema<Record<string, number>> {
  return v.pipe(
    v.custom<Record<string, number>>(isKeyedById, "must be scores by area id"),
    v.record(v.string(), figure),
  );
}

export const colour = textThat(
  (text) => /^#(?:[\da-f]{3}){1,2}$/i.test(text),
  "must be a colour such as #1FA172",
);
export const clockTime = textThat((text) => CLOCK_ONLY.test(text), "must be a time such as 19:00");
export const plainDate = textThat(
  (text) => DATE_ONLY.test(text) && startsWithRealDate(text),
  "must be a real date such as 2026-01-31",
);
export const timestamp = textThat(
  (text) => TIMESTAMP.test(text) && startsWithRealDate(text),
  "must be a real date and time such as 2026-01-31T19:00:00Z",
);

export const doneFields = { doneAt: v.optional(timestamp), doneLocalDate: v.optional(plainDate) };

export function textUpTo(limit: number): TextSchema {
  return textThat((text) => fitsLimit(text, limit), `must be text of at most ${limit} characters`);
}

export function requiredText(limit: number): TextSchema {
  return textThat(
    (text) => hasText(text) && fitsLimit(text, limit),
    `must be text of 1 to ${limit} characters`,
  );
}

export function wholeNumber(min: number, max = Infinity): v.GenericSchema<number> {
  return v.custom<number>(
    (input) => typeof input === "number" && Number.isInteger(input) && input >= min && input <= max,
    `must be a whole number ${max === Infinity ? `of ${min} or more` : `from ${min} to ${max}`}`,
  );
}

export const prose = textUpTo(TEXT_LIMITS.prose);
export const flag = v.boolean("must be true or false");
export const score = v.custom<number>(
  (input) => typeof input === "number" && input >= 0 && input <= 10,
  "must be a number from 0 to 10",
);

export function oneOf<const Options extends readonly (string | number)[]>(
  options: Options,
): v.PicklistSchema<Options, string> {
  return v.picklist(options, `must be one of ${options.join(", ")}`);
}
