import { t } from "@lingui/core/macro";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { HistoryGate } from "@/components/history/history-gate";
import { YearPage } from "@/components/year/year-page";

export default function YearRoute(): ReactElement {
  const { year } = useLocalSearchParams<{ year?: string }>();
  return (
    <HistoryGate feature="year" title={t`Year in review`}>
      <YearPage asked={year} onChoose={(chosen) => router.setParams({ year: String(chosen) })} />
    </HistoryGate>
  );
}
