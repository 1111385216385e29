import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { HistoryGate } from "@/components/history/history-gate";
import { HistoryPage } from "@/components/history/history-page";

export default function HistoryRoute(): ReactElement {
  return (
    <HistoryGate feature="history" title={t`History`}>
      <HistoryPage />
    </HistoryGate>
  );
}
