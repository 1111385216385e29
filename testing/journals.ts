import { readFileSync } from "node:fs";

import { type Edit, type EditContext, runEdit } from "@/lib/journal/edits/edit";
import type { Assessment, Journal, LifeArea } from "@/lib/journal/schema";
import { BLANK_JOURNAL, DEFAULT_AREAS } from "@/lib/journal/schema/blank";
import { AREA_COLOURS } from "@/lib/look/palettes";

/** Just after onboarding. */
export const NEW_JOURNAL: Journal = {
  ...BLANK_JOURNAL,
  settings: { ...BLANK_JOURNAL.settings, onboarded: true },
  lifeAreas: DEFAULT_AREAS,
};

export function withPro(journal: Journal, isPro = true): Journal {
  return { ...journal, settings: { ...journal.settings, isPro } };
}

/** An invented journal from 2024 to 2026 with ten areas and seven values, without Pro. */
export function threeYears(): Journal {
  return withPro(JSON.parse(readFileSync("testing/fixtures/three-years.json", "utf8")).data, false);
}

export function testId(number: number): string {
  return `aaaaaaaa-0000-4000-8000-${String(number).padStart(12, "0")}`;
}

/** Scores are in wheel order; `undefined` leaves an area unrated. */
export function assessmentOn(
  localDate: string,
  scores: readonly (number | undefined)[],
  areas: readonly LifeArea[] = DEFAULT_AREAS,
): Assessment {
  return {
    id: testId(Number(localDate.replaceAll("-", ""))),
    createdAt: `${localDate}T12:00:00.000Z`,
    localDate,
    mode: "slider",
    scores: Object.fromEntries(
      areas.flatMap(({ id }, at) => (scores[at] === undefined ? [] : [[id, scores[at]]])),
    ),
  };
}

/** The hardest wheel to lay out: twelve areas with long names in several scripts. */
export const TWELVE_AREAS: readonly LifeArea[] = [
  "Health of body, mind and sleep",
  "Career and unpaid caring work",
  "WWWWWWWWWWWWWWWWWWWWWWWWWWWWWW",
  "العلاقات والحب والقرب من الناس",
  "家族と友人と近所の人たちとの大切なつながりを育てること",
  "Persönlichkeitsentwicklung",
  "Fun 🎉 & Recreation 🧗 outdoors",
  "சுற்றுச்சூழல் மற்றும் வீடு",
  "Spirit",
  "Making things with my own hand",
  "Духовная жизнь и внутренний ми",
  "Community and neighbourhood",
].map((name, order) => ({
  id: DEFAULT_AREAS[order]?.id ?? testId(order),
  name,
  color: AREA_COLOURS[order]?.color ?? "#808080",
  order,
  active: true,
  isDefault: order < 8,
}));

let idsMade = 1_000_000_000;

export function contextOn(localDate = "2027-01-06"): EditContext {
  return { now: { at: `${localDate}T12:00:00.000Z`, localDate }, newId: () => testId(++idsMade) };
}

/** The journal after an edit. Throws if the edit is refused. */
export function edited<Input>(
  journal: Journal,
  edit: Edit<Input>,
  input: Input,
  localDate?: string,
): Journal {
  const result = runEdit(journal, edit, input, contextOn(localDate));
  if ("refused" in result) throw new Error(`Refused: ${JSON.stringify(result)}`);
  return { ...journal, ...result.changes };
}

/** A journal as plain JSON under each collection's key, with the local store agreeing about Pro. */
export function storageEntries(journal: Journal): Record<string, string> {
  const all = { ...journal, "local-store": { owned: journal.settings.isPro, outcome: "success" } };
  return Object.fromEntries(
    Object.entries(all).map(([name, value]) => [`wheel-life:${name}`, JSON.stringify(value)]),
  );
}
