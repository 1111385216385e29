import { plural, t } from "@lingui/core/macro";

import { monthOf, yearOf } from "@/lib/journal/dates";
import type { DatedAssessment } from "@/lib/journal/history/assessments";
import type { DeletionEffects } from "@/lib/journal/history/delete-assessment";
import type { AreaLine } from "@/lib/journal/history/lines";
import type { Method } from "@/lib/journal/history/methods";
import type { Tick } from "@/lib/journal/history/time-axis";

import { dateText, dayText, monthInitial, shortMonthName } from "./dates";
import { areaName } from "./names";

/** Its date, and "(1 of 2)" when an import has brought two for one day. */
export function assessmentDate({ day, inDay }: DatedAssessment): string {
  const date = dateText(day);
  if (!inDay) return date;
  const { place, count } = inDay;
  return t`${date} (${place} of ${count})`;
}

export function methodName(method: Method): string {
  if (method === "both") return t`Sliders and questions`;
  return method === "slider" ? t`Sliders` : t`Questions`;
}

export function tickLabel({ marks, day }: Tick): string {
  if (marks === "year") return String(yearOf(day));
  if (marks === "initial") return monthInitial(monthOf(day));
  return marks === "month" ? shortMonthName(monthOf(day)) : dayText(day);
}

export function rangeName(months: number): string {
  if (months === Infinity) return t({ message: "All", context: "range of time" });
  if (months < 12) return plural(months, { one: "# month", other: "# months" });
  const years = months / 12;
  return plural(years, { one: "# year", other: "# years" });
}

/** "Chart: Health 3 points, Career 2 points". */
export function describeChart(shown: readonly AreaLine[]): string {
  const lines = shown
    .map((line) => {
      const area = areaName(line.area);
      const count = line.scores.filter((score) => score !== undefined).length;
      return plural(count, { one: `${area} # point`, other: `${area} # points` });
    })
    .join(", ");
  return t`Chart: ${lines}`;
}

/** What goes with an assessment and what stays, naming only what it has. */
export function deletionWarning(effects: DeletionEffects): string {
  const { reviewsKeepingWheel: keeping, reviewsLosingWheel: losing } = effects;
  const own = [
    effects.answersGo
      ? t`Its scores and answers will be gone for good.`
      : t`Its scores will be gone for good.`,
    effects.lineGoes && t`Its line for the month goes too.`,
    effects.focusGoes && t`Its focus goes too.`,
    effects.reflectionsStay && t`Your reflections stay.`,
  ];
  const reviews = [
    keeping > 0 &&
      plural(keeping, {
        one: "# saved review keeps its own copy of this wheel.",
        other: "# saved reviews keep their own copies of this wheel.",
      }),
    effects.keptWheelLocks && t`Seeing it there will need Pro.`,
    losing > 0 &&
      plural(losing, {
        one: "# saved review will lose its wheel, and keep its words.",
        other: "# saved reviews will lose their wheel, and keep their words.",
      }),
  ];
  return [own, reviews]
    .map((sentences) => sentences.filter(Boolean).join(" "))
    .join("\n\n")
    .trim();
}
