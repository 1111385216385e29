import { compareText, dayNumber, dayOf } from "../dates";
import type { DatedScore } from "./figures";
import type { Turn } from "./turning-points";
import type { Assessment, Reflection } from "../schema";
import { hasText } from "../schema/fields";

/** In the order that one day's are told. */
const PARTS = ["line", "goingWell", "toChange", "focus"] as const;

export interface Quote {
  id: string;
  day: string;
  part: (typeof PARTS)[number];
  text: string;
}

/** Of two as near, the later: a reflection follows the score that it is about. */
function nearest(written: readonly Reflection[], { day }: DatedScore): Reflection | undefined {
  const target = dayNumber(day);
  const after = written.find((each) => dayOf(each) > day);
  const before = written.findLast((each) => dayOf(each) <= day);
  if (!before || !after) return before ?? after;
  return target - dayNumber(dayOf(before)) < dayNumber(dayOf(after)) - target ? before : after;
}

function quoteOf(from: Reflection | Assessment, part: Quote["part"], text?: string): Quote[] {
  return hasText(text) ? [{ id: from.id + part, day: dayOf(from), part, text }] : [];
}

/** Past this many days, a reflection on the area says less of a score than its month's line does. */
const A_MONTH = 31;

/** The words nearest a score. Of a reflection: at a high what went well, at a low what was wanted. */
function quoteAt(
  end: DatedScore,
  isHigh: boolean,
  areaId: string,
  written: readonly Reflection[],
): Quote[] {
  const { assessment } = end;
  const { focus, line } = assessment;
  const reflection = nearest(written, end);
  const halves = (["toChange", "goingWell"] as const).flatMap((part) =>
    reflection ? quoteOf(reflection, part, reflection[part]) : [],
  );
  const distance = ({ day, part }: Quote): number =>
    part === "line" ? A_MONTH : Math.abs(dayNumber(day) - dayNumber(end.day));
  return [
    ...(isHigh ? halves.reverse() : halves),
    ...(focus?.areaId === areaId ? quoteOf(assessment, "focus", focus.want) : []),
    ...quoteOf(assessment, "line", line),
  ]
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, 1);
}

/** What was written nearest each end, oldest first. A way back's ends are its low and its return. */
export function quotesFor(turns: readonly Turn[], written: readonly Reflection[]): Quote[] {
  const all = turns.flatMap(({ kind, from, low, to, row: { area } }) => {
    const [bottom, top] = kind === "dip" ? [to, from] : [low ?? from, to];
    const own = written.filter(({ areaId }) => areaId === area.id);
    return [...quoteAt(bottom, false, area.id, own), ...quoteAt(top, true, area.id, own)];
  });
  return [...new Map(all.map((quote) => [quote.id, quote])).values()].sort(
    (a, b) => compareText(a.day, b.day) || PARTS.indexOf(a.part) - PARTS.indexOf(b.part),
  );
}
