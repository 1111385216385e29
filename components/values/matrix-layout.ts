import { TOUCH_SIZE } from "@/lib/look/scales";

export interface MatrixLayout {
  /** How many values stand side by side. The rest are on further pages. */
  perPage: number;
  cellWidth: number;
  /** The width of an area's name beside its cells, or 0 when it stands above them. */
  nameWidth: number;
}

export const CELL_GAP = 4;
const LEAST_NAME_WIDTH = 116;

/** Cells never shrink below a thumb and never scroll sideways, so their headings stay in view. */
export function matrixLayout(width: number, values: number, largeText: boolean): MatrixLayout {
  const room = width + CELL_GAP;
  const pitch = TOUCH_SIZE + CELL_GAP;
  const pages = Math.ceil(values / Math.max(1, Math.floor(room / pitch)));
  const perPage = Math.ceil(values / pages);
  const spare = room - perPage * pitch;
  const beside = !largeText && spare >= LEAST_NAME_WIDTH;
  const nameWidth = beside ? Math.min(spare, width * 0.34) : 0;
  return { perPage, nameWidth, cellWidth: (room - nameWidth) / perPage - CELL_GAP };
}
