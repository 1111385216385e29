import { dayNumber, monthsBefore } from "../dates";
import type { DatedAssessment } from "../history/assessments";

export interface Pair {
  earlier: DatedAssessment;
  later: DatedAssessment;
}

export const SIDES = ["earlier", "later"] as const;

/** The ids in a link. Either may be missing, unknown or out of order. */
export interface PairRequest {
  from?: string;
  to?: string;
}

/**
 * Always two different assessments, in date order, or nothing when there are not two. `to` defaults
 * to the latest and `from` to the one before `to`.
 */
export function pairFor(
  assessments: readonly DatedAssessment[],
  { from, to }: PairRequest,
): Pair | undefined {
  const toAt = assessments.findIndex(({ id }) => id === to);
  const fromAt = assessments.findIndex(({ id }) => id === from);
  const one = toAt < 0 ? assessments.length - 1 : toAt;
  const neighbour = one === 0 ? 1 : one - 1;
  const other = fromAt < 0 || fromAt === one ? neighbour : fromAt;
  const earlier = assessments[Math.min(one, other)];
  const later = assessments[Math.max(one, other)];
  return earlier && later && { earlier, later };
}

export function canCompare(
  assessments: readonly DatedAssessment[],
  { id }: DatedAssessment,
): boolean {
  return assessments.length > 1 && assessments.findLastIndex((each) => each.id === id) >= 0;
}

export type RequestFault = "missing" | "same" | "outOfOrder";

/** Why the pair that shows is not the one that was asked for. */
export function requestFault(
  { earlier, later }: Pair,
  request: PairRequest,
): RequestFault | undefined {
  const { from, to } = request;
  if ([from, to].some((id) => id && id !== earlier.id && id !== later.id)) return "missing";
  if (from && from === to) return "same";
  return from === later.id && to === earlier.id ? "outOfOrder" : undefined;
}

export function otherSide(side: keyof Pair): keyof Pair {
  return side === "earlier" ? "later" : "earlier";
}

/**
 * The pair with `picked` on the side that it was picked for. If that passes the other side, its
 * neighbour takes the other's place. Nothing if it has no neighbour there.
 */
export function pairWith(
  assessments: readonly DatedAssessment[],
  pair: Pair,
  side: keyof Pair,
  picked: DatedAssessment,
): Pair | undefined {
  const at = assessments.indexOf(picked);
  const otherAt = assessments.indexOf(pair[otherSide(side)]);
  const earlier = side === "earlier" ? picked : assessments[Math.min(otherAt, at - 1)];
  const later = side === "later" ? picked : assessments[Math.max(otherAt, at + 1)];
  return earlier && later && { earlier, later };
}

export type PresetName = "previous" | "quarter" | "year" | "first";

/** The nearest to `months` before `day`, if it is within `slack` days of that. */
function nearestTo(
  candidates: readonly DatedAssessment[],
  day: string,
  months: number,
  slack: number,
): DatedAssessment | undefined {
  const target = monthsBefore(day, months);
  const at = candidates.findLastIndex((assessment) => assessment.day <= target);
  const around = candidates.slice(Math.max(0, at), at + 2);
  const distances = around.map((assessment) =>
    Math.abs(dayNumber(assessment.day) - dayNumber(target)),
  );
  return around[distances.lastIndexOf(Math.min(slack, ...distances))];
}

/** Each preset's earlier assessment, counted back from `later`, if one is near its date. */
export function presetsFor(
  assessments: readonly DatedAssessment[],
  later: DatedAssessment,
): Record<PresetName, DatedAssessment | undefined> {
  const before = assessments.slice(0, assessments.lastIndexOf(later));
  return {
    previous: before.at(-1),
    quarter: nearestTo(before, later.day, 3, 45),
    year: nearestTo(before, later.day, 12, 92),
    first: before[0],
  };
}
