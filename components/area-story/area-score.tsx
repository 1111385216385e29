import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";

import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { ChangePill, Dot } from "@/components/kit/marks";
import { useWindowShape } from "@/components/kit/window-shape";
import { MiniWheel } from "@/components/wheel/mini-wheel";
import { dayOf } from "@/lib/journal/dates";
import type { LifeArea } from "@/lib/journal/schema";
import { changeIn } from "@/lib/journal/wheel/figures";
import { dateText } from "@/lib/language/dates";
import { changeWords, scoreText } from "@/lib/language/figures";
import { scoreBand } from "@/lib/language/statements";
import { useLatestWheel } from "@/lib/state/assessment-lookups";
import { useToday } from "@/lib/state/surroundings";

interface AreaScoreProps {
  area: Pick<LifeArea, "id" | "color">;
  /** In place of the small wheel. */
  children?: ReactNode;
}

/** An area's latest score, beside its place on the wheel. */
export function AreaScore({ area, children }: AreaScoreProps): ReactElement {
  const today = useToday();
  const { largeText } = useWindowShape();
  const { latest, previous, slices } = useLatestWheel();
  const score = latest?.scores[area.id];
  const change = changeIn({ score, earlier: previous?.scores[area.id] });
  const caption =
    latest && score !== undefined
      ? `${scoreBand(score)} · ${dateText(dayOf(latest), today)}`
      : t`You can reflect without a score.`;
  const shown = scoreText(score);
  const figure = score === undefined ? t`Not rated` : t`${{ score: shown }} out of 10`;
  const Parts = largeText ? Column : Row;
  return (
    <Parts>
      <Column
        gap="none"
        fill={!largeText}
        accessible
        role="group"
        aria-label={[figure, change === undefined ? [] : changeWords(change), caption]
          .flat()
          .join(", ")}
      >
        <Row wrap>
          <Dot colour={area.color} />
          {score === undefined ? (
            <AppText kind="headline">{figure}</AppText>
          ) : (
            <Row align="baseline">
              <AppText kind="figureHuge">{scoreText(score)}</AppText>
              <AppText kind="figure" ink="soft">
                / 10
              </AppText>
            </Row>
          )}
          {change !== undefined && <ChangePill change={change} />}
        </Row>
        <AppText>{caption}</AppText>
      </Column>
      {children}
      {!children && !largeText && (
        <MiniWheel
          slices={slices.map((slice) => (slice.id === area.id ? slice : { ...slice, score: 0 }))}
          size={68}
          ghosts
          focusId={area.id}
        />
      )}
    </Parts>
  );
}
