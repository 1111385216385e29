import { dayNumber } from "../dates";
import type { CheckIn } from "../history/check-ins";
import { monthsBefore } from "../history/months";

export interface Pair {
  earlier: CheckIn;
  later: CheckIn;
}

export const SIDES = ["earlier", "later"] as const;

/** The ids in a link. Either may be missing, unknown or out of order. */
export interface PairRequest {
  from?: string;
  to?: string;
}

/**
 * Always two different check-ins, in date order, or nothing when there are not two. `to` defaults
 * to the latest and `from` to the one before `to`.
 */
export function pairFor(checkIns: readonly CheckIn[], { from, to }: PairRequest): Pair | undefined {
  const toAt = checkIns.findIndex(({ id }) => id === to);
  const fromAt = checkIns.findIndex(({ id }) => id === from);
  const one = toAt < 0 ? checkIns.length - 1 : toAt;
  const neighbour = one === 0 ? 1 : one - 1;
  const other = fromAt < 0 || fromAt === one ? neighbour : fromAt;
  const earlier = checkIns[Math.min(one, other)];
  const later = checkIns[Math.max(one, other)];
  return earlier && later && { earlier, later };
}

/** Why the pair that shows is not the one that was asked for. */
export function requestNotice({ earlier, later }: Pair, request: PairRequest): string | undefined {
  const { from, to } = request;
  if ([from, to].some((id) => id && id !== earlier.id && id !== later.id)) {
    return "An assessment that you asked for isn't here, so another is shown in its place.";
  }
  return from && from === to
    ? "An assessment can't be compared with itself, so it is shown beside its neighbour."
    : undefined;
}

export type PresetName = "previous" | "quarter" | "year" | "first";

/** The nearest to `months` before `day`, if it is within `slack` days of that. */
function nearestTo(
  candidates: readonly CheckIn[],
  day: string,
  months: number,
  slack: number,
): CheckIn | undefined {
  const target = monthsBefore(day, months);
  const at = candidates.findLastIndex((checkIn) => checkIn.day <= target);
  const around = candidates.slice(Math.max(0, at), at + 2);
  const distances = around.map((checkIn) => Math.abs(dayNumber(checkIn.day) - dayNumber(target)));
  return around[distances.lastIndexOf(Math.min(slack, ...distances))];
}

/** Each preset's earlier check-in, counted back from `later`. One with none near its date has none. */
export function presetsFor(
  checkIns: readonly CheckIn[],
  later: CheckIn,
): Record<PresetName, CheckIn | undefined> {
  const before = checkIns.slice(0, checkIns.lastIndexOf(later));
  return {
    previous: before.at(-1),
    quarter: nearestTo(before, later.day, 3, 45),
    year: nearestTo(before, later.day, 12, 92),
    first: before[0],
  };
}
