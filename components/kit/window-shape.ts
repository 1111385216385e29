import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";

import { gutterFor, WIDTHS } from "@/lib/look/scales";
import { sizeFactor } from "@/lib/look/text-platform";

export const RAIL_WIDTH = 96;

/** True inside `FullScreen`. */
export const WithoutTabs = createContext(false);

interface WindowShape {
  width: number;
  height: number;
  hasRail: boolean;
  hasColumns: boolean;
  gutter: number;
  /** The width of a page's content, and of one column of a `wide` page. */
  pageWidth: number;
  columnWidth: number;
  /** The text size, as a multiple of the usual. */
  textScale: number;
  /** Text is large enough that things side by side should stack. */
  largeText: boolean;
}

export const PAGE_WIDTHS = { normal: 720, wide: 1120 } as const;

/** Worked out from the window and not measured, so that a page is right in its first frame. */
export function useWindowShape(): WindowShape {
  const { width, height, fontScale } = useWindowDimensions();
  const withoutTabs = use(WithoutTabs);
  const hasRail = width >= WIDTHS.rail;
  const hasColumns = width >= WIDTHS.columns;
  const gutter = gutterFor(width);
  const room = width - (hasRail && !withoutTabs ? RAIL_WIDTH : 0) - 2 * gutter;
  const pageWidth = Math.min(room, PAGE_WIDTHS.normal);
  const columnWidth = hasColumns ? (Math.min(room, PAGE_WIDTHS.wide) - gutter) / 2 : pageWidth;
  const textScale = fontScale * sizeFactor;
  const largeText = textScale >= 1.4;
  return {
    width,
    height,
    hasRail,
    hasColumns,
    gutter,
    pageWidth,
    columnWidth,
    textScale,
    largeText,
  };
}
