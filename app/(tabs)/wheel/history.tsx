import type { ReactElement } from "react";

import { CheckInsGate } from "@/components/history/check-ins-lock";
import { HistoryPage } from "@/components/history/history-page";

export default function HistoryRoute(): ReactElement {
  return (
    <CheckInsGate feature="history" title="History">
      <HistoryPage />
    </CheckInsGate>
  );
}
