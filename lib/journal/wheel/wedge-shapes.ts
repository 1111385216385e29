import { hollowPath, reachOf, wedgePath } from "./geometry";

/** A rated wedge has a `ghost` and a `fill`. One that was not rated has only an `outline`. */
interface WedgeShapes {
  /** The whole wedge, to be tinted. */
  ghost?: string;
  /** The score, to be filled with the area's colour. */
  fill?: string;
  /** To be stroked thinly, and left hollow. */
  outline?: string;
}

/** A 0 keeps a speck of its colour at the hub. */
const LEAST_DRAWN = 0.6;

/** One wedge's paths, for every wheel on the screen and on paper. */
export function wedgeShapes(
  index: number,
  count: number,
  radius: number,
  score: number | undefined,
): WedgeShapes {
  if (score === undefined) return { outline: hollowPath(index, count, radius) };
  return {
    ghost: wedgePath(index, count, radius),
    fill: wedgePath(index, count, reachOf(Math.max(LEAST_DRAWN, score), radius)),
  };
}
