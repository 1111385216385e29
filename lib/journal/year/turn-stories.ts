import { dayNumber, dayOf } from "../dates";
import type { DatedScore, YearFigures } from "./figures";
import { type Turn, TURN_KINDS, turningPoints, type TurnKind } from "./turning-points";
import { methodForArea } from "../history/methods";
import type { Trend } from "../history/trend";
import type { Journal, Reflection } from "../schema";
import { hasText } from "../schema/fields";

/** One half of a reflection. */
interface Quote {
  reflection: Reflection;
  part: "goingWell" | "toChange";
}

export interface TurnStory {
  lead: Turn;
  /** Turns of the same area that would only repeat its chart, and so are told with it. */
  others: Turn[];
  /** The area's year, with the scores that these turns name marked. */
  trend: Omit<Trend, "width" | "height">;
  /** What was written nearest each end, oldest first. A way back's ends are its low and its return. */
  quotes: readonly Quote[];
  /** Some of the marked scores came from a slider, and some from questions. */
  methodsDiffer: boolean;
}

type Telling = Pick<TurnStory, "lead" | "others">;

/** Of two as near, the later: a reflection follows the score that it is about. */
function nearest(written: readonly Reflection[], { day }: DatedScore): Reflection | undefined {
  const target = dayNumber(day);
  const after = written.find((each) => dayOf(each) > day);
  const before = written.findLast((each) => dayOf(each) <= day);
  if (!before || !after) return before ?? after;
  return target - dayNumber(dayOf(before)) < dayNumber(dayOf(after)) - target ? before : after;
}

/** At the high end what was going well, and at the low end what was wanted, or else the other half. */
function quotesFor(turns: readonly Turn[], written: readonly Reflection[]): Quote[] {
  const wanted = turns.flatMap(({ kind, from, low, to }) => {
    const [bottom, top] = kind === "dip" ? [to, from] : [low ?? from, to];
    return [
      { reflection: nearest(written, bottom), part: "toChange" },
      { reflection: nearest(written, top), part: "goingWell" },
    ] as const;
  });
  return written.flatMap((reflection) => {
    const asked = wanted.filter((each) => each.reflection === reflection);
    return (["goingWell", "toChange"] as const)
      .filter((part) => asked.some((each) => each.part === part || !hasText(reflection[each.part])))
      .filter((part) => hasText(reflection[part]))
      .map((part) => ({ reflection, part }));
  });
}

/** How far a way back fell and rose in all. Ways back that tie can differ in this. */
function swing({ from, low, to }: Turn): number {
  return low ? from.score + to.score - 2 * low.score : 0;
}

/** Each kind's tied turns, led by an area that no earlier kind led with. */
function tellings(figures: YearFigures): Map<TurnKind, Telling[]> {
  const all = turningPoints(figures);
  const byKind = new Map<TurnKind, Telling[]>();
  for (const kind of TURN_KINDS) {
    const leading = new Map([...byKind.values()].map(([first]) => [first?.lead.row, first]));
    const tied = all.filter((turn) => turn.kind === kind);
    const [first] = tied.filter(({ row }) => !leading.has(row)).sort((a, b) => swing(b) - swing(a));
    if (first)
      byKind.set(
        kind,
        [...new Set([first, ...tied])].map((lead) => ({ lead, others: [] })),
      );
    else for (const turn of tied) leading.get(turn.row)?.others.push(turn);
  }
  return byKind;
}

/** `written` is the year's reflections that have words in them, oldest first. */
export function turnStories(
  figures: YearFigures,
  written: readonly Reflection[],
  answers: Journal["questionAnswers"],
): Map<TurnKind, TurnStory[]> {
  const tell = ({ lead, others }: Telling): TurnStory => {
    const { id } = lead.row.area;
    const turns = [lead, ...others];
    const marked = turns.flatMap(({ from, low, to }) => [low ?? from, to, from]);
    const methods = marked.map(({ assessment }) => methodForArea(answers, assessment, id));
    const trend = {
      points: figures.assessments.map(({ item, day }) => ({ day, score: item.scores[id] })),
      marked: marked.map(({ day }) => day),
      from: `${figures.year}-01-01`,
      to: `${figures.year}-12-31`,
    };
    const own = written.filter(({ areaId }) => areaId === id);
    const methodsDiffer = new Set(methods).size > 1;
    return { lead, others, trend, quotes: quotesFor(turns, own), methodsDiffer };
  };
  return new Map([...tellings(figures)].map(([kind, tied]) => [kind, tied.map(tell)]));
}
