import { t } from "@lingui/core/macro";
import { unparse } from "papaparse";

import { areasInOrder } from "@/lib/journal/areas/lookups";
import { assessmentsInOrder } from "@/lib/journal/assessment/lookups";
import { dayOf } from "@/lib/journal/dates";
import type { Journal } from "@/lib/journal/schema";
import { oneLine } from "@/lib/journal/text/one-line";
import { meanScore, toTenths } from "@/lib/journal/wheel/scores";
import { areaName } from "@/lib/language/names";

/** Without it, Excel reads the file in a local encoding and breaks every accent. */
const BYTE_ORDER_MARK = "\ufeff";
/** Wider than the library's own pattern, which misses full-width signs and hidden characters. */
const FORMULA = /^[\s\p{C}]*[=+\-@＝＋－＠]/u;

/** Where commas are decimal signs, a spreadsheet starts a cell at each semicolon, quoted or not. */
function textCell(text: string): string {
  return oneLine(text).replace(/;(?=[\s"]*[=+\-@＝＋－＠])/g, ";'");
}

/** A CSV with a row for each assessment, oldest first, and a column for each area ever rated. */
export function scoresAsTable({ lifeAreas, assessments }: Journal): string {
  const areas = areasInOrder(lifeAreas).filter(
    ({ id, active }) => active || assessments.some(({ scores }) => id in scores),
  );
  const names = areas.map((area) => textCell(areaName(area)));
  const rows = assessmentsInOrder(assessments).map((assessment) => {
    const scores = areas.map(({ id }) => assessment.scores[id]);
    return [
      dayOf(assessment),
      ...scores.map((score) => (score === undefined ? "" : toTenths(score) / 10)),
      meanScore(scores.filter((score) => score !== undefined))?.toFixed(1) ?? "",
      textCell(assessment.line ?? ""),
    ];
  });
  const heads = [t`Date`, ...names, t`Average`, t`The month in a line`];
  return BYTE_ORDER_MARK + unparse([heads, ...rows], { escapeFormulae: FORMULA });
}
