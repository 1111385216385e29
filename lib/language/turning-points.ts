import { t } from "@lingui/core/macro";

import type { YearStory } from "@/lib/journal/year/story";
import type { TurnStory } from "@/lib/journal/year/turn-stories";
import type { Turn, TurnKind } from "@/lib/journal/year/turning-points";

import { dayText } from "./dates";
import { scoreText } from "./figures";
import { areaName, isolated, nameList } from "./names";
import { sourceName } from "./year-story";

function kindName(kind: TurnKind): string {
  if (kind === "rise") return t`Largest rise`;
  if (kind === "dip") return t`Largest dip`;
  return t({ message: "The way back", comment: "An area's score fell, and then recovered" });
}

export function turnTitle({ kind, tied }: Turn): string {
  if (!tied || kind === "wayBack") return kindName(kind);
  return kind === "rise" ? t`Joint largest rise` : t`Joint largest dip`;
}

/** "2 to 9" or "9 to 2.5 to 8". */
function turnScores(turn: Turn): string {
  const [from, to] = [scoreText(turn.from.score), scoreText(turn.to.score)];
  if (!turn.low) return t({ message: `${from} to ${to}`, comment: "A score, and a later one" });
  const low = scoreText(turn.low.score);
  return t({ message: `${from} to ${low} to ${to}`, comment: "Three scores, in order of time" });
}

/** "Largest dip: Career, 9 to 2.5, 7 Feb – 5 Apr". */
export function turnLabel(turn: Turn): string {
  return `${kindName(turn.kind)}: ${areaName(turn.row.area)}, ${turnScores(turn)}, ${turnDays(turn)}`;
}

export function turnHeadline(turn: Turn): string {
  const area = isolated(areaName(turn.row.area));
  const [from, to] = [scoreText(turn.from.score), scoreText(turn.to.score)];
  if (turn.kind === "rise") return t`${area} rose from ${from} to ${to}.`;
  if (!turn.low) return t`${area} went from ${from} to ${to}.`;
  const low = scoreText(turn.low.score);
  return t`${area} went down to ${low}, and came back to ${to}.`;
}

/** "7 Feb – 5 Apr – 6 Dec". */
export function turnDays({ from, low, to }: Turn): string {
  return [from, low, to].flatMap((end) => (end ? dayText(end.day) : [])).join(" – ");
}

/** For a turn that is told under another of its area: "Largest dip: 8 to 3". */
export function turnLine(turn: Turn): string {
  const [label, value] = [turnTitle(turn), turnScores(turn)];
  return t`${label}: ${value}`;
}

/** "Chart: 5 Jan, 8; 7 Feb, 4". */
export function describeScores({ scores }: Turn["row"]): string {
  const lines = scores.map(({ day, score }) => `${dayText(day)}, ${scoreText(score)}`).join("; ");
  return t`Chart: ${lines}`;
}

export function methodsCaveat({ methodsDiffer }: TurnStory): string | undefined {
  return methodsDiffer ? t`Rated partly with sliders, and partly by questions.` : undefined;
}

export function turnPassages({ quotes }: TurnStory): { id: string; label: string; text: string }[] {
  return quotes.map(({ id, day, part, text }) => ({
    id,
    label: `${sourceName(part)} · ${dayText(day)}`,
    text,
  }));
}

/** For a year in which nothing rose: what held. Areas that were rated only once say nothing. */
export function steadySentence({ turns, figures }: YearStory): string | undefined {
  const repeated = figures.areas.filter(({ scores }) => scores.length > 1);
  if (repeated.length === 0 || turns.has("wayBack") || turns.has("rise")) return undefined;
  if (!turns.has("dip")) return t`Every score held steady.`;
  const steady = repeated.filter((row) => row.scores.every(({ score }) => score === row.average));
  const areas = nameList(steady.map(({ area }) => isolated(areaName(area))));
  return areas ? t`Held steady: ${areas}.` : t`The scores went down, and you kept checking in.`;
}
