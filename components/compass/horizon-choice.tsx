import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { PillChoice } from "@/components/kit/pills";
import { planOf, PLANS } from "@/lib/journal/pro/plans";
import type { Goal } from "@/lib/journal/schema";
import { useJournal } from "@/lib/state/journal-store";

interface HorizonChoiceProps {
  value: Goal["horizon"];
  onChange: (horizon: Goal["horizon"]) => unknown;
}

export function HorizonChoice(choice: HorizonChoiceProps): ReactElement {
  const open = useJournal(({ settings }) => planOf(settings).horizons);
  const options = PLANS.pro.horizons.map((years) => {
    const horizon = t({ message: `${years}y`, comment: "1, 3 or 5 years, as short as can be" });
    const lock = !open.includes(years) && {
      icon: "lock" as const,
      "aria-label": t`${horizon}, locked`,
    };
    return { value: years, label: horizon, ...lock };
  });
  return <PillChoice label={t`Horizon`} options={options} {...choice} />;
}
