import { t } from "@lingui/core/macro";

import type { Comparison } from "@/lib/journal/compare/comparison";
import type { Pair } from "@/lib/journal/compare/pairs";
import { changeIn, figuresOf } from "@/lib/journal/wheel/figures";
import { type Slice, slicesOf } from "@/lib/journal/wheel/slices";
import { averageWheel, monthFigures, type YearFigures } from "@/lib/journal/year/figures";
import { rowLabel, summarySentence } from "@/lib/language/compare";
import { dateText, dayText, monthAndYear, monthName, shortMonthName } from "@/lib/language/dates";
import { averageText, changeText, describeWheel, figureOrDash } from "@/lib/language/figures";
import { asHeading } from "@/lib/language/names";
import type { Look } from "@/lib/look/look";

import { areaKey, framed, INNER_WIDTH, MARGIN, MIDDLE, paragraph, space } from "./bands";
import type { Mark, Picture } from "./marks";
import { fullSizeWheel, rimNames, wedgeFigures, WHEEL_SIZE, wheelShapes } from "./wheel-marks";

const WHEEL_CENTRE = { x: MIDDLE, y: WHEEL_SIZE / 2 };

/** Scores, names and the date. It has none of the user's words unless it is given a `line`. */
export function wheelPicture(
  look: Look,
  slices: readonly Slice[],
  day: string,
  line = "",
): Picture {
  const wheel = fullSizeWheel(slices, WHEEL_CENTRE, look);
  const names = rimNames(wheel);
  const average = averageText(figuresOf(slices)?.average);
  const caption = `${dayText(day)} · ${t`Average ${average}`}`;
  const key = areaKey(slices, look, 28, ({ score }) => [
    { text: figureOrDash(score), fill: look.strong, inset: 0 },
  ]);
  const words = paragraph(line, { face: "heading", size: 18, fill: look.strong });
  return {
    name: `wheel-life-${day}`,
    label: [dateText(day), describeWheel(slices), line].filter(Boolean).join(". "),
    ...framed(look, asHeading(monthAndYear(day)), caption, [
      { height: WHEEL_SIZE, marks: [...wheelShapes(wheel), ...names, ...wedgeFigures(wheel)] },
      ...(line ? [space(8), words, space(10)] : []),
      ...(names.every(({ whole }) => whole) ? [] : [key]),
    ]),
  };
}

export function comparisonPicture(look: Look, pair: Pair, { rows }: Comparison): Picture {
  const areas = rows.map(({ area }) => area);
  const slices = slicesOf(areas, pair.later.scores, pair.earlier.scores);
  const wheel = fullSizeWheel(slices, WHEEL_CENTRE, look);
  const [earlier, later] = [dateText(pair.earlier.day), dateText(pair.later.day)];
  const caption = t`Dashed: ${earlier} · Solid: ${later}`;
  const summary = summarySentence(pair, rows);
  const key = areaKey(slices, look, 108, (slice) => {
    const change = changeIn(slice);
    const scores = `${figureOrDash(slice.earlier)} → ${figureOrDash(slice.score).padEnd(3, "\u00A0")}`;
    const both = { text: scores, fill: look.strong, inset: 38 };
    if (change === undefined) return [both];
    return [both, { text: changeText(change), fill: change > 0 ? look.gain : look.dip, inset: 0 }];
  });
  return {
    name: `wheel-life-${pair.earlier.day}-to-${pair.later.day}`,
    label: [caption, ...rows.map(rowLabel)].join(". "),
    ...framed(look, t`What changed`, caption, [
      { height: WHEEL_SIZE, marks: [...wheelShapes(wheel), ...rimNames(wheel)] },
      space(4),
      paragraph(summary, { face: "heading", size: 14, fill: look.strong }),
      space(12),
      key,
    ]),
  };
}

const MONTH_CELL = { width: INNER_WIDTH / 3, height: 116, radius: 44 };

/** Each month's average wheel, three to a row. */
export function posterPicture(look: Look, figures: YearFigures): Picture {
  const { width, height, radius } = MONTH_CELL;
  const months = monthFigures(figures);
  const marks = months.flatMap(({ month, slices, average }, at): Mark[] => {
    const x = MARGIN + ((at % 3) + 0.5) * width;
    const centre = { x, y: Math.floor(at / 3) * height + radius };
    const under = { y: centre.y + radius + 12, size: 11 };
    const name = { text: asHeading(shortMonthName(month)), fill: look.soft };
    const figure = { text: figureOrDash(average, averageText), fill: look.strong };
    return [
      ...wheelShapes({ slices, centre, radius, look }),
      { ...under, ...name, x: x - 3, face: "strong", align: "right" },
      { ...under, ...figure, x: x + 3, face: "figure", align: "left" },
    ];
  });
  const average = averageText(figures.average);
  const caption = `${t`Month by month`} · ${t`Average ${average}`}`;
  const spoken = months.map((each) => `${monthName(each.month)} ${averageText(each.average)}`);
  return {
    name: `wheel-life-${figures.year}`,
    label: `${figures.year}. ${caption}. ${spoken.join(", ")}`,
    ...framed(look, String(figures.year), caption, [
      space(10),
      { height: 4 * height + 4, marks },
      areaKey(averageWheel(figures), look),
    ]),
  };
}
