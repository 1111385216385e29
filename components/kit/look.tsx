import { createContext, type ReactElement, type ReactNode, use } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { type Look, lookFor } from "@/lib/look/look";
import { gutterFor, WIDTHS } from "@/lib/look/scales";
import { sizeFactor } from "@/lib/look/text-platform";

const LookContext = createContext<Look>(lookFor("dawn", "light"));

export function LookProvider(props: { look: Look; children: ReactNode }): ReactElement {
  return <LookContext value={props.look}>{props.children}</LookContext>;
}

export function useLook(): Look {
  return use(LookContext);
}

/** Makes a hook for styles that depend on the look. Each sheet is built once for each look. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (look: Look) => Styles,
): () => Styles {
  const sheets = new Map<Look, Styles>();
  const sheetFor = (look: Look): Styles => {
    const sheet = sheets.get(look) ?? StyleSheet.create(build(look));
    sheets.set(look, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useLook());
  };
}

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
