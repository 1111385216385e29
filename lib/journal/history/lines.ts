import type { Assessment, LifeArea } from "../schema";

export interface AreaLine {
  area: LifeArea;
  /** One for each assessment. `undefined` is "not rated". */
  scores: (number | undefined)[];
  /** Which shape its points have, so that colour is not all that tells lines apart. */
  marker: number;
}

/** A line for each area that any of these assessments rates. */
export function areaLines(
  areas: readonly LifeArea[],
  assessments: readonly Assessment[],
): AreaLine[] {
  return areas
    .map((area, marker) => ({
      area,
      marker,
      scores: assessments.map(({ scores }) => scores[area.id]),
    }))
    .filter(({ scores }) => scores.some((score) => score !== undefined));
}

/** Each is drawn from its centre. */
const SHAPES: ((r: number) => string)[] = [
  (r) => `m${-r},0a${r},${r},0,1,0,${2 * r},0a${r},${r},0,1,0,${-2 * r},0z`,
  (r) => `m${-r},${-r}h${2 * r}v${2 * r}h${-2 * r}z`,
  (r) => `m0,${-r}l${r},${2 * r}h${-2 * r}z`,
  (r) => `m0,${-r}l${r},${r}l${-r},${r}l${-r},${-r}z`,
  (r) => `m0,${r}l${r},${-2 * r}h${-2 * r}z`,
  (r) => `m${-r},${-r}l${2 * r},${2 * r}m0,${-2 * r}l${-2 * r},${2 * r}`,
];

export function markerShape(marker: number, radius: number): string {
  return SHAPES[marker % SHAPES.length]?.(radius) ?? "";
}

/** The second round of shapes is hollow. */
export function isHollow(marker: number): boolean {
  return Math.floor(marker / SHAPES.length) % 2 === 1;
}

/** SVG paths for a line, which breaks wherever its area was not rated, and for its points. */
export function linePaths(
  scores: AreaLine["scores"],
  xs: readonly number[],
  yOf: (score: number) => number,
  shape: string,
): { line: string; points: string } {
  let line = "";
  let points = "";
  scores.forEach((score, at) => {
    if (score === undefined) return;
    const place = `${xs[at]?.toFixed(1)} ${yOf(score).toFixed(1)}`;
    line += (scores[at - 1] === undefined ? "M" : "L") + place;
    points += `M${place}${shape}`;
  });
  return { line, points };
}

/** SVG paths for a rule at each of `ys` and an upright at each tick, and for the frame round them. */
export function gridPaths(
  left: number,
  right: number,
  ys: readonly number[],
  ticks: readonly { x: number }[],
): { grid: string; frame: string } {
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const rules = ys.map((y) => `M${left},${y}H${right}`);
  const uprights = ticks.map(({ x }) => `M${x},${top}V${bottom}`);
  return {
    grid: [...rules, ...uprights].join(""),
    frame: `M${left},${top}H${right}V${bottom}H${left}z`,
  };
}
