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

/** The most that a journal may hold, and so a backup too. */
export const LARGEST_JOURNAL_MB = 50;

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

/** What a field should have been. */
export type Problem =
  | { code: "missing" | "shape" | "list" | "id" | "flag" | "choice" | "score" }
  | { code: "colour" | "time" | "date" | "timestamp" }
  | { code: "text" | "requiredText"; max: number }
  | { code: "wholeNumber"; min: number; max: number }
  | { code: "count"; count: number };

const problems = new Map<string, Problem>();

/** Valibot reports only a message, so each check's message is the key to its problem. */
function coded(problem: Problem): string {
  const key = Object.values(problem).join();
  problems.set(key, problem);
  return key;
}

export function problemCoded(message: string): Problem | undefined {
  return problems.get(message);
}

/** One check with no pipe, since a long journal runs these many thousand times. */
function textThat(holds: (text: string) => boolean, problem: Problem): TextSchema {
  return v.custom<string>((input) => typeof input === "string" && holds(input), coded(problem));
}

export function isRecord(input: unknown): input is Record<string, unknown> {
  return typeof input === "object" && input !== null && !Array.isArray(input);
}

export const uuid = textThat((text) => UUID.test(text), { code: "id" });

type FigureSchema = v.CustomSchema<number, string>;

/** The same few ids key every assessment, so each is matched once. */
const soundKeys = new Set<string>();

/** Valibot's `record` alone would pass a list, and passes over a key such as "constructor". */
function isKeyedById(input: unknown): input is Record<string, unknown> {
  return (
    isRecord(input) &&
    Object.keys(input).every((key) => soundKeys.has(key) || (UUID.test(key) && soundKeys.add(key)))
  );
}

/** A launch checks every assessment before it draws, so only a fault is gone through in detail. */
export function byId(figure: FigureSchema): v.GenericSchema<Record<string, number>> {
  const sound = v.custom<Record<string, number>>(() => true);
  const inDetail = v.pipe(
    v.custom<Record<string, number>>(isKeyedById, coded({ code: "shape" })),
    v.record(v.string(), figure),
  );
  return v.lazy((input) =>
    isKeyedById(input) && Object.values(input).every(figure.check) ? sound : inDetail,
  );
}

export const colour = textThat((text) => /^#(?:[\da-f]{3}){1,2}$/i.test(text), { code: "colour" });
export const clockTime = textThat((text) => CLOCK_ONLY.test(text), { code: "time" });
export const plainDate = textThat((text) => DATE_ONLY.test(text) && startsWithRealDate(text), {
  code: "date",
});
export const timestamp = textThat((text) => TIMESTAMP.test(text) && startsWithRealDate(text), {
  code: "timestamp",
});

export const doneFields = { doneAt: v.optional(timestamp), doneLocalDate: v.optional(plainDate) };

export function textUpTo(limit: number): TextSchema {
  return textThat((text) => fitsLimit(text, limit), { code: "text", max: limit });
}

export function requiredText(limit: number): TextSchema {
  return textThat((text) => hasText(text) && fitsLimit(text, limit), {
    code: "requiredText",
    max: limit,
  });
}

export function wholeNumber(min: number, max = Infinity): FigureSchema {
  return v.custom<number, string>(
    (input) => typeof input === "number" && Number.isInteger(input) && input >= min && input <= max,
    coded({ code: "wholeNumber", min, max }),
  );
}

export const prose = textUpTo(TEXT_LIMITS.prose);
export const flag = v.boolean(coded({ code: "flag" }));
export const score = v.custom<number, string>(
  (input) => typeof input === "number" && input >= 0 && input <= 10,
  coded({ code: "score" }),
);

export function oneOf<const Options extends readonly (string | number)[]>(
  options: Options,
): v.PicklistSchema<Options, string> {
  return v.picklist(options, coded({ code: "choice" }));
}
