import { t } from "@lingui/core/macro";
import { clsx } from "clsx";

import type { Journal } from "@/lib/journal/schema";
import { yearSourceOn } from "@/lib/journal/year/by-year";
import { closingReview } from "@/lib/journal/year/close-year";
import {
  averageWheel,
  monthFigures,
  type YearFigures,
  yearFigures,
} from "@/lib/journal/year/figures";
import { type GoalYear, goalsThatMovedIn } from "@/lib/journal/year/goals";
import { largestMoves, wordsAbout } from "@/lib/journal/year/moves";
import { type ValueChange, valueChangesIn } from "@/lib/journal/year/value-changes";
import { shortMonthName } from "@/lib/language/dates";
import { averageText, changeText, type FigureText } from "@/lib/language/figures";
import { answersHeading, labelledAnswers } from "@/lib/language/reviews";
import { valueWord } from "@/lib/language/value-words";
import {
  baselineText,
  bestAndWeakest,
  coverageSentence,
  dayText,
  headlineFigures,
  howFiguresAreMade,
  timesRatedText,
} from "@/lib/language/year";
import {
  goalYearTitle,
  missingMoveSentence,
  moveSentence,
  moveTitle,
  reflectionParts,
  valueChangeText,
  yearProgressText,
} from "@/lib/language/year-story";

import { hint, imprint, passage, section, stepTable } from "./blocks";
import { type Markup, markup } from "./markup";
import type { PdfDocument } from "./page";
import { nameWithDot, trendLine, wheelShapes, wheelWithRows } from "./pictures";

function signed(change: number, show?: FigureText): Markup {
  return markup`<span class="${clsx("figure", change > 0 ? "gain" : "dip")}">${changeText(change, show)}</span>`;
}

function areaAverages(figures: YearFigures, today: string): Markup {
  const rows = figures.areas.map((row) => {
    const timesRated = timesRatedText(row, figures);
    const cells = [
      figures.months > 1 && trendLine(row.monthly, row.area.color),
      averageText(row.average),
      row.change !== undefined && signed(row.change, averageText),
    ].map((cell) => markup`<td class="figure">${cell}</td>`);
    return markup`<tr><th>${nameWithDot(row.area)}${timesRated && hint(timesRated)}</th>${cells}</tr>`;
  });
  const baseline = baselineText(figures, today);
  const caption = hint([t`Each area's average`, baseline && ` · ${baseline}`]);
  return wheelWithRows(averageWheel(figures), rows, caption, averageText);
}

function facts(figures: YearFigures): Markup {
  const totals = headlineFigures(figures).map(
    ({ label, value }) => markup`<div>${hint(label)}<p class="figure">${value}</p></div>`,
  );
  const ends = bestAndWeakest(figures).map(
    ({ label, text, caveats }) =>
      markup`<div>${hint(label)}<h3>${text}</h3>${caveats.map(hint)}</div>`,
  );
  return markup`<div class="facts whole">${totals}</div><div class="facts whole">${ends}</div>`;
}

function monthWheels(figures: YearFigures): Markup {
  return markup`${monthFigures(figures).map(({ month, slices, average }) => {
    const rated = average !== undefined;
    const caption = hint([shortMonthName(month), rated && `: ${averageText(average)}`]);
    return markup`<div class="month">${wheelShapes(slices, 76)}${caption}</div>`;
  })}`;
}

function moveEntries(journal: Journal, figures: YearFigures): Markup[] {
  const moves = largestMoves(figures, journal.questionAnswers);
  const entries = moves.map((move) => {
    const words = wordsAbout(journal.reflections, move.area.id, figures.year).flatMap(
      reflectionParts,
    );
    return markup`${hint(moveTitle(move, moves))}<h3>${nameWithDot(move.area)} ${signed(move.change)}</h3><p class="lead">${moveSentence(move)}</p>${words.map(passage)}`;
  });
  const missing = missingMoveSentence(moves);
  return missing ? [...entries, markup`<p class="lead">${missing}</p>`] : entries;
}

function goalEntry(goalYear: GoalYear): Markup {
  const steps = goalYear.steps.map(({ item, day }) => ({
    text: item.text,
    done: true,
    day: dayText(day),
  }));
  return markup`<h3>${goalYearTitle(goalYear)}</h3>${hint(yearProgressText(steps.length, goalYear.metOn))}${stepTable(steps)}`;
}

function valueEntry(change: ValueChange): Markup {
  return markup`<h3>${valueWord(change.value)}</h3>${hint(valueChangeText(change))}${passage({ text: change.meaning })}`;
}

function closingEntries(journal: Journal, year: number): Markup[] {
  const answers = labelledAnswers(closingReview(journal.reviews, year));
  return answers.map((answer) => markup`${passage(answer)}`);
}

/** The year in review, with the same figures and sentences as its screen. */
export function yearDocument(journal: Journal, year: number, today: string): PdfDocument {
  const figures = yearFigures(yearSourceOn(journal, today), year);
  const rated = figures.areas.length > 0;
  const parts = [
    markup`<h1>${t`${year} in review`}</h1><p class="lead">${coverageSentence(figures, today)}</p>`,
    rated && areaAverages(figures, today),
    facts(figures),
    rated && section(t`Month by month`, [monthWheels(figures)]),
    rated &&
      figures.assessments.length > 1 &&
      section(t`What moved most`, moveEntries(journal, figures)),
    section(t`Goals and steps`, goalsThatMovedIn(journal, year).map(goalEntry)),
    section(t`Values taken up and let go`, valueChangesIn(journal, year).map(valueEntry)),
    section(answersHeading(year - 1), closingEntries(journal, year - 1)),
    section(answersHeading(year), closingEntries(journal, year)),
    markup`<footer class="whole">${rated && hint(howFiguresAreMade())}${hint(imprint(today))}</footer>`,
  ];
  return { name: `wheel-life-${year}-in-review`, body: markup`${parts}` };
}
