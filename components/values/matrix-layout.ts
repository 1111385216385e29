import { TOUCH_SIZE } from "@/lib/look/scales";

export interface MatrixLayout {
  /** How many values stand side by side. The rest are on further pages. */
  perPage: number;
  cellWidth: number;
  /** The width of an area's name beside its cells, or 0 when it stands above them. */
  nameWidth: number;
}

const LEAST_NAME_WIDTH = 116;

/** Cells never shrink below a thumb and never scroll sideways, so their headings stay in view. */
export function matrixLayout(width: number, values: number, largeText: boolean): MatrixLayout {
  const pages = Math.ceil(values / Math.max(1, Math.floor(width / TOUCH_SIZE)));
  const perPage = Math.ceil(values / pages);
  const spare = width - perPage * TOUCH_SIZE;
  const beside = !largeText && spare >= LEAST_NAME_WIDTH;
  const nameWidth = beside ? Math.min(spare, width * 0.34) : 0;
  return { perPage, nameWidth, cellWidth: (width - nameWidth) / perPage };
}
