import type { NamedFeeling } from "./feelings";
import { markerShape } from "../history/lines";

// One small figure for the screen and the PDF, on which a feeling's body spots are marked.

export const BODY = {
  width: 72,
  height: 96,
  outline:
    "M30 28a14 14 0 1 1 12 0v5q0 5 7 6l9 2q10 3 11 14l2 32q0 5-5 5t-6-5l-3-25-2 33H17l-2-33-3 25q-1 5-6 5t-5-5l2-32q1-11 11-14l9-2q7-1 7-6z",
} as const;

const CENTRES = new Map([
  ["head", ["36 15"]],
  ["throat", ["36 36"]],
  ["shoulders", ["15 49", "57 49"]],
  ["chest", ["36 57"]],
  ["stomach", ["36 81"]],
]);

const LARGEST_RADIUS = 9;

/** A disc on each spot, whose area is the share of the times that the feeling was felt there. */
export function spotsPath({ spots, count: total }: NamedFeeling): string {
  const discs = spots.flatMap(({ spot, count }) => {
    const radius = Math.round(LARGEST_RADIUS * Math.sqrt(count / total) * 2) / 2;
    const disc = markerShape(0, radius);
    return (CENTRES.get(spot) ?? []).map((centre) => `M${centre}${disc}`);
  });
  return discs.join("");
}
