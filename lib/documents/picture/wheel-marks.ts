import {
  arcPath,
  namePlace,
  type Point,
  radiusWithNames,
  reachOf,
  spokesPath,
} from "@/lib/journal/wheel/geometry";
import type { Slice } from "@/lib/journal/wheel/slices";
import { FIGURE_SIZE, figureOn } from "@/lib/journal/wheel/wedge-figure";
import { wedgeShapes } from "@/lib/journal/wheel/wedge-shapes";
import { figureOrDash } from "@/lib/language/figures";
import { areaName, isolated } from "@/lib/language/names";
import { inkOn, tinted } from "@/lib/look/colour";
import type { Look } from "@/lib/look/look";

import { fitted } from "./fitting";
import type { ShapeMark, TextMark } from "./marks";

/** The side of the square that holds a full-size wheel and its names. */
export const WHEEL_SIZE = 340;

interface PlacedWheel {
  slices: readonly Slice[];
  centre: Point;
  radius: number;
  look: Look;
}

export function fullSizeWheel(slices: readonly Slice[], centre: Point, look: Look): PlacedWheel {
  return { slices, centre, radius: radiusWithNames(WHEEL_SIZE, slices.length), look };
}

/** The wedges, with any earlier scores over them. A wheel of no areas is a dotted ring. */
export function wheelShapes({ slices, centre, radius, look }: PlacedWheel): ShapeMark[] {
  const count = slices.length;
  if (count === 0)
    return [
      { ...centre, d: arcPath(0, 1, radius - 1), stroke: look.quiet, strokeDasharray: [1, 4] },
    ];
  const arcs = slices.map(({ earlier }, index) =>
    earlier === undefined ? "" : arcPath(index, count, Math.max(4, reachOf(earlier, radius))),
  );
  return [
    ...slices.flatMap(({ color, score }, index) => {
      const { ghost = "", fill = "", outline = "" } = wedgeShapes(index, count, radius, score);
      return [
        { d: ghost, fill: tinted(look.ground, color, 0.15) },
        { d: fill, fill: color },
        { d: outline, stroke: color },
      ];
    }),
    { d: spokesPath(count, radius), stroke: look.ground, strokeWidth: Math.max(1.2, radius / 46) },
    { d: arcs.join(""), stroke: look.ground, strokeWidth: 3.5, opacity: 0.45 },
    { d: arcs.join(""), stroke: look.strong, strokeWidth: 1.8, strokeDasharray: [4, 3.5] },
  ].flatMap((shape) => (shape.d ? { ...centre, ...shape } : []));
}

/** A name that is not `whole` was shortened to fit. */
export function rimNames(wheel: PlacedWheel): (TextMark & { whole: boolean })[] {
  const { slices, centre, radius, look } = wheel;
  return slices.map((slice, index) => {
    const { x, y, width, degrees } = namePlace(index, slices.length, radius);
    const place = { x: centre.x + x, y: centre.y + y, degrees };
    const name = fitted(areaName(slice), width, width < 100 ? 10.5 : 12, 9);
    return {
      ...place,
      ...name,
      text: isolated(name.text),
      face: "strong",
      fill: look.soft,
      align: "center",
    };
  });
}

export function wedgeFigures({ slices, centre, radius, look }: PlacedWheel): TextMark[] {
  return slices.map(({ color, score }, index) => {
    const text = figureOrDash(score);
    const { x, y, inside } = figureOn({ index, count: slices.length, radius, score }, text);
    const fill = inside ? inkOn(color) : look.strong;
    const place = { x: centre.x + x, y: centre.y + y };
    return { ...place, text, fill, face: "figure", size: FIGURE_SIZE, align: "center" };
  });
}
