import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { Column } from "@/components/kit/flow";
import { MiniWheel } from "@/components/wheel/mini-wheel";
import { areasRatedIn, averageOf, type CheckIn, MODE_NAMES } from "@/lib/journal/history/check-ins";
import { slicesOf } from "@/lib/journal/wheel/slices";
import { averageText } from "@/lib/language/figures";
import { assessmentDate } from "@/lib/language/history";

import { useAreas } from "./use-areas";

export function CheckInWheel({ checkIn, size }: { checkIn: CheckIn; size: number }): ReactElement {
  const slices = slicesOf(areasRatedIn(useAreas(), checkIn), checkIn.scores);
  return <MiniWheel slices={slices} size={size} />;
}

interface CheckInLineProps {
  checkIn: CheckIn;
  /** In place of its average and how it was rated. */
  hint?: string;
  /** For a row of fixed height. */
  oneLine?: boolean;
}

/** An assessment's small wheel, date and average, for a row to hold. */
export function CheckInLine({ checkIn, hint, oneLine }: CheckInLineProps): ReactElement {
  const average = averageText(averageOf(useAreas(), checkIn));
  const lines = oneLine ? 1 : undefined;
  return (
    <>
      <CheckInWheel checkIn={checkIn} size={40} />
      <Column gap="none" fill>
        <AppText kind="strong" numberOfLines={lines}>
          {assessmentDate(checkIn)}
        </AppText>
        <AppText kind="hint" numberOfLines={lines}>
          {hint ?? `Average ${average} · ${MODE_NAMES[checkIn.mode]}`}
        </AppText>
      </Column>
    </>
  );
}
