import { t } from "@lingui/core/macro";

import type { Review } from "@/lib/journal/schema";
import type { PageId } from "@/lib/journal/year/chapters";
import { averageWheel, type YearFigures } from "@/lib/journal/year/figures";
import { monthsToTell } from "@/lib/journal/year/month-words";
import type { YearStory } from "@/lib/journal/year/story";
import { wheelFrames } from "@/lib/journal/year/wheels";
import { monthName } from "@/lib/language/dates";
import { averageText, figureOrDash } from "@/lib/language/figures";
import { asHeading, dotted } from "@/lib/language/names";
import { answersHeading, labelledAnswers } from "@/lib/language/reviews";
import { steadySentence } from "@/lib/language/turning-points";
import {
  bestAndWeakest,
  coverageSentence,
  headlineFigures,
  howFiguresAreMade,
  monthFigureText,
  timesRatedText,
} from "@/lib/language/year";
import {
  chapterTitle,
  firstMonthKey,
  hopesHeading,
  partYearSentence,
} from "@/lib/language/year-story";

import { hint, imprint, inPairs, passage } from "./blocks";
import { trendLine } from "./charts";
import { type Markup, markup } from "./markup";
import { type PdfOutline, type PdfSection, sectionOf } from "./outline";
import { namedWheel, nameWithDot, scoreRows, wheelWithRows } from "./pictures";
import {
  feelingEntry,
  focusEntry,
  goalEntry,
  hopesEntry,
  monthEntry,
  turnEntries,
  valueEntry,
} from "./year-entries";

const COVER_WHEEL = 380;

/** The last month's wheel, with the first month's laid over it. */
function cover(figures: YearFigures): Markup {
  const frames = wheelFrames(figures);
  const [first, last] = [frames[0], frames.at(-1)];
  if (!first || !last) return markup``;
  const key = dotted(
    asHeading(monthName(last.month)),
    first !== last && firstMonthKey(first.month),
  );
  return markup`<div class="cover whole">${namedWheel(last.slices, COVER_WHEEL, monthFigureText(last))}${hint(dotted(key, partYearSentence(figures)))}</div>`;
}

function areaAverages(figures: YearFigures): Markup {
  const { year, areas } = figures;
  const compared = areas.some(({ before }) => before !== undefined);
  const rows = areas.map((row) => {
    const trend = figures.months > 1 && trendLine(row.monthly, row.area.color);
    const before = compared && figureOrDash(row.before, averageText);
    return markup`<tr><th>${nameWithDot(row.area)}${hint(timesRatedText(row, figures))}</th><td class="figure">${trend}</td><td class="figure hint">${before}</td><td class="figure">${averageText(row.average)}</td></tr>`;
  });
  const years = markup`<tr class="hint"><th colspan="2">${t`Each area's average`}</th><td class="mark">${compared && year - 1}</td><td class="mark">${year}</td></tr>`;
  return wheelWithRows(averageWheel(figures), [years, ...rows], undefined, averageText);
}

function figuresEntry(figures: YearFigures): Markup {
  const totals = headlineFigures(figures).map(
    ({ label, value }) => markup`<div>${hint(label)}<p class="figure">${value}</p></div>`,
  );
  const ends = bestAndWeakest(figures).map(
    ({ label, text, caveats }) =>
      markup`<div>${hint(label)}<h3>${text}</h3>${caveats.map(hint)}</div>`,
  );
  const averages = figures.areas.length > 0 && [areaAverages(figures), hint(howFiguresAreMade())];
  return markup`<div class="whole"><div class="facts">${totals}</div><div class="facts">${ends}</div>${averages}</div>`;
}

function answersEntry(year: number, review?: Review): Markup[] {
  const answers = labelledAnswers(review).map(passage);
  return answers.length > 0 ? [markup`<h3>${answersHeading(year)}</h3>${answers}`] : [];
}

function closingEntries({ year, lastReview, hopes, review, nextHopes }: YearStory): Markup[] {
  const next = markup`<h3>${hopesHeading(year + 1)}</h3>`;
  return [
    ...answersEntry(year - 1, lastReview),
    ...(hopes.length > 0 ? [hopesEntry(hopesHeading(year), hopes)] : []),
    ...answersEntry(year, review),
    ...(nextHopes.length > 0 ? [wheelWithRows(nextHopes, scoreRows(nextHopes), next)] : []),
  ];
}

/** The year's chapters in their order, and then its figures. */
export function yearOutline(story: YearStory, today: string): PdfOutline {
  const { year, figures, focuses, goals, values, feelings } = story;
  const months = monthsToTell(story.months, today);
  const titled = (page: PageId, count: number, write: () => Markup[]): PdfSection[] =>
    sectionOf(chapterTitle(page, year), count, write);
  const turns = [...story.turns.values()];
  const steady = steadySentence(story);
  const held = steady ? [markup`<p class="lead">${steady}</p>`] : [];
  const closing = closingEntries(story);
  return {
    name: `wheel-life-${year}-in-review`,
    opening: markup`<div class="cover"><h1>${chapterTitle("wheel", year)}</h1><p class="lead">${coverageSentence(figures, today)}</p>${turns.length === 0 && held}</div>`,
    sections: [
      ...(figures.areas.length > 0 ? [{ title: t`Wheel`, write: () => cover(figures) }] : []),
      ...titled("months", months.length, () => inPairs(months.map(monthEntry))),
      ...titled("wayBack", turns.length, () => [...turnEntries(turns), ...held]),
      ...titled("intentions", focuses.length, () => inPairs(focuses.map(focusEntry))),
      ...sectionOf(t`Goals and steps`, goals.length, () => inPairs(goals.map(goalEntry))),
      ...titled("values", values.length, () => values.map(valueEntry)),
      ...titled("feelings", feelings.length, () => inPairs(feelings.map(feelingEntry))),
      ...titled("closing", closing.length, () => closing),
      ...sectionOf(t`The year in figures`, 1, () => [figuresEntry(figures)]),
    ],
    ending: markup`<footer class="whole">${hint(imprint(today))}</footer>`,
  };
}
