import { clsx } from "clsx";

import type { Journal } from "@/lib/journal/schema";
import { answeredPrompts, closingReview } from "@/lib/journal/year/close-year";
import { type Deed, deedsIn } from "@/lib/journal/year/deeds";
import {
  averageWheel,
  monthFigures,
  type YearFigures,
  yearFigures,
} from "@/lib/journal/year/figures";
import { largestMoves, wordsAbout } from "@/lib/journal/year/moves";
import { type ValueChange, valueChangesIn } from "@/lib/journal/year/value-changes";
import { dateText, monthName } from "@/lib/language/dates";
import { averageText, changeText, type FigureText } from "@/lib/language/figures";
import {
  baselineText,
  coverageSentence,
  dayText,
  deedSentence,
  deedTitle,
  headlineFigures,
  HOW_FIGURES_ARE_MADE,
  missingMoveSentence,
  moveSentence,
  moveTitle,
  reflectionParts,
  shareText,
  standings,
  turnsSentence,
} from "@/lib/language/year";

import { hint, passage, section, stepTable } from "./blocks";
import { type Markup, markup } from "./markup";
import type { PdfDocument } from "./page";
import { areaName, trendLine, wheelShapes, wheelWithRows } from "./pictures";

function signed(change: number, show?: FigureText): Markup {
  return markup`<span class="${clsx("figure", change > 0 ? "gain" : "dip")}">${changeText(change, show)}</span>`;
}

function areaAverages(figures: YearFigures, today: string): Markup {
  const rows = figures.areas.map((row) => {
    const share = shareText(row, figures);
    const cells = [
      figures.months > 1 && trendLine(row.monthly, row.area.color),
      averageText(row.average),
      row.change !== undefined && signed(row.change, averageText),
    ].map((cell) => markup`<td class="figure">${cell}</td>`);
    return markup`<tr><th>${areaName(row.area)}${share && hint(share)}</th>${cells}</tr>`;
  });
  const baseline = baselineText(figures, today);
  const caption = hint(["Each area's average", baseline && `, ${baseline}`]);
  return wheelWithRows(averageWheel(figures), rows, caption, averageText);
}

function facts(figures: YearFigures): Markup {
  const totals = headlineFigures(figures).map(
    ({ label, value }) => markup`<div>${hint(label)}<p class="figure">${value}</p></div>`,
  );
  const ends = standings(figures).map(
    ({ label, text }) => markup`<div>${hint(label)}<h3>${text}</h3></div>`,
  );
  return markup`<div class="facts whole">${totals}</div><div class="facts whole">${ends}</div>`;
}

function monthWheels(figures: YearFigures): Markup {
  return markup`${monthFigures(figures).map(({ month, slices, average }) => {
    const rated = average !== undefined;
    const caption = hint([monthName(month).slice(0, 3), rated && `: ${averageText(average)}`]);
    return markup`<div class="month">${wheelShapes(rated ? slices : [], 76)}${caption}</div>`;
  })}`;
}

function moveEntries(journal: Journal, figures: YearFigures): Markup[] {
  const moves = largestMoves(figures);
  const entries = moves.map((move) => {
    const words = wordsAbout(journal.reflections, move.area.id, figures.year).flatMap(
      reflectionParts,
    );
    return markup`${hint(moveTitle(move, moves))}<h3>${areaName(move.area)} ${signed(move.change)}</h3><p class="lead">${moveSentence(move)}</p>${words.map(passage)}`;
  });
  const missing = missingMoveSentence(moves);
  return missing ? [...entries, markup`<p class="lead">${missing}</p>`] : entries;
}

function deedEntry(deed: Deed): Markup {
  const steps = deed.steps.map(({ item, day }) => ({
    text: item.text,
    done: true,
    day: dayText(day),
  }));
  return markup`<h3>${deedTitle(deed)}</h3>${hint(deedSentence(deed))}${stepTable(steps)}`;
}

function valueEntry(change: ValueChange): Markup {
  return markup`<h3>${change.value.word}</h3>${hint(turnsSentence(change))}${passage({ text: change.meaning })}`;
}

function closingEntries(journal: Journal, year: number): Markup[] {
  const answers = answeredPrompts(closingReview(journal.reviews, year)?.yearEnd);
  return answers.map((answer) => markup`${passage(answer)}`);
}

/** The year in review, with the same figures and sentences as its screen. */
export function yearDocument(journal: Journal, year: number, today: string): PdfDocument {
  const figures = yearFigures(journal, year);
  const rated = figures.areas.length > 0;
  const parts = [
    markup`<h1>${year} in review</h1><p class="lead">${coverageSentence(figures, today)}</p>`,
    rated && areaAverages(figures, today),
    facts(figures),
    rated && section("Month by month", [monthWheels(figures)]),
    rated &&
      figures.checkIns.length > 1 &&
      section("What moved most", moveEntries(journal, figures)),
    section("Goals and steps", deedsIn(journal, year).map(deedEntry)),
    section("Values taken up and let go", valueChangesIn(journal, year).map(valueEntry)),
    section(`Closing ${year - 1}, you wrote`, closingEntries(journal, year - 1)),
    section(`Closing ${year}, you wrote`, closingEntries(journal, year)),
    markup`<footer class="whole">${rated && hint(HOW_FIGURES_ARE_MADE)}${hint(`Wheel Life, ${dateText(today)}`)}</footer>`,
  ];
  return { name: `wheel-life-${year}-in-review`, body: markup`${parts}` };
}
