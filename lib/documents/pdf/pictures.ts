import { NAME_HEIGHT, namePlace, radiusWithNames, spokesPath } from "@/lib/journal/wheel/geometry";
import type { Slice } from "@/lib/journal/wheel/slices";
import { FIGURE_SIZE, figureOn } from "@/lib/journal/wheel/wedge-figure";
import { wedgeShapes } from "@/lib/journal/wheel/wedge-shapes";
import { TREND_SIZE, trendPaths } from "@/lib/journal/year/trend-geometry";
import { type FigureText, scoreText } from "@/lib/language/figures";
import { areaName } from "@/lib/language/names";
import { inkOn, tinted } from "@/lib/look/colour";

import { type Markup, markup } from "./markup";
import { PAPER_LOOK } from "./page";

// Colour is drawn in SVG, because browsers leave CSS backgrounds out of a print.

const WHITE = "#FFFFFF";
const WHEEL_SIZE = 320;

/** A wheel with no names, of the areas that were rated. With none it is a hollow ring. */
export function wheelShapes(slices: readonly Slice[], size: number, radius = size / 2): Markup {
  const count = slices.length;
  const wedges = slices.map(({ color, score }, index) => {
    const { ghost, fill } = wedgeShapes(index, count, radius, score);
    return markup`<path d="${ghost}" fill="${tinted(WHITE, color, 0.15)}"/><path d="${fill}" fill="${color}"/>`;
  });
  const shapes =
    count === 0
      ? markup`<circle r="${radius - 1}" fill="none" stroke="${PAPER_LOOK.quiet}" stroke-dasharray="1 4"/>`
      : markup`${wedges}<path d="${spokesPath(count, radius)}" stroke="${WHITE}" stroke-width="${Math.max(1, radius / 50)}"/>`;
  return markup`<svg width="${size}" height="${size}" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">${shapes}</svg>`;
}

function wedgeFigures(
  slices: readonly Slice[],
  radius: number,
  show: FigureText = scoreText,
): Markup {
  const figures = slices.map(({ color, score }, index) => {
    const text = show(score);
    const { x, y, inside } = figureOn({ index, count: slices.length, radius, score }, text);
    return markup`<text x="${Math.round(WHEEL_SIZE / 2 + x)}" y="${Math.round(WHEEL_SIZE / 2 + y)}" dy="0.35em" fill="${inside ? inkOn(color) : PAPER_LOOK.strong}">${text}</text>`;
  });
  return markup`<svg class="figure" width="${WHEEL_SIZE}" height="${WHEEL_SIZE}" font-size="${FIGURE_SIZE}" text-anchor="middle">${figures}</svg>`;
}

function namedWheel(slices: readonly Slice[], show?: FigureText): Markup {
  const radius = radiusWithNames(WHEEL_SIZE, slices.length);
  const names = slices.map((slice, index) => {
    const { x, y, width, degrees } = namePlace(index, slices.length, radius);
    const left = Math.round((WHEEL_SIZE - width) / 2 + x);
    const top = Math.round((WHEEL_SIZE - NAME_HEIGHT) / 2 + y);
    return markup`<span dir="auto" style="left:${left}px;top:${top}px;width:${Math.floor(width)}px;transform:rotate(${degrees}deg)">${areaName(slice)}</span>`;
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

export function nameWithDot(area: Pick<Slice, "id" | "name" | "color">): Markup {
  return markup`<svg width="14" height="9"><circle cx="4.5" cy="4.5" r="4.5" fill="${area.color}"/></svg><bdi>${areaName(area)}</bdi>`;
}

export function trendLine(monthly: readonly (number | undefined)[], color: string): Markup {
  const { width, height } = TREND_SIZE;
  const { solid, faint } = trendPaths(monthly);
  return markup`<svg width="${width * 0.75}" height="${height * 0.75}" viewBox="0 0 ${width} ${height}" fill="none" stroke="${color}" stroke-linecap="round" stroke-linejoin="round"><path d="${faint}" stroke-opacity="0.45"/><path d="${solid}" stroke-width="2.2"/></svg>`;
}
