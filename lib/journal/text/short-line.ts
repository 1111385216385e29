import { oneLine } from "./one-line";
import { cutTo } from "./opening";
import { fitsLimit } from "../schema/fields";

/** The start of a text on one line of at most `limit` characters, ending at a word if it can. */
export function shortLine(text: string, limit: number): string {
  const line = oneLine(text);
  if (fitsLimit(line, limit)) return line;
  return `${cutTo(line, limit - 1).replace(/[.,]? \S{0,20}$/, "")}…`;
}
