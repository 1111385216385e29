// One geometry for an area's trend on the screen and in the PDF.

export const TREND_SIZE = { width: 84, height: 30 } as const;

/** Room for the line's round ends. */
const EDGE = 2.5;
/** A tiny ring, which the stroke fills into a dot. */
const DOT = "m-1,0a1,1,0,0,0,2,0a1,1,0,0,0-2,0";

/**
 * January to December across, and 0 to 10 up. `solid` joins neighbouring months and marks a lone
 * one with a dot. `faint` leads the eye across the months that were missed.
 */
export function trendPaths(monthly: readonly (number | undefined)[]): {
  solid: string;
  faint: string;
} {
  const { width, height } = TREND_SIZE;
  const paths = { solid: "", faint: "" };
  let last: string | undefined;
  for (const [at, score] of monthly.entries()) {
    if (score === undefined) continue;
    const x = EDGE + (at / 11) * (width - 2 * EDGE);
    const y = height - EDGE - (score / 10) * (height - 2 * EDGE);
    const point = `${x.toFixed(1)} ${y.toFixed(1)}`;
    if (monthly[at - 1] === undefined) {
      paths.solid += `M${point}${monthly[at + 1] === undefined ? DOT : ""}`;
      if (last) paths.faint += `M${last}L${point}`;
    } else {
      paths.solid += `L${point}`;
    }
    last = point;
  }
  return paths;
}
