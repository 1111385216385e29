import { dayNumber } from "../dates";
import type { AreaYear, DatedScore, YearFigures } from "./figures";
import { toTenths } from "../wheel/scores";

/** In the order that they are told. */
export const TURN_KINDS = ["wayBack", "rise", "dip"] as const;

export type TurnKind = (typeof TURN_KINDS)[number];

interface Stretch {
  from: DatedScore;
  /** Only a way back has one. */
  low?: DatedScore;
  to: DatedScore;
  /** In tenths. */
  size: number;
}

export interface Turn extends Stretch {
  kind: TurnKind;
  row: AreaYear;
  /** Another area's is as large. */
  tied: boolean;
}

/** The least that counts, in tenths. */
const LEAST: Record<TurnKind, number> = { wayBack: 20, rise: 1, dip: 1 };

function gain(from: DatedScore, to: DatedScore): number {
  return toTenths(to.score) - toTenths(from.score);
}

/** For each score, the highest (or with −1 the lowest) up to it. Of equals, the nearest. */
function extremesSoFar(scores: readonly DatedScore[], sign: 1 | -1): DatedScore[] {
  let extreme: DatedScore | undefined;
  return scores.map((each) => {
    if (!extreme || sign * gain(extreme, each) >= 0) extreme = each;
    return extreme;
  });
}

/** For each score, the largest stretch that ends there, or the way back that has its low there. */
function stretches(kind: TurnKind, scores: readonly DatedScore[]): Stretch[] {
  const starts = extremesSoFar(scores, kind === "rise" ? -1 : 1);
  const returns = kind === "wayBack" && extremesSoFar([...scores].reverse(), 1).reverse();
  return scores.map((each, at) => {
    const from = starts[at] ?? each;
    const size = Math.abs(gain(from, each));
    if (!returns) return { from, to: each, size };
    const to = returns[at] ?? each;
    return { from, low: each, to, size: Math.min(size, gain(each, to)) };
  });
}

function daysLong({ from, to }: Stretch): number {
  return dayNumber(to.day) - dayNumber(from.day);
}

/** The year's way back, rise and dip, where it has them. Areas that tie are all there. */
export function turningPoints({ areas }: YearFigures): Turn[] {
  return TURN_KINDS.flatMap((kind) => {
    const byArea = areas.map((row) => ({ row, all: stretches(kind, row.scores) }));
    const sizes = byArea.flatMap(({ all }) => all.map(({ size }) => size));
    const largest = sizes.reduce((a, b) => Math.max(a, b), LEAST[kind]);
    const turns = byArea.flatMap(({ row, all }) => {
      const [shortest] = all
        .filter(({ size }) => size === largest)
        .sort((a, b) => daysLong(a) - daysLong(b));
      return shortest ? { ...shortest, kind, row } : [];
    });
    return turns.map((turn) => ({ ...turn, tied: turns.length > 1 }));
  });
}
