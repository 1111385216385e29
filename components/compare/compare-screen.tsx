import { t } from "@lingui/core/macro";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import type { CheckInTab } from "@/components/check-in/check-in-tab";
import { HistoryGate } from "@/components/history/history-gate";

import { ComparePage } from "./compare-page";

/** The pair lives in the link, so that it survives a reload. */
export function CompareScreen({ tab }: { tab: CheckInTab }): ReactElement {
  const { from, to } = useLocalSearchParams<{ from?: string; to?: string }>();
  return (
    <HistoryGate feature="compare" title={t`Compare`}>
      <ComparePage
        tab={tab}
        request={{ from, to }}
        onRequest={(next) => router.setParams({ ...next })}
      />
    </HistoryGate>
  );
}
