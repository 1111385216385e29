import { markerShape } from "@/lib/journal/history/lines";
import type { Slice } from "@/lib/journal/wheel/slices";
import { areaName, isolated } from "@/lib/language/names";
import type { Look } from "@/lib/look/look";

import { fitted, widthOf, wrapped } from "./fitting";
import { type Mark, type Picture, PICTURE_WIDTH, type TextMark } from "./marks";

export const MARGIN = 26;
export const INNER_WIDTH = PICTURE_WIDTH - 2 * MARGIN;
export const MIDDLE = PICTURE_WIDTH / 2;

/** A strip across a picture. Its marks are placed from its own top. */
type Band = Pick<Picture, "height" | "marks">;

export function space(height: number): Band {
  return { height, marks: [] };
}

/** Centred, on as many lines as it needs. */
export function paragraph(text: string, style: Pick<TextMark, "face" | "size" | "fill">): Band {
  const lines = wrapped(text, INNER_WIDTH, style.size);
  const pitch = style.size + 7;
  return {
    height: lines.length * pitch,
    marks: lines.map((line, at) => {
      return { ...style, text: isolated(line), x: MIDDLE, y: (at + 0.5) * pitch, align: "center" };
    }),
  };
}

/** A figure at the end of an area's row, this far in from the right. */
type RowFigure = Pick<TextMark, "text" | "fill"> & { inset: number };

const ROW = { height: 21, size: 11.5, indent: 14, gap: 20 };

/** Each area's colour and whole name, in two columns if they all fit. `room` is for the figures. */
export function areaKey(
  slices: readonly Slice[],
  look: Look,
  room = 0,
  figuresOf: (slice: Slice) => RowFigure[] = () => [],
): Band {
  const half = (INNER_WIDTH - ROW.gap) / 2;
  const taken = ROW.indent + room;
  const abreast = slices.every((slice) => widthOf(areaName(slice), ROW.size) <= half - taken);
  const width = abreast ? half : INNER_WIDTH;
  const rows = Math.ceil(slices.length / (abreast ? 2 : 1));
  const marks = slices.flatMap((slice, at): Mark[] => {
    const x = MARGIN + Math.floor(at / rows) * (half + ROW.gap);
    const y = ((at % rows) + 0.5) * ROW.height;
    const { text, size } = fitted(areaName(slice), width - taken, ROW.size, 0);
    const name = { text: isolated(text), size, fill: look.soft };
    return [
      { x: x + 4, y, d: `M0 0${markerShape(0, 4)}`, fill: slice.color },
      { ...name, x: x + ROW.indent, y, face: "strong", align: "left" },
      ...figuresOf(slice).map(({ inset, ...figure }): TextMark => {
        return { ...figure, x: x + width - inset, y, face: "figure", size: 11, align: "right" };
      }),
    ];
  });
  return { height: rows * ROW.height, marks };
}

/** The bands one under another, between a heading and the app's name, on the look's ground. */
export function framed(look: Look, title: string, caption: string, body: readonly Band[]): Band {
  const bands = [
    space(24),
    paragraph(title, { face: "heading", size: 28, fill: look.accent }),
    paragraph(caption, { face: "text", size: 12.5, fill: look.soft }),
    space(8),
    ...body,
    space(10),
    paragraph("Wheel Life", { face: "heading", size: 11, fill: look.quiet }),
    space(16),
  ];
  let height = 0;
  const marks: Mark[] = [];
  for (const band of bands) {
    for (const mark of band.marks) marks.push({ ...mark, y: mark.y + height });
    height += Math.ceil(band.height);
  }
  const ground = { x: 0, y: 0, d: `M0 0H${PICTURE_WIDTH}V${height}H0z`, fill: look.ground };
  return { height, marks: [ground, ...marks] };
}
