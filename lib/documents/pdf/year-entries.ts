import { openingOf } from "@/lib/journal/text/opening";
import type { Slice } from "@/lib/journal/wheel/slices";
import type { NamedFeeling } from "@/lib/journal/year/feelings";
import type { GoalYear } from "@/lib/journal/year/goals";
import type { ToldMonth } from "@/lib/journal/year/month-words";
import type { FocusYear } from "@/lib/journal/year/story";
import type { TurnStory } from "@/lib/journal/year/turn-stories";
import type { ValueYear } from "@/lib/journal/year/value-years";
import { dayText } from "@/lib/language/dates";
import { feelingWord } from "@/lib/language/feelings";
import { outcomeText } from "@/lib/language/focus";
import { dotted } from "@/lib/language/names";
import {
  methodsCaveat,
  turnDays,
  turnHeadline,
  turnLine,
  turnPassages,
  turnTitle,
} from "@/lib/language/turning-points";
import { valueWord } from "@/lib/language/value-words";
import {
  feelingPlaces,
  focusLabel,
  focusScores,
  focusStepText,
  goalYearTitle,
  hopeBesideText,
  hopesKey,
  livedText,
  momentLabel,
  monthLabel,
  timesNamedText,
  valueChangeText,
  valueMeanings,
  wordlessMonthText,
  yearProgressText,
} from "@/lib/language/year-story";

import { hint, inPairs, passage, stepTable } from "./blocks";
import { bodyFigure, livedRings, trendChart } from "./charts";
import { type Markup, markup } from "./markup";
import { nameWithDot, wheelShapes, wheelWithRows } from "./pictures";

export function monthEntry(month: ToldMonth): Markup {
  const words = month.words
    ? passage({ text: openingOf(month.words.text) })
    : markup`<p class="lead">${wordlessMonthText(month)}</p>`;
  return markup`<div class="pictured">${wheelShapes(month.slices, 60)}<div>${hint(monthLabel(month))}${words}</div></div>`;
}

/** For each kind of turn, the first area in full. Those that tie with it add only what is new. */
export function turnEntries(kinds: readonly (readonly TurnStory[])[]): Markup[] {
  const firsts = kinds.flatMap((tied) => tied.slice(0, 1));
  const quoted = new Set(firsts.flatMap(turnPassages).map(({ id }) => id));
  const briefly = (told: TurnStory): Markup => {
    const { lead } = told;
    const fresh = turnPassages(told).filter(({ id }) => !quoted.has(id));
    for (const { id } of fresh) quoted.add(id);
    return markup`<div class="barred" style="border-color:${lead.row.area.color}">${hint(dotted(turnTitle(lead), turnDays(lead)))}<p><b>${turnHeadline(lead)}</b></p>${fresh.map(passage)}</div>`;
  };
  return kinds.flatMap(([first, ...rest]) =>
    first ? [turnEntry(first), ...inPairs(rest.map(briefly))] : [],
  );
}

function turnEntry(told: TurnStory): Markup {
  const { lead, others, trend } = told;
  const notes = [
    ...others.map((turn) => dotted(turnLine(turn), turnDays(turn))),
    methodsCaveat(told),
  ];
  const heading = markup`${hint(dotted(turnTitle(lead), turnDays(lead)))}<h3 class="large">${turnHeadline(lead)}</h3>`;
  const chart = markup`<div class="chart">${trendChart(trend, lead.row.area.color)}${notes.map(hint)}</div>`;
  return markup`<div class="turn">${heading}<div class="pictured">${chart}<div>${turnPassages(told).map(passage)}</div></div></div>`;
}

export function focusEntry(focus: FocusYear): Markup {
  const { area, want, outcome } = focus;
  const went = outcome && markup`<b>${outcomeText(outcome)}</b> `;
  return markup`<div class="barred" style="border-color:${area.color}">${hint(focusLabel(focus))}${passage({ text: want })}${hint(focusStepText(focus))}${hint([went, focusScores(focus)])}</div>`;
}

export function goalEntry(goalYear: GoalYear): Markup {
  const steps = goalYear.steps.map(({ item, day }) => ({
    text: item.text,
    done: true,
    day: dayText(day),
  }));
  return markup`<h3>${goalYearTitle(goalYear)}</h3>${hint(yearProgressText(steps.length, goalYear.metOn))}${stepTable(steps)}`;
}

export function valueEntry(told: ValueYear): Markup {
  const { value, lived, moments } = told;
  const closeness = lived && [hint(livedText(lived.average)), livedRings(lived.months)];
  const words = [
    ...valueMeanings(told),
    ...moments.map((moment) => ({ label: momentLabel(moment), text: moment.text })),
  ];
  return markup`<div class="pictured top"><div class="chart"><h3 class="large">${valueWord(value)}</h3>${hint(valueChangeText(told))}${closeness}</div><div>${words.map(passage)}</div></div>`;
}

export function feelingEntry(named: NamedFeeling): Markup {
  return markup`<div class="pictured">${bodyFigure(named)}<div><h3>${feelingWord(named.feeling)}</h3><p class="lead">${timesNamedText(named)}</p>${feelingPlaces(named).map(hint)}</div></div>`;
}

export function hopesEntry(title: string, hopes: readonly Slice[]): Markup {
  const rows = hopes
    .filter(({ earlier }) => earlier !== undefined)
    .map(
      (slice) =>
        markup`<tr><th>${nameWithDot(slice)}</th><td class="mark hint">${hopeBesideText(slice)}</td></tr>`,
    );
  return wheelWithRows(hopes, rows, markup`<h3>${title}</h3>${hint(hopesKey())}`);
}
