import {
  BASELINE,
  type Picture,
  PICTURE_WIDTH,
  PIXELS_PER_UNIT,
  type ShapeMark,
  type TextMark,
} from "@/lib/documents/picture/marks";
import { FACES } from "@/lib/look/type";

export function requiredScale(): undefined {}

/** Paints the marks on a canvas, because an SVG that is turned into an image loses the app's fonts. */
export async function handOverPicture({ name, height, marks }: Picture): Promise<void> {
  await document.fonts.ready;
  const canvas = document.createElement("canvas");
  canvas.width = PICTURE_WIDTH * PIXELS_PER_UNIT;
  canvas.height = height * PIXELS_PER_UNIT;
  const pen = canvas.getContext("2d");
  if (!pen) throw new Error("The picture was not drawn.");
  pen.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
  for (const mark of marks) {
    pen.save();
    pen.translate(mark.x, mark.y);
    if (mark.fill) pen.fillStyle = mark.fill;
    if ("text" in mark) paintText(pen, mark);
    else paintShape(pen, mark);
    pen.restore();
  }
  const link = { href: canvas.toDataURL("image/png"), download: `${name}.png` };
  Object.assign(document.createElement("a"), link).click();
}

function paintText(pen: CanvasRenderingContext2D, mark: TextMark): void {
  pen.rotate(((mark.degrees ?? 0) * Math.PI) / 180);
  pen.font = [`${mark.size}px`, FACES[mark.face]].join(" ");
  pen.textAlign = mark.align;
  pen.textRendering = "geometricPrecision";
  pen.fillText(mark.text, 0, BASELINE * mark.size);
}

function paintShape(pen: CanvasRenderingContext2D, mark: ShapeMark): void {
  const path = new Path2D(mark.d);
  pen.globalAlpha = mark.opacity ?? 1;
  if (mark.fill) pen.fill(path);
  if (!mark.stroke) return;
  pen.strokeStyle = mark.stroke;
  pen.lineWidth = mark.strokeWidth ?? 1;
  pen.setLineDash(mark.strokeDasharray ?? []);
  pen.stroke(path);
}
