import { t } from "@lingui/core/macro";

import { toTenths } from "@/lib/journal/wheel/scores";
import type { Slice } from "@/lib/journal/wheel/slices";

import { areaName } from "./names";
import { currentRegion } from "./region";

export type FigureText = (figure: number | undefined) => string;

/** A number to one decimal, with the region's decimal sign. */
function decimalText(figure: number): string {
  return (toTenths(figure) / 10).toFixed(1).replace(".", currentRegion().decimalSeparator);
}

/** "7", "8.3" or "not rated". */
export function scoreText(score: number | undefined): string {
  const isWhole = score !== undefined && toTenths(score) % 10 === 0;
  return isWhole ? String(toTenths(score) / 10) : averageText(score);
}

/** "7.0": an average always has one decimal. */
export function averageText(average: number | undefined): string {
  return average === undefined ? t`not rated` : decimalText(average);
}

/** For a place with no room for "not rated", where a dash tells it from 0. */
export function figureOrDash(score: number | undefined, show: FigureText = scoreText): string {
  return score === undefined ? "–" : show(score);
}

/** "+2", "−0.8" or "0". */
export function changeText(change: number, show: FigureText = scoreText): string {
  return `${change > 0 ? "+" : change < 0 ? "−" : ""}${show(Math.abs(change))}`;
}

/** "up 2", "down 0.8" or "unchanged". */
export function changeWords(change: number, show: FigureText = scoreText): string {
  const amount = show(Math.abs(change));
  return change === 0 ? t`unchanged` : change > 0 ? t`up ${amount}` : t`down ${amount}`;
}

/** "Wheel: Health 8.3, Career 6, Spirit not rated". */
export function describeWheel(slices: readonly Slice[], show: FigureText = scoreText): string {
  const scores = slices.map((slice) => `${areaName(slice)} ${show(slice.score)}`).join(", ");
  return t`Wheel: ${scores}`;
}
