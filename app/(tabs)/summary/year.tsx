import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CheckInsGate } from "@/components/history/check-ins-lock";
import { YearPage } from "@/components/year/year-page";

export default function YearRoute(): ReactElement {
  const { year } = useLocalSearchParams<{ year?: string }>();
  return (
    <CheckInsGate feature="year" title="Year in review">
      <YearPage asked={year} onChoose={(chosen) => router.setParams({ year: String(chosen) })} />
    </CheckInsGate>
  );
}
