import { plural, t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";

import { ProPage } from "@/components/pro/pro-page";
import { useJournal } from "@/lib/state/journal-store";

interface HistoryGateProps {
  feature: "history" | "compare" | "year";
  title: string;
  children: ReactNode;
}

/** The Pro gate of the screens that look back over past assessments. */
export function HistoryGate(props: HistoryGateProps): ReactElement {
  const count = useJournal((journal) => journal.assessments.length);
  const waiting = plural(count, {
    0: "No assessments are waiting yet.",
    one: "# assessment is waiting.",
    other: "# assessments are waiting.",
  });
  const kept = t`Every assessment stays on this device, with or without Pro.`;
  return <ProPage {...props} message={`${waiting} ${kept}`} />;
}
