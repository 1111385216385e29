import {
  arcPath,
  NAME_HEIGHT,
  namePlace,
  radiusWithNames,
  reachOf,
  spokesPath,
} from "@/lib/journal/wheel/geometry";
import type { Slice } from "@/lib/journal/wheel/slices";
import { FIGURE_SIZE, figureOn } from "@/lib/journal/wheel/wedge-figure";
import { wedgeShapes } from "@/lib/journal/wheel/wedge-shapes";
import { figureOrDash, type FigureText, scoreText } from "@/lib/language/figures";
import { areaName } from "@/lib/language/names";
import { inkOn, tinted } from "@/lib/look/colour";

import { type Content, type Markup, markup } from "./markup";
import { PAPER_LOOK } from "./page";

// Colour is drawn in SVG, because browsers leave CSS backgrounds out of a print.

const WHITE = "#FFFFFF";
const WHEEL_SIZE = 320;

/** A wheel with no names. With no areas it is a hollow ring. */
export function wheelShapes(slices: readonly Slice[], size: number, radius = size / 2): Markup {
  const count = slices.length;
  const wedges = slices.map(({ color, score }, index) => {
    const { ghost, fill, outline } = wedgeShapes(index, count, radius, score);
    if (outline) return markup`<path d="${outline}" fill="none" stroke="${color}"/>`;
    return markup`<path d="${ghost}" fill="${tinted(WHITE, color, 0.15)}"/><path d="${fill}" fill="${color}"/>`;
  });
  // An earlier 0 still gets a small arc, or it would read as "not rated".
  const arcs = slices.flatMap(({ earlier }, index) =>
    earlier === undefined ? [] : arcPath(index, count, Math.max(4, reachOf(earlier, radius))),
  );
  const dashes =
    arcs.length > 0 &&
    markup`<path d="${arcs}" fill="none" stroke="${PAPER_LOOK.strong}" stroke-width="1.5" stroke-dasharray="4 3.5"/>`;
  const shapes =
    count === 0
      ? markup`<circle r="${radius - 1}" fill="none" stroke="${PAPER_LOOK.quiet}" stroke-dasharray="1 4"/>`
      : markup`${wedges}<path d="${spokesPath(count, radius)}" stroke="${WHITE}" stroke-width="${Math.max(1, radius / 50)}"/>`;
  return markup`<svg width="${size}" height="${size}" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">${shapes}${dashes}</svg>`;
}

function wedgeFigures(slices: readonly Slice[], size: number, show?: FigureText): Markup {
  const radius = radiusWithNames(size, slices.length);
  const figures = slices.map(({ color, score, earlier }, index) => {
    const text = figureOrDash(score, show);
    const { x, y, inside } = figureOn(
      { index, count: slices.length, radius, score, earlier },
      text,
    );
    return markup`<text x="${Math.round(size / 2 + x)}" y="${Math.round(size / 2 + y)}" dy="0.35em" stroke="${inside ? color : "none"}" fill="${inside ? inkOn(color) : PAPER_LOOK.strong}">${text}</text>`;
  });
  return markup`<svg class="figure" width="${size}" height="${size}" stroke-width="5" paint-order="stroke" font-size="${FIGURE_SIZE}" text-anchor="middle">${figures}</svg>`;
}

export function namedWheel(slices: readonly Slice[], size: number, show?: FigureText): Markup {
  const radius = radiusWithNames(size, slices.length);
  const names = slices.map((slice, index) => {
    const { x, y, width, degrees } = namePlace(index, slices.length, radius);
    const left = Math.round((size - width) / 2 + x);
    const top = Math.round((size - NAME_HEIGHT) / 2 + y);
    return markup`<span dir="auto" style="left:${left}px;top:${top}px;width:${Math.floor(width)}px;transform:rotate(${degrees}deg)">${areaName(slice)}</span>`;
  });
  return markup`<div class="wheel">${wheelShapes(slices, size, radius)}${wedgeFigures(slices, size, show)}${names}</div>`;
}

/** A full-size wheel beside a table with a row for each area. */
export function wheelWithRows(
  slices: readonly Slice[],
  rows: readonly Markup[],
  caption: Content,
  show?: FigureText,
): Markup {
  return markup`<div class="beside whole">${namedWheel(slices, WHEEL_SIZE, show)}<div>${caption}<table class="areas">${rows}</table></div></div>`;
}

export function nameWithDot(area: Pick<Slice, "id" | "name" | "color">): Markup {
  return markup`<svg width="14" height="9"><circle cx="4.5" cy="4.5" r="4.5" fill="${area.color}"/></svg><bdi>${areaName(area)}</bdi>`;
}

export function scoreRows(slices: readonly Slice[]): Markup[] {
  return slices.map(
    (slice) =>
      markup`<tr><th>${nameWithDot(slice)}</th><td class="figure">${scoreText(slice.score)}</td></tr>`,
  );
}
