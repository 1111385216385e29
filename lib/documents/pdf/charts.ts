import { monthOf } from "@/lib/journal/dates";
import { BADGE_RADIUS, trendLayout } from "@/lib/journal/history/trend";
import { CLOSEST, type LivedMonth } from "@/lib/journal/values/lived";
import { BODY, spotsPath } from "@/lib/journal/year/body-geometry";
import type { NamedFeeling } from "@/lib/journal/year/feelings";
import { TREND_SIZE, trendPaths } from "@/lib/journal/year/trend-geometry";
import type { TurnStory } from "@/lib/journal/year/turn-stories";
import { monthInitial } from "@/lib/language/dates";
import { scoreText } from "@/lib/language/figures";
import { tickLabel } from "@/lib/language/history";
import { inkOn } from "@/lib/look/colour";

import { type Markup, markup } from "./markup";
import { CHART_WIDTH, PAPER_LOOK } from "./page";

const { accent, quiet, hairline, tint, tintLine } = PAPER_LOOK;

export function trendLine(monthly: readonly (number | undefined)[], color: string): Markup {
  const { width, height } = TREND_SIZE;
  const { solid, faint } = trendPaths(monthly);
  return markup`<svg width="${width * 0.75}" height="${height * 0.75}" viewBox="0 0 ${width} ${height}" fill="none" stroke="${color}" stroke-linecap="round" stroke-linejoin="round"><path d="${faint}" stroke-opacity="0.45"/><path d="${solid}" stroke-width="2.2"/></svg>`;
}

export function trendChart(trend: TurnStory["trend"], color: string): Markup {
  const size = { width: CHART_WIDTH, height: 140 };
  const { rules, wash, line, dots, rings, badges, ticks } = trendLayout({ ...trend, ...size });
  const scores = badges.map(
    ({ x, y, score }) =>
      markup`<circle cx="${x}" cy="${y}" r="${BADGE_RADIUS}"/><text x="${x}" y="${y}" dy="0.35em" class="figure" font-size="11" fill="${inkOn(color)}">${scoreText(score)}</text>`,
  );
  const months = ticks.map(
    (tick) =>
      markup`<text x="${tick.x}" y="${size.height + 9}" fill="${quiet}">${tickLabel(tick)}</text>`,
  );
  return markup`<svg width="${size.width}" height="${size.height + 18}" fill="${color}" font-size="9" text-anchor="middle"><path d="${rules}" stroke="${hairline}"/><path d="${wash}" fill-opacity="0.14"/><path d="${line}" fill="none" stroke="${color}" stroke-width="2"/><path d="${dots}${rings}"/>${scores}${months}</svg>`;
}

export function livedRings(months: readonly LivedMonth[]): Markup {
  const radius = 9;
  const rings = months.map(({ month, closeness = 0 }, at) => {
    const x = 10 + at * 24;
    return markup`<circle cx="${x}" cy="14" r="${radius}" fill="none" stroke="${closeness ? accent : hairline}" stroke-width="0.6"/><circle cx="${x}" cy="14" r="${(radius * closeness) / CLOSEST}" fill="${accent}"/><text x="${x}" y="36">${monthInitial(monthOf(month))}</text>`;
  });
  return markup`<svg width="${CHART_WIDTH}" height="40" fill="${quiet}" font-size="9" text-anchor="middle">${rings}</svg>`;
}

export function bodyFigure(named: NamedFeeling): Markup {
  const { width, height, outline } = BODY;
  return markup`<svg width="${width * 0.75}" height="${height * 0.75}" viewBox="0 0 ${width} ${height}"><path d="${outline}" fill="${tint}" stroke="${tintLine}"/><path d="${spotsPath(named)}" fill="${accent}"/></svg>`;
}
