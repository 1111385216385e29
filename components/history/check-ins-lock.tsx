import type { ReactElement, ReactNode } from "react";

import { ProPage } from "@/components/pro/pro-page";
import type { ProFeature } from "@/lib/journal/pro/plans";
import { countOf } from "@/lib/journal/wording";
import { useJournal } from "@/lib/state/journal-store";

interface CheckInsGateProps {
  feature: ProFeature;
  title: string;
  children: ReactNode;
}

/** The Pro gate of the screens that look back over past assessments. */
export function CheckInsGate(props: CheckInsGateProps): ReactElement {
  const count = useJournal((journal) => journal.assessments.length);
  const waiting =
    count === 0
      ? "No check-ins are waiting yet."
      : `${countOf(count, "check-in is", "check-ins are")} waiting.`;
  const message = `${waiting} Every check-in stays on this device, with or without Pro.`;
  return <ProPage {...props} message={message} />;
}
