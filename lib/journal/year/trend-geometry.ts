// One geometry for an area's trend on the screen and in the PDF.

export const TREND_SIZE = { width: 84, height: 30 } as const;

/** Room for the line's round ends. */
const EDGE = 2;

/** January to December across and 0 to 10 up. A missed month is a gap, and a lone month a dot. */
export function trendPath(monthly: readonly (number | undefined)[]): string {
  const { width, height } = TREND_SIZE;
  return monthly
    .map((score, at) => {
      if (score === undefined) return "";
      const x = EDGE + (at / 11) * (width - 2 * EDGE);
      const y = height - EDGE - (score / 10) * (height - 2 * EDGE);
      const point = `${x.toFixed(1)} ${y.toFixed(1)}`;
      return monthly[at - 1] === undefined ? `M${point}h0.1` : `L${point}`;
    })
    .join("");
}
