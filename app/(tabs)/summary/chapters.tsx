import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { HistoryGate } from "@/components/history/history-gate";
import { FullScreen } from "@/components/kit/full-screen";
import { ChaptersScreen } from "@/components/year/chapters/chapters-screen";

export default function ChaptersRoute(): ReactElement {
  const { year, page } = useLocalSearchParams<{ year?: string; page?: string }>();
  return (
    <HistoryGate feature="year" title={t`Year in review`}>
      <FullScreen>
        <ChaptersScreen key={`${year} ${page}`} year={year} page={page} />
      </FullScreen>
    </HistoryGate>
  );
}
