import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { CheckInsGate } from "@/components/history/check-ins-lock";
import { HistoryPage } from "@/components/history/history-page";

/** iOS would otherwise take a drag across the chart for a swipe back. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export default function HistoryRoute(): ReactElement {
  return (
    <CheckInsGate feature="history" title="History">
      <Stack.Screen options={EDGE_SWIPE_ONLY} />
      <HistoryPage />
    </CheckInsGate>
  );
}
