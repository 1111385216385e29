import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { MissingPage } from "@/components/kit/missing-page";
import { goBack } from "@/components/kit/page-frame";
import { type CheckIn, checkInsOf } from "@/lib/journal/history/check-ins";
import { capitalised } from "@/lib/journal/wording";
import { useJournal } from "@/lib/state/journal-store";

import type { HomeTab } from "./check-in-actions";
import { CheckInPage } from "./check-in-page";
import { CheckInsGate } from "./check-ins-lock";

/** The assessment that the link names. Only the latest is free. */
export function LinkedAssessment({ tab }: { tab: HomeTab }): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const checkIns = useJournal(checkInsOf);
  // Stays on show while the page slides away.
  const [deleted, setDeleted] = useState<CheckIn>();
  const checkIn = checkIns.find((each) => each.id === id) ?? deleted;
  if (!checkIn) {
    return (
      <MissingPage what="assessment" home={`/${tab}`} homeLabel={`Go to ${capitalised(tab)}`} />
    );
  }

  const leave = (): void => {
    setDeleted(checkIn);
    goBack();
  };
  const page = <CheckInPage checkIn={checkIn} tab={tab} onDeleting={leave} />;
  return checkIn === checkIns.at(-1) || deleted ? (
    page
  ) : (
    <CheckInsGate feature="history" title="History">
      {page}
    </CheckInsGate>
  );
}
