import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { AssessmentPage } from "@/components/history/assessment-page";
import { CheckInsGate } from "@/components/history/check-ins-lock";
import { MissingPage } from "@/components/kit/missing-page";
import { goBack } from "@/components/kit/page-frame";
import { type CheckIn, checkInsOf } from "@/lib/journal/history/check-ins";
import { useJournal } from "@/lib/state/journal-store";

export default function AssessmentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const checkIns = useJournal(checkInsOf);
  // Stays on show while the page slides away.
  const [deleted, setDeleted] = useState<CheckIn>();
  const checkIn = checkIns.find((each) => each.id === id) ?? deleted;
  if (!checkIn) return <MissingPage what="assessment" home="/wheel" homeLabel="Go to the wheel" />;

  const leave = (): void => {
    setDeleted(checkIn);
    goBack();
  };
  const page = <AssessmentPage checkIn={checkIn} onDeleting={leave} />;
  return checkIn === checkIns.at(-1) || deleted ? (
    page
  ) : (
    <CheckInsGate feature="history" title="History">
      {page}
    </CheckInsGate>
  );
}
