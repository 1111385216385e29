import { t } from "@lingui/core/macro";
import { type ReactElement, type ReactNode, useState } from "react";

import { TrendChart } from "@/components/area-story/trend-chart";
import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { PillChoice } from "@/components/kit/pills";
import type { TurnStory } from "@/lib/journal/year/turn-stories";
import { areaName } from "@/lib/language/names";
import {
  describeScores,
  methodsCaveat,
  turnDays,
  turnLabel,
  turnLine,
} from "@/lib/language/turning-points";

/** Tells one of the areas that tie, and names them all as a choice beneath it. */
export function TiedTurns(props: {
  tied: readonly TurnStory[];
  children: (told: TurnStory) => ReactNode;
}): ReactElement | null {
  const { tied, children } = props;
  const [chosenId, choose] = useState<string>();
  const told = tied.find(({ lead }) => lead.row.area.id === chosenId) ?? tied[0];
  if (!told) return null;
  const label = t`Shared by these areas`;
  const options = tied.map(({ lead }) => ({
    value: lead.row.area.id,
    label: areaName(lead.row.area),
    dot: lead.row.area.color,
    doubleTap: "once" as const,
    ...(lead !== told.lead && { "aria-label": turnLabel(lead) }),
  }));
  return (
    <>
      {children(told)}
      {tied.length > 1 && (
        <Column>
          <AppText kind="hint" aria-hidden>
            {label}
          </AppText>
          <PillChoice
            label={label}
            options={options}
            value={told.lead.row.area.id}
            onChange={choose}
          />
        </Column>
      )}
    </>
  );
}

export function TurnChart(props: { told: TurnStory; width: number; height: number }): ReactElement {
  const { told, ...size } = props;
  const { row } = told.lead;
  return (
    <TrendChart {...told.trend} {...size} colour={row.area.color} label={describeScores(row)} />
  );
}

/** The area's other turning points, which its chart marks too. */
export function TurnNotes({ told }: { told: TurnStory }): ReactElement {
  const caveat = methodsCaveat(told);
  return (
    <>
      {told.others.map((turn) => (
        <Row
          key={turn.kind}
          spread
          wrap
          gap="tight"
          accessible
          role="group"
          aria-label={turnLabel(turn)}
        >
          <AppText kind="small" ink="soft">
            {turnLine(turn)}
          </AppText>
          <AppText kind="hint">{turnDays(turn)}</AppText>
        </Row>
      ))}
      {caveat ? <AppText kind="hint">{caveat}</AppText> : null}
    </>
  );
}
