import { dayNumber, yearOf } from "../dates";
import { PLANS } from "../pro/plans";
import type { Goal } from "../schema";

const NEAR_DAYS = 14;

type Aim = Pick<Goal, "horizon" | "targetDate">;

export type TargetDistance = { kind: "past" | "far" } | { kind: "near"; days: number };

export function targetDistance(targetDate: string, today: string): TargetDistance {
  if (targetDate < today) return { kind: "past" };
  const days = dayNumber(targetDate) - dayNumber(today);
  return days <= NEAR_DAYS ? { kind: "near", days } : { kind: "far" };
}

export type TargetDoubt =
  | { kind: "past" }
  /** `fits` is the shortest horizon that reaches the date, if any does. */
  | { kind: "beyondHorizon"; fits?: Goal["horizon"] };

/** Why a date that is being set may be a slip. One that the form left as it was is not queried. */
export function targetDoubt(aim: Aim, saved: Aim, today: string): TargetDoubt | undefined {
  const { horizon, targetDate } = aim;
  if (targetDate === undefined) return undefined;
  const isNewDate = targetDate !== saved.targetDate;
  if (targetDate < today) return isNewDate ? { kind: "past" } : undefined;
  const reaches = (years: number): boolean =>
    targetDate <= `${yearOf(today) + years}${today.slice(4)}`;
  if (reaches(horizon) || (!isNewDate && horizon === saved.horizon)) return undefined;
  return { kind: "beyondHorizon", fits: PLANS.pro.horizons.find(reaches) };
}
