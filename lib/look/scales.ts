export const CORNERS = { small: 10, control: 14, card: 20, sheet: 28, pill: 999 } as const;

/** Between the lines of one thing, between rows, inside a card, between sections. */
export const GAPS = { tight: 4, row: 8, loose: 12, inset: 16, section: 24 } as const;

/** The least height and width of anything that can be touched. */
export const TOUCH_SIZE = 44;

/** From `rail` the tabs stand at the left; from `columns` a page may have two columns. */
export const WIDTHS = { rail: 600, columns: 900 } as const;

export function gutterFor(windowWidth: number): number {
  return windowWidth >= WIDTHS.columns ? 36 : windowWidth >= WIDTHS.rail ? 28 : 18;
}
