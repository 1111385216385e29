import type { YearFigures } from "./figures";
import { type Quote, quotesFor } from "./turn-quotes";
import { type Turn, TURN_KINDS, turningPoints, type TurnKind } from "./turning-points";
import { methodForArea } from "../history/methods";
import type { Trend } from "../history/trend";
import type { Journal, Reflection } from "../schema";

export interface TurnStory {
  lead: Turn;
  /** Turns of the same area that would only repeat its chart, and so are told with it. */
  others: Turn[];
  /** The area's year, with the scores that these turns name marked. */
  trend: Omit<Trend, "width" | "height">;
  quotes: readonly Quote[];
  /** Some of the marked scores came from a slider, and some from questions. */
  methodsDiffer: boolean;
}

type Telling = Pick<TurnStory, "lead" | "others">;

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

/** `written` is the year's reflections with words, oldest first. Without it nothing is quoted. */
export function turnStories(
  figures: YearFigures,
  answers: Journal["questionAnswers"],
  written?: readonly Reflection[],
): Map<TurnKind, TurnStory[]> {
  // A line is about no one area, so only the first kind that reaches it quotes it.
  const quotedFor = new Map<string, TurnKind>();
  const tell = ({ lead, others }: Telling): TurnStory => {
    const { id } = lead.row.area;
    const turns = [lead, ...others];
    const marked = turns.flatMap(({ from, low, to }) => [low ?? from, to, from]);
    const methods = marked.map(({ assessment }) => methodForArea(answers, assessment, id));
    const trend = {
      points: figures.assessments.map(({ item, day }) => ({ day, score: item.scores[id] })),
      marked: marked.map(({ day }) => day),
    };
    const quotes = (written ? quotesFor(turns, written) : []).filter(
      (quote) => (quotedFor.get(quote.id) ?? lead.kind) === lead.kind,
    );
    for (const quote of quotes) if (quote.part === "line") quotedFor.set(quote.id, lead.kind);
    const methodsDiffer = new Set(methods).size > 1;
    return { lead, others, trend, quotes, methodsDiffer };
  };
  return new Map([...tellings(figures)].map(([kind, tied]) => [kind, tied.map(tell)]));
}
