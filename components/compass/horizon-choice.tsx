import type { ReactElement } from "react";

import { PillChoice } from "@/components/kit/pills";
import { planOf, PLANS } from "@/lib/journal/pro/plans";
import type { Goal } from "@/lib/journal/schema";
import { useJournal } from "@/lib/state/journal-store";

type Horizon = Goal["horizon"];

/** The horizon that a link names, if it names one. */
export function horizonFrom(param: string | undefined): Horizon | undefined {
  return PLANS.pro.horizons.find((horizon) => String(horizon) === param);
}

interface HorizonChoiceProps {
  value: Horizon;
  onChange: (horizon: Horizon) => unknown;
}

export function HorizonChoice(choice: HorizonChoiceProps): ReactElement {
  const open = useJournal(({ settings }) => planOf(settings).horizons);
  const options = PLANS.pro.horizons.map((value) => ({
    value,
    label: `${value}y`,
    ...(!open.includes(value) && { icon: "lock" as const, "aria-label": `${value}y, locked` }),
  }));
  return <PillChoice label="Horizon" options={options} {...choice} />;
}
