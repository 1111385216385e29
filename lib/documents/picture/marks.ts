import type { Point } from "@/lib/journal/wheel/geometry";
import type { FACES } from "@/lib/look/type";

/** A picture's width in its own units, and how many pixels each of those is in the file. */
export const PICTURE_WIDTH = 360;
export const PIXELS_PER_UNIT = 3;

/** An SVG path, drawn from its point. */
export interface ShapeMark extends Point {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: number[];
  opacity?: number;
}

/** One line of text, whose point is half way up its letters. */
export interface TextMark extends Point {
  text: string;
  face: keyof typeof FACES;
  size: number;
  fill: string;
  align: "left" | "center" | "right";
  degrees?: number;
}

export type Mark = ShapeMark | TextMark;

/** How far a text's baseline lies below its point, as a share of its size. */
export const BASELINE = 0.35;

export interface Picture {
  /** The file's name without its ending. Never made of the user's words. */
  name: string;
  /** All that it shows, for a screen reader. */
  label: string;
  height: number;
  /** From the back to the front. */
  marks: Mark[];
}
