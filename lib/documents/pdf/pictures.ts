import {
  NAME_HEIGHT,
  namePlace,
  radiusWithNames,
  reachOf,
  spokesPath,
  wedgePath,
} from "@/lib/journal/wheel/geometry";
import type { Slice } from "@/lib/journal/wheel/slices";
import { FIGURE_SIZE, figureOn } from "@/lib/journal/wheel/wedge-figure";
import { TREND_SIZE, trendPaths } from "@/lib/journal/year/trend-geometry";
import type { FigureText } from "@/lib/language/figures";
import { figureOrDash } from "@/lib/language/figures";
import { inkOn, tinted } from "@/lib/look/colour";

import { type Markup, markup } from "./markup";
import { PAPER_LOOK } from "./page";

// Colour is drawn in SVG, because browsers leave CSS backgrounds out of a print.

const WHITE = "#FFFFFF";
const WHEEL_SIZE = 320;

/** A wheel with no names. With no slices it is an empty disc. */
export function wheelShapes(slices: readonly Slice[], size: number, radius = size / 2): Markup {
  const count = slices.length;
  const wedges = slices.map(({ color, score }, index) => [
    markup`<path d="${wedgePath(index, count, radius)}" fill="${tinted(WHITE, color, 0.15)}"/>`,
    score
      ? markup`<path d="${wedgePath(index, count, reachOf(score, radius))}" fill="${color}"/>`
      : "",
  ]);
  return markup`<svg width="${size}" height="${size}" viewBox="${-size / 2} ${-size / 2} ${size} ${size}"><circle r="${radius}" fill="${PAPER_LOOK.well}"/>${wedges}<path d="${spokesPath(count, radius)}" stroke="${WHITE}" stroke-width="${Math.max(1, radius / 50)}"/></svg>`;
}

function wedgeFigures(slices: readonly Slice[], radius: number, show?: FigureText): Markup {
  const figures = slices.map(({ color, score }, index) => {
    const text = figureOrDash(score, show);
    const { x, y, inside } = figureOn({ index, count: slices.length, radius, score }, text);
    return markup`<text x="${Math.round(WHEEL_SIZE / 2 + x)}" y="${Math.round(WHEEL_SIZE / 2 + y)}" dy="0.35em" fill="${inside ? inkOn(color) : PAPER_LOOK.strong}">${text}</text>`;
  });
  return markup`<svg class="figure" width="${WHEEL_SIZE}" height="${WHEEL_SIZE}" font-size="${FIGURE_SIZE}" text-anchor="middle">${figures}</svg>`;
}

function namedWheel(slices: readonly Slice[], show?: FigureText): Markup {
  const radius = radiusWithNames(WHEEL_SIZE, slices.length);
  const names = slices.map(({ name }, index) => {
    const { x, y, width, degrees } = namePlace(index, slices.length, radius);
    const left = Math.round((WHEEL_SIZE - width) / 2 + x);
    const top = Math.round((WHEEL_SIZE - NAME_HEIGHT) / 2 + y);
    return markup`<span dir="auto" style="left:${left}px;top:${top}px;width:${Math.floor(width)}px;transform:rotate(${degrees}deg)">${name}</span>`;
  });
  return markup`<div class="wheel">${wheelShapes(slices, WHEEL_SIZE, radius)}${wedgeFigures(slices, radius, show)}${names}</div>`;
}

/** A full-size wheel beside a table with a row for each area. */
export function wheelWithRows(
  slices: readonly Slice[],
  rows: readonly Markup[],
  caption: Markup,
  show?: FigureText,
): Markup {
  return markup`<div class="beside whole">${namedWheel(slices, show)}<div>${caption}<table class="areas">${rows}</table></div></div>`;
}

export function areaName({ name, color }: Pick<Slice, "name" | "color">): Markup {
  return markup`<svg width="14" height="9"><circle cx="4.5" cy="4.5" r="4.5" fill="${color}"/></svg><bdi>${name}</bdi>`;
}

export function trendLine(monthly: readonly (number | undefined)[], color: string): Markup {
  const { width, height } = TREND_SIZE;
  const { solid, faint } = trendPaths(monthly);
  return markup`<svg width="${width * 0.75}" height="${height * 0.75}" viewBox="0 0 ${width} ${height}" fill="none" stroke="${color}" stroke-linecap="round" stroke-linejoin="round"><path d="${faint}" stroke-opacity="0.45"/><path d="${solid}" stroke-width="2.2"/></svg>`;
}
